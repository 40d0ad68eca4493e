import { rankPlayers, type Measure, type Standing } from "@rivalry/core/clan";
import type { Gain } from "@rivalry/core/history";
import type { TrackedPlayer } from "@rivalry/core/player";
import { useCallback, useMemo, useState } from "react";
import { shallow } from "zustand/shallow";

import { useGains, type GainsResult } from "@/data/history/useGains";

export type Board = Omit<GainsResult, "read"> & {
  /** What the user has asked for. */
  chosen: Measure;
  setMeasure: (measure: Measure) => void;
  /** What the standings go by. While a gains board is being read, the board before it stays up. */
  measure: Measure;
  isLoading: boolean;
  /** Best first. */
  standings: readonly Standing[];
  gains: ReadonlyMap<string, Gain> | undefined;
};

const FIRST: Measure = { kind: "level" };

export function useLeaderboard(players: readonly TrackedPlayer[]): Board {
  const [{ chosen, lastPlain }, setChoice] = useState<Record<"chosen" | "lastPlain", Measure>>({
    chosen: FIRST,
    lastPlain: FIRST,
  });
  const setMeasure = useCallback(
    (next: Measure) =>
      setChoice((choice) => ({
        chosen: next,
        lastPlain: next.kind === "gain" ? choice.lastPlain : next,
      })),
    [],
  );
  const { read, ...status } = useGains(players, chosen.kind === "gain" ? chosen : null);
  const measure = read?.measure ?? lastPlain;
  const gains = read?.gains;
  const standings = useMemo(() => rankPlayers(players, measure, gains), [players, measure, gains]);
  const isLoading = !status.hasFailed && !shallow(chosen, measure);
  return { ...status, chosen, setMeasure, measure, isLoading, standings, gains };
}
