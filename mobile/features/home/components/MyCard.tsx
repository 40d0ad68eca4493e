import type { TrackedPlayer } from "@rivalry/core/player";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Crest } from "@/components/brand/Crest";
import { Hero } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/Touchable";
import { Txt } from "@/components/ui/Txt";
import { gap, palette } from "@/constants/theme";
import { PlayerFigures, describePlayer, openPlayer, playerTestId } from "@/features/players";
import { LastSynced, useStaleness } from "@/features/sync";
import { t } from "@/locales";

export function MyCard({ me }: { me: TrackedPlayer }): ReactNode {
  const trouble = useStaleness()(me)?.text;
  return (
    <Touchable
      testID={playerTestId(me)}
      label={t("home.meSpoken", { player: describePlayer(me) })}
      onPress={() => openPlayer(me)}
    >
      <Hero style={styles.card}>
        <Row space="ms">
          <Crest size={48} />
          <Column space="none" grow>
            <Txt kind="heading" tight adjustsFontSizeToFit>
              {me.name}
            </Txt>
            {!trouble && <LastSynced at={me.lastSyncedAt} />}
            {trouble ? (
              <Txt kind="small" tone="trail">
                {trouble}
              </Txt>
            ) : null}
          </Column>
          <ChevronRight color={palette.quiet} size={20} />
        </Row>
        <PlayerFigures stats={me.stats} />
      </Hero>
    </Touchable>
  );
}

export function WelcomeCard({ hasPlayers }: { hasPlayers: boolean }): ReactNode {
  return (
    <Hero style={styles.welcome}>
      <Crest size={72} />
      <Txt kind="heading" align="center">
        {t("home.emptyTitle")}
      </Txt>
      <Txt kind="note" tone="quiet" align="center">
        {t(hasPlayers ? "home.emptyWithPlayers" : "home.emptyMessage")}
      </Txt>
    </Hero>
  );
}

const styles = StyleSheet.create({
  card: { gap: gap.md },
  welcome: { alignItems: "center", gap: gap.sm, paddingVertical: gap.lg },
});
