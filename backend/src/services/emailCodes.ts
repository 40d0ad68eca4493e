import { randomInt } from "node:crypto";

import { CODE_DIGITS, CODE_LIFETIME_MS, MAX_CODE_GUESSES, type Session } from "@rivalry/core/api";

import { Refusal } from "../errors.ts";
import { inTransaction, type Context } from "./context.ts";
import { startSession } from "./sessions.ts";
import { spend } from "./throttle.ts";

/** A new code replaces the one before. The address is used to send it, and then forgotten. */
export async function mailCode(context: Context, email: string, client: string): Promise<void> {
  await spend(context, "codesPerClient", client);
  await spend(context, "codesPerAddress", email);
  await spend(context, "dailyCodesPerAddress", email);

  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, "0");
  const fresh = {
    codeHash: context.hash("code", email, code),
    guesses: 0,
    expiresAt: context.now() + CODE_LIFETIME_MS,
  };
  await context.db
    .insertInto("codes")
    .values({ identityHash: context.hash("email", email), ...fresh })
    .onConflict((conflict) => conflict.column("identityHash").doUpdateSet(fresh))
    .execute();
  await context.sendCode(email, code);
}

export async function signInWithCode(
  context: Context,
  { email, code }: { email: string; code: string },
  client: string,
): Promise<Session> {
  await spend(context, "signInStepsPerClient", client);
  const identityHash = context.hash("email", email);

  // A wrong guess returns rather than throws, since its count has to be committed.
  const session = await inTransaction(context, async (tx) => {
    const pending = await tx.db
      .updateTable("codes")
      .set((row) => ({ guesses: row("guesses", "+", 1) }))
      .where("identityHash", "=", identityHash)
      .where("guesses", "<", MAX_CODE_GUESSES)
      .where("expiresAt", ">", tx.now())
      .returning("codeHash")
      .executeTakeFirst();
    if (pending?.codeHash !== tx.hash("code", email, code)) return null;

    await tx.db.deleteFrom("codes").where("identityHash", "=", identityHash).execute();
    return startSession(tx, identityHash);
  });
  if (!session) throw new Refusal("wrongCode");
  return session;
}
