import { useTracker } from "../store";
import { queueOf } from "../sync/queue";
import { syncPlayers } from "../sync/syncPlayers";
import { setListed, whenSyncState } from "../sync/syncState";

export type SnapshotOutcome = "saved" | "notTaken" | "offline";

/**
 * Reads the hiscores and stores a manual snapshot, changed or not. It waits for the player's minute
 * to end, and through failed look-ups, until the hiscores answer.
 */
export async function takeSnapshot(id: string): Promise<SnapshotOutcome> {
  const queue = queueOf();
  if (await queue.checkOffline()) return "offline";

  const before = useTracker.getState().players.get(id)?.latest;
  setListed("manualIds", [id], true);
  await syncPlayers([id], { asked: true, urgent: true, again: true });
  // On a full disk the player never became unread, and no look-up will come.
  if (!useTracker.getState().sync.unreadIds.includes(id)) setListed("manualIds", [id], false);
  await whenSyncState(({ manualIds }) => !manualIds.has(id));

  const after = useTracker.getState().players.get(id)?.latest;
  if (after?.source === "manual" && after.id !== before?.id) return "saved";
  return (await queue.checkOffline()) ? "offline" : "notTaken";
}
