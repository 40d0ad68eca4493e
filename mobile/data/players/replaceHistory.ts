import {
  compactAchievement,
  isAchievement,
  playerIdsOf,
  type EventDraft,
  type FeedEvent,
} from "@rivalry/core/feed";
import type { Snapshot } from "@rivalry/core/history";
import { NO_HISTORY, addSnapshot, type TrackedPlayer } from "@rivalry/core/player";

import { currentDatabase } from "../database";
import { archiveKeys, packArchive } from "../storage/archive";
import type { Change } from "../storage/disk";
import { useTracker } from "../store";
import { resetLeads } from "../sync/judgeContests";
import type { Draft } from "../transact";

/** Gives a player these snapshots, and just the level-ups and milestones that they would have made. */
export async function replaceHistory(
  draft: Draft,
  player: TrackedPlayer,
  snapshots: readonly Snapshot[],
): Promise<TrackedPlayer> {
  const { id, stats, askedAt, latest } = player;
  let replayed: TrackedPlayer = { ...player, ...NO_HISTORY };
  const earned = new Map<string, EventDraft>();
  for (const snapshot of snapshots) {
    const update = addSnapshot(replayed, snapshot);
    replayed = update.player;
    update.events.forEach((event) => earned.set(identify(event), event));
  }
  // The newest ranks are in no snapshot.
  if (replayed.latest?.id === latest?.id) replayed = { ...replayed, stats, askedAt };
  draft.players.set(id, replayed);
  resetLeads(draft, id);

  const oldKeys = archiveKeys(useTracker.getState().players.get(id) ?? player);
  const removals = oldKeys.map((key): Change => [key, null]);
  draft.archives.set(id, [...new Map([...removals, ...packArchive(id, snapshots.slice(0, -1))])]);

  await draft.feed.edit([id], (event): FeedEvent | null => {
    if (!isAchievement(event) || !playerIdsOf(event).includes(id)) return event;
    const occurredAt = earned.get(identify(event))?.occurredAt;
    earned.delete(identify(event));
    if (occurredAt === undefined) return null;
    return occurredAt === event.occurredAt ? event : { ...event, occurredAt };
  });
  const { newId } = currentDatabase().deps;
  await draft.feed.append([...earned.values()].map((event) => ({ ...event, id: newId() })));
  return replayed;
}

function identify(event: EventDraft): string {
  return isAchievement(event) ? JSON.stringify(compactAchievement(event)) : "";
}
