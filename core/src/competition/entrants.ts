import { groups } from "d3-array";

import type { TrackedPlayer } from "../player/index.ts";
import { ONE_SYNC_MS, phaseOf, type Competition, type Entrant } from "./competition.ts";

type Players = ReadonlyMap<string, TrackedPlayer>;

export type Competitor = { player: TrackedPlayer; joinedAt: number };

/** The entrants once the clan has these members. After the end, the roster changes nothing. */
export function entrantsAfter(
  { entrants, endAt }: Pick<Competition, "entrants" | "endAt">,
  memberIds: readonly string[],
  now: number,
): Entrant[] {
  if (now >= endAt) return entrants;
  const joinerIds = memberIds.filter((id) => !entrants.some(({ playerId }) => playerId === id));
  return [
    ...entrants.map((entrant) => ({ ...entrant, hasLeft: !memberIds.includes(entrant.playerId) })),
    ...joinerIds.map((playerId) => ({ playerId, joinedAt: now, hasLeft: false })),
  ];
}

export function competitorsOf({ entrants }: Competition, players: Players): Competitor[] {
  return entrants.flatMap(({ playerId, joinedAt, hasLeft }) => {
    const player = players.get(playerId);
    return player && !hasLeft ? [{ player, joinedAt }] : [];
  });
}

/** Those whom the opening or the closing sync has yet to get an answer for. */
export function awaitedPlayers(
  competition: Competition,
  players: Players,
  now: number,
): TrackedPlayer[] {
  const phase = phaseOf(competition, now);
  if (phase === "overdue") return [];
  return competitorsOf(competition, players).flatMap(({ player, joinedAt }) => {
    const since = phase === "closing" ? competition.closingAt : joinedAt;
    // A clock that was set back would otherwise have them read every minute.
    return since <= now && answeredAt(player) < since ? [player] : [];
  });
}

/** When the opening sync got its first reading, or null if it has not. */
export function findOpening(competition: Competition, players: Players): number | null {
  const readings = competitorsOf(competition, players)
    .map(({ player }) => player.lastSyncedAt ?? 0)
    .filter((readAt) => readAt >= competition.createdAt && readAt < competition.endAt);
  return readings.length > 0 ? Math.min(...readings) : null;
}

/** When the closing sync got its last answer, or null while any is missing. */
export function findClosing(
  competition: Competition,
  players: Players,
  now: number,
): number | null {
  const { closingAt } = competition;
  const answers = competitorsOf(competition, players).map(({ player }) => answeredAt(player));
  const isWhole = answers.every((at) => at >= closingAt && at <= closingAt + ONE_SYNC_MS);
  return now >= closingAt && isWhole ? Math.max(closingAt, ...answers) : null;
}

/** "Not found" and a held reading are answers too: waiting would not change them. */
function answeredAt({ lastAttemptAt, syncState }: TrackedPlayer): number {
  return syncState === "error" ? 0 : (lastAttemptAt ?? 0);
}

/** `follow` turns an id into the one that its player has after a merge. */
export function mergeEntrants(
  entrants: readonly Entrant[],
  follow: (id: string) => string,
): Entrant[] {
  return groups(entrants, ({ playerId }) => follow(playerId)).map(([playerId, entries]) => ({
    playerId,
    joinedAt: Math.min(...entries.map(({ joinedAt }) => joinedAt)),
    hasLeft: entries.every(({ hasLeft }) => hasLeft),
  }));
}
