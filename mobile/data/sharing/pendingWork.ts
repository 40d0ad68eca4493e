import { nameKeyOf } from "@rivalry/core/game";
import type { TrackedPlayer } from "@rivalry/core/player";
import type { Race } from "@rivalry/core/race";

import type { Records } from "../storage/records";
import { withOwnReadings } from "../sync/judgeRaces";
import { acceptedChallenges, openChallenges, openSharedRaces, playersOf } from "./selectors";

export type Work =
  | { kind: "endChallenge" | "readRacers"; id: string }
  | { kind: "rename"; id: string; name: string };

/** What the server has yet to be told. It follows from stored data, so no failure or kill loses it. */
export function pendingWork(records: Records, userId?: string): Work[] {
  const forOpen = openChallenges(records).flatMap(({ id, player }) =>
    player ? renameIfChanged(id, player.name, records.players.get(player.id)) : [],
  );
  const forAccepted = acceptedChallenges(records, userId).flatMap((challenge): Work[] => {
    const { id, rivalryId, myName } = challenge;
    const me = playersOf(records, challenge)?.[0];
    const isRivalryDeleted = rivalryId !== null && !me;
    return isRivalryDeleted ? [{ kind: "endChallenge", id }] : renameIfChanged(id, myName, me);
  });
  const forRaces = openSharedRaces(records)
    .filter((race) => isServerBehind(records, race))
    .map((race): Work => ({ kind: "readRacers", id: race.remoteId ?? "" }));
  return [...forOpen, ...forAccepted, ...forRaces];
}

function renameIfChanged(id: string, agreedName: string, me: TrackedPlayer | undefined): Work[] {
  return me && me.nameKey !== nameKeyOf(agreedName) ? [{ kind: "rename", id, name: me.name }] : [];
}

/** The phone has seen a racer pass the target, or a hidden skill appear, and the server has not. */
function isServerBehind(records: Records, race: Race): boolean {
  return withOwnReadings(records, race).participants.some(({ startXp, finishedAt }, place) => {
    const onServer = race.participants[place];
    return startXp !== onServer?.startXp || finishedAt !== onServer.finishedAt;
  });
}
