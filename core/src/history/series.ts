import type { MetricKind } from "../game/index.ts";
import { DAY_MS } from "../time/index.ts";
import type { SnapshotInfo } from "./snapshot.ts";
import type { TimeWindow } from "./window.ts";

/** A count that has been down for longer than this, and is growing from there, has really been reset. */
export const MAX_DIP_MS = 30 * DAY_MS;

/** `value` is XP or a count. `level` is 0 for a boss or an activity. */
export type MetricValue = { value: number; level: number };

/** One metric's real value in one snapshot. */
export type SeriesPoint = SnapshotInfo & MetricValue;

/** Oldest first. */
export type Series = readonly SeriesPoint[];

/**
 * `values` has an entry for each snapshot. A hidden value is null, and makes no point. With a window,
 * it keeps only the points that the gain in it depends on: those beside its ends or a baseline.
 */
export function buildSeries(
  kind: MetricKind,
  snapshots: readonly SnapshotInfo[],
  values: readonly (MetricValue | null)[],
  window?: TimeWindow,
): Series {
  const points: SeriesPoint[] = [];
  let isBaseline = false;
  let fall: { at: number; to: number } | null = null;
  snapshots.forEach(({ id, takenAt, confirmedAt, source, isBaseline: startsAnew }, index) => {
    isBaseline ||= startsAnew;
    const read = values[index];
    if (!read) return;

    const last = points[points.length - 1];
    if (snapshots[index - 1]?.isOpenEnded && last?.value === read.value) last.confirmedAt = takenAt;
    // The hiscores drop a count for a while and then restore it, so the higher one stands meanwhile.
    const before = last?.value ?? 0;
    const isDown = kind !== "skill" && !isBaseline && read.value < before;
    fall = isDown ? (fall ?? { at: takenAt, to: read.value }) : null;
    if (fall && read.value > fall.to && takenAt - fall.at >= MAX_DIP_MS) fall = null;
    const value = fall ? before : read.value;
    const { level } = read;
    if (last && window && !isBaseline && isLastSpare(points, takenAt, window)) {
      // In place, since years of every row would otherwise make a hundred thousand objects.
      last.id = id;
      last.takenAt = takenAt;
      last.confirmedAt = confirmedAt;
      last.source = source;
      last.value = value;
      last.level = level;
    } else points.push({ id, takenAt, confirmedAt, source, isBaseline, value, level });
    isBaseline = false;
  });
  return points;
}

function isLastSpare(points: Series, nextAt: number, { from, to }: TimeWindow): boolean {
  if (points.length < 2 || points[points.length - 1]?.isBaseline) return false;
  const beforeAt = points[points.length - 2]?.takenAt ?? nextAt;
  return beforeAt > from === nextAt > from && beforeAt > to === nextAt > to;
}
