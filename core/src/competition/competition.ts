import { z } from "zod";

import { METRIC_KINDS } from "../game/index.ts";
import { MINUTE_MS } from "../time/index.ts";

export const MAX_COMPETITION_NAME_LENGTH = 40;
export const MAX_COMPETITION_DAYS = 90;

/** Readings this close together count as one sync. A throttled clan of 100 takes up to ten minutes. */
export const ONE_SYNC_MS = 15 * MINUTE_MS;

const metricSchema = z.object({ kind: z.enum(METRIC_KINDS), key: z.string() });

export const competitionTermsSchema = z.object({
  name: z.string().trim().min(1).max(MAX_COMPETITION_NAME_LENGTH),
  metrics: z
    .array(metricSchema)
    .min(1)
    .refine((metrics) => metrics.length === 1 || metrics.every(({ kind }) => kind === "boss")),
  endAt: z.int(),
});
export type CompetitionTerms = z.infer<typeof competitionTermsSchema>;

const entrantSchema = z.object({
  playerId: z.string(),
  joinedAt: z.int(),
  /** Left the clan before the end. They are kept, so that coming back loses them nothing. */
  hasLeft: z.boolean(),
});
export type Entrant = z.infer<typeof entrantSchema>;

const scoreSchema = z.object({
  /** Null once the player has been removed from the phone. */
  playerId: z.string().nullable(),
  name: z.string(),
  /** XP or kills. Null for someone who has no reading that shows them. */
  gain: z.int().nullable(),
  /** Given only where the player's own readings miss the opening or the closing sync. */
  countedFrom: z.int().optional(),
  countedTo: z.int().optional(),
});
export type Score = z.infer<typeof scoreSchema>;

const resultSchema = z.object({
  closedAt: z.int(),
  entrantCount: z.int(),
  /** Those who gained, best first. Every result is read at launch, so the rest are only counted. */
  scores: z.array(scoreSchema),
});

export const competitionSchema = competitionTermsSchema.extend({
  id: z.string(),
  clanId: z.string(),
  createdAt: z.int(),
  /** When the opening sync got its first reading. */
  openedAt: z.int().nullable(),
  /** When the closing sync is due: at `endAt`, or later if the organiser had to ask for it. */
  closingAt: z.int(),
  /** Empty once there is a result. */
  entrants: z.array(entrantSchema),
  result: resultSchema.nullable(),
});
export type Competition = z.infer<typeof competitionSchema>;

/** "overdue": the closing sync did not happen in time, so the organiser chooses what counts. */
export type CompetitionPhase = "opening" | "running" | "closing" | "overdue" | "finished";

export function phaseOf(
  { result, openedAt, closingAt }: Competition,
  now: number,
): CompetitionPhase {
  if (result) return "finished";
  if (now < closingAt) return openedAt === null ? "opening" : "running";
  return now <= closingAt + ONE_SYNC_MS ? "closing" : "overdue";
}
