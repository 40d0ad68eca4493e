import { nameKeyOf } from "@rivalry/core/game";
import {
  findDoubt,
  planMerge,
  type Doubt,
  type MergePlan,
  type Reading,
  type TrackedPlayer,
} from "@rivalry/core/player";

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
  if (signal?.aborted) return { kind: "cancelled" };
  if (outcome === "offline") return { kind: "offline" };
  const { players } = useTracker.getState();
  return planMerge(players.get(player.id) ?? player, players.get(tracked.id) ?? tracked);
}
