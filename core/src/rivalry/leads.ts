import { ownValue, skillKeysOf, visibleSkill, type SkillKey, type Stats } from "../game/index.ts";
import type { Leaders, Side } from "./rivalry.ts";

export type LeadChange = { skillKey: SkillKey; leader: Side; leadXp: number };

/** Who leads each skill now, and the skills whose leader is no longer the one in `previous`. */
export function judgeLeads(
  previous: Leaders,
  me: Stats | null,
  rival: Stats | null,
): { leaders: Leaders; changes: LeadChange[] } {
  const leaders = { ...previous };
  const changes: LeadChange[] = [];
  for (const skillKey of skillKeysOf([me, rival])) {
    const mine = visibleSkill(me, skillKey);
    const theirs = visibleSkill(rival, skillKey);
    if (!mine || !theirs || mine.xp === theirs.xp) continue;

    const leader = mine.xp > theirs.xp ? "me" : "rival";
    if ((ownValue(previous, skillKey) ?? leader) !== leader) {
      changes.push({ skillKey, leader, leadXp: Math.abs(mine.xp - theirs.xp) });
    }
    leaders[skillKey] = leader;
  }
  return { leaders, changes };
}
