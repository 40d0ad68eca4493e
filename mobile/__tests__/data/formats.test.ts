import { readFileSync } from "node:fs";

import { expect, test } from "vitest";

import { openPhone, player, snapshotsOf, state, storedEvents } from "./phone";

const sampleOf = (release) =>
  new Map(
    Object.entries(
      JSON.parse(
        readFileSync(new URL(`../formats/storage-${release}.json`, import.meta.url), "utf8"),
      ),
    ),
  );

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
