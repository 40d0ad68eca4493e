import { z } from "zod";

import { DAY_MS, MINUTE_MS } from "../time/index.ts";
import { challengePageSchema } from "./challenges.ts";
import { sharedRacePageSchema } from "./races.ts";

export const CODE_DIGITS = 6;
export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const MAX_CODE_GUESSES = 5;
export const SESSION_LIFETIME_MS = 90 * DAY_MS;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { abort: true })
  .check(z.email());
export const codeSchema = z
  .string()
  .trim()
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`));

export const codeRequestSchema = z.object({ email: emailSchema });
export const codeAnswerSchema = z.object({ email: emailSchema, code: codeSchema });

export const providerOfferSchema = z.object({
  issuer: z.string(),
  clientId: z.string(),
  /** For a provider that registers each phone platform as a client of its own. */
  nativeClientIds: z.object({ ios: z.string(), android: z.string() }).partial().optional(),
  /** Good for one sign-in, within the lifetime of a code. */
  nonce: z.string(),
});
export type ProviderOffer = z.infer<typeof providerOfferSchema>;
export const providerAnswerSchema = z.object({ idToken: z.string().min(1).max(16_384) });

export const sessionSchema = z.object({ token: z.string(), userId: z.string() });
export type Session = z.infer<typeof sessionSchema>;

export const pushTokenSchema = z.object({
  pushToken: z
    .string()
    .regex(/^[!-~]{1,512}$/)
    .nullable(),
});

/** The phone's one poll: the first page of each list. */
export const sharedStateSchema = z.object({
  userId: z.string(),
  challenges: challengePageSchema,
  races: sharedRacePageSchema,
});
export type SharedState = z.infer<typeof sharedStateSchema>;
