import { STORAGE_VERSION, storageKeys } from "@/constants/storageKeys";

import { currentDatabase } from "../database";
import { decodeChunk } from "../storage/chunk";
import type { Change, Decode, Disk } from "../storage/disk";
import { decodeFeedPage } from "../storage/feedPages";
import { changesBetween, emptyRecords, encodeIndex, indexSchema } from "../storage/records";
import { useTracker } from "../store";
import {
  BACKUP_FORMAT,
  BackupError,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_VALUES,
  checksumAfter,
  historyDecoder,
  type BackupHeader,
} from "./format";

const VALUES_PER_READ = 32;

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
    const indexText = encodeIndex(records);
    writer.write([[storageKeys.index, indexText]]);
    writer.write(
      changesBetween(emptyRecords(), records).filter(([key]) => key !== storageKeys.index),
    );

    const index = indexSchema.parse(JSON.parse(indexText));
    const chunks = (await disk.keys()).filter((key) => historyDecoder(index, key)).sort();
    const pages = Array.from({ length: index.feedPages }, (_, page) => storageKeys.feed(page));
    await copy(disk, writer, chunks, decodeChunk, null);
    await copy(disk, writer, pages, decodeFeedPage, "[]");
    writer.close();
  });
}

/** A damaged value gives way to `substitute`, since it would make a restore refuse the whole file. */
async function copy(
  disk: Disk,
  writer: LineWriter,
  keys: readonly string[],
  decode: Decode<unknown>,
  substitute: string | null,
): Promise<void> {
  for (let start = 0; start < keys.length; start += VALUES_PER_READ) {
    const batch = keys.slice(start, start + VALUES_PER_READ);
    const texts = await disk.readText(batch);
    const checked = batch.map(async (key, i): Promise<Change> => {
      const text = texts[i] ?? null;
      return [key, (await disk.decode(key, text, decode)) ? text : substitute];
    });
    writer.write(await Promise.all(checked));
  }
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
