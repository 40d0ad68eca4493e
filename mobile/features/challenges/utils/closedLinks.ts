import type { ChallengeView } from "@rivalry/core/api";

import { ServerError } from "@/lib/server";

export type Closed = "gone" | "expired";

/** Null where this reader can accept it. */
export function whyClosed(view: ChallengeView | null): Closed | null {
  if (view?.status === "expired") return "expired";
  return view?.status === "open" && !("role" in view) ? null : "gone";
}

/** Null where the failure is not about the link. */
export function whyRefused(error: unknown): Closed | null {
  if (!(error instanceof ServerError) || error.code === "tooManyChallenges") return null;
  if (error.code === "challengeExpired") return "expired";
  return error.status === 404 || error.status === 409 || error.status === 410 ? "gone" : null;
}
