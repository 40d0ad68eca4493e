import { delMany, getMany, keys, setMany } from "idb-keyval";

import type { KeyValueStore } from "./keyValueStore";

type Batch = { keys: string[]; values: Promise<(string | undefined)[]> };

let batch: Batch | null = null;

/** Reads asked for together share a transaction, as AsyncStorage's do: a hundred apart are slow. */
async function read(wanted: readonly string[]): Promise<(string | null)[]> {
  if (!batch) {
    const all: string[] = [];
    const values = Promise.resolve().then(() => {
      batch = null;
      return getMany<string | undefined>(all);
    });
    batch = { keys: all, values };
  }
  const start = batch.keys.length;
  batch.keys.push(...wanted);
  return (await batch.values).slice(start, start + wanted.length).map((value) => value ?? null);
}

// In a browser AsyncStorage is localStorage, which is full at 5 MB.
export const storage: KeyValueStore = {
  read,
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
