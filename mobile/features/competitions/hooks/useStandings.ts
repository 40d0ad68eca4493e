import {
  ONE_SYNC_MS,
  competitorsOf,
  hasGained,
  lastClanSync,
  phaseOf,
  scoresAt,
  type Competition,
  type CompetitionPhase,
  type Score,
} from "@rivalry/core/competition";
import type { TrackedPlayer } from "@rivalry/core/player";
import { SECOND_MS } from "@rivalry/core/time";
import { useSyncExternalStore } from "react";

import { useHistories } from "@/data/history/useHistory";
import { useTracker } from "@/data/store";

import { statusText } from "../utils/competitionText";

export type Standings = {
  phase: CompetitionPhase;
  status: string;
  /** Those who have gained, best first. Null while the histories are read. */
  scores: Score[] | null;
  entrantCount: number;
  /** Nobody, once there is a result. */
  players: TrackedPlayer[];
  /** When it is overdue, the moment that the scores are of. */
  lastSyncAt: number | null;
  hasFailed: boolean;
  retry: () => void;
};

/** The stored result or, until there is one, the standings as the members' histories give them. */
export function useStandings(competition: Competition): Standings {
  const phase = useSyncExternalStore(eachSecond, () => phaseOf(competition, Date.now()));
  const status = useSyncExternalStore(eachSecond, () => statusText(competition, phase, Date.now()));
  const competitors = competitorsOf(
    competition,
    useTracker((state) => state.players),
  );
  const players = competitors.map(({ player }) => player);
  const { histories, ...reading } = useHistories(players, competition.createdAt);
  const { result, closingAt, createdAt } = competition;
  const entrantCount = result?.entrantCount ?? players.length;
  const standings = { ...reading, phase, status, players, entrantCount, lastSyncAt: null };
  if (result || !histories) return { ...standings, scores: result?.scores ?? null };

  const at = (moment: number): Score[] =>
    scoresAt(competition, competitors, histories, moment).filter(hasGained);
  if (phase === "overdue") {
    const lastSyncAt = lastClanSync(competition, [...histories.values()]);
    return { ...standings, lastSyncAt, scores: at(lastSyncAt ?? createdAt) };
  }
  // Nobody has missed a closing sync that is yet to end.
  return {
    ...standings,
    scores: at(closingAt + ONE_SYNC_MS).map(({ countedTo, ...score }) => score),
  };
}

function eachSecond(listener: () => void): () => void {
  const timer = setInterval(listener, SECOND_MS);
  return () => clearInterval(timer);
}
