import { MAX_LEVEL, OVERALL, XP_MILESTONES, xpForLevel, type SkillKey } from "../game/index.ts";
import { DAY_MS } from "../time/index.ts";
import type { Gain } from "./gain.ts";
import { gainPerDay } from "./line.ts";
import type { SeriesPoint } from "./snapshot.ts";

const MIN_HISTORY_MS = 7 * DAY_MS;
/** One good evening is no pace, however old the history before it. */
const MIN_GAIN_SPAN_MS = 3 * DAY_MS;
/** Further off than this, a forecast says nothing, and a nearer goal is tried. */
const MAX_DAYS_AHEAD = 730;

export type Goal = { xp: number; level: number | null };
export type Pace = Goal & { days: number };

/** When the next goal will be reached at the rate of `gain`. */
export function paceOf(
  skillKey: SkillKey,
  points: readonly SeriesPoint[],
  gain: Gain,
): Pace | null {
  const historyMs = gain.to - (points[0]?.takenAt ?? gain.to);
  const perDay = gainPerDay(gain);
  if (historyMs < MIN_HISTORY_MS || gain.to - gain.from < MIN_GAIN_SPAN_MS || perDay === 0)
    return null;

  const paces = goalsAfter(skillKey, gain.last).map((goal) => ({
    ...goal,
    days: Math.ceil((goal.xp - gain.last.value) / perDay),
  }));
  return paces.find(({ days }) => days > 0 && days <= MAX_DAYS_AHEAD) ?? null;
}

function goalsAfter(skillKey: SkillKey, { value, level }: SeriesPoint): Goal[] {
  if (skillKey === OVERALL) {
    const step = 10 ** Math.floor(Math.log10(value));
    return [step, step / 10].map((size) => ({
      xp: (Math.floor(value / size) + 1) * size,
      level: null,
    }));
  }
  if (level < MAX_LEVEL)
    return [MAX_LEVEL, level + 1].map((goal) => ({ xp: xpForLevel(goal), level: goal }));
  return XP_MILESTONES.filter((xp) => xp > value).map((xp) => ({ xp, level: null }));
}
