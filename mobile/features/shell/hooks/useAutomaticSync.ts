import { HOUR_MS, SECOND_MS } from "@rivalry/core/time";
import { useEffect } from "react";

import { doDueWork, syncDayOldPlayers, syncOnOpen } from "@/data/sync/automatic";
import { isInFront, subscribeToForeground } from "@/lib/foreground";

export function useAutomaticSync(): void {
  useEffect(() => {
    if (isInFront()) void syncOnOpen();
    const unsubscribe = subscribeToForeground(() => void syncOnOpen());
    const timers = [
      setInterval(() => isInFront() && void doDueWork(), SECOND_MS),
      setInterval(() => isInFront() && void syncDayOldPlayers(), HOUR_MS),
    ];
    return () => {
      unsubscribe();
      timers.forEach(clearInterval);
    };
  }, []);
}
