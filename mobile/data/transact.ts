import type { EventDraft } from "@rivalry/core/feed";
import type { TrackedPlayer } from "@rivalry/core/player";
import { Immer, enableMapSet, type Draft as Mutable } from "immer";

import { storageKeys } from "@/constants/storageKeys";

import { currentDatabase, type Database } from "./database";
import { archiveKeys, archiveLatest } from "./storage/archive";
import type { Change, Disk } from "./storage/disk";
import { StorageError } from "./storage/errors";
import { FeedEditor } from "./storage/feedEditor";
import { changesBetween, type Records } from "./storage/records";
import { showProblem, useTracker } from "./store";

/** A working copy of the records, to be changed in place. */
export type Draft = Mutable<Records> & {
  /** New events, to be stored and announced. */
  events: EventDraft[];
  feed: FeedEditor;
  /** By player id, the writes for an archive that is replaced as a whole. */
  archives: Map<string, Change[]>;
};

/** The change was not stored. The user has already been told, unless the data had been closed. */
export class SaveError extends Error {}

enableMapSet();
// Freezing would walk every row of 200 players' stats.
export const immer = new Immer({ autoFreeze: false });

/**
 * Changes what the phone knows: all of the change is stored and then shown, or none of it.
 * Work that waited on the network passes the database that it began in.
 */
export function transact<T>(
  work: (draft: Draft) => T | Promise<T>,
  db: Database = currentDatabase(),
): Promise<T> {
  return db.writes.add(async () => {
    try {
      return await applyChange(db, work);
    } catch (cause) {
      if (db.isOpen) {
        db.failedAt = Date.now();
        db.deps.reportError(cause);
        showProblem(cause instanceof StorageError ? "writeFailed" : "changeFailed");
      }
      throw new SaveError("The change could not be stored", { cause });
    }
  });
}

/** For `.catch` on a change whose failure the user has been told of already. */
export function ignoreSaveError(error: unknown): undefined {
  if (error instanceof SaveError) return undefined;
  throw error;
}

/** Like `transact`, for a caller who has a turn in the queue of writes and keeps failures from the user. */
export async function applyChange<T>(
  db: Database,
  work: (draft: Draft) => T | Promise<T>,
): Promise<T> {
  if (!db.isOpen) throw new SaveError("The data has been closed");
  const { status, problem, feedRevision, ...before } = useTracker.getState();
  const feed = new FeedEditor(db.disk, before.feedPages);
  const base = { ...before, events: [], feed, archives: new Map() };
  // The result is part of the draft, so that any records in it come out as plain ones.
  const draft = immer.createDraft(base) as unknown as Draft & { result: T };
  draft.result = await work(draft);
  const {
    result,
    events: drafts,
    archives,
    feed: _,
    ...after
  } = immer.finishDraft(draft) as typeof draft;

  const events = drafts.map((event) => ({ ...event, id: db.deps.newId() }));
  await feed.append(events);
  after.feedPages = feed.pageCount;
  const feedChanges = await feed.changes();
  const changes = [...changesBetween(before, after), ...feedChanges];
  for (const [id, player] of before.players) {
    const hasNewSnapshot = (after.players.get(id)?.snapshotCount ?? 0) > player.snapshotCount;
    changes.push(
      ...(archives.get(id) ?? (hasNewSnapshot ? await archiveLatest(db.disk, player) : [])),
    );
  }
  if (changes.length === 0) return result;

  await db.disk.commit(changes).catch((error: unknown) => {
    const removed = after.removedPlayers.flatMap((id) => before.players.get(id) ?? []);
    const isOnlyRemoval = [...after.players].every(([id, one]) => before.players.get(id) === one);
    if (removed.length === 0 || !isOnlyRemoval) throw error;
    return removeWithoutJournal(db.disk, removed, changes);
  });
  if (db.isOpen) {
    db.failedAt = null;
    db.news.push(...events);
    useTracker.setState({ ...after, feedRevision: feedRevision + Math.sign(feedChanges.length) });
  }
  return result;
}

/**
 * Removing a player is how a user makes room, so it has to work where no journal can be written.
 * Launch takes a player with no history and no record as removed, and does the rest again.
 */
async function removeWithoutJournal(
  disk: Disk,
  players: readonly TrackedPlayer[],
  changes: readonly Change[],
): Promise<void> {
  const records = players.map(({ id }) => storageKeys.record("players", id));
  await disk.remove([...players.flatMap(archiveKeys), ...records]);
  await disk.applySoon(changes);
}
