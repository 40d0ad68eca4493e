import type { NewRace, SharedRace } from "@rivalry/core/api";
import { isRaceOpen, raceSchema } from "@rivalry/core/race";
import { replaceEqualDeep } from "@tanstack/react-query";

import { currentDatabase } from "../database";
import { putRace } from "../sync/judgeRaces";
import { transact, type Draft } from "../transact";
import { sendSignedIn } from "./account";
import { calls } from "./calls";
import { acceptedChallenges, playersOf } from "./selectors";

/** Creates a race on the server, and only then on the phone. Gives the id of the phone's copy. */
export async function createSharedRace(race: NewRace): Promise<string> {
  const db = currentDatabase();
  const shared = await sendSignedIn(calls.newRace(race));
  await transact((draft) => storeSharedRace(draft, shared), db);
  return shared.clientId ?? shared.id;
}

/** Its two parties know a race by different ids, and both may sign in on one phone. */
function idOfCopy({ races }: Draft, shared: SharedRace): string {
  const id = shared.clientId ?? shared.id;
  if (races.has(id)) return id;
  return [...races.values()].find(({ remoteId }) => remoteId === shared.id)?.id ?? id;
}

/** Makes or updates the phone's copy, which holds the server's figures alone. */
export function storeSharedRace(draft: Draft, shared: SharedRace): void {
  if (draft.sharing.deletedRaceIds.includes(shared.id)) return;
  const id = idOfCopy(draft, shared);
  const copy = draft.races.get(id);
  if (copy && !isRaceOpen(copy)) return;

  const challenge = acceptedChallenges(draft).find((one) => one.id === shared.challengeId);
  const mineFirst = playersOf(draft, challenge)?.map((player) => player.id);
  // A race lists its creator first.
  const playerIds = (shared.isMine ? mineFirst : mineFirst?.reverse()) ?? copy?.playerIds;
  if (!playerIds) return;

  const race = raceSchema.parse({ ...shared, id, playerIds, remoteId: shared.id });
  putRace(draft, replaceEqualDeep(copy, race));
  if (!copy && !race.isMine && isRaceOpen(race)) {
    draft.sharing.unseenUpdates.push({ kind: "newRace", name: race.participants[0].playerName });
  }
}
