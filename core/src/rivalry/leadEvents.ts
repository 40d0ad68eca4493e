import type { EventDraft } from "../feed/index.ts";
import { MAX_READING_GAP_MS, type TrackedPlayer } from "../player/index.ts";
import { judgeLeads } from "./leads.ts";
import type { Leaders, Rivalry, Side } from "./rivalry.ts";

/** Who leads by the players' newest readings, and an event for each flip. Null if they cannot tell. */
export function judgeRivalry(
  rivalry: Rivalry,
  players: Record<Side, TrackedPlayer>,
): { leaders: Leaders; events: EventDraft[] } | null {
  const { me, rival } = players;
  if (me.lastSyncedAt === null || rival.lastSyncedAt === null) return null;
  if (Math.abs(me.lastSyncedAt - rival.lastSyncedAt) > MAX_READING_GAP_MS) return null;

  const occurredAt = Math.max(me.lastSyncedAt, rival.lastSyncedAt);
  const { leaders, changes } = judgeLeads(rivalry.leaders, me.stats, rival.stats);
  const events = changes.map(({ skillKey, leader, leadXp }): EventDraft => {
    const { id, name } = players[leader === "me" ? "rival" : "me"];
    return {
      type: "leadChange",
      rivalryId: rivalry.id,
      playerId: players[leader].id,
      playerName: players[leader].name,
      opponent: { id, name },
      skillKey,
      leadXp,
      occurredAt,
    };
  });
  return { leaders, events };
}
