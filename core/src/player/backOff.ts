import { LOOKUP_INTERVAL_MS } from "../hiscores/index.ts";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, isWithin } from "../time/index.ts";
import type { PlayerLookup } from "./lookUp.ts";
import type { TrackedPlayer } from "./player.ts";
import { coolsDownAt } from "./schedule.ts";

const MAX_BACK_OFF_MS = 15 * MINUTE_MS;
const MAX_ERRORS_IN_A_ROW = 5;

/** A wait for every look-up. It is required where the hiscores named its length. */
export type Pause = { from: number; lengthMs: number; isRequired: boolean };

export type BackOff = {
  pause: Pause | null;
  pausesInARow: number;
  /** Requests that failed, numbered as they were sent, since errors come back sooner than answers. */
  errors: readonly number[];
};

/** How many of one player's look-ups in a row came to nothing, and when the last did. */
export type Failures = { count: number; at: number };

/** What the reply to the request with this number means for the ones to come. */
export function afterReply(
  state: BackOff,
  lookup: PlayerLookup,
  number: number,
  now: number,
): BackOff {
  if (lookup.kind === "rateLimited")
    return paused({ ...state, errors: [] }, lookup.retryAfterMs, now);
  if (lookup.kind === "error") {
    const failed = { ...state, errors: [...state.errors, number] };
    return isStreak(failed.errors) ? paused(failed, null, now) : failed;
  }
  const errors = state.errors.filter((sent) => sent > number);
  const answered = { ...state, errors, pausesInARow: 0 };
  return isStreak(state.errors) && !isStreak(errors) ? resumed(answered, now) : answered;
}

/** A pause of our own choosing ends. One that is required does not. */
export function resumed(state: BackOff, now: number): BackOff {
  const isOurs = pauseEnd(state.pause, now) !== null && !state.pause?.isRequired;
  return isOurs ? { ...state, pause: null } : state;
}

export function pauseEnd(pause: Pause | null, now: number): number | null {
  return pause && isWithin(pause.from, pause.lengthMs, now) ? pause.from + pause.lengthMs : null;
}

/** When a player's own wait ends: their minute, or longer after failures. Null if it has. */
export function waitEnd(
  player: TrackedPlayer,
  failures: Failures | undefined,
  now: number,
): number | null {
  const isBackingOff = failures && isWithin(failures.at, backOffMs(failures.count), now);
  return isBackingOff ? failures.at + backOffMs(failures.count) : coolsDownAt(player, now);
}

function paused(state: BackOff, askedMs: number | null, now: number): BackOff {
  const until = pauseEnd(state.pause, now);
  if (askedMs !== null) {
    const lengthMs = Math.min(DAY_MS, Math.max(SECOND_MS, askedMs, (until ?? 0) - now));
    return { ...state, pause: { from: now, lengthMs, isRequired: true } };
  }
  if (until !== null) return state;

  const followsPause = isWithin(state.pause?.from ?? null, HOUR_MS, now);
  const pausesInARow = followsPause ? state.pausesInARow + 1 : 1;
  const pause = { from: now, lengthMs: backOffMs(pausesInARow), isRequired: false };
  return { ...state, pause, pausesInARow };
}

function isStreak(errors: readonly number[]): boolean {
  return errors.length >= MAX_ERRORS_IN_A_ROW;
}

/** A minute after the first failure, and twice as long after each further one. */
function backOffMs(failures: number): number {
  return Math.min(MAX_BACK_OFF_MS, LOOKUP_INTERVAL_MS * 2 ** (failures - 1));
}
