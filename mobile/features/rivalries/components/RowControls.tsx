import {
  ROW_FILTERS,
  ROW_ORDERS,
  type Comparison,
  type RowFilter,
  type RowOrder,
} from "@rivalry/core/rivalry";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Row } from "@/components/ui/layout";
import { Segments } from "@/components/ui/Segments";
import { Touchable } from "@/components/ui/Touchable";
import { Txt } from "@/components/ui/Txt";
import { gap, palette } from "@/constants/theme";
import { t } from "@/locales";

import type { Names } from "../utils/rivalryText";

type Props = {
  height: number;
  names: Names;
  comparison: Comparison;
  filter: RowFilter;
  order: RowOrder;
  onFilter: (filter: RowFilter) => void;
  onOrder: (order: RowOrder) => void;
};

/** Stays at the top while the rows scroll, with each player's name over their column. */
export function RowControls({
  height,
  names,
  comparison,
  filter,
  order,
  onFilter,
  onOrder,
}: Props): ReactNode {
  const segments = ROW_FILTERS.map((value) => {
    const counted = value === "all" ? "total" : value;
    const count = comparison.skillTally[counted] + comparison.bossTally[counted];
    return { value, count, label: t(`rivalry.filters.${value}`), testID: `filter-${value}` };
  });
  const nextOrder = ROW_ORDERS[ROW_ORDERS.indexOf(order) + 1] ?? ROW_ORDERS[0];
  const orderName = t(`rivalry.orders.${order}`);
  return (
    <View style={[styles.controls, { height }]}>
      <Segments
        label={t("rivalry.filter")}
        segments={segments}
        value={filter}
        onChange={onFilter}
      />
      <Row space="xs">
        <Txt kind="small" tone="gold" tight grow>
          {names.me}
        </Txt>
        <Touchable
          testID="row-order"
          label={t("rivalry.orderSpoken", {
            order: orderName,
            next: t(`rivalry.orders.${nextOrder}`),
          })}
          onPress={() => onOrder(nextOrder)}
          style={styles.order}
        >
          <ArrowUpDown color={palette.quiet} size={14} />
          <Txt kind="small" tight>
            {orderName}
          </Txt>
        </Touchable>
        <Txt kind="small" tone="rival" align="right" tight grow>
          {names.rival}
        </Txt>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: "flex-end", backgroundColor: palette.page },
  order: { flexDirection: "row", alignItems: "center", gap: gap.xs },
});
