import type { MetricKind } from "../game/index.ts";
import { DAY_MS } from "../time/index.ts";
import type { SnapshotInfo } from "./snapshot.ts";
import type { TimeWindow } from "./window.ts";

/** A count that has been down for longer than this, and is growing from there, has really been reset. */
export const MAX_DIP_MS = 30 * DAY_MS;

/** In place of a value that the hiscores did not show. */
export const HIDDEN_VALUE = -1;

/** One metric in each snapshot: its XP or count, and its level, which is 0 for a boss or an activity. */
export type MetricValues = { values: number[]; levels: number[] };

/** One metric's real value in one snapshot. */
export type SeriesPoint = SnapshotInfo & { value: number; level: number };

/** Oldest first. */
export type Series = readonly SeriesPoint[];

/**
 * A hidden value makes no point. With `isNeeded`, neither does any other snapshot that the value only
 * rises through, since a gain across it is the same without it.
 */
export function buildSeries(
  kind: MetricKind,
  snapshots: readonly SnapshotInfo[],
  { values, levels }: MetricValues,
  isNeeded?: readonly boolean[],
): Series {
  const points: SeriesPoint[] = [];
  let isBaseline = false;
  let fall: { at: number; to: number } | null = null;
  for (let index = 0; index < snapshots.length; index++) {
    const snapshot = snapshots[index];
    if (!snapshot || (isNeeded?.[index] === false && risesThrough(values, index))) continue;

    const { id, takenAt, confirmedAt, source } = snapshot;
    const read = values[index] ?? HIDDEN_VALUE;
    isBaseline ||= snapshot.isBaseline;
    if (read === HIDDEN_VALUE) continue;

    const last = points[points.length - 1];
    if (snapshots[index - 1]?.isOpenEnded && last?.value === read) last.confirmedAt = takenAt;
    // The hiscores drop a count for a while and then restore it, so the higher one stands meanwhile.
    const before = last?.value ?? 0;
    const isDown = kind !== "skill" && !isBaseline && read < before;
    fall = isDown ? (fall ?? { at: takenAt, to: read }) : null;
    if (fall && read > fall.to && takenAt - fall.at >= MAX_DIP_MS) fall = null;
    const value = fall ? before : read;
    points.push({ id, takenAt, confirmedAt, source, isBaseline, value, level: levels[index] ?? 0 });
    isBaseline = false;
  }
  return points;
}

function risesThrough(values: readonly number[], index: number): boolean {
  const before = values[index - 1] ?? HIDDEN_VALUE;
  const value = values[index] ?? HIDDEN_VALUE;
  return before !== HIDDEN_VALUE && before <= value && value <= (values[index + 1] ?? HIDDEN_VALUE);
}

/** The snapshots that every gain in a window needs: those beside its ends, a baseline or an open end. */
export function neededFor(snapshots: readonly SnapshotInfo[], { from, to }: TimeWindow): boolean[] {
  const isBreak = (one?: SnapshotInfo, next?: SnapshotInfo): boolean =>
    !one ||
    !next ||
    next.isBaseline ||
    one.isOpenEnded === true ||
    one.takenAt > from !== next.takenAt > from ||
    one.takenAt > to !== next.takenAt > to;
  return snapshots.map(
    (snapshot, index) =>
      isBreak(snapshots[index - 1], snapshot) || isBreak(snapshot, snapshots[index + 1]),
  );
}
