import {
  fillsRange,
  gainBetween,
  sharedWindow,
  type Series,
  type TimeWindow,
} from "../history/index.ts";
import type { ComparedRow } from "./compare.ts";
import type { Side } from "./rivalry.ts";

export type GapTrend = {
  movement: "closed" | "widened" | "flipped" | "steady";
  /** How far the gap moved, and positive when that was my way. */
  swing: number;
  from: number;
  /** It covers at least six days. */
  isWholeWeek: boolean;
};

/** Which way a gap has moved over the last 7 days. Null where there is not enough history. */
export function gapTrend(
  row: ComparedRow,
  series: Record<Side, Series>,
  week: TimeWindow,
): GapTrend | null {
  const window = sharedWindow(series.me, series.rival, week);
  if (!window || row.me.value === null || row.rival.value === null) return null;

  const [mine, theirs] = [gainBetween(series.me, window), gainBetween(series.rival, window)];
  if (!mine || !theirs) return null;

  const swing = mine.amount - theirs.amount;
  const from = Math.min(mine.from, theirs.from);
  const isWholeWeek = fillsRange(mine, "7d");
  return { movement: movementOf(row.gap - swing, row.gap), swing, from, isWholeWeek };
}

function movementOf(gapThen: number, gapNow: number): GapTrend["movement"] {
  if (gapThen === gapNow) return "steady";
  if (gapThen * gapNow < 0) return "flipped";
  return Math.abs(gapNow) < Math.abs(gapThen) ? "closed" : "widened";
}
