import type { Standing } from "@rivalry/core/clan";
import { nameKeyOf } from "@rivalry/core/game";
import type { Metric } from "@rivalry/core/game";
import { useCallback, useMemo, useRef, useState, type ReactElement, type ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { Field } from "@/components/ui/Field";
import { Column } from "@/components/ui/layout";
import { usePageProps, type Pull } from "@/components/ui/Page";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Txt } from "@/components/ui/Txt";
import { useFixedRows, useRowScale } from "@/components/ui/useFixedRows";
import { gap } from "@/constants/theme";
import { useTracker } from "@/data/store";
import { t } from "@/locales";

import type { Board } from "../hooks/useLeaderboard";
import { useSteadyOrder } from "../hooks/useSteadyOrder";
import { describeMyPlace, measureName } from "../utils/measureText";
import { LeaderboardHeader } from "./LeaderboardHeader";
import { MeasurePicker } from "./MeasurePicker";
import { MyPlace } from "./MyPlace";
import { RowPickerSheet } from "./RowPickerSheet";
import { StandingRow } from "./StandingRow";

const ROW_PT = 58;
const SEARCH_FIELD_PT = 64;
/** A shorter list is quicker to read than to search. */
const MIN_SEARCHED_PLAYERS = 8;

/** On a gains board, it stands above the members who have too little history. */
const APART = "apart";
type Item = Standing | typeof APART;

type Props = {
  board: Board;
  /** Names whose board this is. A change sorts the rows even during a sync. */
  scope: string;
  /** What the screen shows above the board. */
  header: ReactNode;
  refresh: Pull;
  isTab?: boolean;
};

export function Leaderboard({ board, scope, header, refresh, isTab = false }: Props): ReactNode {
  const { standings, measure, setMeasure, gains } = board;
  const meId = useTracker((state) => state.settings.meId);
  const [search, setSearch] = useState("");
  const [isPicking, setPicking] = useState(false);
  const { rows, isSyncing, touchProps } = useSteadyOrder(standings, scope + measureName(measure));
  const isGain = measure.kind === "gain";
  const items = useMemo(() => listItems(rows, search, isGain), [rows, search, isGain]);

  const height = Math.round(ROW_PT * useRowScale());
  const { listProps, onHeaderLayout, headerHeight } = useFixedRows(
    items,
    useCallback(() => height, [height]),
    draw,
  );
  const list = useRef<FlatList<Item>>(null);
  const pickRow = useCallback(() => setPicking(true), []);
  const mine = standings.find(({ player }) => player.id === meId);

  function chooseRow(row: Metric): void {
    setPicking(false);
    setMeasure(
      board.chosen.kind === "gain" && row.kind === "skill"
        ? { ...board.chosen, key: row.key }
        : row,
    );
  }

  function scrollToMe(): void {
    setSearch("");
    const index = listItems(rows, "", isGain).findIndex((item) => item === mine);
    list.current?.scrollToOffset({ offset: headerHeight() + (index - 3) * height });
  }

  function draw(item: Item): ReactElement {
    if (item === APART) {
      return (
        <View style={[styles.apart, { height }]}>
          <SectionTitle title={t("board.notEnough")} />
        </View>
      );
    }
    const { id } = item.player;
    return (
      <StandingRow
        standing={item}
        measure={measure}
        gain={gains?.get(id)}
        isMe={id === meId}
        height={height}
      />
    );
  }

  return (
    <>
      <FlatList
        {...usePageProps(refresh)}
        {...listProps}
        {...touchProps}
        ref={list}
        initialNumToRender={6}
        ListHeaderComponent={
          <Column space="ms" onLayout={onHeaderLayout} style={styles.header}>
            {header}
            <MeasurePicker
              measure={board.chosen}
              isLoading={board.isLoading}
              onChange={setMeasure}
              onPickRow={pickRow}
            />
            <LeaderboardHeader board={board} isSyncing={isSyncing} />
            {(standings.length >= MIN_SEARCHED_PLAYERS || search !== "") && (
              <Field
                hideLabel
                testID="board-search"
                label={t("board.findPlayer")}
                placeholder={t("board.findPlayer")}
                returnKeyType="search"
                clearButtonMode="while-editing"
                value={search}
                onChangeText={setSearch}
                // To the top, so that the matches show above the keyboard.
                onFocus={() =>
                  list.current?.scrollToOffset({ offset: headerHeight() - SEARCH_FIELD_PT })
                }
              />
            )}
          </Column>
        }
        ListFooterComponent={
          search === "" ? null : (
            <Txt kind="note" tone="quiet" style={styles.roomToScroll}>
              {items.length === 0 ? t("board.noMatch") : ""}
            </Txt>
          )
        }
      />
      {mine && (
        <MyPlace
          text={describeMyPlace(standings, mine, measure)}
          isAboveTabs={isTab}
          onPress={scrollToMe}
        />
      )}
      {isPicking && (
        <RowPickerSheet
          readings={standings.map(({ player }) => player.stats)}
          forGains={board.chosen.kind === "gain"}
          onChoose={chooseRow}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

function listItems(rows: readonly Standing[], search: string, setsApart: boolean): Item[] {
  const wanted = nameKeyOf(search);
  const matches = rows.filter(({ player }) => player.nameKey.includes(wanted));
  const unplaced = setsApart ? matches.filter(({ place }) => place === null) : [];
  return unplaced.length > 0
    ? [...matches.filter(({ place }) => place !== null), APART, ...unplaced]
    : matches;
}

const styles = StyleSheet.create({
  header: { paddingBottom: gap.xs },
  apart: { justifyContent: "center" },
  roomToScroll: { height: 600, paddingTop: gap.md },
});
