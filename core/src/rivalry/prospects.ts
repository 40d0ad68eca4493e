import { MAX_SKILL_XP, hoursToGain, type SkillKey, type SkillMetric } from "../game/index.ts";
import { arrangeRows } from "./arrange.ts";
import type { ComparedRow, Tally } from "./compare.ts";

const CLOSEST_COUNT = 3;
const MAX_ADVISED_HOURS = 50;
/** Few keep up more than this for long, whatever the skill. */
const MAX_USUAL_XP_PER_HOUR = 200_000;
/** For a skill with no top rate, which is trained alongside others. */
const SIDE_XP_PER_HOUR = 60_000;
const LOPSIDED_SHARE = 5 / 6;

/** What the trailing player needs to lead. Null where that is unknown, or the leader is at the cap. */
export function amountToOvertake(row: ComparedRow): number | null {
  const isCapped =
    row.kind === "skill" && Math.max(row.me.value ?? 0, row.rival.value ?? 0) >= MAX_SKILL_XP;
  return row.isApproximate || isCapped ? null : Math.abs(row.gap) + 1;
}

export type ClosestSkills = Record<"take" | "defend", ComparedRow<SkillMetric>[]>;

/** The skills nearest to changing hands, for me and against me, of those that are within reach. */
export function closestToFlipping(skills: readonly ComparedRow<SkillMetric>[]): ClosestSkills {
  const open = skills.filter((row) => {
    const xp = amountToOvertake(row);
    return xp !== null && usualHours(row.key, xp) <= MAX_ADVISED_HOURS;
  });
  return {
    take: arrangeRows(open, "losing", "closest").slice(0, CLOSEST_COUNT),
    defend: arrangeRows(open, "winning", "closest").slice(0, CLOSEST_COUNT),
  };
}

/** Totals are no contest where one player leads nearly everything, or no lead is within reach. */
export function isLopsided(
  { winning, losing, total }: Tally,
  { take, defend }: ClosestSkills,
): boolean {
  const most = Math.max(winning, losing);
  return most > 0 && (most >= LOPSIDED_SHARE * total || take.length + defend.length === 0);
}

/** Ordinary play is about half as fast as the best. */
function usualHours(key: SkillKey, xp: number): number {
  return Math.max(2 * hoursToGain(key, xp) || xp / SIDE_XP_PER_HOUR, xp / MAX_USUAL_XP_PER_HOUR);
}
