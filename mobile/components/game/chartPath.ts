import type { Metric } from "@rivalry/core/game";
import type { Range } from "@rivalry/core/history";
import { router } from "expo-router";

type Options = {
  /** Without one, the chart opens on the range that was last chosen. */
  range?: Range;
  /** The reading before the range, to start from after a break. */
  since?: number;
  rivalId?: string;
};

export function chartPath(
  playerId: string,
  { kind, key }: Metric,
  { range, since, rivalId }: Options = {},
): `/player/${string}/progress?${string}` {
  const query = Object.entries({ [kind]: key, range, since, rival: rivalId }).flatMap(
    ([name, value]) => (value ? `${name}=${encodeURIComponent(value)}` : []),
  );
  return `/player/${playerId}/progress?${query.join("&")}`;
}

export function openChart(playerId: string, metric: Metric, options?: Options): void {
  router.navigate(chartPath(playerId, metric, options));
}
