import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { gap } from "@/constants/theme";

import { Row } from "./layout";
import { Txt } from "./Txt";

export function SectionTitle({ title, note }: { title: string; note?: string }): ReactNode {
  return (
    <Row style={styles.row}>
      <Txt kind="figure" role="heading" aria-level={2} grow>
        {title}
      </Txt>
      {note ? (
        <Txt kind="small" tone="quiet" tight>
          {note}
        </Txt>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: gap.sm } });
