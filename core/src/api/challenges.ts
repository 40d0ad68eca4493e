import { z } from "zod";

import { playerNameSchema } from "../game/index.ts";
import { DAY_MS } from "../time/index.ts";
import { clientIdSchema, pageSchema } from "./common.ts";

export const CHALLENGE_LIFETIME_MS = 7 * DAY_MS;
/** A user's open and accepted challenges together. */
export const MAX_LIVE_CHALLENGES = 200;

export const challengeIdSchema = z.string().regex(/^[\w-]{22}$/);

export const newChallengeSchema = z.object({
  playerName: playerNameSchema,
  clientId: clientIdSchema.optional(),
});
export type NewChallenge = z.infer<typeof newChallengeSchema>;

/** The caller's own player, for an accept or a rename. */
export const ownPlayerSchema = z.object({ playerName: playerNameSchema });

/** With `onlyIfOpen`, a challenge that has been accepted is not ended. */
export const endChallengeQuerySchema = z.object({ onlyIfOpen: z.stringbool().default(false) });

/** All that someone who merely holds the link may know. */
export const challengePreviewSchema = z.object({
  /** Empty in the preview of a challenge that is no longer open. */
  challengerPlayerName: z.string(),
  status: z.enum(["open", "accepted", "expired", "revoked"]),
  expiresAt: z.int(),
});
export type ChallengePreview = z.infer<typeof challengePreviewSchema>;

/** A challenge as its two parties see it. */
export const challengeSchema = challengePreviewSchema.extend({
  id: z.string(),
  url: z.string(),
  /** The reader's own part in it. */
  role: z.enum(["challenger", "acceptor"]),
  challengerUserId: z.string(),
  createdAt: z.int(),
  /** Both null until it is accepted, and again once the acceptor's account is deleted. */
  acceptedByUserId: z.string().nullable(),
  acceptedPlayerName: z.string().nullable(),
  acceptedAt: z.int().nullable(),
  /** When it was revoked or, once accepted, ended by either party. */
  endedAt: z.int().nullable(),
});
export type Challenge = z.infer<typeof challengeSchema>;

/** Tell the two apart with `"role" in view`. */
export const challengeViewSchema = z.union([challengeSchema, challengePreviewSchema]);
export type ChallengeView = z.infer<typeof challengeViewSchema>;

export const challengePageSchema = pageSchema(challengeSchema);

/** An accepted challenge's two players from the reader's side, and the time of the accept. */
export type ChallengeSides = { myName: string; partnerName: string; since: number };

/** Null unless the challenge was accepted and neither party has ended it. */
export function sidesOf(
  challenge: Pick<
    Challenge,
    "role" | "challengerPlayerName" | "acceptedPlayerName" | "acceptedAt" | "endedAt"
  >,
): ChallengeSides | null {
  const { challengerPlayerName, acceptedPlayerName, acceptedAt: since } = challenge;
  if (acceptedPlayerName === null || since === null || challenge.endedAt !== null) return null;
  return challenge.role === "challenger"
    ? { myName: challengerPlayerName, partnerName: acceptedPlayerName, since }
    : { myName: acceptedPlayerName, partnerName: challengerPlayerName, since };
}
