import { MAX_LEVEL, OVERALL, XP_MILESTONES, xpForLevel, type SkillKey } from "../game/index.ts";
import { DAY_MS } from "../time/index.ts";
import { gainPerDay, type Gain } from "./gain.ts";
import type { SeriesPoint } from "./series.ts";

const MIN_HISTORY_MS = 7 * DAY_MS;
/** One good evening makes no forecast, however old the history before it. */
const MIN_GAIN_SPAN_MS = 3 * DAY_MS;
/** Further off than this, a forecast says nothing, and a nearer goal is tried. */
const MAX_DAYS_AHEAD = 730;

export type Goal = { xp: number; level: number | null };
export type Forecast = Goal & { days: number };

/** When the next goal will be reached at the rate of `gain`. */
export function forecastOf(
  skillKey: SkillKey,
  points: readonly SeriesPoint[],
  gain: Gain,
): Forecast | null {
  const historyMs = gain.to - (points[0]?.takenAt ?? gain.to);
  const perDay = gainPerDay(gain);
  if (historyMs < MIN_HISTORY_MS || gain.to - gain.from < MIN_GAIN_SPAN_MS || perDay === 0)
    return null;

  const forecasts = goalsAfter(skillKey, gain.last).map((goal) => ({
    ...goal,
    days: Math.ceil((goal.xp - gain.last.value) / perDay),
  }));
  return forecasts.find(({ days }) => days > 0 && days <= MAX_DAYS_AHEAD) ?? null;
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
