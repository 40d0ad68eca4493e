import { MAX_LEVEL, xpForLevel } from "@rivalry/core/game";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { surfaces } from "@/components/ui/Card";
import { Column, Row, spokenAs } from "@/components/ui/layout";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Txt } from "@/components/ui/Txt";
import { useGrowingLimit } from "@/components/ui/useGrowingLimit";
import { gap } from "@/constants/theme";
import { t } from "@/locales";
import { exact } from "@/locales/format";

export function LevelTable({ myLevel }: { myLevel: number | null }): ReactNode {
  const length = Math.min(MAX_LEVEL, useGrowingLimit(3, 24, MAX_LEVEL));
  return (
    <Column space="none">
      <SectionTitle title={t("guide.table")} />
      <Row aria-hidden style={[styles.row, surfaces.ruled]}>
        <Txt kind="caps" tone="quiet" tight style={styles.level}>
          {t("guide.columns.level")}
        </Txt>
        {(["total", "step"] as const).map((column) => (
          <Txt key={column} kind="caps" tone="quiet" align="right" tight grow>
            {t(`guide.columns.${column}`)}
          </Txt>
        ))}
      </Row>
      {Array.from({ length }, (_, i) => (
        <LevelRow key={i} level={i + 1} isMine={i + 1 === myLevel} />
      ))}
    </Column>
  );
}

type RowProps = { level: number; isMine: boolean };

function LevelRow({ level, isMine }: RowProps): ReactNode {
  const xp = exact(xpForLevel(level));
  return (
    <Row
      style={[styles.row, surfaces.ruled, isMine && surfaces.chosen]}
      {...spokenAs(t(isMine ? "guide.myRowSpoken" : "guide.rowSpoken", { level, xp }))}
    >
      <Txt kind="label" tone={isMine ? "gold" : "ink"} tight style={styles.level}>
        {level}
      </Txt>
      <Txt kind="note" align="right" tight grow>
        {xp}
      </Txt>
      <Txt kind="note" tone="quiet" align="right" tight grow>
        {exact(level < MAX_LEVEL ? xpForLevel(level + 1) - xpForLevel(level) : null)}
      </Txt>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { padding: gap.sm }, level: { width: 52 } });
