import { rankPlayers, type Measure, type Standing } from "@rivalry/core/clan";
import type { TrackedPlayer } from "@rivalry/core/player";
import { useMemo, useState } from "react";

import { useGains, type GainsResult } from "@/data/history/useGains";

export type Board = GainsResult & {
  measure: Measure;
  setMeasure: (measure: Measure) => void;
  /** Best first. Empty while a gains board is being read. */
  standings: readonly Standing[];
  isLoading: boolean;
};

export function useBoard(players: readonly TrackedPlayer[]): Board {
  const [measure, setMeasure] = useState<Measure>({ kind: "level" });
  const result = useGains(players, measure.kind === "gain" ? measure : null);
  const { gains } = result;
  const isLoading = measure.kind === "gain" && gains === undefined;
  const standings = useMemo(
    () => (isLoading ? [] : rankPlayers(players, measure, gains)),
    [players, measure, gains, isLoading],
  );
  return { ...result, measure, setMeasure, standings, isLoading };
}
