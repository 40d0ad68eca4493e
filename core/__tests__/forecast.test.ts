import { KNOWN_SKILLS } from "@rivalry/core/game";
import { buildHistory, forecastOf } from "@rivalry/core/history";
import { DAY_MS } from "@rivalry/core/time";
import { valuesIn } from "@rivalry/testing/histories";
import { buildStats } from "@rivalry/testing/stats";
import { expect, test } from "vitest";

import { NOW, point } from "./arbitraries.ts";

const XP_99 = 13_034_431;

/** Each reading is how many days ago it was taken, its recipe, and until when it held. */
function forecast(key, ...readings) {
  const stats = readings.map(([, recipe]) => buildStats(recipe));
  const snapshots = readings.map(([daysAgo, , heldUntil]) => point(daysAgo, 0, heldUntil));
  const valuesOf = (metric) => valuesIn(stats, metric);
  const found = forecastOf(key, stats.at(-1), buildHistory(snapshots, valuesOf, NOW), NOW);
  return found && { ...found.goal, days: Math.round((found.reachedAt - NOW) / DAY_MS) };
}
const mining = (xp) => ({ xp: { mining: xp } });

test("a skill heads for 99, for its next level where that is years off, and then for a milestone", () => {
  const after = (from, to) => forecast("mining", [10, mining(from)], [0, mining(to)]);
  expect(after(XP_99 - 5.1e6, XP_99 - 4.1e6)).toEqual({ kind: "level", level: 99, days: 41 });
  expect(after(99_000, 100_000)).toEqual({ kind: "level", level: 50, days: 13 });
  expect(after(39e6, 40e6)).toEqual({ kind: "xp", xp: 50e6, days: 100 });
  expect(after(199e6, 200e6)).toBeNull();
});

test("max counts only the XP below 99, a hidden skill's included", () => {
  const account = (cooking, fishing) => ({
    baseLevel: 99,
    xp: { cooking, fishing, mining: XP_99 - 3e6 },
    hidden: ["mining"],
  });
  const before = account(20e6, XP_99 - 1e6);
  expect(forecast("overall", [10, before], [0, account(25e6, XP_99 + 2e6)])).toEqual({
    kind: "max",
    days: 30,
  });
  expect(forecast("overall", [10, before], [0, account(25e6, XP_99 - 1e6)])).toBeNull();
});

test("after max comes the next round total, and never one past the cap", () => {
  const each = (xp) => ({ xp: Object.fromEntries(KNOWN_SKILLS.map((key) => [key, xp])) });
  expect(forecast("overall", [10, each(14e6)], [0, each(15e6)])).toMatchObject({ xp: 400e6 });
  expect(forecast("overall", [10, each(189e6)], [0, each(190e6)])).toEqual({
    kind: "xp",
    xp: 4.8e9,
    days: 100,
  });
  expect(forecast("overall", [10, each(199e6)], [0, each(200e6)])).toBeNull();
});

test.each([
  ["six days of history", [6, mining(7e6)], [0, mining(9e6)]],
  ["no XP for two months", [90, mining(7e6)], [60, mining(9e6), 0]],
  ["a last reading three days old", [20, mining(7e6)], [3, mining(9e6)]],
  ["only two known days in the last 30", [90, mining(6e6)], [2, mining(7e6)], [0, mining(9e6)]],
])("there is none with %s", (_, ...readings) => {
  expect(forecast("mining", ...readings)).toBeNull();
});
