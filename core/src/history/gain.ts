import { DAY_MS, HOUR_MS } from "../time/index.ts";
import type { SeriesPoint } from "./snapshot.ts";

export const RANGES = ["7d", "30d", "all"] as const;
export type Range = (typeof RANGES)[number];

const RANGE_LENGTH_MS: Record<Range, number> = {
  "7d": 7 * DAY_MS,
  "30d": 30 * DAY_MS,
  all: Infinity,
};

/** Players are synced about daily, so the reading nearest a range's start often lies before it. */
const TREND_LOOK_BACK_MS = 2 * DAY_MS;
const MIN_TREND_SPAN_MS = HOUR_MS;

/** Ranges roll by whole 24-hour days, so daylight saving does not move them. */
export function rangeStart(range: Range, now: number): number {
  return now - RANGE_LENGTH_MS[range];
}

/** The earliest moment that `trendGain` can use: read history from here. */
export function trendHorizon(range: Range, now: number): number {
  return rangeStart(range, now) - TREND_LOOK_BACK_MS;
}

export type Gain = {
  amount: number;
  /** The moments that the gain really runs between. */
  from: number;
  to: number;
  first: SeriesPoint;
  last: SeriesPoint;
};

/** A chart's gain: it looks only inside the range, so that it matches the line. */
export function chartGain(points: readonly SeriesPoint[], range: Range, now: number): Gain | null {
  const start = rangeStart(range, now);
  return gainNearest(points, start, start);
}

/** A rivalry's or a clan's gain. Null means "not enough history", which is not zero. */
export function trendGain(points: readonly SeriesPoint[], range: Range, now: number): Gain | null {
  return trendGainSince(points, rangeStart(range, now));
}

export function trendGainSince(points: readonly SeriesPoint[], start: number): Gain | null {
  const gain = gainNearest(points, start, start - TREND_LOOK_BACK_MS);
  return gain && gain.to - gain.from >= MIN_TREND_SPAN_MS ? gain : null;
}

/** From the known moment nearest `start`, but none before `earliest`, to the latest one. */
function gainNearest(points: readonly SeriesPoint[], start: number, earliest: number): Gain | null {
  const last = points.at(-1);
  const next = points.findIndex((point) => point.confirmedAt >= start);
  const after = points[next];
  if (!last || !after) return null;

  const afterMoment = Math.max(after.takenAt, start);
  const before = points[next - 1];
  const startsBefore =
    before !== undefined &&
    before.confirmedAt >= earliest &&
    start - before.confirmedAt < afterMoment - start;
  const first = startsBefore ? before : after;
  const from = startsBefore ? before.confirmedAt : afterMoment;
  return { amount: Math.max(0, last.value - first.value), from, to: last.confirmedAt, first, last };
}
