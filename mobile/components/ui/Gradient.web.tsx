import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { gradients } from "@/constants/theme";

import type { GradientProps } from "./Gradient";

// In a browser, the library that draws this on a phone measures the view and then paints it again.
export function Gradient({ kind, style, ...rest }: GradientProps): ReactNode {
  return <View style={[style, styles[kind]]} {...rest} />;
}

const towards = (side: string, colors: readonly string[]): ViewStyle =>
  ({ backgroundImage: `linear-gradient(to ${side}, ${colors.join()})` }) as ViewStyle;

const styles = StyleSheet.create({
  hero: towards("bottom right", gradients.hero),
  button: towards("bottom", gradients.button),
});
