import { tickStep, ticks } from "d3-array";
import { timeDay, timeTicks } from "d3-time";

import { MAX_LEVEL, levelForXp, xpForLevel } from "../game/index.ts";
import { DAY_MS, MINUTE_MS } from "../time/index.ts";

const VALUE_TICKS = 4;
const MARGIN_SHARE = 0.08;
const MAX_LEVEL_LINES = 6;
const MAX_DECIMALS = 3;

export type Span = readonly [low: number, high: number];

export type ValueAxis = {
  span: Span;
  ticks: number[];
  /** Every tick is exact when divided by `unit` and written with this many decimals. */
  unit: number;
  decimals: number;
};

/** Fitted to the data, and below zero only where that is. A flat line lies in the middle. */
export function valueAxis([lowest, highest]: Span): ValueAxis {
  if (lowest === highest)
    return { span: [lowest && lowest - 0.5, lowest + 0.5], ticks: [lowest], unit: 1, decimals: 0 };

  const margin = Math.max(1, (highest - lowest) * MARGIN_SHARE);
  const floor = lowest < 0 ? -Infinity : 0;
  const span = [Math.max(floor, lowest - margin), highest + margin] as const;
  const step = Math.max(1, tickStep(...span, VALUE_TICKS));
  const largest = Math.max(-span[0], span[1]);
  const unit = [1e9, 1e6, 1e3].find((size) => largest >= size && (size > 1e3 || step >= size)) ?? 1;
  const decimals = Math.max(0, Math.round(Math.log10(unit)) - Math.floor(Math.log10(step) + 1e-9));
  return {
    span,
    ticks: ticks(...span, VALUE_TICKS).filter(Number.isInteger),
    ...(decimals <= MAX_DECIMALS ? { unit, decimals } : { unit: 1, decimals: 0 }),
  };
}

/** Fitted to the data, with ticks on whole hours, days or months of the user's time zone. */
export function timeAxis([first, last]: Span, maxTicks: number): { span: Span; ticks: number[] } {
  if (first === last) return { span: [first - MINUTE_MS, last + MINUTE_MS], ticks: [first] };

  const [from, to] = [new Date(first), new Date(last)];
  // The library's steps of two days start afresh each month, and its weeks leave a month two labels.
  const isFewDays = last - first > 2 * DAY_MS && last - first < 62 * DAY_MS;
  const all = isFewDays ? timeDay.range(from, to) : timeTicks(from, to, maxTicks + 1);
  const stride = Math.ceil(all.length / maxTicks);
  const spaced = all.filter((_, index) => index % stride === 0).map(Number);
  return { span: [first, last], ticks: spaced.length > 0 ? spaced : [first] };
}

/** The levels that begin inside the span, or none where they would crowd the chart. */
export function levelLines([low, high]: Span): { level: number; xp: number }[] {
  const first = levelForXp(Math.max(0, low)) + 1;
  const count = Math.min(MAX_LEVEL, levelForXp(high)) - first + 1;
  if (count > MAX_LEVEL_LINES) return [];
  return Array.from({ length: count }, (_, i) => ({ level: first + i, xp: xpForLevel(first + i) }));
}
