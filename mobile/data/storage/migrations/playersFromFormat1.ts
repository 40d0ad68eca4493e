import type { Stats } from "@rivalry/core/game";
import { findDoubt, newPlayer, type TrackedPlayer } from "@rivalry/core/player";
import { z } from "zod";

import { storageKeys } from "@/constants/storageKeys";

import { CHUNK_LENGTH, decodeChunk } from "../chunk";
import type { Change, Disk } from "../disk";
import { decodePlayer, encodePlayer } from "../playerRecord";
import { CODED_ROWS } from "./format1Rows";
import { setbacksOf } from "./setbacksFromFormat1";

const moment = z.int().nullable();
const marks = z.record(z.string(), z.object({ level: z.int(), xp: z.int() }));
const rowName = z.string();
const list = z.custom<unknown[]>(Array.isArray);

/** Code, level, XP and rank for each skill; then code, kills and rank for each boss. */
const flatStatsSchema = z.tuple([list, list]);
type FlatStats = z.infer<typeof flatStatsSchema>;

const attemptSchema = z.object({
  mainBoardTriedAt: moment,
  lastSyncedAt: moment,
  lastAttemptAt: moment,
  syncState: z.enum(["ok", "notFound", "error"]),
});

const recordSchema = attemptSchema.extend({
  id: z.string(),
  name: z.string(),
  addedAt: z.int(),
  clanOnly: z.boolean(),
  board: z.enum(["main", "ironman"]),
  snapshotCount: z.int(),
  lastReal: marks,
  peaks: marks,
  stats: flatStatsSchema.nullable(),
  heldBack: flatStatsSchema.nullable(),
  latest: z
    .object({
      id: z.string(),
      takenAt: z.int(),
      confirmedAt: z.int(),
      source: z.enum(["manual", "auto"]),
      /** For each list: its length, then a position and a value wherever it differs from `stats`. */
      differences: flatStatsSchema,
    })
    .nullable(),
});

/** A look-up that found nothing new was stored by itself, and laid over the record. */
const noteSchema = attemptSchema.extend({ confirmedAt: moment, ranks: z.array(z.int()) });

export async function playersFromFormat1(disk: Disk): Promise<Change[]> {
  const changes = (await disk.keys("lookups/")).map((key): Change => [key, null]);
  // One at a time, since everyone's history would not fit in memory.
  for (const key of await disk.keys("players/")) {
    const note = await disk.readOne(key.replace("players/", "lookups/"), noteSchema.parse);
    const converted = await disk.readOne(key, (json) => encodePlayer(playerOf(json, note)));
    if (!converted) continue;
    const record = { ...converted, ...(await setbacksOf(disk, decodePlayer(converted))) };
    changes.push([key, JSON.stringify(record)], ...(await dropCopyOfLatest(disk, record)));
  }
  return changes;
}

function playerOf(json: unknown, note: z.infer<typeof noteSchema> | null): TrackedPlayer {
  const { board: table, mainBoardTriedAt, ...record } = { ...recordSchema.parse(json), ...note };
  const { stats: flat, latest, heldBack } = record;
  const stats = flat && unflatten(flat);
  Object.values({ ...stats?.skills, ...stats?.bosses }).forEach((row, i) => {
    row.rank = note?.ranks[i] ?? row.rank;
  });
  const player: TrackedPlayer = {
    ...newPlayer(record.id, record.name, record.addedAt),
    ...record,
    table,
    mainTableTriedAt: mainBoardTriedAt,
    askedAt: record.lastSyncedAt,
    stats,
    latest: latest && {
      ...latest,
      ...unflatten(withDifferences(flat ?? [[], []], latest.differences)),
      confirmedAt: note?.confirmedAt ?? latest.confirmedAt,
      isBaseline: false,
    },
  };
  if (!heldBack) return player;

  const [held, at] = [unflatten(heldBack), record.lastAttemptAt ?? 0];
  const reading = { stats: held, table, askedAt: at, readAt: at, isBaseline: false };
  return {
    ...player,
    held: { ...reading, doubt: findDoubt(player, held, at) ?? "lessXp", since: at },
  };
}

/** Format 1 archived the latest snapshot ahead of the record, and a kill could leave that copy. */
async function dropCopyOfLatest(
  disk: Disk,
  { id, latest, snapshotCount }: ReturnType<typeof encodePlayer>,
): Promise<Change[]> {
  const key = storageKeys.history(id, Math.floor((snapshotCount - 1) / CHUNK_LENGTH));
  const [text = null] = await disk.readText([key]);
  const chunk = latest && text?.includes(latest.id) && (await disk.decode(key, text, decodeChunk));
  if (!chunk) return [];
  // Columns may be longer than `ids`.
  const ids = chunk.ids.filter((own) => own !== latest.id);
  return [[key, ids.length > 0 ? JSON.stringify({ ...chunk, ids }) : null]];
}

function unflatten([skills, bosses]: FlatStats): Stats {
  const nameOf = (code: unknown): string =>
    rowName.parse(typeof code === "number" ? CODED_ROWS[code] : code);
  const stats: Stats = { skills: {}, bosses: {}, activities: {} };
  for (let at = 0; at < skills.length; at += 4) {
    const [level = NaN, xp = NaN, rank = NaN] = skills.slice(at + 1, at + 4).map(Number);
    stats.skills[nameOf(skills[at])] = { level, xp, rank };
  }
  for (let at = 0; at < bosses.length; at += 3) {
    const [count = NaN, rank = NaN] = bosses.slice(at + 1, at + 3).map(Number);
    stats.bosses[nameOf(bosses[at])] = { count, rank };
  }
  return stats;
}

function withDifferences(base: FlatStats, differences: FlatStats): FlatStats {
  const apply = (from: unknown[], [length, ...pairs]: unknown[]): unknown[] => {
    const to = from.slice(0, Number(length));
    for (let at = 0; at < pairs.length; at += 2) {
      if (!(Number(pairs[at]) <= to.length)) throw new Error("A difference lies past the end");
      to[Number(pairs[at])] = pairs[at + 1];
    }
    return to;
  };
  return [apply(base[0], differences[0]), apply(base[1], differences[1])];
}
