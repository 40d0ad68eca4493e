import type { Context } from "./context.ts";

const EXPIRING = ["sessions", "codes", "nonces", "counters"] as const;

/** Only frees the space: whatever reads these tables checks the expiry itself. */
export async function sweepExpired({ db, now }: Context): Promise<void> {
  for (const table of EXPIRING) {
    await db.deleteFrom(table).where("expiresAt", "<=", now()).execute();
  }
}
