import type { FeedFilter } from "@rivalry/core/feed";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";

import { currentDatabase, findDatabase } from "../database";
import type { StoredEvent } from "../storage/feedPages";
import { useTracker } from "../store";
import { readFeedSlice } from "./readFeed";

export type StoredFeed = {
  events: StoredEvent[];
  hasMore: boolean;
  isReading: boolean;
  hasFailed: boolean;
  loadMore: () => void;
  retry: () => void;
};

/** This phone's events, as far back as they have been asked for. It reads only while `isShown`. */
export function useStoredFeed(filter: FeedFilter, isShown: boolean): StoredFeed {
  const meId = useTracker((state) => state.settings.meId);
  const revision = useTracker((state) => state.feedRevision);
  const { data, hasNextPage, isFetching, isError, fetchNextPage, refetch } = useInfiniteQuery({
    // A restore or a deletion opens another space, and nothing of the old one may be shown.
    queryKey: ["feed", findDatabase()?.space, filter, meId],
    enabled: isShown,
    staleTime: Infinity,
    initialPageParam: Infinity,
    async queryFn({ pageParam }) {
      const { feedPages, feedRevision } = useTracker.getState();
      const unread = Math.min(pageParam, feedPages);
      return {
        feedRevision,
        ...(await readFeedSlice(currentDatabase().disk, unread, filter, meId)),
      };
    },
    getNextPageParam: ({ unreadPages }) => unreadPages || null,
  });

  // Read again to the same depth, so that the list stays where the user has scrolled to.
  const isOutdated = data !== undefined && data.pages[0]?.feedRevision !== revision;
  useEffect(() => {
    if (isShown && isOutdated && !isFetching && !isError) void refetch();
  }, [isShown, isOutdated, isFetching, isError, refetch, data]);

  return {
    events: useMemo(() => data?.pages.flatMap((slice) => slice.events) ?? [], [data]),
    hasMore: hasNextPage,
    isReading: isFetching || (data === undefined && !isError),
    hasFailed: isError,
    loadMore: () => hasNextPage && void fetchNextPage({ cancelRefetch: false }),
    retry: () => void refetch(),
  };
}
