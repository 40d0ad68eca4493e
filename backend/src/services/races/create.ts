import { randomUUID } from "node:crypto";

import type { NewRace } from "@rivalry/core/api";
import { isKnownSkill } from "@rivalry/core/game";
import { MAX_OPEN_RACES, scheduleRace } from "@rivalry/core/race";

import { ApiError } from "../../errors.ts";
import { asUser } from "../accounts.ts";
import { lockOwnChallenge } from "../challenges.ts";
import { partnerIn } from "../challengeViews.ts";
import type { Context } from "../context.ts";
import { checkRateLimit } from "../rateLimits.ts";
import { stateColumns } from "./timing.ts";

/** Stores a scheduled race, due at once, and gives its id. A repeat gives the first one's. */
export async function createRace(
  context: Context,
  userId: string,
  { challengeId, clientId, ...terms }: NewRace,
): Promise<string> {
  // The partner's phone prints the skill's name.
  if (!isKnownSkill(terms.skillKey)) {
    throw new ApiError("invalidRequest", { message: "There is no such skill" });
  }
  return asUser(context, userId, async (tx) => {
    const created = tx.db.selectFrom("races").where("creatorId", "=", userId);
    const earlier =
      clientId && (await created.select("id").where("clientId", "=", clientId).executeTakeFirst());
    if (earlier) return earlier.id;

    const partner = partnerIn(userId, await lockOwnChallenge(tx, userId, challengeId));
    if (!partner) throw new ApiError("partnershipEnded");
    const now = tx.now();
    const { open } = await created
      .select(({ fn }) => fn.countAll<number>().as("open"))
      .where("closesAt", ">", now)
      .executeTakeFirstOrThrow();
    if (open >= MAX_OPEN_RACES) throw new ApiError("tooManyRaces");
    await checkRateLimit(tx, ["writesPerUser", userId]);

    const id = randomUUID();
    const race = scheduleRace(terms, [partner.myName, partner.partnerName]);
    await tx.db
      .insertInto("races")
      .values({
        id,
        clientId,
        challengeId,
        creatorId: userId,
        opponentId: partner.partnerId,
        createdAt: now,
        nextJudgeAt: now,
        ...stateColumns(race, { createdAt: now, requestedAt: now }, now),
      })
      .execute();
    return id;
  });
}
