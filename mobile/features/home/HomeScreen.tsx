import { router } from "expo-router";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Settings from "lucide-react-native/icons/settings";
import { useState, type ReactElement, type ReactNode } from "react";
import { FlatList, StyleSheet, type ScrollView } from "react-native";

import { Monogram } from "@/components/game/Monogram";
import { ListRow } from "@/components/ui/ListRow";
import { usePageProps } from "@/components/ui/Page";
import { RoundButton } from "@/components/ui/RoundButton";
import { Screen } from "@/components/ui/Screen";
import { Txt } from "@/components/ui/Txt";
import { useFieldsAboveKeyboard } from "@/components/ui/useFieldsAboveKeyboard";
import { gap, palette } from "@/constants/theme";
import { IsHistoryOptional } from "@/data/history/useHistory";
import { useMe, useTracker } from "@/data/store";
import { usePlayers } from "@/data/usePlayers";
import { SyncButton, useSync } from "@/features/sync";
import { t } from "@/locales";

import { HomeHeader } from "./components/HomeHeader";
import { TrackedRow } from "./components/TrackedRow";
import { listHomeItems, type HomeItem } from "./utils/homeItems";

export function HomeScreen(): ReactNode {
  const me = useMe();
  const players = usePlayers();
  const clans = useTracker((state) => state.clans);
  const [unfoldedIds, setUnfoldedIds] = useState<readonly string[]>([]);
  const items = listHomeItems({ players, clans }, me?.id, unfoldedIds);
  const sync = useSync([...players.keys()]);
  const [isTyping, setTyping] = useState(false);
  const { pageRef, onFieldsLayout } = useFieldsAboveKeyboard(isTyping);

  function renderItem({ item }: { item: HomeItem }): ReactElement {
    if (item.kind === "player") return <TrackedRow player={item.player} />;

    const { clan, foldedCount, isUnfolded } = item;
    const Chevron = isUnfolded ? ChevronUp : ChevronDown;
    return (
      <ListRow
        title={t("home.folded", { count: foldedCount })}
        detail={clan.name}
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
      <IsHistoryOptional value>
        <FlatList
          ref={(list) => void (pageRef.current = list?.getNativeScrollRef() as ScrollView | null)}
          {...usePageProps(sync)}
          data={items}
          renderItem={renderItem}
          initialNumToRender={me ? 3 : 6}
          maxToRenderPerBatch={3}
          windowSize={3}
          ListHeaderComponent={
            <HomeHeader
              me={me}
              sync={sync}
              onFieldFocus={setTyping}
              onFieldLayout={onFieldsLayout}
            />
          }
          ListEmptyComponent={
            me && (
              <Txt kind="note" tone="quiet" style={styles.hint}>
                {t("home.noOthers")}
              </Txt>
            )
          }
        />
      </IsHistoryOptional>
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { paddingTop: gap.sm } });
