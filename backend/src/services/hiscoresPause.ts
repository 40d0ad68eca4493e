import type { Context } from "./context.ts";

/** Passes a pause that the hiscores asked for to and from the other processes, and across restarts. */
export async function shareHiscoresPause({ db, hash, now, hiscores }: Context): Promise<void> {
  const subjectHash = hash("hiscoresPause");
  const stored = await db
    .selectFrom("counters")
    .select("expiresAt")
    .where("subjectHash", "=", subjectHash)
    .executeTakeFirst();
  hiscores.pauseUntil(stored?.expiresAt ?? 0);

  const expiresAt = hiscores.pausedUntil;
  if (expiresAt <= now() || expiresAt === stored?.expiresAt) return;
  await db
    .insertInto("counters")
    .values({ subjectHash, count: 0, expiresAt })
    .onConflict((conflict) => conflict.column("subjectHash").doUpdateSet({ expiresAt }))
    .execute();
}
