import { entrantsAfter, type Competition, type CompetitionTerms } from "@rivalry/core/competition";
import { LOOKUP_INTERVAL_MS } from "@rivalry/core/hiscores";

import { currentDatabase } from "./database";
import { useTracker } from "./store";
import { competitorsDueReading, finishInDraft } from "./sync/judgeCompetitions";
import { judgeContests } from "./sync/judgeContests";
import { syncPlayers } from "./sync/syncPlayers";
import { transact } from "./transact";

/** Also starts the opening sync. Null where the clan is gone. */
export async function createCompetition(
  clanId: string,
  terms: CompetitionTerms,
): Promise<Competition | null> {
  const created = await transact((draft) => {
    const [clan, now] = [draft.clans.get(clanId), Date.now()];
    if (!clan) return null;
    const competition: Competition = {
      ...terms,
      id: currentDatabase().deps.newId(),
      clanId,
      createdAt: now,
      openedAt: null,
      closingAt: terms.endAt,
      entrants: entrantsAfter({ ...terms, entrants: [] }, clan.memberIds, now),
      result: null,
    };
    draft.competitions.set(competition.id, competition);
    return competition;
  });
  const playerIds = created?.entrants.map(({ playerId }) => playerId) ?? [];
  void syncPlayers(playerIds, { asked: true, again: true });
  return created;
}

/** Runs the closing sync now, whether that is before the end or long after it. */
export async function closeCompetition(id: string): Promise<void> {
  const db = currentDatabase();
  await transact((draft) => {
    const competition = draft.competitions.get(id);
    if (!competition || competition.result) return;
    competition.endAt = Math.min(competition.endAt, Date.now());
    // Opening the app has usually just read everyone, and they could not be read again yet.
    competition.closingAt = Math.max(competition.endAt, Date.now() - LOOKUP_INTERVAL_MS);
  }, db);
  await judgeContests(db);
  if (db.isOpen)
    void syncPlayers(competitorsDueReading(useTracker.getState(), Date.now()), { asked: true });
}

/** Takes the standings at this moment as the result, without waiting for any more readings. */
export async function finishCompetition(id: string, closedAt: number): Promise<void> {
  const db = currentDatabase();
  await transact((draft) => finishInDraft(draft, id, closedAt), db);
  await judgeContests(db);
}

export function deleteCompetition(id: string): Promise<void> {
  return transact((draft) => void draft.competitions.delete(id));
}
