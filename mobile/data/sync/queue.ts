import {
  backOffMs,
  lookUpPlayer,
  type PlayerLookup,
  type TrackedPlayer,
} from "@rivalry/core/player";
import { DAY_MS, HOUR_MS, SECOND_MS, isWithin } from "@rivalry/core/time";
import { onlineManager } from "@tanstack/react-query";
import PQueue from "p-queue";

import { perDatabase, type Database } from "../database";
import { useTracker } from "../store";
import { ignoreSaveError, transact } from "../transact";
import { pauseEnd, type Pause } from "./syncState";

export const MAX_REQUESTS_AT_ONCE = 5;
const MAX_ERRORS_IN_A_ROW = 5;

/** "urgent" is a single look-up that the user is waiting on. */
export const PRIORITIES = { normal: 0, high: 1, urgent: 2 };
export type Priority = keyof typeof PRIORITIES;

/** Every look-up goes through here: five at a time, and none during a pause. */
class LookupQueue {
  private readonly slots = new PQueue({ concurrency: MAX_REQUESTS_AT_ONCE });
  private readonly waitingIds = new Set<string>();
  private pause = useTracker.getState().sync.pause;
  private pausesInARow = 0;
  private sentCount = 0;
  /** Numbered in the order that they were sent, since errors come back sooner than answers. */
  private errors: number[] = [];

  constructor(private readonly db: Database) {}

  /** `whom` is asked when the turn comes. Null means that nothing reached the hiscores. */
  add(
    id: string,
    priority: Priority,
    whom: () => TrackedPlayer | undefined,
  ): Promise<PlayerLookup | null> {
    const task = async (): Promise<PlayerLookup | null> => {
      this.waitingIds.delete(id);
      const isHeld =
        this.pausedUntil() !== null && (priority !== "urgent" || this.pause?.isRequired);
      const player = this.db.isOpen && onlineManager.isOnline() && !isHeld && whom();
      if (!player) return null;

      const number = ++this.sentCount;
      const lookup = await lookUpPlayer(this.db.deps.hiscores, player, Date.now);
      if (lookup.kind === "error" && (await this.checkOffline())) return null;
      // Before the slot is freed, so that a pause holds the very next request.
      this.noteReply(lookup, number);
      return lookup;
    };
    this.waitingIds.add(id);
    return this.slots.add(task, { id, priority: PRIORITIES[priority] });
  }

  hurry(id: string): void {
    if (this.waitingIds.has(id)) this.slots.setPriority(id, PRIORITIES.urgent);
  }

  /** Asks the system, whose word on a change of network can come late. */
  async checkOffline(): Promise<boolean> {
    const isOffline = await this.db.deps.isOffline();
    onlineManager.setOnline(!isOffline);
    return isOffline;
  }

  pausedUntil(): number | null {
    return pauseEnd(this.pause, Date.now());
  }

  /** A pause of our own choosing ends. One whose length the hiscores named does not. */
  endPause(): void {
    if (this.pausedUntil() !== null && !this.pause?.isRequired) this.setPause(null);
  }

  private noteReply(lookup: PlayerLookup, number: number): void {
    if (lookup.kind === "rateLimited") {
      this.errors = [];
      this.backOff(lookup.retryAfterMs);
    } else if (lookup.kind === "error") {
      if (this.errors.push(number) >= MAX_ERRORS_IN_A_ROW) this.backOff(null);
    } else {
      const later = this.errors.filter((sent) => sent > number);
      const wasStreak = this.errors.length >= MAX_ERRORS_IN_A_ROW;
      if (wasStreak && later.length < MAX_ERRORS_IN_A_ROW) this.endPause();
      [this.errors, this.pausesInARow] = [later, 0];
    }
  }

  private backOff(askedMs: number | null): void {
    const [from, until] = [Date.now(), this.pausedUntil()];
    if (askedMs !== null) {
      const lengthMs = Math.min(DAY_MS, Math.max(SECOND_MS, askedMs, (until ?? 0) - from));
      this.setPause({ from, lengthMs, isRequired: true });
    } else if (until === null) {
      if (!isWithin(this.pause?.from ?? null, HOUR_MS, from)) this.pausesInARow = 0;
      this.setPause({ from, lengthMs: backOffMs(++this.pausesInARow), isRequired: false });
    }
  }

  private setPause(pause: Pause | null): void {
    this.pause = pause;
    transact((draft) => void (draft.sync.pause = pause), this.db).catch(ignoreSaveError);
  }
}

export const queueOf = perDatabase((db) => new LookupQueue(db));
