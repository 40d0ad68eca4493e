import { isHidden } from "@rivalry/core/game";
import type { RowRef, SeriesPoint, Snapshot } from "@rivalry/core/history";
import { z } from "zod";

import {
  BOSS_FIELDS,
  SKILL_FIELDS,
  isColumn,
  isStatColumns,
  packColumn,
  packStats,
  unpackColumn,
  unpackStats,
  type Column,
  type StatColumns,
} from "./columns";

export const CHUNK_LENGTH = 32;

const column = z.custom<Column>(isColumn);
const chunkSchema = z.object({
  ids: z.array(z.string()).min(1).max(CHUNK_LENGTH),
  takenAt: column,
  /** From `takenAt` to `confirmedAt`. */
  heldMs: column,
  manual: column,
  stats: z.custom<StatColumns>(isStatColumns),
});

/** Up to 32 of one player's snapshots, oldest first, as they are stored. */
export type Chunk = z.infer<typeof chunkSchema>;

export function decodeChunk(json: unknown): Chunk {
  return chunkSchema.parse(json);
}

export function packChunk(snapshots: readonly Snapshot[]): Chunk {
  return {
    ids: snapshots.map((snapshot) => snapshot.id),
    takenAt: packColumn(snapshots.map((snapshot) => snapshot.takenAt)),
    heldMs: packColumn(snapshots.map((snapshot) => snapshot.confirmedAt - snapshot.takenAt)),
    manual: packColumn(snapshots.map((snapshot) => Number(snapshot.source === "manual"))),
    stats: packStats(snapshots),
  };
}

export function chunkSnapshots(chunk: Chunk, playerId: string): Snapshot[] {
  return momentsOf(chunk).map((moment, position) => ({
    ...moment,
    ...unpackStats(chunk.stats, position),
    id: chunk.ids[position] ?? "",
    playerId,
  }));
}

/** One row's real values, without unpacking any other row. */
export function chunkSeries(chunk: Chunk, row: RowRef): SeriesPoint[] {
  const { skills, bosses, skillColumns, bossColumns } = chunk.stats;
  const isSkill = row.kind === "skill";
  const index = (isSkill ? skills : bosses).indexOf(row.key);
  if (index === -1) return [];

  const { length } = chunk.ids;
  const values = unpackColumn(
    isSkill
      ? skillColumns[index * SKILL_FIELDS.count + SKILL_FIELDS.xp]
      : bossColumns[index * BOSS_FIELDS.count + BOSS_FIELDS.kills],
    length,
  );
  const levels = isSkill
    ? unpackColumn(skillColumns[index * SKILL_FIELDS.count + SKILL_FIELDS.level], length)
    : [];
  const points: SeriesPoint[] = [];
  momentsOf(chunk).forEach(({ takenAt, confirmedAt, source }, position) => {
    const value = values[position] ?? -1;
    const level = levels[position] ?? 0;
    const isReal = isSkill ? !isHidden({ level, xp: value }) : value >= 0;
    if (isReal) points.push({ takenAt, confirmedAt, source, value, level });
  });
  return points;
}

export function chunkStart(chunk: Chunk): number {
  return chunk.takenAt[0] ?? 0;
}

/** The chunk without the snapshot `id` and any after it. Columns may be longer than `ids`. */
export function cutBefore(chunk: Chunk, id: string): Chunk {
  const position = chunk.ids.indexOf(id);
  return position === -1 ? chunk : { ...chunk, ids: chunk.ids.slice(0, position) };
}

type Moment = Pick<Snapshot, "takenAt" | "confirmedAt" | "source">;

/** Every row of a chunk shares its times, so they are unpacked once. */
const moments = new WeakMap<Chunk, Moment[]>();

function momentsOf(chunk: Chunk): Moment[] {
  const known = moments.get(chunk);
  if (known) return known;

  const heldMs = unpackColumn(chunk.heldMs, chunk.ids.length);
  const manual = unpackColumn(chunk.manual, chunk.ids.length);
  const unpacked = unpackColumn(chunk.takenAt, chunk.ids.length).map(
    (takenAt, position): Moment => ({
      takenAt,
      confirmedAt: takenAt + (heldMs[position] ?? 0),
      source: manual[position] ? "manual" : "auto",
    }),
  );
  moments.set(chunk, unpacked);
  return unpacked;
}
