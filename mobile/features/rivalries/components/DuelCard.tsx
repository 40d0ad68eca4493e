import { outcomeOf, type Comparison } from "@rivalry/core/rivalry";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Hero } from "@/components/ui/Card";
import { FigureStrip, type StripFigure } from "@/components/ui/FigureStrip";
import { Column, Row } from "@/components/ui/layout";
import { Txt } from "@/components/ui/Txt";
import { gap, palette } from "@/constants/theme";
import { troubleOf } from "@/features/players";
import { LastSynced } from "@/features/sync";
import { t } from "@/locales";
import { exact, short, signed } from "@/locales/format";

import { OUTCOME_TONES, SIDES, levelGap, marked, type Duel } from "../utils/rivalryText";
import { Scoreboard } from "./Scoreboard";

export const DuelCard = memo(function DuelCard({
  duel,
  comparison,
}: {
  duel: Duel;
  comparison: Comparison;
}): ReactNode {
  const { overall, skillTally, bossTally } = comparison;
  const gapFigure = (
    label: string,
    difference: number,
    show: (value: number) => string,
  ): StripFigure => {
    const outcome = outcomeOf(difference);
    const amount = exact(Math.abs(difference));
    return {
      label,
      value: difference === 0 ? t("rivalry.level") : marked(overall, signed(difference, show)),
      spoken: t(`rivalry.spoken.${outcome}`, {
        amount: overall.isApproximate ? t("rivalry.about", { amount }) : amount,
      }),
      tone: OUTCOME_TONES[outcome],
    };
  };
  return (
    <Hero>
      <Scoreboard duel={duel} tally={skillTally} size="large" />
      <Column space="ms" style={styles.foot}>
        {skillTally.total > 0 && (
          <FigureStrip
            kind="figure"
            figures={[
              gapFigure(t("game.totalLevel"), levelGap(overall), exact),
              gapFigure(t("game.totalXp"), overall.gap, short),
              {
                testID: "rivalry-bosses",
                label: t("game.bosses"),
                value: `${bossTally.winning}–${bossTally.losing}`,
                spoken: t("rivalry.bossTally", bossTally),
              },
            ]}
          />
        )}
        <Row style={styles.ages}>
          {SIDES.map((side) => {
            const align = side === "me" ? "left" : "right";
            const trouble = troubleOf(duel[side]);
            return (
              <Column key={side} space="none" grow>
                <LastSynced kind="tiny" align={align} at={duel[side].lastSyncedAt} />
                {trouble ? (
                  <Txt kind="tiny" tone="trail" align={align}>
                    {trouble}
                  </Txt>
                ) : null}
              </Column>
            );
          })}
        </Row>
      </Column>
    </Hero>
  );
});

const styles = StyleSheet.create({
  foot: { paddingTop: gap.ms, borderTopWidth: 1, borderTopColor: palette.hairline },
  ages: { alignItems: "flex-start" },
});
