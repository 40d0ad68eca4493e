import { lastProgressOf, type LastProgress } from "@rivalry/core/leaderboard";
import type { TrackedPlayer } from "@rivalry/core/player";
import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { readHistories } from "@/data/history/historyCache";

export type PlayerProgress = { player: TrackedPlayer; progress: LastProgress | null };

type Result = { progress: PlayerProgress[] | null; hasFailed: boolean; retry: () => void };

/** Null until every player's has been read. A new snapshot replaces it without a gap. */
export function useLastProgress(players: readonly TrackedPlayer[], enabled: boolean): Result {
  const versions =
    enabled &&
    players.map(({ id, snapshotCount, latest }) => `${id} ${snapshotCount} ${latest?.confirmedAt}`);
  const { data, isError, refetch } = useQuery({
    queryKey: ["history", "lastProgress", versions],
    queryFn: async () => {
      const found = await Promise.all(players.map((player) => readLastProgress(player)));
      return new Map(players.map(({ id }, index) => [id, found[index]]));
    },
    enabled,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
  const isRead = enabled && data && players.every(({ id }) => data.has(id));
  return {
    progress: isRead
      ? players.map((player) => ({ player, progress: data.get(player.id) ?? null }))
      : null,
    hasFailed: isError,
    retry: () => void refetch(),
  };
}

/** It nearly always lies among the newest snapshots, so the rest are read only where it does not. */
async function readLastProgress(
  player: TrackedPlayer,
  from = player.latest?.takenAt ?? -Infinity,
): Promise<LastProgress | null> {
  const history = (await readHistories([player], from)).get(player.id);
  const progress = player.stats && history ? lastProgressOf(player.stats, history) : null;
  return progress?.isFound || from === -Infinity ? progress : readLastProgress(player, -Infinity);
}
