import { MAX_TRACKED_PLAYERS } from "@rivalry/core/player";
import { z } from "zod";

import { STORAGE_VERSION, storageKeys } from "@/constants/storageKeys";
import type { PickedFile } from "@/lib/fileAccess";

import { replaceAllData } from "../open";
import type { Change, Decode, Disk } from "../storage/disk";
import { DOCUMENT_NAMES, DOCUMENT_SCHEMAS } from "../storage/documents";
import { indexSchema, type Index } from "../storage/records";
import { useTracker } from "../store";
import {
  BackupError,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_VALUES,
  MAX_LINE_LENGTH,
  checksumAfter,
  headerSchema,
  historyDecoder,
  listedValues,
  versionSchema,
  type BackupFault,
  type BackupHeader,
} from "./format";

const MAX_HEADER_BYTES = 1_024;
const BYTES_PER_READ = 256 * 1_024;

const valueLineSchema = z.tuple([z.string(), z.unknown()]);
const closingSchema = z.object({ count: z.int(), checksum: z.int() });

/** Reads only the first line, so that a wrong file is refused before the user is asked anything. */
export async function readBackupHeader(file: PickedFile): Promise<BackupHeader> {
  const start = new TextDecoder().decode(await file.read(0, Math.min(file.size, MAX_HEADER_BYTES)));
  const json: unknown = orRefuse("notBackup", () => JSON.parse(start.split("\n")[0] ?? ""));
  const { version } = orRefuse("notBackup", () => versionSchema.parse(json));
  if (version > STORAGE_VERSION) throw new BackupError("newer");
  if (file.size > MAX_BACKUP_BYTES) throw new BackupError("tooLarge");
  return orRefuse("damaged", () => headerSchema.parse(json));
}

/** Replaces all saved data. If it rejects, the old data is whole. */
export async function restoreBackup(file: PickedFile): Promise<void> {
  await readBackupHeader(file);
  await replaceAllData(async (disk) => {
    const checker = new LineChecker();
    const decoder = new TextDecoder();
    let unfinished = "";
    for (let start = 0; start < file.size; start += BYTES_PER_READ) {
      const bytes = await file.read(start, Math.min(BYTES_PER_READ, file.size - start));
      const lines = (unfinished + decoder.decode(bytes, { stream: true })).split("\n");
      unfinished = lines.pop() ?? "";
      if (unfinished.length > MAX_LINE_LENGTH) throw new BackupError("damaged");
      await disk.apply(orRefuse("damaged", () => lines.flatMap((line) => checker.check(line))));
    }
    if (unfinished !== "" || !checker.isComplete) throw new BackupError("damaged");
    await keepAccount(disk);
  });
}

/** Whether the server holds records of this phone's user is a fact about now, not about the backup. */
async function keepAccount(disk: Disk): Promise<void> {
  const { account } = useTracker.getState().sharing;
  if (account === "never") return;
  const restored = await disk.readOne("sharing", (json) => DOCUMENT_SCHEMAS.sharing.parse(json));
  await disk.apply([["sharing", JSON.stringify({ ...restored, account })]]);
}

function orRefuse<T>(fault: BackupFault, read: () => T): T {
  try {
    return read();
  } catch {
    throw new BackupError(fault);
  }
}

/** Takes a backup's lines in order, and throws at the first that does not belong. */
class LineChecker {
  isComplete = false;
  private checksum: number | undefined;
  private index: Index | null = null;
  private awaited = new Map<string, Decode<unknown>>();
  private readonly seen = new Set<string>();

  /** What to store for this line. */
  check(line: string): Change[] {
    if (this.isComplete) throw new Error("A line follows the closing one");
    const checksumBefore = this.checksum;
    this.checksum = checksumAfter(line, checksumBefore);
    if (checksumBefore === undefined) return [];

    const json: unknown = JSON.parse(line);
    if (Array.isArray(json)) return [this.checkValue(...valueLineSchema.parse(json))];

    const { count, checksum } = closingSchema.parse(json);
    // A release before this one may not have had every document, and each has its defaults.
    DOCUMENT_NAMES.forEach((name) => this.awaited.delete(name));
    const isWhole = this.index !== null && this.awaited.size === 0 && count === this.seen.size;
    if (!isWhole || checksum !== checksumBefore) throw new Error("The lines do not add up");
    this.isComplete = true;
    return [];
  }

  private checkValue(key: string, json: unknown): Change {
    if (this.seen.has(key) || this.seen.size >= MAX_BACKUP_VALUES) throw new Error("One too many");
    this.seen.add(key);

    if (key === storageKeys.index) {
      this.index = indexSchema.parse(json);
      const { players, feedPages } = this.index;
      if (players.length > MAX_TRACKED_PLAYERS || feedPages > MAX_BACKUP_VALUES) {
        throw new Error("The index lists too much");
      }
      this.awaited = listedValues(this.index);
    } else {
      const decode = this.index && (this.awaited.get(key) ?? historyDecoder(this.index, key));
      if (!decode) throw new Error("The key is not one of ours");
      decode(json);
      this.awaited.delete(key);
    }
    return [key, JSON.stringify(json)];
  }
}
