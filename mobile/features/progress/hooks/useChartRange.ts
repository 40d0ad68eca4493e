import type { Range } from "@rivalry/core/history";
import { useState } from "react";

import { useTracker } from "@/data/store";
import { ignoreSaveError, transact } from "@/data/transact";

/** A chart opens on the range that was last chosen. The tap does not wait for it to be stored. */
export function useChartRange(first?: Range): [Range, (range: Range) => void] {
  const [range, setRange] = useState(first ?? lastChosenRange);
  const choose = (chosen: Range): void => {
    setRange(chosen);
    transact(({ settings }) => void (settings.chartRange = chosen)).catch(ignoreSaveError);
  };
  return [range, choose];
}

function lastChosenRange(): Range {
  return useTracker.getState().settings.chartRange;
}
