import { LOOKUP_INTERVAL_MS } from "@rivalry/core/hiscores";
import { START_WITHIN_MS, isRaceOpen, needsReading, type RaceState } from "@rivalry/core/race";
import { HOUR_MS } from "@rivalry/core/time";

import type { RaceRow } from "../../db/schema.ts";

export const READING_INTERVAL_MS = HOUR_MS;
/** A reading that keeps failing is tried again after this share of the time waited so far. */
const BACKOFF = 0.1;

/** A race's state as it is stored, with the time of its next reading. */
export function stateColumns(
  race: RaceState,
  row: Pick<RaceRow, "createdAt" | "requestedAt">,
  now: number,
): Pick<RaceRow, "state" | "closesAt" | "dueAt" | "requestedAt"> {
  const state = JSON.stringify(race);
  if (!isRaceOpen(race)) return { state, closesAt: now, dueAt: null, requestedAt: null };

  const closesAt = race.endAt ?? row.createdAt + START_WITHIN_MS;
  const requestedAt = row.requestedAt ?? (needsReading(race) ? now : null);
  const waitMs = requestedAt === null ? Infinity : Math.round((now - requestedAt) * BACKOFF);
  const nextAt = now + Math.min(waitMs, READING_INTERVAL_MS);
  // A reading in the last minute would only delay the one at the end.
  const dueAt = nextAt > closesAt - LOOKUP_INTERVAL_MS ? closesAt : nextAt;
  return { state, closesAt, dueAt, requestedAt };
}
