import type { Metric } from "@rivalry/core/game";
import { RANGES, type Range } from "@rivalry/core/history";
import type { TrackedPlayer } from "@rivalry/core/player";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { PeriodPicker } from "@/components/game/PeriodPicker";
import { ErrorCard } from "@/components/states/StateCard";
import { Txt } from "@/components/ui/Txt";
import { usePageWidth } from "@/components/ui/usePageWidth";
import { gap } from "@/constants/theme";
import { t } from "@/locales";

import { useCharted } from "../hooks/useCharted";
import { tracesOf, windowFor, type ChartView } from "../utils/traces";
import { LineNotes } from "./ChartNotes";
import { Plot } from "./Plot";
import { ViewPicker } from "./ViewPicker";

const HEIGHT_PT = 160;
/** The chart with its readout and views, so that the sheet does not move when they arrive. */
const RESERVED_PT = 332;

type Props = { me: TrackedPlayer; rival: TrackedPlayer; metric: Metric; range?: Range };

/** Two players' chart of one metric, for a sheet. */
export function DuelChart({ me, rival, metric, range: firstRange }: Props): ReactNode {
  const width = usePageWidth();
  const [view, setView] = useState<ChartView>("gain");
  const { charted, range, setRange, period, hasFailed, retry } = useCharted(me, rival, firstRange);
  const traces = charted && tracesOf(charted, metric, windowFor(charted, period));

  if (me.snapshotCount < 2 && rival.snapshotCount < 2) return <NoLine />;
  if (hasFailed) return <ErrorCard title={t("chart.unreadable")} onRetry={retry} />;
  return (
    // A sheet is a window of its own on Android, with no gesture root above it.
    <GestureHandlerRootView style={styles.stack}>
      <View style={styles.reserved}>
        {traces && (
          <>
            <ViewPicker traces={traces} view={view} onChange={setView} />
            {traces.some(({ gain }) => gain) ? (
              <Plot {...{ traces, metric, view, width }} height={HEIGHT_PT} />
            ) : (
              <NoLine />
            )}
            <LineNotes traces={traces} metric={metric} />
          </>
        )}
      </View>
      <PeriodPicker idPrefix="range" periods={RANGES} value={range} onChange={setRange} />
    </GestureHandlerRootView>
  );
}

function NoLine(): ReactNode {
  return (
    <Txt kind="small" tone="quiet" align="center">
      {t("chart.takeAnother")}
    </Txt>
  );
}

const styles = StyleSheet.create({
  stack: { gap: gap.ms },
  reserved: { minHeight: RESERVED_PT, justifyContent: "center", gap: gap.ms },
});
