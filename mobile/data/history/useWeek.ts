import type { History } from "@rivalry/core/history";
import type { TrackedPlayer } from "@rivalry/core/player";
import { weekOf, type Week } from "@rivalry/core/week";

import { useHistory, useMinute, useRangeWindow } from "./useHistory";

export type PlayerWeek = {
  /** Null until it has been read. */
  history: History | null;
  week: Week | null;
  hasFailed: boolean;
};

export function useWeek(player: TrackedPlayer): PlayerWeek {
  const now = useMinute();
  const { history, hasFailed } = useHistory(player, useRangeWindow("7d").from);
  return { history, week: history && weekOf(player.stats, history, now), hasFailed };
}
