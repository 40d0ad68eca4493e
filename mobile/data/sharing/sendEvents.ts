import {
  MAX_EVENTS_PER_UPLOAD,
  uploadedEventSchema,
  wouldPartnerSee,
  type Partnership,
  type UploadedEvent,
} from "@rivalry/core/api";
import { compactAchievement, isAchievement } from "@rivalry/core/feed";

import { failedWith } from "@/lib/server";

import type { Disk } from "../storage/disk";
import { readFeedPages } from "../storage/feedPages";
import { useTracker } from "../store";
import { transact } from "../transact";
import { calls } from "./calls";
import { changeSharing, type Sharing } from "./document";
import type { Visit } from "./visit";

type Cursor = Sharing["feedCursor"];

/**
 * Uploads what the stored feed has gained that a partner would see. The cursor moves last, and the
 * server drops repeats, so being stopped at any point neither loses nor doubles an event.
 */
export async function sendEvents({ db, send, userId }: Visit): Promise<void> {
  const { sharing, feedPages } = useTracker.getState();
  const partnerships = sharing.partnerships.filter((one) => one.userId === userId);
  if (partnerships.length === 0) return;

  const { unseen, end } = await readBack(db.disk, feedPages, sharing.feedCursor, partnerships);
  const events = unseen.flatMap((event) => uploadedEventSchema.safeParse(event).data ?? []);
  for (let start = 0; start < events.length; start += MAX_EVENTS_PER_UPLOAD) {
    const batch = events.slice(start, start + MAX_EVENTS_PER_UPLOAD);
    await send(calls.uploadEvents(batch)).catch((error: unknown) => {
      // The account is full for good, so waiting would not help.
      if (!failedWith(error, "tooManyEvents")) throw error;
    });
  }
  await transact((draft) => {
    // A partnership adopted meanwhile needs its own look at these events.
    const isSame = draft.sharing.partnerships === sharing.partnerships;
    if (end && isSame) changeSharing(draft, { feedCursor: end });
  }, db);
}

/** Reads from the newest page back to the cursor, or to before the oldest partnership began. */
async function readBack(
  disk: Disk,
  pageCount: number,
  cursor: Cursor,
  partnerships: readonly Partnership[],
): Promise<{ unseen: UploadedEvent[]; end: Cursor }> {
  const earliest = Math.min(...partnerships.map(({ since }) => since));
  const unseen: UploadedEvent[] = [];
  let end: Cursor = null;
  for (let page = pageCount - 1; page >= (cursor?.page ?? 0); page--) {
    const events = (await readFeedPages(disk, [page]))[0]?.events ?? [];
    const newest = events.at(-1);
    if (!newest) continue;

    end ??= { page, eventId: newest.id };
    // Where the cursor's event has gone with its player, this takes the whole page.
    const fresh = events.slice(events.findIndex(({ id }) => id === cursor?.eventId) + 1);
    unseen.unshift(
      ...fresh
        .filter(isAchievement)
        .map((event) => ({ ...event, ...compactAchievement(event) }))
        .filter((event) => wouldPartnerSee(event, partnerships)),
    );
    // A race's result is dated by its end, however late the phone hears of it.
    if (events.every(({ type, occurredAt }) => type !== "raceResult" && occurredAt < earliest))
      break;
  }
  return { unseen, end };
}
