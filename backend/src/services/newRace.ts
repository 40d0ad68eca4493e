import { randomUUID } from "node:crypto";

import type { NewRace, SharedRace } from "@rivalry/core/api";
import { MAX_OPEN_RACES, judgeRace, scheduleRace } from "@rivalry/core/race";

import type { ChallengeRow, RaceRow } from "../db/schema.ts";
import { Refusal } from "../errors.ts";
import { asUser } from "./accounts.ts";
import { lockChallenge } from "./challenges.ts";
import { findChallenge, isParty, partnerIn, type Partner } from "./challengeViews.ts";
import type { Context } from "./context.ts";
import { isOutOfReach, readRacers } from "./raceReadings.ts";
import { raceFor, stateColumns } from "./raceRows.ts";
import { readRace } from "./races.ts";
import { spend } from "./throttle.ts";

/** The checks run twice: first to spare the hiscores, then under the locks, where they count. */
export async function shareRace(
  context: Context,
  userId: string,
  request: NewRace,
): Promise<SharedRace> {
  const { challengeId, clientId } = request;
  const earlier = await findRepeat(context, userId, clientId);
  if (earlier) return readRace(context, userId, earlier.id);

  const challenge = await findChallenge(context, challengeId);
  const { myName, partnerName } = await admit(context, userId, challenge);
  await spend(context, "creationsPerUser", userId);
  const scheduled = scheduleRace(request, [myName, partnerName]);
  const readings = await readRacers(context, scheduled);
  if (isOutOfReach(scheduled, readings)) throw new Refusal("pastXpCap");

  return asUser(context, userId, async (tx) => {
    const simultaneous = await findRepeat(tx, userId, clientId);
    if (simultaneous) return raceFor(userId, simultaneous);

    const { partnerId } = await admit(tx, userId, await lockChallenge(tx, challengeId));
    const now = tx.now();
    const row: RaceRow = {
      id: randomUUID(),
      clientId: clientId ?? null,
      challengeId,
      creatorId: userId,
      opponentId: partnerId,
      createdAt: now,
      nextJudgeAt: now,
      ...stateColumns(judgeRace(scheduled, readings, now), now, now),
    };
    await tx.db.insertInto("races").values(row).execute();
    return raceFor(userId, row);
  });
}

async function findRepeat(
  { db }: Context,
  userId: string,
  clientId: string | undefined,
): Promise<RaceRow | undefined> {
  if (clientId === undefined) return undefined;
  return db
    .selectFrom("races")
    .selectAll()
    .where("creatorId", "=", userId)
    .where("clientId", "=", clientId)
    .executeTakeFirst();
}

/** The opponent, if this user may start one more race on this challenge. */
async function admit(
  context: Context,
  userId: string,
  challenge: ChallengeRow | undefined,
): Promise<Partner> {
  if (!challenge || !isParty(challenge, userId)) throw new Refusal("notFound");
  const partner = partnerIn(context, userId, challenge);
  if (!partner) throw new Refusal("partnershipEnded");

  const { open } = await context.db
    .selectFrom("races")
    .select(({ fn }) => fn.countAll<number>().as("open"))
    .where("creatorId", "=", userId)
    .where("closesAt", ">", context.now())
    .executeTakeFirstOrThrow();
  if (open >= MAX_OPEN_RACES) throw new Refusal("tooManyRaces");
  return partner;
}
