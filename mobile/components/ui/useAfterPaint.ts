import { startTransition, useEffect, useState } from "react";

import { nextPaint } from "@/lib/nextPaint";

/**
 * Follows a value once the frame that shows its change has been painted. React's deferred values
 * start before that, so one slow component would still hold the frame up.
 */
export function useAfterPaint<Value>(value: Value, initial: Value): Value {
  const [painted, setPainted] = useState(() => initial);
  useEffect(() => {
    let isCurrent = true;
    void nextPaint().then(() => isCurrent && startTransition(() => setPainted(() => value)));
    return () => void (isCurrent = false);
  }, [value]);
  return painted;
}
