import { metricName, slugOf, type Metric } from "@rivalry/core/game";
import {
  gapTrend,
  isUntouched,
  leaderOf,
  type ComparedRow,
  type Side,
} from "@rivalry/core/rivalry";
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

import { hasFlipped, type Contest } from "../utils/contest";
import { describeRow, marked, subjectOf, trendText, valueText } from "../utils/rowText";
import { Gap } from "./Gap";
import { SIDE_ALIGN } from "./ScoreLine";

type Props = { contest: Contest; row: ComparedRow; height: number; onPress: (row: Metric) => void };

/** Each player's figures on their side, around the gap and the way that it is moving. */
export function DuelRow({ contest, row, height, onPress }: Props): ReactNode {
  const { duel, basis } = contest;
  const isNarrow = useIsNarrow();
  const note = noteOf(contest, row);
  return (
    <Touchable
      testID={`rivalry-row-${slugOf(row.key)}`}
      label={describeRow(duel, row, basis, note?.spoken)}
      onPress={() => onPress(row)}
      style={[styles.row, surfaces.ruled, { height }]}
    >
      <SideFigures contest={contest} row={row} side="me" isNarrow={isNarrow} />
      <View style={styles.middle}>
        <Txt kind="label" tone={isUntouched(row) ? "quiet" : "ink"} tight style={styles.name}>
          {metricName(row)}
        </Txt>
        <View style={styles.gap}>
          <Gap duel={duel} gap={row.gap}>
            {row.gap === 0 ? t("rivalry.level") : marked(row, exact(Math.abs(row.gap)))}
          </Gap>
        </View>
        {note && (
          <Txt
            kind="tiny"
            tone={favourTone(duel, note.favours)}
            align="center"
            tight
            style={styles.note}
          >
            {note.text}
          </Txt>
        )}
      </View>
      <SideFigures contest={contest} row={row} side="rival" isNarrow={isNarrow} />
    </Touchable>
  );
}

type SideProps = Pick<Props, "contest" | "row"> & { side: Side; isNarrow: boolean };

function SideFigures({ contest: { duel, basis }, row, side, isNarrow }: SideProps): ReactNode {
  const { value, level } = row[side];
  const isSkill = row.kind === "skill";
  const amount = valueText(value, basis, isSkill && isNarrow ? short : exact);
  const width = isSkill && !isNarrow ? styles.wideSide : styles.side;
  const align = SIDE_ALIGN[side];
  return isSkill && basis === "totals" ? (
    <View style={width}>
      <Txt kind="figure" tone={sideTone(duel, side)} align={align} tight>
        {exact(level)}
      </Txt>
      <Txt kind="tiny" tone="quiet" align={align} tight>
        {amount}
      </Txt>
    </View>
  ) : (
    <Txt
      kind="label"
      tone={value ? sideTone(duel, side) : "quiet"}
      align={align}
      tight
      style={width}
    >
      {amount}
    </Txt>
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
  const trend = gapTrend(row, contest.basis === "totals" ? contest.gains : null);
  if (trend === "steady" || trend === "unknown") return null;
  const [text, spoken] = [trendText(duel, trend, short), trendText(duel, trend)];
  return { favours: trend.favours, text, spoken };
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  side: { minWidth: 46 },
  wideSide: { minWidth: 76 },
  middle: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: gap.sm,
  },
  name: { flexShrink: 1 },
  gap: { flexDirection: "row", alignItems: "center", gap: gap.xs },
  note: { width: "100%" },
});
