import { nameKeyOf } from "@rivalry/core/game";
import { HISCORE_TABLES } from "@rivalry/core/hiscores";
import { DOUBTS, SYNC_STATES, type TrackedPlayer } from "@rivalry/core/player";
import { z } from "zod";

import { isStatColumns, packStats, unpackStats, type StatColumns } from "./columns";

/** Far more than a sync every minute for ten years; it bounds the work that a bad count can cause. */
const MAX_SNAPSHOT_COUNT = 6_000_000;

const moment = z.int().nullable();
const table = z.enum(HISCORE_TABLES);
const marks = z.record(z.string(), z.object({ level: z.int(), xp: z.int() }));

const recordSchema = z.object({
  id: z.string(),
  name: z.string(),
  addedAt: z.int(),
  clanOnly: z.boolean(),
  table,
  mainTableTriedAt: moment,
  askedAt: moment,
  lastSyncedAt: moment,
  lastAttemptAt: moment,
  syncState: z.enum(SYNC_STATES),
  snapshotCount: z.int().min(0).max(MAX_SNAPSHOT_COUNT),
  lastReal: marks,
  peaks: marks,
  countPeaks: z.record(z.string(), z.int()).default({}),
  lastSetbackAt: moment,
  latest: z
    .object({
      id: z.string(),
      takenAt: z.int(),
      confirmedAt: z.int(),
      source: z.enum(["manual", "auto"]),
      isBaseline: z.boolean(),
    })
    .nullable(),
  held: z
    .object({
      table,
      askedAt: z.int(),
      readAt: z.int(),
      isBaseline: z.boolean(),
      doubt: z.enum(DOUBTS),
      since: z.int(),
    })
    .nullable(),
  /** The stats of the newest reading, then of `latest` and `held`. Alike, they pack into little. */
  readings: z.custom<StatColumns>(isStatColumns),
});

export function encodePlayer(player: TrackedPlayer): z.infer<typeof recordSchema> {
  const readings = [player.stats, player.latest, player.held?.stats].flatMap(
    (stats) => stats ?? [],
  );
  return recordSchema.parse({ ...player, readings: packStats(readings) });
}

export function decodePlayer(json: unknown): TrackedPlayer {
  const { readings, latest, held, ...fields } = recordSchema.parse(json);
  const [stats, latestStats, heldStats] = latest ? unpackStats(readings, held ? 3 : 2) : [];
  return {
    ...fields,
    nameKey: nameKeyOf(fields.name),
    stats: stats ?? null,
    latest: latest && latestStats ? { ...latest, ...latestStats } : null,
    held: held && heldStats ? { ...held, stats: heldStats } : null,
  };
}
