import {
  chartLine,
  chartStops,
  gainPath,
  gainPerDay,
  heldAt,
  levelLines,
  pointAt,
  rangeWindow,
  thinPath,
  timeAxis,
  valueAxis,
  withTimesInOrder,
} from "@rivalry/core/history";
import { DAY_MS, HOUR_MS } from "@rivalry/core/time";
import fc from "fast-check";
import { afterEach, describe, expect, test, vi } from "vitest";

import { NOW, point } from "./arbitraries.ts";

const lineOf = (series, range, now) => chartLine(series, rangeWindow(range, now));

afterEach(() => vi.unstubAllEnvs());

describe("a chart's line", () => {
  const mining = [point(400, 100_000), point(40, 300_000), point(0, 450_000)];

  test("has every dot under All, spaced by time", () => {
    const { path, gain } = lineOf(mining, "all", NOW);
    expect(path.map(({ x }) => (NOW - x) / DAY_MS)).toEqual([400, 40, 0]);
    expect([gain.amount, gainPerDay(gain)]).toEqual([350_000, 875]);
  });

  test("has a dot but no line or headline with one snapshot in range", () => {
    expect(lineOf(mining, "30d", NOW)).toEqual({
      dots: [mining[2]],
      path: [],
      gain: null,
    });
  });

  test("is flat where a value is known to have held, from the start of the range", () => {
    const { path, gain, dots } = lineOf(
      [point(20, 10, 5), point(4, 30, 2), point(1, 70)],
      "7d",
      NOW,
    );
    expect(path.map(({ x, y }) => [(NOW - x) / DAY_MS, y])).toEqual([
      [7, 10],
      [5, 10],
      [4, 30],
      [2, 30],
      [1, 70],
    ]);
    expect([dots.length, gain.amount]).toEqual([2, 60]);
  });

  test("always agrees with its headline, even after the clock was set back", () => {
    const anyPoints = fc.array(
      fc.tuple(fc.integer({ min: -3, max: 40 }), fc.nat(3), fc.nat(1_000)),
    );
    fc.assert(
      fc.property(anyPoints, fc.constantFrom("7d", "30d", "all"), (steps, range) => {
        let value = 0;
        const points = withTimesInOrder(
          steps.map(([ago, held, gain]) => point(ago, (value += gain), ago - held)),
          NOW,
        );
        const { path, gain, dots } = lineOf(points, range, NOW);
        const times = path.map(({ x }) => x);
        expect(times).toEqual([...times].sort((a, b) => a - b));
        expect(times.filter((time) => time > NOW)).toEqual([]);
        if (new Set(dots.map(({ takenAt }) => takenAt)).size >= 2) expect(gain).not.toBeNull();
        if (gain)
          expect([gain.from, gain.to, gain.amount]).toEqual([
            times[0],
            times.at(-1),
            path.at(-1).y - path[0].y,
          ]);
      }),
      { numRuns: 500 },
    );
  });

  test("7 days are 168 hours across a change to summer time", () => {
    vi.stubEnv("TZ", "Europe/London");
    const now = Date.parse("2027-03-30T12:00:00Z");
    const hoursAgo = (hours) => ({
      ...point(0, 1),
      takenAt: now - hours * HOUR_MS,
      confirmedAt: now - hours * HOUR_MS,
    });
    expect(lineOf([hoursAgo(168.5), hoursAgo(167.5), hoursAgo(0)], "7d", now).dots).toHaveLength(2);
    expect(
      timeAxis([now - 7 * DAY_MS, now], 7).ticks.map((tick) => new Date(tick).getHours()),
    ).toEqual([0, 0, 0, 0, 0, 0, 0]);
  });

  test("from zero, leaves out the step to a new baseline", () => {
    const series = [point(3, 100), { ...point(2, 9_000), isBaseline: true }, point(1, 9_050)];
    const { gain } = lineOf(series, "7d", NOW);
    expect(gainPath(series, gain).map(({ y }) => y)).toEqual([0, 0, 50]);
  });

  test("thinning keeps the ends and a sudden jump", () => {
    const path = Array.from({ length: 5_000 }, (_, x) => ({ x, y: x + (x >= 2_345 ? 1e6 : 0) }));
    const thinned = thinPath(path, 100);
    expect([thinned.length, thinned[0], thinned.at(-1)]).toEqual([100, path[0], path.at(-1)]);
    const top = thinned.findIndex(({ y }) => y > 1e6);
    expect(thinned[top].x - thinned[top - 1].x).toBeLessThan(100);
  });

  test("reads as the value that held at a moment, never a later one", () => {
    const series = [point(20, 2_000_000, 8), point(7, 2_200_000, 0)];
    const values = [21, 9, 7.1, 7, 1].map((ago) => pointAt(series, NOW - ago * DAY_MS)?.value);
    expect(values).toEqual([undefined, 2_000_000, 2_000_000, 2_200_000, 2_200_000]);
  });
});

