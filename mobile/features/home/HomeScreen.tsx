import { router } from "expo-router";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Settings from "lucide-react-native/icons/settings";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";

import { Monogram } from "@/components/game/Monogram";
import { ListRow } from "@/components/ui/ListRow";
import { usePageProps } from "@/components/ui/Page";
import { RoundButton } from "@/components/ui/RoundButton";
import { Screen } from "@/components/ui/Screen";
import { Txt } from "@/components/ui/Txt";
import { gap, palette } from "@/constants/theme";
import { useMe, useTracker } from "@/data/store";
import { PlayerRow, openPlayer } from "@/features/players";
import { SyncButton, useSync } from "@/features/sync";
import { t } from "@/locales";

import { HomeHeader } from "./components/HomeHeader";
import { listHomeItems, type HomeItem } from "./utils/homeItems";

export function HomeScreen(): ReactNode {
  const me = useMe();
  const players = useTracker((state) => state.players);
  const clans = useTracker((state) => state.clans);
  const [unfoldedIds, setUnfoldedIds] = useState<readonly string[]>([]);
  const items = useMemo(
    () => listHomeItems({ players, clans }, me?.id, unfoldedIds),
    [players, clans, me?.id, unfoldedIds],
  );
  const sync = useSync([...players.keys()]);

  function renderItem({ item }: { item: HomeItem }): ReactElement {
    if (item.kind === "player") return <PlayerRow player={item.player} onPress={openPlayer} />;

    const { clan, foldedCount, isUnfolded } = item;
    const Chevron = isUnfolded ? ChevronUp : ChevronDown;
    return (
      <ListRow
        title={clan.name}
        detail={t("home.folded", { count: foldedCount })}
        aria-expanded={isUnfolded}
        before={<Monogram name={clan.name} tone="gold" />}
        after={<Chevron color={palette.quiet} size={18} />}
        onPress={() =>
          setUnfoldedIds(
            isUnfolded ? unfoldedIds.filter((id) => id !== clan.id) : [...unfoldedIds, clan.id],
          )
        }
      />
    );
  }

  return (
    <Screen
      isTab
      title={t("tabs.index")}
      actions={
        <>
          <SyncButton sync={sync} />
          <RoundButton
            icon={Settings}
            label={t("home.settings")}
            onPress={() => router.navigate("/settings")}
          />
        </>
      }
    >
      <FlatList
        {...usePageProps(sync)}
        data={items}
        renderItem={renderItem}
        initialNumToRender={8}
        maxToRenderPerBatch={6}
        windowSize={5}
        ListHeaderComponent={
          <HomeHeader me={me} otherCount={players.size - (me ? 1 : 0)} sync={sync} />
        }
        ListEmptyComponent={
          me && (
            <Txt kind="note" tone="quiet" style={styles.hint}>
              {t("home.noOthers")}
            </Txt>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { paddingTop: gap.sm } });
