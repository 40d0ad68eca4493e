import {
  MAX_LEVEL,
  OVERALL,
  combatOf,
  countMaxedSkills,
  figuresOf,
  totalLevel,
  totalXp,
  xpForLevel,
  type Metric,
  type Stats,
} from "../game/index.ts";

export const SORTS = ["level", "xp", "combat", "99s"] as const;
export type Sort = (typeof SORTS)[number];

/** What a leaderboard ranks by. */
export type Measure = { kind: Sort | "xpToMax" } | Metric;

/** More is always better, so "xpToMax" gives the XP that already counts toward max. */
export function valueOf(stats: Stats | null, measure: Measure): number | null {
  if (!stats) return null;
  switch (measure.kind) {
    case "level":
      return totalLevel(stats);
    case "xp":
      return totalXp(stats);
    case "combat":
      return combatOf(stats).level;
    case "99s":
      return countMaxedSkills(stats);
    case "xpToMax":
      return xpTowardMax(stats);
    default:
      return figuresOf(stats, measure).value;
  }
}

function xpTowardMax({ skills }: Stats): number {
  const cap = xpForLevel(MAX_LEVEL);
  return Object.entries(skills).reduce(
    (sum, [key, { xp }]) => (key === OVERALL ? sum : sum + Math.min(cap, Math.max(0, xp))),
    0,
  );
}
