import { playerIdsOf } from "@rivalry/core/feed";

import { currentDatabase, type Database } from "./database";
import { useTracker } from "./store";
import { applyChange, transact, type Draft } from "./transact";

/** For a change that may remove players. */
export async function transactAndSweep<T>(
  work: (draft: Draft) => T | Promise<T>,
  db = currentDatabase(),
): Promise<T> {
  const result = await transact(work, db);
  void sweepRemovedPlayers(db);
  return result;
}

/**
 * Deletes the history and events of players who are gone. The user does not wait for it, and a launch
 * finishes what was interrupted.
 */
export async function sweepRemovedPlayers(db: Database): Promise<void> {
  if (useTracker.getState().removedPlayers.length === 0) return;
  const sweep = async (draft: Draft): Promise<void> => {
    const ids = new Set(draft.removedPlayers);
    const keys = await db.disk.keys();
    await db.disk.remove(keys.filter((key) => key.split("/").some((part) => ids.has(part))));
    await draft.feed.edit([...ids], (event) =>
      playerIdsOf(event).some((id) => ids.has(id)) ? null : event,
    );
    draft.removedPlayers = [];
  };
  await db.writes.add(() => db.isOpen && applyChange(db, sweep)).catch(db.deps.reportError);
}
