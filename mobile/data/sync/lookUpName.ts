import { newPlayer, type Reading } from "@rivalry/core/player";

import { currentDatabase, type Database } from "../database";
import { queueOf } from "./queue";

export type Found = Reading & { kind: "found" };

/** "paused" is a wait that the hiscores asked for. */
export type LookupFailure =
  | { kind: "notFound" | "notAnswering" | "offline" | "cancelled" }
  | { kind: "paused"; until: number };

/** Looks up a name that is not tracked, for a user who is waiting. It stores nothing. */
export async function lookUpName(
  name: string,
  signal?: AbortSignal,
  db: Database = currentDatabase(),
): Promise<Found | LookupFailure> {
  const queue = queueOf(db);
  if (await queue.checkOffline()) return { kind: "offline" };

  const player = newPlayer(db.deps.newId(), name, Date.now());
  const lookup = await queue.add(player.id, "urgent", () => (signal?.aborted ? undefined : player));
  if (signal?.aborted) return { kind: "cancelled" };
  if (lookup?.kind === "found") return { kind: "found", ...lookup.reading };
  if (lookup?.kind === "notFound") return lookup;
  if (await queue.checkOffline()) return { kind: "offline" };

  const until = lookup?.kind === "error" ? null : queue.pausedUntil();
  return until === null ? { kind: "notAnswering" } : { kind: "paused", until };
}
