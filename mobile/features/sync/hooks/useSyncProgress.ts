import type { TrackedPlayer } from "@rivalry/core/player";
import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { useShallow } from "zustand/react/shallow";

import { useTracker } from "@/data/store";
import { useSyncState } from "@/data/sync/syncState";

/** Whether any of these players is queued or being looked up. */
export function useIsSyncing(playerIds: readonly string[]): boolean {
  return useSyncState(({ busyIds }) => busyIds.size > 0 && playerIds.some((id) => busyIds.has(id)));
}

/** Those of these players whom a sync has yet to get an answer for. */
export function useUnreadPlayers(playerIds: readonly string[]): TrackedPlayer[] {
  return useTracker(
    useShallow(({ players, sync }) => {
      const unreadIds = new Set(sync.unreadIds);
      return playerIds
        .flatMap((id) => players.get(id) ?? [])
        .filter(({ id, syncState }) => unreadIds.has(id) || syncState === "error");
    }),
  );
}

export function useIsOffline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => !onlineManager.isOnline());
}
