import { z } from "zod";

import { MAX_SKILL_XP, nameKeyOf, playerNameSchema } from "../game/index.ts";
import { raceTermsSchema } from "../race/index.ts";
import type { ChallengeSides } from "./challenges.ts";
import { clientIdSchema, pageQuerySchema, pageSchema } from "./common.ts";

export const MAX_EVENTS_PER_UPLOAD = 100;
/** One player makes under 3,000 on the way from level 1 to the cap in every skill. */
export const MAX_STORED_EVENTS = 20_000;

/** Each phone works out race results and lead changes for itself. */
export const sharedEventTypeSchema = z.enum(["levelUp", "milestone"]);

export const uploadedEventSchema = z.object({
  id: clientIdSchema,
  playerName: playerNameSchema,
  type: sharedEventTypeSchema,
  skillKey: raceTermsSchema.shape.skillKey,
  value: z.int().min(1).max(MAX_SKILL_XP),
  occurredAt: z.int().min(0),
});
export type UploadedEvent = z.infer<typeof uploadedEventSchema>;

export const eventUploadSchema = z.object({
  events: z.array(uploadedEventSchema).min(1).max(MAX_EVENTS_PER_UPLOAD),
});
/** Repeats, unknown skills and events that no partner would see are not stored or counted. */
export const eventReceiptSchema = z.object({ stored: z.int() });

export const eventQuerySchema = pageQuerySchema.extend({
  scope: z.enum(["mine", "everyone"]).default("everyone"),
});
export type EventQuery = z.infer<typeof eventQuerySchema>;

export const sharedEventSchema = uploadedEventSchema.extend({
  playerName: z.string(),
  /** True where the reader uploaded it. */
  isMine: z.boolean(),
});
export type SharedEvent = z.infer<typeof sharedEventSchema>;

/** An event that this release cannot read, such as one of a later type, is left out of its page. */
export const sharedEventPageSchema = pageSchema(z.unknown()).transform(({ items, nextCursor }) => ({
  items: items.flatMap((item) => sharedEventSchema.safeParse(item).data ?? []),
  nextCursor,
}));

/** A partner sees the achievements of the player named in the challenge, from the accept on. */
export function wouldPartnerSee(
  event: { type: string; playerName: string; occurredAt: number },
  challenges: readonly ChallengeSides[],
): boolean {
  const nameKey = nameKeyOf(event.playerName);
  return (
    sharedEventTypeSchema.safeParse(event.type).success &&
    challenges.some(
      ({ myName, since }) => event.occurredAt >= since && nameKeyOf(myName) === nameKey,
    )
  );
}
