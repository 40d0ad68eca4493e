import { pointAt, type Series } from "../history/index.ts";
import { MINUTE_MS } from "../time/index.ts";
import { judgeRace } from "./judge.ts";
import type { Race, Racer } from "./race.ts";

/** Two readings this close together come from one sync. */
const SAME_SYNC_MS = 2 * MINUTE_MS;

/** Judges a race that has started again, from what is left of its racers' histories. */
export function recountRace(race: Race, series: readonly [Series, Series], now: number): Race {
  const { createdAt, startAt, endAt, targetXp } = race;
  if (startAt === null || endAt === null || race.calledOff !== null) return race;

  const runs = series.map((all) => {
    const inRace = all.filter(
      ({ takenAt, confirmedAt }) => confirmedAt >= createdAt && takenAt <= endAt,
    );
    const start = inRace.findLastIndex(
      ({ takenAt, isBaseline }) => takenAt <= startAt || isBaseline,
    );
    const points = inRace.slice(Math.max(0, start));
    const startXp = points[0]?.value ?? null;
    const finish = points.find(({ value }) => value - (startXp ?? value) >= targetXp);
    return { points, startXp, finishedAt: finish?.takenAt ?? Infinity };
  });
  const until = Math.min(endAt, ...runs.map(({ finishedAt }) => finishedAt + SAME_SYNC_MS));
  const recount = (place: 0 | 1): Racer => {
    const { points = [], startXp = null, finishedAt = Infinity } = runs[place] ?? {};
    const last = pointAt(points, until);
    return {
      ...race.participants[place],
      startXp,
      currentXp: last?.value ?? null,
      readAt: last && Math.min(last.confirmedAt, until),
      finishedAt: finishedAt <= until ? finishedAt : null,
    };
  };
  const participants: Race["participants"] = [recount(0), recount(1)];
  return judgeRace<Race>(
    { ...race, participants, status: "active", winnerName: null },
    [null, null],
    now,
  );
}
