import { z } from "zod";

/** The phone's storage refused a read or a write, most often because it is full. */
export class StorageError extends Error {
  override name = "StorageError";

  constructor(
    /** For a crash report. It holds no user data. */
    readonly detail: "read" | "write",
    cause: unknown,
  ) {
    super(`The storage refused a ${detail}`, { cause });
  }
}

export class DamagedValueError extends Error {
  override name = "DamagedValueError";
  /** The kind of value and the field that failed, for a crash report. It holds no user data. */
  readonly detail: string;

  constructor(key: string, cause: unknown) {
    const field = cause instanceof z.ZodError ? cause.issues[0]?.path[0] : undefined;
    const detail = [key.split("/")[0], field?.toString()].filter(Boolean).join(".");
    super(`A stored value could not be read: ${detail}`, { cause });
    this.detail = detail;
  }
}
