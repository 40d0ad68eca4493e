import { keepEarned, replayHistory, type PlayerHistory } from "@rivalry/core/player";

import { currentDatabase } from "../database";
import { archiveKeys, packArchive } from "../storage/archive";
import type { Change } from "../storage/disk";
import { useTracker } from "../store";
import { resetLeads } from "../sync/judgeContests";
import type { Draft } from "../transact";

/** Gives a player these snapshots, and just the level-ups and milestones that they would have made. */
export async function replaceHistory(draft: Draft, history: PlayerHistory): Promise<void> {
  const { id } = history.player;
  const replayed = replayHistory(history);
  draft.players.set(id, replayed.player);
  resetLeads(draft, id);

  const oldKeys = archiveKeys(useTracker.getState().players.get(id) ?? history.player);
  const removals = oldKeys.map((key): Change => [key, null]);
  const chunks = packArchive(id, history.snapshots.slice(0, -1));
  draft.archives.set(id, [...new Map([...removals, ...chunks])]);

  const { edit, missing } = keepEarned(replayed);
  await draft.feed.edit([id], edit);
  const { newId } = currentDatabase().deps;
  await draft.feed.append(missing().map((event) => ({ ...event, id: newId() })));
}
