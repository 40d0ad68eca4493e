import { rangeStart, trendGain, trendGainSince, type SeriesPoint } from "../history/index.ts";
import { DAY_MS } from "../time/index.ts";
import type { ComparedRow } from "./compare.ts";
import type { Side } from "./rivalry.ts";

export type GapTrend = {
  movement: "closed" | "widened" | "flipped" | "steady";
  /** How far the gap moved, and positive when that was my way. */
  swing: number;
  from: number;
  /** It starts within a day of a week ago. */
  isWholeWeek: boolean;
};

/** Which way a gap has moved over the last 7 days. Null where there is not enough history. */
export function gapTrend(
  row: ComparedRow,
  series: Record<Side, readonly SeriesPoint[]>,
  now: number,
): GapTrend | null {
  const [myWeek, rivalWeek] = [trendGain(series.me, "7d", now), trendGain(series.rival, "7d", now)];
  if (!myWeek || !rivalWeek || row.me.value === null || row.rival.value === null) return null;

  // A week of my play against a day of theirs would be no comparison, so both start together.
  const start = Math.max(myWeek.from, rivalWeek.from);
  const [mine, theirs] = [trendGainSince(series.me, start), trendGainSince(series.rival, start)];
  if (!mine || !theirs) return null;

  const swing = mine.amount - theirs.amount;
  const from = Math.min(mine.from, theirs.from);
  const isWholeWeek = Math.abs(from - rangeStart("7d", now)) <= DAY_MS;
  return { movement: movementOf(row.gap - swing, row.gap), swing, from, isWholeWeek };
}

function movementOf(gapThen: number, gapNow: number): GapTrend["movement"] {
  if (gapThen === gapNow) return "steady";
  if (gapThen * gapNow < 0) return "flipped";
  return Math.abs(gapNow) < Math.abs(gapThen) ? "closed" : "widened";
}
