import { isSameMetric, type Metric } from "@rivalry/core/game";
import type { Range } from "@rivalry/core/history";
import type { Comparison, GainComparison, RivalryPeriod } from "@rivalry/core/rivalry";

import type { Basis, Duel } from "@/features/scores";

/** What the score, tiles and rows show: the totals, or the gains of a period. */
export type Contest = {
  duel: Duel;
  basis: Basis;
  /** Null for totals, and for gains since a chosen day. */
  range: Range | null;
  comparison: Comparison;
  /** The period's gains or, beside totals, the week's, which give the trends. */
  gains: GainComparison | null;
  /** The rows that have changed hands since the user last looked. */
  flipped: readonly Metric[];
};

/** Null where a player has not been read, or the period has too little history. */
export function contestOf(
  duel: Duel,
  period: RivalryPeriod | null,
  gains: GainComparison | null,
  flipped: readonly Metric[],
): Contest | null {
  if (duel.totals.skills.length === 0) return null;
  if (period === "total")
    return { duel, basis: "totals", range: null, comparison: duel.totals, gains, flipped };
  return gains && { duel, basis: "gains", range: period, comparison: gains, gains, flipped: [] };
}

export function hasFlipped({ flipped }: Contest, row: Metric): boolean {
  return flipped.some((other) => isSameMetric(other, row));
}

/** The time up to which both players' stats are known. */
export function olderReadingOf({ me, rival }: Duel): number | undefined {
  if (me.lastSyncedAt === null || rival.lastSyncedAt === null) return undefined;
  return Math.min(me.lastSyncedAt, rival.lastSyncedAt);
}
