import { rankPlayers, type Measure, type Standing } from "@rivalry/core/clan";
import { gainBetween, type Gain } from "@rivalry/core/history";
import type { TrackedPlayer } from "@rivalry/core/player";
import { useCallback, useState } from "react";
import { shallow } from "zustand/shallow";

import { useHistories, useRangeWindow } from "@/data/history/useHistory";

export type Board = {
  hasFailed: boolean;
  retry: () => void;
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
  const window = useRangeWindow(chosen.kind === "gain" ? chosen.range : "7d");
  const { histories, ...status } = useHistories(chosen.kind === "gain" ? players : [], window.from);
  const measure = histories ? chosen : lastPlain;
  const gains = new Map<string, Gain>();
  for (const [id, history] of histories ?? []) {
    const gain =
      measure.kind === "gain" &&
      gainBetween(history.series({ kind: "skill", key: measure.key }), window);
    if (gain) gains.set(id, gain);
  }
  const standings = rankPlayers(players, measure, gains);
  const isLoading = !status.hasFailed && !shallow(chosen, measure);
  return { ...status, chosen, setMeasure, measure, isLoading, standings, gains };
}
