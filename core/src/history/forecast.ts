import { sum } from "d3-array";

import {
  MAX_LEVEL,
  MAX_SKILL_XP,
  OVERALL,
  XP_MILESTONES,
  visibleSkill,
  xpForLevel,
  type SkillKey,
  type Stats,
} from "../game/index.ts";
import { DAY_MS } from "../time/index.ts";
import type { Gain } from "./gain.ts";
import type { History } from "./history.ts";
import { rangeWindow, type Range } from "./window.ts";

/** A forecast goes by this range, whichever is shown. */
export const FORECAST_RANGE: Range = "30d";

const MIN_HISTORY_MS = 7 * DAY_MS;
const MAX_READING_AGE_MS = 3 * DAY_MS;
/** Further off than this, a nearer goal is tried. Max has none, so it is given for decades. */
const MAX_DAYS_AHEAD = { level: 730, xp: 730, max: 50 * 365 };
const XP_FOR_99 = xpForLevel(MAX_LEVEL);

export type Goal = { kind: "max" } | { kind: "level"; level: number } | { kind: "xp"; xp: number };

export type Forecast = {
  goal: Goal;
  reachedAt: number;
  /** The XP that counts toward the goal. */
  perDay: number;
};

type Way = { goal: Goal; xpLeft: number; xpGained: number };

/** When a skill, or Overall, reaches its next goal at the player's recent rate. */
export function forecastOf(
  key: SkillKey,
  stats: Stats,
  history: History,
  now: number,
): Forecast | null {
  const gainIn = (skill: SkillKey): Gain | null =>
    history.gain({ kind: "skill", key: skill }, rangeWindow(FORECAST_RANGE, now));
  const gain = gainIn(key);
  if (!gain || gain.to - gain.from < MIN_HISTORY_MS || now - gain.to >= MAX_READING_AGE_MS)
    return null;

  const ways = key === OVERALL ? overallWays(gain, stats, gainIn) : skillWays(gain);
  for (const { goal, xpLeft, xpGained } of ways) {
    const perDay = xpGained / ((gain.to - gain.from) / DAY_MS);
    const days = xpLeft / perDay;
    if (days > 0 && days <= MAX_DAYS_AHEAD[goal.kind])
      return { goal, reachedAt: gain.to + Math.round(days * DAY_MS), perDay: Math.round(perDay) };
  }
  return null;
}

function skillWays(gain: Gain): Way[] {
  if (gain.last.level >= MAX_LEVEL) return XP_MILESTONES.map((xp) => wayTo(xp, gain));
  return [MAX_LEVEL, gain.last.level + 1].map((level) =>
    wayTo(xpForLevel(level), gain, { kind: "level", level }),
  );
}

/** What lies past 99 is taken from Overall, so that hidden skills count with their real XP. */
function overallWays(gain: Gain, stats: Stats, gainIn: (key: SkillKey) => Gain | null): Way[] {
  const skills = Object.keys(stats.skills).filter((key) => key !== OVERALL);
  const excessOf = (key: SkillKey): number => (visibleSkill(stats, key)?.xp ?? 0) - XP_FOR_99;
  const past99 = skills.filter((key) => excessOf(key) > 0);
  const total = gain.last.value;
  const xpLeft = skills.length * XP_FOR_99 - (total - sum(past99, excessOf));
  if (xpLeft > 0) {
    const wasted = sum(past99, (key) => Math.min(excessOf(key), gainIn(key)?.amount ?? 0));
    return [{ goal: { kind: "max" }, xpLeft, xpGained: gain.amount - wasted }];
  }

  const step = 10 ** Math.floor(Math.log10(total));
  return [step, step / 10].map((size) =>
    wayTo(Math.min(skills.length * MAX_SKILL_XP, (Math.floor(total / size) + 1) * size), gain),
  );
}

function wayTo(xp: number, gain: Gain, goal: Goal = { kind: "xp", xp }): Way {
  return { goal, xpLeft: xp - gain.last.value, xpGained: gain.amount };
}
