import { compareStats, type Comparison, type Rivalry } from "@rivalry/core/rivalry";
import { useMemo } from "react";

import { usePlayer } from "@/data/store";

import type { Duel } from "../utils/rivalryText";

/** A rivalry's two players, compared on their newest stats. */
export function useDuel(rivalry: Rivalry | undefined): {
  duel: Duel | null;
  comparison: Comparison;
} {
  const me = usePlayer(rivalry?.meId);
  const rival = usePlayer(rivalry?.rivalId);
  const [myStats, rivalStats] = [me?.stats ?? null, rival?.stats ?? null];
  return {
    duel: useMemo(() => (me && rival ? { me, rival } : null), [me, rival]),
    comparison: useMemo(() => compareStats(myStats, rivalStats), [myStats, rivalStats]),
  };
}
