import { STORAGE_VERSION, storageKeys } from "@/constants/storageKeys";

import { currentDatabase } from "../database";
import type { Change } from "../storage/disk";
import { changesBetween, emptyRecords, encodeIndex } from "../storage/records";
import { useTracker } from "../store";
import {
  BACKUP_FORMAT,
  BackupError,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_VALUES,
  bulkValues,
  checksumAfter,
  readInBatches,
  type BackupHeader,
} from "./format";

/** Hands over all saved data, a piece at a time. Changes wait meanwhile, so it is of one moment. */
export function writeBackup(append: (text: string) => void): Promise<void> {
  const { disk, writes } = currentDatabase();
  return writes.add(async () => {
    const records = useTracker.getState();
    const writer = new LineWriter(append, {
      format: BACKUP_FORMAT,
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

class LineWriter {
  private count = 0;
  private length = 0;
  private checksum: number | undefined;

  constructor(
    private readonly append: (text: string) => void,
    header: BackupHeader,
  ) {
    this.put([JSON.stringify(header)]);
  }

  write(values: readonly Change[]): void {
    const lines = values.flatMap(([key, text]) =>
      text === null ? [] : [`[${JSON.stringify(key)},${text}]`],
    );
    this.count += lines.length;
    this.put(lines);
  }

  close(): void {
    this.put([JSON.stringify({ count: this.count, checksum: this.checksum })]);
  }

  private put(lines: readonly string[]): void {
    for (const line of lines) this.checksum = checksumAfter(line, this.checksum);
    const text = lines.map((line) => `${line}\n`).join("");
    this.length += text.length;
    if (this.length > MAX_BACKUP_BYTES || this.count > MAX_BACKUP_VALUES) {
      throw new BackupError("tooLarge");
    }
    this.append(text);
  }
}
