import { OVERALL, bossKeysOf, skillKeysOf, slugOf, type Stats } from "@rivalry/core/game";
import type { RowRef } from "@rivalry/core/history";
import { useMemo, useState, type ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { rowName } from "@/components/game/labels";
import { RowIcon } from "@/components/game/SkillIcon";
import { Field } from "@/components/ui/Field";
import { ListRow } from "@/components/ui/ListRow";
import { SHEET_LIST_PROPS, Sheet } from "@/components/ui/Sheet";
import { Txt } from "@/components/ui/Txt";
import { gap } from "@/constants/theme";
import { t } from "@/locales";

type Props = {
  /** Everyone's stats, so that rows which the app does not know yet are offered too. */
  readings: readonly (Stats | null)[];
  forGains: boolean;
  onChoose: (row: RowRef) => void;
  onClose: () => void;
};

export function RowPickerSheet({ readings, forGains, onChoose, onClose }: Props): ReactNode {
  const [search, setSearch] = useState("");
  const [firstReadings] = useState(readings);
  const rows = useMemo(() => {
    const skills = [...(forGains ? [OVERALL] : []), ...skillKeysOf(firstReadings)].map(
      (key): RowRef => ({ kind: "skill", key }),
    );
    return [
      ...skills,
      ...(forGains ? [] : bossKeysOf(firstReadings)).map((key): RowRef => ({ kind: "boss", key })),
    ];
  }, [firstReadings, forGains]);
  const letters = (text: string): string => slugOf(text).replace(/-/g, "");

  return (
    <Sheet holdsList title={t(forGains ? "board.pickSkill" : "board.pickRow")} onClose={onClose}>
      <View style={styles.search}>
        <Field
          hideLabel
          testID="row-search"
          label={t("board.search")}
          placeholder={t("board.search")}
          returnKeyType="search"
          value={search}
          onChangeText={setSearch}
        />
      </View>
      <FlatList
        data={rows.filter(({ key }) => letters(key).includes(letters(search)))}
        keyExtractor={({ kind, key }) => kind + key}
        {...SHEET_LIST_PROPS}
        style={styles.list}
        ListEmptyComponent={<Txt tone="quiet">{t("board.noMatch")}</Txt>}
        renderItem={({ item }) => (
          <ListRow
            testID={`rank-by-${slugOf(item.key)}`}
            title={rowName(item)}
            before={<RowIcon row={item} />}
            after={false}
            onPress={() => onChoose(item)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: gap.md, paddingVertical: gap.sm },
  // A fixed height, so that the field stays put as the matches dwindle.
  list: { height: 480, flexShrink: 1 },
});
