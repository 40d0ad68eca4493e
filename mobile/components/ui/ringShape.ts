import type { ReactElement } from "react";

export const RING_WIDTH = 3;

export type RingProps = { size: number; fraction: number; color: string; children: ReactElement };
