import { orientationOf, type Rivalry } from "@rivalry/core/rivalry";

import { useTracker } from "@/data/store";

/** Mine first, and the newest of them first. */
export function useRivalries(): Rivalry[] {
  const rivalries = useTracker((state) => state.rivalries);
  const meId = useTracker((state) => state.settings.meId);
  const weight = (rivalry: Rivalry): number => Number(orientationOf(rivalry, meId).isMine);
  return [...rivalries.values()].sort(
    (one, other) => weight(other) - weight(one) || other.createdAt - one.createdAt,
  );
}
