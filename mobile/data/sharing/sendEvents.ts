import { MAX_EVENTS_PER_UPLOAD, uploadedEventSchema, wouldPartnerSee } from "@rivalry/core/api";
import { compactAchievement, isAchievement, type FeedEvent } from "@rivalry/core/feed";

import { nullOn } from "@/lib/server";

import type { Database } from "../database";
import { readFeedPages } from "../storage/feedPages";
import { useTracker } from "../store";
import { transact } from "../transact";
import type { Sender } from "./account";
import { calls } from "./calls";
import type { Sharing } from "./schema";
import { acceptedChallenges } from "./selectors";

/**
 * Uploads the new events that a partner would see. The cursor moves last, and the server drops
 * repeats, so being stopped at any point neither loses nor doubles an event.
 */
export async function sendEvents(db: Database, send: Sender, userId: string): Promise<void> {
  const state = useTracker.getState();
  const challenges = acceptedChallenges(state, userId);
  if (challenges.length === 0) return;

  const { events, end } = await readNewEvents(db, Math.min(...challenges.map((one) => one.since)));
  const uploads = events
    .filter(isAchievement)
    .flatMap(
      (event) =>
        uploadedEventSchema.safeParse({ ...event, ...compactAchievement(event) }).data ?? [],
    )
    .filter((event) => wouldPartnerSee(event, challenges));
  while (uploads.length > 0) {
    // An account with too many events stays so, and trying again would not help.
    await send(calls.uploadEvents(uploads.splice(0, MAX_EVENTS_PER_UPLOAD))).catch(
      nullOn("tooManyEvents"),
    );
  }
  await transact(({ sharing }) => {
    // A challenge that was accepted meanwhile needs its own look at these events.
    const isSame = useTracker.getState().sharing.challenges === state.sharing.challenges;
    if (events.length > 0 && isSame) sharing.feedCursor = end;
  }, db);
}

/** Reads from the newest page back to the cursor, or to a page that is all older than `since`. */
async function readNewEvents(
  { disk }: Database,
  since: number,
): Promise<{ events: FeedEvent[]; end: Sharing["feedCursor"] }> {
  const { feedPages, sharing } = useTracker.getState();
  const events: FeedEvent[] = [];
  let end: Sharing["feedCursor"] = null;
  for (let page = feedPages - 1; page >= (sharing.feedCursor?.page ?? 0); page--) {
    const inPage = (await readFeedPages(disk, [page]))[0]?.events ?? [];
    const newest = inPage.at(-1);
    if (!newest) continue;

    end ??= { page, eventId: newest.id };
    // Where the cursor's event has gone with its player, this takes the whole page.
    const cursorAt = inPage.findIndex(({ id }) => id === sharing.feedCursor?.eventId);
    events.unshift(...inPage.slice(cursorAt + 1));
    // Only achievements are stored in the order of their dates.
    if (isAchievement(newest) && inPage.every(({ occurredAt }) => occurredAt < since)) break;
  }
  return { events, end };
}
