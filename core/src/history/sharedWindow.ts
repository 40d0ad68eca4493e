import { least } from "d3-array";

import { DAY_MS, HOUR_MS } from "../time/index.ts";
import { GAIN_REACH_MS, gainBetween, nearestKnown } from "./gain.ts";
import type { Series } from "./series.ts";
import { haveSameDates, type TimeWindow } from "./window.ts";

/**
 * The window over which two players' gains cover the same dates, since a week of one's play against
 * a day of the other's is no contest. It is `window` itself unless their readings differ that much.
 */
export function sharedWindow(one: Series, other: Series, window: TimeWindow): TimeWindow | null {
  const [first, second] = [gainBetween(one, window), gainBetween(other, window)];
  if (!first || !second) return null;

  const overlap = { from: Math.max(first.from, second.from), to: Math.min(first.to, second.to) };
  const toleranceMs = Math.max(HOUR_MS, Math.min(DAY_MS, (overlap.to - overlap.from) / 4));
  if (haveSameDates(first, second, toleranceMs)) return window;

  const reach = { from: window.from - GAIN_REACH_MS, to: window.to + GAIN_REACH_MS };
  const isKnownFor = (series: Series, at: number): boolean =>
    Math.abs((nearestKnown(series, at, reach)?.at ?? Infinity) - at) <= toleranceMs;
  const readings = [...one, ...other]
    .flatMap(({ takenAt, confirmedAt }) => [takenAt, confirmedAt])
    .sort((a, b) => a - b);
  const nearestShared = (moment: number): number | undefined => {
    const isShared = (at: number): boolean => isKnownFor(one, at) && isKnownFor(other, at);
    if (isShared(moment)) return moment;
    return least(readings.filter(isShared), (at) => Math.abs(at - moment));
  };
  const [from, to] = [nearestShared(overlap.from), nearestShared(overlap.to)];
  if (from === undefined || to === undefined) return null;
  return gainBetween(one, { from, to }) && gainBetween(other, { from, to }) ? { from, to } : null;
}
