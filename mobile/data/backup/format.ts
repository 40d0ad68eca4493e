import { z } from "zod";

import { storageKeys } from "@/constants/storageKeys";

import { archiveKeys } from "../storage/archive";
import { decodeChunk } from "../storage/chunk";
import type { Change, Decode, Disk } from "../storage/disk";
import { decodeFeedPage, feedIndexKey, feedIndexSchema } from "../storage/feedPages";
import type { Records } from "../storage/records";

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
const VALUES_PER_READ = 32;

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
  constructor(
    readonly fault: BackupFault,
    cause?: unknown,
  ) {
    super(`The backup was refused: ${fault}`, { cause });
  }
}

/** FNV-1a. A changed digit leaves a value well formed, so only a checksum can show it. */
export function checksumAfter(line: string, checksum = 0x811c9dc5): number {
  for (let i = 0; i < line.length; i++) {
    checksum = Math.imul(checksum ^ line.charCodeAt(i), 0x01000193);
  }
  return checksum >>> 0;
}

/** The values that a backup holds beside the records, each with its decoder. */
export function bulkValues({ players, feedPages }: Records): Map<string, Decode<unknown>> {
  const values = new Map<string, Decode<unknown>>();
  for (const player of players.values()) {
    archiveKeys(player).forEach((key) => values.set(key, decodeChunk));
    if (values.size + feedPages > MAX_BACKUP_VALUES) break;
  }
  if (values.size + feedPages > MAX_BACKUP_VALUES) throw new BackupError("tooLarge");
  for (let page = 0; page < feedPages; page++) {
    values.set(storageKeys.feedPage(page), decodeFeedPage);
    values.set(feedIndexKey(page), feedIndexSchema.parse);
  }
  return values;
}

/** Reads values a few at a time, and hands over those that are there and sound. */
export async function readInBatches(
  disk: Disk,
  values: ReadonlyMap<string, Decode<unknown>>,
  onBatch: (batch: Change[]) => void = () => undefined,
): Promise<void> {
  for (const unread = [...values]; unread.length > 0;) {
    const batch = unread.splice(0, VALUES_PER_READ);
    const texts = await disk.readText(batch.map(([key]) => key));
    const checked = batch.map(async ([key, decode], i): Promise<Change> => {
      const text = texts[i] ?? null;
      return [key, (await disk.decode(key, text, decode)) ? text : null];
    });
    onBatch(await Promise.all(checked));
  }
}
