import type { MetricKind } from "@rivalry/core/game";
import { bestBar, gainBars, type BarUnit } from "@rivalry/core/history";
import { DAY_MS } from "@rivalry/core/time";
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

const UNITS = ["day", "week"] as const;
/** The best of one is no record. */
const MIN_COVERED_MS: Record<BarUnit, number> = { day: DAY_MS, week: 13 * DAY_MS };

/** The best day and the best week of the dates shown. */
export function Records({
  trace: { series, gain },
  kind,
}: {
  trace: Trace;
  kind: MetricKind;
}): ReactNode {
  if (!gain) return null;
  const units = UNITS.filter((unit) => gain.to - gain.from > MIN_COVERED_MS[unit]);
  const cards = units.flatMap((unit) => {
    const best = bestBar(gainBars(series, gain, unit));
    if (!best) return [];

    const title = t(`chart.best.${unit}`);
    const when = unit === "day" ? day(best.from) : datesText({ ...best, to: best.to - 1 });
    return (
      <Card
        key={unit}
        testID={`best-${unit}`}
        style={styles.card}
        {...spokenAs(`${title}: ${gainText(kind, best.amount)}, ${when}`)}
      >
        <Txt kind="caps" tone="quiet" tight>
          {title}
        </Txt>
        <View style={units.length === 1 && styles.inline}>
          <Txt kind="figure" tight>
            {signed(best.amount, short)}
          </Txt>
          <Txt kind="small" tone="quiet">
            {when}
          </Txt>
        </View>
      </Card>
    );
  });
  return cards.length > 0 && <Row style={styles.row}>{cards}</Row>;
}

const styles = StyleSheet.create({
  row: { alignItems: "stretch" },
  inline: { flexDirection: "row", alignItems: "baseline", justifyContent: "space-between" },
  card: { flex: 1, paddingVertical: gap.ms, gap: 0 },
});
