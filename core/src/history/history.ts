import type { Metric } from "../game/index.ts";
import { GAIN_REACH_MS, gainBetween, type Gain } from "./gain.ts";
import { MAX_DIP_MS, buildSeries, type MetricValue, type Series } from "./series.ts";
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

/** `valuesOf` gives a metric's value in each of the stored snapshots, or null where it is hidden. */
export function buildHistory(
  stored: readonly SnapshotInfo[],
  valuesOf: (metric: Metric) => readonly (MetricValue | null)[],
  now: number,
): History {
  const snapshots = withTimesInOrder(stored, now);
  const known = new Map<string, Series>();
  return {
    snapshots,
    series(metric) {
      const name = `${metric.kind} ${metric.key}`;
      const series = known.get(name) ?? buildSeries(metric.kind, snapshots, valuesOf(metric));
      known.set(name, series);
      return series;
    },
    gain: (metric, window) =>
      gainBetween(buildSeries(metric.kind, snapshots, valuesOf(metric), window), window),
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
