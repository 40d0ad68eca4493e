import { xpForLevel } from "@rivalry/core/game";
import { buildHistory, rangeWindow } from "@rivalry/core/history";
import {
  buildLeaderboard,
  clanGain,
  clanTotals,
  gainPaths,
  isQuietFor,
  lastProgressOf,
  nameCell,
  olderPeriod,
  placesMoved,
  sumOfPaths,
  toCsv,
  valueOf,
} from "@rivalry/core/leaderboard";
import { newPlayer } from "@rivalry/core/player";
import { DAY_MS } from "@rivalry/core/time";
import { inventHistory, inventNames, valuesIn } from "@rivalry/testing/histories";
import { buildStats } from "@rivalry/testing/stats";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { NOW, anyStats } from "./arbitraries.ts";

const MEASURES = [
  ...["level", "xp", "combat", "99s", "xpToMax"].map((kind) => ({ kind })),
  { kind: "skill", key: "mining" },
  { kind: "boss", key: "Obor" },
];
const XP = { kind: "xp" };
const WEEK = rangeWindow("7d", NOW);

/** A reading first made this many days ago, and last confirmed `heldUntil` days ago. */
const read = (daysAgo, recipe, heldUntil = daysAgo) => ({
  stats: buildStats(recipe),
  takenAt: NOW - daysAgo * DAY_MS,
  confirmedAt: NOW - heldUntil * DAY_MS,
});
const mined = (daysAgo, mining, heldUntil) => read(daysAgo, { xp: { mining } }, heldUntil);

function member(name, ...readings) {
  const snapshots = readings.map((reading) => ({ confirmedAt: reading.takenAt, ...reading }));
  const stats = readings.map((reading) => reading.stats);
  const history = buildHistory(snapshots, (metric) => valuesIn(stats, metric), NOW);
  return { ...newPlayer(name, name, 0), stats: stats.at(-1) ?? null, history };
}

const historiesOf = (players) => new Map(players.map(({ id, history }) => [id, history]));
const rank = (players, measure, period = "total") =>
  buildLeaderboard({ players, measure, period, histories: historiesOf(players), now: NOW });
const summary = ({ rows }) => rows.map(({ player, place, medal }) => [player.name, place, medal]);
const withTotals = (name, level, xp) => member(name, read(0, { overall: { level, xp } }));

const anyMembers = fc
  .array(fc.option(anyStats), { maxLength: 12 })
  .map((all) => inventNames(all.length).map((name, i) => ({ ...member(name), stats: all[i] })));

/** Close in level and read daily, so that places change hands and some skills pass 99. */
const anyClan = fc.nat().map((seed) =>
  inventNames(6).map((name, i) => {
    const style = { seed: seed + i, count: 15, endAt: NOW, level: 92, xpPerDay: 4e6, bossShare: 1 };
    return [name, inventHistory({ ...style, regularBoss: "Obor" })];
  }),
);

describe("totals", () => {
  test("are exact past 2^32", () => {
    const members = [
      withTotals("a", 2_376, 4_800_000_000),
      withTotals("b", 1_500, 40_000_000),
      withTotals("c", 1_203, 15_000_000),
    ];
    expect(clanTotals(members)).toEqual({
      level: 5_079,
      xp: 4_855_000_000,
      averageLevel: 1_693,
      counted: 3,
    });
  });

  test("equal the sum of the rows", () => {
    fc.assert(
      fc.property(anyMembers, (members) => {
        const { level, xp } = clanTotals(members);
        expect([rank(members, { kind: "level" }).total, rank(members, XP).total]).toEqual([
          level,
          xp,
        ]);
      }),
    );
  });

  test("a week is the sum of the members' own gains, and a joiner brings none", () => {
    const members = [
      member("busy", mined(9, 0, 3), mined(2, xpForLevel(11), 0)),
      member("idle", mined(40, 5_000, 0)),
      member("joiner", mined(0, 9e6)),
    ];
    expect(clanGain(members, historiesOf(members), WEEK)).toEqual({
      from: WEEK.from,
      to: NOW,
      xp: xpForLevel(11),
      levels: 10,
      played: 1,
      counted: 2,
    });
  });

  test("the clan's line rises from zero to its gain, which is the leaderboard's too", () => {
    fc.assert(
      fc.property(anyClan, (clan) => {
        const members = clan.map(([name, readings]) => member(name, ...readings));
        const paths = gainPaths(members, historiesOf(members), WEEK);
        const line = sumOfPaths(paths.map(({ path }) => path)).map(({ y }) => y);
        const { total, rows } = rank(members, XP, "7d");
        expect([line[0], line.at(-1), clanGain(members, historiesOf(members), WEEK).xp]).toEqual([
          0,
          total,
          total,
        ]);
        expect(paths.map(({ name }) => name)).toEqual(rows.map(({ player }) => player.name));
      }),
      { numRuns: 10 },
    );
  });
});

