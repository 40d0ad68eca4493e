import { MINUTE_MS } from "@rivalry/core/time";
import { buildStats } from "@rivalry/testing/stats";
import { describe, expect, test } from "vitest";

import { seriesOf } from "@/data/history/series";
import { planRename } from "@/data/players/renamePlayer";
import { acceptHeldBack, takeSnapshot } from "@/data/players/snapshots";
import { currentDatabase } from "@/data/database";
import { readArchive } from "@/data/storage/archive";
import { doDueWork } from "@/data/sync/automatic";
import { retryRun } from "@/data/sync/syncRun";

import { START, openPhone, player, skip, snapshotsOf, storedEvents } from "./phone";

const NAME = "Moss Otter";
const mining = (xp, more = {}) => buildStats({ xp: { mining: xp }, ...more });
const history = async () =>
  (await snapshotsOf(NAME)).map(({ skills, source }) => [skills.mining.xp, source]);
const snap = () => takeSnapshot(player(NAME).id, "test");

async function phoneWith(stats) {
  const phone = await openPhone();
  await phone.add(NAME, stats);
  return phone;
}

async function valuesOf(row) {
  const archive = await readArchive(currentDatabase().disk, player(NAME), -Infinity);
  return seriesOf({ archive, latest: player(NAME).latest }, row, Date.now()).map(
    ({ value }) => value,
  );
}

test("ranks alone make no snapshot, but the newest are shown and the snapshot is confirmed", async () => {
  const [first, drifted] = [mining(500_000), mining(500_000, { rankDrift: 77 })];
  const phone = await phoneWith(first);
  expect(await phone.play(NAME, drifted)).toBe("unchanged");
  await phone.restart();
  expect(player(NAME).stats).toEqual(drifted);
  expect(await snapshotsOf(NAME)).toMatchObject([
    { ...first, takenAt: START, confirmedAt: START + MINUTE_MS },
  ]);
});

test("a new boss or skill is a baseline: no gain and no event, and old snapshots still chart", async () => {
  const phone = await phoneWith(mining(500_000, { without: ["sailing"], kills: { Vorkath: 9 } }));
  await phone.play(
    NAME,
    buildStats({
      xp: { mining: 500_000, sailing: 300 },
      kills: { Vorkath: 9, "Tallow Wyrm": 40 },
      overall: { level: 99, xp: 501_454 },
    }),
  );
  expect(await valuesOf({ kind: "boss", key: "Tallow Wyrm" })).toEqual([40]);
  expect(await valuesOf({ kind: "boss", key: "Vorkath" })).toEqual([9, 9]);
  expect(await valuesOf({ kind: "skill", key: "sailing" })).toEqual([300]);
  expect(await storedEvents()).toEqual([]);
});

test("a hidden value is no reading, and what follows is compared with the last real one", async () => {
  const phone = await phoneWith(mining(583_000));
  await phone.play(NAME, mining(583_000, { hidden: ["mining"] }));
  await phone.restart();
  expect(await phone.play(NAME, mining(400_000, { overall: { level: 99, xp: 1e6 } }))).toBe(
    "heldBack",
  );
  expect(await phone.play(NAME, mining(590_000))).toBe("changed");
  expect(await valuesOf({ kind: "skill", key: "mining" })).toEqual([583_000, 590_000]);
  expect(await storedEvents()).toEqual([]);
});

describe("less XP than before", () => {
  test("is not stored, and the notice goes once the hiscores recover", async () => {
    const phone = await phoneWith(mining(500_000));
    await phone.play(NAME, mining(450_000));
    await phone.restart();
    expect(player(NAME)).toMatchObject({ stats: mining(500_000), heldBack: mining(450_000) });
    await phone.play(NAME, mining(500_000));
    expect(player(NAME)).toMatchObject({ heldBack: null, snapshotCount: 1 });
    expect(await storedEvents()).toEqual([]);
  });

  test("once accepted, makes no event for a level that is won back", async () => {
    const phone = await phoneWith(mining(450_000));
    await phone.play(NAME, mining(500_000));
    await phone.play(NAME, mining(450_000));
    await acceptHeldBack(player(NAME).id);
    await phone.play(NAME, mining(550_000));
    expect((await storedEvents()).map(({ value }) => value)).toEqual([66, 67]);
    expect(await history()).toHaveLength(4);
  });

  test("in a tracked name refuses a merge", async () => {
    const phone = await phoneWith(mining(500_000));
    await phone.add("Tin Heron", mining(400_000));
    expect((await planRename(player(NAME), "tin heron")).kind).toBe("taken");
  });
});

describe("Take snapshot", () => {
  test("reads the hiscores and stores one, changed or not", async () => {
    const phone = await phoneWith(mining(100));
    for (const xp of [100, 700]) {
      phone.hiscores.set(NAME, mining(xp));
      skip(MINUTE_MS);
      await snap();
    }
    expect(await history()).toEqual([
      [100, "auto"],
      [100, "manual"],
      [700, "manual"],
    ]);
  });

  test("is taken by Retry after a failure", async () => {
    const phone = await phoneWith(mining(100));
    skip(MINUTE_MS);
    phone.hiscores.failAll({ status: 503 });
    await snap();
    phone.hiscores.failAll(null);
    skip(MINUTE_MS);
    await retryRun("test", []);
    expect(await history()).toEqual([
      [100, "auto"],
      [100, "manual"],
    ]);
  });

  test("inside the minute answers at once, and is brought up to date when the minute ends", async () => {
    const phone = await phoneWith(mining(100));
    phone.hiscores.set(NAME, mining(900));
    skip(10_000);
    expect([await snap(), await snap()]).toEqual(["takenFromFresh", "takenFromFresh"]);
    await doDueWork();
    expect([await history(), phone.hiscores.requests.length]).toEqual([
      [
        [100, "auto"],
        [100, "manual"],
      ],
      1,
    ]);

    await phone.restart();
    skip(50_000);
    await doDueWork();
    expect(await history()).toEqual([
      [100, "auto"],
      [900, "manual"],
    ]);
  });

  test("makes the snapshot of the sync just before the manual one", async () => {
    const phone = await phoneWith(mining(100));
    await phone.play(NAME, mining(200));
    await snap();
    expect(await history()).toEqual([
      [100, "auto"],
      [200, "manual"],
    ]);
  });

  test("is left as it was by a sync long after", async () => {
    const phone = await phoneWith(mining(100));
    await snap();
    skip(60 * MINUTE_MS);
    await phone.play(NAME, mining(900));
    expect(await history()).toEqual([
      [100, "auto"],
      [100, "manual"],
      [900, "auto"],
    ]);
  });

  test("stores nothing while offline", async () => {
    const phone = await phoneWith(mining(100));
    phone.isOffline = true;
    expect((await snap()).phase).toBe("offline");
    expect(await history()).toHaveLength(1);
  });
});
