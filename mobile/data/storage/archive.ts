// A player's archive is their snapshots before the latest, which lives in the player's record.
import type { Snapshot } from "@rivalry/core/history";
import { addSnapshot, type PlayerHistory, type TrackedPlayer } from "@rivalry/core/player";

import { storageKeys } from "@/constants/storageKeys";

import { CHUNK_LENGTH, decodeChunk, packChunk, unpackChunk, type Chunk } from "./chunk";
import type { Change, Disk } from "./disk";

/** Keeps each read short, so that the screen stays responsive during a long one. */
const MAX_CHUNKS_PER_READ = 32;

export function archiveKeys({ id, snapshotCount }: TrackedPlayer): string[] {
  const length = Math.ceil((snapshotCount - 1) / CHUNK_LENGTH);
  return Array.from({ length }, (_, number) => storageKeys.history(id, number));
}

/** The newest of an archive's chunks, oldest first. `keysRead` also counts those that were damaged. */
export type ArchivePart = { chunks: readonly Chunk[]; keysRead: number };

export const NOTHING_READ: ArchivePart = { chunks: [], keysRead: 0 };

/** Reads back from what is `known`, until a chunk starts by `since`. */
export async function readArchive(
  disk: Disk,
  player: TrackedPlayer,
  since: number,
  known = NOTHING_READ,
): Promise<ArchivePart> {
  const keys = archiveKeys(player).reverse();
  let { chunks, keysRead } = known;
  while (keysRead < keys.length && (chunks[0]?.takenAt[0] ?? Infinity) > since) {
    // Most windows need a chunk or two, so the reads start small and double.
    const wanted = since === -Infinity ? Infinity : Math.max(1, keysRead);
    const batch = keys.slice(keysRead, keysRead + Math.min(wanted, MAX_CHUNKS_PER_READ));
    const read = await disk.read(batch.reverse(), decodeChunk);
    chunks = [...read.filter((chunk) => chunk !== null), ...chunks];
    keysRead += batch.length;
  }
  return { chunks, keysRead };
}

export async function readSnapshots(disk: Disk, player: TrackedPlayer): Promise<Snapshot[]> {
  const older = (await readArchive(disk, player, -Infinity)).chunks.flatMap(unpackChunk);
  return player.latest ? [...older, player.latest] : older;
}

export async function withSnapshots(disk: Disk, player: TrackedPlayer): Promise<PlayerHistory> {
  return { player, snapshots: await readSnapshots(disk, player) };
}

/** The write that moves the player's latest snapshot to the end of their archive. */
export async function archiveLatest(disk: Disk, player: TrackedPlayer): Promise<Change[]> {
  if (!player.latest) return [];
  const key = storageKeys.history(player.id, Math.floor((player.snapshotCount - 1) / CHUNK_LENGTH));
  const stored = await disk.readOne(key, decodeChunk);
  const kept = (player.snapshotCount - 1) % CHUNK_LENGTH;
  return [[key, JSON.stringify(packChunk([player.latest], stored ?? undefined, kept))]];
}

export function packArchive(playerId: string, snapshots: readonly Snapshot[]): Change[] {
  return Array.from({ length: Math.ceil(snapshots.length / CHUNK_LENGTH) }, (_, number) => {
    const chunk = packChunk(snapshots.slice(number * CHUNK_LENGTH, (number + 1) * CHUNK_LENGTH));
    return [storageKeys.history(playerId, number), JSON.stringify(chunk)];
  });
}

/** For a player whose record is lost: makes the newest archived snapshot their latest. */
export async function recoverFromArchive(
  disk: Disk,
  player: TrackedPlayer,
): Promise<{ player: TrackedPlayer; changes: Change[] }> {
  for (const number of (await keyNumbers(disk, storageKeys.history(player.id, ""))).reverse()) {
    const key = storageKeys.history(player.id, number);
    const chunk = await disk.readOne(key, decodeChunk);
    const older = chunk ? unpackChunk(chunk) : [];
    const latest = older.pop();
    if (!latest) continue;
    const snapshotCount = number * CHUNK_LENGTH + older.length;
    return {
      player: addSnapshot({ ...player, snapshotCount }, latest).player,
      changes: [[key, older.length > 0 ? JSON.stringify(packChunk(older)) : null]],
    };
  }
  return { player, changes: [] };
}

/** The numbers that follow `prefix` in the stored keys, smallest first. */
export async function keyNumbers(disk: Disk, prefix: string): Promise<number[]> {
  return (await disk.keys(prefix))
    .map((key) => Number(key.slice(prefix.length)))
    .filter(Number.isSafeInteger)
    .sort((a, b) => a - b);
}
