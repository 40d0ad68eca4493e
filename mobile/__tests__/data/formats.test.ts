import { readFileSync } from "node:fs";

import { expect, test } from "vitest";

import { openPhone, player, snapshotsOf, state, storedEvents } from "./phone";

// The sample was stopped in the middle of adding a clan, with its journal still in place.
test("what release 1.0.0 stored on a phone opens whole", async () => {
  const phone = await openPhone();
  const sample = readFileSync(new URL("../formats/storage-1.0.0.json", import.meta.url), "utf8");
  await phone.restart(Object.entries(JSON.parse(sample)));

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
