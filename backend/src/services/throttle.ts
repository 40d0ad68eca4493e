import { DAY_MS, HOUR_MS, MINUTE_MS } from "@rivalry/core/time";
import { sql } from "kysely";

import { Refusal } from "../errors.ts";
import type { Context } from "./context.ts";

/** These are counted in the database, so that they hold across processes and restarts. */
export const RATES = {
  codesPerAddress: { most: 5, windowMs: 15 * MINUTE_MS },
  dailyCodesPerAddress: { most: 20, windowMs: DAY_MS },
  codesPerClient: { most: 60, windowMs: HOUR_MS },
  signInStepsPerClient: { most: 300, windowMs: HOUR_MS },
  creationsPerUser: { most: 300, windowMs: HOUR_MS },
} as const;
type Rate = keyof typeof RATES;

/** Counts one use, and refuses it if it is one too many. */
export async function spend(context: Context, rate: Rate, subject: string): Promise<void> {
  const { most, windowMs } = RATES[rate];
  const now = context.now();
  const fresh = { count: 1, expiresAt: now + windowMs };
  const isOver = sql`counters."expiresAt" <= ${now}`;
  const { count, expiresAt } = await context.db
    .insertInto("counters")
    .values({ subjectHash: context.hash(rate, subject), ...fresh })
    .onConflict((conflict) =>
      conflict.column("subjectHash").doUpdateSet({
        count: sql`case when ${isOver} then 1 else counters.count + 1 end`,
        expiresAt: sql`case when ${isOver} then excluded."expiresAt" else counters."expiresAt" end`,
      }),
    )
    .returning(["count", "expiresAt"])
    .executeTakeFirstOrThrow();
  if (count > most) throw new Refusal("rateLimited", { retryAfterMs: expiresAt - now });
}

export async function forgetCount(context: Context, rate: Rate, subject: string): Promise<void> {
  const subjectHash = context.hash(rate, subject);
  await context.db.deleteFrom("counters").where("subjectHash", "=", subjectHash).execute();
}
