import { coolsDownAt, inSyncOrder, waitEnd, type TrackedPlayer } from "@rivalry/core/player";

import { currentDatabase, type Database } from "../database";
import { useTracker } from "../store";
import { ignoreSaveError, transact } from "../transact";
import { priorityPlayerIds, withFellowRacers } from "./priorities";
import { queueOf, type Priority } from "./queue";
import { saveSoon } from "./saveReplies";
import { setListed, useSyncState, whenSyncState, type SyncState } from "./syncState";

export type SyncOptions = {
  /** The user asked: our own back-off ends, and a name that was not found is tried again. */
  asked?: boolean;
  /** The user is waiting on these few players, so they take the next free slots. */
  urgent?: boolean;
  /** A reading from the last minute will not do. The player is read when their minute ends. */
  again?: boolean;
};

/**
 * - fresh: everyone had been read within the last minute.
 * - unfinished: some are still unread, and are read by themselves when their time comes.
 * - waiting: the same, where nobody could be asked yet.
 */
export type SyncOutcome = "changed" | "unchanged" | "fresh" | "unfinished" | "waiting" | "offline";

/** Marks players as unread, and reads those who can be read now. It ends when that pass does. */
export async function syncPlayers(
  playerIds: readonly string[],
  { asked = false, urgent = false, again = false }: SyncOptions = {},
): Promise<SyncOutcome> {
  const db = currentDatabase();
  const queue = queueOf(db);
  const before = useTracker.getState().players;
  const isWanted = (player: TrackedPlayer | undefined): boolean =>
    player !== undefined &&
    (again ||
      coolsDownAt(player, Date.now()) === null ||
      player.syncState === "error" ||
      (asked && player.syncState === "notFound"));

  const wanted = await transact(({ sync }) => {
    const state = useTracker.getState();
    const ids = withFellowRacers(state, playerIds).filter((id) => isWanted(state.players.get(id)));
    sync.unreadIds.push(...ids.filter((id) => !state.sync.unreadIds.includes(id)));
    return ids;
  }, db).catch(ignoreSaveError);
  if (await queue.checkOffline()) return "offline";
  if (!wanted || !db.isOpen) return "unfinished";

  if (asked) endBackOff(db, wanted);
  startDueLookups(db, urgent ? wanted : []);
  const isBusy = ({ busyIds }: SyncState): boolean => wanted.some((id) => busyIds.has(id));
  const isAsking = isBusy(useSyncState.getState());
  await whenSyncState((state) => !isBusy(state));
  // The verdicts of this pass are next in line.
  await db.writes.add(async () => undefined);

  const { players, sync } = useTracker.getState();
  if (playerIds.some((id) => sync.unreadIds.includes(id))) {
    if (await queue.checkOffline()) return "offline";
    return isAsking ? "unfinished" : "waiting";
  }
  if (!playerIds.some((id) => wanted.includes(id))) return "fresh";
  const hasChanged = (id: string): boolean =>
    players.get(id)?.latest?.id !== before.get(id)?.latest?.id;
  return playerIds.some(hasChanged) ? "changed" : "unchanged";
}

/** Queues every unread player whose wait is over. */
export function startDueLookups(db: Database, urgentIds: readonly string[] = []): void {
  const [state, syncState, queue] = [useTracker.getState(), useSyncState.getState(), queueOf(db)];
  urgentIds.forEach((id) => queue.hurry(id));
  const due = state.sync.unreadIds
    .filter((id) => !syncState.busyIds.has(id) && (urgentIds.includes(id) || !queue.pausedUntil()))
    .flatMap((id) => state.players.get(id) ?? [])
    .filter((player) => waitEnd(player, syncState.failures.get(player.id), Date.now()) === null);
  if (due.length === 0) return;

  const priorityIds = priorityPlayerIds(state);
  const priorityOf = ({ id }: TrackedPlayer): Priority => {
    if (urgentIds.includes(id) || syncState.manualIds.has(id)) return "urgent";
    return priorityIds.has(id) ? "high" : "normal";
  };
  setListed(
    "busyIds",
    due.map(({ id }) => id),
    true,
  );
  for (const priority of ["urgent", "high", "normal"] as const) {
    const players = inSyncOrder(due.filter((player) => priorityOf(player) === priority));
    players.forEach((player) => void lookUpAndSave(db, player, priority));
  }
}

/** Only the minute between look-ups, and a wait that the hiscores named, still hold. */
function endBackOff(db: Database, ids: readonly string[]): void {
  queueOf(db).endPause();
  const failures = new Map(useSyncState.getState().failures);
  for (const [id, { at }] of failures) if (ids.includes(id)) failures.set(id, { count: 1, at });
  useSyncState.setState({ failures });
}

async function lookUpAndSave(
  db: Database,
  player: TrackedPlayer,
  priority: Priority,
): Promise<void> {
  const lookup = await queueOf(db).add(player.id, priority, () => {
    const present = useTracker.getState().players.get(player.id);
    return present?.nameKey === player.nameKey ? present : undefined;
  });
  saveSoon(db, { player, lookup, at: Date.now() }, priority === "urgent");
}
