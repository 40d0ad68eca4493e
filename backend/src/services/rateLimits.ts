import { CODE_LIFETIME_MS, MAX_CODE_GUESSES, type ErrorCode } from "@rivalry/core/api";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@rivalry/core/time";
import { sql } from "kysely";

import { ApiError } from "../errors.ts";
import type { Context } from "./context.ts";

type RateLimit = { max: number; windowMs: number; error?: ErrorCode };

/**
 * Counted in the database, so that they hold across processes and restarts. A "pair" is one client
 * with one e-mail address. It gets only a part of the address's allowance, so a stranger cannot use
 * up the owner's.
 */
const RATE_LIMITS = {
  codesPerPair: { max: 5, windowMs: 15 * MINUTE_MS },
  dailyCodesPerPair: { max: 10, windowMs: DAY_MS },
  dailyCodesPerAddress: { max: 50, windowMs: DAY_MS },
  codesPerClient: { max: 60, windowMs: HOUR_MS },
  guessesPerPair: { max: MAX_CODE_GUESSES, windowMs: CODE_LIFETIME_MS, error: "wrongCode" },
  dailyGuessesPerPair: { max: 20, windowMs: DAY_MS },
  // Any 24 hours touch two windows: 190 guesses at a million codes win once in 5,263.
  dailyGuessesPerAddress: { max: 95, windowMs: DAY_MS },
  signInStepsPerClient: { max: 300, windowMs: HOUR_MS },
  writesPerUser: { max: 300, windowMs: HOUR_MS },
} satisfies Record<string, RateLimit>;

/** A limit, and whom it is counted for. */
export type Counter = [limit: keyof typeof RATE_LIMITS, ...subject: string[]];

/** Counts the uses, and throws if they are too many. Inside a transaction, that undoes the count. */
export async function checkRateLimit(context: Context, counter: Counter, uses = 1): Promise<void> {
  const { max, windowMs, error }: RateLimit = RATE_LIMITS[counter[0]];
  const now = context.now();
  const hasExpired = sql`counters."expiresAt" <= ${now}`;
  const { count, expiresAt } = await context.db
    .insertInto("counters")
    .values({ subjectHash: context.hash(...counter), count: uses, expiresAt: now + windowMs })
    .onConflict((conflict) =>
      conflict.column("subjectHash").doUpdateSet({
        count: sql`excluded.count + case when ${hasExpired} then 0 else counters.count end`,
        expiresAt: sql`case when ${hasExpired} then excluded."expiresAt" else counters."expiresAt" end`,
      }),
    )
    .returning(["count", "expiresAt"])
    .executeTakeFirstOrThrow();
  if (count <= max) return;
  throw error
    ? new ApiError(error)
    : new ApiError("rateLimited", { retryAfterMs: expiresAt - now });
}

export async function refundRateLimit(context: Context, counter: Counter, uses = 1): Promise<void> {
  await context.db
    .updateTable("counters")
    .set((row) => ({ count: row("count", "-", uses) }))
    .where("subjectHash", "=", context.hash(...counter))
    .where("count", ">=", uses)
    .execute();
}

export async function resetRateLimit(context: Context, counter: Counter): Promise<void> {
  const subjectHash = context.hash(...counter);
  await context.db.deleteFrom("counters").where("subjectHash", "=", subjectHash).execute();
}
