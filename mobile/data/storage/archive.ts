import type { Snapshot } from "@rivalry/core/history";
import type { TrackedPlayer } from "@rivalry/core/player";

import { storageKeys } from "@/constants/storageKeys";

import {
  CHUNK_LENGTH,
  chunkSnapshots,
  chunkStart,
  cutBefore,
  decodeChunk,
  packChunk,
  type Chunk,
} from "./chunk";
import type { Change, Disk } from "./disk";

/**
 * A player's snapshots before the latest, oldest first. The latest lives in the player's record, and
 * is copied here before the record moves on. A stop between the two writes leaves that copy at the
 * end of the last chunk, where readers and the next writer cut it off.
 */
export type Archive = readonly Chunk[];

/** Keeps each read short, so that the screen stays responsive during a long one. */
const MAX_CHUNKS_PER_READ = 32;

/** Reads back from the newest chunk, and stops at the first that starts at or before `since`. */
export async function readArchive(
  disk: Disk,
  player: TrackedPlayer,
  since: number,
): Promise<Archive> {
  const { latest } = player;
  if (!latest || latest.takenAt <= since) return [];

  const newestFirst: Chunk[] = [];
  let unread = Math.ceil((player.snapshotCount - 1) / CHUNK_LENGTH);
  let batchSize = since === -Infinity ? MAX_CHUNKS_PER_READ : 1;
  while (unread > 0) {
    const numbers = Array.from({ length: Math.min(batchSize, unread) }, (_, i) => unread - 1 - i);
    const keys = numbers.map((number) => storageKeys.history(player.id, number));
    for (const chunk of await disk.read(keys, decodeChunk)) {
      if (chunk) newestFirst.push(cutBefore(chunk, latest.id));
      if (chunk && chunkStart(chunk) <= since) return newestFirst.reverse();
    }
    unread -= numbers.length;
    batchSize = Math.min(batchSize * 2, MAX_CHUNKS_PER_READ);
  }
  return newestFirst.reverse();
}

export async function readSnapshots(disk: Disk, player: TrackedPlayer): Promise<Snapshot[]> {
  const archive = await readArchive(disk, player, -Infinity);
  const older = archive.flatMap((chunk) => chunkSnapshots(chunk, player.id));
  return player.latest ? [...older, player.latest] : older;
}

/** Copies the player's latest snapshot to the end of their archive. */
export async function archiveLatest(disk: Disk, player: TrackedPlayer): Promise<void> {
  const { id, latest, snapshotCount } = player;
  if (!latest) return;

  const key = storageKeys.history(id, Math.floor((snapshotCount - 1) / CHUNK_LENGTH));
  const stored = await disk.readOne(key, decodeChunk);
  const older = stored ? chunkSnapshots(cutBefore(stored, latest.id), id) : [];
  await disk.apply([[key, JSON.stringify(packChunk([...older, latest]))]]);
}

/** The stored values of a whole archive, for a player who has none yet. */
export function packArchive(playerId: string, snapshots: readonly Snapshot[]): Change[] {
  return Array.from({ length: Math.ceil(snapshots.length / CHUNK_LENGTH) }, (_, number) => {
    const chunk = packChunk(snapshots.slice(number * CHUNK_LENGTH, (number + 1) * CHUNK_LENGTH));
    return [storageKeys.history(playerId, number), JSON.stringify(chunk)];
  });
}

/** For a player whose record is lost: makes the newest archived snapshot their latest. */
export async function withArchivedLatest(
  disk: Disk,
  player: TrackedPlayer,
): Promise<TrackedPlayer> {
  const numbers = keyNumbers(await disk.keys(), storageKeys.history(player.id, ""));
  for (const number of numbers.reverse()) {
    const chunk = await disk.readOne(storageKeys.history(player.id, number), decodeChunk);
    const latest = chunk && chunkSnapshots(chunk, player.id).at(-1);
    if (!latest) continue;
    return {
      ...player,
      latest,
      stats: { skills: latest.skills, bosses: latest.bosses },
      snapshotCount: number * CHUNK_LENGTH + chunk.ids.length,
      lastSyncedAt: latest.confirmedAt,
      lastAttemptAt: latest.confirmedAt,
    };
  }
  return player;
}

/** The numbers that follow `prefix` in the keys, smallest first. */
export function keyNumbers(keys: readonly string[], prefix: string): number[] {
  return keys
    .filter((key) => key.startsWith(prefix))
    .map((key) => Number(key.slice(prefix.length)))
    .filter(Number.isSafeInteger)
    .sort((a, b) => a - b);
}
