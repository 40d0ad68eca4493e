import { z } from "zod";

export const BACKUP_FORMAT = "rivalry-tracker-backup";

/** A restore holds the old data and the new at once, and Android gives us 512 MB. */
export const MAX_BACKUP_MB = 250;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1e6;
/** Several times what the app stores. It bounds the memory that a bad file can take. */
export const MAX_BACKUP_VALUES = 200_000;

/** What every version's header has. */
const versionSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });
const headerSchema = versionSchema.extend({
  exportedAt: z.int().refine((moment) => !Number.isNaN(new Date(moment).getTime())),
  playerCount: z.int().min(0),
});
export type BackupHeader = z.infer<typeof headerSchema>;

export type BackupFault = "notBackup" | "newer" | "tooLarge" | "damaged";

export class BackupError extends Error {
  readonly fault: BackupFault;

  constructor(fault: BackupFault, cause?: unknown) {
    super(`The backup was refused: ${fault}`, { cause });
    this.fault = fault;
  }
}

/** Takes the start of a file of `size` bytes, and throws unless this release can restore it. */
export function readHeader(start: string, size: number, newestVersion: number): BackupHeader {
  const json: unknown = orRefuse("notBackup", () => JSON.parse(start.split("\n")[0] ?? ""));
  const { version } = orRefuse("notBackup", () => versionSchema.parse(json));
  if (version > newestVersion) throw new BackupError("newer");
  if (size > MAX_BACKUP_BYTES) throw new BackupError("tooLarge");
  return orRefuse("damaged", () => headerSchema.parse(json));
}

export function orRefuse<T>(fault: BackupFault, read: () => T): T {
  try {
    return read();
  } catch (cause) {
    throw new BackupError(fault, cause);
  }
}
