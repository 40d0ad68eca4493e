import {
  KNOWN_ACTIVITIES,
  KNOWN_BOSSES,
  KNOWN_SKILLS,
  OVERALL,
  UNRANKED,
  levelForXp,
  xpForLevel,
  type SkillStat,
  type Stats,
} from "@rivalry/core/game";

export const HIDDEN: SkillStat = { level: 1, xp: UNRANKED, rank: UNRANKED };

export type StatsRecipe = {
  /** XP by skill. A key that the game lacks adds a skill. */
  xp?: Record<string, number>;
  /** Levels by skill, as the least XP for each. */
  levels?: Record<string, number>;
  /** The level of every skill not named. */
  baseLevel?: number;
  kills?: Record<string, number>;
  activities?: Record<string, number>;
  /** Skills, or "overall", that the hiscores hide. The totals still count them. */
  hidden?: readonly string[];
  /** Skills that the reply does not list at all. */
  without?: readonly string[];
  /** Replaces the sums in the Overall row. */
  overall?: { level: number; xp: number };
  /** Added to every rank. */
  rankDrift?: number;
};

/** A reading that adds up as a real one does. */
export function buildStats(recipe: StatsRecipe = {}): Stats {
  const { xp = {}, levels = {}, baseLevel = 1, kills = {}, hidden = [], rankDrift = 0 } = recipe;
  const keys = [...new Set([...KNOWN_SKILLS, ...Object.keys(xp)])];
  const skills = keys
    .filter((key) => !recipe.without?.includes(key))
    .map((key) => {
      const level = levels[key] ?? Math.max(baseLevel, key === "hitpoints" ? 10 : 1);
      const skillXp = xp[key] ?? xpForLevel(level);
      const stat = { level: levelForXp(skillXp), xp: skillXp, rank: rankFor(skillXp, rankDrift) };
      return [key, stat] as const;
    });
  const overall = recipe.overall ?? {
    level: skills.reduce((sum, [, stat]) => sum + stat.level, 0),
    xp: skills.reduce((sum, [, stat]) => sum + stat.xp, 0),
  };
  const rows = [
    [OVERALL, { ...overall, rank: rankFor(overall.xp / 24, rankDrift) }] as const,
    ...skills,
  ];
  const countsOf = (known: readonly string[], given: Record<string, number>): Stats["bosses"] =>
    Object.fromEntries(
      [...new Set([...known, ...Object.keys(given)])].map((key) => {
        const count = given[key] ?? UNRANKED;
        return [key, { count, rank: count >= 5 ? rankFor(count * 20_000, rankDrift) : UNRANKED }];
      }),
    );
  return {
    skills: Object.fromEntries(
      rows.map(([key, stat]) => [key, hidden.includes(key) ? HIDDEN : stat]),
    ),
    bosses: countsOf(KNOWN_BOSSES, kills),
    activities: countsOf(KNOWN_ACTIVITIES, recipe.activities ?? {}),
  };
}

/** More XP gives a better rank, and very little gives none. */
function rankFor(xp: number, drift: number): number {
  return xp < 10_000 ? UNRANKED : Math.ceil(2_000_000 / (1 + xp / 1_500_000)) + drift;
}
