import { max, min, sum } from "d3-array";

import {
  gainBetween,
  pointAt,
  type History,
  type Series,
  type TimeWindow,
} from "../history/index.ts";
import { rankBy } from "../leaderboard/index.ts";
import { ONE_SYNC_MS, type Competition, type Score } from "./competition.ts";
import type { Competitor } from "./entrants.ts";

/** Everyone's score as it stood at a moment, best first. Ties break as on any leaderboard. */
export function scoresAt(
  competition: Competition,
  competitors: readonly Competitor[],
  histories: ReadonlyMap<string, History>,
  moment: number,
): Score[] {
  const scores = new Map<string, Score>();
  for (const { player, joinedAt } of competitors) {
    const history = histories.get(player.id);
    const score = history && scoreOf(competition, history, { from: joinedAt, to: moment });
    scores.set(player.id, { playerId: player.id, name: player.name, gain: null, ...score });
  }
  const players = competitors.map(({ player }) => player);
  return rankBy(players, ({ id }) => scores.get(id)?.gain ?? null).flatMap(
    ({ player }) => scores.get(player.id) ?? [],
  );
}

/** What one player gained inside the window. No reading from outside it counts. */
export function scoreOf(
  { metrics, openedAt, createdAt }: Competition,
  history: History,
  window: TimeWindow,
): Omit<Score, "playerId" | "name"> {
  const opening = openedAt ?? createdAt;
  const inside = { from: Math.max(opening, window.from), to: window.to };
  const gains = metrics.flatMap((metric) => gainInside(history.series(metric), inside) ?? []);
  const [from, to] = [min(gains, (gain) => gain.from), max(gains, (gain) => gain.to)];
  if (from === undefined || to === undefined) return { gain: null };
  return {
    gain: sum(gains, (gain) => gain.amount),
    ...((window.from > opening || from > opening + ONE_SYNC_MS) && { countedFrom: from }),
    ...(to < window.to - ONE_SYNC_MS && { countedTo: to }),
  };
}

function gainInside(series: Series, window: TimeWindow): (TimeWindow & { amount: number }) | null {
  const first = series.find(({ confirmedAt }) => confirmedAt >= window.from);
  const last = pointAt(series, window.to);
  if (!first || !last) return null;

  const known = {
    from: Math.max(first.takenAt, window.from),
    to: Math.min(last.confirmedAt, window.to),
  };
  return known.from > known.to
    ? null
    : { ...known, amount: gainBetween(series, known)?.amount ?? 0 };
}
