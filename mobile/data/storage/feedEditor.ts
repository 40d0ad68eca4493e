import type { FeedEvent } from "@rivalry/core/feed";

import type { Change, Disk } from "./disk";
import {
  PAGE_LENGTH,
  encodeFeedPages,
  findFeedPages,
  readFeedIndexes,
  readFeedPages,
  type FeedPage,
} from "./feedPages";

const PAGES_PER_READ = 20;

/** Collects one transaction's changes to the feed. */
export class FeedEditor {
  private readonly changed = new Map<number, FeedPage>();

  constructor(
    private readonly disk: Disk,
    public pageCount: number,
  ) {}

  /** Passes these players' events, among others, through `edit`, oldest first. Null deletes one. */
  async edit(
    playerIds: readonly string[],
    edit: (event: FeedEvent) => FeedEvent | null,
  ): Promise<void> {
    const listed = await findFeedPages(this.disk, this.pageCount, playerIds);
    const unread = [...new Set([...listed, ...this.changed.keys()])].sort((a, b) => a - b);
    while (unread.length > 0) {
      for (const [number, page] of await this.read(unread.splice(0, PAGES_PER_READ))) {
        const events = page.events.flatMap((event) => edit(event) ?? []);
        const isSame = page.events.every((event, i) => event === events[i]);
        if (!isSame) this.changed.set(number, { ...page, events });
      }
    }
  }

  async append(events: readonly FeedEvent[]): Promise<void> {
    const rest = [...events];
    for (let next = Math.max(0, this.pageCount - 1); rest.length > 0; next++) {
      for (const [number, page] of await this.read([next])) {
        const added = rest.splice(0, PAGE_LENGTH - page.events.length - page.unknown.length);
        if (added.length > 0)
          this.changed.set(number, { ...page, events: [...page.events, ...added] });
      }
      this.pageCount = next + 1;
    }
  }

  async changes(): Promise<Change[]> {
    return encodeFeedPages(
      this.changed,
      await readFeedIndexes(this.disk, [...this.changed.keys()]),
    );
  }

  private async read(numbers: readonly number[]): Promise<[number, FeedPage][]> {
    const stored = await readFeedPages(this.disk, numbers);
    return numbers.flatMap((number, i) => {
      const page = this.changed.get(number) ?? stored[i];
      return page ? [[number, page]] : [];
    });
  }
}
