import type { Metric } from "@rivalry/core/game";
import {
  chartLine,
  gainBetween,
  olderStart,
  type ChartLine,
  type History,
  type Series,
  type TimeWindow,
} from "@rivalry/core/history";
import type { TrackedPlayer } from "@rivalry/core/player";
import { pairWindow } from "@rivalry/core/rivalry";
import { DAY_MS, HOUR_MS } from "@rivalry/core/time";

import type { Tone } from "@/constants/theme";

/** A lone snapshot that has held for less than this says nothing about play. */
const MIN_FLAT_LINE_MS = 12 * HOUR_MS;
const MAX_DAILY_BARS_MS = 62 * DAY_MS;

/** Lines of the gains from zero, lines of the totals, or bars. */
export type ChartView = "gain" | "total" | "bars";

/** A chart's own player, and then their rival if one is shown. */
export type OneOrTwo<Item> = readonly [Item] | readonly [Item, Item];

export type Charted = { player: TrackedPlayer; history: History; tone: Tone };

/** One player's part of a chart. */
export type Trace = Charted & ChartLine & { series: Series };

export function tracesOf(
  [own, rival]: OneOrTwo<Charted>,
  metric: Metric,
  window: TimeWindow,
): OneOrTwo<Trace> {
  const traceOf = (charted: Charted): Trace => {
    const series = charted.history.series(metric);
    const line = chartLine(series, window);
    const { gain } = line;
    const isTooBrief = gain && gain.first === gain.last && gain.to - gain.from < MIN_FLAT_LINE_MS;
    return { ...charted, ...line, ...(isTooBrief && { gain: null, path: [] }), series };
  };
  return rival ? [traceOf(own), traceOf(rival)] : [traceOf(own)];
}

/** Two players are compared over the same dates, as in their rivalry. */
export function windowFor([own, rival]: OneOrTwo<Charted>, period: TimeWindow): TimeWindow {
  return (rival && pairWindow({ me: own.history, rival: rival.history }, period)) ?? period;
}

/** Where a gap in the readings cuts the period short: the older reading to offer as "Since". */
export function olderStartFor(traces: OneOrTwo<Trace>, period: TimeWindow): number | null {
  const starts = traces.flatMap(({ series }) => olderStart(series, period) ?? []);
  if (starts.length === 0) return null;

  const [{ series, gain }] = traces;
  const longer = gainBetween(series, windowFor(traces, { ...period, from: Math.min(...starts) }));
  return longer && longer.from < (gain?.from ?? period.from) - DAY_MS ? longer.from : null;
}

/** A line by itself has the same shape from zero, so it keeps its totals and levels. */
export function canShowGains(traces: readonly Trace[]): boolean {
  return traces.length > 1 && traces.every(({ gain }) => gain);
}

export function barUnitOf(traces: readonly Trace[]): "day" | "week" {
  return traces.some(({ gain }) => gain && gain.to - gain.from > MAX_DAILY_BARS_MS)
    ? "week"
    : "day";
}
