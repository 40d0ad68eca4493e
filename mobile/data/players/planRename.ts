import { nameKeyOf } from "@rivalry/core/game";
import {
  findDoubt,
  troubleOf,
  type Doubt,
  type Reading,
  type TrackedPlayer,
} from "@rivalry/core/player";

import { useTracker } from "../store";
import { lookUpName, type LookupFailure } from "../sync/lookUpName";
import { syncPlayers } from "../sync/syncPlayers";
import { findByName } from "./addPlayer";

/** "doubtful" and "merge" need the user's answer; "taken" is a refusal. */
export type RenamePlan =
  | { kind: "rename"; reading: Reading | null }
  | { kind: "doubtful"; reading: Reading; doubt: Doubt }
  | { kind: "merge"; former: TrackedPlayer; current: TrackedPlayer }
  | { kind: "taken"; other: TrackedPlayer };

/** Looks the new name up and says what renaming would mean. The player is not changed. */
export async function planRename(
  player: TrackedPlayer,
  name: string,
  signal?: AbortSignal,
): Promise<RenamePlan | LookupFailure> {
  if (nameKeyOf(name) === player.nameKey) return { kind: "rename", reading: null };

  const tracked = findByName(useTracker.getState(), name);
  if (!tracked) {
    const reading = await lookUpName(name, signal);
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

/** The user may have started from either name. The present one is the one that still answers. */
function planMerge(player: TrackedPlayer, other: TrackedPlayer): RenamePlan | LookupFailure {
  const trouble = other.lastAttemptAt === null ? "notAnswering" : troubleOf(other);
  if (trouble === "notAnswering") return { kind: trouble };

  const [former, current] = trouble ? [other, player] : [player, other];
  if (!current.stats || troubleOf(current) === "notFound") return { kind: "notFound" };
  const isDoubtful = findDoubt(former, current.stats, current.lastSyncedAt ?? 0) !== null;
  return isDoubtful ? { kind: "taken", other } : { kind: "merge", former, current };
}
