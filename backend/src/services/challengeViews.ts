import {
  LISTED_AFTER_END_MS,
  sidesOf,
  type Challenge,
  type ChallengePreview,
  type ChallengeSides,
  type ChallengeView,
  type Page,
  type PageQuery,
} from "@rivalry/core/api";
import type { SelectQueryBuilder } from "kysely";

import { compiledOnce } from "../db/compiledOnce.ts";
import { boundsOf, pageOf, paged, type PageBounds } from "../db/paging.ts";
import type { ChallengeRow, Db, Tables } from "../db/schema.ts";
import { ApiError } from "../errors.ts";
import type { Context } from "./context.ts";

export type Partner = ChallengeSides & { partnerId: string };

const PARTNER_COLUMNS = [
  "challengerUserId",
  "challengerPlayerName",
  "acceptedByUserId",
  "acceptedPlayerName",
  "acceptedAt",
  "endedAt",
] as const;

function statusOf(row: ChallengeRow, now: number): Challenge["status"] {
  return row.status === "open" && row.expiresAt <= now ? "expired" : row.status;
}

/** A link gets passed around, so it names the challenger only while it can be accepted. */
export function previewOf(row: ChallengeRow, now: number): ChallengePreview {
  const status = statusOf(row, now);
  const challengerPlayerName = status === "open" ? row.challengerPlayerName : "";
  return { challengerPlayerName, status, expiresAt: row.expiresAt };
}

export function isParty(row: ChallengeRow, userId: string): boolean {
  return row.challengerUserId === userId || row.acceptedByUserId === userId;
}

/** The challenge as one of its two parties sees it. */
export function challengeFor(context: Context, userId: string, row: ChallengeRow): Challenge {
  return {
    url: `${context.publicUrl()}/challenge/${row.id}`,
    role: roleOf(userId, row),
    ...row,
    status: statusOf(row, context.now()),
  };
}

function roleOf(userId: string, row: Pick<ChallengeRow, "challengerUserId">): Challenge["role"] {
  return row.challengerUserId === userId ? "challenger" : "acceptor";
}

export function partnerIn(
  userId: string,
  row: Pick<ChallengeRow, (typeof PARTNER_COLUMNS)[number]>,
): Partner | null {
  const role = roleOf(userId, row);
  const sides = sidesOf({ role, ...row });
  const partnerId = role === "challenger" ? row.acceptedByUserId : row.challengerUserId;
  return sides && partnerId ? { partnerId, ...sides } : null;
}

export function findChallenge({ db }: Context, id: string): Promise<ChallengeRow | undefined> {
  return db.selectFrom("challenges").selectAll().where("id", "=", id).executeTakeFirst();
}

export async function readChallenge(
  context: Context,
  userId: string | null,
  id: string,
): Promise<ChallengeView> {
  const row = await findChallenge(context, id);
  if (!row) throw new ApiError("notFound");
  return userId !== null && isParty(row, userId)
    ? challengeFor(context, userId, row)
    : previewOf(row, context.now());
}

/** The user's challenges that had neither expired nor ended by `since`. */
type Live = { userId: string; since: number };

const livePage = compiledOnce(({ db }, args: Live & PageBounds) =>
  paged(live(db, args).selectAll(), args).compile(),
);

const liveSides = compiledOnce(({ db }, args: Live) =>
  live(db, args).select(PARTNER_COLUMNS).compile(),
);

export async function listChallenges(
  context: Context,
  userId: string,
  page: PageQuery,
): Promise<Page<Challenge>> {
  const since = context.now() - LISTED_AFTER_END_MS;
  const rows = await livePage(context, { userId, since, ...boundsOf(page) });
  const challenges = rows.map((row) => challengeFor(context, userId, row));
  return pageOf(challenges, "createdAt", page);
}

/** The user's open challenges, and the accepted ones that have not been ended. */
export async function countLiveChallenges(context: Context, userId: string): Promise<number> {
  const rows = await liveSides(context, { userId, since: context.now() });
  return rows.filter(({ endedAt }) => endedAt === null).length;
}

export async function partnersOf(context: Context, userId: string): Promise<Partner[]> {
  const rows = await liveSides(context, { userId, since: context.now() });
  return rows.map((row) => partnerIn(userId, row)).filter((partner) => partner !== null);
}

function live(db: Db, { userId, since }: Live): SelectQueryBuilder<Tables, "challenges", object> {
  return db
    .selectFrom("challenges")
    .where((row) => row("challengerUserId", "=", userId).or("acceptedByUserId", "=", userId))
    .where((row) => row("endedAt", "is", null).or("endedAt", ">", since))
    .where((row) => row("status", "!=", "open").or("expiresAt", ">", since));
}
