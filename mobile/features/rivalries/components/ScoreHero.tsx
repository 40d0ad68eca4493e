import type { Comparison, Side } from "@rivalry/core/rivalry";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Hero } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/layout";
import { useIsNarrow } from "@/components/ui/Screen";
import { Touchable } from "@/components/ui/Touchable";
import { Txt } from "@/components/ui/Txt";
import { gap, palette } from "@/constants/theme";
import { openPlayer } from "@/features/players";
import { scoreText, summaryText, type Basis, type Duel } from "@/features/scores";
import { StaleNote } from "@/features/sync";
import { t } from "@/locales";
import { exact, short } from "@/locales/format";

import { describeGap, marked, valueText } from "../utils/rowText";
import { Gap } from "./Gap";
import { SIDE_ALIGN, ScoreLine, SideName } from "./ScoreLine";

type Score = { duel: Duel; basis: Basis; comparison: Comparison | null };

type Props = Score & {
  /** Until then, no score does not mean that there are no gains. */
  isHistoryRead: boolean;
  onOpenScore: () => void;
  children: ReactNode;
};

export function ScoreHero(props: Props): ReactNode {
  const { duel, basis, comparison, isHistoryRead, onOpenScore, children } = props;
  const hiddenCount = comparison?.skillTally.approximate ?? 0;
  return (
    <Hero testID="rivalry-hero" style={styles.hero}>
      <ScoreLine
        duel={duel}
        tally={comparison?.skillTally}
        kind={useIsNarrow() ? "heading" : "title"}
        renderSide={(side) => (
          <Player duel={duel} basis={basis} comparison={comparison} side={side} />
        )}
      />
      {comparison ? (
        <Summary duel={duel} basis={basis} comparison={comparison} onPress={onOpenScore} />
      ) : (
        <Row style={styles.summary}>
          <Txt kind="label" testID="rivalry-summary">
            {basis === "totals"
              ? t("score.awaitingStats")
              : isHistoryRead && t("rivalry.gains.none")}
          </Txt>
        </Row>
      )}
      {children}
      {hiddenCount > 0 && (
        <Txt kind="small" tone="quiet">
          {t("score.hidden", { count: hiddenCount })}
        </Txt>
      )}
      <StaleNote players={[duel.me, duel.rival]} />
    </Hero>
  );
}

function Player({ duel, basis, comparison, side }: Score & { side: Side }): ReactNode {
  const figure = (format: (value: number) => string): string =>
    basis === "gains" && comparison
      ? t("game.xp", { amount: valueText(comparison.overall[side].value, basis, format) })
      : t("rivalry.total", { level: exact(duel.totals.overall[side].level) });
  return (
    <Touchable
      testID={`rivalry-${side}`}
      label={`${duel[side].name}, ${figure(exact)}`}
      onPress={() => openPlayer(duel[side])}
      style={styles.player}
    >
      <SideName duel={duel} side={side} />
      <Txt kind="small" tone="quiet" align={SIDE_ALIGN[side]} tight>
        {figure(short)}
      </Txt>
    </Touchable>
  );
}

type SummaryProps = Score & { comparison: Comparison; onPress: () => void };

function Summary({ duel, basis, comparison, onPress }: SummaryProps): ReactNode {
  const { overall, skillTally, bossTally } = comparison;
  const summary = summaryText(duel, skillTally, basis);
  const details = [
    skillTally.level > 0 && t("rivalry.tied", { count: skillTally.level }),
    t("rivalry.bosses", { score: scoreText(bossTally) }),
  ].filter(Boolean);
  const xpLabel = t(`rivalry.xpLabel.${basis}`);
  const xpGap = `${xpLabel}: ${describeGap(duel, overall, basis)}`;
  return (
    <Touchable
      testID="rivalry-score"
      label={[summary, ...details, xpGap, t("rivalry.history.title")].join(". ")}
      onPress={onPress}
      style={styles.summary}
    >
      <Column space="none" grow>
        <Txt kind="label" testID="rivalry-summary">
          {summary}
        </Txt>
        <Txt kind="small" tone="quiet" testID="rivalry-bosses">
          {details.join(" · ")}
        </Txt>
      </Column>
      <Column space="none" style={styles.xp}>
        <Row space="xs">
          <Gap duel={duel} gap={overall.gap}>
            {overall.gap === 0 ? t("rivalry.even") : marked(overall, short(Math.abs(overall.gap)))}
          </Gap>
        </Row>
        <Txt kind="small" tone="quiet" tight>
          {xpLabel}
        </Txt>
      </Column>
      <ChevronRight color={palette.quiet} size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hero: { paddingHorizontal: 14, paddingVertical: 10, gap: gap.xs },
  player: { flex: 1, justifyContent: "center" },
  summary: { minHeight: 46, flexDirection: "row", alignItems: "center", gap: gap.xs },
  xp: { alignItems: "flex-end" },
});
