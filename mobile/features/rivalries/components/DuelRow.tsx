import { metricName, slugOf, type Figures } from "@rivalry/core/game";
import { isUntouched, type ComparedRow, type GapTrend } from "@rivalry/core/rivalry";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SkillIcon } from "@/components/game/SkillIcon";
import { Bar } from "@/components/ui/Bar";
import { Icon } from "@/components/ui/Icon";
import { useIsNarrow } from "@/components/ui/Screen";
import { Touchable } from "@/components/ui/Touchable";
import { Txt } from "@/components/ui/Txt";
import { corner, gap, palette } from "@/constants/theme";
import { t } from "@/locales";
import { exact } from "@/locales/format";

import { OUTCOME_TONES, describeRow, gapText, trendText, type Names } from "../utils/rivalryText";

/** So that the narrowest lead can still be seen. */
const MIN_BAR_SHARE = 0.02;
const SPACING_PT = 6;

type Props = {
  height: number;
  row: ComparedRow;
  names: Names;
  trend: GapTrend | null;
  isNewLead: boolean;
  onPress: (row: ComparedRow) => void;
};

export function DuelRow({ height, row, names, trend, isNewLead, onPress }: Props): ReactNode {
  const { me, rival, gap: difference, outcome } = row;
  const isSkill = row.kind === "skill";
  const moving = trend && trend.movement !== "steady" ? trendText(trend) : "";
  const notes = [isNewLead ? t("rivalry.newLead") : "", moving].filter(Boolean);
  const half =
    difference === 0
      ? 0
      : Math.max(MIN_BAR_SHARE, Math.abs(difference) / Math.max(me.value ?? 0, rival.value ?? 0)) /
        2;
  const xpKind = useIsNarrow() ? "tiny" : "small";
  const Arrow = difference > 0 ? ArrowUp : ArrowDown;

  const amount = ({ value }: Figures, align: "left" | "right"): ReactNode => (
    <Txt
      kind={isSkill ? xpKind : "figure"}
      adjustsFontSizeToFit
      tone={isSkill || !value ? "quiet" : "ink"}
      align={align}
      tight
      grow
    >
      {exact(value)}
    </Txt>
  );
  return (
    <Touchable
      testID={`rivalry-row-${slugOf(row.key)}`}
      label={describeRow(row, names, notes)}
      onPress={() => onPress(row)}
      style={[styles.row, { height: height - SPACING_PT }]}
    >
      <View style={styles.line}>
        {isSkill && (
          <Txt kind="figure" tight grow>
            {exact(me.level)}
          </Txt>
        )}
        {isSkill && <SkillIcon skill={row.key} size={16} />}
        <Txt kind="label" tone={isUntouched(row) ? "quiet" : "ink"} tight style={styles.name}>
          {metricName(row)}
        </Txt>
        {isNewLead && (
          <Txt kind="tiny" tone="page" tight style={styles.badge}>
            {t("rivalry.newLead")}
          </Txt>
        )}
        {isSkill && (
          <Txt kind="figure" align="right" tight grow>
            {exact(rival.level)}
          </Txt>
        )}
      </View>
      <View style={styles.line}>
        {amount(me, "left")}
        {difference !== 0 && (
          <Icon icon={Arrow} color={palette[OUTCOME_TONES[outcome]]} size={14} strokeWidth={3} />
        )}
        <Txt kind="small" tone={OUTCOME_TONES[outcome]} tight>
          {gapText(row)}
        </Txt>
        {amount(rival, "right")}
      </View>
      <Bar
        thin
        parts={[
          { fraction: difference > 0 ? 0.5 - half : 0.5, tone: null },
          { fraction: half, tone: difference > 0 ? "gold" : "rival" },
        ]}
      />
      {moving ? (
        <Txt kind="tiny" tone="quiet" align="center" tight>
          {moving}
        </Txt>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    marginBottom: SPACING_PT,
    justifyContent: "center",
    paddingHorizontal: 10,
    gap: 3,
    borderRadius: corner.small,
    backgroundColor: palette.card,
  },
  line: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: gap.xs },
  name: { flexShrink: 1 },
  badge: {
    paddingHorizontal: 6,
    borderRadius: 8,
    overflow: "hidden",
    backgroundColor: palette.goldLight,
  },
});
