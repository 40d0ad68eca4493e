import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import type { ViewProps } from "react-native";

import { gradients } from "@/constants/theme";

export type GradientProps = ViewProps & { kind: keyof typeof gradients };

const DIRECTIONS = {
  hero: { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } },
  button: { start: { x: 0, y: 0 }, end: { x: 0, y: 1 } },
};

export function Gradient({ kind, ...rest }: GradientProps): ReactNode {
  return <LinearGradient colors={gradients[kind]} {...DIRECTIONS[kind]} {...rest} />;
}
