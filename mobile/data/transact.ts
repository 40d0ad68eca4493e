import type { EventDraft } from "@rivalry/core/feed";

import { currentDatabase, type Database } from "./database";
import { archiveLatest } from "./storage/archive";
import { appendToFeed } from "./storage/feedPages";
import {
  TABLE_NAMES,
  changesBetween,
  type Records,
  type Rows,
  type TableName,
} from "./storage/records";
import { reportProblem, useTracker } from "./store";

/** A working copy. Replace rows and documents; never mutate them. */
export type Draft = Omit<Records, TableName> & {
  [Name in TableName]: Map<string, Rows[Name]>;
} & { events: EventDraft[] };

/** The change was not stored. The user has already been told, unless the database had ended. */
export class SaveError extends Error {}

/**
 * The only way to change what the phone knows: all of the change is stored and then shown, or none.
 * Work that waited on the network passes the database that it began in.
 */
export function transact<T>(
  work: (draft: Draft) => T,
  db: Database = currentDatabase(),
): Promise<T> {
  return db.writes.add(async () => {
    if (!db.isOpen) throw new SaveError("The data was closed before the change could be made");
    const before = useTracker.getState();
    const draft = draftOf(before);
    const result = work(draft);
    await reportingFailure(db, () => save(db, before, draft));
    return result;
  });
}

export async function reportingFailure<T>(db: Database, write: () => Promise<T>): Promise<T> {
  try {
    return await write();
  } catch (cause) {
    if (db.isOpen) reportProblem("writeFailed");
    throw new SaveError("The change could not be stored", { cause });
  }
}

/** For `.catch` on a change whose failure the user has been told of already. */
export function ignoreSaveError(error: unknown): undefined {
  if (error instanceof SaveError) return undefined;
  throw error;
}

function draftOf(state: Records): Draft {
  return {
    ...state,
    players: new Map(state.players),
    rivalries: new Map(state.rivalries),
    clans: new Map(state.clans),
    races: new Map(state.races),
    events: [],
  };
}

async function save(
  db: Database,
  before: Records,
  { events: drafts, ...draft }: Draft,
): Promise<void> {
  const { disk, deps } = db;
  const events = drafts.map((event) => ({ ...event, id: deps.newId(), shared: false }));
  const feed = await appendToFeed(disk, before.feedPages, events);
  const after: Records = { ...draft, feedPages: feed.pageCount };
  const changes = [...changesBetween(before, after), ...feed.changes];
  if (changes.length === 0) return;

  for (const [id, player] of before.players) {
    const latest = after.players.get(id)?.latest;
    if (latest && player.latest && latest.id !== player.latest.id)
      await archiveLatest(disk, player);
  }
  await disk.commit(changes);
  if (!db.isOpen) return;

  db.news.push(...events);
  useTracker.setState((state) => ({
    ...changedFields(before, after),
    feedRevision: state.feedRevision + Math.sign(events.length),
  }));
}

/** A table that did not change keeps its identity, so screens that show it are left alone. */
function changedFields(before: Records, after: Records): Partial<Records> {
  const sameTables: string[] = TABLE_NAMES.filter((table) => {
    const [old, next] = [before[table], after[table]];
    return old.size === next.size && [...next].every(([id, row]) => old.get(id) === row);
  });
  return Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) => !sameTables.includes(name) && before[name as keyof Records] !== value,
    ),
  );
}
