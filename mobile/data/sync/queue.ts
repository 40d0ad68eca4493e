import { LOOKUP_INTERVAL_MS } from "@rivalry/core/hiscores";
import {
  afterReply,
  lookUpPlayer,
  pauseEnd,
  resumed,
  type BackOff,
  type PlayerLookup,
  type TrackedPlayer,
} from "@rivalry/core/player";
import { onlineManager } from "@tanstack/react-query";
import PQueue from "p-queue";

import { perDatabase, type Database } from "../database";
import { useTracker } from "../store";
import { ignoreSaveError, transact } from "../transact";

export const MAX_REQUESTS_AT_ONCE = 5;

/** "urgent" is a single look-up that the user is waiting on. */
export const PRIORITIES = { normal: 0, high: 1, urgent: 2 };
export type Priority = keyof typeof PRIORITIES;

/** Every look-up goes through here: five at a time, and none during a pause. */
class LookupQueue {
  private readonly slots = new PQueue({ concurrency: MAX_REQUESTS_AT_ONCE });
  private readonly waitingIds = new Set<string>();
  private backOff: BackOff = {
    pause: useTracker.getState().sync.pause,
    pausesInARow: 0,
    errors: [],
  };
  private sentCount = 0;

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
        this.pausedUntil() !== null && (priority !== "urgent" || this.backOff.pause?.isRequired);
      const player = this.db.isOpen && onlineManager.isOnline() && !isHeld && whom();
      if (!player) return null;

      const [number, sentAt] = [++this.sentCount, Date.now()];
      // A reply that waited while the app was suspended is not a reading of the moment it woke.
      const now = (): number => Math.min(Date.now(), sentAt + LOOKUP_INTERVAL_MS);
      const lookup = await lookUpPlayer(this.db.deps.hiscores, player, now);
      if (lookup.kind === "error" && (await this.checkOffline())) return null;
      // Before the slot is freed, so that a pause holds the very next request.
      this.setBackOff(afterReply(this.backOff, lookup, number, Date.now()));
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
    return pauseEnd(this.backOff.pause, Date.now());
  }

  endPause(): void {
    this.setBackOff(resumed(this.backOff, Date.now()));
  }

  private setBackOff(backOff: BackOff): void {
    const { pause } = backOff;
    if (pause !== this.backOff.pause)
      transact((draft) => void (draft.sync.pause = pause), this.db).catch(ignoreSaveError);
    this.backOff = backOff;
  }
}

export const queueOf = perDatabase((db) => new LookupQueue(db));
