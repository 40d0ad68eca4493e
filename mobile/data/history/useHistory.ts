import { trendHorizon, type Range } from "@rivalry/core/history";
import type { TrackedPlayer } from "@rivalry/core/player";
import { queryOptions, useQuery, type UseQueryOptions } from "@tanstack/react-query";
import { useMemo } from "react";

import { currentDatabase } from "../database";
import { readArchive, type Archive } from "../storage/archive";
import type { History } from "./series";

type RangeArchive = { playerId: string; range: Range; archive: Archive };

/** An archive changes only when a snapshot is added, and so does the key. */
export function archiveQuery(player: TrackedPlayer, range: Range): UseQueryOptions<RangeArchive> {
  return queryOptions<RangeArchive>({
    queryKey: ["archive", player.id, player.snapshotCount, range],
    queryFn: async () => ({
      playerId: player.id,
      range,
      archive: await readArchive(currentDatabase().disk, player, trendHorizon(range, Date.now())),
    }),
    staleTime: Infinity,
  });
}

export type LoadedHistory = History & {
  /** The range that it covers, which lags behind the one asked for while that is read. */
  range: Range;
  /** The moment that ranges are measured back from. */
  now: number;
};

export type HistoryResult = {
  history: LoadedHistory | null;
  hasFailed: boolean;
  retry: () => void;
};

/** Reads only the part of a player's history that the range touches. */
export function useHistory(player: TrackedPlayer, range: Range): HistoryResult {
  const { data, isError, refetch } = useQuery({
    ...archiveQuery(player, range),
    placeholderData: (previous) => (previous?.playerId === player.id ? previous : undefined),
  });
  const { latest } = player;
  const history = useMemo(() => (data ? asOfNow(data, latest) : null), [data, latest]);
  return { history, hasFailed: isError, retry: () => void refetch() };
}

function asOfNow({ archive, range }: RangeArchive, latest: History["latest"]): LoadedHistory {
  return { archive, latest, range, now: Date.now() };
}
