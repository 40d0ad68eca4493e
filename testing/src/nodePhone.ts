import { randomUUID } from "node:crypto";

import type { FeedEvent } from "@rivalry/core/feed";
import type { HiscoreSource } from "@rivalry/core/hiscores";

import { openTracker } from "@/data/open";
import { currentDatabase } from "@/data/database";
import { readFeedPages } from "@/data/storage/feedPages";
import { useTracker } from "@/data/store";
import type { KeyValueStore } from "@/lib/keyValueStore";

/** Opens the app's real data layer in Node. */
export function openInNode(
  storage: KeyValueStore,
  hiscores: HiscoreSource,
  isOffline = (): boolean => false,
  reportError: (error: unknown) => void = console.error,
): Promise<void> {
  return openTracker({
    storage,
    hiscores,
    isOffline: async () => isOffline(),
    newId: randomUUID,
    reportError,
  });
}

/** The whole feed as it is stored, oldest first. */
export async function storedEvents(): Promise<FeedEvent[]> {
  const numbers = Array.from({ length: useTracker.getState().feedPages }, (_, page) => page);
  return (await readFeedPages(currentDatabase().disk, numbers)).flatMap((page) => page.events);
}
