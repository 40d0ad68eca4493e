import type { Snapshot } from "../history/index.ts";
import type { TrackedPlayer } from "./player.ts";
import { coolsDownAt } from "./schedule.ts";

/**
 * Answers "Take snapshot" from a reading taken within the last minute, and books another look for
 * when the minute ends. Null where there is no such reading.
 */
export function snapshotFromFreshReading(
  player: TrackedPlayer,
  snapshotId: string,
  now: number,
): TrackedPlayer | null {
  const { latest, stats, lastSyncedAt } = player;
  const recheckAt = coolsDownAt(player, now);
  const isFresh = recheckAt !== null && lastSyncedAt === player.lastAttemptAt;
  if (!isFresh || !latest || !stats || lastSyncedAt === null) return null;

  // The first snapshot stays as the baseline, or there would be nothing to measure growth from.
  if (latest.takenAt >= lastSyncedAt && player.snapshotCount > 1) {
    const promoted: Snapshot = { ...latest, source: "manual" };
    return { ...player, latest: promoted, recheckAt };
  }

  const snapshot: Snapshot = {
    ...stats,
    id: snapshotId,
    playerId: player.id,
    takenAt: now,
    confirmedAt: now,
    source: "manual",
  };
  return { ...player, latest: snapshot, snapshotCount: player.snapshotCount + 1, recheckAt };
}
