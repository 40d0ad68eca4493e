import { startTransition, useEffect, useState } from "react";

import { afterPaint } from "@/lib/nextPaint";

/**
 * Follows a value once the frame that shows its change has been painted. React's deferred values
 * start before that, so one slow component would still hold the frame up.
 */
export function useAfterPaint<Value>(value: Value, initial: Value): Value {
  const [painted, setPainted] = useState(() => initial);
  useEffect(() => afterPaint(() => startTransition(() => setPainted(() => value))), [value]);
  return painted;
}
