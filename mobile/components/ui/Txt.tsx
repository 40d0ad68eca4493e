import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { MAX_FONT_SCALE, palette, textStyles, type Tone } from "@/constants/theme";

export type TextKind = keyof typeof textStyles;

type Props = TextProps & {
  kind?: TextKind;
  tone?: Tone;
  align?: "left" | "center" | "right";
  /** One line in a column that cannot grow, so it follows large text only part of the way. */
  tight?: boolean;
  /** Takes the free width of a row. */
  grow?: boolean;
};

export function Txt({
  kind = "body",
  tone = "ink",
  align,
  tight,
  grow,
  style,
  ...rest
}: Props): ReactNode {
  return (
    <Text
      numberOfLines={tight ? 1 : undefined}
      maxFontSizeMultiplier={tight ? MAX_FONT_SCALE.figure : MAX_FONT_SCALE.text}
      style={[kinds[kind], tones[tone], align && styles[align], grow && styles.grow, style]}
      {...rest}
    />
  );
}

const kinds = StyleSheet.create(textStyles);
const tones = StyleSheet.create(
  Object.fromEntries(Object.entries(palette).map(([tone, color]) => [tone, { color }])),
);
const styles = StyleSheet.create({
  left: { textAlign: "left" },
  center: { textAlign: "center" },
  right: { textAlign: "right" },
  grow: { flex: 1, minWidth: 0 },
});
