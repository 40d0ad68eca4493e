import { SIDES, gapTrend, type ComparedRow } from "@rivalry/core/rivalry";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { amountText, rankText } from "@/components/game/labels";
import { datesText } from "@/components/game/periodText";
import { Column, Row } from "@/components/ui/layout";
import { Txt } from "@/components/ui/Txt";
import { corner, gap, palette } from "@/constants/theme";
import { favourTone } from "@/features/scores";
import { t } from "@/locales";
import { NO_VALUE, exact } from "@/locales/format";

import type { Contest } from "../utils/contest";
import { trendText } from "../utils/rowText";
import { SIDE_ALIGN, SideName } from "./ScoreLine";

type Props = { contest: Contest; row: ComparedRow; children: ReactNode };

/** A row's totals in full, over a panel for what they come to. */
export function SideBySide({ contest, row, children }: Props): ReactNode {
  const { duel } = contest;
  const isSkill = row.kind === "skill";
  return (
    <>
      <Row style={styles.sides}>
        {SIDES.map((side) => {
          const { value, level, rank } = row[side];
          const align = SIDE_ALIGN[side];
          return (
            <Column key={side} space="none" grow>
              <SideName duel={duel} side={side} />
              {isSkill && (
                <Txt kind="heading" align={align} tight>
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
        {children}
        <Movement contest={contest} row={row} />
      </Column>
    </>
  );
}

/** How a row of totals has moved in the period, with its dates. */
function Movement({ contest, row }: { contest: Contest; row: ComparedRow }): ReactNode {
  const { duel, gains } = contest;
  const trend = gapTrend(row, gains);
  if (!gains || trend === "unknown")
    return (
      <Txt kind="small" tone="quiet" align="center">
        {t("rivalry.trend.notEnough")}
      </Txt>
    );

  const isSteady = trend === "steady";
  return (
    <Row wrap style={styles.movement}>
      <Txt kind="small" tone={favourTone(duel, isSteady ? null : trend.favours)} align="center">
        {isSteady ? t("rivalry.trend.steady") : trendText(duel, trend)}
      </Txt>
      <Txt kind="small" tone="quiet">
        {datesText(gains.covered)}
      </Txt>
    </Row>
  );
}

const styles = StyleSheet.create({
  sides: { alignItems: "flex-start" },
  movement: { justifyContent: "center", rowGap: 0 },
  verdict: {
    alignItems: "center",
    padding: gap.ms,
    borderRadius: corner.small,
    backgroundColor: palette.raised,
  },
});
