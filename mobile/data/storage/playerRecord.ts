import { nameKeyOf } from "@rivalry/core/game";
import { BOARDS } from "@rivalry/core/hiscores";
import { SYNC_STATES, type TrackedPlayer } from "@rivalry/core/player";
import { z } from "zod";

import { isStatColumns, packStats, unpackStats, type StatColumns } from "./columns";

/** Far more than a sync every minute for ten years; it bounds the work that a bad count can cause. */
const MAX_SNAPSHOT_COUNT = 6_000_000;

const moment = z.int().nullable();
const marks = z.record(z.string(), z.object({ level: z.int(), xp: z.int() }));

const recordSchema = z.object({
  id: z.string(),
  name: z.string(),
  addedAt: z.int(),
  clanOnly: z.boolean(),
  board: z.enum(BOARDS),
  mainBoardTriedAt: moment,
  lastSyncedAt: moment,
  lastAttemptAt: moment,
  syncState: z.enum(SYNC_STATES),
  snapshotCount: z.int().min(0).max(MAX_SNAPSHOT_COUNT),
  lastReal: marks,
  peaks: marks,
  recheckAt: moment,
  latest: z
    .object({
      id: z.string(),
      takenAt: z.int(),
      confirmedAt: z.int(),
      source: z.enum(["manual", "auto"]),
    })
    .nullable(),
  hasHeldBack: z.boolean(),
  /** The newest reading, the latest snapshot, and the reading held back if there is one. */
  readings: z.custom<StatColumns>(isStatColumns),
});

export function encodePlayer(player: TrackedPlayer): z.infer<typeof recordSchema> {
  const { nameKey, stats, latest, heldBack, ...fields } = player;
  return {
    ...fields,
    latest: latest && {
      id: latest.id,
      takenAt: latest.takenAt,
      confirmedAt: latest.confirmedAt,
      source: latest.source,
    },
    hasHeldBack: heldBack !== null,
    readings: packStats([stats, latest, heldBack].filter((reading) => reading !== null)),
  };
}

export function decodePlayer(json: unknown): TrackedPlayer {
  const { latest, hasHeldBack, readings, ...fields } = recordSchema.parse(json);
  return {
    ...fields,
    nameKey: nameKeyOf(fields.name),
    stats: latest && unpackStats(readings, 0),
    latest: latest && { ...latest, ...unpackStats(readings, 1), playerId: fields.id },
    heldBack: hasHeldBack ? unpackStats(readings, 2) : null,
  };
}
