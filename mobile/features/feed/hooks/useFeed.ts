import {
  feedRows,
  withPlayers,
  withoutKnown,
  type FeedEvent,
  type FeedFilter,
  type FeedRow,
} from "@rivalry/core/feed";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { useShallow } from "zustand/react/shallow";

import { useStoredFeed, type StoredFeed } from "@/data/feed/useStoredFeed";
import { usePartnerEvents } from "@/data/sharing/partnerEvents";
import { useTracker } from "@/data/store";

/** A list shorter than this cannot be scrolled to ask for more. */
const SCREENFUL = 15;

export type Feed = Omit<StoredFeed, "events"> & { rows: FeedRow[]; refreshPartners: () => void };

export function useFeed(filter: FeedFilter): Feed {
  const isShown = useIsFocused();
  const { events, ...stored } = useStoredFeed(filter, isShown);
  const partners = usePartnerEvents();
  const isEveryone = filter === "everyone";
  const rows = useRows(events, stored.hasMore, isEveryone ? partners.events : []);

  const needsMore = isShown && rows.length < SCREENFUL && !stored.isReading && !stored.hasFailed;
  useEffect(() => {
    if (needsMore) stored.loadMore();
  });

  return {
    ...stored,
    rows,
    loadMore() {
      if (!stored.hasFailed) stored.loadMore();
      if (isEveryone && partners.hasMore) partners.loadMore();
    },
    refreshPartners: partners.refresh,
  };
}

function useRows(
  stored: readonly FeedEvent[],
  hasOlder: boolean,
  shared: readonly FeedEvent[],
): FeedRow[] {
  // Names alone, or each reply of a sync would draw the feed again.
  const names = useTracker(
    useShallow(({ players }) => new Map([...players].map(([id, { name }]) => [id, name]))),
  );
  const present = ({ id }: { id: string }): { id: string; name: string } | undefined => {
    const name = names.get(id);
    return name === undefined ? undefined : { id, name };
  };
  const own = stored.flatMap((event) => withPlayers(event, present) ?? []);
  // A partner's older events wait until ours have been read as far back, to keep the order.
  const readBackTo = hasOlder ? (stored.at(-1)?.occurredAt ?? Infinity) : -Infinity;
  const others = withoutKnown(shared, [...own, ...stored]);
  return feedRows([...own, ...others.filter((event) => event.occurredAt >= readBackTo)]);
}
