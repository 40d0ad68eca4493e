import { LOOKUP_INTERVAL_MS } from "@rivalry/core/hiscores";
import type { TrackedPlayer } from "@rivalry/core/player";
import { judgeLeads, type Rivalry, type Side } from "@rivalry/core/rivalry";

import type { Database } from "../database";
import { useTracker } from "../store";
import { ignoreSaveError, transact, type Draft } from "../transact";
import { judgeCompetitions } from "./judgeCompetitions";
import { judgeRaces } from "./judgeRaces";
import { announceNews } from "./news";
import { useSyncState } from "./syncState";

/** A lead over a stale reading may be no lead at all, so both must come from about the same time. */
export const MAX_READING_GAP_MS = 2 * LOOKUP_INTERVAL_MS;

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
      if (me && rival) judgeRivalry(draft, rivalry, { me, rival });
    }
    await judgeCompetitions(draft);
    return busyIds.size > 0;
  }, db).catch(ignoreSaveError);
  // A look-up that is under way has yet to be judged, and its sync is announced as one.
  if (!wasBusy && useSyncState.getState().busyIds.size === 0) announceNews(db);
}

function judgeRivalry(draft: Draft, rivalry: Rivalry, players: Record<Side, TrackedPlayer>): void {
  const { me, rival } = players;
  if (me.lastSyncedAt === null || rival.lastSyncedAt === null) return;
  if (Math.abs(me.lastSyncedAt - rival.lastSyncedAt) > MAX_READING_GAP_MS) return;

  const { leaders, changes } = judgeLeads(rivalry.leaders, me.stats, rival.stats);
  Object.assign(rivalry.leaders, leaders);
  for (const { skillKey, leader, leadXp } of changes) {
    const { id, name } = players[leader === "me" ? "rival" : "me"];
    draft.events.push({
      type: "leadChange",
      rivalryId: rivalry.id,
      playerId: players[leader].id,
      playerName: players[leader].name,
      opponent: { id, name },
      skillKey,
      leadXp,
      occurredAt: Math.max(me.lastSyncedAt, rival.lastSyncedAt),
    });
  }
}

/** Takes the leads in a player's rivalries as they now stand, and announces no change. */
export function resetLeads(draft: Draft, playerId: string): void {
  for (const rivalry of draft.rivalries.values()) {
    if (rivalry.meId !== playerId && rivalry.rivalId !== playerId) continue;
    const [me, rival] = [draft.players.get(rivalry.meId), draft.players.get(rivalry.rivalId)];
    rivalry.leaders = judgeLeads({}, me?.stats ?? null, rival?.stats ?? null).leaders;
  }
}
