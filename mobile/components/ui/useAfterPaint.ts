import { startTransition, useEffect, useState } from "react";

/**
 * Follows a value once the frame that shows its change has been painted. React's deferred values
 * start before that, so one slow component would still hold the frame up.
 */
export function useAfterPaint<Value>(value: Value, initial: Value): Value {
  const [painted, setPainted] = useState(() => initial);
  useEffect(() => {
    const follow = (): void => startTransition(() => setPainted(() => value));
    // A frame's callbacks run before it is painted, so this waits for the one after.
    let frame = requestAnimationFrame(() => (frame = requestAnimationFrame(follow)));
    return () => cancelAnimationFrame(frame);
  }, [value]);
  return painted;
}
