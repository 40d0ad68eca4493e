import {
  HIDDEN_VALUE,
  buildHistory,
  buildSeries,
  chartLine,
  fillsRange,
  gainBetween,
  haveSameDates,
  olderStart,
  rangeWindow,
  sharedWindow,
  withTimesInOrder,
} from "@rivalry/core/history";
import { DAY_MS, HOUR_MS } from "@rivalry/core/time";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { NOW, point } from "./arbitraries.ts";

const [WEEK, MONTH, ALL] = ["7d", "30d", "all"].map((range) => rangeWindow(range, NOW));
const daysAgo = (moment) => (NOW - moment) / DAY_MS;
const shape = ({ path }) => path.map(({ x, y }) => [daysAgo(x), y]);

/** A series as syncs would make it: each step is the hours since the last reading and the gain. */
function synced(steps) {
  let at = NOW - steps.reduce((sum, [hours]) => sum + hours * HOUR_MS, 0);
  const series = [{ ...point(0, 1_000), takenAt: at, confirmedAt: at }];
  for (const [hours, gain] of steps) {
    const last = series.at(-1);
    at += hours * HOUR_MS;
    if (gain === 0) last.confirmedAt = at;
    else series.push({ ...last, takenAt: at, confirmedAt: at, value: last.value + gain });
  }
  return series;
}

const anySeries = (hours, minLength) =>
  fc
    .array(fc.tuple(fc.integer(hours), fc.oneof(fc.constant(0), fc.nat(1e6))), {
      minLength,
      maxLength: 60,
    })
    .map(synced);

describe("a gain", () => {
  const today = point(0, 3_600_000);

  test("is not stretched from a reading weeks before the range", () => {
    const series = [point(26, 1_000_000), today];
    expect([gainBetween(series, MONTH).amount, gainBetween(series, WEEK)]).toEqual([
      2_600_000,
      null,
    ]);
  });

  test("starts inside a stretch that syncs confirmed, or just before the range", () => {
    expect(gainBetween([point(26, 1_000_000, 1), today], WEEK)).toMatchObject({
      amount: 2_600_000,
      from: WEEK.from,
    });
    expect(gainBetween([point(7 + 1 / 24, 1_000_000), today], WEEK).amount).toBe(2_600_000);
  });

  test("is never negative, and leaves out the step to a new baseline", () => {
    expect(gainBetween([point(3, 9_000_000), today], WEEK).amount).toBe(0);
    const rebased = [
      point(5, 100),
      point(4, 150),
      { ...point(3, 9_000), isBaseline: true },
      point(0, 9_007),
    ];
    expect(gainBetween(rebased, WEEK).amount).toBe(57);
  });

  test("of one evening's play draws flat, rises and is flat", () => {
    const line = chartLine([point(60, 1_000_000, 4), point(3, 1_400_000, 0)], WEEK);
    expect([line.gain.amount, line.dots.length]).toEqual([400_000, 1]);
    expect(shape(line)).toEqual([
      [7, 1_000_000],
      [4, 1_000_000],
      [3, 1_400_000],
      [0, 1_400_000],
    ]);
  });

  test("of an idle player is zero, with a flat line", () => {
    const line = chartLine([point(30, 5_000, 0)], WEEK);
    expect([line.gain.amount, line.dots, shape(line)]).toEqual([
      0,
      [],
      [
        [7, 5_000],
        [0, 5_000],
      ],
    ]);
  });

  test("that covers 90 minutes is no week, and the older reading is offered", () => {
    const series = [point(20, 1_000, 12), point(1 / 16, 90_000), point(0, 90_500)];
    const gain = gainBetween(series, WEEK);
    expect([gain.amount, fillsRange(gain, "7d"), daysAgo(olderStart(series, WEEK))]).toEqual([
      500,
      false,
      12,
    ]);
    expect([olderStart(series, MONTH), olderStart(series, ALL)]).toEqual([null, null]);
  });

  test("adds up over adjoining windows, given daily readings", () => {
    const ends = fc.uniqueArray(fc.nat(20 * DAY_MS), { minLength: 3, maxLength: 6 });
    fc.assert(
      fc.property(anySeries({ min: 20, max: 28 }, 30), ends, (series, agos) => {
        const cuts = agos.map((ago) => NOW - ago).sort((a, b) => a - b);
        const amount = (from, to) => gainBetween(series, { from, to })?.amount ?? 0;
        const parts = cuts.slice(1).map((to, i) => amount(cuts[i], to));
        expect(parts.reduce((sum, part) => sum + part)).toBe(amount(cuts[0], cuts.at(-1)));
      }),
      { numRuns: 500 },
    );
  });
});

