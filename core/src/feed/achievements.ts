import { MAX_LEVEL, OVERALL, XP_MILESTONES, type SkillKey, type SkillStat } from "../game/index.ts";
import type { FeedEvent } from "./event.ts";

const TOTAL_LEVEL_STEP = 100;

export type Achievement = Pick<FeedEvent, "type" | "skillKey" | "value">;
type Standing = Pick<SkillStat, "level" | "xp">;

/** The level-ups and milestones between two real values of one skill, or of Overall. */
export function achievementsBetween(
  skillKey: SkillKey,
  from: Standing,
  to: Standing,
): Achievement[] {
  const milestone = (value: number): Achievement => ({ type: "milestone", skillKey, value });
  if (skillKey === OVERALL) {
    const steps = (level: number): number => Math.floor(level / TOTAL_LEVEL_STEP);
    return countUp(steps(from.level), steps(to.level)).map((n) => milestone(n * TOTAL_LEVEL_STEP));
  }

  const levels = countUp(from.level, Math.min(MAX_LEVEL, to.level));
  return [
    ...levels.map((value): Achievement => ({ type: "levelUp", skillKey, value })),
    ...levels.filter((level) => level === MAX_LEVEL).map(milestone),
    ...XP_MILESTONES.filter((xp) => from.xp < xp && xp <= to.xp).map(milestone),
  ];
}

/** The whole numbers above `from`, up to and including `to`. */
function countUp(from: number, to: number): number[] {
  return Array.from({ length: Math.max(0, to - from) }, (_, index) => from + 1 + index);
}
