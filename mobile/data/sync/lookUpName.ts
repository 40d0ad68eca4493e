import { newPlayer, type Reading, type TrackedPlayer } from "@rivalry/core/player";

import { currentDatabase } from "../database";
import { queueOf } from "./queue";

export type Found = Reading & { kind: "found" };

/** "paused" is a wait that the hiscores asked for. */
export type LookupFailure =
  | { kind: "notFound" | "notAnswering" | "offline" | "cancelled" }
  | { kind: "paused"; until: number };

/** Looks up an untracked name, which may be the new one of `owner`, for a user who is waiting. */
export async function lookUpName(
  name: string,
  signal?: AbortSignal,
  owner?: TrackedPlayer,
): Promise<Found | LookupFailure> {
  const [queue, id] = [queueOf(), currentDatabase().deps.newId()];
  if (await queue.checkOffline()) return { kind: "offline" };

  // As for a name that was not found, both tables are tried.
  const player = { ...(owner ?? newPlayer(id, name, 0)), name, syncState: "notFound" as const };
  const lookup = await queue.add(id, "urgent", () => (signal?.aborted ? undefined : player));
  if (signal?.aborted) return { kind: "cancelled" };
  if (lookup?.kind === "found") return { kind: "found", ...lookup.reading };
  if (lookup?.kind === "notFound") return lookup;
  if (await queue.checkOffline()) return { kind: "offline" };

  const until = lookup?.kind === "error" ? null : queue.pausedUntil();
  return until === null ? { kind: "notAnswering" } : { kind: "paused", until };
}
