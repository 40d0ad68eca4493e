import { MAX_TRACKED_PLAYERS } from "@rivalry/core/player";
import { z } from "zod";

import { STORAGE_VERSION, storageKeys } from "@/constants/storageKeys";
import type { PickedFile } from "@/lib/fileAccess";

import { replaceAllData } from "../open";
import type { Change, Disk } from "../storage/disk";
import { DOCUMENT_NAMES } from "../storage/documents";
import { StorageError } from "../storage/errors";
import { loadRecords } from "../storage/load";
import { migrate } from "../storage/migrations";
import { KIND_NAMES, indexSchema, type Records } from "../storage/records";
import { useTracker } from "../store";
import {
  BackupError,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_VALUES,
  MAX_LINE_LENGTH,
  bulkValues,
  checksumAfter,
  headerSchema,
  readInBatches,
  versionSchema,
  type BackupFault,
  type BackupHeader,
} from "./format";

const MAX_HEADER_BYTES = 1_024;
const BYTES_PER_READ = 256 * 1_024;

/** The storage's own bookkeeping, which would be acted on before any check could refuse it. */
const FORBIDDEN_KEYS = /^(version|journal|changes)/;

const keySchema = z.string().refine((key) => !FORBIDDEN_KEYS.test(key));
const valueLineSchema = z.tuple([keySchema, z.unknown()]);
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
  const { version } = await readBackupHeader(file);
  await replaceAllData(async (disk) => {
    await copyValues(file, disk);
    const { sharing } = await migrate(disk, version)
      .then(() => checkValues(disk))
      .catch((cause: unknown) => {
        throw cause instanceof StorageError ? cause : new BackupError("damaged", cause);
      });
    // Whether the server holds records of this phone's user is a fact about now, not about the backup.
    const { account, userIds: ownIds } = useTracker.getState().sharing;
    const userIds = [...new Set([...sharing.userIds, ...ownIds])];
    if (account !== "never")
      await disk.apply([["sharing", JSON.stringify({ ...sharing, account, userIds })]]);
  });
}

async function copyValues(file: PickedFile, disk: Disk): Promise<void> {
  const reader = new LineReader();
  const decoder = new TextDecoder();
  let unfinished = "";
  for (let start = 0; start < file.size; start += BYTES_PER_READ) {
    const bytes = await file.read(start, Math.min(BYTES_PER_READ, file.size - start));
    const lines = (unfinished + decoder.decode(bytes, { stream: true })).split("\n");
    unfinished = lines.pop() ?? "";
    if (unfinished.length > MAX_LINE_LENGTH) throw new BackupError("damaged");
    await disk.apply(orRefuse("damaged", () => lines.flatMap((line) => reader.read(line))));
  }
  if (unfinished !== "" || !reader.isComplete) throw new BackupError("damaged");
}

/** Opens the restored values as a launch would. Here the disk throws at any that is damaged. */
async function checkValues(disk: Disk): Promise<Records> {
  const { ids } = indexSchema.parse(await disk.readOne(storageKeys.index, (json) => json));
  const listed = KIND_NAMES.flatMap(
    (kind) => ids[kind]?.map((id) => storageKeys.record(kind, id)) ?? [],
  );
  const keys = new Set(await disk.keys());
  if (!listed.every((key) => keys.delete(key))) throw new Error("A record is missing");
  if ((ids.players?.length ?? 0) > MAX_TRACKED_PLAYERS)
    throw new Error("There are too many players");

  const records = await loadRecords(disk);
  const bulk = bulkValues(records);
  for (const key of [storageKeys.version, storageKeys.index, ...DOCUMENT_NAMES]) keys.delete(key);
  if (![...keys].every((key) => bulk.has(key))) throw new Error("A key is not one of ours");
  await readInBatches(disk, bulk);
  return records;
}

function orRefuse<T>(fault: BackupFault, read: () => T): T {
  try {
    return read();
  } catch (cause) {
    throw new BackupError(fault, cause);
  }
}

/** Takes a backup's lines in order, and throws at the first that does not belong. */
class LineReader {
  isComplete = false;
  private checksum: number | undefined;
  private readonly keys = new Set<string>();

  /** What to store for this line. */
  read(line: string): Change[] {
    if (this.isComplete) throw new Error("A line follows the closing one");
    const checksumBefore = this.checksum;
    this.checksum = checksumAfter(line, checksumBefore);
    if (checksumBefore === undefined) return [];

    const json: unknown = JSON.parse(line);
    if (Array.isArray(json)) {
      const [key, value] = valueLineSchema.parse(json);
      if (this.keys.has(key) || this.keys.size >= MAX_BACKUP_VALUES)
        throw new Error("One too many");
      this.keys.add(key);
      return [[key, JSON.stringify(value)]];
    }

    const { count, checksum } = closingSchema.parse(json);
    if (count !== this.keys.size || checksum !== checksumBefore)
      throw new Error("The lines do not add up");
    this.isComplete = true;
    return [];
  }
}
