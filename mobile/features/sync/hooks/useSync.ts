import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import type { Pull } from "@/components/ui/Page";
import { retryRun, syncPlayers } from "@/data/sync/syncRun";

import { toastOutcome } from "../utils/outcome";

export type Sync = Pull & {
  scope: string;
  /** The pull's twin, for the header's button. */
  syncNow: () => void;
  retry: () => void;
};

/** Long enough to acknowledge the gesture. A longer run shows its progress in `SyncStatus`. */
const MAX_SPINNER_MS = 1_200;

/** Pull-to-refresh for a screen that shows these players. They are listed when the sync starts. */
export function useSync(
  scope: string,
  listPlayerIds: () => readonly string[],
  onPull?: () => void,
): Sync {
  const [isPulling, setPulling] = useState(false);
  const { mutateAsync: sync } = useMutation({
    mutationFn: (isRetry: boolean) =>
      isRetry
        ? retryRun(scope, listPlayerIds())
        : syncPlayers(scope, listPlayerIds(), { asked: true }),
    onSuccess: toastOutcome,
  });
  const start = (): Promise<unknown> => {
    onPull?.();
    return sync(false);
  };
  return {
    scope,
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
    retry: () => void sync(true),
  };
}
