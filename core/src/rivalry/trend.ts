import { leaderOf, type ComparedRow } from "./compare.ts";
import type { Side } from "./rivalry.ts";

export type GapTrend = {
  movement: "closed" | "widened" | "flipped";
  favours: Side;
  /** How far the gap moved. */
  amount: number;
};

/** Which way a row's gains have moved its gap. Null where they have not, or it is not known. */
export function gapTrend(total: ComparedRow, gained: ComparedRow): GapTrend | null {
  const favours = leaderOf(gained.gap);
  if (!favours || total.isApproximate || gained.isApproximate) return null;
  return {
    movement: movementOf(total.gap - gained.gap, total.gap),
    favours,
    amount: Math.abs(gained.gap),
  };
}

function movementOf(gapThen: number, gapNow: number): GapTrend["movement"] {
  if (gapThen * gapNow < 0) return "flipped";
  return Math.abs(gapNow) < Math.abs(gapThen) ? "closed" : "widened";
}
