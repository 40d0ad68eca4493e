import {
  scoreOf,
  withResult,
  type Competition,
  type CompetitionTerms,
} from "@rivalry/core/competition";
import { buildHistory, type History } from "@rivalry/core/history";
import { DAY_MS } from "@rivalry/core/time";

import { valuesIn, type Reading } from "./histories.ts";
import { idOf, type SavedData } from "./savedData.ts";

export type SavedCompetition = CompetitionTerms & { startAt: number };

/** For the demo: last week's result, and a competition with two days to go. */
export function sampleCompetitions(now: number): SavedCompetition[] {
  const week = (endAt: number): { startAt: number; endAt: number } => ({
    startAt: endAt - 7 * DAY_MS,
    endAt,
  });
  return [
    { name: "XP sprint", metrics: [{ kind: "skill", key: "overall" }], ...week(now - 5 * DAY_MS) },
    { name: "Mining week", metrics: [{ kind: "skill", key: "mining" }], ...week(now + 2 * DAY_MS) },
  ];
}

/** Gives the first clan these competitions, as if it had been synced at each start and each past end. */
export function withCompetitions(
  data: SavedData,
  competitions: readonly SavedCompetition[],
  now: number,
): SavedData {
  const { name: clanName = "", members = [] } = data.clans?.[0] ?? {};
  const syncs = competitions
    .flatMap(({ startAt, endAt }) => [startAt, endAt])
    .filter((at) => at <= now);
  const players = data.players.map(({ history, ...player }) => ({
    ...player,
    history: withSyncsAt(syncs, typeof history === "function" ? history() : history),
  }));

  function build({ startAt, ...terms }: SavedCompetition): Competition {
    const competition: Competition = {
      ...terms,
      id: idOf("competition", terms.name),
      clanId: idOf("clan", clanName),
      createdAt: startAt,
      openedAt: startAt,
      closingAt: terms.endAt,
      entrants: members.map((name) => ({
        playerId: idOf(name),
        joinedAt: startAt,
        hasLeft: false,
      })),
      result: null,
    };
    if (terms.endAt > now) return competition;

    const scores = players
      .filter(({ name }) => members.includes(name))
      .map(({ name, history }) => ({
        playerId: idOf(name),
        name,
        ...scoreOf(competition, historyOf(history, now), { from: startAt, to: terms.endAt }),
      }))
      .sort((one, other) => (other.gain ?? 0) - (one.gain ?? 0));
    return withResult(competition, scores, terms.endAt);
  }
  return { ...data, players, competitions: competitions.map(build) };
}

function withSyncsAt(moments: readonly number[], readings: readonly Reading[]): Reading[] {
  return readings.map((reading, index) => {
    const before = moments.filter((moment) => moment < (readings[index + 1]?.takenAt ?? Infinity));
    return { ...reading, confirmedAt: Math.max(reading.confirmedAt ?? reading.takenAt, ...before) };
  });
}

function historyOf(readings: readonly Reading[], now: number): History {
  const snapshots = readings.map(({ takenAt, confirmedAt = takenAt, source = "auto" }) => ({
    id: String(takenAt),
    takenAt,
    confirmedAt,
    source,
    isBaseline: false,
  }));
  const stats = readings.map((reading) => reading.stats);
  return buildHistory(snapshots, (metric) => valuesIn(stats, metric), now);
}
