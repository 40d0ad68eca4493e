import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Row } from "@/components/ui/layout";
import { Txt } from "@/components/ui/Txt";
import { useRowScale } from "@/components/ui/useRowScale";
import { gap, textStyles, type Tone } from "@/constants/theme";

export type ReadoutRow = {
  name: string;
  tone: Tone;
  value: string;
  /** Goes under the name. An empty one keeps its room, so that the chart never moves under a finger. */
  detail?: string;
};

/** What a chart says of one moment or bar. */
export type ReadoutText = { title: string; rows: readonly ReadoutRow[]; detailLines?: number };

type Props = ReadoutText & {
  /** Buttons, beside the title. */
  children: ReactNode;
};

export function Readout({ title, rows, detailLines = 1, children }: Props): ReactNode {
  return (
    <View testID="chart-readout">
      <Row space="none" style={styles.head}>
        <Txt kind="label" tight grow>
          {title}
        </Txt>
        {children}
      </Row>
      {rows.map((row) => (
        <PlayerLines key={row.name} {...row} detailLines={detailLines} />
      ))}
    </View>
  );
}

function PlayerLines(props: ReadoutRow & { detailLines: number }): ReactNode {
  const { name, tone, value, detail, detailLines } = props;
  const height = detailLines * textStyles.small.lineHeight * useRowScale();
  return (
    <View style={styles.player}>
      <Row>
        <Txt kind="label" tone={tone} tight grow>
          {name}
        </Txt>
        <Txt kind="label" tight>
          {value}
        </Txt>
      </Row>
      {detail !== undefined && (
        <Txt kind="small" tone="quiet" tight numberOfLines={detailLines} style={{ height }}>
          {detail}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { marginRight: -gap.ms },
  player: { paddingBottom: 6 },
});
