import { bestBar, dailyBars, gainBetween, rangeWindow, weeklyBars } from "@rivalry/core/history";
import { DAY_MS, HOUR_MS } from "@rivalry/core/time";
import fc from "fast-check";
import { afterEach, expect, test, vi } from "vitest";

const ALL = rangeWindow("all", 0);
const read = (time, value, more = {}) => {
  const takenAt = new Date(time).getTime();
  return { takenAt, confirmedAt: takenAt, value, level: 1, ...more };
};
const barsOf = (series) => dailyBars(series, gainBetween(series, ALL));
const byDate = (bars) =>
  bars.map(({ from, amount, averaged }) => [new Date(from).getDate(), amount, averaged]);

afterEach(() => vi.unstubAllEnvs());

test("a gain goes to the user's own day, and one after a long gap is an average that sets no record", () => {
  vi.stubEnv("TZ", "America/Los_Angeles");
  const bars = barsOf([
    read("2027-03-03T09:00", 0),
    read("2027-03-03T21:00", 50_000),
    read("2027-03-13T21:00", 1_050_000),
  ]);
  const averages = Array.from({ length: 10 }, (_, day) => [4 + day, 100_000, 100_000]);
  expect(byDate(bars)).toEqual([[3, 50_000, 0], ...averages]);
  expect(byDate([bestBar(bars)])).toEqual([[3, 50_000, 0]]);
  expect(bestBar(bars.slice(1))).toBeNull();
});

test("36 hours count from the last sync that found nothing new", () => {
  const confirmedAt = new Date("2027-01-09T08:00").getTime();
  const after = (time) => barsOf([read("2027-01-07T08:00", 0, { confirmedAt }), read(time, 9)]);
  expect(byDate(after("2027-01-10T20:00")).slice(-2)).toEqual([
    [9, 0, 0],
    [10, 9, 0],
  ]);
  expect(byDate(after("2027-01-10T20:01")).slice(-2)).toEqual([
    [9, 4, 4],
    [10, 5, 5],
  ]);
});

test("a rollback takes back the latest gains, and a new baseline adds none", () => {
  const values = [0, 100, 300, 250, 9_000, 9_010];
  const series = values.map((value, day) =>
    read(`2027-01-0${day + 1}T12:00`, value, { isBaseline: value === 9_000 }),
  );
  expect(barsOf(series).map(({ amount }) => amount)).toEqual([100, 150, 0, 0, 10]);
});

test("weeks start on Monday", () => {
  const series = [
    read("2027-01-02T12:00", 0),
    read("2027-01-03T12:00", 5),
    read("2027-01-04T12:00", 12),
  ];
  expect(byDate(weeklyBars(barsOf(series)))).toEqual([
    [28, 5, 0],
    [4, 7, 0],
  ]);
});

/** Each changes its clocks on the date given: some at midnight, and one by half an hour. */
const CLOCK_CHANGES = [
  ["America/Los_Angeles", "2027-03-14"],
  ["Europe/London", "2027-10-31"],
  ["America/Santiago", "2022-09-11"],
  ["America/Havana", "2022-11-06"],
  ["Australia/Lord_Howe", "2027-04-04"],
  ["Pacific/Chatham", "2027-09-26"],
];

test("bars add up to the headline and tile the calendar, in any time zone and across a clock change", () => {
  const place = fc.oneof(
    fc.constantFrom(...CLOCK_CHANGES),
    fc.tuple(fc.constantFrom(...Intl.supportedValuesOf("timeZone")), fc.constant("2027-03-28")),
  );
  const step = fc.record({
    hours: fc.oneof(fc.integer({ min: 0, max: 40 }), fc.integer({ min: 1, max: 300 })),
    heldHours: fc.nat(30),
    change: fc.integer({ min: -400_000, max: 1_000_003 }),
    isBaseline: fc.nat(7).map((roll) => roll === 0),
  });
  const steps = fc.array(step, { minLength: 2, maxLength: 20 });
  const range = fc.constantFrom("7d", "30d", "all");
  fc.assert(
    fc.property(place, fc.nat(6 * 24), steps, range, ([zone, date], hoursAfter, all, chosen) => {
      vi.stubEnv("TZ", zone);
      const now = Date.parse(date) + hoursAfter * HOUR_MS;
      let at = all.reduce((start, one) => start - (one.hours + one.heldHours) * HOUR_MS, now);
      let value = 10_000_000;
      const series = all.map(({ hours, heldHours, change, isBaseline }) =>
        read((at += hours * HOUR_MS), (value += change), {
          confirmedAt: (at += heldHours * HOUR_MS),
          isBaseline,
        }),
      );
      const gain = gainBetween(series, rangeWindow(chosen, now));
      fc.pre(gain !== null);

      const daily = dailyBars(series, gain);
      for (const [bars, days] of [
        [daily, 1],
        [weeklyBars(daily), 7],
      ]) {
        expect(bars.reduce((sum, { amount }) => sum + amount, 0)).toBe(gain.amount);
        const faulty = bars.filter(
          ({ from, to, amount, averaged }, index) =>
            !(Number.isInteger(amount) && amount >= averaged && averaged >= 0) ||
            from !== (bars[index - 1]?.to ?? from) ||
            new Date(from - 1).getDate() === new Date(from).getDate() ||
            Math.round((to - from) / DAY_MS) !== days,
        );
        expect(faulty).toEqual([]);
      }
    }),
    { numRuns: 400 },
  );
});
