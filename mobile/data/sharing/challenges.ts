import { challengeIdSchema, type Challenge, type ChallengeView } from "@rivalry/core/api";
import { nameKeyOf } from "@rivalry/core/game";

import { failedWith, nullOn, send } from "@/lib/server";

import { currentDatabase, findDatabase } from "../database";
import { findByName, trackInDraft, type AddFailure } from "../players/addPlayer";
import { useTracker } from "../store";
import { lookUpName, type Found } from "../sync/lookUpName";
import { ignoreSaveError, transact } from "../transact";
import { currentToken, sendSignedIn } from "./account";
import { calls } from "./calls";
import type { Sharing } from "./schema";
import { hasRoomFor } from "./selectors";
import { refreshFromServer } from "./serverQuery";
import { storeChallenge } from "./storeChallenges";

/** A repeat with the same `clientId` gives the same challenge. */
export async function makeChallenge(playerName: string, clientId: string): Promise<string> {
  const db = currentDatabase();
  const challenge = await sendSignedIn(calls.newChallenge({ playerName, clientId }));
  refreshFromServer();
  await transact((draft) => storeChallenge(draft, challenge), db);
  return challenge.id;
}

/** Fails with "challengeUsed" where one that the user took to be open has been accepted. */
export async function revokeChallenge(id: string, isOpen: boolean): Promise<void> {
  const db = currentDatabase();
  await sendSignedIn(calls.endChallenge(id, isOpen)).finally(refreshFromServer);
  await transact(({ sharing }) => {
    sharing.challenges = sharing.challenges.filter((challenge) => challenge.id !== id);
  }, db);
}

/** Null where there is no such challenge. Reading it needs no account, and never uses it up. */
export async function readChallenge(id: string): Promise<ChallengeView | null> {
  if (!challengeIdSchema.safeParse(id).success) return null;
  return send(calls.challenge(id), await currentToken()).catch(nullOn("notFound"));
}

export async function setPendingAccept(pending: Sharing["pendingAccept"]): Promise<void> {
  if (!findDatabase()) return;
  await transact(({ sharing }) => void (sharing.pendingAccept = pending)).catch(ignoreSaveError);
}

type Acceptor = { kind: "ready"; name: string; found: Found | null };

/** A challenge can be accepted only once, so all that could go wrong is checked first. */
export async function checkAcceptor(
  name: string,
  challengerName: string,
): Promise<Acceptor | AddFailure | { kind: "samePlayer" }> {
  if (nameKeyOf(name) === nameKeyOf(challengerName)) return { kind: "samePlayer" };
  const state = useTracker.getState();
  if (!hasRoomFor(state, [name, challengerName])) return { kind: "full" };

  const tracked = findByName(state, name);
  if (tracked?.syncState === "notFound") return { kind: "notFound" };
  if (tracked?.stats) return { kind: "ready", name: tracked.name, found: null };
  const found = await lookUpName(name);
  return found.kind === "found" ? { kind: "ready", name, found } : found;
}

export async function acceptChallenge(id: string, { name, found }: Acceptor): Promise<void> {
  const db = currentDatabase();
  const challenge = await sendAccept(id, name);
  refreshFromServer();
  await transact((draft) => {
    const isAcceptedName = nameKeyOf(challenge.acceptedPlayerName ?? "") === nameKeyOf(name);
    if (isAcceptedName) trackInDraft(draft, name, found);
    draft.sharing.pendingAccept = null;
    storeChallenge(draft, challenge);
  }, db);
}

async function sendAccept(id: string, name: string): Promise<Challenge> {
  try {
    return await sendSignedIn(calls.accept(id, name));
  } catch (error) {
    if (!failedWith(error, "challengeUsed")) throw error;
    // It may be our own accept, whose reply was lost.
    const view = await sendSignedIn(calls.challenge(id));
    if ("role" in view && view.role === "acceptor" && view.endedAt === null) return view;
    throw error;
  }
}
