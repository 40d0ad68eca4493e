import { MAX_LIVE_CHALLENGES } from "@rivalry/core/api";

import { SaveError } from "@/data/transact";
import { ServerError } from "@/lib/server";
import { t } from "@/locales";

const EXPLAINED = [
  "noServer",
  "offline",
  "rateLimited",
  "wrongCode",
  "providerRefused",
  "tooManyChallenges",
] as const;

/** What went wrong with a call to the server, and what to do about it. */
export function describeServerFailure(error: unknown): string {
  if (error instanceof SaveError) return t("storage.writeFailed.title");
  const code = EXPLAINED.find((known) => error instanceof ServerError && error.code === known);
  return t(`server.${code ?? "notAnswering"}`, { limit: MAX_LIVE_CHALLENGES });
}

/** The same request may well succeed next time. */
export function isWorthRetrying(error: unknown): boolean {
  if (!(error instanceof ServerError) || error.code === "noServer") return false;
  return error.status === null || error.status >= 500 || error.code === "rateLimited";
}
