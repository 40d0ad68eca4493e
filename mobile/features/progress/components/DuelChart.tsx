import { skillName, type SkillKey } from "@rivalry/core/game";
import { RANGES } from "@rivalry/core/history";
import type { TrackedPlayer } from "@rivalry/core/player";
import { useDeferredValue, useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { XpChart } from "@/components/game/chart/XpChart";
import { RangePicker } from "@/components/game/RangePicker";
import { Txt } from "@/components/ui/Txt";
import { usePageWidth } from "@/components/ui/usePageWidth";
import { gap } from "@/constants/theme";
import { useHistory, useRangeWindow } from "@/data/history/useHistory";
import { t } from "@/locales";

import { useChartRange } from "../hooks/useChartRange";
import { summarise, traceOf, type Scale } from "../utils/traces";
import { Legend } from "./Legend";
import { ScalePicker } from "./RivalPicker";

const HEIGHT_PT = 170;
/** The chart with its readout and legend, so that the sheet does not move when they arrive. */
const RESERVED_PT = 264;

type Props = { me: TrackedPlayer; rival: TrackedPlayer; skill: SkillKey };

/** Two players' lines in one skill, for a sheet. */
export function DuelChart({ me, rival, skill }: Props): ReactNode {
  const width = usePageWidth();
  const [range, setRange] = useChartRange();
  const [scale, setScale] = useState<Scale>("total");
  const window = useRangeWindow(range);
  const mine = useHistory(me, window.from).history;
  const theirs = useHistory(rival, window.from).history;
  const latestTraces = useMemo(
    () =>
      mine && theirs
        ? ([
            traceOf(mine, window, skill, { name: me.name, tone: "gold" }, scale),
            traceOf(theirs, window, skill, { name: rival.name, tone: "rival" }, scale),
          ] as const)
        : null,
    [mine, theirs, window, skill, scale, me.name, rival.name],
  );
  const traces = useDeferredValue(latestTraces, null);

  if (me.snapshotCount < 2 && rival.snapshotCount < 2) return <NoLine />;
  const canDraw = traces?.some(({ line }) => line.gain) && traces[0].points.length > 0;
  return (
    // A sheet is a window of its own on Android, with no gesture root above it.
    <GestureHandlerRootView style={styles.stack}>
      <RangePicker ranges={RANGES} value={range} onChange={setRange} />
      <View style={styles.reserved}>
        {traces && canDraw && (
          <XpChart
            traces={traces}
            width={width}
            height={HEIGHT_PT}
            showsLevels={scale === "total"}
            summary={summarise(skillName(skill), traces)}
          />
        )}
        {traces && !canDraw && <NoLine />}
        {traces && <Legend traces={traces} />}
      </View>
      <ScalePicker scale={scale} onScale={setScale} />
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
  reserved: { minHeight: RESERVED_PT, justifyContent: "center", gap: gap.sm },
});
