import { metricName } from "@rivalry/core/game";
import type { ComparedRow, GapTrend } from "@rivalry/core/rivalry";
import Flag from "lucide-react-native/icons/flag";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { amountText, rankText } from "@/components/game/labels";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/layout";
import { Sheet } from "@/components/ui/Sheet";
import { Txt } from "@/components/ui/Txt";
import { corner, gap, palette } from "@/constants/theme";
import { DuelChart } from "@/features/progress";
import { t } from "@/locales";
import { NO_VALUE, day, exact } from "@/locales/format";

import {
  SIDES,
  SIDE_TONES,
  overtakeText,
  trendText,
  type Duel,
  type Names,
} from "../utils/rivalryText";

type Props = {
  row: ComparedRow;
  duel: Duel;
  names: Names;
  trend: GapTrend | null;
  onRace: () => void;
  onClose: () => void;
};

export function RowSheet({ row, duel, names, trend, onRace, onClose }: Props): ReactNode {
  const isSkill = row.kind === "skill";
  return (
    <Sheet title={metricName(row)} onClose={onClose}>
      <Row style={styles.sides}>
        {SIDES.map((side) => {
          const { value, level, rank } = row[side];
          const align = side === "me" ? "left" : "right";
          return (
            <Column key={side} space="none" grow>
              <Txt kind="label" tone={SIDE_TONES[side]} align={align} tight>
                {names[side]}
              </Txt>
              {isSkill && (
                <Txt kind="title" align={align} tight>
                  {exact(level)}
                </Txt>
              )}
              <Txt kind={isSkill ? "label" : "figure"} align={align}>
                {value === null ? NO_VALUE : amountText(row.kind, value)}
              </Txt>
              <Txt kind="small" tone="quiet" align={align}>
                {rankText(rank, duel[side].table)}
              </Txt>
            </Column>
          );
        })}
      </Row>
      <Column space="xs" style={styles.verdict}>
        <Txt kind="label" align="center">
          {overtakeText(row, names)}
        </Txt>
        <Txt kind="small" tone="quiet" align="center">
          {trend
            ? t(trend.isWholeWeek ? "rivalry.trend.weekDetail" : "rivalry.trend.detail", {
                trend: trendText(trend),
                day: day(trend.from),
              })
            : t("rivalry.trend.notEnough")}
        </Txt>
      </Column>
      {isSkill && (
        <Button
          testID="race-this-skill"
          kind="main"
          icon={Flag}
          label={t("rivalry.raceSkill")}
          onPress={onRace}
        />
      )}
      {isSkill && <DuelChart me={duel.me} rival={duel.rival} skill={row.key} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sides: { alignItems: "flex-start" },
  verdict: { padding: gap.ms, borderRadius: corner.small, backgroundColor: palette.raised },
});
