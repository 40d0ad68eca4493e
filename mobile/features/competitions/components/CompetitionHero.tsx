import { ONE_SYNC_MS, type Competition } from "@rivalry/core/competition";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { MetricIcon } from "@/components/game/MetricIcon";
import { Hero } from "@/components/ui/Card";
import { FigureStrip } from "@/components/ui/FigureStrip";
import { Column, Row } from "@/components/ui/layout";
import { useIsNarrow } from "@/components/ui/Screen";
import { Txt } from "@/components/ui/Txt";
import { t } from "@/locales";
import { dayAndTime, short, signed } from "@/locales/format";

import type { Standings } from "../hooks/useStandings";
import { kindOf, metricsText, spanText, winningGainText } from "../utils/competitionText";

type Props = { competition: Competition; standings: Standings };

export function CompetitionHero({ competition, standings }: Props): ReactNode {
  const { metrics, endAt, result } = competition;
  const { status, scores, entrantCount } = standings;
  const isNarrow = useIsNarrow();
  const sum = (scores ?? []).reduce((total, { gain }) => total + (gain ?? 0), 0);
  return (
    <Hero>
      <Column space="xs" testID="competition-status">
        <Row style={styles.metrics}>
          {metrics[0] && metrics.length === 1 && <MetricIcon metric={metrics[0]} size={16} />}
          <Txt kind="caps" tone="quiet" align="center" style={styles.names}>
            {metricsText(metrics)}
          </Txt>
        </Row>
        <Txt kind={isNarrow ? "heading" : "title"} tone="gold" align="center">
          {status}
        </Txt>
        {result?.scores[0] && (
          <Txt kind="strong" align="center">
            {winningGainText(competition, result.scores[0])}
          </Txt>
        )}
        <Txt kind="small" align="center">
          {spanText(competition)}
        </Txt>
        {result && Math.abs(result.closedAt - endAt) > ONE_SYNC_MS && (
          <Txt kind="small" tone="quiet" align="center">
            {t("competitions.planned", { when: dayAndTime(endAt) })}
          </Txt>
        )}
      </Column>
      {scores && scores.length > 0 && (
        <FigureStrip
          kind="figure"
          figures={[
            {
              label: t(`competitions.inAll.${kindOf(competition)}`),
              value: signed(sum, short),
              spoken: signed(sum),
            },
            {
              label: t("competitions.gained"),
              value: t("competitions.gainedCount", { count: scores.length, total: entrantCount }),
            },
          ]}
        />
      )}
    </Hero>
  );
}

const styles = StyleSheet.create({
  metrics: { justifyContent: "center" },
  names: { flexShrink: 1 },
});
