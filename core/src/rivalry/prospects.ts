import { MAX_LEVEL, MAX_SKILL_XP, xpForLevel, type SkillMetric } from "../game/index.ts";
import { arrangeRows } from "./arrange.ts";
import type { ComparedRow } from "./compare.ts";
import type { Side } from "./rivalry.ts";

const CLOSEST_COUNT = 3;

/** What the trailing player needs to lead. Null where that is unknown, or the leader is at the cap. */
export function amountToOvertake(row: ComparedRow): number | null {
  const isCapped =
    row.kind === "skill" && Math.max(row.me.value ?? 0, row.rival.value ?? 0) >= MAX_SKILL_XP;
  return row.isApproximate || isCapped ? null : Math.abs(row.gap) + 1;
}

/** The skills nearest to changing hands, in my favour and against me. */
export function closestToFlipping(
  skills: readonly ComparedRow<SkillMetric>[],
): Record<"take" | "defend", ComparedRow<SkillMetric>[]> {
  const open = skills.filter((row) => amountToOvertake(row) !== null);
  return {
    take: arrangeRows(open, "losing", "closest").slice(0, CLOSEST_COUNT),
    defend: arrangeRows(open, "winning", "closest").slice(0, CLOSEST_COUNT),
  };
}

export type MaxProgress = {
  /** To 99 in every skill. XP past 99 makes up for nothing. */
  xpLeft: number;
  fraction: number;
  maxedCount: number;
  /** A hidden skill was counted as 0, so less may be left. */
  isUpperBound: boolean;
};

export function progressToMax(skills: readonly ComparedRow[], side: Side): MaxProgress {
  const goal = xpForLevel(MAX_LEVEL);
  const shortfalls = skills.map((row) => Math.max(0, goal - (row[side].value ?? 0)));
  const xpLeft = shortfalls.reduce((sum, shortfall) => sum + shortfall, 0);
  return {
    xpLeft,
    fraction: skills.length === 0 ? 0 : 1 - xpLeft / (goal * skills.length),
    maxedCount: shortfalls.filter((shortfall) => shortfall === 0).length,
    isUpperBound: skills.some((row) => row[side].value === null),
  };
}
