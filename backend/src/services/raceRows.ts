import type { SharedRace } from "@rivalry/core/api";
import { isRaceOpen, raceStateSchema, type RaceState } from "@rivalry/core/race";
import { DAY_MS } from "@rivalry/core/time";

import type { RaceRow } from "../db/schema.ts";
import { Refusal } from "../errors.ts";
import type { Context } from "./context.ts";

export function stateOf(row: RaceRow): RaceState {
  return raceStateSchema.parse(JSON.parse(row.state));
}

/** A race whose racers cannot be read gets as long to start as it would have had to run. */
export function stateColumns(
  state: RaceState,
  createdAt: number,
  now: number,
): Pick<RaceRow, "state" | "closesAt"> {
  const dueAt = state.endAt ?? createdAt + state.durationDays * DAY_MS;
  return {
    state: JSON.stringify(state),
    closesAt: isRaceOpen(state) ? dueAt : Math.min(dueAt, now),
  };
}

export function raceFor(userId: string, row: RaceRow): SharedRace {
  const { id, challengeId, createdAt, nextJudgeAt } = row;
  const isMine = row.creatorId === userId;
  const clientId = isMine ? row.clientId : null;
  return { ...stateOf(row), id, challengeId, createdAt, isMine, clientId, nextJudgeAt };
}

/** Ends a race now, with no winner. */
export function calledOff(state: RaceState, now: number): RaceState {
  return { ...state, status: "expired", endAt: state.endAt && Math.min(state.endAt, now) };
}

/** Changes an open race under its lock. A verdict, once stored, never changes. */
export async function moveRace(
  tx: Context,
  id: string,
  move: (state: RaceState, row: RaceRow) => RaceState,
): Promise<RaceRow> {
  const update = tx.db.updateTable("races").where("id", "=", id);
  const row = await update
    .set((race) => ({ createdAt: race.ref("createdAt") }))
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal("notFound"));
  const state = stateOf(row);
  if (!isRaceOpen(state)) return row;

  const columns = stateColumns(move(state, row), row.createdAt, tx.now());
  await update.set(columns).execute();
  return { ...row, ...columns };
}

export async function callOffRaces(tx: Context, challengeId: string): Promise<void> {
  const open = await tx.db
    .selectFrom("races")
    .select("id")
    .where("challengeId", "=", challengeId)
    .where("closesAt", ">", tx.now())
    .execute();
  for (const { id } of open) await moveRace(tx, id, (state) => calledOff(state, tx.now()));
}
