import { LISTED_AFTER_END_MS, type Page, type PageQuery, type SharedRace } from "@rivalry/core/api";
import type { SelectQueryBuilder } from "kysely";

import { pageOf, paged } from "../../db/paging.ts";
import type { RaceRow, Tables } from "../../db/schema.ts";
import { ApiError } from "../../errors.ts";
import type { Context } from "../context.ts";
import { raceFor } from "./rows.ts";

export async function readRace(context: Context, userId: string, id: string): Promise<SharedRace> {
  const row = await racesOf(context, userId)
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => new ApiError("notFound"));
  return raceFor(userId, row);
}

export async function listRaces(
  context: Context,
  userId: string,
  page: PageQuery,
): Promise<Page<SharedRace>> {
  const since = context.now() - LISTED_AFTER_END_MS;
  const listed = racesOf(context, userId).where("closesAt", ">", since);
  const rows = await paged(listed, "createdAt", page).execute();
  const races = rows.map((row) => raceFor(userId, row));
  return pageOf(races, "createdAt", page);
}

function racesOf({ db }: Context, userId: string): SelectQueryBuilder<Tables, "races", RaceRow> {
  return db
    .selectFrom("races")
    .selectAll()
    .where((race) => race("creatorId", "=", userId).or("opponentId", "=", userId));
}
