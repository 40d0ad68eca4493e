import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { palette } from "@/constants/theme";

import { RING_WIDTH, type RingProps } from "./ringShape";

// In a browser, the library that draws this on a phone logs an error for every ring.
export function Ring({ size, fraction, color, children }: RingProps): ReactNode {
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - RING_WIDTH) / 2,
    fill: "none",
    strokeWidth: RING_WIDTH,
  };
  return (
    <View style={[styles.centre, { width: size, height: size }]}>
      <svg
        aria-hidden
        width={size}
        height={size}
        style={{ position: "absolute", rotate: "-90deg" }}
      >
        <circle {...circle} stroke={palette.hairline} />
        <circle {...circle} stroke={color} pathLength={1} strokeDasharray={`${fraction} 1`} />
      </svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ centre: { alignItems: "center", justifyContent: "center" } });
