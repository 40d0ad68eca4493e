import { isWithin } from "@rivalry/core/time";
import { useEffect, useState } from "react";
import { Platform } from "react-native";

const IOS_DISMISSAL_MS = 450;

const sheets = { openCount: 0, lastClosedAt: -Infinity };

function mustWait(): boolean {
  const isTaken =
    sheets.openCount > 0 || isWithin(sheets.lastClosedAt, IOS_DISMISSAL_MS, Date.now());
  return Platform.OS === "ios" && isTaken;
}

/** iOS fails to present a sheet while the last one is still leaving, and can then block all touches. */
export function useSheetTurn(): boolean {
  const [isWaiting, setWaiting] = useState(mustWait);
  useEffect(() => {
    sheets.openCount++;
    const timer = setTimeout(() => setWaiting(false), IOS_DISMISSAL_MS);
    return () => {
      clearTimeout(timer);
      sheets.openCount--;
      sheets.lastClosedAt = Date.now();
    };
  }, []);
  return !isWaiting;
}
