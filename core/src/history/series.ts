import type { MetricKind } from "../game/index.ts";
import { DAY_MS } from "../time/index.ts";
import type { SnapshotInfo } from "./snapshot.ts";

/** A count that stays down for longer than this has really fallen. */
export const MAX_DIP_MS = 30 * DAY_MS;

/** `value` is XP or a count. `level` is 0 for a boss or an activity. */
export type MetricValue = { value: number; level: number };

/** One metric's real value in one snapshot. */
export type SeriesPoint = SnapshotInfo & MetricValue;

/** Oldest first. */
export type Series = readonly SeriesPoint[];

/** `values` has an entry for each snapshot. A hidden value is null, and makes no point. */
export function buildSeries(
  kind: MetricKind,
  snapshots: readonly SnapshotInfo[],
  values: readonly (MetricValue | null)[],
): Series {
  const points: SeriesPoint[] = [];
  let isBaseline = false;
  let fellAt: number | null = null;
  snapshots.forEach(({ id, takenAt, confirmedAt, source, isBaseline: startsAnew }, index) => {
    isBaseline ||= startsAnew;
    const read = values[index];
    if (!read) return;

    // The hiscores drop a count for a while and then restore it, so the higher one stands meanwhile.
    const before = points[points.length - 1]?.value ?? 0;
    fellAt = kind !== "skill" && !isBaseline && read.value < before ? (fellAt ?? takenAt) : null;
    const value = fellAt !== null && takenAt - fellAt < MAX_DIP_MS ? before : read.value;
    points.push({ id, takenAt, confirmedAt, source, isBaseline, value, level: read.level });
    isBaseline = false;
  });
  return points;
}
