import { RANGES, buildHistory, fillsRange, gainBetween, rangeWindow } from "@rivalry/core/history";
import {
  compareGains,
  compareStats,
  gapTrend,
  olderSharedStart,
  scoreOverTime,
} from "@rivalry/core/rivalry";
import { DAY_MS } from "@rivalry/core/time";
import { inventHistory, valuesIn } from "@rivalry/testing/histories";
import { buildStats } from "@rivalry/testing/stats";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { NOW, anyStats } from "./arbitraries.ts";

/** A reading taken this many days ago, and last confirmed `heldUntil` days ago. */
const read = (daysAgo, recipe, heldUntil = daysAgo) => ({
  stats: buildStats(recipe),
  takenAt: NOW - daysAgo * DAY_MS,
  confirmedAt: NOW - heldUntil * DAY_MS,
});
const cooking = (daysAgo, xp, heldUntil) => read(daysAgo, { xp: { cooking: xp } }, heldUntil);

function historyOf(readings) {
  const snapshots = readings.map(({ takenAt, confirmedAt = takenAt }) => ({
    takenAt,
    confirmedAt,
  }));
  const stats = readings.map((reading) => reading.stats);
  return buildHistory(snapshots, (metric) => valuesIn(stats, metric), NOW);
}

function contest(mine, theirs, period = rangeWindow("7d", NOW)) {
  const history = { me: historyOf(mine), rival: historyOf(theirs) };
  const totals = compareStats(mine.at(-1).stats, theirs.at(-1).stats);
  return { history, totals, gains: compareGains(totals, history, period) };
}

const rowsOf = ({ overall, skills, bosses }) => [overall, ...skills, ...bosses];
const rowOf = (comparison, key) => rowsOf(comparison).find((row) => row.key === key);

describe("a contest of gains", () => {
  test("is won by the smaller account that gained more, and rows with no gain are ties", () => {
    const { totals, gains } = contest(
      [
        read(7, { baseLevel: 60, kills: { Obor: 5 } }),
        read(0, { baseLevel: 60, levels: { mining: 61 }, kills: { Obor: 9 } }),
      ],
      [read(30, { baseLevel: 99 }, 0)],
    );
    expect(totals.skillTally).toMatchObject({ winning: 0, losing: 24 });
    expect(gains.skillTally).toEqual({
      winning: 1,
      losing: 0,
      level: 23,
      total: 24,
      approximate: 0,
    });
    expect(rowOf(gains, "mining")).toMatchObject({ me: { value: 28_546 }, rival: { value: 0 } });
    expect(rowOf(gains, "Obor")).toMatchObject({
      gap: 4,
      rival: { value: null },
      isApproximate: false,
    });
  });

  test("does not set my week against a rival's two days", () => {
    const { gains } = contest(
      [cooking(7, 100), cooking(2, 900), cooking(0, 950)],
      [cooking(2, 100), cooking(0, 200)],
    );
    expect(rowOf(gains, "cooking")).toMatchObject({ me: { value: 50 }, outcome: "losing" });
    expect(gains.covered).toEqual({ from: NOW - 2 * DAY_MS, to: NOW });
  });

  test("is not current where the rival was last read days before me, though I gained nothing", () => {
    const mine = [cooking(9, 100, 0)];
    expect(contest(mine, [cooking(9, 100, 3)]).gains.isCurrent).toBe(false);
    expect(contest(mine, [cooking(9, 100, 0.5)]).gains.isCurrent).toBe(true);
  });

  test("is approximate where a skill was hidden for part of the time", () => {
    const { gains } = contest(
      [read(7, { hidden: ["cooking"] }), cooking(3, 900_000), cooking(0, 900_050)],
      [cooking(9, 100, 0)],
    );
    expect(rowOf(gains, "cooking")).toMatchObject({ gap: 50, isApproximate: true });
    expect(gains.skillTally.approximate).toBe(1);
  });

  test("offers the older reading where a gap cuts the week short", () => {
    const readings = [cooking(12, 100), cooking(1 / 16, 9_000), cooking(0, 9_500)];
    const { history, gains } = contest(readings, readings);
    expect(fillsRange(gains.covered, "7d")).toBe(false);
    expect(olderSharedStart(history, rangeWindow("7d", NOW))).toBe(NOW - 12 * DAY_MS);
    expect(olderSharedStart(history, rangeWindow("30d", NOW))).toBeNull();
    expect(contest([cooking(26, 100), cooking(0, 200)], [cooking(26, 100, 0)]).gains).toBeNull();
  });

  test("gives each player the gain that their own chart shows, when both are read daily", () => {
    fc.assert(
      fc.property(fc.nat(), fc.constantFrom(...RANGES), (seed, range) => {
        const [mine, theirs] = [seed, seed + 1].map((own) =>
          inventHistory({ seed: own, count: 35, endAt: NOW }),
        );
        const period = rangeWindow(range, NOW);
        const { history, gains } = contest(mine, theirs, period);
        for (const side of ["me", "rival"]) {
          const own = rowsOf(gains).map(
            (row) => gainBetween(history[side].series(row), period)?.amount ?? null,
          );
          expect(rowsOf(gains).map((row) => row[side].value)).toEqual(own);
        }
      }),
      { numRuns: 12 },
    );
  });

  test("mirrors in every period when the players are swapped", () => {
    const anyReadings = fc
      .uniqueArray(fc.tuple(fc.oneof(fc.nat(16), fc.nat(80)), anyStats), {
        minLength: 1,
        maxLength: 6,
        selector: ([halfDays]) => halfDays,
      })
      .map((all) =>
        all
          .sort(([a], [b]) => b - a)
          .map(([halfDays, stats]) => ({ stats, takenAt: NOW - (halfDays * DAY_MS) / 2 })),
      );
    const swapped = ({ winning, losing, ...rest }) => ({
      ...rest,
      winning: losing,
      losing: winning,
    });
    fc.assert(
      fc.property(anyReadings, anyReadings, fc.constantFrom(...RANGES), (one, other, range) => {
        const period = rangeWindow(range, NOW);
        const [forward, backward] = [contest(one, other, period), contest(other, one, period)];
        expect(backward.gains?.covered).toEqual(forward.gains?.covered);
        if (!forward.gains) return;

        expect(swapped(backward.gains.skillTally)).toEqual(forward.gains.skillTally);
        expect(swapped(backward.gains.bossTally)).toEqual(forward.gains.bossTally);
        expect(rowsOf(backward.gains).map((row) => [row.rival, row.me, 0 - row.gap])).toEqual(
          rowsOf(forward.gains).map((row) => [row.me, row.rival, row.gap]),
        );
        const [line, mirrored] = [forward, backward].map((each) =>
          scoreOverTime(each.history, each.totals.skills, each.gains.covered.from),
        );
        expect(mirrored.xpGap.map(({ x, y }) => ({ x, y: 0 - y }))).toEqual(line.xpGap);
        expect(mirrored.skillsLed.me).toEqual(line.skillsLed.rival);
      }),
    );
  });
});

