import { createHttpSource, HISCORES_TIMEOUT_MS } from "@rivalry/core/hiscores";
import { gainBetween, rangeWindow } from "@rivalry/core/history";
import { HiscoresStandIn } from "@rivalry/testing/hiscores";
import { MemoryStore } from "@rivalry/testing/memoryStore";
import { openInNode } from "@rivalry/testing/nodePhone";
import { savedEntries } from "@rivalry/testing/savedData";
import { onlineManager } from "@tanstack/react-query";
import { afterEach, beforeEach, expect, vi } from "vitest";

import { readHistories } from "@/data/history/historyCache";
import { closeTracker } from "@/data/open";
import { addPlayer, findByName } from "@/data/players/addPlayer";
import { currentDatabase } from "@/data/database";
import { readSnapshots } from "@/data/storage/archive";
import { useTracker } from "@/data/store";
import { doDueWork } from "@/data/sync/automatic";
import { syncPlayers } from "@/data/sync/syncPlayers";

export { storedEvents } from "@rivalry/testing/nodePhone";

export const START = Date.parse("2027-01-06T12:00:00Z");

beforeEach(
  () => void vi.useFakeTimers({ now: START, toFake: ["Date", "setTimeout", "clearTimeout"] }),
);

/** What would have gone to the crash reports. */
export const reported = [];

afterEach(() => {
  closeTracker("loading");
  vi.useRealTimers();
  const isBug = ({ name }) => name !== "StorageError" && name !== "DamagedValueError";
  expect(reported.splice(0).filter(isBug)).toEqual([]);
});

export const state = () => useTracker.getState();
export const player = (name) => findByName(state(), name);
export const skip = (ms) => vi.setSystemTime(Date.now() + ms);
export const snapshotsOf = (name) => readSnapshots(currentDatabase().disk, player(name));

/** Lets work that nobody awaits, such as a sweep, come to its end. */
export const rest = () => new Promise((resolve) => setImmediate(resolve));

/** Leaves the app open for this long. */
export async function stayOpen(ms) {
  for (let passed = 0; passed < ms; passed += 1_000) {
    await vi.advanceTimersByTimeAsync(1_000);
    await doDueWork();
  }
  await rest();
}

export async function seriesOf(name, metric, from = -Infinity) {
  return (await readHistories([player(name)], from)).get(player(name).id).series(metric);
}

/** The gain that a screen would show. */
export async function gainOf(name, metric, range = "all") {
  const window = rangeWindow(range, Date.now());
  return gainBetween(await seriesOf(name, metric, window.from), window);
}

/** The real data layer, on a storage in memory and stand-in hiscores. */
export async function openPhone(saved = undefined) {
  const hiscores = new HiscoresStandIn();
  const timeout = () => new Promise((_, reject) => setTimeout(reject, HISCORES_TIMEOUT_MS));
  const phone = {
    hiscores,
    storage: new MemoryStore(saved ? savedEntries(saved, hiscores) : []),
    get isOffline() {
      return !onlineManager.isOnline();
    },
    set isOffline(isOffline) {
      onlineManager.setOnline(!isOffline);
    },

    /** Opens whatever is stored now. Work left over from before can no longer reach the storage. */
    async restart(entries = phone.storage.values, limits = {}) {
      phone.storage = Object.assign(new MemoryStore(entries), limits);
      const get = (url) => Promise.race([hiscores.get(url), timeout()]);
      await openInNode(
        phone.storage,
        createHttpSource({ baseUrl: "", get, now: Date.now }),
        () => phone.isOffline,
        (error) => reported.push(error),
      );
      await rest();
    },

    add(name, stats, tables = undefined) {
      hiscores.set(name, stats, tables);
      return addPlayer(name);
    },

    pull: (...names) =>
      syncPlayers(
        names.map((name) => player(name).id),
        { asked: true },
      ),

    /** A minute later, the hiscores show these stats and the player is synced. */
    async play(name, stats) {
      skip(60_000);
      hiscores.set(name, stats);
      const outcome = await phone.pull(name);
      return player(name).held ? "held" : outcome;
    },
  };
  phone.isOffline = false;
  await phone.restart();
  return phone;
}
