import { visibleSkill, type Stats } from "../game/index.ts";
import type { RaceTerms } from "./race.ts";

export type RacerReading = {
  /** Null where the skill is hidden. */
  xp: number | null;
  /** The most XP that any earlier reading showed. A baseline is never set below it. */
  seenXp?: number;
  /** When the request left for the hiscores, and when its reply came. */
  askedAt: number;
  readAt: number;
};

/** In the order of the race's participants; null where a racer has not been read. */
export type RaceReadings = readonly [RacerReading | null, RacerReading | null];

/** What a race needs of a player's stats. Never pass stats that are held as doubtful. */
export function racerReading(
  { skillKey }: RaceTerms,
  stats: Stats,
  lookup: Omit<RacerReading, "xp">,
): RacerReading {
  return { ...lookup, xp: visibleSkill(stats, skillKey)?.xp ?? null };
}
