import type { Metric } from "@rivalry/core/game";
import type { Range } from "@rivalry/core/history";
import { router } from "expo-router";

/** With no range, the chart opens on the one that was last chosen. */
type Options = { range?: Range; rivalId?: string };

export function chartPath(
  playerId: string,
  { kind, key }: Metric,
  { range, rivalId }: Options = {},
): `/player/${string}/progress?${string}` {
  const query = Object.entries({ [kind]: key, range, rival: rivalId }).flatMap(([name, value]) =>
    value ? `${name}=${encodeURIComponent(value)}` : [],
  );
  return `/player/${playerId}/progress?${query.join("&")}`;
}

export function openChart(playerId: string, metric: Metric, options?: Options): void {
  router.navigate(chartPath(playerId, metric, options));
}
