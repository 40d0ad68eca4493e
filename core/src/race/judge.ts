import { DAY_MS, HOUR_MS, MINUTE_MS } from "../time/index.ts";
import {
  isRaceOpen,
  passesXpCap,
  racerGain,
  unreadRacer,
  type CallOffCause,
  type Racer,
  type RaceState,
} from "./race.ts";
import type { RaceReadings, RacerReading } from "./reading.ts";
import { awaitedRacers } from "./standing.ts";

/** A race that has not started this long after it was created is called off. */
export const START_WITHIN_MS = DAY_MS;
/** The server reads both racers at the end, and that reading counts if it is in within this time. */
export const LAST_READING_GRACE_MS = 2 * MINUTE_MS;
/** How long a racer who is past the target waits for the other to be read. */
export const MAX_VERDICT_WAIT_MS = HOUR_MS;

/**
 * Moves a race on from both racers' newest readings. Call it once both look-ups have ended, so that
 * the order of the replies decides nothing. Gives back the same object when nothing changes.
 */
export function judgeRace<T extends RaceState & { createdAt: number }>(
  race: T,
  readings: RaceReadings,
  now: number,
  graceMs = 0,
): T {
  if (race.status === "scheduled") return start(race, readings, now);
  if (race.status !== "active") return race;
  return decide(withProgress(race, readings, now, graceMs), now, graceMs);
}

/** An active race with its racers' XP brought up to date, and no verdict. */
export function withProgress<T extends RaceState>(
  race: T,
  readings: RaceReadings,
  now: number,
  graceMs = 0,
): T {
  const { status, startAt, endAt } = race;
  if (status !== "active" || startAt === null || endAt === null) return race;

  return mapRacers(race, (racer, place) => {
    const reading = readings[place];
    // A time that a fast clock stamped must not shut out later readings.
    const lastReadAt = racer.readAt !== null && racer.readAt <= now ? racer.readAt : startAt;
    if (!reading || lastReadAt >= endAt) return racer;
    const { readAt } = reading;
    if (readAt <= lastReadAt || readAt > Math.min(now, endAt + graceMs)) return racer;

    const moved = withReading(racer, reading);
    const isPast = racerGain(moved) >= race.targetXp;
    return { ...moved, finishedAt: racer.finishedAt ?? (isPast ? readAt : null) };
  });
}

/** Ends an open race now, with no winner. */
export function callOff<T extends RaceState>(race: T, cause: CallOffCause, now: number): T {
  if (!isRaceOpen(race)) return race;
  return {
    ...mapRacers(race, (racer) => ({ ...racer, finishedAt: null })),
    status: "expired",
    calledOff: cause,
    endAt: race.endAt && Math.min(race.endAt, now),
  };
}

/** For a racer whose earlier stats prove to be another account's: they count from their next reading. */
export function restartRacer<T extends RaceState>(race: T, place: number): T {
  if (!isRaceOpen(race)) return race;
  return mapRacers(race, (racer, at) => (at === place ? unreadRacer(racer.playerName) : racer));
}

function start<T extends RaceState & { createdAt: number }>(
  race: T,
  readings: RaceReadings,
  now: number,
): T {
  const deadline = race.createdAt + START_WITHIN_MS;
  const counted = readings.map((reading) =>
    reading && reading.askedAt >= race.createdAt && reading.readAt <= Math.min(now, deadline)
      ? reading
      : null,
  );
  const read = mapRacers(race, (racer, place) => {
    const readAt = counted[place]?.readAt ?? racer.readAt;
    return readAt === racer.readAt ? racer : { ...racer, readAt };
  });

  const [first, second] = counted;
  if (counted.some((reading) => passesXpCap(race.targetXp, reading?.xp ?? null))) {
    return callOff(read, "pastCap", now);
  }
  if (!first || !second || awaitedRacers(read).length > 0) {
    return now >= deadline ? callOff(read, "notStarted", now) : read;
  }
  const startAt = Math.max(first.readAt, second.readAt);
  return {
    ...mapRacers(race, (racer, place) => withReading(racer, place === 0 ? first : second)),
    status: "active",
    startAt,
    endAt: startAt + race.durationDays * DAY_MS,
  };
}

function decide<T extends RaceState>(race: T, now: number, graceMs: number): T {
  const endAt = race.endAt ?? Infinity;
  const readTimes = race.participants.map((racer) => racer.readAt ?? 0);
  const isOver = now >= endAt + graceMs || Math.min(...readTimes) >= endAt;
  const finishes = race.participants.flatMap((racer) => racer.finishedAt ?? []);
  if (finishes.length === 0) return isOver ? { ...race, status: "expired" } : race;

  // Measured to the newest reading, so that an hour with the app closed or offline decides nothing.
  const hasWaited = Math.max(...readTimes) - Math.min(...finishes) >= MAX_VERDICT_WAIT_MS;
  if (awaitedRacers(race).length > 0 && !hasWaited && !isOver) return race;

  const [first, second] = race.participants;
  const margin = racerGain(first) - racerGain(second);
  const winner = margin > 0 ? first : second;
  return { ...race, status: "finished", winnerName: margin === 0 ? null : winner.playerName };
}

/** A racer's first real value is their baseline. A stale reply takes no XP away. */
function withReading(racer: Racer, { xp, seenXp = 0, readAt }: RacerReading): Racer {
  if (xp === null) return { ...racer, readAt };
  const startXp = racer.startXp ?? Math.max(xp, seenXp);
  return { ...racer, startXp, currentXp: Math.max(xp, racer.currentXp ?? startXp), readAt };
}

function mapRacers<T extends RaceState>(race: T, change: (racer: Racer, place: 0 | 1) => Racer): T {
  const [first, second] = race.participants;
  const participants = [change(first, 0), change(second, 1)];
  return participants[0] === first && participants[1] === second ? race : { ...race, participants };
}
