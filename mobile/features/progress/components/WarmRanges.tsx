import { RANGES } from "@rivalry/core/history";
import type { TrackedPlayer } from "@rivalry/core/player";
import { useQueries } from "@tanstack/react-query";
import { memo, useEffect, useState } from "react";

import { archiveQuery } from "@/data/history/useHistory";

const AFTER_OPENING_MS = 500;

/** Reads the other ranges once the chart is up, so that a change of range does not wait for storage. */
export const WarmRanges = memo(function WarmRanges({ player }: { player: TrackedPlayer }): null {
  const [enabled, setEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setEnabled(true), AFTER_OPENING_MS);
    return () => clearTimeout(timer);
  }, []);
  useQueries({
    queries: RANGES.map((range) => ({
      ...archiveQuery(player, range),
      enabled,
      notifyOnChangeProps: [],
    })),
  });
  return null;
});
