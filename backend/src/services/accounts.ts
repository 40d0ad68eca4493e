import { scrubDeleted } from "../db/scrub.ts";
import { ApiError } from "../errors.ts";
import { inTransaction, locked, type Context } from "./context.ts";
import { resetRateLimit } from "./rateLimits.ts";

/**
 * A transaction that holds the user's row, so that their limits hold under simultaneous requests
 * and nothing is written for an account that is being deleted. Locks go account, challenge, race.
 */
export function asUser<T>(
  context: Context,
  userId: string,
  work: (tx: Context) => Promise<T>,
): Promise<T> {
  return inTransaction(context, async (tx) => {
    const account = tx.db.selectFrom("accounts").select("id").where("id", "=", userId);
    await locked(tx, account).executeTakeFirstOrThrow(() => new ApiError("signedOut"));
    return work(tx);
  });
}

export async function setPushToken(
  { db }: Context,
  userId: string,
  pushToken: string | null,
): Promise<void> {
  await db.updateTable("accounts").set({ pushToken }).where("id", "=", userId).execute();
}

/** Sessions, events, races and the user's own challenges go with the account's row. */
export async function deleteAccount(context: Context, userId: string): Promise<void> {
  await asUser(context, userId, async (tx) => {
    // In one order, so that two partners who both leave do not wait for each other.
    const challenges = tx.db
      .selectFrom("challenges")
      .select("id")
      .where((row) => row("challengerUserId", "=", userId).or("acceptedByUserId", "=", userId))
      .orderBy("id");
    await locked(tx, challenges).execute();
    // A challenge that the user accepted belongs to its challenger, and has to stay used.
    await tx.db
      .updateTable("challenges")
      .set((row) => ({
        acceptedByUserId: null,
        acceptedPlayerName: null,
        endedAt: row.fn.coalesce("endedAt", row.val(tx.now())),
      }))
      .where("acceptedByUserId", "=", userId)
      .execute();
    await tx.db.deleteFrom("challenges").where("challengerUserId", "=", userId).execute();
    await tx.db.deleteFrom("accounts").where("id", "=", userId).execute();
    await resetRateLimit(tx, ["writesPerUser", userId]);
  });
  await scrubDeleted(context);
}
