import { bisector, greatest } from "d3-array";
import { timeDay, timeMonday, type TimeInterval } from "d3-time";

import { DAY_MS, HOUR_MS } from "../time/index.ts";
import type { Gain } from "./gain.ts";
import { runningGain, type Held } from "./line.ts";
import type { Series } from "./series.ts";
import type { TimeWindow } from "./window.ts";

/** After a longer time with no reading, nobody knows on which day a gain was made. */
const MAX_SURE_GAP_MS = 36 * HOUR_MS;

/** One of the user's calendar days or weeks: from its first moment to the next one's. */
export type GainBar = TimeWindow & {
  amount: number;
  /** The part of `amount` that is a share of a longer time's gain. */
  averaged: number;
  /** The known moments between which its gains were found. Null where it has none. */
  found: TimeWindow | null;
};

const byStart = bisector((bar: GainBar) => bar.from);

/** A gain, split by the calendar. The bars always add up to it. */
export function dailyBars(series: Series, gain: Gain): GainBar[] {
  const bars = emptyBars(timeDay, gain);
  for (const { from, to, amount } of stepsOf(runningGain(series, gain))) {
    const end = byStart.right(bars, to);
    const isAverage = to - from > MAX_SURE_GAP_MS;
    const dayCount = isAverage
      ? Math.max(end - byStart.right(bars, from), Math.round((to - from) / DAY_MS))
      : 1;
    bars.slice(Math.max(0, end - dayCount), end).forEach((bar, i, { length }) => {
      const share = Math.floor((amount * (i + 1)) / length) - Math.floor((amount * i) / length);
      addTo(bar, { amount: share, averaged: isAverage ? share : 0, found: { from, to } });
    });
  }
  // The gain starts partway through the first day, so an empty bar does not mean an idle day.
  return bars.length > 1 && bars[0]?.amount === 0 ? bars.slice(1) : bars;
}

/** The days, added up from Monday to Sunday. */
export function weeklyBars(days: readonly GainBar[]): GainBar[] {
  const [first, last] = [days[0], days.at(-1)];
  const weeks = first && last ? emptyBars(timeMonday, { from: first.from, to: last.from }) : [];
  for (const day of days) {
    const week = weeks[byStart.right(weeks, day.from) - 1];
    if (week) addTo(week, day);
  }
  return weeks;
}

/** The bar with the most that is known to belong to it, and that amount. An average sets no record. */
export function bestBar(bars: readonly GainBar[]): GainBar | null {
  const best = greatest(bars, ({ amount, averaged }) => amount - averaged);
  if (!best || best.amount === best.averaged) return null;
  return { ...best, amount: best.amount - best.averaged, averaged: 0 };
}

/** Each rise between two known moments. A rollback takes back the rises that came last before it. */
function stepsOf(totals: readonly Held[]): (TimeWindow & { amount: number })[] {
  const steps = [];
  let kept = Infinity;
  for (let index = totals.length - 1; ; index--) {
    const before = totals[index - 1];
    const after = totals[index];
    if (!before || !after) return steps.reverse();
    kept = Math.min(kept, after.value);
    if (kept > before.value)
      steps.push({ from: before.confirmedAt, to: after.takenAt, amount: kept - before.value });
  }
}

function emptyBars(unit: TimeInterval, covered: TimeWindow): GainBar[] {
  const starts = unit.range(unit.floor(new Date(covered.from)), new Date(covered.to + 1));
  return starts.map(Number).map((from, index, all) => {
    const to = all[index + 1] ?? Number(unit.ceil(new Date(from + 1)));
    return { from, to, amount: 0, averaged: 0, found: null };
  });
}

function addTo(bar: GainBar, { amount, averaged, found }: Omit<GainBar, keyof TimeWindow>): void {
  if (amount === 0 || !found) return;
  bar.amount += amount;
  bar.averaged += averaged;
  bar.found = { from: (bar.found ?? found).from, to: found.to };
}
