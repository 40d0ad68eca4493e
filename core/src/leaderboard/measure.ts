import { sum } from "d3-array";

import {
  COMBAT_SKILLS,
  MAX_LEVEL,
  OVERALL,
  OVERALL_METRIC,
  UNRANKED,
  combatOf,
  countMaxedSkills,
  figuresOf,
  progressToMax,
  totalLevel,
  xpForLevel,
  type Metric,
  type SkillKey,
  type Stats,
} from "../game/index.ts";
import { gainBetween, type Gain, type History, type TimeWindow } from "../history/index.ts";

export const SORTS = ["level", "xp", "combat", "99s"] as const;

/** What a leaderboard ranks by. */
export type Measure = { kind: (typeof SORTS)[number] | "xpToMax" } | Metric;

export type MeasureGain = TimeWindow & { amount: number };

const XP_FOR_99 = xpForLevel(MAX_LEVEL);

/** The row of the hiscores whose readings give a measure's gain its dates. */
export function metricOf(measure: Measure): Metric {
  return "key" in measure ? measure : OVERALL_METRIC;
}

/** More is always better, so "xpToMax" gives the XP that already counts toward max. */
export function valueOf(stats: Stats | null, measure: Measure): number | null {
  if (!stats) return null;
  switch (measure.kind) {
    case "level":
      return totalLevel(stats);
    case "combat":
      return combatOf(stats).level;
    case "99s":
      return countMaxedSkills(stats);
    case "xpToMax": {
      const { skillCount, xpLeft } = progressToMax(stats);
      return skillCount * XP_FOR_99 - xpLeft;
    }
    default:
      return figuresOf(stats, metricOf(measure)).value;
  }
}

/** By how much `valueOf` rose. `stats` is the player's newest reading. */
export function gainOf(
  stats: Stats,
  measure: Measure,
  history: History,
  window: TimeWindow,
): MeasureGain | null {
  const gain = gainBetween(history.series(metricOf(measure)), window);
  const gainIn = (key: SkillKey): Gain | null => history.gain({ kind: "skill", key }, window);
  return gain && { from: gain.from, to: gain.to, amount: amountOf(stats, measure, gain, gainIn) };
}

type SkillGains = (key: SkillKey) => Gain | null;

/** It asks for as few skills as it can, since each is unpacked from storage for every player. */
function amountOf(stats: Stats, measure: Measure, gain: Gain, gainIn: SkillGains): number {
  const gainsIn99s = (): Gain[] =>
    Object.keys(stats.skills)
      .filter((key) => key !== OVERALL && (stats.skills[key]?.xp ?? 0) >= XP_FOR_99)
      .flatMap((key) => gainIn(key) ?? [])
      .filter(({ last }) => last.value >= XP_FOR_99);
  switch (measure.kind) {
    case "level":
      return gain.levels;
    case "combat":
      return gain.levels && combatGained(gainIn);
    case "99s":
      return gain.levels && gainsIn99s().filter(reached99).length;
    case "xpToMax":
      return Math.max(0, gain.amount - sum(gainsIn99s(), gainedPast99));
    default:
      return gain.amount;
  }
}

const reached99 = ({ last, amount }: Gain): boolean => last.value - amount < XP_FOR_99;
const gainedPast99 = ({ last, amount }: Gain): number => Math.min(amount, last.value - XP_FOR_99);

function combatGained(gainIn: SkillGains): number {
  const before: Stats = { skills: {}, bosses: {}, activities: {} };
  const after: Stats = { ...before, skills: {} };
  for (const key of COMBAT_SKILLS) {
    const gain = gainIn(key);
    if (!gain) continue;
    const { level, value: xp } = gain.last;
    after.skills[key] = { level, xp, rank: UNRANKED };
    before.skills[key] = { level: level - gain.levels, xp: xp - gain.amount, rank: UNRANKED };
  }
  return combatOf(after).level - combatOf(before).level;
}
