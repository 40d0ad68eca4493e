import { compareRow, leaderOf, type ComparedRow } from "./compare.ts";
import type { GainComparison } from "./gains.ts";
import type { Side } from "./rivalry.ts";

export type GapTrend = {
  /** "outgained" is all that is known where the gains stop short of the totals. */
  movement: "closed" | "widened" | "flipped" | "outgained";
  favours: Side;
  /** How far the gap moved. */
  amount: number;
};

/** Which way the gains have moved the gap in a row of totals. */
export function gapTrend(
  total: ComparedRow,
  gains: GainComparison | null,
): GapTrend | "steady" | "unknown" {
  const gained = gains && compareRow(total, gains.readRow);
  if (!gained || total.isApproximate || gained.isApproximate) return "unknown";
  const favours = leaderOf(gained.gap);
  if (!favours) return "steady";
  return {
    movement: gains.isCurrent ? movementOf(total.gap - gained.gap, total.gap) : "outgained",
    favours,
    amount: Math.abs(gained.gap),
  };
}

function movementOf(gapThen: number, gapNow: number): GapTrend["movement"] {
  if (gapThen * gapNow < 0) return "flipped";
  return Math.abs(gapNow) < Math.abs(gapThen) ? "closed" : "widened";
}
