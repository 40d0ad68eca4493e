import { useEffect, useState } from "react";
import { Platform } from "react-native";

const IOS_DISMISSAL_MS = 450;

let lastClosedAt = -Infinity;

/** iOS fails to present a sheet while the last one is still leaving, and can then block all touches. */
export function useSheetTurn(): boolean {
  const [isReady, setReady] = useState(Platform.OS !== "ios");
  useEffect(() => {
    const waitMs = Math.min(IOS_DISMISSAL_MS, lastClosedAt + IOS_DISMISSAL_MS - performance.now());
    const timer = setTimeout(() => setReady(true), Math.max(0, waitMs));
    return () => {
      clearTimeout(timer);
      lastClosedAt = performance.now();
    };
  }, []);
  return isReady;
}
