import {
  METRIC_KINDS,
  STATS_FIELDS,
  isSameMetric,
  type Metric,
  type MetricKind,
} from "@rivalry/core/game";
import { gainBetween, gainsByMetric, type Range, type TimeWindow } from "@rivalry/core/history";
import { readingsOf } from "@rivalry/core/rivalry";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { coveredText } from "@/components/game/periodText";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/layout";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Segments } from "@/components/ui/Segments";
import { Txt } from "@/components/ui/Txt";
import { useAfterPaint } from "@/components/ui/useAfterPaint";
import { t } from "@/locales";

import type { Charted } from "../utils/traces";
import { GainRow } from "./GainRow";

type Props = {
  charted: Charted;
  window: TimeWindow;
  /** Null while the window is not one of the ranges. */
  range: Range | null;
  chosen: Metric;
  onChoose: (metric: Metric) => void;
};

/** What the player gained in, largest first. A tap charts a row. */
export function GainsList(props: Props): ReactNode {
  const dates = gainBetween(readingsOf(props.charted.history), props.window);
  return dates && <List {...props} dates={dates} />;
}

type ListProps = Props & { dates: TimeWindow };

function List(list: ListProps): ReactNode {
  const [pickedKind, setKind] = useState<MetricKind>();
  const kind = pickedKind ?? list.chosen.kind;
  // The rows unpack every metric and mostly lie off the screen, so the chart does not wait for them.
  const drawn = useAfterPaint<ListProps | null>(list, null);

  const kinds = METRIC_KINDS.map((value) => ({
    value,
    label: t(`game.${STATS_FIELDS[value]}`),
    testID: `gains-${STATS_FIELDS[value]}`,
  }));
  return (
    <Column space="ms">
      <SectionTitle title={t("chart.gains")} note={coveredText(list.dates, list.range)} />
      <Segments label={t("chart.gains")} segments={kinds} value={kind} onChange={setKind} />
      {drawn && <Rows {...drawn} kind={pickedKind ?? drawn.chosen.kind} />}
    </Column>
  );
}

function Rows(props: ListProps & { kind: MetricKind }): ReactNode {
  const { charted, window, kind, dates, chosen, onChoose } = props;
  const [isUnfolded, setUnfolded] = useState(false);
  const { gained, unchanged } = gainsByMetric(kind, charted.player.stats, charted.history, window);
  const count = unchanged.length;
  return (
    <View>
      {gained.length === 0 && (
        <Txt kind="note" tone="quiet" align="center">
          {t(`chart.noGains.${kind}`)}
        </Txt>
      )}
      {(isUnfolded ? [...gained, ...unchanged] : gained).map(({ metric, gain }) => (
        <GainRow
          key={metric.key}
          {...{ metric, gain, dates, onChoose }}
          largest={gained[0]?.gain.amount ?? 1}
          isChosen={isSameMetric(metric, chosen)}
        />
      ))}
      {count > 0 && (
        <Button
          testID="gains-unchanged"
          kind="quiet"
          label={t(isUnfolded ? "chart.hideUnchanged" : "chart.showUnchanged", { count })}
          onPress={() => setUnfolded(!isUnfolded)}
        />
      )}
    </View>
  );
}
