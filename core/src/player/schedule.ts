import { LOOKUP_INTERVAL_MS } from "../hiscores/index.ts";
import { HOUR_MS, isWithin } from "../time/index.ts";
import type { TrackedPlayer } from "./player.ts";

/** Under a day, so that a visit at about the same time each evening skips none. */
export const DAILY_SYNC_MS = 20 * HOUR_MS;
/** A lead over a stale reading may be no lead at all, so both must come from about the same time. */
export const MAX_READING_GAP_MS = 2 * LOOKUP_INTERVAL_MS;

/** When the player may next be looked up, or null if they may be now. */
export function coolsDownAt({ lastAttemptAt }: TrackedPlayer, now: number): number | null {
  return lastAttemptAt !== null && isWithin(lastAttemptAt, LOOKUP_INTERVAL_MS, now)
    ? lastAttemptAt + LOOKUP_INTERVAL_MS
    : null;
}

export function isDueDailySync(player: TrackedPlayer, now: number): boolean {
  return player.syncState === "error" || !isWithin(player.lastAttemptAt, DAILY_SYNC_MS, now);
}

/**
 * Whoever was tried longest ago goes first. Those whose last call failed take every other place: at
 * the back, a rate limit would hit the same ones each time, and at the front they could stop the run.
 */
export function inSyncOrder(players: readonly TrackedPlayer[]): TrackedPlayer[] {
  const oldestFirst = [...players].sort((a, b) => (a.lastAttemptAt ?? 0) - (b.lastAttemptAt ?? 0));
  const failed = oldestFirst.filter(({ syncState }) => syncState === "error");
  const others = oldestFirst.filter(({ syncState }) => syncState !== "error");
  return [...others.flatMap((player) => [player, ...failed.splice(0, 1)]), ...failed];
}

/** Why a player's figures are not moving. */
export type Trouble = "notAnswering" | "notFound" | "held";

export function troubleOf({ syncState, held }: TrackedPlayer): Trouble | null {
  if (syncState === "notFound") return "notFound";
  if (held) return "held";
  return syncState === "error" ? "notAnswering" : null;
}

/** The player's trouble may not pass until the user edits their name or answers a question. */
export function needsUser({ syncState, held }: TrackedPlayer): boolean {
  return syncState === "notFound" || held !== null;
}
