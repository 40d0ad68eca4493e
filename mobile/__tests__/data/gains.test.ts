import { OVERALL_METRIC, metricsOf, totalXp } from "@rivalry/core/game";
import { DAY_MS } from "@rivalry/core/time";
import { buildStats } from "@rivalry/testing/stats";
import { expect, test } from "vitest";

import { START, gainOf, openPhone, player, seriesOf, skip, storedEvents } from "./phone";

const NAME = "Moss Otter";
const boss = (key) => ({ kind: "boss", key });
const FISHING = { kind: "skill", key: "fishing" };

/** Syncs one reading a day, and restarts. */
async function readDaily(recipes) {
  const phone = await openPhone();
  await phone.add(NAME, buildStats(recipes[0]));
  for (const { clockOffDays = 0, ...recipe } of recipes.slice(1)) {
    skip((1 + clockOffDays) * DAY_MS);
    phone.hiscores.set(NAME, buildStats(recipe));
    await phone.pull(NAME);
    skip(-clockOffDays * DAY_MS);
  }
  await phone.restart();
}

const amountOf = async (...query) => (await gainOf(NAME, ...query))?.amount;
const days = (length, recipeOf) => Array.from({ length }, (_, day) => recipeOf(day));

test("a kill count that falls and returns makes no gain, and first kills from 0 do", async () => {
  await readDaily(
    [
      [500, 0],
      [0, 0],
      [500, 12],
    ].map(([Zulrah, Vorkath]) => ({ kills: { Zulrah, Vorkath } })),
  );
  expect((await seriesOf(NAME, boss("Zulrah"))).map(({ value }) => value)).toEqual([500, 500, 500]);
  expect([await amountOf(boss("Zulrah")), await amountOf(boss("Vorkath"))]).toEqual([0, 12]);
});

test("its return is no gain either where the fall lies before the range and in another chunk", async () => {
  await readDaily(
    days(45, (day) => ({
      xp: { fishing: day },
      kills: { Zulrah: day > 28 && day < 42 ? 0 : 500 },
    })),
  );
  expect(await amountOf(boss("Zulrah"), "7d")).toBe(0);
});

test("a new boss that arrives with no kills makes no snapshot, and its first kills count", async () => {
  await readDaily([{}, { kills: { "Tallow Wyrm": 0 } }, { kills: { "Tallow Wyrm": 4 } }]);
  expect([player(NAME).snapshotCount, await amountOf(boss("Tallow Wyrm"))]).toEqual([2, 4]);
});

test("a row that is respelt is the same boss", async () => {
  const phone = await openPhone();
  const withBoss = (name, count) => ({ ...buildStats(), bosses: { [name]: { count, rank: 9 } } });
  await phone.add(NAME, withBoss("Cal'varion", 120));
  const before = player(NAME).stats;
  await phone.play(NAME, withBoss("Calvar'ion", 125));
  const bosses = metricsOf("boss", [before, player(NAME).stats]);
  expect([bosses, await amountOf(bosses[0])]).toEqual([[boss("Calvar'ion")], 5]);
});

test("clues, the collection log and Rifts are stored, and have gains", async () => {
  const keys = ["Clue Scrolls (hard)", "Collections Logged", "Rifts closed"];
  await readDaily(
    [10, 13, 17].map((count) => ({
      activities: Object.fromEntries(keys.map((key) => [key, count])),
    })),
  );
  for (const key of keys) expect(await amountOf({ kind: "activity", key })).toBe(7);
});

test.each([0, 900_000])(
  "an Overall of %i XP beside skills with more is hidden, and its return is no gain",
  async (xp) => {
    const recipe = { xp: { fishing: 914_173 } };
    await readDaily([{ ...recipe, overall: { level: 33, xp } }, recipe, recipe]);
    expect([
      totalXp(player(NAME).stats),
      await amountOf(OVERALL_METRIC),
      await storedEvents(),
    ]).toEqual([915_327, 0, []]);
  },
);

test.each([20, 32, 58])(
  "a reading on day %i under a clock 20 days slow leaves the others' dates alone",
  async (wrongDay) => {
    await readDaily(
      days(60, (day) => ({
        xp: { fishing: 10_000 * day },
        clockOffDays: day === wrongDay ? -20 : 0,
      })),
    );
    expect(await amountOf(FISHING, "7d")).toBe(70_000);
    const dates = (await seriesOf(NAME, FISHING)).map(({ takenAt }) => (takenAt - START) / DAY_MS);
    expect(dates).toEqual(days(60, (day) => day));
  },
);

test("an unchanged reading under a slow clock does not undo the days that were confirmed", async () => {
  await readDaily(
    days(30, (day) => ({
      xp: { fishing: day === 29 ? 500 : 0 },
      clockOffDays: day === 28 ? -20 : 0,
    })),
  );
  expect(await amountOf(FISHING, "7d")).toBe(500);
});
