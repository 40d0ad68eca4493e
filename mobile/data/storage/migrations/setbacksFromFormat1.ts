import { replayHistory, type TrackedPlayer } from "@rivalry/core/player";

import { readArchive } from "../archive";
import { packChunk, unpackChunk, unpackInfo, type Chunk } from "../chunk";
import type { Disk } from "../disk";

type Setbacks = Pick<TrackedPlayer, "countPeaks" | "lastSetbackAt">;

/** Format 1 kept no note of when a kill count or the clock went backwards, and short windows rely on one. */
export async function setbacksOf(disk: Disk, player: TrackedPlayer): Promise<Setbacks | null> {
  const { latest } = player;
  if (!latest) return null;
  const { chunks } = await readArchive(disk, player, -Infinity);
  // Replaying is slow, and few histories need it.
  const all = [...chunks, packChunk([latest])];
  if (!hasFallenCount(all) && !hasDateOutOfOrder(all)) return null;

  const older = chunks.flatMap(unpackChunk).filter(({ id }) => id !== latest.id);
  const replayed = replayHistory({ player, snapshots: [...older, latest] }).player;
  return { countPeaks: replayed.countPeaks, lastSetbackAt: replayed.lastSetbackAt };
}

function hasFallenCount(chunks: readonly Chunk[]): boolean {
  const counts = new Map<string, number>();
  return chunks.some(({ stats: { bosses = [], bossColumns = [] } }) => {
    // Each boss has a column of counts, and then one of ranks.
    const columns = new Map(bosses.map((name, row) => [name, bossColumns[2 * row] ?? []]));
    for (const [name, count] of counts) if ((columns.get(name)?.[0] ?? 0) < count) return true;
    for (const [name, column] of columns) {
      let count = 0;
      for (const step of column) {
        if (step < 0 && count > 0) return true;
        count += step;
      }
      if (count > 0) counts.set(name, count);
    }
    return false;
  });
}

function hasDateOutOfOrder(chunks: readonly Chunk[]): boolean {
  return chunks
    .flatMap(unpackInfo)
    .some(({ takenAt }, index, all) => takenAt < (all[index - 1]?.confirmedAt ?? takenAt));
}
