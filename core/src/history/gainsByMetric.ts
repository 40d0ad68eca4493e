import { metricsOf, type Metric, type MetricKind, type Stats } from "../game/index.ts";
import type { Gain } from "./gain.ts";
import type { History } from "./history.ts";
import type { TimeWindow } from "./window.ts";

export type MetricGain = { metric: Metric; gain: Gain };

/** A player's gains of one kind, largest first, and the metrics that are known to have had none. */
export function gainsByMetric(
  kind: MetricKind,
  stats: Stats | null,
  history: History,
  window: TimeWindow,
): Record<"gained" | "unchanged", MetricGain[]> {
  const known = metricsOf(kind, [stats])
    .flatMap((metric) => {
      const gain = history.gain(metric, window);
      return gain ? { metric, gain } : [];
    })
    .sort((one, other) => other.gain.amount - one.gain.amount);
  return {
    gained: known.filter(({ gain }) => gain.amount > 0),
    unchanged: known.filter(({ gain }) => gain.amount === 0),
  };
}
