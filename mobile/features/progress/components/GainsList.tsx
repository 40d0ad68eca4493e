import {
  METRIC_KINDS,
  STATS_FIELDS,
  isSameMetric,
  type Metric,
  type MetricKind,
} from "@rivalry/core/game";
import { gainsByMetric, usualDates, type Range, type TimeWindow } from "@rivalry/core/history";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { coveredText } from "@/components/game/periodText";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/layout";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Segments } from "@/components/ui/Segments";
import { Txt } from "@/components/ui/Txt";
import { t } from "@/locales";

import type { Charted } from "../utils/traces";
import { GainRow } from "./GainRow";

type Props = {
  charted: Charted;
  window: TimeWindow;
  range: Range | null;
  chosen: Metric;
  onChoose: (metric: Metric) => void;
};

/** What the player gained in, largest first. A tap charts a row. */
export function GainsList({ charted, window, range, chosen, onChoose }: Props): ReactNode {
  const [pickedKind, setKind] = useState<MetricKind>();
  const [showsUnchanged, setShowsUnchanged] = useState(false);
  const kind = pickedKind ?? chosen.kind;
  const { gained, unchanged } = gainsByMetric(kind, charted.player.stats, charted.history, window);
  const known = [...gained, ...unchanged];
  const dates = usualDates(known.map(({ gain }) => gain));
  const kinds = METRIC_KINDS.map((value) => ({
    value,
    label: t(`game.${STATS_FIELDS[value]}`),
    testID: `gains-${STATS_FIELDS[value]}`,
  }));
  return (
    <Column space="ms">
      <SectionTitle title={t("chart.gains")} note={dates ? coveredText(dates, range) : undefined} />
      <Segments label={t("chart.gains")} segments={kinds} value={kind} onChange={setKind} />
      {gained.length === 0 && (
        <Txt kind="note" tone="quiet" align="center">
          {t(dates ? `chart.noGains.${kind}` : "chart.noGains.unknown")}
        </Txt>
      )}
      {dates && (
        <View>
          {(showsUnchanged ? known : gained).map(({ metric, gain }) => (
            <GainRow
              key={metric.key}
              {...{ metric, gain, dates, onChoose }}
              largest={gained[0]?.gain.amount ?? 1}
              isChosen={isSameMetric(metric, chosen)}
            />
          ))}
          {unchanged.length > 0 && (
            <Button
              testID="gains-unchanged"
              kind="quiet"
              label={t(`chart.${showsUnchanged ? "hide" : "show"}Unchanged`, {
                count: unchanged.length,
              })}
              onPress={() => setShowsUnchanged(!showsUnchanged)}
            />
          )}
        </View>
      )}
    </Column>
  );
}