describe("two players' shared window", () => {
  test("is the range itself for two who are read daily, so no screen shows another number", () => {
    const daily = anySeries({ min: 24, max: 24 }, 40);
    fc.assert(fc.property(daily, daily, (one, other) => sharedWindow(one, other, WEEK) === WEEK));
  });

  test("gives both gains the same dates, whichever comes first", () => {
    const sparse = anySeries({ min: 1, max: 150 }, 0);
    fc.assert(
      fc.property(sparse, sparse, fc.constantFrom(WEEK, MONTH, ALL), (one, other, range) => {
        const window = sharedWindow(one, other, range);
        expect(sharedWindow(other, one, range)).toEqual(window);
        if (window)
          expect(haveSameDates(gainBetween(one, window), gainBetween(other, window))).toBe(true);
      }),
      { numRuns: 1_000 },
    );
  });
});

test("a count that falls and returns makes no gain and no dive, and one that stays down has fallen", () => {
  const valuesOf = (readings) =>
    buildSeries(
      "boss",
      readings.map(([ago]) => point(ago, 0)),
      { values: readings.map(([, value]) => value), levels: [] },
    ).map(({ value }) => value);
  expect(
    valuesOf([
      [3, 500],
      [2, 0],
      [1, 500],
    ]),
  ).toEqual([500, 500, 500]);
  expect(
    valuesOf([
      [50, 500],
      [49, 20],
      [1, 25],
      [0, 30],
    ]),
  ).toEqual([500, 500, 25, 30]);
});

test("a reading under a wrong clock moves no other reading's date", () => {
  const offsetDays = fc.constantFrom(-400, -20, -3, 3, 20, 400);
  fc.assert(
    fc.property(fc.nat(59), offsetDays, (wrong, offset) => {
      const stored = Array.from({ length: 60 }, (_, i) =>
        point(59 - i - (i === wrong ? offset : 0), i),
      );
      const times = withTimesInOrder(stored, NOW).map(({ takenAt }) => takenAt);
      expect(times).toEqual([...times].sort((a, b) => a - b));
      const others = (list) => list.filter((_, i) => i !== wrong);
      expect(others(times)).toEqual(others(stored).map(({ takenAt }) => takenAt));
    }),
  );
});

test("a history's own gain is that of its whole series, through gaps, dips, baselines and wrong clocks", () => {
  const rarely = fc.nat(11).map((roll) => roll === 0);
  const reading = fc.record({
    afterDays: fc.constantFrom(0, 0.25, 1, 1, 1, 5, 31),
    heldDays: fc.constantFrom(0, 0, 2),
    step: fc.constantFrom(0, 0, 0, 1, 1, 2, 3, -1, -9),
    level: fc.nat(5),
    isBaseline: rarely,
    isHidden: rarely,
    hadWrongClock: rarely,
  });
  const period = fc.tuple(fc.nat(90), fc.oneof(fc.nat(90), fc.constant(Infinity)));
  const kind = fc.constantFrom("skill", "boss");
  fc.assert(
    fc.property(fc.array(reading, { size: "+1" }), kind, fc.array(period), (...drawn) => {
      const [readings, kind, periods] = drawn;
      let [at, value] = [0, 20];
      const snapshots = readings.map(({ afterDays, heldDays, isBaseline, hadWrongClock }, id) => ({
        id,
        isBaseline,
        source: id % 2 ? "manual" : "auto",
        takenAt: (at += afterDays * DAY_MS),
        confirmedAt: (at += heldDays * DAY_MS) + (hadWrongClock ? 400 * DAY_MS : 0),
      }));
      const values = readings
        .map(({ step }) => (value = Math.max(0, value + step)))
        .map((value, index) => (readings[index].isHidden ? HIDDEN_VALUE : value));
      const levels = readings.map(({ level }) => level);
      const history = buildHistory(snapshots, () => ({ values, levels }), at);
      const metric = { kind, key: "any" };
      for (const [fromDay, days] of periods) {
        const window = { from: fromDay * DAY_MS, to: (fromDay + days) * DAY_MS };
        expect(history.gain(metric, window)).toEqual(gainBetween(history.series(metric), window));
      }
    }),
    { numRuns: 1_000 },
  );
});
