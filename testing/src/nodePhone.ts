import { randomUUID } from "node:crypto";

import type { HiscoreSource } from "@rivalry/core/hiscores";

import { storageKeys } from "@/constants/storageKeys";
import { openTracker } from "@/data/open";
import { currentDatabase } from "@/data/database";
import { decodeFeedPage, type StoredEvent } from "@/data/storage/feedPages";
import { useTracker } from "@/data/store";
import type { KeyValueStore } from "@/lib/keyValueStore";

/** Opens the app's real data layer in Node. */
export function openInNode(
  storage: KeyValueStore,
  hiscores: HiscoreSource,
  isOffline = (): boolean => false,
): Promise<void> {
  return openTracker({ storage, hiscores, isOffline: async () => isOffline(), newId: randomUUID });
}

/** The whole feed as it is stored, oldest first. */
export async function storedEvents(): Promise<StoredEvent[]> {
  const keys = Array.from({ length: useTracker.getState().feedPages }, (_, page) =>
    storageKeys.feed(page),
  );
  return (await currentDatabase().disk.read(keys, decodeFeedPage)).flatMap((page) => page ?? []);
}
