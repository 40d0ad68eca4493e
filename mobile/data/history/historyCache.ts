import { figuresOf } from "@rivalry/core/game";
import {
  GAIN_REACH_MS,
  MAX_DIP_MS,
  buildSeries,
  withTimesInOrder,
  type History,
  type Series,
  type Snapshot,
} from "@rivalry/core/history";
import type { TrackedPlayer } from "@rivalry/core/player";

import { currentDatabase, perDatabase } from "../database";
import { readArchive } from "../storage/archive";
import { unpackInfo, type Chunk } from "../storage/chunk";
import { unpackMetric } from "../storage/columns";

/** A month of 200 players and a few whole histories: about 30 MB. */
const MAX_CACHED_CHUNKS = 800;

/** The most of a player's archive that has been read. It reaches back to `since`. */
type Entry = { player: TrackedPlayer; since: number; chunks: Chunk[]; history: History };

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

    const since = sinceFor(player, from);
    const chunks = await readArchive(db.disk, player, since);
    const entry = {
      player,
      since: Math.min(since, chunks[0]?.takenAt[0] ?? since),
      chunks,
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
  const since = sinceFor(player, from);
  const entry = cache.get(id);
  const reaches = entry !== undefined && entry.since <= since;
  const isCurrent =
    reaches &&
    entry.player.snapshotCount === snapshotCount &&
    entry.player.latest?.id === latest?.id;
  if (isCurrent && entry.player.latest === latest) return entry.history;
  if (!isCurrent && latest && snapshotCount > 1 && latest.takenAt > since) {
    return mayLag && reaches ? entry.history : null;
  }

  const archive = isCurrent ? entry : { since, chunks: [] };
  const history = historyOf(archive.chunks, latest);
  cache.set(id, { ...archive, player, history });
  return history;
}

/** A value that fell, or a date out of order, can only be judged with what came before it. */
function sinceFor({ lastSetbackAt }: TrackedPlayer, from: number): number {
  const since = from - GAIN_REACH_MS;
  return lastSetbackAt !== null && lastSetbackAt > since - MAX_DIP_MS ? -Infinity : since;
}

export function historyOf(chunks: readonly Chunk[], latest: Snapshot | null): History {
  const stored = [...chunks.flatMap(unpackInfo), ...(latest ? [latest] : [])];
  const snapshots = withTimesInOrder(stored, Date.now());
  const known = new Map<string, Series>();
  return {
    snapshots,
    series(metric) {
      const name = `${metric.kind} ${metric.key}`;
      let series = known.get(name);
      if (!series) {
        const values = chunks.flatMap(({ stats, ids }) => unpackMetric(stats, metric, ids.length));
        const { value, level } = figuresOf(latest, metric);
        values.push(value === null ? null : { value, level: level ?? 0 });
        known.set(name, (series = buildSeries(metric.kind, snapshots, values)));
      }
      return series;
    },
  };
}
