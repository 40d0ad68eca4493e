import { KNOWN_BOSSES, type BossKey } from "./bosses.ts";
import { MAX_LEVEL } from "./experience.ts";
import { KNOWN_SKILLS, OVERALL, type SkillKey } from "./skills.ts";

/** The hiscores' mark for "no value". It applies to each field by itself. */
export const UNRANKED = -1;

export type SkillStat = { level: number; xp: number; rank: number };
export type BossStat = { kills: number; rank: number };

/** One reading of a player's hiscores. `skills` includes the Overall row. */
export type Stats = {
  skills: Record<SkillKey, SkillStat>;
  bosses: Record<BossKey, BossStat>;
};

/** Keys come from links and replies, so "constructor" must find nothing. */
export function ownValue<T>(record: Readonly<Record<string, T>>, key: string): T | undefined {
  return Object.hasOwn(record, key) ? record[key] : undefined;
}

/** A hidden row claims level 1, which is false; an older form hides Overall with level 0. */
export function isHidden(stat: Pick<SkillStat, "level" | "xp">): boolean {
  return stat.xp < 0 || stat.level < 1;
}

/** The row, or null where it is hidden or absent. */
export function visibleSkill(stats: Stats | null, key: SkillKey): SkillStat | null {
  const stat = stats && ownValue(stats.skills, key);
  return stat && !isHidden(stat) ? stat : null;
}

/** The row, or null where no kill count is known. */
export function visibleBoss(stats: Stats | null, key: BossKey): BossStat | null {
  const stat = stats && ownValue(stats.bosses, key);
  return stat && stat.kills >= 0 ? stat : null;
}

export function visibleRank(stat: { rank: number } | null): number | null {
  return stat && stat.rank > 0 ? stat.rank : null;
}

export function totalLevel(stats: Stats | null): number | null {
  return visibleSkill(stats, OVERALL)?.level ?? null;
}

export function totalXp(stats: Stats | null): number | null {
  return visibleSkill(stats, OVERALL)?.xp ?? null;
}

export function countMaxedSkills(stats: Stats): number {
  return Object.keys(stats.skills).filter(
    (key) => key !== OVERALL && (visibleSkill(stats, key)?.level ?? 0) >= MAX_LEVEL,
  ).length;
}

/** Every skill that any of the readings lists, without Overall, in the game's order. */
export function skillKeysOf(readings: readonly (Stats | null)[]): SkillKey[] {
  const listed = readings.map((stats) => Object.keys(stats?.skills ?? {}));
  return inGameOrder(KNOWN_SKILLS, listed).filter((key) => key !== OVERALL);
}

/** Every boss that any of the readings lists, in the game's order. */
export function bossKeysOf(readings: readonly (Stats | null)[]): BossKey[] {
  const listed = readings.map((stats) => Object.keys(stats?.bosses ?? {}));
  return inGameOrder(KNOWN_BOSSES, listed);
}

/** A row that the catalogue lacks goes before the row that followed it in its own reading. */
function inGameOrder(catalogue: readonly string[], lists: readonly string[][]): string[] {
  const order = [...catalogue];
  const placed = new Set(order);
  for (const keys of lists) {
    let follower: string | undefined;
    for (const key of [...keys].reverse()) {
      if (!placed.has(key)) order.splice(follower ? order.indexOf(follower) : order.length, 0, key);
      placed.add(key);
      follower = key;
    }
  }
  const listed = new Set(lists.flat());
  return order.filter((key) => listed.has(key));
}
