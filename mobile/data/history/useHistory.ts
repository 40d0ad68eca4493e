import { rangeWindow, type History, type Range, type TimeWindow } from "@rivalry/core/history";
import type { TrackedPlayer } from "@rivalry/core/player";
import { DAY_MS, MINUTE_MS } from "@rivalry/core/time";
import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";

import { cachedHistory, readHistories, type Histories } from "./historyCache";

type Status = { hasFailed: boolean; retry: () => void };

/**
 * The players' histories for windows that start at `from` or later. They are there at once if they
 * have been read before, and null until then. A new snapshot replaces them without a gap.
 */
export function useHistories(
  players: readonly TrackedPlayer[],
  from: number,
): Status & { histories: Histories | null } {
  const fromDay = Math.floor(from / DAY_MS) * DAY_MS;
  const fromCache = (mayLag: boolean): Histories | undefined => {
    const histories = new Map<string, History>();
    for (const player of players) {
      const history = cachedHistory(player, fromDay, mayLag);
      if (!history) return undefined;
      histories.set(player.id, history);
    }
    return histories;
  };
  const versions = players.map(
    ({ id, snapshotCount, latest }) =>
      `${latest?.id ?? id} ${snapshotCount} ${latest?.confirmedAt}`,
  );
  const { data, isError, refetch } = useQuery({
    queryKey: ["history", String(fromDay), versions.join()],
    queryFn: () => readHistories(players, fromDay),
    initialData: () => fromCache(false),
    placeholderData: () => fromCache(true),
    // A covered screen neither reads nor redraws, so that it does not hold up the one in front.
    subscribed: useIsFocused(),
    staleTime: Infinity,
    gcTime: 0,
  });
  return { histories: data ?? null, hasFailed: isError, retry: () => void refetch() };
}

export function useHistory(
  player: TrackedPlayer,
  from: number,
): Status & { history: History | null } {
  const { histories, ...status } = useHistories([player], from);
  return { ...status, history: histories?.get(player.id) ?? null };
}

/** The start of this minute. It moves on at the same moment for every screen. */
export function useMinute(): number {
  return useSyncExternalStore(subscribeToMinutes, thisMinute);
}

export function useRangeWindow(range: Range): TimeWindow {
  return rangeWindow(range, useMinute());
}

function thisMinute(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

function subscribeToMinutes(listener: () => void): () => void {
  const timer = setInterval(listener, MINUTE_MS);
  return () => clearInterval(timer);
}
