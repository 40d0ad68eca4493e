import {
  METRIC_KINDS,
  OVERALL_METRIC,
  isKnownSkill,
  isSameRow,
  metricsOf,
  type Metric,
  type MetricKind,
  type Stats,
} from "@rivalry/core/game";

export type MetricParams = Partial<Record<MetricKind, string>>;

/** The metric that a link names, or Overall where it names none that exists. */
export function metricFromParams(params: MetricParams, stats: Stats | null): Metric {
  const kind = METRIC_KINDS.find((name) => params[name]) ?? "skill";
  const named = String(params[kind]).toLowerCase();
  if (kind === "skill" && isKnownSkill(named)) return { kind, key: named };
  return metricsOf(kind, [stats]).find(({ key }) => isSameRow(key, named)) ?? OVERALL_METRIC;
}
