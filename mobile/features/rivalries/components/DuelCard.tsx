import { outcomeOf, type Comparison } from "@rivalry/core/rivalry";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Hero } from "@/components/ui/Card";
import { FigureStrip, type StripFigure } from "@/components/ui/FigureStrip";
import { Column } from "@/components/ui/layout";
import { gap, palette } from "@/constants/theme";
import { StaleNote } from "@/features/sync";
import { t } from "@/locales";
import { exact, short, signed } from "@/locales/format";

import { OUTCOME_TONES, levelGap, marked, type Duel } from "../utils/rivalryText";
import { Scoreboard } from "./Scoreboard";

export function DuelCard({ duel, comparison }: { duel: Duel; comparison: Comparison }): ReactNode {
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
        <StaleNote players={[duel.me, duel.rival]} />
      </Column>
    </Hero>
  );
}

const styles = StyleSheet.create({
  foot: { paddingTop: gap.ms, borderTopWidth: 1, borderTopColor: palette.hairline },
});
