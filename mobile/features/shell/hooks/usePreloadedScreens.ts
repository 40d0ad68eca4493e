/* eslint-disable @typescript-eslint/no-require-imports -- An import would load them during launch. */
import { useEffect } from "react";

const PAUSE_MS = 200;

/** Each brings those that it uses, so the order spreads the work. */
const FEATURES = [
  () => require("@/features/races"),
  () => require("@/features/progress"),
  () => require("@/features/rivalries"),
  () => require("@/features/leaderboard"),
  () => require("@/features/clans"),
  () => require("@/features/feed"),
];

/** Loads the other screens' code once Home is up, so that no first tap has to wait for it. */
export function usePreloadedScreens(): void {
  useEffect(() => {
    const timers = FEATURES.map((load, index) => setTimeout(load, (index + 2) * PAUSE_MS));
    return () => timers.forEach(clearTimeout);
  }, []);
}
