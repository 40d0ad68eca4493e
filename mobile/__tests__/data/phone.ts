import { createHttpSource, HISCORES_TIMEOUT_MS } from "@rivalry/core/hiscores";
import { HiscoresStandIn } from "@rivalry/testing/hiscores";
import { MemoryStore } from "@rivalry/testing/memoryStore";
import { openInNode } from "@rivalry/testing/nodePhone";
import { savedEntries } from "@rivalry/testing/savedData";
import { afterEach, beforeEach, vi } from "vitest";

import { closeTracker } from "@/data/open";
import { addPlayer, findByName } from "@/data/players/addPlayer";
import { currentDatabase } from "@/data/database";
import { readSnapshots } from "@/data/storage/archive";
import { useTracker } from "@/data/store";
import { syncPlayers } from "@/data/sync/syncRun";

export { storedEvents } from "@rivalry/testing/nodePhone";

export const START = Date.parse("2027-01-06T12:00:00Z");

beforeEach(
  () => void vi.useFakeTimers({ now: START, toFake: ["Date", "setTimeout", "clearTimeout"] }),
);
afterEach(() => {
  closeTracker("loading");
  vi.useRealTimers();
});

export const state = () => useTracker.getState();
export const player = (name) => findByName(state(), name);
export const skip = (ms) => vi.setSystemTime(Date.now() + ms);
export const snapshotsOf = (name) => readSnapshots(currentDatabase().disk, player(name));

/** Lets work that nobody awaits, such as a sweep, come to its end. */
export const rest = () => new Promise((resolve) => setImmediate(resolve));

/** The real data layer, on a storage in memory and stand-in hiscores. */
export async function openPhone(saved = undefined) {
  const hiscores = new HiscoresStandIn();
  const timeout = () => new Promise((_, reject) => setTimeout(reject, HISCORES_TIMEOUT_MS));
  const phone = {
    hiscores,
    storage: new MemoryStore(saved ? savedEntries(saved, hiscores) : []),
    isOffline: false,

    /** Opens whatever is stored now. Work left over from before can no longer reach the storage. */
    async restart(entries = phone.storage.values) {
      phone.storage = new MemoryStore(entries);
      const get = (url) => Promise.race([hiscores.get(url), timeout()]);
      await openInNode(
        phone.storage,
        createHttpSource({ baseUrl: "", get, now: Date.now }),
        () => phone.isOffline,
      );
      await rest();
    },

    add(name, stats, tables = undefined) {
      hiscores.set(name, stats, tables);
      return addPlayer(name);
    },

    pull: (...names) =>
      syncPlayers(
        "test",
        names.map((name) => player(name).id),
        { asked: true },
      ),

    /** A minute later, the hiscores show these stats and the player is synced. */
    async play(name, stats) {
      skip(60_000);
      hiscores.set(name, stats);
      return [...(await phone.pull(name)).attempts.values()][0];
    },
  };
  await phone.restart();
  return phone;
}
