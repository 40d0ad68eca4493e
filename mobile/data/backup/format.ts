import { z } from "zod";

import { storageKeys } from "@/constants/storageKeys";

import { decodeChunk } from "../storage/chunk";
import type { Decode } from "../storage/disk";
import { DOCUMENT_NAMES, DOCUMENT_SCHEMAS } from "../storage/documents";
import { decodeFeedPage } from "../storage/feedPages";
import { TABLE_DECODERS, TABLE_NAMES, type Index } from "../storage/records";

/*
 * A backup is lines of JSON: a header, then `[key, value]` for each stored value with the index
 * first, then the count of those and a checksum of every line before.
 */
export const BACKUP_FORMAT = "rivalry-tracker-backup";

/** A restore holds the old data and the new at once, and Android gives us 512 MB. */
export const MAX_BACKUP_MB = 250;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1e6;
/** Both are several times what the app stores. They bound the memory that a bad file can take. */
export const MAX_BACKUP_VALUES = 200_000;
export const MAX_LINE_LENGTH = 1_000_000;

/** What every version's header has. */
export const versionSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().min(1),
});
export const headerSchema = versionSchema.extend({
  exportedAt: z.int().refine((moment) => !Number.isNaN(new Date(moment).getTime())),
  playerCount: z.int().min(0),
});
export type BackupHeader = z.infer<typeof headerSchema>;

export type BackupFault = "notBackup" | "newer" | "tooLarge" | "damaged";

export class BackupError extends Error {
  constructor(readonly fault: BackupFault) {
    super(`The backup was refused: ${fault}`);
  }
}

/** FNV-1a. A changed digit leaves a value well formed, so only a checksum can show it. */
export function checksumAfter(line: string, checksum = 0x811c9dc5): number {
  for (let i = 0; i < line.length; i++) {
    checksum = Math.imul(checksum ^ line.charCodeAt(i), 0x01000193);
  }
  return checksum >>> 0;
}

/** The values that a backup with this index holds beside history, each with its decoder. */
export function listedValues(index: Index): Map<string, Decode<unknown>> {
  const values = new Map<string, Decode<unknown>>();
  for (const name of DOCUMENT_NAMES) values.set(name, (json) => DOCUMENT_SCHEMAS[name].parse(json));
  for (const table of TABLE_NAMES) {
    for (const id of table === "players" ? index.players.map(([own]) => own) : index[table]) {
      values.set(storageKeys.record(table, id), (json) => {
        if (TABLE_DECODERS[table](json).id !== id) throw new Error("A record has another's key");
      });
    }
  }
  for (let page = 0; page < index.feedPages; page++) {
    values.set(storageKeys.feed(page), decodeFeedPage);
  }
  return values;
}

/** The decoder for a key that is part of a listed player's history. */
export function historyDecoder(index: Index, key: string): Decode<unknown> | undefined {
  const [, playerId, chunk = ""] = key.split("/");
  const owner = index.players.find(([id]) => id === playerId);
  const isChunk = /^\d{1,6}$/.test(chunk);
  return owner && isChunk && key === storageKeys.history(owner[0], Number(chunk))
    ? decodeChunk
    : undefined;
}
