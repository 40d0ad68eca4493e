import {
  LOOKUP_INTERVAL_MS,
  lookUpOnBoards,
  type Board,
  type Lookup,
} from "@rivalry/core/hiscores";
import { DAY_MS, isWithin } from "@rivalry/core/time";
import PQueue from "p-queue";

import { perSession, type Session } from "../session";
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
  prepare: () => { name: string; boards: readonly Board[] } | null;
};

const queueOf = perSession(() => ({
  slots: new PQueue({ concurrency: MAX_REQUESTS_AT_ONCE }),
  errorsInARow: 0,
  backOffs: 0,
  pause: useTracker.getState().pace.pause,
}));

/** Every look-up goes through here. Null means that it was withdrawn, or dropped by a back-off. */
export function enqueueLookup(session: Session, request: LookupRequest): Promise<Lookup | null> {
  const queue = queueOf(session);
  const backOffsBefore = queue.backOffs;
  const task = async (): Promise<Lookup | null> => {
    request.onTurn?.();
    const isDropped = !request.urgent && queue.backOffs !== backOffsBefore;
    if (!session.isOpen || isDropped || pausedUntil(session) !== null) return null;
    const target = request.prepare();
    if (!target) return null;

    const lookup = await lookUpOnBoards(session.edges.hiscores, target.name, target.boards);
    // Before the slot is freed, so that a back-off holds the very next request.
    noteReply(session, lookup);
    return lookup;
  };
  return queue.slots.add(task, { id: request.id, priority: request.urgent ? URGENT : 0 });
}

/** Only for a request that is still waiting for its turn. */
export function hurryLookup(session: Session, id: string): void {
  queueOf(session).slots.setPriority(id, URGENT);
}

/** The end of the wait that the hiscores asked for, if it is still on. */
export function pausedUntil(session: Session): number | null {
  const { pause } = queueOf(session);
  return pause && isWithin(pause.from, pause.lengthMs, Date.now())
    ? pause.from + pause.lengthMs
    : null;
}

export function countBackOffs(session: Session): number {
  return queueOf(session).backOffs;
}

function noteReply(session: Session, lookup: Lookup): void {
  const queue = queueOf(session);
  queue.errorsInARow = lookup.kind === "error" ? queue.errorsInARow + 1 : 0;
  if (lookup.kind === "rateLimited") {
    const lengthMs = Math.min(DAY_MS, lookup.retryAfterMs ?? LOOKUP_INTERVAL_MS);
    const pause = { from: Date.now(), lengthMs };
    if (pause.from + lengthMs > (pausedUntil(session) ?? 0)) queue.pause = pause;
    transact((draft) => {
      draft.pace = { ...draft.pace, pause: queue.pause };
    }, session).catch(ignoreSaveError);
  }
  if (lookup.kind === "rateLimited" || queue.errorsInARow === MAX_ERRORS_IN_A_ROW) {
    queue.backOffs++;
    queue.errorsInARow = 0;
  }
}
