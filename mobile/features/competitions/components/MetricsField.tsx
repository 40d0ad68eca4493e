import type { Clan } from "@rivalry/core/clan";
import type { Metric } from "@rivalry/core/game";
import type { ReactNode } from "react";

import { MetricPicker } from "@/components/game/MetricPicker";
import { ErrorText } from "@/components/ui/Field";
import { Column } from "@/components/ui/layout";
import { Txt } from "@/components/ui/Txt";
import { membersOf } from "@/data/clans";
import { useTracker } from "@/data/store";
import { t } from "@/locales";

import { metricsSummary, metricsText } from "../utils/competitionText";

type Props = {
  clan: Clan;
  value: Metric[];
  onChange: (metrics: Metric[]) => void;
  isInvalid: boolean;
};

export function MetricsField({ clan, value, onChange, isInvalid }: Props): ReactNode {
  const players = useTracker((state) => state.players);
  const isSeveral = value.length > 1;
  return (
    <Column>
      <Txt kind="caps" tone="quiet">
        {t("competitions.metric")}
      </Txt>
      <MetricPicker
        isActive
        kinds={["skill", "boss"]}
        readings={membersOf(clan, players).map(({ stats }) => stats)}
        value={value[0] ?? null}
        text={isSeveral ? metricsSummary(value) : undefined}
        onChange={(metric) => onChange([metric])}
        bosses={{ chosen: value.filter((metric) => metric.kind === "boss"), onChange }}
      />
      {isInvalid ? (
        <ErrorText message={t("competitions.metricMissing")} />
      ) : (
        <Txt kind="small" tone="quiet">
          {isSeveral ? metricsText(value) : t("competitions.metricHint")}
        </Txt>
      )}
    </Column>
  );
}
