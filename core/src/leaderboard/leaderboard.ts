import { sum } from "d3-array";

import {
  FORECAST_RANGE,
  fillsRange,
  olderStart,
  rangeWindow,
  usualDates,
  type History,
  type TimeWindow,
} from "../history/index.ts";
import type { TrackedPlayer } from "../player/index.ts";
import { gainOf, metricOf, valueOf, type Measure, type MeasureGain } from "./measure.ts";
import { rankBy, type Standing } from "./standings.ts";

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

export type LeaderboardRow = Standing & { gain: MeasureGain | null };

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
  const gains = new Map(
    players.map((player) => [player, window && playerGain(query, player, window)]),
  );
  const rows = rankBy(players, (player) =>
    window ? (gains.get(player)?.amount ?? null) : valueOf(player.stats, measure),
  ).map((standing) => Object.assign(standing, { gain: gains.get(standing.player) ?? null }));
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

/** A week before the range, for places moved. Totals ask for as much as 7 days, and so share a read. */
export function historyStart(measure: Measure, period: Period, now: number): number {
  if (typeof period === "object") return period.from;
  const range = measure.kind === "xpToMax" ? FORECAST_RANGE : (rangeOf(period) ?? "7d");
  return rangeWindow(range, rangeWindow("7d", now).from).from;
}

/** For a player whose readings miss the start of a rolling range: their gain since the one before. */
export function olderGain(query: LeaderboardQuery, player: TrackedPlayer): MeasureGain | null {
  const range = rangeOf(query.period);
  const series = query.histories?.get(player.id)?.series(metricOf(query.measure));
  const from = range && series ? olderStart(series, rangeWindow(range, query.now)) : null;
  return from === null ? null : playerGain(query, player, { from, to: Infinity });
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

export function playerGain(
  { measure, histories }: LeaderboardQuery,
  { id, stats }: TrackedPlayer,
  window: TimeWindow,
): MeasureGain | null {
  const history = histories?.get(id);
  return stats && history ? gainOf(stats, measure, history, window) : null;
}
