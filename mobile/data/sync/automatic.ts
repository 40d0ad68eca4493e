import { LOOKUP_INTERVAL_MS } from "@rivalry/core/hiscores";
import { coolsDownAt, isDueDailySync } from "@rivalry/core/player";
import { isWithin } from "@rivalry/core/time";
import { isRaceOpen } from "@rivalry/core/race";

import { membersOf } from "../clans";
import { findDatabase } from "../database";
import { useTracker } from "../store";
import { priorityPlayerIds } from "./priorities";
import { pausedUntil } from "./queue";
import { clanScope, isUnderWay, useSyncRuns, type SyncRun } from "./runStore";
import { lastAttemptOf } from "./syncPlayer";
import { syncPlayers } from "./syncRun";
import { judgeContests } from "./verdicts";

/** The run that keeps everyone current. Home shows it. */
export const HOME_SCOPE = "home";
const FOLLOW_UP_SCOPE = "followUp";

/** For launch and each return to the foreground: me, rivals and racers, and whoever is a day old. */
export async function syncOnOpen(): Promise<void> {
  const db = findDatabase();
  if (!db) return;
  // First, so that a reading from before a race's end counts before a newer one replaces it.
  await judgeContests(db);
  if (!db.isOpen) return;

  const ids = [...new Set([...priorityPlayerIds(useTracker.getState()), ...dayOldPlayerIds()])];
  await Promise.all([syncUnlessBusy(HOME_SCOPE, ids), ...resumeClans()]);
}

/** For an app that is left open, so that no one's history gets a gap. */
export async function syncDayOldPlayers(): Promise<void> {
  if (findDatabase()) await syncUnlessBusy(HOME_SCOPE, dayOldPlayerIds());
}

function dayOldPlayerIds(): string[] {
  const players = [...useTracker.getState().players.values()];
  return players.filter((player) => isDueDailySync(player, Date.now())).map((player) => player.id);
}

/** Me, rivals and racers alone, for a background task with little time. */
export async function syncPriorityPlayers(): Promise<SyncRun | null> {
  const db = findDatabase();
  if (!db) return null;
  await judgeContests(db);
  return syncPlayers("background", [...priorityPlayerIds(useTracker.getState())]);
}

/** Call it about once a second while the app is open. It does nothing until something falls due. */
export async function doDueWork(): Promise<void> {
  const db = findDatabase();
  if (!db) return;

  const { players, races, problem } = useTracker.getState();
  const now = Date.now();
  const local = [...races.values()].filter((race) => race.remoteId === null && isRaceOpen(race));
  if (problem !== "writeFailed" && local.some(({ endAt }) => endAt !== null && endAt <= now)) {
    await judgeContests(db);
  }

  const rechecks = [...players.values()].filter(({ recheckAt }) =>
    isWithin(recheckAt, LOOKUP_INTERVAL_MS, now),
  );
  // One racer's reading can go stale while the other's is awaited. Failures wait for the user.
  const starters = local
    .filter((race) => race.status === "scheduled")
    .map((race) => race.playerIds.flatMap((id) => players.get(id) ?? []))
    .filter((racers) => racers.every((racer) => lastAttemptOf(racer) === "fresh"));
  const due = [...rechecks, ...starters.flat()].filter(
    (player) => coolsDownAt(player, now) === null,
  );
  if (db.isOpen && pausedUntil(db) === null) {
    await syncUnlessBusy(FOLLOW_UP_SCOPE, [...new Set(due.map((player) => player.id))]);
  }
}

/** A clan whose first sync was cut short goes on with the members who have no stats yet. */
function resumeClans(): Promise<void>[] {
  const { clans, players } = useTracker.getState();
  return [...clans.values()].map((clan) => {
    const unread = membersOf(clan, players).filter((member) => lastAttemptOf(member) === "skipped");
    return syncUnlessBusy(
      clanScope(clan.id),
      clan.memberIds,
      unread.map((member) => member.id),
    );
  });
}

/** For a sync that the user did not ask for, which must not replace one that they are watching. */
export async function syncUnlessBusy(
  scope: string,
  playerIds: readonly string[],
  only = playerIds,
): Promise<void> {
  if (only.length > 0 && !isUnderWay(useSyncRuns.getState().get(scope)))
    await syncPlayers(scope, playerIds, { only });
}
