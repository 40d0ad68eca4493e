import type { Metric } from "@rivalry/core/game";
import { RANGES, type Range } from "@rivalry/core/history";
import type { TrackedPlayer } from "@rivalry/core/player";
import { useRef, useState, type ReactNode } from "react";
import { StyleSheet, type ScrollView } from "react-native";

import { MetricPicker } from "@/components/game/MetricPicker";
import { PeriodPicker } from "@/components/game/PeriodPicker";
import { sinceText } from "@/components/game/periodText";
import { ErrorCard } from "@/components/states/StateCard";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/layout";
import { Page } from "@/components/ui/Page";
import { Screen } from "@/components/ui/Screen";
import { usePlayer } from "@/data/store";
import { FixList } from "@/features/players";
import { SyncButton, SyncStatus, useSync } from "@/features/sync";
import { t } from "@/locales";

import { useCharted } from "../hooks/useCharted";
import { olderStartFor, tracesOf, windowFor, type ChartView } from "../utils/traces";
import { ChartCard } from "./ChartCard";
import { ForecastNote } from "./ForecastNote";
import { GainsList } from "./GainsList";
import { Records } from "./Records";
import { RivalPicker } from "./RivalPicker";

type Props = {
  player: TrackedPlayer;
  first: { metric: Metric; range?: Range; since: number | null; rivalId?: string };
};

export function Progress({ player, first }: Props): ReactNode {
  const [metric, setMetric] = useState(first.metric);
  const [since, setSince] = useState(first.since);
  const [view, setView] = useState<ChartView>("gain");
  const [rivalId, setRivalId] = useState(first.rivalId);
  const rival = usePlayer(rivalId === player.id ? undefined : rivalId);
  const players = rival ? [player, rival] : [player];
  const sync = useSync(players.map(({ id }) => id));
  const page = useRef<ScrollView>(null);

  const { charted, range, setRange, shownRange, period, hasFailed, retry } = useCharted(
    player,
    rival,
    first.range,
  );
  const window = charted && windowFor(charted, since ? { ...period, from: since } : period);
  const traces = window && tracesOf(charted, metric, window);
  const older = traces && !since && olderStartFor(traces, period);

  function chooseRange(chosen: Range): void {
    setSince(null);
    setRange(chosen);
  }
  function chartRow(chosen: Metric): void {
    setMetric(chosen);
    page.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen title={player.name} actions={<SyncButton sync={sync} />}>
      <Page ref={page} refresh={sync}>
        <Row>
          <MetricPicker
            readings={players.map(({ stats }) => stats)}
            value={metric}
            onChange={setMetric}
            style={styles.picker}
          />
          <RivalPicker
            playerId={player.id}
            rival={rival}
            onChange={setRivalId}
            style={styles.picker}
          />
        </Row>
        {hasFailed && <ErrorCard title={t("chart.unreadable")} onRetry={retry} />}
        {!hasFailed && !traces && <Card aria-busy style={styles.placeholder} />}
        {!hasFailed && traces && <ChartCard {...{ traces, metric, view }} onView={setView} />}
        <PeriodPicker
          idPrefix="range"
          periods={RANGES}
          value={since ? null : range}
          onChange={chooseRange}
        />
        {older ? (
          <Button testID="chart-since" label={sinceText(older)} onPress={() => setSince(older)} />
        ) : null}
        <FixList players={players} />
        <SyncStatus sync={sync} />
        {metric.kind === "skill" && <ForecastNote player={player} skill={metric.key} />}
        {traces && <Records trace={traces[0]} kind={metric.kind} />}
        {window && player.snapshotCount > 1 && (
          <GainsList
            charted={charted[0]}
            window={window}
            range={since ? null : shownRange}
            chosen={metric}
            onChoose={chartRow}
          />
        )}
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({ picker: { flex: 1 }, placeholder: { height: 462 } });
