import { gapTrend, type ComparedRow, type GapTrend } from "@rivalry/core/rivalry";
import { useMemo } from "react";

import { seriesOf } from "@/data/history/series";
import { useHistory, type LoadedHistory } from "@/data/history/useHistory";

import type { Duel } from "../utils/rivalryText";

export type TrendOf = (row: ComparedRow) => GapTrend | null;

export const noTrend: TrendOf = () => null;

export function useTrends({ me, rival }: Duel): TrendOf {
  const mine = useHistory(me, "7d").history;
  const theirs = useHistory(rival, "7d").history;
  return useMemo(() => (mine && theirs ? trendsFrom(mine, theirs) : noTrend), [mine, theirs]);
}

/** Worked out when a row is first shown, and then kept. */
function trendsFrom(mine: LoadedHistory, theirs: LoadedHistory): TrendOf {
  const now = Math.max(mine.now, theirs.now);
  const known = new WeakMap<ComparedRow, GapTrend | null>();
  return (row) => {
    if (!known.has(row))
      known.set(
        row,
        gapTrend(row, { me: seriesOf(mine, row, now), rival: seriesOf(theirs, row, now) }, now),
      );
    return known.get(row) ?? null;
  };
}
