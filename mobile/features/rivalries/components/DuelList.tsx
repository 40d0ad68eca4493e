import type { ComparedRow, Comparison, RowFilter, RowOrder } from "@rivalry/core/rivalry";
import Swords from "lucide-react-native/icons/swords";
import { useCallback, useMemo, useRef, useState, type ReactElement, type ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { EmptyCard } from "@/components/states/StateCard";
import { Column } from "@/components/ui/layout";
import { usePageProps, type Pull } from "@/components/ui/Page";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { useFixedRows, useRowScale } from "@/components/ui/useFixedRows";
import { gap } from "@/constants/theme";
import { t } from "@/locales";

import type { TrendOf } from "../hooks/useTrends";
import { ITEM_HEIGHT_PT, listRivalryItems, type RivalryItem } from "../utils/rivalryItems";
import type { Names } from "../utils/rivalryText";
import { DuelRow } from "./DuelRow";
import { RowControls } from "./RowControls";

/** The controls, which come after the list's header. */
const STICKY_INDICES = [1];

type Props = {
  header: ReactNode;
  comparison: Comparison;
  names: Names;
  refresh: Pull;
  trendOf: TrendOf;
  isNewLead: (row: ComparedRow) => boolean;
  onOpenRow: (row: ComparedRow) => void;
};

export function DuelList({
  header,
  comparison,
  names,
  refresh,
  trendOf,
  isNewLead,
  onOpenRow,
}: Props): ReactNode {
  const [filter, setFilter] = useState<RowFilter>("all");
  const [order, setOrder] = useState<RowOrder>("game");
  const items = useMemo(
    () => listRivalryItems(comparison, filter, order),
    [comparison, filter, order],
  );
  const scale = useRowScale();
  const heightOf = useCallback(
    (item: RivalryItem) => Math.round(scale * ITEM_HEIGHT_PT[item.kind]),
    [scale],
  );
  const { listProps, onHeaderLayout, headerHeight, scrolled } = useFixedRows(items, heightOf, draw);

  // A new filter or order starts from its first row, if the old ones had been scrolled.
  const list = useRef<FlatList<RivalryItem>>(null);
  function rewinding<Value>(choose: (value: Value) => void, value: Value): void {
    choose(value);
    if (scrolled() > headerHeight())
      list.current?.scrollToOffset({ offset: headerHeight(), animated: false });
  }

  function draw(item: RivalryItem): ReactElement {
    const height = heightOf(item);
    if (item.kind === "controls") {
      return (
        <RowControls
          height={height}
          names={names}
          comparison={comparison}
          filter={filter}
          order={order}
          onFilter={(value) => rewinding(setFilter, value)}
          onOrder={(value) => rewinding(setOrder, value)}
        />
      );
    }
    if (item.kind === "bossesTitle") {
      return (
        <View style={[styles.title, { height }]}>
          <SectionTitle
            title={t("game.bosses")}
            note={t("rivalry.bossTally", comparison.bossTally)}
          />
        </View>
      );
    }
    return (
      <DuelRow
        height={height}
        row={item}
        names={names}
        trend={trendOf(item)}
        isNewLead={isNewLead(item)}
        onPress={onOpenRow}
      />
    );
  }

  return (
    <FlatList
      {...usePageProps(refresh)}
      {...listProps}
      ref={list}
      initialNumToRender={4}
      stickyHeaderIndices={STICKY_INDICES}
      ListHeaderComponent={
        <Column space="ms" onLayout={onHeaderLayout} style={styles.header}>
          {header}
        </Column>
      }
      ListFooterComponentStyle={items.length === 1 && styles.empty}
      ListFooterComponent={
        items.length === 1 ? (
          <EmptyCard
            icon={Swords}
            title={t(`rivalry.empty.${filter}.title`)}
            message={t(`rivalry.empty.${filter}.message`, names)}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: gap.xs },
  title: { justifyContent: "center" },
  empty: { paddingTop: gap.md },
});
