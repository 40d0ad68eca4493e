import { BackupError, MAX_BACKUP_VALUES } from "@rivalry/core/backup";

import { storageKeys } from "@/constants/storageKeys";

import { archiveKeys } from "../storage/archive";
import { decodeChunk } from "../storage/chunk";
import type { Change, Decode, Disk } from "../storage/disk";
import { decodeFeedPage, feedIndexKey, feedIndexSchema } from "../storage/feedPages";
import type { Records } from "../storage/records";

const VALUES_PER_READ = 32;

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
