import { MAX_LIVE_CHALLENGES } from "@rivalry/core/api";
import { MAX_OPEN_RACES } from "@rivalry/core/race";

import { SaveError } from "@/data/transact";
import { ServerError, failedWith } from "@/lib/server";
import { t } from "@/locales";

const EXPLAINED = [
  "noServer",
  "offline",
  "rateLimited",
  "mailRefused",
  "mailDown",
  "wrongCode",
  "providerRefused",
  "tooManyChallenges",
  "tooManyRaces",
  "pastXpCap",
  "partnershipEnded",
] as const;

/** What went wrong with a call to the server, and what to do about it. */
export function describeServerFailure(error: unknown): string {
  if (error instanceof SaveError) return t("storage.writeFailed.title");
  const code = EXPLAINED.find((known) => failedWith(error, known));
  const fallback = isWorthRetrying(error) ? "notAnswering" : "refused";
  return t(`server.${code ?? fallback}`, {
    challenges: MAX_LIVE_CHALLENGES,
    races: MAX_OPEN_RACES,
  });
}

/** The same request may well succeed next time. */
export function isWorthRetrying(error: unknown): boolean {
  if (!(error instanceof ServerError) || error.code === "noServer") return false;
  return error.status === null || error.status >= 500 || error.code === "rateLimited";
}
