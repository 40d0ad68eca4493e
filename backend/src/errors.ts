import {
  CODE_LIFETIME_MS,
  ERROR_STATUS,
  MAX_BODY_BYTES,
  MAX_LIVE_CHALLENGES,
  MAX_STORED_EVENTS,
  type ErrorCode,
  type ErrorReply,
} from "@rivalry/core/api";
import { MAX_OPEN_RACES } from "@rivalry/core/race";
import { MINUTE_MS, SECOND_MS } from "@rivalry/core/time";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

import { isDatabaseOutage } from "./db/open.ts";

const MESSAGES: Record<ErrorCode, string> = {
  invalidRequest: "The request is not valid",
  signedOut: "Sign in to do this",
  wrongCode: `The code is wrong, used, or over ${CODE_LIFETIME_MS / MINUTE_MS} minutes old`,
  providerRefused: "The provider's sign-in was not accepted",
  notFound: "There is nothing here",
  challengeUsed: "This challenge is no longer available",
  ownChallenge: "This challenge is no longer available",
  challengeRevoked: "This challenge is no longer available",
  challengeExpired: "Challenge expired, ask for a new one",
  tooManyChallenges: `At most ${MAX_LIVE_CHALLENGES} open or accepted challenges are allowed`,
  tooManyRaces: `At most ${MAX_OPEN_RACES} open races are allowed`,
  tooManyEvents: `At most ${MAX_STORED_EVENTS} shared events are kept`,
  partnershipEnded: "This challenge has no partner",
  tooLarge: `A body holds at most ${MAX_BODY_BYTES} bytes`,
  samePlayer: "That is the challenger's own player",
  pastXpCap: "The target would take a racer past the XP cap",
  mailRefused: "The mail server refused this address",
  mailDown: "The code could not be sent; try again",
  rateLimited: "Too many requests; try again later",
  internal: "Something went wrong on the server",
  hiscoresDown: "The hiscores are not answering",
  unavailable: "The service is unavailable; try again",
};

type Details = { message?: string; retryAfterMs?: number; cause?: unknown };

/** An answer other than success. Its message goes to the client. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly retryAfterMs: number | undefined;

  constructor(code: ErrorCode, { message = MESSAGES[code], retryAfterMs, cause }: Details = {}) {
    super(message, { cause });
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

export function errorReply(code: ErrorCode, message = MESSAGES[code]): ErrorReply {
  return { error: { code, message } };
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, retryAfterMs, cause } = toApiError(error);
  if (cause) {
    // The route's pattern, never the URL, which can hold a name or a challenge's id.
    request.log.error({ route: request.routeOptions.url, cause: describeCause(cause) }, message);
  }
  if (retryAfterMs !== undefined) reply.header("Retry-After", Math.ceil(retryAfterMs / SECOND_MS));
  void reply.code(ERROR_STATUS[code]).send(errorReply(code, message));
}

/** Only the stack: an error's other fields can hold a query's values. */
export function describeCause(cause: unknown): string {
  return (cause instanceof Error && cause.stack) || String(cause);
}

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  // An id of the wrong shape names nothing.
  if (error.validationContext === "params") return new ApiError("notFound");
  if (error.statusCode === ERROR_STATUS.tooLarge) return new ApiError("tooLarge");
  if (error.statusCode !== undefined && error.statusCode < ERROR_STATUS.internal) {
    return new ApiError("invalidRequest", { message: error.message.slice(0, 300) });
  }
  return new ApiError(isDatabaseOutage(error) ? "unavailable" : "internal", { cause: error });
}
