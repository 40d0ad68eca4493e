import { LISTED_AFTER_END_MS, type Page, type PageQuery, type SharedRace } from "@rivalry/core/api";
import { LOOKUP_INTERVAL_MS } from "@rivalry/core/hiscores";
import { isRaceOpen, judgeRace, type RaceReadings } from "@rivalry/core/race";
import type { SelectQueryBuilder } from "kysely";

import { pageOf, paged } from "../db/paging.ts";
import type { RaceRow, Tables } from "../db/schema.ts";
import { Refusal } from "../errors.ts";
import { inTransaction, type Context } from "./context.ts";
import { isOutOfReach, readRacers } from "./raceReadings.ts";
import { calledOff, moveRace, raceFor } from "./raceRows.ts";

export async function readRace(context: Context, userId: string, id: string): Promise<SharedRace> {
  const row = await racesOf(context, userId)
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => new Refusal("notFound"));
  return upToDate(context, userId, row);
}

export async function listRaces(
  context: Context,
  userId: string,
  page: PageQuery,
): Promise<Page<SharedRace>> {
  const since = context.now() - LISTED_AFTER_END_MS;
  const listed = racesOf(context, userId).where("closesAt", ">", since);
  const rows = await paged(listed, "createdAt", page).execute();
  const races = await Promise.all(rows.map((row) => upToDate(context, userId, row)));
  return pageOf(races, "createdAt", page);
}

/** Reads both racers and judges, unless that was done within the last minute. */
export async function judgeOnRequest(
  context: Context,
  userId: string,
  id: string,
): Promise<SharedRace> {
  const race = await readRace(context, userId, id);
  if (!isRaceOpen(race)) return race;

  const now = context.now();
  const { numUpdatedRows } = await context.db
    .updateTable("races")
    .set({ nextJudgeAt: now + LOOKUP_INTERVAL_MS })
    .where("id", "=", id)
    .where("nextJudgeAt", "<=", now)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) return readRace(context, userId, id);
  return raceFor(userId, await judge(context, id, await readRacers(context, race)));
}

/** Expiry is stored before anyone is told of it, so that a judgement under way cannot undo it. */
async function upToDate(context: Context, userId: string, row: RaceRow): Promise<SharedRace> {
  const race = raceFor(userId, row);
  const isOverdue = isRaceOpen(race) && row.closesAt <= context.now();
  return isOverdue ? raceFor(userId, await judge(context, row.id, [null, null])) : race;
}

function judge(context: Context, id: string, readings: RaceReadings): Promise<RaceRow> {
  return inTransaction(context, (tx) =>
    moveRace(tx, id, (state, { closesAt }) => {
      const now = tx.now();
      const cannotStart =
        state.status === "scheduled" && (closesAt <= now || isOutOfReach(state, readings));
      return cannotStart ? calledOff(state, now) : judgeRace(state, readings, now);
    }),
  );
}

function racesOf({ db }: Context, userId: string): SelectQueryBuilder<Tables, "races", RaceRow> {
  return db
    .selectFrom("races")
    .selectAll()
    .where((race) => race("creatorId", "=", userId).or("opponentId", "=", userId));
}
