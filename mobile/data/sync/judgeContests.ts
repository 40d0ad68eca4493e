import type { TrackedPlayer } from "@rivalry/core/player";
import { judgeLeads, judgeRivalry } from "@rivalry/core/rivalry";

import type { Database } from "../database";
import { useTracker } from "../store";
import { ignoreSaveError, transact, type Draft } from "../transact";
import { judgeCompetitions } from "./judgeCompetitions";
import { judgeRaces } from "./judgeRaces";
import { announceNews } from "./news";
import { useSyncState } from "./syncState";

/**
 * Judges every competition, and every race and rivalry whose players have no look-up under way. It goes
 * only by what is stored, so a judgement that a kill prevented is made the next time, and none twice.
 */
export async function judgeContests(db: Database): Promise<void> {
  const wasBusy = await transact(async (draft) => {
    const [{ players }, { busyIds }] = [useTracker.getState(), useSyncState.getState()];
    const idle = (id: string): TrackedPlayer | undefined =>
      busyIds.has(id) ? undefined : players.get(id);
    judgeRaces(draft, idle);
    for (const rivalry of draft.rivalries.values()) {
      const [me, rival] = [idle(rivalry.meId), idle(rivalry.rivalId)];
      const verdict = me && rival && judgeRivalry(rivalry, { me, rival });
      Object.assign(rivalry.leaders, verdict?.leaders);
      draft.events.push(...(verdict?.events ?? []));
    }
    await judgeCompetitions(draft);
    return busyIds.size > 0;
  }, db).catch(ignoreSaveError);
  // A look-up that is under way has yet to be judged, and its sync is announced as one.
  if (!wasBusy && useSyncState.getState().busyIds.size === 0) announceNews(db);
}

/** Takes the leads in a player's rivalries as they now stand, and announces no change. */
export function resetLeads(draft: Draft, playerId: string): void {
  for (const rivalry of draft.rivalries.values()) {
    if (rivalry.meId !== playerId && rivalry.rivalId !== playerId) continue;
    const [me, rival] = [draft.players.get(rivalry.meId), draft.players.get(rivalry.rivalId)];
    rivalry.leaders = judgeLeads({}, me?.stats ?? null, rival?.stats ?? null).leaders;
    rivalry.seenLeaders = null;
  }
}
