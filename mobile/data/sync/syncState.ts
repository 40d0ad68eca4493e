import type { Failures } from "@rivalry/core/player";
import { create } from "zustand";

/** What a sync need not remember across a restart. */
export type SyncState = {
  /** Players who are queued, being looked up, or whose reply is not saved yet. */
  busyIds: ReadonlySet<string>;
  /** Players whose next reading is to be a manual snapshot. */
  manualIds: ReadonlySet<string>;
  /** By player id. */
  failures: ReadonlyMap<string, Failures>;
};

export const useSyncState = create<SyncState>(() => ({
  busyIds: new Set(),
  manualIds: new Set(),
  failures: new Map(),
}));

export function setListed(
  list: "busyIds" | "manualIds",
  ids: readonly string[],
  isListed: boolean,
): void {
  const listed = new Set(useSyncState.getState()[list]);
  ids.forEach((id) => (isListed ? listed.add(id) : listed.delete(id)));
  if (listed.size !== useSyncState.getState()[list].size) useSyncState.setState({ [list]: listed });
}

export function whenSyncState(isMet: (state: SyncState) => boolean): Promise<void> {
  return new Promise((resolve) => {
    if (isMet(useSyncState.getState())) return resolve();
    const stop = useSyncState.subscribe((state) => isMet(state) && resolve(stop()));
  });
}
