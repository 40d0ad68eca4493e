import type { Leaderboard } from "@rivalry/core/leaderboard";
import type { TrackedPlayer } from "@rivalry/core/player";
import { useState } from "react";

import { useHistories } from "@/data/history/useHistory";

/** Enough players, as a rule, to tell the places moved in the first screenful. */
const TOP_COUNT = 24;

/** Everyone's histories. Until they have been read, totals get those of the first ranking's top. */
export function useTopFirst(
  players: readonly TrackedPlayer[],
  totals: Leaderboard | null,
  from: number,
): ReturnType<typeof useHistories> {
  const [topIds] = useState(() => totals?.rows.slice(0, TOP_COUNT).map(({ player }) => player.id));
  const top = useHistories(
    players.filter(({ id }) => topIds?.includes(id)),
    from,
  );
  const all = useHistories(players, from, top.histories !== null || top.hasFailed);
  return totals && !all.histories ? { ...all, histories: top.histories } : all;
}
