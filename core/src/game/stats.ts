import { MAX_LEVEL } from "./experience.ts";
import { OVERALL, type SkillKey } from "./skills.ts";
import { findRow } from "./spelling.ts";

/** The hiscores' mark for "no value". It applies to each field by itself. */
export const UNRANKED = -1;

export type SkillStat = { level: number; xp: number; rank: number };
/** A boss's kills, or an activity's completions. */
export type CountStat = { count: number; rank: number };

/** One reading of a player's hiscores. `skills` includes the Overall row. */
export type Stats = {
  skills: Record<string, SkillStat>;
  bosses: Record<string, CountStat>;
  activities: Record<string, CountStat>;
};

/**
 * A hidden skill claims level 1, which is false. Overall is also hidden where it has level 0, or
 * less XP than its skills add up to: pass that sum as `leastXp`.
 */
export function isHidden(stat: Pick<SkillStat, "level" | "xp">, leastXp = 0): boolean {
  return stat.xp < leastXp || stat.level < 1;
}

/** The row, or null where it is hidden or absent. */
export function visibleSkill(stats: Stats | null, key: SkillKey): SkillStat | null {
  const stat = stats && findRow(stats.skills, key);
  return stat && !isHidden(stat, key === OVERALL ? sumsOf(stats).xp : 0) ? stat : null;
}

type SkillSums = { xp: number; maxedCount: number };

/** A reading never changes, and every sort of a leaderboard asks for these of each player. */
const knownSums = new WeakMap<Stats["skills"], SkillSums>();

function sumsOf({ skills }: Stats): SkillSums {
  let sums = knownSums.get(skills);
  if (!sums) {
    sums = { xp: 0, maxedCount: 0 };
    for (const key in skills) {
      const skill = skills[key];
      if (!skill || key === OVERALL) continue;
      sums.xp += Math.max(0, skill.xp);
      if (skill.level >= MAX_LEVEL && !isHidden(skill)) sums.maxedCount++;
    }
    knownSums.set(skills, sums);
  }
  return sums;
}

export function totalLevel(stats: Stats | null): number | null {
  return visibleSkill(stats, OVERALL)?.level ?? null;
}

export function totalXp(stats: Stats | null): number | null {
  return visibleSkill(stats, OVERALL)?.xp ?? null;
}

export function countMaxedSkills(stats: Stats): number {
  return sumsOf(stats).maxedCount;
}
