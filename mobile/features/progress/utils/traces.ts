import { OVERALL_METRIC, type Metric } from "@rivalry/core/game";
import {
  chartLine,
  olderStart,
  sharedWindow,
  type ChartLine,
  type History,
  type Series,
  type TimeWindow,
} from "@rivalry/core/history";
import type { TrackedPlayer } from "@rivalry/core/player";
import { HOUR_MS } from "@rivalry/core/time";

import type { Tone } from "@/constants/theme";

/** A lone snapshot that has held for less than this says nothing about play. */
const MIN_FLAT_LINE_MS = 12 * HOUR_MS;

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
  const overall = ({ history }: Charted): Series => history.series(OVERALL_METRIC);
  return (rival && sharedWindow(overall(own), overall(rival), period)) ?? period;
}

/** Where a gap in the readings cuts the period short: the older reading to offer as "Since". */
export function olderStartFor([own]: OneOrTwo<Trace>, period: TimeWindow): number | null {
  return olderStart(own.series, period);
}
