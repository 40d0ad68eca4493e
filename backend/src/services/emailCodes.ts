import { randomInt } from "node:crypto";

import { CODE_DIGITS, CODE_LIFETIME_MS, type Session } from "@rivalry/core/api";

import { ApiError } from "../errors.ts";
import { inTransaction, type Context } from "./context.ts";
import { checkRateLimit, refundRateLimit, resetRateLimit, type Counter } from "./rateLimits.ts";
import { startSession } from "./sessions.ts";

/**
 * A new code replaces only the one that the same client asked for, so a stranger's request does not
 * end the owner's. The address is used to send it, and then forgotten.
 */
export async function mailCode(context: Context, email: string, client: string): Promise<void> {
  await checkRateLimit(context, ["signInStepsPerClient", client]);
  const counters: Counter[] = [
    ["codesPerClient", client],
    ["dailyCodesPerAddress", email],
    ["dailyCodesPerPair", email, client],
    ["codesPerPair", email, client],
  ];
  await inTransaction(context, async (tx) => {
    for (const counter of counters) await checkRateLimit(tx, counter);
  });

  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, "0");
  try {
    await context.sendCode(email, code);
  } catch (error) {
    for (const counter of counters) await refundRateLimit(context, counter);
    throw error;
  }

  const { db, hash, now } = context;
  const fresh = { codeHash: hash("code", email, code), expiresAt: now() + CODE_LIFETIME_MS };
  await db
    .insertInto("codes")
    .values({
      identityHash: hash("email", email),
      clientHash: hash("client", email, client),
      ...fresh,
    })
    .onConflict((conflict) => conflict.columns(["identityHash", "clientHash"]).doUpdateSet(fresh))
    .execute();
  await resetRateLimit(context, ["guessesPerPair", email, client]);
}

/** Any client may enter any of the address's codes, since a phone can change network meanwhile. */
export async function signInWithCode(
  context: Context,
  { email, code }: { email: string; code: string },
  client: string,
): Promise<Session> {
  await checkRateLimit(context, ["signInStepsPerClient", client]);
  const identityHash = context.hash("email", email);
  const dailyCounters: Counter[] = [
    ["dailyGuessesPerPair", email, client],
    ["dailyGuessesPerAddress", email],
  ];

  // A wrong guess returns rather than throws, since its count has to be committed.
  const session = await inTransaction(context, async (tx) => {
    const codes = await tx.db
      .selectFrom("codes")
      .select("codeHash")
      .where("identityHash", "=", identityHash)
      .where("expiresAt", ">", tx.now())
      .execute();
    if (codes.length === 0) return null;

    await checkRateLimit(tx, ["guessesPerPair", email, client]);
    // A guess has a chance against each code, and is counted once for each.
    for (const counter of dailyCounters) await checkRateLimit(tx, counter, codes.length);
    const guessHash = tx.hash("code", email, code);
    if (!codes.some(({ codeHash }) => codeHash === guessHash)) return null;

    for (const counter of dailyCounters) await refundRateLimit(tx, counter, codes.length);
    const { numDeletedRows } = await tx.db
      .deleteFrom("codes")
      .where("identityHash", "=", identityHash)
      .executeTakeFirstOrThrow();
    return numDeletedRows > 0n ? startSession(tx, identityHash) : null;
  });
  if (!session) throw new ApiError("wrongCode");
  return session;
}
