import type { SharedEvent } from "@rivalry/core/api";
import { expandAchievement, type FeedEvent } from "@rivalry/core/feed";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useCallback, useMemo } from "react";

import { queryClient } from "../queryClient";
import { useTracker } from "../store";
import { sendSignedIn, useIsSignedIn } from "./account";
import { calls } from "./calls";

const QUERY_NAME = "partnerEvents";

export type PartnerEvents = {
  /** Newest first. */
  events: FeedEvent[];
  hasMore: boolean;
  loadMore: () => void;
  refresh: () => void;
};

/** What partners have shared. With no account or no partner it is empty, and asks for nothing. */
export function usePartnerEvents(): PartnerEvents {
  const partnershipIds = useTracker(({ rivalries }) =>
    [...rivalries.values()].flatMap(({ remoteId }) => remoteId ?? []).join(),
  );
  const isEnabled = useIsSignedIn() && partnershipIds !== "";
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [QUERY_NAME, partnershipIds],
    queryFn: ({ pageParam }) => sendSignedIn(calls.events(pageParam)),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isEnabled,
  });

  const pages = isEnabled ? data?.pages : undefined;
  const events = useMemo(
    () => (pages ?? []).flatMap(({ items }) => items.filter(({ isMine }) => !isMine).map(inFeed)),
    [pages],
  );
  const hasMore = isEnabled && hasNextPage;
  const loadMore = useCallback(() => {
    if (hasMore) void fetchNextPage({ cancelRefetch: false });
  }, [hasMore, fetchNextPage]);
  return { events, hasMore, loadMore, refresh: refreshPartnerEvents };
}

export function refreshPartnerEvents(): void {
  void queryClient.invalidateQueries({ queryKey: [QUERY_NAME] }, { cancelRefetch: false });
}

function inFeed(event: SharedEvent): FeedEvent {
  return {
    ...expandAchievement(event, { playerId: null, playerName: event.playerName }),
    // Ids are made by each partner's phone, so two partners' could be alike.
    id: `${event.playerName}:${event.id}`,
    occurredAt: event.occurredAt,
  };
}
