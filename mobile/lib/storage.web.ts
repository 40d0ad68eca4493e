import { delMany, getMany, keys, setMany } from "idb-keyval";

import type { KeyValueStore } from "./keyValueStore";

// In a browser AsyncStorage is localStorage, which is full at 5 MB.
export const storage: KeyValueStore = {
  read: async (wanted) =>
    (await getMany<string | undefined>([...wanted])).map((value) => value ?? null),
  write: (entries) => setMany(entries.map(([key, value]) => [key, value])),
  remove: (unwanted) => delMany([...unwanted]),
  keys: () => keys<string>(),
};

const tabs = new BroadcastChannel("rivalry-tracker-storage");

/** Two tabs would overwrite each other's changes, so the newest one takes over. */
export function claimStorage(onLost: () => void): void {
  tabs.onmessage = onLost;
  tabs.postMessage("claimed");
}
