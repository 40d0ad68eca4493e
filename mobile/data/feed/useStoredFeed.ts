import type { FeedEvent, FeedFilter } from "@rivalry/core/feed";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { currentDatabase } from "../database";
import { useTracker } from "../store";
import { readFeedSlice } from "./readFeed";

export type StoredFeed = {
  events: FeedEvent[];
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
    queryKey: ["feed", filter, meId],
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
    events: data?.pages.flatMap((slice) => slice.events) ?? [],
    hasMore: hasNextPage,
    isReading: isFetching || (data === undefined && !isError),
    hasFailed: isError,
    loadMore: () => hasNextPage && void fetchNextPage({ cancelRefetch: false }),
    retry: () => void refetch(),
  };
}
