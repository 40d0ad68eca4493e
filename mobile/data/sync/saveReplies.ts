import type { PlayerLookup, TrackedPlayer } from "@rivalry/core/player";

import { perDatabase, type Database } from "../database";
import { ignoreSaveError, transact, type Draft } from "../transact";
import { judgeContests } from "./judgeContests";
import { markAnswered, saveReading } from "./saveReading";
import { setListed, useSyncState } from "./syncState";

/** iOS rewrites its whole list of keys for each commit, so a long sync saves its replies in batches. */
const MAX_UNSAVED_MS = 800;
const MAX_BATCH_SIZE = 10;

/** `player` is who was asked for. `lookup` is null where their turn came and nothing was sent. */
type Reply = { player: TrackedPlayer; lookup: PlayerLookup | null; at: number };

const batchOf = perDatabase(() => ({
  replies: [] as Reply[],
  /** Of the players who are busy, those whose reply is in. */
  repliedIds: new Set<string>(),
  timer: undefined as ReturnType<typeof setTimeout> | undefined,
}));

/** Saves a reply within a second, and at once if it is the last one or the user is waiting on it. */
export function saveSoon(db: Database, reply: Reply, isUrgent: boolean): void {
  if (!db.isOpen) return;
  const batch = batchOf(db);
  batch.replies.push(reply);
  batch.repliedIds.add(reply.player.id);
  const isLast = batch.repliedIds.size >= useSyncState.getState().busyIds.size;
  const isFull = batch.replies.filter(({ lookup }) => lookup).length >= MAX_BATCH_SIZE;
  if (isUrgent || isLast || isFull) void saveBatch(db);
  else batch.timer ??= setTimeout(() => void saveBatch(db), MAX_UNSAVED_MS);
}

async function saveBatch(db: Database): Promise<void> {
  const batch = batchOf(db);
  clearTimeout(batch.timer);
  batch.timer = undefined;
  const replies = batch.replies.splice(0);
  const ids = replies.map(({ player }) => player.id);
  const { manualIds } = useSyncState.getState();
  const isSaved = await transact((draft) => {
    for (const reply of replies) saveReply(draft, reply, manualIds.has(reply.player.id));
    return true;
  }, db).catch(ignoreSaveError);
  if (!db.isOpen) return;

  const failures = new Map(useSyncState.getState().failures);
  const answeredIds: string[] = [];
  for (const { player, lookup, at } of replies) {
    const isAnswer = lookup?.kind === "found" || lookup?.kind === "notFound";
    if (isAnswer) answeredIds.push(player.id);
    // A reply that found no room counts too, or a full disk would bring a flood of requests.
    if (isAnswer && isSaved) failures.delete(player.id);
    else if (lookup)
      failures.set(player.id, { count: (failures.get(player.id)?.count ?? 0) + 1, at });
  }
  useSyncState.setState({ failures });
  ids.forEach((id) => batch.repliedIds.delete(id));
  setListed(
    "manualIds",
    answeredIds.filter((id) => manualIds.has(id)),
    false,
  );
  setListed("busyIds", ids, false);
  await judgeContests(db);
}

function saveReply(draft: Draft, { player: asked, lookup, at }: Reply, isManual: boolean): void {
  const player = draft.players.get(asked.id);
  // Removed or renamed meanwhile: the reply is about someone else.
  if (!lookup || player?.nameKey !== asked.nameKey) return;

  if (lookup.kind === "found") {
    if (isManual) player.clanOnly = false;
    const { reading, triedMainTable } = lookup;
    saveReading(draft, player, reading, { source: isManual ? "manual" : "auto", triedMainTable });
    return;
  }
  player.lastAttemptAt = at;
  player.syncState = lookup.kind === "notFound" ? "notFound" : "error";
  if (lookup.kind === "notFound") markAnswered(draft, player.id);
}
