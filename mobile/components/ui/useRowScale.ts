import { useWindowDimensions } from "react-native";

import { MAX_FONT_SCALE } from "@/constants/theme";

/** How much taller than designed a row of tight text must be, at the user's text size. */
export function useRowScale(): number {
  return Math.min(MAX_FONT_SCALE.figure, Math.max(1, useWindowDimensions().fontScale));
}
