import { z } from "zod";

import { MAX_SKILL_XP } from "../game/index.ts";

export const MIN_TARGET_XP = 1_000;
export const MAX_TARGET_XP = 50_000_000;
export const MIN_RACE_DAYS = 1;
export const MAX_RACE_DAYS = 30;
export const MAX_OPEN_RACES = 50;

/** What the challenger chooses. */
export const raceTermsSchema = z.object({
  skillKey: z.string().regex(/^[a-z0-9][a-z0-9 '-]{0,63}$/),
  targetXp: z.int().min(MIN_TARGET_XP).max(MAX_TARGET_XP),
  durationDays: z.int().min(MIN_RACE_DAYS).max(MAX_RACE_DAYS),
});
export type RaceTerms = z.infer<typeof raceTermsSchema>;

const racerSchema = z.object({
  playerName: z.string(),
  /** Null until the race starts, and for as long as the racer's skill stays hidden. */
  startXp: z.int().nullable(),
  currentXp: z.int().nullable(),
  /** When a reading first showed the racer past the target. */
  finishedAt: z.int().nullable(),
  /** The time of the racer's last reading that counted. */
  readAt: z.int().nullable().default(null),
});
export type Racer = z.infer<typeof racerSchema>;

const callOffCauseSchema = z.enum(["notStarted", "pastCap", "rivalryEnded", "unknown"]);
export type CallOffCause = z.infer<typeof callOffCauseSchema>;

/** All that the judge reads and writes. The phone and the server each add their own ids. */
export const raceStateSchema = raceTermsSchema.extend({
  status: z.enum(["scheduled", "active", "finished", "expired"]),
  /** Null while the race is scheduled: it runs from the moment that both racers are read. */
  startAt: z.int().nullable(),
  endAt: z.int().nullable(),
  participants: z.tuple([racerSchema, racerSchema]),
  /** Null in a finished race means a dead heat. */
  winnerName: z.string().nullable(),
  /** Why an expired race did not run its course. A cause from a later release is "unknown". */
  calledOff: callOffCauseSchema.nullable().default(null).catch("unknown"),
});
export type RaceState = z.infer<typeof raceStateSchema>;

/** A race as a phone keeps it. */
export const raceSchema = raceStateSchema.extend({
  id: z.string(),
  createdAt: z.int(),
  /** In the order of `participants`. */
  playerIds: z.tuple([z.string(), z.string()]),
  /** Set on a shared race, whose start and verdict come only from the server. */
  remoteId: z.string().nullable(),
  /** False where the other party to a shared race created it. */
  isMine: z.boolean(),
});
export type Race = z.infer<typeof raceSchema>;

export function unreadRacer(playerName: string): Racer {
  return { playerName, startXp: null, currentXp: null, finishedAt: null, readAt: null };
}

export function scheduleRace(terms: RaceTerms, names: readonly [string, string]): RaceState {
  return {
    skillKey: terms.skillKey,
    targetXp: terms.targetXp,
    durationDays: terms.durationDays,
    status: "scheduled",
    startAt: null,
    endAt: null,
    participants: [unreadRacer(names[0]), unreadRacer(names[1])],
    winnerName: null,
    calledOff: null,
  };
}

export function isRaceOpen(race: Pick<RaceState, "status">): boolean {
  return race.status === "scheduled" || race.status === "active";
}

export function racerGain({ startXp, currentXp }: Racer): number {
  return startXp === null || currentXp === null ? 0 : Math.max(0, currentXp - startXp);
}

/** A target that a racer could only reach past the XP cap makes no race. */
export function passesXpCap(targetXp: number, racerXp: number | null): boolean {
  return (racerXp ?? 0) + targetXp > MAX_SKILL_XP;
}
