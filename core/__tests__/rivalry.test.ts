import { rangeWindow } from "@rivalry/core/history";
import {
  amountToOvertake,
  arrangeRows,
  closestToFlipping,
  compareStats,
  gapTrend,
  judgeLeads,
  progressToMax,
} from "@rivalry/core/rivalry";
import { buildStats } from "@rivalry/testing/stats";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { NOW, anyStats, point } from "./arbitraries.ts";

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
    expect(skillTally).toEqual({ winning: 1, losing: 1, level: 22, total: 24 });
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

  test("XP past 99 does not shorten the way to max", () => {
    const me = buildStats({ baseLevel: 99, xp: { attack: 200_000_000, mining: 13_000_000 } });
    expect(progressToMax(me)).toMatchObject({
      xpLeft: 34_431,
      maxedCount: 23,
      isUpperBound: false,
    });
  });
});

describe("a gap's trend", () => {
  const trend = (me, rival) => gapTrend(row("cooking"), { me, rival }, rangeWindow("7d", NOW));
  const steadyRival = [point(20, 13_500_000, 0)];

  test("says how far it closed in a week", () => {
    expect(trend([point(7, 12_834_431), point(0, 13_034_431)], steadyRival)).toMatchObject({
      movement: "closed",
      swing: 200_000,
      isWholeWeek: true,
    });
  });

  test("tells a lead that changed hands from one that widened", () => {
    const me = [point(9, 13_034_431, 0)];
    expect(trend(me, [point(7, 13_000_000), point(0, 13_500_000)]).movement).toBe("flipped");
    expect(trend(me, [point(7, 13_400_000), point(0, 13_500_000)]).movement).toBe("widened");
  });

  test("does not set my week against a rival's two days", () => {
    const me = [point(7, 12_000_000), point(2, 13_000_000), point(0, 13_034_431)];
    expect(trend(me, [point(2, 13_500_000, 0)])).toMatchObject({
      swing: 34_431,
      isWholeWeek: false,
    });
  });

  test("is unknown without enough history", () => {
    expect(trend([point(26, 1_000_000), point(0, 13_034_431)], steadyRival)).toBeNull();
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