describe("places", () => {
  test("ties break by total XP, then total level, then name", () => {
    const members = [
      withTotals("d", 500, 10e6),
      withTotals("c", 500, 10e6),
      withTotals("b", 600, 10e6),
      withTotals("a", 400, 20e6),
    ];
    expect(summary(rank(members, { kind: "combat" }))).toEqual([
      ["a", 1, "gold"],
      ["b", 2, "silver"],
      ["c", 3, "bronze"],
      ["d", 4, null],
    ]);
  });

  test("no kills earns no medal, and no value no place", () => {
    const members = [3, 0, -1].map((Obor, i) => member(`p${i}`, read(0, { kills: { Obor } })));
    expect(summary(rank(members, { kind: "boss", key: "Obor" }))).toEqual([
      ["p0", 1, "gold"],
      ["p1", 2, null],
      ["p2", null, null],
    ]);
  });

  test("the race to max goes by XP left, so the maxed lead and XP past 99 counts for nothing", () => {
    const members = [
      member("more 99s", read(0, { baseLevel: 99, xp: { mining: 0, fishing: 200e6 } })),
      member("closer", read(0, { baseLevel: 99, levels: { mining: 98, fishing: 98 } })),
      member("maxed", read(0, { baseLevel: 99 })),
    ];
    expect(summary(rank(members, { kind: "xpToMax" }))).toEqual([
      ["maxed", 1, "gold"],
      ["closer", 2, "silver"],
      ["more 99s", 3, "bronze"],
    ]);
  });

  test("do not depend on the order of the input", () => {
    const twoOrders = anyMembers.chain((members) =>
      fc.tuple(fc.constant(members), fc.shuffledSubarray(members, { minLength: members.length })),
    );
    fc.assert(
      fc.property(twoOrders, fc.constantFrom(...MEASURES), ([members, shuffled], measure) => {
        expect(summary(rank(shuffled, measure))).toEqual(summary(rank(members, measure)));
      }),
    );
  });

  test("gains and places moved agree with the leaderboard that stood a week ago", () => {
    fc.assert(
      fc.property(anyClan, fc.constantFrom(...MEASURES), (clan, measure) => {
        const members = clan.map(([name, readings]) => member(name, ...readings));
        const then = rank(
          clan.map(([name, readings]) => member(name, readings[7])),
          measure,
        );
        const rowThen = ({ id }) => then.rows.find(({ player }) => player.id === id);
        const today = rank(members, measure);
        expect(today.rows.map(placesMoved(today))).toEqual(
          today.rows.map(({ player, value, place }) => (value ? rowThen(player).place - place : 0)),
        );
        const moved = placesMoved(today);
        const top = historiesOf(today.rows.slice(0, 3).map(({ player }) => player));
        const movedSoFar = placesMoved({ ...today, histories: top });
        for (const row of today.rows) expect([0, moved(row)]).toContain(movedSoFar(row));
        for (const { player, value } of rank(members, measure, "7d").rows)
          expect(value).toBe(valueOf(player.stats, measure) - rowThen(player).value);
      }),
      { numRuns: 60 },
    );
  });

  test("a week's gains are placed against the week before, and a joiner moves no one", () => {
    const members = [
      member("faded", mined(14, 0), mined(7, 900), mined(0, 1_000)),
      member("surged", mined(14, 0), mined(7, 100), mined(0, 600)),
      member("joiner", mined(2, 0), mined(0, 5_000)),
    ];
    const week = rank(members, XP, "7d");
    expect(week.rows.map((row) => [row.player.name, placesMoved(week)(row)])).toEqual([
      ["joiner", 0],
      ["surged", 1],
      ["faded", -1],
    ]);
  });
});

test("an older start is offered only where most gains fall short of the range", () => {
  const away = (name) => member(name, mined(12, 0), mined(0.1, 9_000), mined(0, 9_500));
  const daily = (name) => member(name, mined(20, 0, 1), mined(0, 700));
  expect(olderPeriod(rank([away("a"), away("b"), daily("c")], XP, "7d"))).toEqual({
    from: NOW - 12 * DAY_MS,
    to: Infinity,
  });
  expect(olderPeriod(rank([away("a"), daily("b"), daily("c")], XP, "7d"))).toBeNull();
});

describe("last progress", () => {
  const progressOf = (...readings) => {
    const { stats, history } = member("a", ...readings);
    return lastProgressOf(stats, history);
  };
  const daysAgo = ({ at, isFound }) => [(NOW - at) / DAY_MS, isFound];

  test("is the newest reading with more XP or kills, or else none since the first", () => {
    const killer = (days, Obor) => read(days, { kills: { Obor } });
    const unranked = (days, mining) => read(days, { xp: { mining }, hidden: ["overall"] });
    expect(
      [
        progressOf(mined(40, 1), mined(25, 2), mined(3, 2, 0)),
        progressOf(killer(40, 5), killer(8, 6), killer(5, 0), killer(2, 6)),
        progressOf(unranked(40, 1), unranked(6, 2)),
        progressOf(mined(40, 1), { ...mined(6, 2), isBaseline: true }),
      ].map(daysAgo),
    ).toEqual([
      [25, true],
      [8, true],
      [6, true],
      [40, false],
    ]);
  });

  test("makes no one quiet for time in which they were not read", () => {
    const lastReadAgo = (days) => progressOf(mined(40, 1), mined(25, 2, days));
    expect([0, 20].map((days) => isQuietFor(14, lastReadAgo(days)))).toEqual([true, false]);
  });
});

test("a name stays text in a spreadsheet, and a plain one is left alone", () => {
  const risky = ["007", "12 5", "1e5", "1-2", "5 PM", "Mar 1", "2-Aug", "True", "-A1"];
  const plain = ["Moss Otter", "2h Sword", "May", "A", "Vole 7"];
  const cells = toCsv([[...risky, ...plain].map(nameCell)])
    .replaceAll('"', "")
    .split(",");
  expect(cells).toEqual([...risky.map((name) => `'${name}`), ...plain]);
});
