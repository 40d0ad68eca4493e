import {
  OVERALL_METRIC,
  metricName,
  metricsOf,
  slugOf,
  type Stats,
  Metric,
} from "@rivalry/core/game";
import { useState, type ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";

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
  onChoose: (row: Metric) => void;
  onClose: () => void;
};

export function RowPickerSheet({ readings, forGains, onChoose, onClose }: Props): ReactNode {
  const [search, setSearch] = useState("");
  const [firstReadings] = useState(readings);
  const skills = metricsOf("skill", firstReadings);
  const rows = forGains
    ? [OVERALL_METRIC, ...skills]
    : [...skills, ...metricsOf("boss", firstReadings)];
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
            title={metricName(item)}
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
