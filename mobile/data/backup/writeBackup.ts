import { BackupWriter } from "@rivalry/core/backup";

import { STORAGE_VERSION, storageKeys } from "@/constants/storageKeys";

import { currentDatabase } from "../database";
import type { Change } from "../storage/disk";
import { changesBetween, emptyRecords, encodeIndex } from "../storage/records";
import { useTracker } from "../store";
import { bulkValues, readInBatches } from "./bulkValues";

/** Hands over all saved data, a piece at a time. Changes wait meanwhile, so it is of one moment. */
export function writeBackup(append: (text: string) => void): Promise<void> {
  const { disk, writes } = currentDatabase();
  return writes.add(async () => {
    const records = useTracker.getState();
    const writer = new BackupWriter(append, {
      version: STORAGE_VERSION,
      exportedAt: Date.now(),
      playerCount: records.players.size,
    });
    const index: Change = [storageKeys.index, encodeIndex(records)];
    writer.write([...new Map([index, ...changesBetween(emptyRecords(), records)])]);
    // A damaged value is left out, since it would make a restore refuse the whole file.
    await readInBatches(disk, bulkValues(records), (batch) => writer.write(batch));
    writer.close();
  });
}
