import type { TrackedPlayer } from "@rivalry/core/player";
import {
  compareStats,
  orientationOf,
  type Comparison,
  type Rivalry,
  type Side,
} from "@rivalry/core/rivalry";

import { usePlayer, useTracker } from "@/data/store";

/** A rivalry's players as they are shown. Unless it `isMine`, "me" is only the one on the left. */
export type Duel = Record<Side, TrackedPlayer> & {
  isMine: boolean;
  isMirrored: boolean;
  /** Their newest stats, compared. */
  totals: Comparison;
};

export function useDuel(rivalry: Rivalry | undefined): Duel | null {
  const meId = useTracker((state) => state.settings.meId);
  const first = usePlayer(rivalry?.meId);
  const second = usePlayer(rivalry?.rivalId);
  if (!first || !second) return null;

  const orientation = orientationOf({ meId: first.id, rivalId: second.id }, meId);
  const [me, rival] = orientation.isMirrored ? [second, first] : [first, second];
  return { ...orientation, me, rival, totals: compareStats(me.stats, rival.stats) };
}
