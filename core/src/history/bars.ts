import { bisectRight, greatest } from "d3-array";
import { timeDay, timeMonday } from "d3-time";

import { DAY_MS, HOUR_MS } from "../time/index.ts";
import type { Gain } from "./gain.ts";
import { runningGain } from "./line.ts";
import type { Series } from "./series.ts";
import type { TimeWindow } from "./window.ts";

/** After a longer time with no reading, nobody knows on which day a gain was made. */
const MAX_SURE_GAP_MS = 36 * HOUR_MS;
const CALENDAR = { day: timeDay, week: timeMonday };

export type BarUnit = keyof typeof CALENDAR;

/** One of the user's calendar days or weeks: from its first moment to the next one's. */
export type GainBar = TimeWindow & {
  amount: number;
  /** The part of `amount` that is a share of a longer time's gain. */
  averaged: number;
  /** The known moments between which its gains were found. Null where it has none. */
  found: TimeWindow | null;
};

/** A gain, split by the calendar. The bars always add up to it. */
export function gainBars(series: Series, gain: Gain, unit: BarUnit): GainBar[] {
  const days = startsOf("day", gain);
  const starts = unit === "day" ? days : startsOf(unit, gain);
  const bars = starts.map((from, index): GainBar => {
    const to = starts[index + 1] ?? Number(CALENDAR[unit].ceil(new Date(from + 1)));
    return { from, to, amount: 0, averaged: 0, found: null };
  });

  for (const { from, to, amount } of stepsOf(runningGain(series, gain))) {
    const end = bisectRight(days, to);
    const isAverage = to - from > MAX_SURE_GAP_MS;
    const dayCount = Math.max(end - bisectRight(days, from), Math.round((to - from) / DAY_MS));
    days.slice(Math.max(0, end - (isAverage ? dayCount : 1)), end).forEach((day, i, { length }) => {
      const share = Math.floor((amount * (i + 1)) / length) - Math.floor((amount * i) / length);
      const bar = bars[bisectRight(starts, day) - 1];
      if (!bar || share === 0) return;
      bar.amount += share;
      if (isAverage) bar.averaged += share;
      bar.found = { from: bar.found?.from ?? from, to };
    });
  }
  // The gain starts partway through the first bar, so an empty one does not mean an idle day.
  return bars.length > 1 && bars[0]?.amount === 0 ? bars.slice(1) : bars;
}

/** The bar with the most that is known to belong to it, and that amount. An average sets no record. */
export function bestBar(bars: readonly GainBar[]): GainBar | null {
  const best = greatest(bars, ({ amount, averaged }) => amount - averaged);
  if (!best || best.amount === best.averaged) return null;
  return { ...best, amount: best.amount - best.averaged, averaged: 0 };
}

/** Each rise between two known moments. A rollback takes back the rises that came last before it. */
function stepsOf(totals: Series): (TimeWindow & { amount: number })[] {
  const steps = [];
  let kept = Infinity;
  for (let index = totals.length - 1; ; index--) {
    const [before, after] = [totals[index - 1], totals[index]];
    if (!before || !after) return steps.reverse();
    kept = Math.min(kept, after.value);
    if (kept > before.value)
      steps.push({ from: before.confirmedAt, to: after.takenAt, amount: kept - before.value });
  }
}

function startsOf(unit: BarUnit, { from, to }: TimeWindow): number[] {
  const interval = CALENDAR[unit];
  return interval.range(interval.floor(new Date(from)), new Date(to + 1)).map(Number);
}
