import { LISTED_AFTER_END_MS } from "@rivalry/core/api";
import { sql, type RawBuilder } from "kysely";

import type { ChallengeRow } from "../db/schema.ts";
import type { Context } from "./context.ts";

const EXPIRING = ["sessions", "codes", "nonces", "counters", "racers"] as const;
/** These keep each statement short, however much has piled up. */
const CHALLENGES_PER_BATCH = 100;
const ACCOUNTS_PER_BATCH = 500;

/** Deletes what has expired, and challenges that have left both parties' lists, with their races. */
export async function sweepExpired({ db, now }: Context): Promise<void> {
  for (const table of EXPIRING) {
    await db.deleteFrom(table).where("expiresAt", "<=", now()).execute();
  }

  const before = now() - LISTED_AFTER_END_MS;
  const old = db
    .selectFrom("challenges")
    .select("id")
    .where((row) =>
      row("endedAt", "<=", before).or(row("acceptedAt", "is", null).and("expiresAt", "<=", before)),
    )
    .limit(CHALLENGES_PER_BATCH);
  const batch = db.deleteFrom("challenges").where("id", "in", old);
  while ((await batch.executeTakeFirstOrThrow()).numDeletedRows > 0n);
}

/** Deletes the events of users with no accepted challenge left, however the last one went. */
export async function sweepUnsharedEvents({ db }: Context): Promise<void> {
  for (let after = ""; ;) {
    const accounts = await db
      .selectFrom("accounts")
      .select("id")
      .where("id", ">", after)
      .orderBy("id")
      .limit(ACCOUNTS_PER_BATCH)
      .execute();
    const last = accounts.at(-1)?.id;
    if (last === undefined) return;

    const alone = db
      .selectFrom("accounts")
      .select("id")
      .where("id", ">", after)
      .where("id", "<=", last)
      .where(isNoParty("challengerUserId"))
      .where(isNoParty("acceptedByUserId"));
    await db.deleteFrom("events").where("userId", "in", alone).execute();
    after = last;
  }
}

function isNoParty(party: keyof ChallengeRow): RawBuilder<boolean> {
  return sql`not exists (select 1 from challenges
    where ${sql.ref(party)} = accounts.id and "acceptedAt" is not null)`;
}
