/* eslint-disable @typescript-eslint/no-require-imports -- An import would load them during launch. */
import { useEffect } from "react";

/** Each brings those that it uses, so the order spreads the work. */
const MODULES = [
  () => require("@/features/progress"),
  () => require("@/features/rivalries"),
  () => require("victory-native"),
  () => require("@/features/feed"),
  () => require("@/features/leaderboard"),
  () => require("@/features/clans"),
];

/** Safari has no idle callback. */
const whenIdle: (work: () => void) => void = globalThis.requestIdleCallback ?? setTimeout;

/** Loads the other screens' code while nothing else is to do, so that no first tap waits for it. */
export function usePreloadedScreens(): void {
  useEffect(() => {
    const waiting = [...MODULES];
    const loadNext = (): void => {
      waiting.shift()?.();
      if (waiting.length > 0) whenIdle(loadNext);
    };
    whenIdle(loadNext);
    return () => void waiting.splice(0);
  }, []);
}
