import { needsUser } from "@rivalry/core/player";
import { useFocusEffect } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import Swords from "lucide-react-native/icons/swords";
import { useState, type ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { EmptyCard } from "@/components/states/StateCard";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/layout";
import { usePageProps } from "@/components/ui/Page";
import { Screen } from "@/components/ui/Screen";
import { gap } from "@/constants/theme";
import { refreshFromServer } from "@/data/sharing/serverQuery";
import { useTracker } from "@/data/store";
import { ChallengeButton, WaitingChallenges } from "@/features/challenges";
import { FixList, NewRivalrySheet } from "@/features/players";
import { RaceList } from "@/features/races";
import { useRivalries } from "@/features/scores";
import { SyncButton, SyncStatus, useSync } from "@/features/sync";
import { t } from "@/locales";

import { RivalryCard } from "./components/RivalryCard";

export function RivalriesScreen(): ReactNode {
  const rivalries = useRivalries();
  const playerIds = [...new Set(rivalries.flatMap(({ meId, rivalId }) => [meId, rivalId]))];
  const toFix = useTracker(
    useShallow(({ players }) => playerIds.flatMap((id) => players.get(id) ?? []).filter(needsUser)),
  );
  const [isChoosing, setChoosing] = useState(false);
  const sync = useSync(playerIds, refreshFromServer);

  return (
    <Screen isTab title={t("tabs.rivalries")} actions={<SyncButton sync={sync} />}>
      <FlatList
        {...usePageProps(sync)}
        data={rivalries}
        renderItem={({ item }) => <RivalryCard rivalry={item} />}
        initialNumToRender={5}
        windowSize={5}
        ListHeaderComponent={
          <Column space="ms" style={styles.header}>
            <Row wrap>
              <Button
                grow
                kind="main"
                icon={Plus}
                label={t("rivalries.new")}
                onPress={() => setChoosing(true)}
              />
              <ChallengeButton />
            </Row>
            <SyncStatus sync={sync} />
            <FixList players={toFix} />
            <WaitingChallenges />
          </Column>
        }
        ListEmptyComponent={
          <EmptyCard
            icon={Swords}
            title={t("rivalries.emptyTitle")}
            message={t("rivalries.emptyMessage")}
          />
        }
        ListFooterComponent={<RaceList />}
      />
      <OnFocus effect={refreshFromServer} />
      {isChoosing && <NewRivalrySheet onClose={() => setChoosing(false)} />}
    </Screen>
  );
}

/** Apart from the screen, because the hook renders its component a second time. */
function OnFocus({ effect }: { effect: () => void }): null {
  useFocusEffect(effect);
  return null;
}

const styles = StyleSheet.create({ header: { paddingBottom: gap.md } });
