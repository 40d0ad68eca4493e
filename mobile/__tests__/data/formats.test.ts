import { readFileSync } from "node:fs";

import { OVERALL_METRIC } from "@rivalry/core/game";
import { DAY_MS } from "@rivalry/core/time";
import { describe, expect, test, vi } from "vitest";

import { restoreBackup } from "@/data/backup/restoreBackup";
import { writeBackup } from "@/data/backup/writeBackup";
import { packArchive } from "@/data/storage/archive";

import { gainOf, openPhone, player, snapshotsOf, state, storedEvents } from "./phone";

const fileOf = (name) => readFileSync(new URL(`../formats/${name}`, import.meta.url));
const sampleOf = (name) => new Map(Object.entries(JSON.parse(fileOf(`storage-${name}.json`))));

async function openStored(entries, limits = {}) {
  const phone = await openPhone();
  await phone.restart(entries, limits);
  return phone;
}

async function everything() {
  const histories = await Promise.all(["Moss Otter", "Tin Heron"].map(snapshotsOf));
  return { ...state(), histories, events: await storedEvents() };
}

// The sample was stopped in the middle of adding a clan, with its journal still in place.
test("what release 1.0.0 stored on a phone opens whole", async () => {
  await openStored(sampleOf("1.0.0"));

  const { settings, rivalries, clans, races } = state();
  const me = player("Moss Otter");
  const fishing = (await snapshotsOf("Moss Otter")).map(({ skills }) => skills.fishing.xp);
  expect(fishing).toEqual([700_000, 710_000, ...Array.from({ length: 34 }, (_, i) => 750_000 + i)]);
  expect(me.stats.bosses["Tallow Wyrm"].count).toBe(33);
  expect(me.stats.skills.fishing.rank - me.latest.skills.fishing.rank).toBe(5);
  expect(Object.keys(me.lastReal)).toEqual(["mining"]);
  expect(player("Tin Heron").held.stats.skills.fishing.xp).toBe(0);
  expect([settings.meId, rivalries.size, races.size]).toEqual([me.id, 1, 1]);
  expect([...clans.values()].map(({ name }) => name)).toEqual(["Bog Lanterns", "Fen Lights"]);
  expect((await storedEvents()).map(({ type }) => type)).toEqual([
    "levelUp",
    "raceResult",
    "leadChange",
  ]);
  expect(state().problem).toBeNull();
});

test("the migration leaves history where it is, and nothing of format 1 beside it", async () => {
  const sample = sampleOf("1.0.0");
  const { values } = (await openStored(sample)).storage;
  const history = (entries) => [...entries].filter(([key]) => key.includes("/history/"));
  expect(history(values)).toEqual(history(sample));
  expect([...values.keys()].filter((key) => /lookups|feed|pace|journal|changes/.test(key))).toEqual(
    [],
  );
});

test.each(["maxWrites", "fullAfterWrites"])(
  "a migration that stops after any write (%s) is finished by the next launch",
  async (limit) => {
    const { writeCount } = (await openStored(sampleOf("1.0.0"))).storage;
    const whole = await everything();
    for (let writes = 0; writes < writeCount; writes++) {
      const phone = await openStored(sampleOf("1.0.0"), { [limit]: writes });
      expect(["full", "ready"]).toContain(state().status);
      await phone.restart(phone.storage.values, { [limit]: writes % 5 });
      await phone.restart();
      expect(await everything()).toEqual(whole);
    }
  },
);

test("migrated data that has lost its root is not migrated again", async () => {
  const phone = await openStored(sampleOf("1.0.0"));
  const whole = await everything();
  phone.storage.values.delete("rivalry/root");
  await phone.restart();
  expect(await everything()).toEqual(whole);
});

test("the copy of a latest snapshot that a kill left in format 1's history is not counted twice", async () => {
  const sample = sampleOf("1.0.0");
  const key = [...sample.keys()].find((own) => /history.*\/1$/.test(own));
  const { latest } = JSON.parse(sample.get(key.replace(/history(.*)\/1$/, "players$1")));
  const chunk = JSON.parse(sample.get(key));
  await openStored(sample.set(key, JSON.stringify({ ...chunk, ids: [...chunk.ids, latest.id] })));
  expect(await snapshotsOf("Moss Otter")).toHaveLength(36);
});

