import { gapTrend, type ComparedRow, type GapTrend } from "@rivalry/core/rivalry";
import { useMemo } from "react";

import { useHistories, useRangeWindow } from "@/data/history/useHistory";

import type { Duel } from "../utils/rivalryText";

export type TrendOf = (row: ComparedRow) => GapTrend | null;

export const noTrend: TrendOf = () => null;

export function useTrends({ me, rival }: Duel): TrendOf {
  const week = useRangeWindow("7d");
  const { histories } = useHistories([me, rival], week.from);
  const [mine, theirs] = [histories?.get(me.id), histories?.get(rival.id)];
  const { from, to } = week;
  return useMemo(
    () =>
      mine && theirs
        ? (row) => gapTrend(row, { me: mine.series(row), rival: theirs.series(row) }, { from, to })
        : noTrend,
    [mine, theirs, from, to],
  );
}
