import type { MetricKind } from "@rivalry/core/game";
import { bestBar, dailyBars, weeklyBars, type GainBar } from "@rivalry/core/history";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { datesText } from "@/components/game/periodText";
import { Card } from "@/components/ui/Card";
import { Row, spokenAs } from "@/components/ui/layout";
import { Txt } from "@/components/ui/Txt";
import { gap } from "@/constants/theme";
import { t } from "@/locales";
import { day, short, signed } from "@/locales/format";

import { gainText } from "../utils/chartText";
import type { Trace } from "../utils/traces";

/** With fewer days than this, the best week is just the week. */
const MIN_DAYS_FOR_WEEKS = 14;

type Props = { trace: Trace; kind: MetricKind };

/** The best day and the best week of the dates shown. */
export function Records({ trace: { series, gain }, kind }: Props): ReactNode {
  const days = gain ? dailyBars(series, gain) : [];
  const bestDay = days.length > 1 && bestBar(days);
  const bestWeek = days.length >= MIN_DAYS_FOR_WEEKS && bestBar(weeklyBars(days));
  if (!bestDay) return null;
  return (
    <Row style={styles.row}>
      <Best unit="day" bar={bestDay} kind={kind} isWide={!bestWeek} />
      {bestWeek && <Best unit="week" bar={bestWeek} kind={kind} />}
    </Row>
  );
}

type BestProps = { unit: "day" | "week"; bar: GainBar; kind: MetricKind; isWide?: boolean };

function Best({ unit, bar: { from, to, amount }, kind, isWide }: BestProps): ReactNode {
  const title = t(`chart.best.${unit}`);
  const when = unit === "day" ? day(from) : datesText({ from, to: to - 1 });
  return (
    <Card
      testID={`best-${unit}`}
      style={styles.card}
      {...spokenAs(`${title}: ${gainText(kind, amount)}, ${when}`)}
    >
      <Txt kind="caps" tone="quiet" tight>
        {title}
      </Txt>
      <View style={isWide && styles.inline}>
        <Txt kind="figure" tight>
          {signed(amount, short)}
        </Txt>
        <Txt kind="small" tone="quiet">
          {/* A line may break between the two dates, and never inside one. */}
          {when.replace(/\b \b/g, "\u00a0")}
        </Txt>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "stretch" },
  inline: { flexDirection: "row", alignItems: "baseline", justifyContent: "space-between" },
  card: { flex: 1, paddingVertical: gap.ms, gap: 0 },
});
