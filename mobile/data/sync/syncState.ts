import { backOffMs, coolsDownAt, type TrackedPlayer } from "@rivalry/core/player";
import { isWithin } from "@rivalry/core/time";
import { create } from "zustand";

import type { Records } from "../storage/records";

export type Pause = NonNullable<Records["sync"]["pause"]>;

/** What a sync need not remember across a restart. */
export type SyncState = {
  /** Players who are queued, being looked up, or whose reply is not saved yet. */
  busyIds: ReadonlySet<string>;
  /** Players whose next reading is to be a manual snapshot. */
  manualIds: ReadonlySet<string>;
  /** By player id: how many attempts in a row came to nothing, and when the last did. */
  failures: ReadonlyMap<string, { count: number; at: number }>;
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

export function pauseEnd(pause: Pause | null, now: number): number | null {
  return pause && isWithin(pause.from, pause.lengthMs, now) ? pause.from + pause.lengthMs : null;
}

/** When a player's own wait ends: their minute, or longer after failures. Null if it has. */
export function waitEnd(
  player: TrackedPlayer,
  { failures }: Pick<SyncState, "failures">,
  now: number,
): number | null {
  const { count = 0, at = null } = failures.get(player.id) ?? {};
  const isBackingOff = at !== null && isWithin(at, backOffMs(count), now);
  return isBackingOff ? at + backOffMs(count) : coolsDownAt(player, now);
}
