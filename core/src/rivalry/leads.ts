import { ownValue, type SkillKey, type Stats } from "../game/index.ts";
import { compareStats, leaderOf, type ComparedRow, type Comparison } from "./compare.ts";
import type { Leaders, Rivalry, Side } from "./rivalry.ts";

export type LeadChange = { skillKey: SkillKey; leader: Side; leadXp: number };

/** Who leads each skill now, and the skills whose leader is no longer the one in `previous`. */
export function judgeLeads(
  previous: Leaders,
  me: Stats | null,
  rival: Stats | null,
): { leaders: Leaders; changes: LeadChange[] } {
  const { leaders, flipped } = followLeads(previous, compareStats(me, rival).skills);
  const changes = flipped.map(({ key, gap }): LeadChange => ({
    skillKey: key,
    leader: gap > 0 ? "me" : "rival",
    leadXp: Math.abs(gap),
  }));
  return { leaders, changes };
}

/**
 * The rows that have changed hands since the user last looked, and the leaders to store for the next
 * look. Those keep the stored rivalry's sides, also where `shown` mirrors them.
 */
export function flipsSince(
  seen: Rivalry["seenLeaders"],
  shown: Comparison,
  isMirrored: boolean,
): { flipped: ComparedRow[]; seenLeaders: Rivalry["seenLeaders"] } {
  const skills = followLeads(seen?.skills ?? {}, shown.skills, isMirrored);
  const bosses = followLeads(seen?.bosses ?? {}, shown.bosses, isMirrored);
  return {
    flipped: [...skills.flipped, ...bosses.flipped],
    seenLeaders: { skills: skills.leaders, bosses: bosses.leaders },
  };
}

/** No one leads for certain on a tie, or where a hidden skill may be the larger. */
function followLeads<Row extends ComparedRow>(
  previous: Leaders,
  rows: readonly Row[],
  isMirrored = false,
): { leaders: Leaders; flipped: Row[] } {
  const leaders = { ...previous };
  const flipped: Row[] = [];
  for (const row of rows) {
    const leader = leaderOf(isMirrored ? -row.gap : row.gap);
    if (!leader || row.isApproximate) continue;
    if ((ownValue(previous, row.key) ?? leader) !== leader) {
      // A former leader has some of it, so the hiscores have only dropped their count for a while.
      if (!row.me.value || !row.rival.value) continue;
      flipped.push(row);
    }
    leaders[row.key] = leader;
  }
  return { leaders, flipped };
}
