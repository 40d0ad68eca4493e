/** Resolves once what has been rendered so far is on the screen. */
export function nextPaint(): Promise<void> {
  // A frame's callbacks run before it is painted, so this waits for the one after.
  return new Promise((resolve) =>
    requestAnimationFrame(() => requestAnimationFrame(() => resolve())),
  );
}

/** Does `work` after the next paint, unless the function that it returns has been called by then. */
export function afterPaint(work: () => void): () => void {
  let isWanted = true;
  void nextPaint().then(() => isWanted && work());
  return () => void (isWanted = false);
}
