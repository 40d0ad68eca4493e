import type { ChallengeView } from "@rivalry/core/api";

import { ServerError } from "@/lib/server";

/** Why this user cannot accept a challenge. Their own is still open to a friend. */
export type Closed = "gone" | "expired" | "own";

/** Null where this reader can accept it. */
export function whyClosed(view: ChallengeView | null): Closed | null {
  if (view?.status === "open") return "role" in view ? "own" : null;
  return view?.status === "expired" ? "expired" : "gone";
}

/** Null where the failure is not about the challenge. */
export function whyRefused(error: unknown): Closed | null {
  if (!(error instanceof ServerError) || error.code === "tooManyChallenges") return null;
  if (error.code === "challengeExpired") return "expired";
  return error.status === 404 || error.status === 409 || error.status === 410 ? "gone" : null;
}
