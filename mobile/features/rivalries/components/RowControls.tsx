import { ROW_FILTERS, ROW_ORDERS, type RowFilter, type RowOrder } from "@rivalry/core/rivalry";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Column, Row } from "@/components/ui/layout";
import { Segments } from "@/components/ui/Segments";
import { Touchable } from "@/components/ui/Touchable";
import { Txt } from "@/components/ui/Txt";
import { gap, palette } from "@/constants/theme";
import { gainsWeekText } from "@/features/scores";
import { t } from "@/locales";

import type { Contest } from "../utils/contest";
import { SideName } from "./ScoreLine";

const ROW_KINDS = ["skills", "bosses"] as const;
export const FILTER_LEADERS = { winning: "me", losing: "rival" } as const;

export type RowChoice = { kind: (typeof ROW_KINDS)[number]; filter: RowFilter; order: RowOrder };

type Props = { contest: Contest; choice: RowChoice; onChange: (choice: RowChoice) => void };

/** Which rows to list, with each player's name over their column. */
export function RowControls({ contest, choice, onChange }: Props): ReactNode {
  const { duel, basis, comparison, gains } = contest;
  const tally = choice.kind === "skills" ? comparison.skillTally : comparison.bossTally;
  const kinds = ROW_KINDS.map((value) => ({
    value,
    label: t(`game.${value}`),
    testID: `rows-${value}`,
  }));
  const filters = ROW_FILTERS.map((value) => ({
    value,
    label:
      duel.isMine || value === "all"
        ? t(`rivalry.filters.${value}`)
        : duel[FILTER_LEADERS[value]].name,
    count: tally[value === "all" ? "total" : value],
    testID: `filter-${value}`,
  }));
  const nextOrder = ROW_ORDERS[ROW_ORDERS.indexOf(choice.order) + 1] ?? ROW_ORDERS[0];
  const order = t(`rivalry.orders.${choice.order}`);
  return (
    <Column style={styles.controls}>
      <Segments
        label={t("rivalry.rows")}
        segments={kinds}
        value={choice.kind}
        onChange={(kind) => onChange({ ...choice, kind })}
      />
      <Segments
        label={t("rivalry.filter")}
        segments={filters}
        value={choice.filter}
        onChange={(filter) => onChange({ ...choice, filter })}
      />
      <Row space="xs">
        <SideName duel={duel} side="me" grow />
        <Touchable
          testID="row-order"
          label={t("rivalry.orderSpoken", { order, next: t(`rivalry.orders.${nextOrder}`) })}
          onPress={() => onChange({ ...choice, order: nextOrder })}
          style={styles.order}
        >
          <ArrowUpDown color={palette.quiet} size={14} />
          <Txt kind="small" tight>
            {order}
          </Txt>
        </Touchable>
        <SideName duel={duel} side="rival" grow />
      </Row>
      {basis === "totals" && gains && (
        <Txt kind="tiny" tone="quiet" align="center" style={styles.dates}>
          {t("rivalry.trend.covered", { when: gainsWeekText(gains) })}
        </Txt>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  dates: { marginTop: -gap.ms, pointerEvents: "none" },
  controls: { gap: 6 },
  order: { flexDirection: "row", alignItems: "center", gap: gap.xs },
});
