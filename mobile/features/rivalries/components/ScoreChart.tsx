import { RANGES, heldAt, type Range } from "@rivalry/core/history";
import { SIDES, scoreOverTime, type ScoreOverTime } from "@rivalry/core/rivalry";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { LineChart, type Line } from "@/components/game/chart/LineChart";
import { amountText } from "@/components/game/labels";
import { PeriodPicker } from "@/components/game/PeriodPicker";
import { datesText } from "@/components/game/periodText";
import { ErrorCard } from "@/components/states/StateCard";
import { Segments } from "@/components/ui/Segments";
import { Txt } from "@/components/ui/Txt";
import { usePageWidth } from "@/components/ui/usePageWidth";
import { gap } from "@/constants/theme";
import { useRangeWindow } from "@/data/history/useHistory";
import { sideTone, useGains, type Duel } from "@/features/scores";
import { t } from "@/locales";
import { NO_VALUE } from "@/locales/format";

const MEASURES = ["xpGap", "skillsLed"] as const;
type Measure = (typeof MEASURES)[number];

const HEIGHT_PT = 170;
/** The chart with its readout, so that the sheet does not move when they arrive. */
const RESERVED_PT = 262;

/** The total XP gap, or the skills that each player led, as a line. */
export function ScoreChart({ duel, firstRange }: { duel: Duel; firstRange: Range }): ReactNode {
  const width = usePageWidth();
  const [measure, setMeasure] = useState<Measure>("xpGap");
  const [range, setRange] = useState(firstRange);
  const { history, gains, hasFailed, retry } = useGains(duel, useRangeWindow(range).from);
  if (hasFailed) return <ErrorCard title={t("rivalry.gains.unreadable")} onRetry={retry} />;

  const score = history && gains && scoreOverTime(history, duel.totals.skills, gains.covered.from);
  const lines = score ? linesOf(duel, score, measure) : [];
  const segments = MEASURES.map((value) => ({ value, label: t(`rivalry.history.${value}`) }));
  return (
    // A sheet is a window of its own on Android, with no gesture root above it.
    <GestureHandlerRootView style={styles.stack}>
      <Segments
        label={t("rivalry.history.line")}
        segments={segments}
        value={measure}
        onChange={setMeasure}
      />
      <View testID="score-chart" style={styles.reserved}>
        {gains && lines.some(({ path }) => path.length > 1) ? (
          <LineChart
            lines={lines}
            width={width}
            height={HEIGHT_PT}
            isStepped={measure === "skillsLed"}
            label={`${t(`rivalry.history.${measure}`)}, ${datesText(gains.covered)}`}
          />
        ) : (
          history && (
            <Txt kind="note" tone="quiet" align="center">
              {t("rivalry.history.notEnough")}
            </Txt>
          )
        )}
      </View>
      <PeriodPicker idPrefix="range" periods={RANGES} value={range} onChange={setRange} />
    </GestureHandlerRootView>
  );
}

function linesOf(duel: Duel, { xpGap, skillsLed }: ScoreOverTime, measure: Measure): Line[] {
  if (measure === "skillsLed")
    return SIDES.map((side) => ({
      name: duel[side].name,
      tone: sideTone(duel, side),
      path: skillsLed[side],
    }));

  const read: Line["read"] = (moment) => {
    const held = heldAt(xpGap, moment);
    if (!held) return { value: NO_VALUE };
    const amount = amountText("skill", Math.abs(held.y));
    const outcome = held.y > 0 ? "winning" : "losing";
    return {
      value: held.y ? t(`rivalry.spoken.totals.${outcome}`, { amount }) : t("rivalry.spoken.tied"),
    };
  };
  return [{ name: duel.me.name, tone: sideTone(duel, "me"), path: xpGap, read }];
}

const styles = StyleSheet.create({
  stack: { gap: gap.ms },
  reserved: { minHeight: RESERVED_PT, justifyContent: "center" },
});
