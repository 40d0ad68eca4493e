import { HISCORE_TABLES, LOOKUP_INTERVAL_MS, type HiscoreTable } from "../hiscores/index.ts";
import { DAY_MS, isWithin } from "../time/index.ts";
import type { TrackedPlayer } from "./player.ts";

/** When the player may next be looked up, or null if they may be now. */
export function coolsDownAt({ lastAttemptAt }: TrackedPlayer, now: number): number | null {
  return lastAttemptAt !== null && isWithin(lastAttemptAt, LOOKUP_INTERVAL_MS, now)
    ? lastAttemptAt + LOOKUP_INTERVAL_MS
    : null;
}

/** False after a failure, and where the app was closed before the reply came. */
export function wasLastAttemptAnswered(player: TrackedPlayer): boolean {
  const wasRead = player.lastSyncedAt === player.lastAttemptAt || player.heldBack !== null;
  return player.syncState === "ok" && wasRead;
}

/** A player who has been read, or was not found, waits a day. One whose call failed does not. */
export function isDueDailySync(player: TrackedPlayer, now: number): boolean {
  const isSettled = player.syncState === "notFound" || player.heldBack !== null;
  return !isWithin(isSettled ? player.lastAttemptAt : player.lastSyncedAt, DAY_MS, now);
}

/** Low ironmen can be missing from the main board, so they are tried there only once a day. */
export function tablesToTry(player: TrackedPlayer, now: number): readonly HiscoreTable[] {
  if (player.stats === null || player.syncState === "notFound") return HISCORE_TABLES;
  if (player.board === "main") return ["main"];
  return isWithin(player.mainBoardTriedAt, DAY_MS, now) ? ["ironman"] : HISCORE_TABLES;
}
