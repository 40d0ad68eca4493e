import type { RaceState } from "@rivalry/core/race";

import type { RaceRow } from "../../db/schema.ts";
import { locked, type Context } from "../context.ts";
import { stateColumns } from "./timing.ts";

export function stateOf(row: Pick<RaceRow, "state">): RaceState {
  return JSON.parse(row.state) as RaceState;
}

/** One race, or all of a challenge's. */
type RaceFilter = [column: "id" | "challengeId", id: string];

/** Only open races are given, so a result that is stored never changes. */
export function lockOpenRaces(tx: Context, [column, id]: RaceFilter): Promise<RaceRow[]> {
  const races = tx.db.selectFrom("races").selectAll().where(column, "=", id);
  return locked(tx, races.where("dueAt", "is not", null)).execute();
}

/** A race that is still open after the change is read as soon as it may be. */
export async function updateOpenRaces(
  tx: Context,
  filter: RaceFilter,
  change: (state: RaceState, row: RaceRow) => RaceState,
): Promise<void> {
  for (const row of await lockOpenRaces(tx, filter)) {
    const columns = stateColumns(
      change(stateOf(row), row),
      { ...row, requestedAt: tx.now() },
      tx.now(),
    );
    await tx.db.updateTable("races").set(columns).where("id", "=", row.id).execute();
  }
}
