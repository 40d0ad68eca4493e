import { raceResultEvent, type EventDraft } from "@rivalry/core/feed";
import { visibleSkill } from "@rivalry/core/game";
import { LOOKUP_INTERVAL_MS } from "@rivalry/core/hiscores";
import type { TrackedPlayer } from "@rivalry/core/player";
import {
  isRaceOpen,
  judgeRace,
  withProgress,
  type Race,
  type RacerReading,
} from "@rivalry/core/race";
import { judgeLeads, type Rivalry } from "@rivalry/core/rivalry";

import type { Database } from "../database";
import { ignoreSaveError, transact, type Draft } from "../transact";
import { announceNews } from "./news";
import { pendingPlayerIds } from "./syncPlayer";

/** A lead over a stale reading may be no lead at all, so both must come from about the same time. */
const MAX_READING_GAP_MS = 2 * LOOKUP_INTERVAL_MS;

/**
 * Judges every race and rivalry whose players have no look-up under way. It goes only by what is
 * stored, so a judgement that a kill prevented is made the next time, and none is made twice.
 */
export async function judgeContests(db: Database): Promise<void> {
  let pending = new Set<string>();
  await transact((draft) => {
    pending = pendingPlayerIds(db);
    const settled = (id: string): TrackedPlayer | undefined =>
      pending.has(id) ? undefined : draft.players.get(id);
    for (const race of draft.races.values()) {
      const [first, second] = race.playerIds.map(settled);
      if (first && second && isRaceOpen(race)) settleRace(draft, race, first, second);
    }
    for (const rivalry of draft.rivalries.values()) {
      const [me, rival] = [settled(rivalry.meId), settled(rivalry.rivalId)];
      if (me && rival) settleLeads(draft, rivalry, { me, rival });
    }
  }, db).catch(ignoreSaveError);
  // A look-up that ended during the write has yet to be judged, and its sync is announced as one.
  if (pending.size + pendingPlayerIds(db).size === 0) announceNews(db);
}

function settleRace(draft: Draft, race: Race, first: TrackedPlayer, second: TrackedPlayer): void {
  const now = Date.now();
  const readings = [readingOf(first, race), readingOf(second, race)] as const;
  // A shared race's bars move here, but its start and its verdict come from the server.
  const judged =
    race.remoteId === null ? judgeRace(race, readings, now) : withProgress(race, readings);
  draft.races.set(race.id, judged);
  if (!isRaceOpen(judged)) draft.events.push(raceResultEvent(judged, now));
}

function readingOf({ stats, lastSyncedAt }: TrackedPlayer, race: Race): RacerReading | null {
  if (lastSyncedAt === null) return null;
  return { xp: visibleSkill(stats, race.skillKey)?.xp ?? null, readAt: lastSyncedAt };
}

function settleLeads(
  draft: Draft,
  rivalry: Rivalry,
  players: Record<"me" | "rival", TrackedPlayer>,
): void {
  const [myReadAt, rivalReadAt] = [players.me.lastSyncedAt, players.rival.lastSyncedAt];
  if (myReadAt === null || rivalReadAt === null) return;
  if (Math.abs(myReadAt - rivalReadAt) > MAX_READING_GAP_MS) return;

  const { leaders, changes } = judgeLeads(rivalry.leaders, players.me.stats, players.rival.stats);
  const hasNewLeader = Object.keys(leaders).length > Object.keys(rivalry.leaders).length;
  if (changes.length === 0 && !hasNewLeader) return;

  draft.rivalries.set(rivalry.id, { ...rivalry, leaders });
  const events = changes.map(({ skillKey, leader, leadXp }): EventDraft => {
    const { id, name } = players[leader === "me" ? "rival" : "me"];
    return {
      type: "leadChange",
      playerId: players[leader].id,
      playerName: players[leader].name,
      opponent: { id, name },
      skillKey,
      value: leadXp,
      occurredAt: Math.max(myReadAt, rivalReadAt),
      subjectId: rivalry.id,
      outcome: null,
    };
  });
  draft.events.push(...events);
}
