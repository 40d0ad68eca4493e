import { slugOf } from "@rivalry/core/game";
import type { Rivalry } from "@rivalry/core/rivalry";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { surfaces } from "@/components/ui/Card";
import { Row } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/Touchable";
import { Txt } from "@/components/ui/Txt";
import { gap } from "@/constants/theme";
import { summaryText, useDuel, useWeekScore, type Duel } from "@/features/scores";
import { StaleNote, useStaleness } from "@/features/sync";
import { t } from "@/locales";

import { Gap } from "./Gap";
import { ScoreLine, SideName } from "./ScoreLine";

export function RivalryCard({ rivalry }: { rivalry: Rivalry }): ReactNode {
  const duel = useDuel(rivalry);
  return duel && <DuelCard id={rivalry.id} duel={duel} />;
}

function DuelCard({ id, duel }: { id: string; duel: Duel }): ReactNode {
  const { me, rival } = duel;
  const tally = duel.totals.skillTally;
  const week = useWeekScore(duel);
  const stalenessOf = useStaleness();
  const staleNotes = [me, rival].map((player) => {
    const note = stalenessOf(player)?.text;
    return note && t("sync.named", { name: player.name, note });
  });
  const pair = t("score.pair", { me: me.name, rival: rival.name });
  const summary = summaryText(duel, tally, "totals");
  const hidden = tally.approximate > 0 && t("score.hidden", { count: tally.approximate });
  return (
    <Touchable
      testID={`rivalry-with-${slugOf(rival.nameKey)}`}
      label={[pair, summary, week?.text, hidden, ...staleNotes].filter(Boolean).join(". ")}
      onPress={() => router.navigate(`/rivalry/${id}`)}
      style={[surfaces.card, styles.card]}
    >
      <ScoreLine
        duel={duel}
        tally={tally}
        kind="figure"
        renderSide={(side) => <SideName duel={duel} side={side} grow />}
      />
      <Row wrap style={styles.summary}>
        <Txt kind="small">{summary}</Txt>
        {week && (
          <Row space="xs">
            <Gap duel={duel} gap={week.lead} kind="small">
              {week.text}
            </Gap>
          </Row>
        )}
      </Row>
      {hidden && (
        <Txt kind="small" tone="quiet">
          {hidden}
        </Txt>
      )}
      <StaleNote players={[me, rival]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: gap.sm, padding: gap.ms, gap: 6 },
  summary: { justifyContent: "space-between", rowGap: 0 },
});
