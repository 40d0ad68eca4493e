import { currentDatabase } from "../database";
import { transact } from "../transact";
import { sendSignedIn } from "./account";
import { calls } from "./calls";
import { changeSharing, type WaitingLink } from "./document";
import { outdateLists } from "./exchange";
import { waitingLinkOf } from "./partnerships";

/** A repeat with the same `clientId` gives the same link. */
export async function createLink(playerName: string, clientId: string): Promise<WaitingLink> {
  const db = currentDatabase();
  const link = waitingLinkOf(await sendSignedIn(calls.newChallenge({ playerName, clientId })));
  outdateLists(db);
  await transact((draft) => {
    const others = draft.sharing.waiting.filter(({ id }) => id !== link.id);
    changeSharing(draft, { waiting: [link, ...others] });
  }, db);
  return link;
}

export async function revokeLink(id: string): Promise<void> {
  const db = currentDatabase();
  await sendSignedIn(calls.endChallenge(id));
  outdateLists(db);
  await transact((draft) => {
    changeSharing(draft, { waiting: draft.sharing.waiting.filter((link) => link.id !== id) });
  }, db);
}
