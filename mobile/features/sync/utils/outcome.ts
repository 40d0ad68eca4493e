import { MAX_TRACKED_PLAYERS } from "@rivalry/core/player";

import { toast } from "@/components/ui/toast";
import type { AddFailure } from "@/data/players/addPlayer";
import type { Records } from "@/data/storage/records";
import { useTracker } from "@/data/store";
import { PROBLEMS, openProblems } from "@/data/sync/problems";
import { countAttempts, type SyncRun } from "@/data/sync/runStore";
import { t } from "@/locales";
import { waitUntil } from "@/locales/format";

/** Says how a sync that the user asked for went. Failures stay on the screen, in `SyncStatus`. */
export function toastOutcome(run: SyncRun): void {
  if (run.phase === "offline") return toast(t("sync.offline"));
  if (run.phase === "waiting" || run.playerIds.length === 0) return;

  const { players } = useTracker.getState();
  const problems = describeProblems(run, players);
  if (run.manual) return toast(t(problems ? "snapshot.notTaken" : "snapshot.taken"), problems);
  if (hasFailed(run, players)) return;
  if (countAttempts(run, "changed") > 0) return toast(t("sync.updated"), problems);
  if (problems) return toast(t("sync.nothingNew"), problems);
  toast(
    t(countAttempts(run, "unchanged") > 0 ? "sync.nothingNew" : "sync.upToDate"),
    t("sync.whenHiscoresMove"),
  );
}

/** "2 not found, 1 failed", or nothing where all is well. */
export function describeProblems(run: SyncRun, players: Records["players"]): string {
  const open = openProblems(run, players);
  return PROBLEMS.map((kind) => ({
    kind,
    count: open.filter(([, attempt]) => attempt === kind).length,
  }))
    .filter(({ count }) => count > 0)
    .map(({ kind, count }) => t(`sync.problems.${kind}`, { count }))
    .join(", ");
}

/** Why a name could not be looked up or tracked. */
export function describeFailure(failure: AddFailure): string {
  if (failure.kind === "paused")
    return t("lookup.paused", { wait: waitUntil(failure.until, Date.now()) });
  return t(`lookup.${failure.kind}`, { limit: MAX_TRACKED_PLAYERS });
}

/** The run is over, and the hiscores did not answer for someone. */
export function hasFailed(run: SyncRun | undefined, players: Records["players"]): boolean {
  if (run?.phase !== "stopped" && run?.phase !== "done") return false;
  return openProblems(run, players).some(
    ([, attempt]) => attempt === "failed" || (attempt === "skipped" && run.phase === "stopped"),
  );
}
