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

import { pageOf, paged } from "../db/paging.ts";
import type { ChallengeRow, Tables } from "../db/schema.ts";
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
    ...row,
    status: statusOf(row, context.now()),
    url: `${context.publicUrl()}/challenge/${row.id}`,
    role: roleOf(userId, row),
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

export async function listChallenges(
  context: Context,
  userId: string,
  page: PageQuery,
): Promise<Page<Challenge>> {
  const listed = liveSince(context, userId, context.now() - LISTED_AFTER_END_MS);
  const rows = await paged(listed, "createdAt", page).execute();
  const challenges = rows.map((row) => challengeFor(context, userId, row));
  return pageOf(challenges, "createdAt", page);
}

/** The user's open challenges, and the accepted ones that have not been ended. */
export function liveChallenges(context: Context, userId: string): Promise<ChallengeRow[]> {
  return liveSince(context, userId, context.now()).where("endedAt", "is", null).execute();
}

export async function partnersOf(context: Context, userId: string): Promise<Partner[]> {
  const live = liveSince(context, userId, context.now());
  const rows = await live.clearSelect().select(PARTNER_COLUMNS).execute();
  return rows.flatMap((row) => partnerIn(userId, row) ?? []);
}

/** The user's challenges that had neither expired nor ended by that moment. */
function liveSince(
  { db }: Context,
  userId: string,
  moment: number,
): SelectQueryBuilder<Tables, "challenges", ChallengeRow> {
  return db
    .selectFrom("challenges")
    .selectAll()
    .where((row) => row("challengerUserId", "=", userId).or("acceptedByUserId", "=", userId))
    .where((row) => row("endedAt", "is", null).or("endedAt", ">", moment))
    .where((row) => row("status", "!=", "open").or("expiresAt", ">", moment));
}
