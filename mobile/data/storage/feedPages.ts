import { EVENT_TYPES, RACE_OUTCOMES, type FeedEvent } from "@rivalry/core/feed";
import { z } from "zod";

import { storageKeys } from "@/constants/storageKeys";

import type { Change, Disk } from "./disk";

const PAGE_LENGTH = 100;

const rowSchema = z.tuple([
  z.string(),
  z.string(),
  z.string(),
  z.enum(EVENT_TYPES),
  z.string(),
  z.int(),
  z.int(),
  z.object({ id: z.string(), name: z.string() }).nullable(),
  z.string().nullable(),
  z.enum(RACE_OUTCOMES).nullable(),
]);
const pageSchema = z.array(rowSchema).max(PAGE_LENGTH);

/** An event that this phone made. Partners' events are not stored. */
export type StoredEvent = FeedEvent & { playerId: string };

/** A page holds up to 100 events in the order that they were made; page 0 is the oldest. */
export function decodeFeedPage(json: unknown): StoredEvent[] {
  return pageSchema
    .parse(json)
    .map(
      ([
        id,
        playerId,
        playerName,
        type,
        skillKey,
        value,
        occurredAt,
        opponent,
        subjectId,
        outcome,
      ]) => ({
        id,
        playerId,
        playerName,
        type,
        skillKey,
        value,
        occurredAt,
        opponent,
        subjectId,
        outcome,
        shared: false,
      }),
    );
}

export function encodeFeedPage(events: readonly StoredEvent[]): string {
  return JSON.stringify(
    events.map((event): z.infer<typeof rowSchema> => [
      event.id,
      event.playerId,
      event.playerName,
      event.type,
      event.skillKey,
      event.value,
      event.occurredAt,
      event.opponent,
      event.subjectId,
      event.outcome,
    ]),
  );
}

/** The pages to write so that the feed ends with these events, and the number of pages after that. */
export async function appendToFeed(
  disk: Disk,
  pageCount: number,
  events: readonly StoredEvent[],
): Promise<{ changes: Change[]; pageCount: number }> {
  if (events.length === 0) return { changes: [], pageCount };

  const firstPage = Math.max(0, pageCount - 1);
  const tail = (await disk.readOne(storageKeys.feed(firstPage), decodeFeedPage)) ?? [];
  const changes = packFeed([...tail, ...events], firstPage);
  // A last page that is full has not changed.
  return {
    changes: changes.slice(tail.length === PAGE_LENGTH ? 1 : 0),
    pageCount: firstPage + changes.length,
  };
}

export function packFeed(events: readonly StoredEvent[], firstPage = 0): Change[] {
  return Array.from({ length: Math.ceil(events.length / PAGE_LENGTH) }, (_, offset) => [
    storageKeys.feed(firstPage + offset),
    encodeFeedPage(events.slice(offset * PAGE_LENGTH, (offset + 1) * PAGE_LENGTH)),
  ]);
}
