import { clanSchema, type Clan } from "@rivalry/core/clan";
import type { TrackedPlayer } from "@rivalry/core/player";
import { raceSchema, type Race } from "@rivalry/core/race";
import { rivalrySchema, type Rivalry } from "@rivalry/core/rivalry";
import { z } from "zod";

import { storageKeys } from "@/constants/storageKeys";

import type { Change, Decode } from "./disk";
import { DOCUMENT_NAMES, defaultDocuments, type Documents } from "./documents";
import { decodePlayer, playerChanges } from "./playerRecord";

export type Rows = { players: TrackedPlayer; rivalries: Rivalry; clans: Clan; races: Race };
export type TableName = keyof Rows;

export const TABLE_DECODERS: { [Name in TableName]: Decode<Rows[Name]> } = {
  players: decodePlayer,
  rivalries: (json) => rivalrySchema.parse(json),
  clans: (json) => clanSchema.parse(json),
  races: (json) => raceSchema.parse(json),
};
export const TABLE_NAMES = Object.keys(TABLE_DECODERS) as TableName[];

/** Fifty million events; it bounds the work that a bad count can cause. */
const MAX_FEED_PAGES = 500_000;

/** Spares launch from listing keys, whose number grows with history. It can be rebuilt from them. */
export const indexSchema = z.object({
  /** With names, so that a player whose record is damaged can be put back together. */
  players: z.array(z.tuple([z.string(), z.string()])),
  rivalries: z.array(z.string()),
  clans: z.array(z.string()),
  races: z.array(z.string()),
  feedPages: z.int().min(0).max(MAX_FEED_PAGES),
  /** Players who are gone, but whose history and events may remain. An heir takes the events. */
  departed: z.array(z.object({ id: z.string(), heirId: z.string().nullable() })),
});
export type Index = z.infer<typeof indexSchema>;

/** All that is read at launch: everything but history and the feed. */
export type Records = Documents &
  Pick<Index, "feedPages" | "departed"> & {
    [Name in TableName]: ReadonlyMap<string, Rows[Name]>;
  };

export function emptyRecords(): Records {
  return {
    ...defaultDocuments(),
    players: new Map(),
    rivalries: new Map(),
    clans: new Map(),
    races: new Map(),
    feedPages: 0,
    departed: [],
  };
}

export function encodeIndex(records: Records): string {
  const index: Index = {
    players: [...records.players.values()].map(({ id, name }) => [id, name]),
    rivalries: [...records.rivalries.keys()],
    clans: [...records.clans.keys()],
    races: [...records.races.keys()],
    feedPages: records.feedPages,
    departed: records.departed,
  };
  return JSON.stringify(index);
}

/** The writes that turn one state into the other. Records are never mutated, so identity decides. */
export function changesBetween(before: Records, after: Records): Change[] {
  const changes: Change[] = [];
  for (const table of TABLE_NAMES) {
    for (const [id, row] of after[table]) {
      if (before[table].get(id) === row) continue;
      if ("nameKey" in row) changes.push(...playerChanges(before.players.get(id), row));
      else changes.push([storageKeys.record(table, id), JSON.stringify(row)]);
    }
    for (const id of before[table].keys()) {
      if (!after[table].has(id)) changes.push([storageKeys.record(table, id), null]);
    }
  }
  for (const name of DOCUMENT_NAMES) {
    if (before[name] !== after[name]) changes.push([name, JSON.stringify(after[name])]);
  }
  const index = encodeIndex(after);
  if (index !== encodeIndex(before)) changes.push([storageKeys.index, index]);
  return changes;
}
