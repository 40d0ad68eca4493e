import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import type { Pull } from "@/components/ui/Page";
import { useTracker } from "@/data/store";
import { syncPlayers } from "@/data/sync/syncPlayers";

import { toastOutcome } from "../utils/outcome";

export type Sync = Pull & {
  playerIds: readonly string[];
  /** The user has asked for a sync on this screen. */
  wasAsked: boolean;
  /** The pull's twin, for the header's button. */
  syncNow: () => void;
  /** Asks again for those who are unread or were not found. */
  retry: () => void;
};

/** Long enough to acknowledge the gesture. A longer run shows its progress in `SyncStatus`. */
const MAX_SPINNER_MS = 1_200;

/** Pull-to-refresh for a screen that shows these players. */
export function useSync(playerIds: readonly string[], onPull?: () => void): Sync {
  const [isPulling, setPulling] = useState(false);
  const { mutateAsync: sync, isIdle } = useMutation({
    mutationFn: (ids: readonly string[]) => syncPlayers(ids, { asked: true }),
    onSuccess: toastOutcome,
  });
  const start = (): Promise<unknown> => {
    onPull?.();
    return sync(playerIds);
  };
  return {
    playerIds,
    wasAsked: !isIdle,
    isPulling,
    pull() {
      setPulling(true);
      const timer = setTimeout(() => setPulling(false), MAX_SPINNER_MS);
      void start().finally(() => {
        clearTimeout(timer);
        setPulling(false);
      });
    },
    syncNow: () => void start(),
    retry: () => void sync(playerIds.filter(needsRetry)),
  };
}

function needsRetry(id: string): boolean {
  const { players, sync } = useTracker.getState();
  return sync.unreadIds.includes(id) || players.get(id)?.syncState !== "ok";
}
