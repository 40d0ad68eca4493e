import { SECOND_MS } from "@rivalry/core/time";
import { useEffect } from "react";

import { doDueWork, syncOnOpen } from "@/data/sync/automatic";
import { isInFront, subscribeToForeground } from "@/lib/foreground";

export function useAutomaticSync(): void {
  useEffect(() => {
    if (isInFront()) void syncOnOpen();
    const unsubscribe = subscribeToForeground(() => void syncOnOpen());
    const timer = setInterval(() => isInFront() && void doDueWork(), SECOND_MS);
    return () => {
      unsubscribe();
      clearInterval(timer);
    };
  }, []);
}
