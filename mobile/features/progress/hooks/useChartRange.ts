import type { Range } from "@rivalry/core/history";
import { useDeferredValue, useEffect, useState } from "react";

import { useTracker } from "@/data/store";
import { ignoreSaveError, transact } from "@/data/transact";

/** A chart opens on the range that was last chosen, which is stored only once it has been drawn. */
export function useChartRange(linked?: Range): [Range, (range: Range) => void] {
  const [first] = useState(linked ?? lastChosenRange);
  const [chosen, choose] = useState<Range>();
  const drawn = useDeferredValue(chosen);
  useEffect(() => {
    if (drawn)
      transact(({ settings }) => void (settings.chartRange = drawn)).catch(ignoreSaveError);
  }, [drawn]);
  return [chosen ?? first, choose];
}

function lastChosenRange(): Range {
  return useTracker.getState().settings.chartRange;
}
