import { figuresOf, type Metric } from "@rivalry/core/game";
import {
  buildHistory,
  neededSince,
  type History,
  type MetricValue,
  type Snapshot,
} from "@rivalry/core/history";
import type { TrackedPlayer } from "@rivalry/core/player";

import { currentDatabase, perDatabase } from "../database";
import { NOTHING_READ, readArchive, type ArchivePart } from "../storage/archive";
import { unpackInfo, type Chunk } from "../storage/chunk";
import { unpackMetric } from "../storage/columns";

/** A month of 200 players and a few whole histories: about 30 MB. */
const MAX_CACHED_CHUNKS = 800;

/** The most of a player's archive that has been read. It reaches back to `since`. */
type Entry = ArchivePart & { player: TrackedPlayer; since: number; history: History };

const cacheOf = perDatabase(() => new Map<string, Entry>());

/** By player id. */
export type Histories = ReadonlyMap<string, History>;

/** All that a gain, a chart or a "Since" needs for windows that start at `from` or later. */
export async function readHistories(
  players: readonly TrackedPlayer[],
  from: number,
  db = currentDatabase(),
): Promise<Histories> {
  const cache = cacheOf(db);
  const read = async (player: TrackedPlayer): Promise<[string, History]> => {
    const cached = cachedHistory(player, from);
    if (cached) return [player.id, cached];

    const since = neededSince(from, player.lastSetbackAt);
    const before = cache.get(player.id);
    const known = before && hasSameArchive(before.player, player) ? before : NOTHING_READ;
    const { chunks, keysRead } = await readArchive(db.disk, player, since, known);
    const entry = {
      player,
      since: Math.min(since, chunks[0]?.takenAt[0] ?? since),
      chunks,
      keysRead,
      history: historyOf(chunks, player.latest),
    };
    cache.delete(player.id);
    cache.set(player.id, entry);
    return [player.id, entry.history];
  };
  const histories = new Map(await Promise.all(players.map(read)));

  let room = MAX_CACHED_CHUNKS;
  for (const [id, { chunks }] of [...cache].reverse())
    if ((room -= chunks.length) < 0) cache.delete(id);
  return histories;
}

/** Null where storage has to be read first. With `mayLag`, the newest snapshots may be missing. */
export function cachedHistory(player: TrackedPlayer, from: number, mayLag = false): History | null {
  const cache = cacheOf();
  const { id, latest, snapshotCount } = player;
  const since = neededSince(from, player.lastSetbackAt);
  const entry = cache.get(id);
  const reaches = entry !== undefined && entry.since <= since;
  const isCurrent = reaches && hasSameArchive(entry.player, player);
  if (isCurrent && entry.player.latest === latest) return entry.history;
  if (!isCurrent && latest && snapshotCount > 1 && latest.takenAt > since) {
    return mayLag && reaches ? entry.history : null;
  }

  const archive = isCurrent ? entry : { ...NOTHING_READ, since };
  const history = historyOf(archive.chunks, latest);
  cache.set(id, { ...archive, player, history });
  return history;
}

function hasSameArchive(one: TrackedPlayer, other: TrackedPlayer): boolean {
  return one.snapshotCount === other.snapshotCount && one.latest?.id === other.latest?.id;
}

export function historyOf(chunks: readonly Chunk[], latest: Snapshot | null): History {
  const valuesOf = (metric: Metric): (MetricValue | null)[] => {
    const { value, level } = figuresOf(latest, metric);
    const archived = chunks.flatMap(({ stats, ids }) => unpackMetric(stats, metric, ids.length));
    return [...archived, value === null ? null : { value, level: level ?? 0 }];
  };
  const stored = [...chunks.flatMap(unpackInfo), ...(latest ? [latest] : [])];
  return buildHistory(stored, valuesOf, Date.now());
}
