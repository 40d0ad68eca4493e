import type { KnownSkill, SkillKey } from "./skills.ts";
import { ownValue } from "./spelling.ts";

/**
 * Thousands of XP an hour with near-perfect play, from Wise Old Man's efficiency tables. Hitpoints,
 * Magic and Fletching are trained alongside other skills, so they have no rate.
 */
const TOP_RATES = {
  attack: 505,
  defence: 420,
  strength: 415,
  ranged: 1_190,
  prayer: 2_000,
  cooking: 980,
  woodcutting: 235,
  fishing: 139,
  firemaking: 872,
  crafting: 465,
  smithing: 505,
  mining: 126,
  herblore: 840,
  agility: 102,
  thieving: 371,
  slayer: 106,
  farming: 2_500,
  runecraft: 162,
  hunter: 351,
  construction: 1_070,
  sailing: 240,
} satisfies Partial<Record<KnownSkill, number>>;

/** The least time in which anyone could gain this XP. A skill with no rate takes none. */
export function hoursToGain(key: SkillKey, xp: number): number {
  return Math.max(0, xp) / (1_000 * (ownValue(TOP_RATES, key) ?? Infinity));
}
