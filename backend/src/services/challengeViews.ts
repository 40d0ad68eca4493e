import {
  LISTED_AFTER_END_MS,
  partnershipOf,
  type Challenge,
  type ChallengePreview,
  type ChallengeView,
  type Page,
  type PageQuery,
  type Partnership,
} from "@rivalry/core/api";
import type { SelectQueryBuilder } from "kysely";

import { pageOf, paged } from "../db/paging.ts";
import type { ChallengeRow, Tables } from "../db/schema.ts";
import { Refusal } from "../errors.ts";
import type { Context } from "./context.ts";

export type Partner = Partnership & { challengeId: string; partnerId: string };

export function previewOf(row: ChallengeRow, now: number): ChallengePreview {
  const status = row.status === "open" && row.expiresAt <= now ? "expired" : row.status;
  return { challengerPlayerName: row.challengerPlayerName, status, expiresAt: row.expiresAt };
}

export function isParty(row: ChallengeRow, userId: string): boolean {
  return row.challengerUserId === userId || row.acceptedByUserId === userId;
}

/** The challenge as one of its two parties sees it. */
export function challengeFor(context: Context, userId: string, row: ChallengeRow): Challenge {
  const { clientId, ...fields } = row;
  return {
    ...fields,
    ...previewOf(row, context.now()),
    url: `${context.publicUrl()}/challenge/${row.id}`,
    role: row.challengerUserId === userId ? "challenger" : "acceptor",
  };
}

export function partnerIn(context: Context, userId: string, row: ChallengeRow): Partner | null {
  const partnership = partnershipOf(challengeFor(context, userId, row));
  const partnerId = row.challengerUserId === userId ? row.acceptedByUserId : row.challengerUserId;
  return partnership && partnerId ? { ...partnership, challengeId: row.id, partnerId } : null;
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
  if (!row) throw new Refusal("notFound");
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

/** The user's open links and partnerships. */
export function liveChallenges(context: Context, userId: string): Promise<ChallengeRow[]> {
  return liveSince(context, userId, context.now()).where("endedAt", "is", null).execute();
}

export async function partnersOf(context: Context, userId: string): Promise<Partner[]> {
  const rows = await liveChallenges(context, userId);
  return rows.flatMap((row) => partnerIn(context, userId, row) ?? []);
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
