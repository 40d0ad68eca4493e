import type { ReactNode } from "react";

import { useGrowingLimit } from "./useGrowingLimit";

/** Holds back what a screen can open without, until its first frame has been shown. */
export function AfterPaint({ children }: { children: ReactNode }): ReactNode {
  return useGrowingLimit(0, 1, 1) > 0 && children;
}
