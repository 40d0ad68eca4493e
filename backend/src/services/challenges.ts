import {
  CHALLENGE_LIFETIME_MS,
  MAX_LIVE_CHALLENGES,
  type Challenge,
  type ChallengePreview,
  type ErrorCode,
  type NewChallenge,
} from "@rivalry/core/api";
import { nameKeyOf } from "@rivalry/core/game";

import type { ChallengeRow } from "../db/schema.ts";
import { Refusal } from "../errors.ts";
import { asUser } from "./accounts.ts";
import { challengeFor, isParty, liveChallenges, previewOf } from "./challengeViews.ts";
import { inTransaction, type Context } from "./context.ts";
import { callOffRaces } from "./raceRows.ts";
import { randomText } from "./secrets.ts";
import { spend } from "./throttle.ts";

export const WHY_CLOSED = {
  accepted: "challengeUsed",
  expired: "challengeExpired",
  revoked: "challengeRevoked",
} as const satisfies Partial<Record<ChallengePreview["status"], ErrorCode>>;

export function issueChallenge(
  context: Context,
  userId: string,
  { playerName, clientId }: NewChallenge,
): Promise<Challenge> {
  return asUser(context, userId, async (tx) => {
    const earlier =
      clientId &&
      (await tx.db
        .selectFrom("challenges")
        .selectAll()
        .where("challengerUserId", "=", userId)
        .where("clientId", "=", clientId)
        .executeTakeFirst());
    if (earlier) return challengeFor(tx, userId, earlier);

    await requireRoom(tx, userId);
    await spend(tx, "creationsPerUser", userId);
    const createdAt = tx.now();
    const row = await tx.db
      .insertInto("challenges")
      .values({
        id: randomText(16),
        clientId,
        status: "open",
        challengerUserId: userId,
        challengerPlayerName: playerName,
        createdAt,
        expiresAt: createdAt + CHALLENGE_LIFETIME_MS,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    return challengeFor(tx, userId, row);
  });
}

export function acceptChallenge(
  context: Context,
  userId: string,
  id: string,
  playerName: string,
): Promise<Challenge> {
  return asUser(context, userId, async (tx) => {
    const row = await lockChallenge(tx, id);
    const { status } = previewOf(row, tx.now());
    if (status !== "open") throw new Refusal(WHY_CLOSED[status]);
    if (row.challengerUserId === userId) throw new Refusal("ownChallenge");
    if (nameKeyOf(row.challengerPlayerName) === nameKeyOf(playerName)) {
      throw new Refusal("samePlayer");
    }
    await requireRoom(tx, userId);

    const acceptance = {
      status: "accepted",
      acceptedByUserId: userId,
      acceptedPlayerName: playerName,
      acceptedAt: tx.now(),
    } as const;
    await tx.db.updateTable("challenges").set(acceptance).where("id", "=", id).execute();
    return challengeFor(tx, userId, { ...row, ...acceptance });
  });
}

/** Revokes an open link, or ends a partnership along with its open races. */
export function endChallenge(context: Context, userId: string, id: string): Promise<void> {
  return inTransaction(context, async (tx) => {
    const row = await lockChallenge(tx, id);
    if (!isParty(row, userId)) throw new Refusal("notFound");
    if (row.endedAt !== null) return;

    const status = row.status === "open" ? "revoked" : row.status;
    await tx.db
      .updateTable("challenges")
      .set({ status, endedAt: tx.now() })
      .where("id", "=", id)
      .execute();
    await callOffRaces(tx, id);
  });
}

/** An update that changes nothing holds the row to the end of the transaction, on both databases. */
export function lockChallenge(tx: Context, id: string): Promise<ChallengeRow> {
  return tx.db
    .updateTable("challenges")
    .set((row) => ({ createdAt: row.ref("createdAt") }))
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal("notFound"));
}

async function requireRoom(tx: Context, userId: string): Promise<void> {
  const live = await liveChallenges(tx, userId);
  if (live.length >= MAX_LIVE_CHALLENGES) throw new Refusal("tooManyChallenges");
}
