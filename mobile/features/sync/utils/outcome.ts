import { MAX_TRACKED_PLAYERS } from "@rivalry/core/player";

import { toast } from "@/components/ui/toast";
import type { AddFailure } from "@/data/players/addPlayer";
import type { Records } from "@/data/storage/records";
import { countAttempts, type SyncRun } from "@/data/sync/runStore";
import { lastAttemptOf } from "@/data/sync/syncPlayer";
import { t } from "@/locales";
import { waitUntil } from "@/locales/format";

const PROBLEMS = ["notFound", "failed", "heldBack", "unsaved", "skipped"] as const;

/** Says how a sync that the user asked for went. Failures stay on the screen, in `SyncStatus`. */
export function toastOutcome(run: SyncRun): void {
  if (run.phase === "offline") return toast(t("sync.offline"));
  if (run.phase !== "done" || run.playerIds.length === 0 || countAttempts(run, ...PROBLEMS) > 0)
    return;

  if (countAttempts(run, "changed") > 0) toast(t("sync.updated"));
  else
    toast(
      t(countAttempts(run, "unchanged") > 0 ? "sync.nothingNew" : "sync.upToDate"),
      t("sync.whenHiscoresMove"),
    );
}

/** "2 not found, 1 failed", leaving out what has since been put right, say by editing a name. */
export function describeProblems({ attempts }: SyncRun, players: Records["players"]): string {
  const standing = [...attempts].flatMap(([id, attempt]) => {
    const player = players.get(id);
    const isMended =
      !player ||
      (attempt !== "unsaved" && attempt !== "skipped" && lastAttemptOf(player) === "fresh");
    return isMended ? [] : attempt;
  });
  return PROBLEMS.map((kind) => ({
    kind,
    count: standing.filter((attempt) => attempt === kind).length,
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
export function hasFailed(run: SyncRun): boolean {
  return run.phase === "stopped" || (run.phase === "done" && countAttempts(run, "failed") > 0);
}
