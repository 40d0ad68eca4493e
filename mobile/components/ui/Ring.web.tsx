import type { ReactNode } from "react";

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
  const fromTop = `rotate(-90 ${circle.cx} ${circle.cy})`;
  return (
    <svg aria-hidden width={size} height={size}>
      <circle {...circle} stroke={palette.hairline} />
      <circle
        {...circle}
        stroke={color}
        pathLength={1}
        strokeDasharray={`${fraction} 1`}
        transform={fromTop}
      />
      {children}
    </svg>
  );
}
