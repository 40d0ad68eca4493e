import { FORECAST_RANGE, type Range, type TimeWindow } from "@rivalry/core/history";
import type { TrackedPlayer } from "@rivalry/core/player";
import { useState } from "react";

import type { Tone } from "@/constants/theme";
import { useHistories, useRangeWindow } from "@/data/history/useHistory";
import { useTracker } from "@/data/store";

import type { Charted, OneOrTwo } from "../utils/traces";

type Result = {
  /** Null until the histories have been read. */
  charted: OneOrTwo<Charted> | null;
  /** The last range stays until a longer one has been read, so that the chart never blinks. */
  shownRange: Range;
  period: TimeWindow;
  hasFailed: boolean;
  retry: () => void;
};

export function useCharted(
  player: TrackedPlayer,
  rival: TrackedPlayer | undefined,
  range: Range,
): Result {
  const players = rival ? [player, rival] : [player];
  const [shownRange, setShownRange] = useState(range);
  const { histories: wanted, hasFailed, retry } = useHistories(players, useReadFrom(range));
  if (wanted && shownRange !== range) setShownRange(range);
  const { histories } = useHistories(players, useReadFrom(shownRange));
  const period = useRangeWindow(shownRange);
  const meId = useTracker(({ settings }) => settings.meId);

  const toneOf = ({ id }: TrackedPlayer): Tone => {
    if (!rival || id === meId) return "gold";
    return id === rival.id || rival.id === meId ? "rival" : "ink";
  };
  const [own, other] = players.flatMap((one) => {
    const history = histories?.get(one.id);
    return history ? { player: one, history, tone: toneOf(one) } : [];
  });
  const charted = own ? (other ? ([own, other] as const) : ([own] as const)) : null;
  return { charted, shownRange, period, hasFailed, retry };
}

function useReadFrom(range: Range): number {
  return Math.min(useRangeWindow(range).from, useRangeWindow(FORECAST_RANGE).from);
}
