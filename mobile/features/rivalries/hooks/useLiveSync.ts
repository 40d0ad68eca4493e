import type { Rivalry } from "@rivalry/core/rivalry";
import { MINUTE_MS } from "@rivalry/core/time";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { syncUnlessBusy } from "@/data/sync/automatic";
import { isInFront } from "@/lib/foreground";

const LIVE_INTERVAL_MS = 3 * MINUTE_MS;

export function rivalryScope(id: string): string {
  return `rivalry:${id}`;
}

/** Syncs both players when the rivalry is opened, and every few minutes while it stays in view. */
export function useLiveSync({ id, meId, rivalId }: Rivalry): void {
  const scope = rivalryScope(id);
  useFocusEffect(
    useCallback(() => {
      const sync = (): void => void (isInFront() && syncUnlessBusy(scope, [meId, rivalId]));
      sync();
      const timer = setInterval(sync, LIVE_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [scope, meId, rivalId]),
  );
}
