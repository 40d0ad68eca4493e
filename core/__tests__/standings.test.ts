import { clanTotals, findExcess, rankPlayers, sumOfStandings } from "@rivalry/core/clan";
import { newPlayer } from "@rivalry/core/player";
import { inventNames } from "@rivalry/testing/histories";
import { buildStats } from "@rivalry/testing/stats";
import fc from "fast-check";
import { expect, test } from "vitest";

import { anyStats } from "./arbitraries.ts";

const member = (name, stats) => ({ ...newPlayer(name, name, 0), stats });
const withTotals = (name, level, xp) => member(name, buildStats({ overall: { level, xp } }));
const anyMembers = fc
  .array(fc.option(anyStats), { maxLength: 12 })
  .map((all) => inventNames(all.length).map((name, i) => member(name, all[i])));
const summary = (standings) =>
  standings.map(({ player, place, medal }) => [player.name, place, medal]);

test("totals are exact past 2^32", () => {
  const members = [
    withTotals("a", 2_376, 4_800_000_000),
    withTotals("b", 1_500, 40_000_000),
    withTotals("c", 1_203, 15_000_000),
  ];
  expect(clanTotals(members)).toMatchObject({
    level: 5_079,
    xp: 4_855_000_000,
    averageLevel: 1_693,
    counted: 3,
  });
});

test("a member whose Overall is hidden adds nothing, and has no place or medal", () => {
  const members = [
    member("a", buildStats({ baseLevel: 99, hidden: ["overall"] })),
    withTotals("b", 900, 5e6),
  ];
  expect(clanTotals(members)).toMatchObject({ level: 900, averageLevel: 900, counted: 1 });
  expect(summary(rankPlayers(members, { kind: "level" }))).toEqual([
    ["b", 1, "gold"],
    ["a", null, null],
  ]);
});

test("ties break by total XP, then total level, then name", () => {
  const members = [
    withTotals("d", 500, 10e6),
    withTotals("c", 500, 10e6),
    withTotals("b", 600, 10e6),
    withTotals("a", 400, 20e6),
  ];
  expect(summary(rankPlayers(members, { kind: "combat" }))).toEqual([
    ["a", 1, "gold"],
    ["b", 2, "silver"],
    ["c", 3, "bronze"],
    ["d", 4, null],
  ]);
});

test("no kills, or no gain, earns no medal", () => {
  const members = [3, 0, -1].map((kills, i) =>
    member(`p${i}`, buildStats({ kills: { Obor: kills } })),
  );
  const expected = [
    ["p0", 1, "gold"],
    ["p1", 2, null],
    ["p2", null, null],
  ];
  expect(summary(rankPlayers(members, { kind: "boss", key: "Obor" }))).toEqual(expected);
  const gains = new Map([
    ["p0", { amount: 9 }],
    ["p1", { amount: 0 }],
    ["left the clan", { amount: 50 }],
  ]);
  const standings = rankPlayers(members, { kind: "gain", key: "overall", range: "7d" }, gains);
  expect([summary(standings), sumOfStandings(standings)]).toEqual([expected, 9]);
});

test("totals equal the sum of the rows", () => {
  fc.assert(
    fc.property(anyMembers, (members) => {
      const { level, xp, maxedCount } = clanTotals(members);
      expect(
        ["level", "xp", "99s"].map((kind) => sumOfStandings(rankPlayers(members, { kind }))),
      ).toEqual([level, xp, maxedCount]);
    }),
  );
});

test("the order does not depend on the order of the input", () => {
  const measures = [
    { kind: "level" },
    { kind: "xp" },
    { kind: "combat" },
    { kind: "99s" },
    { kind: "skill", key: "mining" },
    { kind: "boss", key: "Obor" },
  ];
  const twoOrders = anyMembers.chain((members) =>
    fc.tuple(fc.constant(members), fc.shuffledSubarray(members, { minLength: members.length })),
  );
  fc.assert(
    fc.property(twoOrders, fc.constantFrom(...measures), ([members, shuffled], measure) => {
      expect(summary(rankPlayers(shuffled, measure))).toEqual(
        summary(rankPlayers(members, measure)),
      );
    }),
  );
});

test("a limit says by how many it is passed, and tracked names take no new room", () => {
  const names = inventNames(220);
  const tracked = (count) => new Set(names.slice(0, count).map((name) => name.toLowerCase()));
  expect(findExcess(names.slice(80, 100), 80, tracked(80))).toBeNull();
  expect(findExcess(names.slice(80, 103), 80, tracked(80))).toEqual({
    kind: "members",
    limit: 100,
    by: 3,
  });
  expect(findExcess(names.slice(190, 202), 0, tracked(195))).toEqual({
    kind: "tracked",
    limit: 200,
    by: 2,
  });
});
