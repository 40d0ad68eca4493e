import type { Metric } from "@rivalry/core/game";
import { arrangeRows, isUntouched, type ComparedRow } from "@rivalry/core/rivalry";
import { useState, type ReactNode } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";

import { Button } from "@/components/ui/Button";
import { FixedList } from "@/components/ui/FixedList";
import { Column } from "@/components/ui/layout";
import { usePageProps, type Pull } from "@/components/ui/Page";
import { Txt } from "@/components/ui/Txt";
import { useRowScale } from "@/components/ui/useRowScale";
import { gap } from "@/constants/theme";
import { t } from "@/locales";

import type { Contest } from "../utils/contest";
import { DuelRow } from "./DuelRow";
import { FILTER_LEADERS, RowControls, type RowChoice } from "./RowControls";
import { foldedHeight } from "./SkillTiles";

const ROW_HEIGHT_PT = 56;
/** The screen's header and the controls, which are in view whenever one of them is tapped. */
const ABOVE_ROWS_PT = 200;

type Props = {
  header: ReactNode;
  /** Null while there is nothing to compare. */
  contest: Contest | null;
  refresh: Pull;
  onOpenRow: (row: Metric) => void;
};

/** The two-column rows and their controls, under the rest of the page. */
export function DuelList({ header, contest, refresh, onOpenRow }: Props): ReactNode {
  const [choice, setChoice] = useState<RowChoice>({ kind: "skills", filter: "all", order: "game" });
  const [showsIdle, setShowsIdle] = useState(false);
  const { kind, filter } = choice;
  const { rows, foldedCount } = listedRows(contest, choice, showsIdle);

  const height = Math.round(useRowScale() * ROW_HEIGHT_PT);
  // A short list keeps a screen's height, or the controls would jump from under the finger.
  const minHeight = Math.max(
    0,
    useWindowDimensions().height - ABOVE_ROWS_PT - rows.length * height,
  );
  const foldedPt = contest ? foldedHeight(contest) : 0;

  return (
    <FixedList
      {...usePageProps(refresh)}
      items={rows}
      heightOf={() => height}
      draw={(row) =>
        contest && <DuelRow contest={contest} row={row} height={height} onPress={onOpenRow} />
      }
      foldedPt={foldedPt}
      initialNumToRender={1 + Math.ceil(foldedPt / height)}
      header={
        <Column space="ms">
          {header}
          {contest && <RowControls contest={contest} choice={choice} onChange={setChoice} />}
        </Column>
      }
      footer={
        contest && (
          <View style={{ minHeight }}>
            {foldedCount > 0 && (
              <Button
                kind="quiet"
                label={t("rivalry.gains.showIdle", { count: foldedCount })}
                onPress={() => setShowsIdle(true)}
              />
            )}
            {rows.length === 0 && filter !== "all" && (
              <Txt kind="note" tone="quiet" align="center" style={styles.empty}>
                {t(`rivalry.empty.${kind}`, { name: contest.duel[FILTER_LEADERS[filter]].name })}
              </Txt>
            )}
          </View>
        )
      }
    />
  );
}

/** Among gains, rows in which neither has gained come last, and are folded away at first. */
function listedRows(
  contest: Contest | null,
  { kind, filter, order }: RowChoice,
  showsIdle: boolean,
): { rows: ComparedRow[]; foldedCount: number } {
  const matching = arrangeRows<ComparedRow>(contest?.comparison[kind] ?? [], filter, order);
  const idle = contest?.basis === "gains" ? matching.filter(isUntouched) : [];
  const rows = [...matching.filter((row) => !idle.includes(row)), ...(showsIdle ? idle : [])];
  return { rows, foldedCount: matching.length - rows.length };
}

const styles = StyleSheet.create({ empty: { paddingTop: gap.lg } });
