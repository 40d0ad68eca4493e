import type { ReactNode } from "react";
import { CircularProgress } from "react-native-circular-progress";

import { palette } from "@/constants/theme";

import { RING_WIDTH, type RingProps } from "./ringShape";

export function Ring({ size, fraction, color, children }: RingProps): ReactNode {
  return (
    <CircularProgress
      size={size}
      width={RING_WIDTH}
      fill={100 * fraction}
      rotation={0}
      tintColor={color}
      backgroundColor={palette.hairline}
      renderCap={() => children}
    />
  );
}
