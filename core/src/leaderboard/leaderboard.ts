import { sum } from "d3-array";

import { OVERALL_METRIC } from "../game/index.ts";
import {
  FORECAST_RANGE,
  fillsRange,
  gainBetween,
  olderStart,
  rangeWindow,
  usualDates,
  type Gain,
  type History,
  type TimeWindow,
} from "../history/index.ts";
import type { TrackedPlayer } from "../player/index.ts";
import { DAY_MS } from "../time/index.ts";
import { gainOf, metricOf, valueOf, type Measure, type MeasureGain } from "./measure.ts";
import { rankBy, type Standing } from "./standings.ts";

const WEEK_MS = 7 * DAY_MS;

export const GAIN_RANGES = ["7d", "30d"] as const;
export type GainRange = (typeof GAIN_RANGES)[number];

/** "total" ranks the figures as they stand. The others rank gains. */
export type Period = "total" | GainRange | TimeWindow;

export type LeaderboardQuery = {
  players: readonly TrackedPlayer[];
  measure: Measure;
  period: Period;
  /** By player id, back to `historyStart`. Totals are ranked without them too. */
  histories: ReadonlyMap<string, History> | null;
  now: number;
};

export type LeaderboardRow = Standing & {
  /** Places climbed since the same leaderboard a week ago. */
  moved: number;
  gain: MeasureGain | null;
};

export type Leaderboard = LeaderboardQuery & {
  rows: LeaderboardRow[];
  /** How many rows have a value, and its sum. */
  counted: number;
  total: number;
  /** The dates that most of the gains cover. */
  dates: TimeWindow | null;
};

export function buildLeaderboard(query: LeaderboardQuery): Leaderboard {
  const { players, measure, period, now } = query;
  const window = windowOf(period, now);
  const gains = new Map(players.map((player) => [player, window && gainIn(query, player, window)]));
  const standings = rankBy(players, (player) =>
    window ? (gains.get(player)?.amount ?? null) : valueOf(player.stats, measure),
  );
  const earlierPlaces = placesAWeekAgo(query, standings);
  const rows = standings.map(({ player, value, place, medal }) => {
    const moved = value && place ? (earlierPlaces.get(player) ?? place) - place : 0;
    return { player, value, place, medal, moved, gain: gains.get(player) ?? null };
  });
  return {
    ...query,
    rows,
    counted: rows.filter(({ value }) => value !== null).length,
    total: sum(rows, ({ value }) => value),
    dates: usualDates(rows.flatMap(({ gain }) => gain ?? [])),
  };
}

export function rangeOf(period: Period): GainRange | null {
  return GAIN_RANGES.find((range) => range === period) ?? null;
}

/** Totals ask for as much as 7 days do, so that going from one to the other reads nothing. */
export function historyStart(measure: Measure, period: Period, now: number): number {
  if (typeof period === "object") return period.from;
  const range = measure.kind === "xpToMax" ? FORECAST_RANGE : (rangeOf(period) ?? "7d");
  return rangeWindow(range, now - WEEK_MS).from;
}

/** For a player whose readings miss the start of a rolling range: their gain since the one before. */
export function olderGain(query: LeaderboardQuery, player: TrackedPlayer): MeasureGain | null {
  const range = rangeOf(query.period);
  const series = query.histories?.get(player.id)?.series(metricOf(query.measure));
  const from = range && series ? olderStart(series, rangeWindow(range, query.now)) : null;
  return from === null ? null : gainIn(query, player, { from, to: Infinity });
}

/** The longer period to offer, where it would count more players in full than the range does. */
export function olderPeriod(leaderboard: Leaderboard): TimeWindow | null {
  const range = rangeOf(leaderboard.period);
  if (!range) return null;

  const short = leaderboard.rows.filter(({ gain }) => !gain || !fillsRange(gain, range));
  const older = short.flatMap(({ player }) => olderGain(leaderboard, player) ?? []);
  const dates = older.length >= leaderboard.rows.length - short.length && usualDates(older);
  return dates ? { from: dates.from, to: Infinity } : null;
}

function windowOf(period: Period, now: number): TimeWindow | null {
  if (period === "total") return null;
  return typeof period === "object" ? period : rangeWindow(period, now);
}

function gainIn(
  { measure, histories }: LeaderboardQuery,
  { id, stats }: TrackedPlayer,
  window: TimeWindow,
): MeasureGain | null {
  const history = histories?.get(id);
  return stats && history ? gainOf(stats, measure, history, window) : null;
}

/** Those whose past is unknown are ranked as they stand today, so that a joiner moves no one. */
function placesAWeekAgo(
  query: LeaderboardQuery,
  standings: readonly Standing[],
): Map<TrackedPlayer, number | null> {
  const { players, period, histories, now } = query;
  if (!histories || typeof period === "object") return new Map();

  const week = rangeWindow("7d", now);
  const earlierValue = (player: TrackedPlayer, value: number): number | null => {
    if (period === "total") {
      const gain = gainIn(query, player, week);
      return gain && value - gain.amount;
    }
    const gain = gainIn(query, player, { ...rangeWindow(period, week.from), to: week.from });
    return gain && fillsRange(gain, period) ? gain.amount : null;
  };
  const unknown = new Set<TrackedPlayer>();
  const values = new Map<TrackedPlayer, number | null>();
  for (const { player, value } of standings) {
    const earlier = value === null ? null : earlierValue(player, value);
    if (earlier === null) unknown.add(player);
    values.set(player, earlier ?? value);
  }

  const gainedSince = ({ id }: TrackedPlayer): Gain | null =>
    gainBetween(histories.get(id)?.series(OVERALL_METRIC) ?? [], week);
  const earlier = rankBy(players, (player) => values.get(player) ?? null, gainedSince);
  return new Map(earlier.map(({ player, place }) => [player, unknown.has(player) ? null : place]));
}
