import type { EventDraft } from "../feed/index.ts";
import type { Snapshot } from "../history/index.ts";
import { findDoubt } from "./doubt.ts";
import { NO_HISTORY, type TrackedPlayer } from "./player.ts";
import { addSnapshot, type PlayerUpdate } from "./reading.ts";

/** `snapshots` has all of them, oldest first. */
export type PlayerHistory = { player: TrackedPlayer; snapshots: readonly Snapshot[] };

/** The record that these snapshots would have left, and the level-ups and milestones in them. */
export function replayHistory({ player, snapshots }: PlayerHistory): PlayerUpdate {
  let replayed: TrackedPlayer = { ...player, ...NO_HISTORY };
  const events: EventDraft[] = [];
  for (const snapshot of snapshots) {
    const update = addSnapshot(replayed, snapshot);
    replayed = update.player;
    events.push(...update.events);
  }
  // The newest ranks are in no snapshot.
  const { latest, stats, askedAt } = player;
  const hasSameLatest = replayed.latest?.id === latest?.id;
  return { player: hasSameLatest ? { ...replayed, stats, askedAt } : replayed, events };
}

export function withoutSnapshot(
  { player, snapshots: all }: PlayerHistory,
  deleted: Snapshot,
): PlayerHistory {
  const next = all[all.indexOf(deleted) + 1];
  // The step up from a frozen row is still no gain, whichever reading now makes it.
  const snapshots = all
    .filter((snapshot) => snapshot !== deleted)
    .map((one) => (one === next && deleted.isBaseline ? { ...one, isBaseline: true } : one));
  if (next) return { player, snapshots };
  if (snapshots.length === 0) return { player: { ...player, held: null }, snapshots };
  if (deleted.isBaseline) {
    const held = player.held && { ...player.held, isBaseline: true };
    return { player: { ...player, table: "ironman", mainTableTriedAt: null, held }, snapshots };
  }

  // A stranger who still has the name must not come back because so much time has passed.
  const { skills, bosses, activities, takenAt: since, confirmedAt: readAt } = deleted;
  const stats = { skills, bosses, activities };
  const doubt = findDoubt(replayHistory({ player, snapshots }).player, stats, since);
  if (player.held || doubt !== "tooMuchXp") return { player, snapshots };
  const reading = { stats, table: player.table, askedAt: readAt, readAt, isBaseline: false };
  return { player: { ...player, held: { ...reading, doubt, since } }, snapshots };
}
