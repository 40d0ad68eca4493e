import { achievementsBetween, type EventDraft } from "../feed/index.ts";
import {
  METRIC_KINDS,
  OVERALL_METRIC,
  figuresOf,
  metricsOf,
  findRow,
  ownValue,
  plainSpelling,
  visibleSkill,
  type SkillKey,
  type Stats,
} from "../game/index.ts";
import type { Snapshot, SnapshotSource } from "../history/index.ts";
import { findDoubt, hasLessXp, lastRealValue, type SkillMarks } from "./doubt.ts";
import type { Reading, TrackedPlayer } from "./player.ts";

export type PlayerUpdate = { player: TrackedPlayer; events: EventDraft[] };

export type ReadingOptions = {
  /** The id for a snapshot, should one be made. */
  snapshotId: string;
  /** A manual snapshot is stored whether or not anything changed. */
  source?: SnapshotSource;
  /** The user has said that these stats are the player's own. */
  isConfirmed?: boolean;
};

/** What a successful look-up does to a player's record, history and feed. */
export function applyReading(
  player: TrackedPlayer,
  reading: Reading,
  { snapshotId: id, source = "auto", isConfirmed = false }: ReadingOptions,
): PlayerUpdate {
  const { stats, table, askedAt, readAt, isBaseline } = reading;
  const answered: TrackedPlayer = { ...player, lastAttemptAt: readAt, syncState: "ok" };
  const isTrusted = isConfirmed || (isBaseline && !hasLessXp(player, stats));
  const doubt = isTrusted ? null : findDoubt(player, stats, readAt);
  if (doubt) {
    const since = player.held?.doubt === doubt ? player.held.since : readAt;
    return { player: { ...answered, held: { ...reading, doubt, since } }, events: [] };
  }

  const { latest } = player;
  const accepted = { table, askedAt, held: null };
  // After the clock went back, a snapshot of its own keeps this date from replacing another.
  if (latest && source === "auto" && readAt >= latest.confirmedAt && isUnchanged(latest, stats)) {
    const confirmed = { latest: confirm(latest, reading), stats, lastSyncedAt: readAt };
    return { player: { ...answered, ...confirmed, ...accepted }, events: [] };
  }

  const snapshot = { ...stats, id, takenAt: readAt, confirmedAt: readAt, source, isBaseline };
  const update = addSnapshot(answered, snapshot);
  return { ...update, player: { ...update.player, ...accepted } };
}

/** Makes a snapshot the player's latest. Replaying a history through it gives the same events again. */
export function addSnapshot(player: TrackedPlayer, snapshot: Snapshot): PlayerUpdate {
  const { skills, bosses, activities, takenAt, confirmedAt } = snapshot;
  const { latest, lastSetbackAt } = player;
  const { countPeaks, hasMoved } = followFallenCounts(player, snapshot);
  const isSetback = latest && (takenAt < latest.confirmedAt || hasMoved);
  return {
    player: {
      ...player,
      ...marksAfter(player, snapshot),
      countPeaks,
      stats: { skills, bosses, activities },
      latest: snapshot,
      snapshotCount: player.snapshotCount + 1,
      askedAt: confirmedAt,
      lastSyncedAt: confirmedAt,
      lastSetbackAt: isSetback ? Math.max(takenAt, latest.confirmedAt) : lastSetbackAt,
    },
    events: snapshot.isBaseline ? [] : eventsOf(player, snapshot),
  };
}

/** Ranks drift without play, and a boss that arrives with no kills is no news. */
function isUnchanged(before: Stats, after: Stats): boolean {
  const metrics = METRIC_KINDS.flatMap((kind) => metricsOf(kind, [before, after]));
  return [OVERALL_METRIC, ...metrics].every((metric) => {
    const [from, to] = [figuresOf(before, metric), figuresOf(after, metric)];
    return (from.value ?? 0) === (to.value ?? 0) && from.level === to.level;
  });
}

/** A count that is first known as 0 has been 0 all along, and its first kills are then a gain. */
function confirm(snapshot: Snapshot, { stats, readAt }: Reading): Snapshot {
  const withZeros = (field: "bosses" | "activities"): Stats["bosses"] => ({
    ...snapshot[field],
    ...Object.fromEntries(Object.entries(stats[field]).filter(([, { count }]) => count === 0)),
  });
  const counts = { bosses: withZeros("bosses"), activities: withZeros("activities") };
  return { ...snapshot, ...counts, confirmedAt: readAt };
}

/** The counts that are below their peak, and whether any count has fallen or moved while down. */
function followFallenCounts(
  player: TrackedPlayer,
  stats: Stats,
): Pick<TrackedPlayer, "countPeaks"> & { hasMoved: boolean } {
  const peaks = new Map(Object.entries(player.countPeaks));
  let hasMoved = false;
  for (const field of ["bosses", "activities"] as const) {
    const [from, to] = [player.latest?.[field] ?? {}, stats[field]];
    for (const key of Object.keys({ ...from, ...to })) {
      const [before, after] = [countIn(from, key), countIn(to, key)];
      if (before === after) continue;
      const row = plainSpelling(key);
      const peak = peaks.get(row) ?? before;
      hasMoved ||= Math.min(before, after) < peak;
      if (after < peak) peaks.set(row, peak);
      else peaks.delete(row);
    }
  }
  return { countPeaks: Object.fromEntries(peaks), hasMoved };
}

function countIn(rows: Stats["bosses"], key: string): number {
  return Math.max(0, findRow(rows, key)?.count ?? 0);
}

function highestValue(player: TrackedPlayer, key: SkillKey): SkillMarks[string] | undefined {
  return ownValue(player.peaks, key) ?? lastRealValue(player, key);
}

function marksAfter(
  player: TrackedPlayer,
  stats: Stats,
): Pick<TrackedPlayer, "lastReal" | "peaks"> {
  const lastReal: SkillMarks = {};
  const peaks: SkillMarks = {};
  for (const key of Object.keys({ ...player.stats?.skills, ...player.lastReal })) {
    const before = lastRealValue(player, key);
    const highest = highestValue(player, key);
    if (!before || !highest) continue;

    const current = visibleSkill(stats, key);
    if (!current) lastReal[key] = { level: before.level, xp: before.xp };
    const { level, xp } = current ?? before;
    if (xp < highest.xp || level < highest.level) {
      peaks[key] = { level: Math.max(level, highest.level), xp: Math.max(xp, highest.xp) };
    }
  }
  return { lastReal, peaks };
}

/** A skill's first real value is a baseline, and so makes no event. */
function eventsOf(player: TrackedPlayer, snapshot: Snapshot): EventDraft[] {
  const achiever = { playerId: player.id, playerName: player.name };
  return Object.keys(snapshot.skills)
    .flatMap((key) => {
      const [from, to] = [highestValue(player, key), visibleSkill(snapshot, key)];
      return from && to ? achievementsBetween(key, from, to, achiever) : [];
    })
    .map((achievement) => ({ ...achievement, occurredAt: snapshot.takenAt }));
}
