import { nameKeyOf } from "@rivalry/core/game";
import { HISCORE_TABLES } from "@rivalry/core/hiscores";
import { SYNC_STATES, type TrackedPlayer } from "@rivalry/core/player";
import { z } from "zod";

import { storageKeys } from "@/constants/storageKeys";

import type { Change } from "./disk";
import {
  flatDifferences,
  flatStatsSchema,
  flattenStats,
  unflattenStats,
  withFlatDifferences,
} from "./flatStats";
import { lookupNoteOf, withLookupNote } from "./lookupNote";

/** Far more than a sync every minute for ten years; it bounds the work that a bad count can cause. */
const MAX_SNAPSHOT_COUNT = 6_000_000;

const moment = z.int().nullable();
const marks = z.record(z.string(), z.object({ level: z.int(), xp: z.int() }));

const recordSchema = z.object({
  id: z.string(),
  name: z.string(),
  addedAt: z.int(),
  clanOnly: z.boolean(),
  board: z.enum(HISCORE_TABLES),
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
      /** How it differs from `stats`, which is mostly in its ranks. */
      differences: flatStatsSchema,
    })
    .nullable(),
  stats: flatStatsSchema.nullable(),
  heldBack: flatStatsSchema.nullable(),
});

/** The writes that store a player. `before` is the player as last stored. */
export function playerChanges(before: TrackedPlayer | undefined, player: TrackedPlayer): Change[] {
  const text = JSON.stringify(encodePlayer(player));
  const record: Change = [storageKeys.record("players", player.id), text];
  if (!before) return [record];

  const noteKey = storageKeys.lookupNote(player.id);
  const note = lookupNoteOf(player);
  const isNoteEnough = JSON.stringify(encodePlayer(withLookupNote(before, note))) === text;
  return isNoteEnough ? [[noteKey, JSON.stringify(note)]] : [record, [noteKey, null]];
}

function encodePlayer(player: TrackedPlayer): z.infer<typeof recordSchema> {
  const { nameKey, latest, heldBack, ...fields } = player;
  const stats = player.stats && flattenStats(player.stats);
  return {
    ...fields,
    stats,
    latest: latest && {
      id: latest.id,
      takenAt: latest.takenAt,
      confirmedAt: latest.confirmedAt,
      source: latest.source,
      differences: flatDifferences(stats ?? [[], []], flattenStats(latest)),
    },
    heldBack: heldBack && flattenStats(heldBack),
  };
}

export function decodePlayer(json: unknown): TrackedPlayer {
  const record = recordSchema.parse(json);
  const { id, name, stats, latest, heldBack } = record;
  return {
    ...record,
    nameKey: nameKeyOf(name),
    stats: stats && unflattenStats(stats),
    latest: latest && {
      id: latest.id,
      playerId: id,
      takenAt: latest.takenAt,
      confirmedAt: latest.confirmedAt,
      source: latest.source,
      ...unflattenStats(withFlatDifferences(stats ?? [[], []], latest.differences)),
    },
    heldBack: heldBack && unflattenStats(heldBack),
  };
}
