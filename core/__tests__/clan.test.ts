import { findExcess, findRenames, isClanNameTaken, namesThatFit } from "@rivalry/core/clan";
import { KNOWN_SKILLS, nameKeyOf } from "@rivalry/core/game";
import { newPlayer } from "@rivalry/core/player";
import { DAY_MS } from "@rivalry/core/time";
import { inventHistory, inventNames } from "@rivalry/testing/histories";
import { buildStats } from "@rivalry/testing/stats";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

const NAMES = inventNames(400);
const occupancy = (memberCount, trackedCount) => ({
  memberCount,
  trackedKeys: new Set(NAMES.slice(0, trackedCount).map(nameKeyOf)),
});

test("an excess is of the tighter limit, and says by how many", () => {
  expect(findExcess(NAMES.slice(80, 100), occupancy(80, 80))).toBeNull();
  expect(findExcess(NAMES.slice(80, 103), occupancy(80, 80))).toEqual({
    kind: "members",
    limit: 100,
    by: 3,
  });
  expect(findExcess(NAMES.slice(190, 300), occupancy(0, 195))).toEqual({
    kind: "tracked",
    limit: 200,
    by: 100,
  });
});

test("the names that fit pass both limits, and no other name would", () => {
  fc.assert(
    fc.property(fc.nat(100), fc.nat(200), fc.shuffledSubarray(NAMES), (members, tracked, names) => {
      const taken = occupancy(members, tracked);
      const fitting = namesThatFit(names, taken);
      expect(findExcess(fitting, taken)).toBeNull();
      const others = names.filter((name) => !fitting.includes(name)).slice(-5);
      expect(others.filter((name) => !findExcess([...fitting, name], taken))).toEqual([]);
    }),
  );
});

test("a clan's name is taken whatever its case and spacing, but not by itself", () => {
  const clans = [{ id: "a", name: "Bog Lanterns" }];
  expect(isClanNameTaken(" bog\u00a0 LANTERNS", clans)).toBe(true);
  expect(isClanNameTaken("BOG LANTERNS", clans, "a")).toBe(false);
  expect(isClanNameTaken("Bog Lanterns 2", clans)).toBe(false);
});

describe("name changes", () => {
  const leaver = (name, stats) => ({ ...newPlayer(name, name, 0), stats, lastSyncedAt: 0 });
  const joiner = (name, stats) => ({ name, stats, readAt: 7 * DAY_MS });
  const miner = (mining, more = {}) => buildStats({ baseLevel: 60, xp: { mining }, ...more });
  const pairs = (leavers, joiners) =>
    findRenames(leavers, joiners).map((pair) => [pair.leaver.name, pair.joiner.name]);

  test("the closest pair goes first, and nobody is paired twice", () => {
    const leavers = [leaver("Far", miner(300_000)), leaver("Near", miner(500_000))];
    const joiners = [joiner("High", miner(900_000)), joiner("Low", miner(510_000))];
    expect(pairs(leavers, joiners)).toEqual([
      ["Near", "Low"],
      ["Far", "High"],
    ]);
  });

  test.each([
    ["less XP", miner(499_999)],
    ["more XP than the time allows", buildStats({ baseLevel: 99 })],
    [
      "nearly every skill hidden",
      miner(500_000, { hidden: ["overall", ...KNOWN_SKILLS.slice(2)] }),
    ],
  ])("a joiner with %s is someone else", (_, stats) => {
    expect(
      pairs([leaver("Gone", miner(500_000)), leaver("Unread", null)], [joiner("New", stats)]),
    ).toEqual([]);
  });

  test("among strangers, each renamed member is found after a week of play", () => {
    fc.assert(
      fc.property(fc.uniqueArray(fc.nat(10_000), { minLength: 9, maxLength: 9 }), (seeds) => {
        const lives = seeds.map((seed) => inventHistory({ seed, count: 8, endAt: 7 * DAY_MS }));
        const leavers = lives.map((life, i) => leaver(`Old ${i}`, life[0].stats)).slice(0, 6);
        const joiners = lives.map((life, i) => joiner(`New ${i}`, life[7].stats)).slice(3);
        expect(pairs(leavers, joiners).sort()).toEqual(
          [3, 4, 5].map((i) => [`Old ${i}`, `New ${i}`]),
        );
      }),
      { numRuns: 50 },
    );
  });
});
