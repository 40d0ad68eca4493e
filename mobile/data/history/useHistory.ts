import { rangeWindow, type History, type Range, type TimeWindow } from "@rivalry/core/history";
import type { TrackedPlayer } from "@rivalry/core/player";
import { DAY_MS, MINUTE_MS } from "@rivalry/core/time";
import { focusManager } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import {
  createContext,
  startTransition,
  use,
  useEffect,
  useState,
  useSyncExternalStore,
} from "react";

import { nextPaint } from "@/lib/nextPaint";

import { cachedHistory, readHistories, type Histories } from "./historyCache";

type Status = { hasFailed: boolean; retry: () => void };

/** `key` stands for the players' snapshots and how far back they were wanted. */
type Reading = { key: string; histories: Histories | null; state: "behind" | "read" | "failed" };

/** True for a screen that is of use without history. Its reads wait until it shows, and give way to taps. */
export const IsHistoryOptional = createContext(false);

/** A player, or a rivalry. */
const FEW_PLAYERS = 2;

/**
 * The players' histories for windows that start at `from` or later. They are there at once if they
 * have been read before, and null until then. A new snapshot replaces them without a gap.
 */
export function useHistories(
  players: readonly TrackedPlayer[],
  from: number,
  mayRead = true,
): Status & { histories: Histories | null } {
  const fromDay = wholeDay(from);
  const key = `${fromDay} ${players.map(versionOf).join()}`;
  const [kept, keep] = useState(() => fromCache(key, players, fromDay));
  const [arrived, setArrived] = useState<Reading | null>(null);

  // A covered screen neither reads nor redraws, so that it does not hold up the one in front.
  const isInFront = useIsFocused();
  let reading = kept;
  if (!isInFront) reading = kept.state === "failed" ? { ...kept, state: "behind" } : kept;
  else if (kept.key !== key) reading = fromCache(key, players, fromDay);
  else if (arrived?.key === key) reading = arrived;
  if (reading !== kept) keep(reading);
  if (arrived) setArrived(null);

  const isWanted = mayRead && isInFront && reading.state === "behind";
  const isOptional = use(IsHistoryOptional);
  useEffect(() => {
    if (!isWanted) return;
    let isCurrent = true;
    const arrive = (histories: Histories | null): void => {
      if (!isCurrent) return;
      const show = (): void => setArrived({ key, histories, state: histories ? "read" : "failed" });
      if (isOptional || players.length > FEW_PLAYERS) startTransition(show);
      else show();
    };
    (isOptional ? nextPaint() : Promise.resolve())
      .then(() => readHistories(players, fromDay, () => isCurrent))
      .then(arrive, () => arrive(null));
    return () => void (isCurrent = false);
  }, [isWanted, key, players, fromDay, isOptional]);

  const hasFailed = reading.state === "failed";
  useEffect(() => {
    if (!hasFailed) return;
    const readAgain = (): void => setArrived({ key, histories: null, state: "behind" });
    failedReads.add(readAgain);
    const unsubscribe = focusManager.subscribe(readAgain);
    return () => {
      failedReads.delete(readAgain);
      unsubscribe();
    };
  }, [hasFailed, key]);
  return { histories: reading.histories, hasFailed, retry };
}

/** For `useHistories` to find. If it fails, that one reads again and reports it. */
export function readAhead(players: readonly TrackedPlayer[], from: number): void {
  readHistories(players, wholeDay(from)).catch(() => undefined);
}

/** So that a window which moves with the clock is not read again each minute. */
function wholeDay(moment: number): number {
  return Math.floor(moment / DAY_MS) * DAY_MS;
}

/** When storage fails, several parts of a screen fail with it, and only one of them offers Retry. */
const failedReads = new Set<() => void>();

function retry(): void {
  for (const readAgain of failedReads) readAgain();
}

function versionOf({ id, snapshotCount, latest }: TrackedPlayer): string {
  return `${id} ${latest?.id} ${snapshotCount} ${latest?.confirmedAt}`;
}

function fromCache(key: string, players: readonly TrackedPlayer[], from: number): Reading {
  const histories = new Map<string, History>();
  let state: Reading["state"] = "read";
  for (const player of players) {
    const current = cachedHistory(player, from);
    const history = current ?? cachedHistory(player, from, true);
    if (!history) return { key, histories: null, state: "behind" };
    if (!current) state = "behind";
    histories.set(player.id, history);
  }
  return { key, histories, state };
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
