import { CONTEST_TYPES, isMyEvent, type FeedEvent, type FeedFilter } from "@rivalry/core/feed";

import { storageKeys } from "@/constants/storageKeys";

import type { Disk } from "../storage/disk";
import { decodeFeedPage, type StoredEvent } from "../storage/feedPages";

/** More than a screenful. */
const EVENTS_PER_SLICE = 15;
/** Where few events are mine, a slice ends early, so that those found so far are shown. */
const PAGES_PER_READ = [1, 2, 4, 8, 16, 32];

export type FeedSlice = {
  /** The newest first. */
  events: StoredEvent[];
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
  const marks = meId === null ? CONTEST_TYPES : [meId, ...CONTEST_TYPES];
  const isAll = filter === "everyone";
  const events: StoredEvent[] = [];
  for (const most of PAGES_PER_READ) {
    const length = Math.min(most, unreadPages);
    const keys = Array.from({ length }, (_, i) => storageKeys.feed(unreadPages - 1 - i));
    const texts = await disk.readText(keys);
    for (const [i, key] of keys.entries()) {
      unreadPages--;
      const text = texts[i] ?? null;
      // Searching a page's text is far quicker than decoding it.
      if (!isAll && !marks.some((mark) => text?.includes(mark))) continue;

      const page = (await disk.decode(key, text, decodeFeedPage)) ?? [];
      events.push(...page.filter((event) => isAll || isMyEvent(event, meId)).reverse());
      if (events.length >= EVENTS_PER_SLICE) return { events, unreadPages };
    }
  }
  return { events, unreadPages };
}

/** Under the players' present names, and without the events of those who are gone. */
export function withPresentNames(
  events: readonly StoredEvent[],
  namesById: ReadonlyMap<string, string>,
): FeedEvent[] {
  return events.flatMap(({ opponent, ...event }) => {
    const playerName = namesById.get(event.playerId);
    const name = opponent ? namesById.get(opponent.id) : "";
    if (playerName === undefined || name === undefined) return [];
    return [{ ...event, playerName, opponent: opponent && { id: opponent.id, name } }];
  });
}
