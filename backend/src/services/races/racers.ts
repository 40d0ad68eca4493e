import { nameKeyOf, type SkillKey } from "@rivalry/core/game";
import type { HiscoreTable } from "@rivalry/core/hiscores";
import { lastRealValue, type KnownAccount } from "@rivalry/core/player";
import { MAX_RACE_DAYS, type RaceState } from "@rivalry/core/race";
import { DAY_MS } from "@rivalry/core/time";

import type { RacerRow } from "../../db/schema.ts";
import type { Context } from "../context.ts";

/** Longer than any race, with the day that it may wait to start. */
const KEPT_FOR_MS = (MAX_RACE_DAYS + 2) * DAY_MS;
const RECENT_RACES = 20;

/** A racer's last trusted stats, and the name and table under which they were read. */
export type RacerAccount = KnownAccount & { nameKey: string; table: HiscoreTable };

export async function loadAccount(
  { db }: Context,
  race: RaceState & { id: string },
  place: 0 | 1,
): Promise<RacerAccount> {
  const nameKey = nameKeyOf(race.participants[place].playerName);
  const row = await db
    .selectFrom("racers")
    .selectAll()
    .where("raceId", "=", race.id)
    .where("place", "=", place)
    .executeTakeFirst();
  // Until the race starts, a wrong name can still be corrected to another account.
  const isKnown = row && (race.status !== "scheduled" || row.nameKey === nameKey);
  return isKnown ? accountOf(row) : { nameKey, table: "main", stats: null, lastSyncedAt: null };
}

export async function saveAccount(
  { db, now }: Context,
  racer: Pick<RacerRow, "raceId" | "place">,
  { nameKey, ...account }: RacerAccount,
): Promise<void> {
  const columns = { nameKey, account: JSON.stringify(account), expiresAt: now() + KEPT_FOR_MS };
  await db
    .insertInto("racers")
    .values({ ...racer, ...columns })
    .onConflict((conflict) => conflict.columns(["raceId", "place"]).doUpdateSet(columns))
    .execute();
}

/** The most XP that any recent race has read under this name. */
export async function highestXpSeen(
  { db, now }: Context,
  name: string,
  skillKey: SkillKey,
): Promise<number> {
  const rows = await db
    .selectFrom("racers")
    .selectAll()
    .where("nameKey", "=", nameKeyOf(name))
    .where("expiresAt", ">", now())
    .orderBy("expiresAt", "desc")
    .limit(RECENT_RACES)
    .execute();
  return Math.max(0, ...rows.map((row) => lastRealValue(accountOf(row), skillKey)?.xp ?? 0));
}

function accountOf({ nameKey, account }: RacerRow): RacerAccount {
  return { ...(JSON.parse(account) as Omit<RacerAccount, "nameKey">), nameKey };
}
