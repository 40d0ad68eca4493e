import { useMemo, useRef, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, type FlatList, type ViewToken } from "react-native";

import { PODIUM_PT, Podium } from "@/components/game/standings/Podium";
import { STANDING_ROW_PT, StandingRow } from "@/components/game/standings/StandingRow";
import { FixedList } from "@/components/ui/FixedList";
import { Column } from "@/components/ui/layout";
import { usePageProps } from "@/components/ui/Page";
import { Txt } from "@/components/ui/Txt";
import { useRowScale } from "@/components/ui/useRowScale";
import { gap } from "@/constants/theme";
import { useTracker } from "@/data/store";
import { openPlayer } from "@/features/players";
import { useIsSyncing, type Sync } from "@/features/sync";
import { t } from "@/locales";

import { useSteadyOrder } from "../hooks/useSteadyOrder";
import type { Listing } from "../utils/listing";
import { listItems, searchItems, type ListItem } from "../utils/listItems";
import { FoldRow } from "./FoldRow";
import { MyPlace } from "./MyPlace";

const VIEWABILITY = { itemVisiblePercentThreshold: 60 };

type Props = {
  listing: Listing | null;
  /** A change sorts the rows even during a sync. */
  orderKey: string;
  search: string | null;
  sync: Sync;
  isTab: boolean;
  /** The list's header. */
  children: ReactNode;
};

export function StandingList(props: Props): ReactNode {
  const { listing, orderKey, search, sync, isTab, children } = props;
  const ranked = listing?.rows ?? [];
  const meId = useTracker((state) => state.settings.meId);
  const [openFolds, setOpenFolds] = useState({ noGain: false, unranked: false, noHistory: true });
  const firstScreenful = isTab ? 8 : 6;
  const [inView, setInView] = useState({ first: 0, last: firstScreenful });
  const list = useRef<FlatList<number>>(null);

  // Nothing moves under the thumb during a sync. A new clan has no order yet, and fills in sorted.
  const isSyncing = useIsSyncing(sync.playerIds);
  const hasOrder =
    ranked.length > 0 && ranked.every(({ player }) => player.stats || player.syncState !== "ok");
  const rows = useSteadyOrder(ranked, isSyncing && hasOrder ? orderKey : undefined);
  const items = useMemo(() => {
    const podium = listing?.rows.filter(({ medal }) => medal) ?? [];
    return search === null ? listItems(podium, rows, openFolds) : searchItems(rows, search);
  }, [listing, rows, openFolds, search]);

  const scale = useRowScale();
  const heightOf = ({ kind }: ListItem): number =>
    scale * (kind === "podium" ? PODIUM_PT : STANDING_ROW_PT);
  const draw = (item: ListItem): ReactElement => {
    if (item.kind === "fold") {
      const toggle = (): void => setOpenFolds((open) => ({ ...open, [item.fold]: !item.isOpen }));
      return <FoldRow {...item} onPress={toggle} />;
    }
    if (item.kind === "row") return <StandingRow entry={item.row.toEntry()} onOpen={openPlayer} />;
    return <Podium entries={item.rows.map((row) => row.toEntry())} onOpen={openPlayer} />;
  };

  const myIndex = Math.max(
    0,
    items.findIndex((item) => item.kind === "row" && item.row.player.id === meId),
  );
  const isPinned = search === null && (myIndex < inView.first || myIndex > inView.last);
  const [onViewable] = useState(() => ({ viewableItems }: { viewableItems: ViewToken[] }) => {
    const indexes = viewableItems.map(({ index }) => index ?? 0);
    setInView({ first: Math.min(...indexes), last: Math.max(...indexes) });
  });

  return (
    <>
      <FixedList
        {...usePageProps(sync)}
        {...{ items, heightOf, draw }}
        ref={list}
        initialNumToRender={firstScreenful + 1}
        viewabilityConfig={VIEWABILITY}
        onViewableItemsChanged={onViewable}
        header={<Column style={styles.header}>{children}</Column>}
        footer={
          <Txt kind="note" tone="quiet" style={styles.footer}>
            {search && items.length === 0 ? t("leaderboard.noMatch") : ""}
          </Txt>
        }
      />
      {isPinned && listing?.myPlace && (
        <MyPlace
          text={listing.myPlace}
          isAboveTabs={isTab}
          onPress={() => list.current?.scrollToIndex({ index: myIndex, viewPosition: 0.5 })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: gap.sm },
  // Lets the last row scroll clear of my pinned place.
  footer: { minHeight: gap.xl, paddingTop: gap.sm },
});
