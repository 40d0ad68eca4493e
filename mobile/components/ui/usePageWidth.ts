import { useWindowDimensions } from "react-native";

import { MAX_COLUMN_PT, gap } from "@/constants/theme";

/** The width between a page's margins, known without waiting a frame for a layout. */
export function usePageWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_COLUMN_PT) - 2 * gap.md;
}
