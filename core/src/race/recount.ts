import { LOOKUP_INTERVAL_MS } from "../hiscores/index.ts";
import { pointAt, type Series } from "../history/index.ts";
import { MAX_VERDICT_WAIT_MS, judgeRace, restartRacer } from "./judge.ts";
import type { Race, Racer } from "./race.ts";
import type { RacerReading } from "./reading.ts";

/** Judges a race that has started again, by replaying what is left of its racers' histories. */
export function recountRace(race: Race, series: readonly [Series, Series], now: number): Race {
  const { createdAt, startAt, endAt } = race;
  if (startAt === null || endAt === null || race.calledOff !== null) return race;

  const atStart = (place: 0 | 1): Racer => {
    const reading = readingAt(series[place], startAt);
    // Release 1.0.0 started races from readings up to a minute old.
    const xp = reading && reading.readAt >= createdAt - LOOKUP_INTERVAL_MS ? reading.xp : null;
    return {
      ...race.participants[place],
      startXp: xp,
      currentXp: xp,
      finishedAt: null,
      readAt: startAt,
    };
  };
  const moments = series
    .flat()
    .flatMap(({ takenAt, confirmedAt }) => [takenAt, takenAt + MAX_VERDICT_WAIT_MS, confirmedAt])
    .filter((at) => at > startAt && at <= Math.min(endAt, now));

  let replayed: Race = {
    ...race,
    status: "active",
    winnerName: null,
    participants: [atStart(0), atStart(1)],
  };
  for (const at of [...new Set(moments)].sort((one, other) => one - other)) {
    for (const [place, points] of series.entries()) {
      const point = pointAt(points, at);
      if (point?.isBaseline && point.takenAt === at) replayed = restartRacer(replayed, place);
    }
    replayed = judgeRace(replayed, [readingAt(series[0], at), readingAt(series[1], at)], at);
  }
  return judgeRace(replayed, [null, null], now);
}

function readingAt(series: Series, at: number): RacerReading | null {
  const point = pointAt(series, at);
  return (
    point && { xp: point.value, askedAt: point.takenAt, readAt: Math.min(point.confirmedAt, at) }
  );
}
