import { feedRows, mostNotable, type FeedEvent } from "@rivalry/core/feed";

import { useTracker } from "@/data/store";
import { subscribeToNews } from "@/data/sync/news";
import { FEED_PATH, describeRow, pathOfRow } from "@/features/feed";
import { push } from "@/lib/push";
import type { PushMessage } from "@/lib/pushChannel";
import { t } from "@/locales";

let raising: Promise<unknown> = Promise.resolve();

/** The screens and the background task both call it, and still each sync is announced once. */
export function startNotifying(): void {
  subscribeToNews(notify);
}

/** A background task waits for this, or the system could stop the app before it has notified. */
export function notificationsRaised(): Promise<unknown> {
  return raising;
}

function notify(events: readonly FeedEvent[]): void {
  const { settings } = useTracker.getState();
  const message = messageOf(events.filter((event) => !settings.mutedTypes.includes(event.type)));
  // A notification that fails loses nothing: its events are in the feed.
  if (message) raising = raising.then(() => push.onEvent(message)).catch(() => undefined);
}

function messageOf(events: readonly FeedEvent[]): PushMessage | null {
  const state = useTracker.getState();
  const rows = feedRows(events);
  const row = mostNotable(rows, state.settings.meId);
  if (!row) return null;

  const { title, detail } = describeRow(row, state);
  const count = rows.length - 1;
  const opensItself = count === 0 || row.type === "raceResult" || row.type === "competitionResult";
  return {
    title,
    body: count === 0 ? detail : t("notify.more", { detail, count }),
    path: (opensItself && pathOfRow(row, state, Date.now())) || FEED_PATH,
  };
}
