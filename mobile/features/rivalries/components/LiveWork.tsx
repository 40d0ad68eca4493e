import type { Comparison, Rivalry } from "@rivalry/core/rivalry";
import { startTransition, useEffect } from "react";

import { useLiveSync } from "../hooks/useLiveSync";
import { useRememberLeads, type SeenLeaders } from "../hooks/useNewLeads";
import { useTrends, type TrendOf } from "../hooks/useTrends";
import type { Duel } from "../utils/rivalryText";

type Props = {
  rivalry: Rivalry;
  duel: Duel;
  comparison: Comparison;
  seen: SeenLeaders;
  onTrends: (trends: { trendOf: TrendOf }) => void;
};

/** All that an open rivalry reads, syncs and stores. It is mounted once the rows are on the screen. */
export function LiveWork({ rivalry, duel, comparison, seen, onTrends }: Props): null {
  useLiveSync(rivalry);
  useRememberLeads(rivalry.id, seen, comparison);
  const trendOf = useTrends(duel);
  useEffect(() => startTransition(() => onTrends({ trendOf })), [trendOf, onTrends]);
  return null;
}
