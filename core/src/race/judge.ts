import { LOOKUP_INTERVAL_MS } from "../hiscores/index.ts";
import { DAY_MS, isWithin } from "../time/index.ts";
import { racerGain, type Racer, type RaceState } from "./race.ts";

/** A racer's newest reading. `xp` is null where the skill is hidden. */
export type RacerReading = { xp: number | null; readAt: number };

/** In the order of the race's participants; null where a racer has not been read. */
export type RaceReadings = readonly [RacerReading | null, RacerReading | null];

/**
 * Moves a race on from both racers' newest readings. Call it once both look-ups have ended, so that
 * the order of the replies decides nothing. Gives back the same object when nothing changes.
 */
export function judgeRace<T extends RaceState>(race: T, readings: RaceReadings, now: number): T {
  if (race.status === "scheduled") return start(race, readings, now);
  if (race.status !== "active") return race;

  const moved = withProgress(race, readings);
  if (moved.participants.some((racer) => racer.finishedAt !== null)) {
    const [first, second] = moved.participants;
    const margin = racerGain(first) - racerGain(second);
    const winner = margin > 0 ? first : second;
    return { ...moved, status: "finished", winnerName: margin === 0 ? null : winner.playerName };
  }
  return race.endAt !== null && now >= race.endAt ? { ...moved, status: "expired" } : moved;
}

/** The race with its racers' XP brought up to date, and no verdict. */
export function withProgress<T extends RaceState>(race: T, readings: RaceReadings): T {
  const [first, second] = race.participants;
  const participants = [advance(race, first, readings[0]), advance(race, second, readings[1])];
  return participants[0] === first && participants[1] === second ? race : { ...race, participants };
}

function start<T extends RaceState>(race: T, [first, second]: RaceReadings, now: number): T {
  if (!isFresh(first, now) || !isFresh(second, now)) return race;
  return {
    ...race,
    status: "active",
    startAt: now,
    endAt: now + race.durationDays * DAY_MS,
    participants: [
      { ...race.participants[0], startXp: first.xp, currentXp: first.xp },
      { ...race.participants[1], startXp: second.xp, currentXp: second.xp },
    ],
  };
}

function isFresh(reading: RacerReading | null, now: number): reading is RacerReading {
  return reading !== null && isWithin(reading.readAt, LOOKUP_INTERVAL_MS, now);
}

function advance(race: RaceState, racer: Racer, reading: RacerReading | null): Racer {
  if (!reading || reading.xp === null || race.startAt === null || race.endAt === null) return racer;
  const isInsideRace = reading.readAt >= race.startAt && reading.readAt <= race.endAt;
  if (!isInsideRace || reading.xp === racer.currentXp) return racer;

  const moved = { ...racer, startXp: racer.startXp ?? reading.xp, currentXp: reading.xp };
  return { ...moved, finishedAt: racerGain(moved) >= race.targetXp ? reading.readAt : null };
}
