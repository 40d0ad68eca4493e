import { nameKeyOf, tidyName } from "@rivalry/core/game";
import { hasLessXp, type TrackedPlayer } from "@rivalry/core/player";
import type { Racer } from "@rivalry/core/race";

import { currentDatabase } from "../database";
import { useTracker } from "../store";
import { lookUpName, type Found, type LookupFailure } from "../sync/lookUpName";
import { saveReading } from "../sync/saveReading";
import { syncPlayers } from "../sync/syncRun";
import { transactWithRacers } from "../sync/withRacers";
import type { Draft } from "../transact";
import { findByName } from "./addPlayer";

/** "lessXp" and "merge" need the user's yes; "taken" is a refusal. */
export type RenamePlan =
  | { kind: "rename" | "lessXp"; found: Found | null }
  | { kind: "merge" | "taken"; other: TrackedPlayer };

/** Looks the new name up and says what renaming would mean. The player is not changed. */
export async function planRename(
  player: TrackedPlayer,
  name: string,
): Promise<RenamePlan | LookupFailure> {
  if (nameKeyOf(name) === player.nameKey) return { kind: "rename", found: null };

  const tracked = findByName(useTracker.getState(), name);
  if (!tracked) {
    const found = await lookUpName(name);
    if (found.kind !== "found") return found;
    return { kind: hasLessXp(found.stats, player) ? "lessXp" : "rename", found };
  }

  const run = await syncPlayers(`rename:${player.id}`, [tracked.id], { urgent: true });
  const other = useTracker.getState().players.get(tracked.id);
  if (run.phase === "offline") return { kind: "offline" };
  if (other?.syncState === "notFound") return { kind: "notFound" };
  if (!other?.stats || other.syncState === "error") return { kind: "notAnswering" };
  return { kind: hasLessXp(other.stats, player) ? "taken" : "merge", other };
}

/** History, races and events stay with the player. False where the name has been taken meanwhile. */
export async function renamePlayer(
  id: string,
  name: string,
  found: Found | null,
): Promise<boolean> {
  const db = currentDatabase();
  return transactWithRacers(id, (draft) => {
    const player = draft.players.get(id);
    if (!player || (findByName(draft, name) ?? player).id !== id) return false;

    const renamed = { ...player, name: tidyName(name), nameKey: nameKeyOf(name) };
    draft.players.set(id, renamed);
    if (found) saveReading(db, draft, renamed, found, { acceptLower: true });
    renameRacer(draft, renamed);
    return true;
  });
}

/** Shared races keep the names that the server knows. */
export function renameRacer(draft: Draft, { id, name }: TrackedPlayer): void {
  for (const race of draft.races.values()) {
    const place = race.playerIds.indexOf(id);
    if (place === -1 || race.remoteId !== null) continue;

    const named = (index: 0 | 1): Racer => ({
      ...race.participants[index],
      ...(index === place && { playerName: name }),
    });
    const hasWon = race.winnerName === race.participants[place]?.playerName;
    draft.races.set(race.id, {
      ...race,
      participants: [named(0), named(1)],
      winnerName: hasWon ? name : race.winnerName,
    });
  }
}
