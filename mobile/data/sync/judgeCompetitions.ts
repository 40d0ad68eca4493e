import {
  awaitedPlayers,
  competitorsOf,
  findClosing,
  findOpening,
  scoresAt,
  withResult,
  type Competition,
} from "@rivalry/core/competition";
import { coolsDownAt } from "@rivalry/core/player";

import { readHistories } from "../history/historyCache";
import type { Records } from "../storage/records";
import { useTracker } from "../store";
import type { Draft } from "../transact";

/** Notes each opening sync that has begun, and stores a result for each closing sync that is whole. */
export async function judgeCompetitions(draft: Draft): Promise<void> {
  const state = useTracker.getState();
  for (const competition of unfinishedCompetitions(state)) {
    const openedAt = competition.openedAt === null && findOpening(competition, state.players);
    if (openedAt) draft.competitions.set(competition.id, { ...competition, openedAt });
    const closedAt = findClosing(competition, state.players, Date.now());
    if (closedAt !== null) await finishInDraft(draft, competition.id, closedAt);
  }
}

export async function finishInDraft(draft: Draft, id: string, closedAt: number): Promise<void> {
  const { competitions, players } = useTracker.getState();
  const competition = competitions.get(id);
  if (!competition || competition.result) return;

  const competitors = competitorsOf(competition, players);
  const histories = await readHistories(
    competitors.map(({ player }) => player),
    competition.createdAt,
  );
  const scores = scoresAt(competition, competitors, histories, closedAt);
  draft.competitions.set(id, withResult(competition, scores, closedAt));
  const { name } = competition;
  draft.events.push({ type: "competitionResult", competitionId: id, name, occurredAt: closedAt });
}

/** Those whom an opening or a closing sync needs, once they may be asked. */
export function competitorsDueReading(records: Records, now: number): string[] {
  return unfinishedCompetitions(records)
    .flatMap((competition) => awaitedPlayers(competition, records.players, now))
    .filter((player) => coolsDownAt(player, now) === null)
    .map(({ id }) => id);
}

function unfinishedCompetitions({ competitions }: Records): Competition[] {
  return [...competitions.values()].filter(({ result }) => result === null);
}
