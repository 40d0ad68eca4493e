import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { corner, gap, palette } from "@/constants/theme";

import { surfaces } from "./Card";
import { Touchable, type TouchableProps } from "./Touchable";
import { Txt } from "./Txt";

type Props = Omit<TouchableProps, "children"> & {
  /** Given where the chip is one of a set of choices. Without it, the chip is a button. */
  chosen?: boolean;
  /** Shown in place of the label. */
  text?: string;
  before?: ReactNode;
  after?: ReactNode;
};

export function Chip({ chosen, text, before, after, style, ...rest }: Props): ReactNode {
  return (
    <Touchable
      role={chosen === undefined ? "button" : "radio"}
      aria-checked={chosen}
      style={[surfaces.card, styles.chip, chosen && surfaces.chosen, style]}
      {...rest}
    >
      {before}
      <Txt
        kind="label"
        tone={chosen === false ? "quiet" : "ink"}
        tight
        adjustsFontSizeToFit
        style={styles.text}
      >
        {text ?? rest.label}
      </Txt>
      {after}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: gap.ms,
    // A sheet is of the same colour as a chip.
    borderColor: palette.hairline,
    borderRadius: corner.pill,
  },
  text: { flexShrink: 1 },
});
