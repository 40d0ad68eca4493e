import { raceResultEvent } from "@rivalry/core/feed";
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
  for (const race of draft.races.values()) {
    const [first, second] = race.playerIds.map(idle);
    if (!first || !second || !isRaceOpen(race)) continue;

    const now = Date.now();
    const readings = [readingOf(first, race), readingOf(second, race)] as const;
    // A shared race's bars move here, but its start and its verdict come from the server.
    const judged =
      race.remoteId === null ? judgeRace(race, readings, now) : withProgress(race, readings);
    draft.races.set(race.id, judged);
    if (!isRaceOpen(judged)) draft.events.push(raceResultEvent(judged, now));
  }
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
