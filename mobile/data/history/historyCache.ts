import { OVERALL_METRIC, figuresOf, type Metric } from "@rivalry/core/game";
import {
  HIDDEN_VALUE,
  buildHistory,
  neededSince,
  type History,
  type MetricValues,
  type Snapshot,
} from "@rivalry/core/history";
import type { TrackedPlayer } from "@rivalry/core/player";

import { currentDatabase, perDatabase, type Database } from "../database";
import { NOTHING_READ, readArchive, type ArchivePart } from "../storage/archive";
import { unpackInfo, type Chunk } from "../storage/chunk";
import { unpackMetric } from "../storage/columns";

/** A month of 200 players and a few whole histories: about 30 MB. */
const MAX_CACHED_CHUNKS = 800;
const PLAYERS_PER_READ = 24;

/** The most of a player's archive that has been read. It reaches back to `since`. */
type Entry = ArchivePart & {
  player: TrackedPlayer;
  since: number;
  /** By how many of the newest chunks they hold. */
  histories: Map<number, History>;
};

const cacheOf = perDatabase(() => new Map<string, Entry>());
const readsOf = perDatabase(() => new Map<string, Promise<unknown>>());

/** By player id. */
export type Histories = ReadonlyMap<string, History>;

/**
 * All that a gain, a chart or a "Since" needs for windows that start at `from` or later. It reads a
 * few players at a time, so that a tap never waits for a whole clan, for as long as they are wanted.
 */
export async function readHistories(
  players: readonly TrackedPlayer[],
  from: number,
  isWanted = (): boolean => true,
): Promise<Histories> {
  const db = currentDatabase();
  const histories = new Map<string, History>();
  for (let start = 0; start < players.length && isWanted(); start += PLAYERS_PER_READ) {
    const some = players.slice(start, start + PLAYERS_PER_READ);
    const read = await Promise.all(some.map((player) => readInTurn(db, player, from)));
    for (const [id, history] of read) {
      // Nearly every screen starts from it, and would otherwise unpack all of them in one go.
      history.series(OVERALL_METRIC);
      histories.set(id, history);
    }
  }

  const cache = cacheOf(db);
  let room = MAX_CACHED_CHUNKS;
  for (const [id, { chunks }] of [...cache].reverse())
    if ((room -= chunks.length) < 0) cache.delete(id);
  return histories;
}

/** Several parts of a screen ask for one player at once, and the later ones then find them cached. */
async function readInTurn(
  db: Database,
  player: TrackedPlayer,
  from: number,
): Promise<[string, History]> {
  const reads = readsOf(db);
  const start = (): Promise<History> => readHistory(db, player, from);
  const read = Promise.resolve(reads.get(player.id)).then(start, start);
  reads.set(player.id, read);
  try {
    return [player.id, await read];
  } finally {
    if (reads.get(player.id) === read) reads.delete(player.id);
  }
}

async function readHistory(db: Database, player: TrackedPlayer, from: number): Promise<History> {
  const cached = cachedHistory(player, from);
  if (cached) return cached;

  const cache = cacheOf(db);
  const since = neededSince(from, player.lastSetbackAt);
  const before = cache.get(player.id);
  const known = before && hasSameArchive(before.player, player) ? before : NOTHING_READ;
  const { chunks, keysRead } = await readArchive(db.disk, player, since, known);
  const entry = {
    player,
    since: Math.min(since, chunks[0]?.takenAt[0] ?? since),
    chunks,
    keysRead,
    histories: new Map(),
  };
  cache.delete(player.id);
  cache.set(player.id, entry);
  return historySince(entry, since);
}

/** Null where storage has to be read first. With `mayLag`, the newest snapshots may be missing. */
export function cachedHistory(player: TrackedPlayer, from: number, mayLag = false): History | null {
  const cache = cacheOf();
  const { id, latest, snapshotCount } = player;
  const since = neededSince(from, player.lastSetbackAt);
  const entry = cache.get(id);
  const reaches = entry !== undefined && entry.since <= since;
  const isCurrent = reaches && hasSameArchive(entry.player, player);
  if (isCurrent && entry.player.latest === latest) return historySince(entry, since);
  if (!isCurrent && latest && snapshotCount > 1 && latest.takenAt > since) {
    return mayLag && reaches ? historySince(entry, since) : null;
  }

  const archive = isCurrent ? entry : { ...NOTHING_READ, since };
  const renewed = { ...archive, player, histories: new Map() };
  cache.set(id, renewed);
  return historySince(renewed, since);
}

/** Without the older chunks, so that a week costs and says the same once years have been read. */
function historySince({ player, chunks, histories }: Entry, since: number): History {
  const first = chunks.findLastIndex(({ takenAt: [startedAt = 0] }) => startedAt <= since);
  const isLatestEnough = player.latest !== null && player.latest.takenAt <= since;
  const needed = isLatestEnough ? [] : chunks.slice(Math.max(0, first));
  const history = histories.get(needed.length) ?? historyOf(needed, player.latest);
  histories.set(needed.length, history);
  return history;
}

function hasSameArchive(one: TrackedPlayer, other: TrackedPlayer): boolean {
  return one.snapshotCount === other.snapshotCount && one.latest?.id === other.latest?.id;
}

export function historyOf(chunks: readonly Chunk[], latest: Snapshot | null): History {
  const stored = [...chunks.flatMap(unpackInfo), ...(latest ? [latest] : [])];
  const filled = (value: number): number[] => new Array<number>(stored.length).fill(value);
  const valuesOf = (metric: Metric): MetricValues => {
    const found = { values: filled(HIDDEN_VALUE), levels: filled(0) };
    let index = 0;
    for (const { stats, ids } of chunks) {
      unpackMetric(stats, metric, ids.length, found, index);
      index += ids.length;
    }
    const { value, level } = figuresOf(latest, metric);
    if (value !== null) [found.values[index], found.levels[index]] = [value, level ?? 0];
    return found;
  };
  return buildHistory(stored, valuesOf, Date.now());
}
