import { setTimeout as sleep } from "node:timers/promises";

import { API_TIMEOUT_MS, type NewRace, type SharedRace } from "@rivalry/core/api";

import { ApiError } from "../../errors.ts";
import { inTransaction, type Context } from "../context.ts";
import { createRace } from "./create.ts";
import { updateOpenRaces } from "./rows.ts";
import type { RaceSchedule } from "./schedule.ts";
import { readRace } from "./views.ts";

/** A phone is answered before it gives up. The reading goes on without it. */
const MAX_WAIT_MS = 0.7 * API_TIMEOUT_MS;

export async function startRace(
  context: Context,
  schedule: RaceSchedule,
  userId: string,
  request: NewRace,
): Promise<SharedRace> {
  const id = await createRace(context, userId, request);
  await judgeSoon(schedule, id);
  const race = await readRace(context, userId, id);
  if (race.calledOff !== "pastCap") return race;

  await context.db.deleteFrom("races").where("id", "=", id).execute();
  throw new ApiError("pastXpCap");
}

/** The race is read now or, if it was read within the last minute, as soon as that is over. */
export async function requestJudgement(
  context: Context,
  schedule: RaceSchedule,
  userId: string,
  id: string,
): Promise<SharedRace> {
  // Throws for someone else's race.
  await readRace(context, userId, id);
  await inTransaction(context, (tx) => updateOpenRaces(tx, ["id", id], (race) => race));
  await judgeSoon(schedule, id);
  return readRace(context, userId, id);
}

function judgeSoon(schedule: RaceSchedule, id: string): Promise<void> {
  return Promise.race([schedule.judge(id), sleep(MAX_WAIT_MS, undefined, { ref: false })]);
}
