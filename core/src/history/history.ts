import type { Metric } from "../game/index.ts";
import { GAIN_REACH_MS, gainBetween, type Gain } from "./gain.ts";
import { MAX_DIP_MS, buildSeries, neededFor, type MetricValues, type Series } from "./series.ts";
import type { SnapshotInfo } from "./snapshot.ts";
import { withTimesInOrder } from "./timeOrder.ts";
import type { TimeWindow } from "./window.ts";

/** One player's snapshots, back to before the window that they were read for. */
export type History = {
  /** Oldest first. */
  snapshots: readonly SnapshotInfo[];
  /** Worked out on first use, and then kept. */
  series: (metric: Metric) => Series;
  /** The gain of that series, without the cost of keeping all of its points. */
  gain: (metric: Metric, window: TimeWindow) => Gain | null;
};

export function buildHistory(
  stored: readonly SnapshotInfo[],
  valuesOf: (metric: Metric) => MetricValues,
  now: number,
): History {
  const snapshots = withTimesInOrder(stored, now);
  const known = new Map<string, Series>();
  // A screen asks for the gains of many metrics in one window.
  let last: (TimeWindow & { isNeeded: boolean[] }) | undefined;
  return {
    snapshots,
    series(metric) {
      const name = `${metric.kind} ${metric.key}`;
      const series = known.get(name) ?? buildSeries(metric.kind, snapshots, valuesOf(metric));
      known.set(name, series);
      return series;
    },
    gain(metric, window) {
      if (last?.from !== window.from || last.to !== window.to)
        last = { ...window, isNeeded: neededFor(snapshots, window) };
      const points = buildSeries(metric.kind, snapshots, valuesOf(metric), last.isNeeded);
      return gainBetween(points, window);
    },
  };
}

/**
 * How far back a history must reach for windows that start at `from`. A count that fell, or a date
 * out of order, can only be judged with all that came before it.
 */
export function neededSince(from: number, lastSetbackAt: number | null): number {
  const since = from - GAIN_REACH_MS;
  return lastSetbackAt !== null && lastSetbackAt > since - MAX_DIP_MS ? -Infinity : since;
}
