import type { Rivalry } from "@rivalry/core/rivalry";
import { MINUTE_MS } from "@rivalry/core/time";
import { useIsFocused } from "expo-router";

import { syncPlayers } from "@/data/sync/syncPlayers";
import { usePolling } from "@/data/usePolling";
import { nextPaint } from "@/lib/nextPaint";

const LIVE_INTERVAL_MS = 3 * MINUTE_MS;

/** Syncs both players when the rivalry is opened, and every few minutes while it stays in view. */
export function useLiveSync({ id, meId, rivalId }: Rivalry): void {
  const sync = (): Promise<unknown> => nextPaint().then(() => syncPlayers([meId, rivalId]));
  usePolling(`rivalry ${id}`, sync, LIVE_INTERVAL_MS, useIsFocused());
}
