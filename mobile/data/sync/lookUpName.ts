import { tidyName } from "@rivalry/core/game";
import { HISCORE_TABLES, type Lookup } from "@rivalry/core/hiscores";

import { currentDatabase, type Database } from "../database";
import { enqueueLookup, pausedUntil } from "./queue";

export type Found = Extract<Lookup, { kind: "found" }> & { at: number };

/** "paused" is a wait that the hiscores asked for. */
export type LookupFailure =
  { kind: "notFound" | "notAnswering" | "offline" } | { kind: "paused"; until: number };

/** Looks up a name that is not tracked, for a user who is waiting. It stores nothing. */
export async function lookUpName(
  name: string,
  db: Database = currentDatabase(),
): Promise<Found | LookupFailure> {
  if (await db.deps.isOffline()) return { kind: "offline" };

  const lookup = await enqueueLookup(db, {
    urgent: true,
    prepare: () => ({ name: tidyName(name), tables: HISCORE_TABLES }),
  });
  if (lookup?.kind === "found") return { ...lookup, at: Date.now() };
  if (lookup?.kind === "notFound") return lookup;

  const until = pausedUntil(db);
  return until === null ? { kind: "notAnswering" } : { kind: "paused", until };
}
