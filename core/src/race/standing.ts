import { isRaceOpen, racerGain, type Race, type RaceState } from "./race.ts";

/** The race is over by the look of it, but its verdict has yet to come. */
export function awaitsVerdict(race: RaceState, now: number): boolean {
  const isTargetPassed = race.participants.some((racer) => racerGain(racer) >= race.targetXp);
  return race.status === "active" && (isTargetPassed || now >= (race.endAt ?? Infinity));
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