test.each([
  ["came back before the update", 41, (day) => (day < 30 ? 500 : day < 38 ? 33 : 502)],
  ["was down at the update", 41, (day) => (day < 29 ? 500 : 33)],
  ["fell between two chunks", 41, (day) => (day < 32 ? 500 : 33)],
  ["was down for months", 130, (day) => (day < 20 ? 500 : 33)],
])(
  "a kill count that fell under format 1 and %s gains only what is new",
  async (_, days, countOn) => {
    const sample = sampleOf("1.0.0");
    await openStored(sample);
    const { id, latest, stats } = player("Moss Otter");
    const withKills = (count) => ({
      skills: stats.skills,
      bosses: { Zulrah: { count, rank: 1 } },
      activities: {},
    });
    const older = Array.from({ length: days }, (_, day) => {
      const at = latest.takenAt - (days - day) * DAY_MS;
      return {
        ...withKills(countOn(day)),
        id: `${day}`,
        takenAt: at,
        confirmedAt: at,
        isBaseline: false,
      };
    });
    for (const [key, text] of packArchive(id, older)) sample.set(`rivalry/1/${key}`, text);
    const record = sample
      .get(`rivalry/1/players/${id}`)
      .replace('"snapshotCount":36', `"snapshotCount":${days + 1}`)
      // Zulrah, whose code is 96, becomes the one boss with kills.
      .replace('96,-1,-1,"Tallow Wyrm",33', `96,${countOn(days)},1,"Tallow Wyrm",-1`);
    const phone = await openStored(sample.set(`rivalry/1/players/${id}`, record));

    vi.setSystemTime(latest.takenAt + DAY_MS);
    phone.hiscores.set("Moss Otter", withKills(502));
    await phone.pull("Moss Otter");
    await phone.restart();
    expect((await gainOf("Moss Otter", { kind: "boss", key: "Zulrah" }, "7d")).amount).toBe(2);
  },
);

describe("the samples of format 2", () => {
  const backup = fileOf("backup-format-2.jsonl");
  const linesOf = (text) =>
    String(text)
      .trim()
      .split("\n")
      .map((line) => JSON.parse(line));
  const valuesOf = (text) => Object.fromEntries(linesOf(text).slice(1, -1));

  async function openSample(open) {
    vi.setSystemTime(linesOf(backup)[0].exportedAt);
    await open();
    expect([state().status, state().problem]).toEqual(["ready", null]);
  }

  async function expectWhole() {
    const { settings, sync, sharing, rivalries, races, competitions } = state();
    const [me, heron, pike, eel] = ["Moss Otter", "Tin Heron", "Reed Pike", "No Such Eel"].map(
      player,
    );
    const snapshots = await snapshotsOf("Moss Otter");
    expect(snapshots.map(({ skills }) => skills.fishing.xp)).toEqual([
      ...Array.from({ length: 35 }, (_, day) => 700_000 + 10_000 * day),
      1_040_000,
    ]);
    expect(me).toMatchObject({
      id: settings.meId,
      latest: { source: "manual" },
      lastReal: { mining: { level: 50 } },
      countPeaks: { zulrah: 533 },
    });
    const gains = await Promise.all([
      gainOf("Moss Otter", { kind: "boss", key: "Zulrah" }),
      gainOf("Moss Otter", { kind: "boss", key: "Tallow Wyrm" }),
      gainOf("Moss Otter", { kind: "activity", key: "Rifts closed" }),
      gainOf("Reed Pike", OVERALL_METRIC),
    ]);
    expect(gains.map(({ amount }) => amount)).toEqual([33, 34, 68, 0]);
    expect(heron.held).toMatchObject({
      doubt: "tooMuchXp",
      stats: { skills: { overall: { level: 2_376 } } },
    });
    expect([pike.latest.isBaseline, eel.syncState, eel.clanOnly]).toEqual([true, "notFound", true]);

    expect([...rivalries.values()]).toMatchObject([
      { period: "7d", remoteId: sharing.challenges[1].id },
    ]);
    expect([...races.values()]).toMatchObject([
      { remoteId: null, status: "finished", winnerName: "Moss Otter" },
      { remoteId: expect.any(String), status: "active", isMine: false },
    ]);
    expect([...competitions.values()]).toMatchObject([
      { name: "Fishing week", result: { scores: [{ playerId: me.id, gain: 70_000 }] } },
      { name: "Snake hunt", result: null, entrants: { length: 4 } },
    ]);
    expect(sharing.challenges.map(({ status }) => status)).toEqual(["open", "accepted"]);
    expect(sync).toMatchObject({ unreadIds: [pike.id], pause: { lengthMs: 300_000 } });
    expect(settings.mutedTypes).toEqual(["milestone"]);
    expect(new Set((await storedEvents()).map(({ type }) => type))).toEqual(
      new Set(["raceResult", "leadChange", "levelUp", "competitionResult", "milestone"]),
    );
  }

  // This one too was stopped in the middle of adding a clan.
  test("what a phone stored opens whole", async () => {
    await openSample(() => openStored(sampleOf("format-2")));
    await expectWhole();
    expect([...state().clans.values()].map(({ name }) => name)).toEqual([
      "Bog Lanterns",
      "Fen Lights",
    ]);
  });

  test("a backup restores whole, and no field is missing from the next one", async () => {
    const read = async (start, length) => backup.subarray(start, start + length);
    await openSample(() => openPhone().then(() => restoreBackup({ size: backup.length, read })));
    await expectWhole();
    let text = "";
    await writeBackup((piece) => (text += piece));
    expect(valuesOf(text)).toMatchObject(valuesOf(backup));
  });
});
