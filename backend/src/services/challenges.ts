import {
  CHALLENGE_LIFETIME_MS,
  MAX_LIVE_CHALLENGES,
  type Challenge,
  type ChallengePreview,
  type ErrorCode,
  type NewChallenge,
} from "@rivalry/core/api";
import { nameKeyOf } from "@rivalry/core/game";
import { callOff } from "@rivalry/core/race";

import type { ChallengeRow } from "../db/schema.ts";
import { ApiError } from "../errors.ts";
import { asUser } from "./accounts.ts";
import { challengeFor, countLiveChallenges, isParty, previewOf } from "./challengeViews.ts";
import { inTransaction, locked, type Context } from "./context.ts";
import { updateOpenRaces } from "./races/rows.ts";
import { randomText } from "./secrets.ts";
import { checkRateLimit } from "./rateLimits.ts";

export const ERROR_FOR_STATUS = {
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
    await checkRateLimit(tx, ["writesPerUser", userId]);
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
    if (status !== "open") throw new ApiError(ERROR_FOR_STATUS[status]);
    if (row.challengerUserId === userId) throw new ApiError("ownChallenge");
    if (nameKeyOf(row.challengerPlayerName) === nameKeyOf(playerName)) {
      throw new ApiError("samePlayer");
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

/** Revokes an open challenge, or ends an accepted one and calls off its open races. */
export function endChallenge(
  context: Context,
  userId: string,
  id: string,
  { onlyIfOpen }: { onlyIfOpen: boolean },
): Promise<void> {
  return inTransaction(context, async (tx) => {
    const row = await lockOwnChallenge(tx, userId, id);
    if (row.endedAt !== null) return;
    if (onlyIfOpen && row.status === "accepted") throw new ApiError("challengeUsed");

    const status = row.status === "open" ? "revoked" : row.status;
    await tx.db
      .updateTable("challenges")
      .set({ status, endedAt: tx.now() })
      .where("id", "=", id)
      .execute();
    await updateOpenRaces(tx, ["challengeId", id], (race) =>
      callOff(race, "rivalryEnded", tx.now()),
    );
  });
}

export async function lockOwnChallenge(
  tx: Context,
  userId: string,
  id: string,
): Promise<ChallengeRow> {
  const row = await lockChallenge(tx, id);
  if (!isParty(row, userId)) throw new ApiError("notFound");
  return row;
}

function lockChallenge(tx: Context, id: string): Promise<ChallengeRow> {
  const challenge = tx.db.selectFrom("challenges").selectAll().where("id", "=", id);
  return locked(tx, challenge).executeTakeFirstOrThrow(() => new ApiError("notFound"));
}

async function requireRoom(tx: Context, userId: string): Promise<void> {
  const count = await countLiveChallenges(tx, userId);
  if (count >= MAX_LIVE_CHALLENGES) throw new ApiError("tooManyChallenges");
}
