import { DAY_MS } from "../time/index.ts";

/** Either end may be infinite. */
export type TimeWindow = { from: number; to: number };

export const RANGES = ["7d", "30d", "all"] as const;
export type Range = (typeof RANGES)[number];

const RANGE_LENGTH_MS: Record<Range, number> = {
  "7d": 7 * DAY_MS,
  "30d": 30 * DAY_MS,
  all: Infinity,
};

/** Ranges roll by whole 24-hour days, so daylight saving does not move them. */
export function rangeWindow(range: Range, now: number): TimeWindow {
  return { from: now - RANGE_LENGTH_MS[range], to: Infinity };
}

/** Whether these dates may go by the range's name: "7 days" needs at least six. */
export function fillsRange({ from, to }: TimeWindow, range: Range): boolean {
  return range === "all" || to - from >= RANGE_LENGTH_MS[range] - DAY_MS;
}

/** Players are read about daily, so ends within a day of each other count as the same. */
export function haveSameDates(one: TimeWindow, other: TimeWindow, toleranceMs = DAY_MS): boolean {
  return Math.max(Math.abs(one.from - other.from), Math.abs(one.to - other.to)) <= toleranceMs;
}

/** The dates to show once for a list of gains: their median start and end. */
export function usualDates(gains: readonly TimeWindow[]): TimeWindow | null {
  const middle = Math.floor(gains.length / 2);
  // Of two middle values the narrower, so that a list never claims more than most rows cover.
  const from = gains.map((gain) => gain.from).sort((a, b) => a - b)[middle];
  const to = gains.map((gain) => gain.to).sort((a, b) => b - a)[middle];
  return from === undefined || to === undefined ? null : { from: Math.min(from, to), to };
}

/** The shortest range that shows a moment, and the day that led up to it. */
export function rangeHolding(moment: number, now: number): Range {
  return RANGES.find((range) => rangeWindow(range, now).from <= moment - DAY_MS) ?? "all";
}
