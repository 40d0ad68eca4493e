import { LOOKUP_INTERVAL_MS } from "../hiscores/index.ts";
import { SECOND_MS } from "../time/index.ts";
import { isRaceOpen, racerGain, type Race, type Racer, type RaceState } from "./race.ts";

/** Readings this close together come from one pass over the racers. */
const SAME_PASS_MS = 15 * SECOND_MS;

/** The racers who must be read before the race can start, or before it can have a winner. */
export function awaitedRacers({ startAt, participants }: RaceState): Racer[] {
  return participants.filter((racer, place) => {
    const other = participants[place === 0 ? 1 : 0];
    const readAt = racer.readAt ?? -Infinity;
    // At the start, one racer may have had to wait out their minute between look-ups.
    if (startAt === null) return readAt < (other.readAt ?? 0) - LOOKUP_INTERVAL_MS - SAME_PASS_MS;
    if (other.finishedAt === null || racerGain(racer) > racerGain(other)) return false;
    return readAt < other.finishedAt - SAME_PASS_MS;
  });
}

/** True while a start or a verdict hangs on the next reading, which is then due every minute. */
export function needsReading({ status, participants }: RaceState): boolean {
  const isTargetPassed = participants.some((racer) => racer.finishedAt !== null);
  return status === "scheduled" || (status === "active" && isTargetPassed);
}

/** The race is over by the look of it, but its verdict has yet to come. */
export function awaitsVerdict(race: RaceState, now: number): boolean {
  return race.status === "active" && (needsReading(race) || now >= (race.endAt ?? Infinity));
}

/** Null for a race that is open, or was called off before it started. */
export function decidedAt(race: RaceState): number | null {
  if (isRaceOpen(race)) return null;
  const finishes = race.participants.flatMap((racer) => racer.finishedAt ?? []);
  return finishes.length > 0 ? Math.max(...finishes) : race.endAt;
}

/** Open races first, the one that ends soonest on top; then the others, the latest on top. */
export function inListOrder(races: readonly Race[]): Race[] {
  const endOf = (race: Race): number => decidedAt(race) ?? race.endAt ?? race.createdAt;
  return [
    ...races.filter(isRaceOpen).sort((one, other) => endOf(one) - endOf(other)),
    ...races.filter((race) => !isRaceOpen(race)).sort((one, other) => endOf(other) - endOf(one)),
  ];
}
