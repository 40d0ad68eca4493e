import { metricName, slugOf, type Metric } from "@rivalry/core/game";
import { isUntouched, leaderOf, type ComparedRow, type Side } from "@rivalry/core/rivalry";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { surfaces } from "@/components/ui/Card";
import { useIsNarrow } from "@/components/ui/Screen";
import { Touchable } from "@/components/ui/Touchable";
import { Txt } from "@/components/ui/Txt";
import { gap } from "@/constants/theme";
import { favourTone, sideTone } from "@/features/scores";
import { t } from "@/locales";
import { exact, short } from "@/locales/format";

import { hasFlipped, trendOf, type Contest } from "../utils/contest";
import { describeRow, marked, subjectOf, trendText, valueText } from "../utils/rowText";
import { Gap } from "./Gap";
import { SIDE_ALIGN } from "./ScoreLine";

type Props = { contest: Contest; row: ComparedRow; height: number; onPress: (row: Metric) => void };

/** Each player's figures on their side, around the gap and the way that it is moving. */
export function DuelRow({ contest, row, height, onPress }: Props): ReactNode {
  const { duel, basis } = contest;
  const format = useIsNarrow() && basis === "totals" ? short : exact;
  const note = noteOf(contest, row);
  const hasLevels = row.kind === "skill" && basis === "totals";

  const level = (side: Side): ReactNode =>
    hasLevels && (
      <Txt
        kind="figure"
        tone={sideTone(duel, side)}
        align={SIDE_ALIGN[side]}
        tight
        style={styles.side}
      >
        {exact(row[side].level)}
      </Txt>
    );
  const value = (side: Side): ReactNode => (
    <Txt
      kind={hasLevels ? "tiny" : "label"}
      tone={hasLevels || !row[side].value ? "quiet" : sideTone(duel, side)}
      align={SIDE_ALIGN[side]}
      tight
      style={styles.side}
    >
      {valueText(row[side].value, basis, format)}
    </Txt>
  );
  return (
    <Touchable
      testID={`rivalry-row-${slugOf(row.key)}`}
      label={describeRow(duel, row, basis, note?.spoken)}
      onPress={() => onPress(row)}
      style={[styles.row, surfaces.ruled, { height }]}
    >
      <View style={styles.line}>
        {level("me")}
        <Txt kind="label" tone={isUntouched(row) ? "quiet" : "ink"} tight style={styles.name}>
          {metricName(row)}
        </Txt>
        <Gap duel={duel} gap={row.gap}>
          {row.gap === 0 ? t("rivalry.level") : marked(row, exact(Math.abs(row.gap)))}
        </Gap>
        {level("rival")}
      </View>
      <View style={styles.line}>
        {value("me")}
        <Txt kind="tiny" tone={favourTone(duel, note?.favours ?? null)} tight style={styles.note}>
          {note?.text}
        </Txt>
        {value("rival")}
      </View>
    </Touchable>
  );
}

function noteOf(
  contest: Contest,
  row: ComparedRow,
): { favours: Side; text: string; spoken: string } | null {
  const { duel } = contest;
  const leader = leaderOf(row.gap);
  if (leader && hasFlipped(contest, row)) {
    const text = t("rivalry.lastLook.tookLead", { name: subjectOf(duel, leader) });
    return { favours: leader, text, spoken: text };
  }
  const trend = trendOf(contest, row);
  return (
    trend && {
      favours: trend.favours,
      text: trendText(duel, trend, short),
      spoken: trendText(duel, trend),
    }
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "center" },
  line: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: gap.xs },
  side: { flexGrow: 1, flexShrink: 0 },
  name: { flexShrink: 1, paddingRight: gap.xs },
  note: { flexShrink: 1 },
});
