import type { Range } from "@rivalry/core/history";
import { useEffect, useState } from "react";

import { useTracker } from "@/data/store";
import { ignoreSaveError, transact } from "@/data/transact";

/** A chart opens on the range that was last chosen. The tap does not wait for it to be stored. */
export function useChartRange(): [Range, (range: Range) => void] {
  const [range, setRange] = useState(() => useTracker.getState().settings.chartRange);
  useEffect(() => {
    transact((draft) => {
      if (draft.settings.chartRange !== range)
        draft.settings = { ...draft.settings, chartRange: range };
    }).catch(ignoreSaveError);
  }, [range]);
  return [range, setRange];
}
