import type { TrackedPlayer } from "@rivalry/core/player";
import { z } from "zod";

import { storageKeys } from "@/constants/storageKeys";

import type { Change } from "./disk";
import { DOCUMENT_NAMES, defaultDocuments, type Documents } from "./documents";
import { decodePlayer, encodePlayer } from "./playerRecord";
import { RECORD_KINDS, type LinkedRecords } from "./recordKinds";

type Rows = LinkedRecords & { players: TrackedPlayer };
export type KindName = keyof Rows;

export const LINKED_KINDS = Object.keys(RECORD_KINDS) as (keyof LinkedRecords)[];
export const KIND_NAMES: readonly KindName[] = ["players", ...LINKED_KINDS];

/** Fifty million events; it bounds the work that a bad count can cause. */
const MAX_FEED_PAGES = 500_000;

/** Spares launch from listing keys, whose number grows with history. It can be rebuilt from them. */
export const indexSchema = z.object({
  /** By kind of record. */
  ids: z.record(z.string(), z.array(z.string())),
  /** In the order of the players' ids, so that one whose record is damaged can be put back. */
  names: z.array(z.string()),
  feedPages: z.int().min(0).max(MAX_FEED_PAGES),
  /** The ids of players who are gone, until their history and events are too. */
  removedPlayers: z.array(z.string()),
});
export type Index = z.infer<typeof indexSchema>;

/** All that is read at launch: everything but history and the feed. */
export type Records = Documents &
  Pick<Index, "feedPages" | "removedPlayers"> & {
    [Kind in KindName]: ReadonlyMap<string, Rows[Kind]>;
  };

export function emptyRecords(): Records {
  const maps = Object.fromEntries(KIND_NAMES.map((kind) => [kind, new Map()]));
  return {
    ...defaultDocuments(),
    ...(maps as Record<KindName, never>),
    feedPages: 0,
    removedPlayers: [],
  };
}

export function decodeRecord(kind: KindName, id: string, json: unknown): Rows[KindName] {
  const row = kind === "players" ? decodePlayer(json) : RECORD_KINDS[kind].decode(json);
  if (row.id !== id) throw new Error("A record is stored under another's key");
  return row;
}

export function encodeIndex(records: Records): string {
  const index: Index = {
    ids: Object.fromEntries(KIND_NAMES.map((kind) => [kind, [...records[kind].keys()]])),
    names: [...records.players.values()].map(({ name }) => name),
    feedPages: records.feedPages,
    removedPlayers: records.removedPlayers,
  };
  return JSON.stringify(index);
}

/** The writes that turn one state into the other. Records are never mutated, so identity decides. */
export function changesBetween(before: Records, after: Records): Change[] {
  const changes: Change[] = [];
  for (const kind of KIND_NAMES) {
    for (const id of new Set([...before[kind].keys(), ...after[kind].keys()])) {
      const row = after[kind].get(id);
      if (row === before[kind].get(id)) continue;
      const json = row && "nameKey" in row ? encodePlayer(row) : row;
      changes.push([storageKeys.record(kind, id), json ? JSON.stringify(json) : null]);
    }
  }
  for (const name of DOCUMENT_NAMES) {
    if (before[name] !== after[name]) changes.push([name, JSON.stringify(after[name])]);
  }
  const index = encodeIndex(after);
  if (index !== encodeIndex(before)) changes.push([storageKeys.index, index]);
  return changes;
}
