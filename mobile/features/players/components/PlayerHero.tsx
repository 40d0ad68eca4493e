import { OVERALL_METRIC, figuresOf } from "@rivalry/core/game";
import type { TrackedPlayer } from "@rivalry/core/player";
import ChartLine from "lucide-react-native/icons/chart-line";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { openChart } from "@/components/game/chartPath";
import { Hero } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Column, Row } from "@/components/ui/layout";
import { Txt } from "@/components/ui/Txt";
import { gap, palette } from "@/constants/theme";
import { LastSynced, StaleNote, useStaleness } from "@/features/sync";
import { t } from "@/locales";
import { exact } from "@/locales/format";

import { PlayerFigures } from "./PlayerFigures";

export function PlayerHero({ player }: { player: TrackedPlayer }): ReactNode {
  const rank = exact(figuresOf(player.stats, OVERALL_METRIC).rank);
  const isStale = useStaleness()(player) !== null;
  return (
    <Hero>
      <PlayerFigures stats={player.stats} />
      <Row style={styles.foot}>
        <Column space="none" grow>
          <Txt kind="small">{t(`player.overallRank.${player.table}`, { rank })}</Txt>
          <Txt kind="small" tone="quiet">
            {t("player.losses.snapshots", { count: player.snapshotCount })}
          </Txt>
          {isStale ? <StaleNote players={[player]} /> : <LastSynced at={player.lastSyncedAt} />}
        </Column>
        <Chip
          testID="overall-chart"
          label={t("player.chart")}
          before={<ChartLine color={palette.gold} size={16} />}
          onPress={() => openChart(player.id, OVERALL_METRIC)}
        />
      </Row>
    </Hero>
  );
}

const styles = StyleSheet.create({
  foot: { paddingTop: gap.ms, borderTopWidth: 1, borderTopColor: palette.hairline },
});
