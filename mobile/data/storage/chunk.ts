import type { Snapshot, SnapshotInfo } from "@rivalry/core/history";
import { z } from "zod";

import {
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
  baseline: column.optional(),
  stats: z.custom<StatColumns>(isStatColumns),
});

/** Up to 32 of one player's snapshots, oldest first, as they are stored. */
export type Chunk = z.infer<typeof chunkSchema>;

export function decodeChunk(json: unknown): Chunk {
  return chunkSchema.parse(json);
}

/** With `earlier`, the snapshots follow at most `kept` of its own. */
export function packChunk(snapshots: readonly Snapshot[], earlier?: Chunk, kept = 0): Chunk {
  const ids = earlier?.ids.slice(0, kept) ?? [];
  const pack = (before: Column | undefined, valueOf: (snapshot: Snapshot) => number): Column =>
    packColumn(snapshots.map(valueOf), before, ids.length);
  return {
    ids: [...ids, ...snapshots.map(({ id }) => id)],
    takenAt: pack(earlier?.takenAt, ({ takenAt }) => takenAt),
    heldMs: pack(earlier?.heldMs, ({ takenAt, confirmedAt }) => confirmedAt - takenAt),
    manual: pack(earlier?.manual, ({ source }) => Number(source === "manual")),
    baseline: pack(earlier?.baseline, ({ isBaseline }) => Number(isBaseline)),
    stats: packStats(snapshots, earlier?.stats, ids.length),
  };
}

export function unpackChunk(chunk: Chunk): Snapshot[] {
  const readings = unpackStats(chunk.stats, chunk.ids.length);
  return unpackInfo(chunk).flatMap((info, i) => (readings[i] ? { ...info, ...readings[i] } : []));
}

export function unpackInfo(chunk: Chunk): SnapshotInfo[] {
  const unpack = (packed?: Column): number[] => unpackColumn(packed, chunk.ids.length);
  const [heldMs, manual, baseline] = [chunk.heldMs, chunk.manual, chunk.baseline].map(unpack);
  return unpack(chunk.takenAt).map((takenAt, i) => ({
    id: chunk.ids[i] ?? "",
    takenAt,
    confirmedAt: takenAt + (heldMs?.[i] ?? 0),
    source: manual?.[i] ? "manual" : "auto",
    isBaseline: Boolean(baseline?.[i]),
  }));
}
