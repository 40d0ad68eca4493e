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
import { LastSynced, StaleNote, useStaleness } from "@/features/sync";
import { t } from "@/locales";

import { MyWeek } from "./MyWeek";

export function MyCard({ me }: { me: TrackedPlayer }): ReactNode {
  const stale = useStaleness()(me);
  const label = t("home.meSpoken", { player: describePlayer(me) });
  return (
    <Hero>
      <MyWeek me={me} />
      <Touchable
        testID={playerTestId(me)}
        label={stale ? `${label}. ${stale.text}` : label}
        onPress={() => openPlayer(me)}
        style={styles.account}
      >
        <Row space="ms">
          <Crest size={36} />
          <Column space="none" grow>
            <Txt kind="strong" tight>
              {me.name}
            </Txt>
            {stale ? <StaleNote players={[me]} /> : <LastSynced at={me.lastSyncedAt} />}
          </Column>
          <ChevronRight color={palette.quiet} size={18} />
        </Row>
        <PlayerFigures stats={me.stats} kind="figure" />
      </Touchable>
    </Hero>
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
  account: { gap: gap.sm, paddingTop: gap.ms, borderTopWidth: 1, borderTopColor: palette.hairline },
  welcome: { alignItems: "center", gap: gap.sm, paddingVertical: gap.lg },
});
