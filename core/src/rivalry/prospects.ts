import { MAX_SKILL_XP, type SkillMetric } from "../game/index.ts";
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
