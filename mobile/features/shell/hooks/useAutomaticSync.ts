import { SECOND_MS } from "@rivalry/core/time";
import { useEffect } from "react";
import { AppState } from "react-native";

import { doDueWork, syncOnOpen } from "@/data/sync/automatic";
import { subscribeToForeground } from "@/lib/foreground";

export function useAutomaticSync(): void {
  useEffect(() => {
    // Android mounts no screens for a background task, but iOS does.
    const isInFront = (): boolean => AppState.currentState !== "background";
    if (isInFront()) void syncOnOpen();
    const unsubscribe = subscribeToForeground(() => void syncOnOpen());
    const timer = setInterval(() => isInFront() && void doDueWork(), SECOND_MS);
    return () => {
      unsubscribe();
      clearInterval(timer);
    };
  }, []);
}
