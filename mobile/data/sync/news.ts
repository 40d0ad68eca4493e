import type { FeedEvent } from "@rivalry/core/feed";

import type { Database } from "../database";

type NewsListener = (events: readonly FeedEvent[]) => void;

const listeners = new Set<NewsListener>();

/** The listener hears all the events of one sync together, once it has ended. */
export function subscribeToNews(listener: NewsListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function announceNews(db: Database): void {
  const events = db.news.splice(0);
  if (events.length > 0 && db.isOpen) listeners.forEach((listener) => listener(events));
}
