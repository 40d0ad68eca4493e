import { nameKeyOf, visibleSkill, type Stats } from "@rivalry/core/game";
import { lookupOf, type HiscoreSource } from "@rivalry/core/hiscores";
import { findDoubt, lastRealValue, lookUpPlayer, type KnownAccount } from "@rivalry/core/player";
import { racerReading, type RacerReading, type RaceState } from "@rivalry/core/race";

import type { Context } from "../context.ts";
import { highestXpSeen, loadAccount, type RacerAccount } from "./racers.ts";

export type RacerLookup = {
  /** When the request left. It is earlier than the call where another caller's answer was shared. */
  askedAt: number;
  /** False where the hiscores failed, and asking again may help. */
  isAnswered: boolean;
  /** Null where the racer was not read, or the stats may be someone else's. */
  reading: RacerReading | null;
  /** True where the racer's earlier readings came from a frozen ironman row. */
  isBaseline?: boolean;
  /** What to keep for judging the next reading. */
  account?: RacerAccount;
};

/** The server takes no phone's word for XP. Never call this inside a transaction. */
export async function lookUpRacer(
  context: Context,
  race: RaceState & { id: string },
  place: 0 | 1,
): Promise<RacerLookup> {
  const { playerName: name, startXp } = race.participants[place];
  const known = await loadAccount(context, race, place);

  let [askedAt, readAt] = [0, 0];
  const source: HiscoreSource = {
    async lookUp(_name, table) {
      const answer = await context.hiscores.ask(name, table, "race");
      const lookup = lookupOf(answer.reply, table, answer.readAt);
      if (readAt === 0) askedAt = answer.askedAt;
      if (readAt === 0 && lookup.kind === "found") readAt = answer.readAt;
      return lookup;
    },
  };
  const player = { ...known, name, syncState: "ok", mainTableTriedAt: null } as const;
  const lookup = await lookUpPlayer(source, player, context.now);
  if (lookup.kind !== "found") {
    return { askedAt, isAnswered: lookup.kind === "notFound", reading: null };
  }

  const { table, isBaseline } = lookup.reading;
  const stats = { skills: lookup.reading.stats.skills, bosses: {}, activities: {} };
  const doubt = isBaseline ? null : findDoubt(known, stats, readAt);
  if (doubt) {
    const since = known.held?.doubt === doubt ? known.held.since : readAt;
    const account = { ...known, held: { stats, doubt, since } };
    return { askedAt, isAnswered: true, reading: null, account };
  }

  const seenXp = startXp === null ? await highestXpSeen(context, name, race.skillKey) : 0;
  const lastReal = hiddenValues(known, stats);
  return {
    askedAt,
    isAnswered: true,
    isBaseline,
    reading: racerReading(race, stats, { askedAt, readAt, seenXp }),
    account: { nameKey: nameKeyOf(name), table, stats, lastSyncedAt: readAt, lastReal },
  };
}

/** The last real value of each skill that these stats hide. */
function hiddenValues(known: KnownAccount, stats: Stats): KnownAccount["lastReal"] {
  return Object.fromEntries(
    Object.keys(stats.skills).flatMap((key) => {
      const value = !visibleSkill(stats, key) && lastRealValue(known, key);
      return value ? [[key, value]] : [];
    }),
  );
}
