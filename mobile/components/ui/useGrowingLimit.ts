import { useIsFocused } from "expo-router";
import { startTransition, useEffect, useState } from "react";

/**
 * How many of a page's items to draw: a screenful at once, and the rest in steps after it has been
 * painted, so that opening the page and the next tap both stay quick.
 */
export function useGrowingLimit(first: number, step: number, total: number): number {
  const [limit, setLimit] = useState(first);
  const [drawn, setDrawn] = useState(first);
  // A step that is under way when another screen opens would hold that one up.
  const isInFront = useIsFocused();
  if (isInFront && drawn !== limit) setDrawn(limit);
  useEffect(() => {
    if (limit >= total || !isInFront) return;
    const frame = requestAnimationFrame(() => startTransition(() => setLimit(limit + step)));
    return () => cancelAnimationFrame(frame);
  }, [limit, step, total, isInFront]);
  return drawn;
}
