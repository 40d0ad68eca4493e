import { progressToMax } from "@rivalry/core/game";
import {
  amountToOvertake,
  arrangeRows,
  closestToFlipping,
  compareStats,
  flipsSince,
  isLopsided,
  judgeLeads,
} from "@rivalry/core/rivalry";
import { buildStats } from "@rivalry/testing/stats";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { anyStats } from "./arbitraries.ts";

const ME = buildStats({ xp: { attack: 1_986_068, cooking: 13_034_431, magic: 5_000 } });
const RIVAL = buildStats({
  xp: { attack: 1_210_421, cooking: 13_500_000, magic: 5_000 },
  kills: { Zulrah: 12 },
});
const { skills, bosses, skillTally, bossTally } = compareStats(ME, RIVAL);
const row = (key) => [...skills, ...bosses].find((candidate) => candidate.key === key);
const keys = (rows) => rows.map(({ key }) => key);

describe("comparing two players", () => {
  test("the lead goes by XP or kills, so two 99s are no tie", () => {
    expect(row("attack")).toMatchObject({ outcome: "winning", gap: 775_647 });
    expect(row("cooking")).toMatchObject({
      outcome: "losing",
      gap: -465_569,
      me: { level: 99 },
      rival: { level: 99 },
    });
    expect(row("magic").outcome).toBe("level");
    expect(row("Zulrah")).toMatchObject({ me: { value: null }, gap: -12, isApproximate: false });
    expect(amountToOvertake(row("cooking"))).toBe(465_570);
  });

  test("skills and bosses have their own tallies, of however many there are", () => {
    expect(skillTally).toEqual({ winning: 1, losing: 1, level: 22, total: 24, approximate: 0 });
    expect(bossTally).toMatchObject({ winning: 0, losing: 1 });
    const older = buildStats({ without: ["sailing"] });
    expect(
      [compareStats(older, older), compareStats(older, ME)].map((each) => each.skillTally.total),
    ).toEqual([23, 24]);
  });

  test("ties are in neither filter, and bosses that no one has killed come last", () => {
    expect(keys(arrangeRows(skills, "winning", "game"))).toEqual(["attack"]);
    expect(keys(arrangeRows(skills, "losing", "game"))).toEqual(["cooking"]);
    expect(keys(arrangeRows(skills, "all", "biggest")).slice(0, 3)).toEqual([
      "attack",
      "cooking",
      "defence",
    ]);
    expect(keys(arrangeRows(skills, "all", "closest")).slice(-2)).toEqual(["cooking", "attack"]);
    expect(arrangeRows(bosses, "all", "closest")[0].key).toBe("Zulrah");
  });

  test("swapping the players mirrors every row, and the filters add up to all", () => {
    const mirrored = { winning: "losing", losing: "winning", level: "level" };
    fc.assert(
      fc.property(anyStats, anyStats, (one, other) => {
        const [forward, backward] = [compareStats(one, other), compareStats(other, one)];
        for (const [kind, tally] of [
          ["skills", forward.skillTally],
          ["bosses", forward.bossTally],
        ]) {
          const swapped = backward[kind].map((each) => ({
            ...each,
            me: each.rival,
            rival: each.me,
            gap: 0 - each.gap,
            outcome: mirrored[each.outcome],
          }));
          expect(swapped).toEqual(forward[kind]);
          const counts = ["winning", "losing", "all"].map(
            (filter) => arrangeRows(forward[kind], filter, "closest").length,
          );
          expect(counts).toEqual([
            tally.winning,
            tally.losing,
            tally.winning + tally.losing + tally.level,
          ]);
        }
      }),
    );
  });
});

describe("prospects", () => {
  test("the closest skills leave out hidden ones and those led from the cap", () => {
    const me = buildStats({
      baseLevel: 50,
      xp: {
        attack: 199_999_999,
        mining: 101_000,
        magic: 100_000,
        prayer: 90_000,
        hunter: 1,
        cooking: 101_400,
      },
      hidden: ["slayer"],
    });
    const rival = buildStats({ baseLevel: 50, xp: { attack: 200_000_000, slayer: 5 } });
    const { take, defend } = closestToFlipping(compareStats(me, rival).skills);
    expect([keys(take), keys(defend)]).toEqual([["mining", "magic", "prayer"], ["cooking"]]);
  });

  test("a skill that would take over 50 hours is no advice, and such totals are lopsided", () => {
    const against = (recipe) => {
      const totals = compareStats(
        buildStats({ baseLevel: 70 }),
        buildStats({ baseLevel: 70, ...recipe }),
      );
      const closest = closestToFlipping(totals.skills);
      return [keys(closest.take), isLopsided(totals.skillTally, closest)];
    };
    const far = { smithing: 25_708_881, slayer: 4_000_000, hitpoints: 5_000_000 };
    expect(against({ xp: far })).toEqual([[], true]);
    expect(against({ xp: { ...far, cooking: 5_000_000 } })).toEqual([["cooking"], false]);
    expect(against({ baseLevel: 71 })).toEqual([["attack", "defence", "strength"], true]);
    expect(against({})).toEqual([[], false]);
  });

  test("XP past 99 does not shorten the way to max", () => {
    const me = buildStats({ baseLevel: 99, xp: { attack: 200_000_000, mining: 13_000_000 } });
    expect(progressToMax(me)).toMatchObject({
      xpLeft: 34_431,
      maxedCount: 23,
      isUpperBound: false,
    });
  });
});

test("a lead changes only from one clear leader to the other", () => {
  const rival = buildStats({ xp: { mining: 500 } });
  let leaders = {};
  const flips = [
    { xp: { mining: 100 } },
    { xp: { mining: 500 } },
    { hidden: ["mining"] },
    { xp: { mining: 400 } },
    { xp: { mining: 520 } },
  ].map((recipe) => {
    const judged = judgeLeads(leaders, buildStats(recipe), rival);
    leaders = judged.leaders;
    return judged.changes;
  });
  expect(flips).toEqual([[], [], [], [], [{ skillKey: "mining", leader: "me", leadXp: 20 }]]);
});

test("what was seen from one side is no flip when seen from the other", () => {
  const { seenLeaders } = flipsSince(null, compareStats(ME, RIVAL), false);
  expect(flipsSince(seenLeaders, compareStats(RIVAL, ME), true)).toEqual({
    flipped: [],
    seenLeaders,
  });

  const later = buildStats({
    xp: { attack: 1_986_068, cooking: 14_000_000 },
    kills: { Zulrah: 13 },
  });
  const { flipped } = flipsSince(seenLeaders, compareStats(RIVAL, later), true);
  expect(flipped).toMatchObject([
    { key: "cooking", outcome: "losing" },
    { key: "Zulrah", outcome: "losing" },
  ]);
});

test("a kill count that the hiscores drop and restore changes no lead", () => {
  const look = (seen, mine) => {
    const [me, rival] = [mine, { Zulrah: 12 }].map((kills) => buildStats({ kills }));
    return flipsSince(seen, compareStats(me, rival), false);
  };
  const first = look(null, { Zulrah: 500 });
  for (const dropped of [{ Zulrah: 0 }, {}]) {
    const during = look(first.seenLeaders, dropped);
    expect([during.flipped, look(during.seenLeaders, { Zulrah: 500 }).flipped]).toEqual([[], []]);
  }
});
