/** A skill's name in lower case. Any string can be one: the game adds skills. */
export type SkillKey = string & { readonly keyOf?: "skill" };

/** The hiscores' first row. It holds the totals, hidden skills included, and is not a skill. */
export const OVERALL = "overall";

export const KNOWN_SKILLS = [
  "attack",
  "defence",
  "strength",
  "hitpoints",
  "ranged",
  "prayer",
  "magic",
  "cooking",
  "woodcutting",
  "fletching",
  "fishing",
  "firemaking",
  "crafting",
  "smithing",
  "mining",
  "herblore",
  "agility",
  "thieving",
  "slayer",
  "farming",
  "runecraft",
  "hunter",
  "construction",
  "sailing",
] as const;

export type KnownSkill = (typeof KNOWN_SKILLS)[number];

const knownSkills: ReadonlySet<string> = new Set(KNOWN_SKILLS);

export function isKnownSkill(key: string): key is KnownSkill {
  return knownSkills.has(key);
}

export function skillName(key: SkillKey): string {
  return key.charAt(0).toUpperCase() + key.slice(1);
}
