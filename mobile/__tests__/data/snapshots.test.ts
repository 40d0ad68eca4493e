import { MINUTE_MS } from "@rivalry/core/time";
import { buildStats } from "@rivalry/testing/stats";
import { describe, expect, test } from "vitest";

import { planRename } from "@/data/players/planRename";
import { renamePlayer } from "@/data/players/renamePlayer";
import { takeSnapshot } from "@/data/players/takeSnapshot";

import {
  START,
  openPhone,
  player,
  rest,
  seriesOf,
  skip,
  snapshotsOf,
  stayOpen,
  storedEvents,
} from "./phone";

const NAME = "Moss Otter";
const mining = (xp, more = {}) => buildStats({ xp: { mining: xp }, ...more });
const history = async () =>
  (await snapshotsOf(NAME)).map(({ skills, source }) => [skills.mining.xp, source]);
const snap = () => takeSnapshot(player(NAME).id);

async function phoneWith(stats) {
  const phone = await openPhone();
  await phone.add(NAME, stats);
  return phone;
}

const valuesOf = async (metric) => (await seriesOf(NAME, metric)).map(({ value }) => value);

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
  expect(await phone.play(NAME, mining(400_000, { overall: { level: 99, xp: 1e6 } }))).toBe("held");
  expect(await phone.play(NAME, mining(590_000))).toBe("changed");
  expect(await valuesOf({ kind: "skill", key: "mining" })).toEqual([583_000, 590_000]);
  expect(await storedEvents()).toEqual([]);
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

  test("is taken after a failure, and only then says so", async () => {
    const phone = await phoneWith(mining(100));
    skip(MINUTE_MS);
    phone.hiscores.failAll({ status: 503 });
    const outcomes = [];
    void snap().then((outcome) => outcomes.push(outcome));
    await stayOpen(30_000);
    expect(outcomes).toEqual([]);
    phone.hiscores.failAll(null);
    await stayOpen(32_000);
    expect([outcomes, await history()]).toEqual([
      ["saved"],
      [
        [100, "auto"],
        [100, "manual"],
      ],
    ]);
  });

  test("inside the minute waits, reads again and leaves the earlier snapshot alone", async () => {
    const phone = await phoneWith(mining(700_000));
    skip(MINUTE_MS);
    phone.hiscores.set(NAME, mining(710_000));
    expect(await snap()).toBe("saved");
    phone.hiscores.set(NAME, mining(712_500));
    skip(40_000);
    const doubleTap = Promise.all([snap(), snap()]);
    await stayOpen(19_000);
    expect(await history()).toHaveLength(2);

    await stayOpen(2_000);
    expect(await doubleTap).toEqual(["saved", "saved"]);
    expect(await history()).toEqual([
      [700_000, "auto"],
      [710_000, "manual"],
      [712_500, "manual"],
    ]);
  });

  test("is still taken where the player is renamed during the wait", async () => {
    const phone = await phoneWith(mining(100));
    const taking = snap();
    await rest();
    phone.hiscores.set("Fen Shrew", mining(200));
    const { reading } = await planRename(player(NAME), "Fen Shrew");
    await renamePlayer(player(NAME).id, "Fen Shrew", reading);
    await stayOpen(62_000);
    expect([await taking, player("Fen Shrew").snapshotCount]).toEqual(["saved", 3]);
  });

  test("is given up if the network goes during the wait", async () => {
    const phone = await phoneWith(mining(100));
    const taking = snap();
    await rest();
    phone.isOffline = true;
    await stayOpen(1_000);
    expect(await taking).toBe("offline");
  });

  test("stores nothing while offline", async () => {
    const phone = await phoneWith(mining(100));
    phone.isOffline = true;
    expect(await snap()).toBe("offline");
    expect(await history()).toHaveLength(1);
  });
});
