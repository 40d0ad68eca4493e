import { challengeIdSchema, type Challenge, type ChallengeView } from "@rivalry/core/api";
import { nameKeyOf } from "@rivalry/core/game";

import { failedWith, send } from "@/lib/server";

import { findByName, trackInDraft, type AddFailure } from "../players/addPlayer";
import { currentDatabase, findDatabase } from "../database";
import { useTracker } from "../store";
import { lookUpName, type Found } from "../sync/lookUpName";
import { ignoreSaveError, transact } from "../transact";
import { currentToken, sendSignedIn } from "./account";
import { calls } from "./calls";
import { changeSharing, type Sharing } from "./document";
import { outdateLists, syncNewcomers } from "./exchange";
import { adoptChallenge, hasRoomFor } from "./partnerships";

/** Null where there is no such challenge. Reading it needs no account, and never uses it up. */
export async function readInvitation(id: string): Promise<ChallengeView | null> {
  if (!challengeIdSchema.safeParse(id).success) return null;
  try {
    return await send(calls.challenge(id), await currentToken());
  } catch (error) {
    if (failedWith(error, "notFound")) return null;
    throw error;
  }
}

/** What is remembered is opened again at the next launch. */
export async function rememberInvitation(invitation: Sharing["invitation"]): Promise<void> {
  if (!findDatabase()) return;
  await transact((draft) => changeSharing(draft, { invitation })).catch(ignoreSaveError);
}

export type Acceptor = { kind: "ready"; name: string; found: Found | null };

/** All that could spend the link in vain is checked before it is spent. */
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

/** `rivalryId` is null where the rivalry has to wait for room on the phone. */
export async function acceptInvitation(
  id: string,
  { name, found }: Acceptor,
): Promise<{ rivalryId: string | null }> {
  const db = currentDatabase();
  const challenge = await claim(id, name);
  outdateLists(db);
  const adopted = await transact((draft) => {
    if (nameKeyOf(challenge.acceptedPlayerName ?? "") === nameKeyOf(name))
      trackInDraft(draft, name, found);
    changeSharing(draft, { invitation: null });
    return adoptChallenge(draft, challenge);
  }, db);
  if (db.isOpen) syncNewcomers();
  return { rivalryId: adopted?.rivalryId ?? null };
}

async function claim(id: string, name: string): Promise<Challenge> {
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
