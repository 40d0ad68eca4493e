import { snapshotFromFreshReading } from "@rivalry/core/player";

import { currentDatabase } from "../database";
import { setRun, type SyncRun } from "../sync/runStore";
import { saveReading } from "../sync/saveReading";
import { pendingPlayerIds } from "../sync/syncPlayer";
import { syncPlayers } from "../sync/syncRun";
import { transactWithRacers } from "../sync/withRacers";
import { transact } from "../transact";

/** "takenFromFresh" is brought up to date when the player's minute ends. */
export type SnapshotResult = "takenFromFresh" | SyncRun;

/** Stores one manual snapshot. Where that takes a look-up, it gives the run, which says how it went. */
export async function takeSnapshot(id: string, scope: string): Promise<SnapshotResult> {
  const db = currentDatabase();
  if (!(await db.deps.isOffline())) {
    const isAnswered = await transact((draft) => {
      const player = pendingPlayerIds(db).has(id) ? undefined : draft.players.get(id);
      const updated = player && snapshotFromFreshReading(player, db.deps.newId(), Date.now());
      if (updated) draft.players.set(id, updated);
      return Boolean(updated);
    }, db);
    if (isAnswered) {
      setRun(scope, null);
      return "takenFromFresh";
    }
  }

  return syncPlayers(scope, [id], { asked: true, urgent: true, manual: true });
}

/** Accepts the reading that was held back for having less XP than before. */
export async function acceptHeldBack(id: string): Promise<void> {
  const db = currentDatabase();
  await transactWithRacers(id, (draft) => {
    const player = draft.players.get(id);
    if (!player?.heldBack) return;
    const { heldBack: stats, board, lastAttemptAt } = player;
    const found = { kind: "found", stats, table: board, at: lastAttemptAt ?? Date.now() } as const;
    saveReading(db, draft, player, found, { acceptLower: true, triedMainTable: false });
  });
}
