import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { corner, gap, palette } from "@/constants/theme";

import { Gradient } from "./Gradient";

export function Card({ style, ...rest }: ViewProps): ReactNode {
  return <View style={[surfaces.card, styles.padded, style]} {...rest} />;
}

/** The one card of a screen that leads it. */
export function Hero({ style, ...rest }: ViewProps): ReactNode {
  return <Gradient kind="hero" style={[styles.hero, styles.padded, style]} {...rest} />;
}

export const surfaces = StyleSheet.create({
  card: {
    backgroundColor: palette.card,
    borderColor: palette.raised,
    borderWidth: 1,
    borderRadius: corner.card,
  },
  chosen: { backgroundColor: palette.goldWash, borderColor: palette.gold },
  /** A line under a row of a list. */
  ruled: { borderBottomColor: palette.raised, borderBottomWidth: 1 },
});

const styles = StyleSheet.create({
  padded: { padding: gap.md, gap: gap.ms },
  hero: {
    borderRadius: corner.hero,
    borderWidth: 1,
    borderColor: palette.goldEdge,
    overflow: "hidden",
  },
});
