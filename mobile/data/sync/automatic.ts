import { coolsDownAt, isDueDailySync } from "@rivalry/core/player";
import { MINUTE_MS, isWithin } from "@rivalry/core/time";
import { onlineManager } from "@tanstack/react-query";

import { findDatabase } from "../database";
import { useTracker } from "../store";
import { competitorsDueReading } from "./judgeCompetitions";
import { judgeContests } from "./judgeContests";
import { isAnyRaceOverdue, racersDueReading } from "./judgeRaces";
import { priorityPlayerIds } from "./priorities";
import { startDueLookups, syncPlayers, type SyncOutcome } from "./syncPlayers";
import { setListed, useSyncState } from "./syncState";

/** For launch, each return to the app and the background task. It also resumes an unfinished sync. */
export async function syncOnOpen(): Promise<SyncOutcome | null> {
  const db = findDatabase();
  // First, so that a reading from before a race's end counts before a newer one replaces it.
  if (db) await judgeContests(db);
  if (!db?.isOpen) return null;
  return syncPlayers([...priorityPlayerIds(useTracker.getState()), ...duePlayerIds()]);
}

/** Call it about once a second while the app is open. It does nothing until something falls due. */
export async function doDueWork(): Promise<void> {
  const db = findDatabase();
  const state = useTracker.getState();
  // On a full disk, each second would bring the same refusal.
  if (!db || isWithin(db.failedAt, 5 * MINUTE_MS, Date.now())) return;
  if (isAnyRaceOverdue(state, Date.now())) await judgeContests(db);
  if (!db.isOpen) return;
  if (!onlineManager.isOnline()) return setListed("manualIds", state.sync.unreadIds, false);

  const due = [...racersDueReading(state, Date.now()), ...duePlayerIds()];
  if (due.some((id) => !state.sync.unreadIds.includes(id))) void syncPlayers(due);
  else startDueLookups(db);
}

/** Those whose reading is a day old, and those whom a competition or a snapshot is waiting for. */
function duePlayerIds(): string[] {
  const [state, now] = [useTracker.getState(), Date.now()];
  const { manualIds } = useSyncState.getState();
  const due = [...state.players.values()].filter(
    (player) =>
      isDueDailySync(player, now) || (manualIds.has(player.id) && !coolsDownAt(player, now)),
  );
  return [...competitorsDueReading(state, now), ...due.map(({ id }) => id)];
}
