import { LISTED_AFTER_END_MS } from "@rivalry/core/api";

import { inTransaction, type Context } from "./context.ts";

const EXPIRING = ["sessions", "codes", "nonces", "counters", "racers"] as const;
/** Keeps each transaction short, however much has piled up. */
const CHALLENGES_PER_BATCH = 100;

/** Deletes what has expired, and challenges that have left both parties' lists. */
export async function sweepExpired(context: Context): Promise<void> {
  const { db, now } = context;
  for (const table of EXPIRING) {
    await db.deleteFrom(table).where("expiresAt", "<=", now()).execute();
  }
  while ((await inTransaction(context, deleteOldChallenges)) === CHALLENGES_PER_BATCH);
}

/** Their races go with them, and so do the events of a party who has no accepted challenge left. */
async function deleteOldChallenges({ db, now }: Context): Promise<number> {
  const before = now() - LISTED_AFTER_END_MS;
  const old = db
    .selectFrom("challenges")
    .select("id")
    .where((row) =>
      row("endedAt", "<=", before).or(row("acceptedAt", "is", null).and("expiresAt", "<=", before)),
    )
    .limit(CHALLENGES_PER_BATCH);
  const deleted = await db
    .deleteFrom("challenges")
    .where("id", "in", old)
    .returning(["challengerUserId", "acceptedByUserId"])
    .execute();
  if (deleted.length === 0) return 0;

  const withoutPartner = db
    .selectFrom("accounts")
    .select("id")
    .where(
      "id",
      "in",
      deleted.flatMap((row) => Object.values(row)),
    )
    .where(({ not, exists, selectFrom }) => {
      const accepted = selectFrom("challenges")
        .select("challenges.id")
        .where("acceptedAt", "is not", null)
        .where((row) =>
          row("challengerUserId", "=", row.ref("accounts.id")).or(
            "acceptedByUserId",
            "=",
            row.ref("accounts.id"),
          ),
        );
      return not(exists(accepted));
    });
  await db.deleteFrom("events").where("userId", "in", withoutPartner).execute();
  return deleted.length;
}
