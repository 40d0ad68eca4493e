import { nameKeyOf } from "@rivalry/core/game";
import {
  findDoubt,
  planMerge,
  type Doubt,
  type MergePlan,
  type Reading,
  type TrackedPlayer,
} from "@rivalry/core/player";

import { currentDatabase } from "../database";
import { withSnapshots } from "../storage/archive";
import { useTracker } from "../store";
import { lookUpName, type LookupFailure } from "../sync/lookUpName";
import { syncPlayers } from "../sync/syncPlayers";
import { findByName } from "./addPlayer";

/** "doubtful" and "merge" need the user's answer. */
export type RenamePlan =
  | { kind: "rename"; reading: Reading | null }
  | { kind: "doubtful"; reading: Reading; doubt: Doubt }
  | MergePlan;

/** Looks the new name up and says what renaming would mean. The player is not changed. */
export async function planRename(
  player: TrackedPlayer,
  name: string,
  signal?: AbortSignal,
): Promise<RenamePlan | LookupFailure> {
  if (nameKeyOf(name) === player.nameKey) return { kind: "rename", reading: null };

  const tracked = findByName(useTracker.getState(), name);
  if (!tracked) {
    const reading = await lookUpName(name, signal, player);
    if (reading.kind !== "found") return reading;
    const doubt = findDoubt(player, reading.stats, reading.readAt);
    return doubt ? { kind: "doubtful", reading, doubt } : { kind: "rename", reading };
  }

  const outcome = await syncPlayers([tracked.id, player.id], { urgent: true });
  const [{ players }, { disk }] = [useTracker.getState(), currentDatabase()];
  const edited = await withSnapshots(disk, players.get(player.id) ?? player);
  const typed = await withSnapshots(disk, players.get(tracked.id) ?? tracked);
  if (signal?.aborted) return { kind: "cancelled" };
  return outcome === "offline" ? { kind: outcome } : planMerge(edited, typed);
}
