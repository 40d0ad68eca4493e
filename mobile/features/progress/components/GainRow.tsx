import { metricName, slugOf, type Metric } from "@rivalry/core/game";
import { haveSameDates, type MetricGain, type TimeWindow } from "@rivalry/core/history";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { MetricIcon } from "@/components/game/MetricIcon";
import { datesText } from "@/components/game/periodText";
import { Bar } from "@/components/ui/Bar";
import { Column, Row } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/Touchable";
import { Txt } from "@/components/ui/Txt";
import { corner, gap, palette } from "@/constants/theme";
import { t } from "@/locales";
import { short, signed } from "@/locales/format";

import { gainText, joinFacts } from "../utils/chartText";

type Props = MetricGain & {
  /** The list's largest gain, which fills the bar. */
  largest: number;
  /** The list's dates. A row gives its own only where they differ. */
  dates: TimeWindow;
  isChosen: boolean;
  onChoose: (metric: Metric) => void;
};

export function GainRow({ metric, gain, largest, dates, isChosen, onChoose }: Props): ReactNode {
  const name = metricName(metric);
  const detail = joinFacts([
    !haveSameDates(gain, dates) && datesText(gain),
    gain.levels > 0 && t("chart.levelsGained", { count: gain.levels }),
  ]);
  return (
    <Touchable
      testID={`chart-${metric.kind}-${slugOf(metric.key)}`}
      role="radio"
      aria-checked={isChosen}
      label={[name, gainText(metric.kind, gain.amount), detail].filter(Boolean).join(", ")}
      onPress={() => onChoose(metric)}
      style={[styles.row, isChosen && styles.chosen]}
    >
      <MetricIcon metric={metric} size={20} />
      <Column space="xs" grow>
        <Row>
          <Txt kind="label" grow>
            {name}
            {detail && <Txt kind="small" tone="quiet">{`  ${detail}`}</Txt>}
          </Txt>
          <Txt kind="label" tone={gain.amount > 0 ? "ink" : "quiet"} tight>
            {signed(gain.amount, short)}
          </Txt>
        </Row>
        <Bar thin parts={[{ fraction: gain.amount / largest, tone: "gold" }]} />
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: gap.ms,
    marginHorizontal: -gap.sm,
    paddingHorizontal: gap.sm,
    paddingVertical: 10,
    borderRadius: corner.small,
  },
  chosen: { backgroundColor: palette.goldWash },
});
