import { OVERALL_METRIC, metricsOf, totalXp } from "@rivalry/core/game";
import { chartLine, fillsRange, heldAt, olderStart, rangeWindow } from "@rivalry/core/history";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@rivalry/core/time";
import { buildStats } from "@rivalry/testing/stats";
import { describe, expect, test } from "vitest";

import { readHistories } from "@/data/history/historyCache";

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
  return phone;
}

const amountOf = async (...query) => (await gainOf(NAME, ...query))?.amount;
const days = (length, recipeOf) => Array.from({ length }, (_, day) => recipeOf(day));

describe("the week of a player who is synced daily", () => {
  const readFishing = (xpOn) => readDaily(days(40, (day) => ({ xp: { fishing: xpOn(day) } })));
  const week = () => rangeWindow("7d", Date.now());
  const weekSeries = () => seriesOf(NAME, FISHING, week().from);
  const heights = ({ path }) => path.map(({ y }) => y);

  test("covers seven days of steady play", async () => {
    await readFishing((day) => 10_000 * day);
    expect(await amountOf(FISHING, "7d")).toBe(70_000);
  });

  test("is flat, rises and is flat for one evening's play, which shows on no earlier day", async () => {
    await readFishing((day) => (day < 36 ? 2_000_000 : 2_400_000));
    const line = chartLine(await weekSeries(), week());
    expect([line.gain.amount, heights(line)]).toEqual([400_000, [2e6, 2e6, 2.4e6, 2.4e6]]);
    expect(heldAt(line.path, START + 34 * DAY_MS).y).toBe(2_000_000);
  });

  test("is +0 and flat after a month with no play", async () => {
    await readFishing((day) => Math.min(day, 8));
    const line = chartLine(await weekSeries(), week());
    expect([line.gain.amount, heights(line), line.dots]).toEqual([0, [8, 8], []]);
  });

  test("starts at a sync two hours before it", async () => {
    await readFishing((day) => (day <= 32 ? 0 : 495_000 + 1_000 * (day - 33)));
    skip(2 * HOUR_MS);
    expect(await amountOf(FISHING, "7d")).toBe(501_000);
  });

  test("is no week after 12 days with no sync, and the older reading is offered", async () => {
    const phone = await readFishing((day) => day);
    skip(12 * DAY_MS);
    await phone.play(NAME, buildStats({ xp: { fishing: 9_000 } }));
    skip(89 * MINUTE_MS);
    await phone.play(NAME, buildStats({ xp: { fishing: 9_500 } }));
    const gain = await gainOf(NAME, FISHING, "7d");
    expect([gain.amount, fillsRange(gain, "7d")]).toEqual([500, false]);
    expect(olderStart(await weekSeries(), week())).toBe(START + 39 * DAY_MS);
  });
});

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

test("a window has the same snapshots, whatever was read before it", async () => {
  const history = days(10, (day) => ({
    stats: buildStats({ xp: { fishing: day } }),
    takenAt: START - (70 - day) * DAY_MS,
    confirmedAt: day === 9 ? START : undefined,
  }));
  await openPhone({ players: [{ name: NAME, history }] });
  const read = async (from) =>
    (await readHistories([player(NAME)], from)).get(player(NAME).id).snapshots;
  const week = await read(START - 7 * DAY_MS);
  expect(await read(-Infinity)).toHaveLength(10);
  expect(await read(START - 7 * DAY_MS)).toEqual(week);
});

test.each([
  [29, 42],
  [3, 68],
])(
  "its return is no gain either where it fell on day %i, in another chunk, and is back on day %i",
  async (fellOn, backOn) => {
    await readDaily(
      days(backOn + 3, (day) => ({
        xp: { fishing: day },
        kills: { Zulrah: day < fellOn ? 500 : day < backOn ? 0 : 502 },
      })),
    );
    expect([await amountOf(boss("Zulrah"), "7d"), await amountOf(boss("Zulrah"))]).toEqual([2, 2]);
  },
);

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

test.each([
  [28, -20],
  [27, 20],
])(
  "an unchanged reading on day %i, under a clock %i days off, does not undo the days that were confirmed",
  async (wrongDay, offDays) => {
    await readDaily(
      days(30, (day) => ({
        xp: { fishing: day === 29 ? 500 : 0 },
        clockOffDays: day === wrongDay ? offDays : 0,
      })),
    );
    const { amount, from } = await gainOf(NAME, FISHING, "7d");
    expect([amount, Date.now() - from]).toEqual([500, 7 * DAY_MS]);
  },
);
