import { raceResultEvent } from "@rivalry/core/feed";
import { nameKeyOf } from "@rivalry/core/game";
import { coolsDownAt, type TrackedPlayer } from "@rivalry/core/player";
import {
  START_WITHIN_MS,
  isRaceOpen,
  judgeRace,
  needsReading,
  racerReading,
  withProgress,
  type Race,
  type RacerReading,
} from "@rivalry/core/race";

import type { Records } from "../storage/records";
import type { Draft } from "../transact";

/** `idle` gives a player unless a look-up of them is under way. */
export function judgeRaces(draft: Draft, idle: (id: string) => TrackedPlayer | undefined): void {
  for (const race of openLocalRaces(draft)) {
    const [first, second] = race.playerIds.map(idle);
    if (!first || !second) continue;
    putRace(draft, judgeRace(race, [readingOf(first, race), readingOf(second, race)], Date.now()));
  }
}

/** Stores a race that is new or was open, and its result if it has ended. */
export function putRace(draft: Draft, race: Race): void {
  draft.races.set(race.id, race);
  if (!isRaceOpen(race)) draft.events.push(raceResultEvent(race, Date.now()));
}

/** The phone reads more often than the server, so a shared race's bars run ahead of its copy. */
export function withOwnReadings({ players }: Pick<Records, "players">, race: Race): Race {
  if (race.remoteId === null) return race;
  const readingAt = (place: 0 | 1): RacerReading | null => {
    const player = players.get(race.playerIds[place]);
    const isRacer = player?.nameKey === nameKeyOf(race.participants[place].playerName);
    return player && isRacer ? readingOf(player, race) : null;
  };
  return withProgress(race, [readingAt(0), readingAt(1)], Infinity);
}

export function isAnyRaceOverdue(records: Records, now: number): boolean {
  return openLocalRaces(records).some(
    (race) => (race.endAt ?? race.createdAt + START_WITHIN_MS) <= now,
  );
}

/** The racers on whose next reading a start or a verdict hangs, once both may be asked. */
export function racersDueReading(records: Records, now: number): string[] {
  return openLocalRaces(records)
    .filter(needsReading)
    .map((race) => race.playerIds.flatMap((id) => records.players.get(id) ?? []))
    .filter((racers) => racers.every((racer) => coolsDownAt(racer, now) === null))
    .flatMap((racers) => racers.map(({ id }) => id));
}

function openLocalRaces({ races }: Records): Race[] {
  return [...races.values()].filter((race) => race.remoteId === null && isRaceOpen(race));
}

function readingOf(player: TrackedPlayer, race: Race): RacerReading | null {
  const { stats, askedAt, lastSyncedAt: readAt } = player;
  return stats && askedAt !== null && readAt !== null
    ? racerReading(race, stats, { askedAt, readAt })
    : null;
}
