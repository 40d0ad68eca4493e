import { create } from "zustand";

/**
 * How one player's part in a run ended.
 * - fresh: read within the last minute, so not asked again.
 * - heldBack: the hiscores show less XP than before.
 * - unsaved: the reading could not be stored.
 * - skipped: the run stopped before their turn.
 */
export type Attempt =
  "changed" | "unchanged" | "fresh" | "heldBack" | "notFound" | "failed" | "unsaved" | "skipped";

export type SyncRun = {
  /** "waiting" counts down to `resumesAt`; "stopped" is a back-off from the hiscores. */
  phase: "running" | "waiting" | "done" | "stopped" | "offline";
  playerIds: readonly string[];
  attempts: ReadonlyMap<string, Attempt>;
  startedAt: number;
  resumesAt: number | null;
  /** It is for "Take snapshot", and so is its Retry. */
  manual: boolean;
};

/** The newest run of each scope. A scope names what asked: "home", "clan:<id>" and so on. */
export const useSyncRuns = create<ReadonlyMap<string, SyncRun>>(() => new Map());

export function setRun(scope: string, run: SyncRun | null): void {
  const runs = new Map(useSyncRuns.getState());
  if (run) runs.set(scope, run);
  else runs.delete(scope);
  useSyncRuns.setState(runs, true);
}

export function isUnderWay(run: SyncRun | undefined): boolean {
  return run?.phase === "running" || run?.phase === "waiting";
}

export function countAttempts(run: SyncRun, ...kinds: Attempt[]): number {
  return [...run.attempts.values()].filter((attempt) => kinds.includes(attempt)).length;
}

export function countFinished(run: SyncRun): number {
  return run.attempts.size - countAttempts(run, "skipped");
}

export function clanScope(clanId: string): string {
  return `clan:${clanId}`;
}

export function forgetEndedRun(scope: string): void {
  if (!isUnderWay(useSyncRuns.getState().get(scope))) setRun(scope, null);
}
