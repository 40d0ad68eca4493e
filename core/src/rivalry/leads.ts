import { ownValue, type SkillKey, type Stats } from "../game/index.ts";
import { clearLeader, compareStats, type ComparedRow } from "./compare.ts";
import type { Leaders, Side } from "./rivalry.ts";

export type LeadChange = { skillKey: SkillKey; leader: Side; leadXp: number };

/** Who leads each skill now, and the skills whose leader is no longer the one in `previous`. */
export function judgeLeads(
  previous: Leaders,
  me: Stats | null,
  rival: Stats | null,
): { leaders: Leaders; changes: LeadChange[] } {
  const { skills } = compareStats(me, rival);
  const changes = skills
    .filter((row) => hasChangedHands(previous, row))
    .map(({ key, gap }): LeadChange => ({
      skillKey: key,
      leader: gap > 0 ? "me" : "rival",
      leadXp: Math.abs(gap),
    }));
  return { leaders: leadersAfter(previous, skills), changes };
}

export function leadersAfter(previous: Leaders, rows: readonly ComparedRow[]): Leaders {
  const leaders = { ...previous };
  for (const row of rows) {
    const leader = clearLeader(row);
    if (leader) leaders[row.key] = leader;
  }
  return leaders;
}

export function hasChangedHands(previous: Leaders, row: ComparedRow): boolean {
  const [before, now] = [ownValue(previous, row.key), clearLeader(row)];
  return before !== undefined && now !== null && before !== now;
}