test("a trend says how the gap moved, and in whose favour", () => {
  const trend = (mine, theirs) => {
    const week = ([before, now]) => [cooking(7, before), cooking(0, now)];
    const { totals, gains } = contest(week(mine), week(theirs));
    return gapTrend(rowOf(totals, "cooking"), gains);
  };
  const idle = [13_034_431, 13_034_431];
  expect(trend([12_834_431, 13_034_431], [13_500_000, 13_500_000])).toEqual({
    movement: "closed",
    favours: "me",
    amount: 200_000,
  });
  expect(trend(idle, [13_000_000, 13_500_000])).toMatchObject({
    movement: "flipped",
    favours: "rival",
  });
  expect(trend(idle, [13_400_000, 13_500_000])).toMatchObject({
    movement: "widened",
    favours: "rival",
  });
  expect(trend(idle, [100, 200])).toMatchObject({ movement: "closed", favours: "rival" });
  expect(trend(idle, idle)).toBe("steady");
});

test("gains that stop before my newest reading do not say that a lead was lost", () => {
  const { totals, gains } = contest(
    [cooking(7, 100, 5), cooking(0, 230)],
    [cooking(7, 200), cooking(5, 250)],
  );
  expect(gapTrend(rowOf(totals, "cooking"), gains)).toEqual({
    movement: "outgained",
    favours: "rival",
    amount: 50,
  });
});

test("the score over time has one point for each sync that read both players", () => {
  const SECOND = 1 / 86_400;
  const { history, gains } = contest(
    [cooking(7, 100), cooking(6, 300), cooking(3, 5_000), cooking(SECOND, 6_000)],
    [cooking(7 - SECOND, 200), cooking(6 - SECOND, 400), cooking(0, 5_500)],
  );
  const { xpGap, skillsLed } = scoreOverTime(history, gains.skills, gains.covered.from);
  expect(xpGap.map(({ y }) => y)).toEqual([-100, -100, 500]);
  expect(skillsLed.me.map(({ y }) => y)).toEqual([0, 0, 1]);
  expect(skillsLed.rival.map(({ y }) => y)).toEqual([1, 1, 0]);
});

test("a boss whose first count came this week has no trend, since that count is no gain", () => {
  const { totals, gains } = contest(
    [read(7, { kills: { Obor: 5 } }), read(0, { kills: { Obor: 8 } })],
    [read(7, {}), read(3, { kills: { Obor: 40 } }, 0)],
  );
  expect(rowOf(gains, "Obor")).toMatchObject({ gap: 3, isApproximate: true });
  expect(gapTrend(rowOf(totals, "Obor"), gains)).toBe("unknown");
});
