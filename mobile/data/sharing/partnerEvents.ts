import type { SharedEvent } from "@rivalry/core/api";
import { expandAchievement, type FeedEvent } from "@rivalry/core/feed";
import { useInfiniteQuery } from "@tanstack/react-query";

import { queryClient } from "../queryClient";
import { useTracker } from "../store";
import { sendSignedIn, useIsSignedIn } from "./account";
import { calls } from "./calls";

const QUERY_NAME = "partnerEvents";

type PartnerEvents = {
  /** Newest first. */
  events: FeedEvent[];
  hasMore: boolean;
  loadMore: () => void;
  refresh: () => void;
};

/** What partners have shared. With no account or no partner it is empty, and asks for nothing. */
export function usePartnerEvents(): PartnerEvents {
  const challengeIds = useTracker(({ rivalries }) =>
    [...rivalries.values()].flatMap(({ remoteId }) => remoteId ?? []).join(),
  );
  const isEnabled = useIsSignedIn() && challengeIds !== "";
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [QUERY_NAME, challengeIds],
    queryFn: ({ pageParam }) => sendSignedIn(calls.events(pageParam)),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isEnabled,
  });

  const items = isEnabled && data ? data.pages.flatMap((page) => page.items) : [];
  const hasMore = isEnabled && hasNextPage;
  return {
    events: items.filter(({ isMine }) => !isMine).map(inFeed),
    hasMore,
    loadMore: () => void (hasMore && fetchNextPage({ cancelRefetch: false })),
    refresh: refreshPartnerEvents,
  };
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
