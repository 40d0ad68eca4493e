import { LOOKUP_INTERVAL_MS } from "@rivalry/core/hiscores";
import { LAST_READING_GRACE_MS, judgeRace, needsReading, restartRacer } from "@rivalry/core/race";

import type { RaceRow } from "../../db/schema.ts";
import { inTransaction, type Context } from "../context.ts";
import { saveAccount } from "./racers.ts";
import { lookUpRacer, type RacerLookup } from "./readings.ts";
import { lockOpenRaces, stateOf } from "./rows.ts";
import { stateColumns } from "./timing.ts";

/** Reads both racers and judges, unless the race is not due or another process has claimed it. */
export async function judgeIfDue(context: Context, id: string): Promise<void> {
  const claimed = await claim(context, id);
  if (!claimed) return;

  const race = { ...stateOf(claimed), id };
  const isTooLate = context.now() >= claimed.closesAt + LAST_READING_GRACE_MS;
  const lookups = isTooLate
    ? []
    : await Promise.all([lookUpRacer(context, race, 0), lookUpRacer(context, race, 1)]);
  await inTransaction(context, (tx) => saveJudgement(tx, claimed, lookups));
}

/** The race stays due, so if this process dies, another takes it over a minute later. */
function claim({ db, now }: Context, id: string): Promise<RaceRow | undefined> {
  return db
    .updateTable("races")
    .set({ nextJudgeAt: now() + LOOKUP_INTERVAL_MS })
    .where("id", "=", id)
    .where("dueAt", "<=", now())
    .where("nextJudgeAt", "<=", now())
    .returningAll()
    .executeTakeFirst();
}

async function saveJudgement(tx: Context, claimed: RaceRow, lookups: RacerLookup[]): Promise<void> {
  const [row] = await lockOpenRaces(tx, ["id", claimed.id]);
  // It was called off meanwhile, or the claim ran out and another process has it.
  if (row?.nextJudgeAt !== claimed.nextJudgeAt) return;

  let race = { ...stateOf(row), createdAt: row.createdAt };
  for (const [place, { account, isBaseline }] of lookups.entries()) {
    if (account) await saveAccount(tx, { raceId: row.id, place }, account);
    if (isBaseline) race = restartRacer(race, place);
  }
  const now = tx.now();
  const readings = [lookups[0]?.reading ?? null, lookups[1]?.reading ?? null] as const;
  const { createdAt, ...judged } = judgeRace(race, readings, now, LAST_READING_GRACE_MS);

  // A failed look-up, or a shared answer from before the request, leaves the request standing.
  const isRequestMet = lookups.every(
    ({ isAnswered, askedAt }) => isAnswered && askedAt >= (row.requestedAt ?? 0),
  );
  const requestedAt = isRequestMet && !needsReading(judged) ? null : row.requestedAt;
  await tx.db
    .updateTable("races")
    .set({
      ...stateColumns(judged, { createdAt, requestedAt }, now),
      nextJudgeAt: Math.max(0, ...lookups.map(({ askedAt }) => askedAt + LOOKUP_INTERVAL_MS)),
    })
    .where("id", "=", row.id)
    .execute();
}
