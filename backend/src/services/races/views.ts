import { LISTED_AFTER_END_MS, type Page, type PageQuery, type SharedRace } from "@rivalry/core/api";
import type { SelectQueryBuilder } from "kysely";

import { compiledOnce } from "../../db/compiledOnce.ts";
import { boundsOf, pageOf, paged, type PageBounds } from "../../db/paging.ts";
import type { Db, RaceRow, Tables } from "../../db/schema.ts";
import { ApiError } from "../../errors.ts";
import type { Context } from "../context.ts";
import { stateOf } from "./rows.ts";

const SHOWN_COLUMNS = [
  "id",
  "clientId",
  "challengeId",
  "creatorId",
  "state",
  "createdAt",
  "nextJudgeAt",
] as const;
type ShownRow = Pick<RaceRow, (typeof SHOWN_COLUMNS)[number]>;

const oneRace = compiledOnce(({ db }, args: { userId: string; id: string }) =>
  racesOf(db, args.userId).where("id", "=", args.id).compile(),
);

const racesSince = compiledOnce(({ db }, args: PageBounds & { userId: string; since: number }) =>
  paged(racesOf(db, args.userId).where("closesAt", ">", args.since), args).compile(),
);

export async function readRace(context: Context, userId: string, id: string): Promise<SharedRace> {
  const [row] = await oneRace(context, { userId, id });
  if (!row) throw new ApiError("notFound");
  return raceFor(userId, row);
}

export async function listRaces(
  context: Context,
  userId: string,
  page: PageQuery,
): Promise<Page<SharedRace>> {
  const since = context.now() - LISTED_AFTER_END_MS;
  const rows = await racesSince(context, { userId, since, ...boundsOf(page) });
  const races = rows.map((row) => raceFor(userId, row));
  return pageOf(races, "createdAt", page);
}

function racesOf(db: Db, userId: string): SelectQueryBuilder<Tables, "races", ShownRow> {
  return db
    .selectFrom("races")
    .select(SHOWN_COLUMNS)
    .where((race) => race("creatorId", "=", userId).or("opponentId", "=", userId));
}

function raceFor(userId: string, row: ShownRow): SharedRace {
  const { id, challengeId, createdAt, nextJudgeAt } = row;
  const isMine = row.creatorId === userId;
  const clientId = isMine ? row.clientId : null;
  return Object.assign(stateOf(row), { id, challengeId, createdAt, isMine, clientId, nextJudgeAt });
}
