import { visibleSkill } from "@rivalry/core/game";
import { lookUpOnTables } from "@rivalry/core/hiscores";
import {
  passesXpCap,
  type RaceReadings,
  type Racer,
  type RacerReading,
  type RaceState,
} from "@rivalry/core/race";

import type { Context } from "./context.ts";

/** The server takes no phone's word for XP. Never call this inside a transaction. */
export function readRacers(context: Context, race: RaceState): Promise<RaceReadings> {
  const source = context.openHiscores();
  const read = async ({ playerName }: Racer): Promise<RacerReading | null> => {
    const lookup = await lookUpOnTables(source, playerName);
    if (lookup.kind !== "found") return null;
    return { xp: visibleSkill(lookup.stats, race.skillKey)?.xp ?? null, readAt: context.now() };
  };
  return Promise.all([read(race.participants[0]), read(race.participants[1])]);
}

export function isOutOfReach({ targetXp }: RaceState, readings: RaceReadings): boolean {
  return readings.some((reading) => passesXpCap(targetXp, reading?.xp ?? null));
}
