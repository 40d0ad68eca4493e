import { isMyEvent, type FeedEvent, type FeedFilter } from "@rivalry/core/feed";

import type { Disk } from "../storage/disk";
import { findFeedPages, readFeedPages } from "../storage/feedPages";

/** More than a screenful. */
const EVENTS_PER_SLICE = 15;

export type FeedSlice = {
  /** The newest first. */
  events: FeedEvent[];
  /** Pages below this number are still unread. */
  unreadPages: number;
};

/** Reads back from the page below `unreadPages`. */
export async function readFeedSlice(
  disk: Disk,
  unreadPages: number,
  filter: FeedFilter,
  meId: string | null,
): Promise<FeedSlice> {
  const isAll = filter === "everyone";
  const unread = isAll
    ? Array.from({ length: unreadPages }, (_, page) => page)
    : await findFeedPages(disk, meId === null ? 0 : unreadPages, [meId ?? ""]);
  const events: FeedEvent[] = [];
  for (let count = 1; unread.length > 0 && events.length < EVENTS_PER_SLICE; count++) {
    const read = (await readFeedPages(disk, unread.splice(-count))).flatMap((page) => page.events);
    events.push(...read.filter((event) => isAll || isMyEvent(event, meId)).reverse());
  }
  return { events, unreadPages: (unread.at(-1) ?? -1) + 1 };
}
