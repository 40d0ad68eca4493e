import { RANGES } from "@rivalry/core/history";
import type { ReactNode } from "react";

import { MissingScreen } from "@/components/states/MissingScreen";
import { usePlayer } from "@/data/store";
import { t } from "@/locales";

import { Progress } from "./components/Progress";
import { metricFromParams, type MetricParams } from "./utils/metricParam";

export type ProgressParams = MetricParams & {
  id: string;
  range?: string;
  since?: string;
  rival?: string;
};

export function ProgressScreen(params: ProgressParams): ReactNode {
  const player = usePlayer(params.id);
  if (!player) return <MissingScreen message={t("missing.player")} />;

  const first = {
    metric: metricFromParams(params, player.stats),
    range: RANGES.find((range) => range === params.range),
    since: /^\d{1,15}$/.test(params.since ?? "") ? Number(params.since) : null,
    rivalId: params.rival,
  };
  return <Progress key={JSON.stringify(params)} player={player} first={first} />;
}
