import { bisector } from "d3-array";

import { DAY_MS } from "../time/index.ts";
import type { Series, SeriesPoint } from "./series.ts";
import type { TimeWindow } from "./window.ts";

/** Players are read about daily, so the reading nearest a window's end often lies outside it. */
export const GAIN_REACH_MS = 2 * DAY_MS;

/** `from` and `to` are the moments that the gain really runs between. */
export type Gain = TimeWindow & {
  /** XP or a count. Never negative. */
  amount: number;
  levels: number;
  first: SeriesPoint;
  last: SeriesPoint;
};

/** A moment at which the value is known: any from a point's `takenAt` to its `confirmedAt`. */
export type KnownMoment = { at: number; index: number; point: SeriesPoint };

const byTakenAt = bisector((point: SeriesPoint) => point.takenAt);

/** The one gain that every screen shows. Null means "not enough history", which is not zero. */
export function gainBetween(series: Series, { from, to }: TimeWindow): Gain | null {
  const reach = { from: from - GAIN_REACH_MS, to: to + GAIN_REACH_MS };
  const [start, end] = [nearestKnown(series, from, reach), nearestKnown(series, to, reach)];
  if (!start || !end || start.at >= end.at) return null;

  const [first, last] = [start.point, end.point];
  let [amount, levels, before] = [0, 0, first];
  for (const point of series.slice(start.index + 1, end.index + 1)) {
    if (!point.isBaseline) {
      amount += point.value - before.value;
      levels += point.level - before.level;
    }
    before = point;
  }
  [amount, levels] = [Math.max(0, amount), Math.max(0, levels)];
  return { from: start.at, to: end.at, amount, levels, first, last };
}

export function nearestKnown(
  series: Series,
  moment: number,
  reach: TimeWindow,
): KnownMoment | null {
  const candidate = (index: number): KnownMoment | null => {
    const point = series[index];
    if (!point) return null;
    const at = Math.max(point.takenAt, Math.min(point.confirmedAt, moment));
    return at >= reach.from && at <= reach.to ? { at, index, point } : null;
  };
  const next = byTakenAt.right(series, moment);
  const [before, after] = [candidate(next - 1), candidate(next)];
  return before && after && after.at - moment < moment - before.at ? after : (before ?? after);
}

/** The point whose value held at a moment, never a later one. */
export function pointAt(series: Series, moment: number): SeriesPoint | null {
  return series[byTakenAt.right(series, moment) - 1] ?? null;
}

/** Where a gain misses over a day at its window's start: the older reading to offer as "Since". */
export function olderStart(series: Series, window: TimeWindow): number | null {
  const gain = gainBetween(series, window);
  if (gain && gain.from - window.from <= DAY_MS) return null;

  const older = pointAt(series, window.from)?.confirmedAt;
  return older !== undefined && gainBetween(series, { ...window, from: older }) ? older : null;
}

/** A gain made in less than a day is not stretched to one. */
export function gainPerDay({ amount, from, to }: Gain): number {
  return Math.round(amount / Math.max(1, (to - from) / DAY_MS));
}