describe("axes", () => {
  test("value labels are distinct and exact at any scale, and the data fits", () => {
    const span = fc
      .tuple(fc.nat(4_800_000), fc.nat(9), fc.nat(999))
      .map(([low, power, size]) => [
        low * 1_000,
        low * 1_000 + Math.floor((size * 10 ** power) / 1_000),
      ]);
    fc.assert(
      fc.property(span, ([low, high]) => {
        const { span: shown, ticks, unit, decimals } = valueAxis([low, high]);
        expect(
          ticks.map((tick) => Math.round(Number((tick / unit).toFixed(decimals)) * unit)),
        ).toEqual(ticks.map((tick) => tick + 0));
        expect(ticks.length).toBeGreaterThanOrEqual(low === high ? 1 : 2);
        expect(0 <= shown[0] && shown[0] <= low && high < shown[1]).toBe(true);
      }),
      { numRuns: 1_000, examples: [[[13_034_431, 13_036_000]], [[0, 4_800_000_000]], [[0, 0]]] },
    );
  });

  test("a flat line is centred, with its own value as the one label", () => {
    const { span, ticks } = valueAxis([5_123, 5_123]);
    expect([(span[0] + span[1]) / 2, ticks]).toEqual([5_123, [5_123]]);
  });

  test("a gap that changes sides has labels on both", () => {
    expect(valueAxis([-200, 200]).ticks).toEqual([-200, -100, 0, 100, 200]);
  });

  test("a month has as many date labels as fit, evenly spaced", () => {
    const { ticks } = timeAxis([NOW - 30 * DAY_MS, NOW], 4);
    expect(ticks.map((at) => Math.round((at - ticks[0]) / DAY_MS))).toEqual([0, 8, 16, 24]);
  });

  test("level lines show only when few are in view", () => {
    expect(levelLines([700_000, 900_000]).map(({ level }) => level)).toEqual([70, 71, 72]);
    expect([levelLines([0, 900_000]), levelLines([14e6, 30e6])]).toEqual([[], []]);
  });
});

describe("a chart's stops", () => {
  const stopsOf = (...all) => {
    vi.stubEnv("TZ", "UTC");
    const stops = chartStops(
      all.map((series) => lineOf(series, "all", NOW)).map(({ path }) => ({ path })),
    );
    return stops.map((at) => (NOW - at) / DAY_MS);
  };

  test("are each change and each idle day, and no day on which nothing is known", () => {
    expect(stopsOf([point(9, 10, 7), point(2, 30, 0)])).toEqual([9, 8.5, 7.5, 2, 1.5, 0]);
  });

  test("are one for two players read in the same sync, by which both values are in", () => {
    const later = 1 - 1 / 4_096;
    const mine = [point(2, 10), point(1, 20)];
    expect(stopsOf(mine, [point(2, 5), point(later, 7)])[1]).toBeCloseTo(later, 6);
    expect(stopsOf(mine, [point(2, 5), point(later, 7)])).toHaveLength(2);
  });

  test("in a gap, point back to the last known moment", () => {
    const { path } = lineOf([point(9, 10, 7), point(2, 30)], "all", NOW);
    expect([8, 3].map((ago) => heldAt(path, NOW - ago * DAY_MS))).toEqual([
      { x: NOW - 8 * DAY_MS, y: 10 },
      { x: NOW - 7 * DAY_MS, y: 10 },
    ]);
  });
});
