import type { Rivalry } from "@rivalry/core/rivalry";
import { MINUTE_MS } from "@rivalry/core/time";
import { useIsFocused } from "expo-router";

import { syncPlayers } from "@/data/sync/syncPlayers";
import { usePolling } from "@/data/usePolling";

const LIVE_INTERVAL_MS = 3 * MINUTE_MS;

/** Syncs both players at once, and every few minutes while the rivalry stays in view. */
export function LiveSync({ id, meId, rivalId }: Pick<Rivalry, "id" | "meId" | "rivalId">): null {
  usePolling(`rivalry ${id}`, () => syncPlayers([meId, rivalId]), LIVE_INTERVAL_MS, useIsFocused());
  return null;
}
