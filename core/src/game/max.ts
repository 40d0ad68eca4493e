import { MAX_LEVEL, xpForLevel } from "./experience.ts";
import { OVERALL } from "./skills.ts";
import { visibleSkill, type Stats } from "./stats.ts";

export type MaxProgress = {
  /** To 99 in every skill. XP past 99 makes up for nothing. */
  xpLeft: number;
  fraction: number;
  maxedCount: number;
  skillCount: number;
  /** A hidden skill was counted as 0, so less may be left. */
  isUpperBound: boolean;
};

export function progressToMax(stats: Stats): MaxProgress {
  const goal = xpForLevel(MAX_LEVEL);
  const skills = Object.keys(stats.skills)
    .filter((key) => key !== OVERALL)
    .map((key) => visibleSkill(stats, key));
  const shortfalls = skills.map((skill) => Math.max(0, goal - (skill?.xp ?? 0)));
  const xpLeft = shortfalls.reduce((sum, shortfall) => sum + shortfall, 0);
  return {
    xpLeft,
    fraction: skills.length === 0 ? 0 : 1 - xpLeft / (goal * skills.length),
    maxedCount: shortfalls.filter((shortfall) => shortfall === 0).length,
    skillCount: skills.length,
    isUpperBound: skills.includes(null),
  };
}
