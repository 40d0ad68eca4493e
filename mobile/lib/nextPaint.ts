/** Resolves once what has been rendered so far is on the screen. */
export function nextPaint(): Promise<void> {
  // A frame's callbacks run before it is painted, so this waits for the one after.
  return new Promise((resolve) =>
    requestAnimationFrame(() => requestAnimationFrame(() => resolve())),
  );
}
