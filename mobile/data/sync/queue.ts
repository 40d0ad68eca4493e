import {
  LOOKUP_INTERVAL_MS,
  lookUpOnTables,
  type HiscoreTable,
  type Lookup,
} from "@rivalry/core/hiscores";
import { DAY_MS, isWithin } from "@rivalry/core/time";
import PQueue from "p-queue";

import { perDatabase, type Database } from "../database";
import { useTracker } from "../store";
import { ignoreSaveError, transact } from "../transact";

export const MAX_REQUESTS_AT_ONCE = 5;
const MAX_ERRORS_IN_A_ROW = 5;
const URGENT = 1;

export type LookupRequest = {
  /** Lets a queued request be moved to the front. */
  id?: string;
  /** The user is waiting, so it takes the next free slot. */
  urgent: boolean;
  /** Called when the request leaves the queue, whether or not it is then sent. */
  onTurn?: () => void;
  /** Called just before it is sent. Null withdraws it. */
  prepare: () => { name: string; tables: readonly HiscoreTable[] } | null;
};

const queueOf = perDatabase(() => ({
  slots: new PQueue({ concurrency: MAX_REQUESTS_AT_ONCE }),
  errorsInARow: 0,
  backOffs: 0,
  pause: useTracker.getState().pace.pause,
}));

/** Every look-up goes through here. Null means that it was withdrawn, or dropped by a back-off. */
export function enqueueLookup(db: Database, request: LookupRequest): Promise<Lookup | null> {
  const queue = queueOf(db);
  const backOffsBefore = queue.backOffs;
  const task = async (): Promise<Lookup | null> => {
    request.onTurn?.();
    const isDropped = !request.urgent && queue.backOffs !== backOffsBefore;
    if (!db.isOpen || isDropped || pausedUntil(db) !== null) return null;
    const target = request.prepare();
    if (!target) return null;

    const lookup = await lookUpOnTables(db.deps.hiscores, target.name, target.tables);
    // Before the slot is freed, so that a back-off holds the very next request.
    noteReply(db, lookup);
    return lookup;
  };
  return queue.slots.add(task, { id: request.id, priority: request.urgent ? URGENT : 0 });
}

/** Only for a request that is still waiting for its turn. */
export function hurryLookup(db: Database, id: string): void {
  queueOf(db).slots.setPriority(id, URGENT);
}

/** The end of the wait that the hiscores asked for, if it is still on. */
export function pausedUntil(db: Database): number | null {
  const { pause } = queueOf(db);
  return pause && isWithin(pause.from, pause.lengthMs, Date.now())
    ? pause.from + pause.lengthMs
    : null;
}

export function countBackOffs(db: Database): number {
  return queueOf(db).backOffs;
}

function noteReply(db: Database, lookup: Lookup): void {
  const queue = queueOf(db);
  queue.errorsInARow = lookup.kind === "error" ? queue.errorsInARow + 1 : 0;
  if (lookup.kind === "rateLimited") {
    const lengthMs = Math.min(DAY_MS, lookup.retryAfterMs ?? LOOKUP_INTERVAL_MS);
    const pause = { from: Date.now(), lengthMs };
    if (pause.from + lengthMs > (pausedUntil(db) ?? 0)) queue.pause = pause;
    transact((draft) => {
      draft.pace = { ...draft.pace, pause: queue.pause };
    }, db).catch(ignoreSaveError);
  }
  if (lookup.kind === "rateLimited" || queue.errorsInARow === MAX_ERRORS_IN_A_ROW) {
    queue.backOffs++;
    queue.errorsInARow = 0;
  }
}
