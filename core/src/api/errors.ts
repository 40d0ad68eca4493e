import { z } from "zod";

/** Every error code, with its HTTP status. */
export const ERROR_STATUS = {
  invalidRequest: 400,
  signedOut: 401,
  wrongCode: 401,
  providerRefused: 401,
  notFound: 404,
  challengeUsed: 409,
  ownChallenge: 409,
  tooManyChallenges: 409,
  tooManyRaces: 409,
  tooManyEvents: 409,
  challengeExpired: 410,
  challengeRevoked: 410,
  partnershipEnded: 410,
  tooLarge: 413,
  samePlayer: 422,
  pastXpCap: 422,
  mailRefused: 422,
  rateLimited: 429,
  internal: 500,
  hiscoresDown: 502,
  unavailable: 503,
  mailDown: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

/** `code` is any string, so that an old phone can read a newer server's errors. */
export const errorReplySchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
