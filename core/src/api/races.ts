import { z } from "zod";

import { raceStateSchema, raceTermsSchema } from "../race/index.ts";
import { challengeIdSchema } from "./challenges.ts";
import { clientIdSchema, pageSchema } from "./common.ts";

export const raceIdSchema = z.uuid();

export const newRaceSchema = raceTermsSchema.extend({
  /** The accepted challenge, which names the two racers. */
  challengeId: challengeIdSchema,
  clientId: clientIdSchema.optional(),
});
export type NewRace = z.infer<typeof newRaceSchema>;

/** `participants` lists the creator's player first. */
export const sharedRaceSchema = raceStateSchema.extend({
  id: z.string(),
  challengeId: z.string(),
  createdAt: z.int(),
  /** True where the reader created it. */
  isMine: z.boolean(),
  /** As the creator sent it; null for the other party. */
  clientId: z.string().nullable(),
  /** Until this moment, asking for a judgement reads nothing new. */
  nextJudgeAt: z.int(),
});
export type SharedRace = z.infer<typeof sharedRaceSchema>;

export const sharedRacePageSchema = pageSchema(sharedRaceSchema);
