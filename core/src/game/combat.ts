import { visibleSkill, type Stats } from "./stats.ts";

export const COMBAT_SKILLS = [
  "attack",
  "strength",
  "defence",
  "hitpoints",
  "prayer",
  "ranged",
  "magic",
] as const;
const STARTING_HITPOINTS = 10;

export type Combat = {
  level: number;
  /** A hidden skill was counted as its lowest level, so the true figure may be higher. */
  isLowerBound: boolean;
};

export function combatOf(stats: Stats): Combat {
  let isLowerBound = false;
  const level = (key: (typeof COMBAT_SKILLS)[number]): number => {
    const skill = visibleSkill(stats, key);
    isLowerBound ||= skill === null;
    return skill?.level ?? 1;
  };
  const hitpoints = Math.max(STARTING_HITPOINTS, level("hitpoints"));
  const base = level("defence") + hitpoints + Math.floor(level("prayer") / 2);
  const offence = Math.max(
    level("attack") + level("strength"),
    Math.floor(1.5 * level("ranged")),
    Math.floor(1.5 * level("magic")),
  );
  return {
    // 0.25 and 0.325 as fortieths: in whole numbers, no result lands just under a level.
    level: Math.floor((10 * base + 13 * offence) / 40),
    isLowerBound,
  };
}
