import { MAX_TRACKED_PLAYERS, troubleOf } from "@rivalry/core/player";

import { toast } from "@/components/ui/toast";
import type { AddFailure } from "@/data/players/addPlayer";
import type { Records } from "@/data/storage/records";
import { useTracker } from "@/data/store";
import type { SyncOutcome } from "@/data/sync/syncPlayers";
import { t } from "@/locales";
import { waitUntil } from "@/locales/format";

/** Says how a sync that the user asked for went. An unfinished one stays on the screen, in `SyncStatus`. */
export function toastOutcome(outcome: SyncOutcome, playerIds: readonly string[]): void {
  if (outcome === "offline") return toast(t("sync.offline"));
  if (outcome === "waiting") return toast(t("sync.tooSoon"), t("sync.goesOn"));
  if (outcome === "unfinished" || playerIds.length === 0) return;

  const problems = describeProblems(playerIds, useTracker.getState().players);
  if (outcome === "changed") return toast(t("sync.updated"), problems);
  if (problems) return toast(t("sync.nothingNew"), problems);
  toast(t(outcome === "fresh" ? "sync.upToDate" : "sync.nothingNew"), t("sync.whenHiscoresMove"));
}

/** "2 not found, 1 failed", or nothing where all is well. */
export function describeProblems(
  playerIds: readonly string[],
  players: Records["players"],
): string {
  const troubles = playerIds.flatMap((id) => players.get(id) ?? []).map(troubleOf);
  return (["notFound", "notAnswering", "held"] as const)
    .map((kind) => ({ kind, count: troubles.filter((trouble) => trouble === kind).length }))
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
