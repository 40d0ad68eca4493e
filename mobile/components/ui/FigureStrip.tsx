import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { gap, palette, type Tone } from "@/constants/theme";

import { spokenAs } from "./layout";
import { Txt, type TextKind } from "./Txt";

export type StripFigure = {
  label: string;
  value: string;
  /** The value in full, where it is shown short. */
  spoken?: string;
  tone?: Tone;
  testID?: string;
};

type Props = { figures: readonly StripFigure[]; kind?: TextKind };

/** Figures side by side, split by hairlines. */
export function FigureStrip({ figures, kind = "heading" }: Props): ReactNode {
  return (
    <View style={styles.strip}>
      {figures.map(({ label, value, spoken, tone, testID }, index) => (
        <View
          key={label}
          testID={testID}
          style={[styles.cell, index > 0 && styles.divided]}
          {...spokenAs(`${label}: ${spoken ?? value}`)}
        >
          <Txt kind={kind} tone={tone} tight adjustsFontSizeToFit>
            {value}
          </Txt>
          <Txt kind="caps" tone="quiet" tight adjustsFontSizeToFit>
            {label}
          </Txt>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", marginHorizontal: -gap.sm },
  cell: { flexGrow: 1, flexShrink: 1, alignItems: "center", gap: 2, paddingHorizontal: gap.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: palette.hairline },
});
