import {
  KNOWN_SKILLS,
  metricsOf,
  combatOf,
  countMaxedSkills,
  findNameProblem,
  levelForXp,
  levelProgress,
  nameKeyOf,
  playerNameSchema,
  totalLevel,
  totalXp,
  visibleSkill,
  xpForLevel,
} from "@rivalry/core/game";
import { buildStats } from "@rivalry/testing/stats";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

describe("XP and levels", () => {
  test("the table has the game's well-known values", () => {
    expect([1, 2, 50, 92, 99].map(xpForLevel)).toEqual([0, 83, 101_333, 6_517_253, 13_034_431]);
  });

  test("any amount of XP lies between its level and the next", () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 200_000_000 }), (xp) => {
        const { level, goalXp, remainingXp, fraction } = levelProgress(xp);
        expect(xpForLevel(level)).toBeLessThanOrEqual(xp);
        expect(xp + remainingXp).toBe(goalXp);
        expect(level === 99 || levelForXp(goalXp) === level + 1).toBe(true);
        expect(fraction >= 0 && fraction <= 1).toBe(true);
      }),
    );
  });
});

describe("totals", () => {
  test("come from the Overall row, which counts hidden skills", () => {
    const stats = buildStats({
      baseLevel: 30,
      hidden: ["mining"],
      overall: { level: 812, xp: 4_800_000_000 },
    });
    expect([totalLevel(stats), totalXp(stats)]).toEqual([812, 4_800_000_000]);
  });

  test("are unknown where Overall is hidden, in either form", () => {
    expect(totalLevel(buildStats({ hidden: ["overall"] }))).toBeNull();
    expect(totalXp(buildStats({ overall: { level: 0, xp: 0 } }))).toBeNull();
  });

  test("99s leave Overall out", () => {
    expect(
      countMaxedSkills(buildStats({ baseLevel: 98, levels: { attack: 99, sailing: 99 } })),
    ).toBe(2);
  });

  test("a key that every object inherits is no skill", () => {
    expect(visibleSkill(buildStats(), "constructor")).toBeNull();
  });
});

describe("combat", () => {
  test("is a lower bound when an input is hidden", () => {
    const hidden = ["defence", "prayer", "ranged", "magic"];
    const stats = buildStats({ levels: { attack: 60, strength: 80, hitpoints: 75 }, hidden });
    expect(combatOf(stats)).toEqual({ level: 64, isLowerBound: true });
    expect(combatOf(buildStats({ hidden: KNOWN_SKILLS }))).toEqual({
      level: 3,
      isLowerBound: true,
    });
  });

  test("is 126 with 98 Prayer", () => {
    expect(combatOf(buildStats({ baseLevel: 99, levels: { prayer: 98 } }))).toEqual({
      level: 126,
      isLowerBound: false,
    });
  });

  test("takes the best of melee, ranged and magic", () => {
    const levels = (style) => buildStats({ levels: { hitpoints: 50, [style]: 90 } });
    expect(["attack", "ranged", "magic"].map((style) => combatOf(levels(style)).level)).toEqual([
      42, 56, 56,
    ]);
  });
});

describe("names", () => {
  test("differ only by their letters, digits and inner spaces", () => {
    const keys = ["Oak_Vole 7", " oak vole 7 ", "OAK-VOLE-7", "Oak\u00a0Vole\u00a07"].map(
      nameKeyOf,
    );
    expect(new Set(keys)).toEqual(new Set(["oak vole 7"]));
    expect(nameKeyOf("a  b")).not.toBe(nameKeyOf("a b"));
  });

  test("a problem is named", () => {
    expect(["", "__", "ThirteenChars", "Moss🦦"].map(findNameProblem)).toEqual([
      { kind: "empty" },
      { kind: "empty" },
      { kind: "tooLong", length: 13 },
      { kind: "badCharacter", character: "🦦" },
    ]);
  });

  test("whatever passes is plain and short", () => {
    fc.assert(
      fc.property(fc.string({ maxLength: 14 }), (typed) => {
        const { data } = playerNameSchema.safeParse(typed);
        expect(data ?? "refused").toMatch(/^[\w -]{1,12}$/);
      }),
    );
  });
});

test("a boss that the catalogue lacks keeps its place in the list", () => {
  const row = { count: 1, rank: -1 };
  const stats = { skills: {}, bosses: { Skotizo: row, "Tallow Wyrm": row, Vorkath: row } };
  expect(
    metricsOf("boss", [{ skills: {}, bosses: { Zulrah: row, Obor: row } }, stats]).map(
      ({ key }) => key,
    ),
  ).toEqual(["Obor", "Skotizo", "Tallow Wyrm", "Vorkath", "Zulrah"]);
});
