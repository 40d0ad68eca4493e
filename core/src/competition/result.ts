import type { History } from "../history/index.ts";
import type { Competition, Score } from "./competition.ts";
import { scoreOf } from "./scores.ts";

/** `scores` has every competitor, best first. */
export function withResult(
  competition: Competition,
  scores: readonly Score[],
  closedAt: number,
): Competition {
  const result = { closedAt, entrantCount: scores.length, scores: scores.filter(hasGained) };
  return { ...competition, entrants: [], result };
}

/** Changes a player's row of the result, and leaves the others as they stood. */
export function withScoreChanged(
  competition: Competition,
  playerId: string,
  change: (score: Score, closedAt: number) => Score,
): Competition {
  const { result } = competition;
  if (!result) return competition;
  const scores = result.scores
    .map((score) => (score.playerId === playerId ? change(score, result.closedAt) : score))
    .filter(hasGained)
    .sort((one, other) => (other.gain ?? 0) - (one.gain ?? 0));
  return { ...competition, result: { ...result, scores } };
}

/** Counts a player's result again from what is left of their history, so no deleted reading wins. */
export function recountResult(
  competition: Competition,
  playerId: string,
  history: History,
): Competition {
  return withScoreChanged(competition, playerId, ({ name, countedFrom = 0 }, closedAt) => ({
    playerId,
    name,
    ...scoreOf(competition, history, { from: countedFrom, to: closedAt }),
  }));
}

/** Where both names of a merged player have a row, both stay, and the better one leads to them. */
export function mergeScores(scores: readonly Score[], follow: (id: string) => string): Score[] {
  const ids = scores.map(({ playerId }) => playerId && follow(playerId));
  return scores.map((score, index) => {
    const playerId = ids[index] ?? null;
    return { ...score, playerId: ids.indexOf(playerId) === index ? playerId : null };
  });
}

export function hasGained({ gain }: Score): boolean {
  return gain !== null && gain > 0;
}
