import type { ReactElement } from "react";

export const RING_WIDTH = 3;

export type RingProps = {
  size: number;
  fraction: number;
  color: string;
  /** SVG elements. They join the ring's own drawing, which costs less than a second one. */
  children: ReactElement;
};
