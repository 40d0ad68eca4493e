import { BackupError, BackupReader, readHeader, type BackupHeader } from "@rivalry/core/backup";
import { MAX_TRACKED_PLAYERS } from "@rivalry/core/player";

import { STORAGE_VERSION, storageKeys } from "@/constants/storageKeys";
import type { PickedFile } from "@/lib/fileAccess";

import { replaceAllData } from "../open";
import type { Disk } from "../storage/disk";
import { DOCUMENT_NAMES } from "../storage/documents";
import { StorageError } from "../storage/errors";
import { loadRecords } from "../storage/load";
import { migrate } from "../storage/migrations";
import { KIND_NAMES, indexSchema, type Records } from "../storage/records";
import { useTracker } from "../store";
import { bulkValues, readInBatches } from "./bulkValues";

const MAX_HEADER_BYTES = 1_024;
const BYTES_PER_READ = 256 * 1_024;

/** The storage's own bookkeeping, which would be acted on before any check could refuse it. */
const FORBIDDEN_KEYS = /^(version|journal|changes)/;

/** Reads only the first line, so that a wrong file is refused before the user is asked anything. */
export async function readBackupHeader(file: PickedFile): Promise<BackupHeader> {
  const start = new TextDecoder().decode(await file.read(0, Math.min(file.size, MAX_HEADER_BYTES)));
  return readHeader(start, file.size, STORAGE_VERSION);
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
  const [reader, decoder] = [new BackupReader(), new TextDecoder()];
  for (let start = 0; start < file.size; start += BYTES_PER_READ) {
    const bytes = await file.read(start, Math.min(BYTES_PER_READ, file.size - start));
    const values = reader.read(decoder.decode(bytes, { stream: true }));
    if (values.some(([key]) => FORBIDDEN_KEYS.test(key))) throw new BackupError("damaged");
    await disk.apply(values);
  }
  reader.close();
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
