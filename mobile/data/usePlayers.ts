import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";

import { useTracker, type TrackerState } from "./store";

/** Every player. A sync changes them many times, so a covered screen catches up when it is in front again. */
export function usePlayers(): TrackerState["players"] {
  const subscribe = useIsFocused() ? useTracker.subscribe : ignoreChanges;
  return useSyncExternalStore(subscribe, () => useTracker.getState().players);
}

function ignoreChanges(): () => void {
  return () => undefined;
}
