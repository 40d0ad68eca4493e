import { slugOf } from "@rivalry/core/game";
import type { Rivalry } from "@rivalry/core/rivalry";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { Touchable } from "@/components/ui/Touchable";
import { gap } from "@/constants/theme";
import { t } from "@/locales";

import { useDuel } from "../hooks/useDuel";
import { summaryText } from "../utils/rivalryText";
import { Scoreboard } from "./Scoreboard";

export function RivalryCard({ rivalry }: { rivalry: Rivalry }): ReactNode {
  const { duel, comparison } = useDuel(rivalry);
  if (!duel) return null;
  return (
    <Touchable
      testID={`rivalry-with-${slugOf(duel.rival.nameKey)}`}
      label={t("rivalries.spoken", {
        me: duel.me.name,
        rival: duel.rival.name,
        summary: summaryText(comparison.skillTally),
      })}
      onPress={() => router.navigate(`/rivalry/${rivalry.id}`)}
      style={styles.spaced}
    >
      <Card>
        <Scoreboard duel={duel} tally={comparison.skillTally} size="small" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ spaced: { marginBottom: gap.ms } });
