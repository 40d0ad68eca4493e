import { randomUUID } from "node:crypto";

import { SESSION_LIFETIME_MS, type Session } from "@rivalry/core/api";

import { compiledOnce } from "../db/compiledOnce.ts";
import type { Context } from "./context.ts";
import { randomText } from "./secrets.ts";

/** Signs in whoever has proved this identity, and makes their account if it is their first time. */
export async function startSession(
  { db, now, hash }: Context,
  identityHash: string,
): Promise<Session> {
  const { id: userId } = await db
    .insertInto("accounts")
    .values({ id: randomUUID(), identityHash, createdAt: now() })
    // Changes nothing, but unlike "do nothing" it returns the row.
    .onConflict((conflict) => conflict.column("identityHash").doUpdateSet({ identityHash }))
    .returning("id")
    .executeTakeFirstOrThrow();

  const token = randomText(32);
  await db
    .insertInto("sessions")
    .values({ tokenHash: hash("token", token), userId, expiresAt: now() + SESSION_LIFETIME_MS })
    .execute();
  return { token, userId };
}

const liveSession = compiledOnce(({ db }, args: { tokenHash: string; now: number }) =>
  db
    .selectFrom("sessions")
    .select("userId")
    .where("tokenHash", "=", args.tokenHash)
    .where("expiresAt", ">", args.now)
    .compile(),
);

export async function userOfToken(context: Context, token: string): Promise<string | null> {
  const tokenHash = context.hash("token", token);
  const [session] = await liveSession(context, { tokenHash, now: context.now() });
  return session?.userId ?? null;
}

export async function signOut({ db, hash }: Context, token: string): Promise<void> {
  await db.deleteFrom("sessions").where("tokenHash", "=", hash("token", token)).execute();
}
