import { tidyName } from "@rivalry/core/game";
import { BOARDS, type Lookup } from "@rivalry/core/hiscores";

import { currentSession, type Session } from "../session";
import { enqueueLookup, pausedUntil } from "./queue";

export type Found = Extract<Lookup, { kind: "found" }> & { at: number };

/** "paused" is a wait that the hiscores asked for. */
export type LookupFailure =
  { kind: "notFound" | "notAnswering" | "offline" } | { kind: "paused"; until: number };

/** Looks up a name that is not tracked, for a user who is waiting. It stores nothing. */
export async function lookUpName(
  name: string,
  session: Session = currentSession(),
): Promise<Found | LookupFailure> {
  if (await session.edges.isOffline()) return { kind: "offline" };

  const lookup = await enqueueLookup(session, {
    urgent: true,
    prepare: () => ({ name: tidyName(name), boards: BOARDS }),
  });
  if (lookup?.kind === "found") return { ...lookup, at: Date.now() };
  if (lookup?.kind === "notFound") return lookup;

  const until = pausedUntil(session);
  return until === null ? { kind: "notAnswering" } : { kind: "paused", until };
}
