import { EVENT_TYPES, eventPayloadSchema, playerIdsOf, type FeedEvent } from "@rivalry/core/feed";
import { z } from "zod";

import { storageKeys } from "@/constants/storageKeys";

import type { Change, Disk } from "./disk";

export const PAGE_LENGTH = 100;
const PAGES_PER_INDEX = 25;

const rowSchema = z.looseObject({ id: z.string(), type: z.string(), occurredAt: z.int() });
const pageSchema = z.array(rowSchema).max(PAGE_LENGTH);

/** Says by page whose events it holds, so that one player's are found without reading every page. */
export const feedIndexSchema = z.record(z.string(), z.string());
export type FeedIndex = z.infer<typeof feedIndexSchema>;

/** Up to 100 events in the order that they were made; page 0 is the oldest. */
export type FeedPage = {
  events: FeedEvent[];
  /** Events of types from a later release. They are kept, and not shown. */
  unknown: unknown[];
};

export function decodeFeedPage(json: unknown): FeedPage {
  const page: FeedPage = { events: [], unknown: [] };
  for (const row of pageSchema.parse(json)) {
    if (!EVENT_TYPES.some((type) => type === row.type)) page.unknown.push(row);
    else
      page.events.push({
        id: row.id,
        occurredAt: row.occurredAt,
        ...eventPayloadSchema.parse(row),
      });
  }
  return page;
}

export async function readFeedPages(disk: Disk, numbers: readonly number[]): Promise<FeedPage[]> {
  const pages = await disk.read(numbers.map(storageKeys.feedPage), decodeFeedPage);
  return pages.map((page) => page ?? { events: [], unknown: [] });
}

export function feedIndexKey(page: number): string {
  return storageKeys.feedIndex(Math.floor(page / PAGES_PER_INDEX));
}

/** The indexes that cover these pages, by key. */
export async function readFeedIndexes(
  disk: Disk,
  pages: readonly number[],
): Promise<Map<string, FeedIndex>> {
  const keys = [...new Set(pages.map(feedIndexKey))];
  const indexes = await disk.read(keys, feedIndexSchema.parse);
  return new Map(keys.map((key, i) => [key, indexes[i] ?? {}]));
}

/** Of the first `pageCount` pages, those that may hold events of these players. */
export async function findFeedPages(
  disk: Disk,
  pageCount: number,
  playerIds: readonly string[],
): Promise<number[]> {
  const pages = Array.from({ length: pageCount }, (_, page) => page);
  const indexes = await readFeedIndexes(disk, pages);
  return pages.filter((page) => {
    const listed = indexes.get(feedIndexKey(page))?.[page];
    return listed === undefined || playerIds.some((id) => listed.includes(shortId(id)));
  });
}

/** The writes that store these pages, and bring `indexes` up to date with them. */
export function encodeFeedPages(
  pages: ReadonlyMap<number, FeedPage>,
  indexes = new Map<string, FeedIndex>(),
): Change[] {
  const changes = [...pages].map(([number, { events, unknown }]): Change => {
    const key = feedIndexKey(number);
    const listed = [...new Set(events.flatMap(playerIdsOf))].map(shortId).join(" ");
    indexes.set(key, { ...indexes.get(key), [number]: listed });
    return [storageKeys.feedPage(number), JSON.stringify([...unknown, ...events])];
  });
  return [...changes, ...[...indexes].map(([key, index]): Change => [key, JSON.stringify(index)])];
}

/** Two players who share one only cost a page read in vain. */
function shortId(id: string): string {
  return id.slice(-5);
}
