import type { Range } from "@rivalry/core/history";
import { useState } from "react";

import { currentSession, perSession } from "@/data/session";

const lastChoice = perSession<{ range: Range }>(() => ({ range: "7d" }));

function remember(range: Range): void {
  lastChoice(currentSession()).range = range;
}

/** A chart opens on the range that was last chosen, for as long as the app stays open. */
export function useChartRange(): [Range, (range: Range) => void] {
  const [range, setRange] = useState(() => lastChoice(currentSession()).range);
  return [
    range,
    (chosen) => {
      remember(chosen);
      setRange(chosen);
    },
  ];
}
