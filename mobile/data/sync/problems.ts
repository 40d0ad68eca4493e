import type { Records } from "../storage/records";
import type { Attempt, SyncRun } from "./runStore";
import { lastAttemptOf } from "./syncPlayer";

export const PROBLEMS = ["notFound", "failed", "heldBack", "unsaved", "skipped"] as const;

export function isProblem(attempt: Attempt): boolean {
  return PROBLEMS.some((problem) => problem === attempt);
}

/** What went wrong in a run, by player, less what a later sync or an edited name has put right. */
export function openProblems(
  { attempts, startedAt }: SyncRun,
  players: Records["players"],
): [id: string, attempt: Attempt][] {
  return [...attempts].filter(([id, attempt]) => {
    const player = players.get(id);
    if (!player || !isProblem(attempt)) return false;
    return (player.lastSyncedAt ?? -Infinity) < startedAt || lastAttemptOf(player) !== "fresh";
  });
}
