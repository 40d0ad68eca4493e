import { z } from "zod";

import { storageKeys } from "@/constants/storageKeys";
import type { Entry, KeyValueStore } from "@/lib/keyValueStore";

import { DamagedValueError, StorageError } from "./errors";

/** A null value removes the key. */
export type Change = readonly [key: string, value: string | null];

/** Throws where the value is not what it should be. */
export type Decode<T> = (json: unknown) => T;

/** No stored value may pass 256 KB, so a large journal has several parts. */
const JOURNAL_PART_LENGTH = 100_000;

const journalPartSchema = z.object({
  partCount: z.int().min(1).max(100_000),
  changes: z.array(z.tuple([z.string(), z.string().nullable()])),
});

/**
 * One space of the key-value store. It makes changes to several keys all or nothing, and keeps a copy
 * of any value that cannot be read. Callers make one write at a time.
 */
export class Disk {
  /** Changes that stand, but are not yet in place. Reads see them, and the next write makes them. */
  private pending: ReadonlyMap<string, string | null> = new Map();
  private journalKeys: string[] = [];
  private isClosed = false;

  constructor(
    private readonly store: KeyValueStore,
    private readonly prefix: string,
    /** Hears of every error that is not thrown. */
    readonly onError: (error: unknown) => void,
  ) {}

  /** Finishes a change that was committed just before the app was stopped. */
  async recover(): Promise<void> {
    const first = await this.readOne(storageKeys.journal(0), journalPartSchema.parse);
    if (!first) return;
    this.journalKeys = Array.from({ length: first.partCount }, (_, n) => storageKeys.journal(n));
    const parts = await this.read(this.journalKeys, journalPartSchema.parse);
    await this.applySoon(parts.flatMap((part) => part?.changes ?? []));
  }

  /** From now on every write is refused, so that work in flight cannot bring old data back. */
  close(): void {
    this.isClosed = true;
  }

  async keys(prefix = ""): Promise<string[]> {
    const stored = (await this.store.keys().catch(refused("read")))
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length));
    return [...new Set([...stored, ...this.pending.keys()])].filter(
      (key) => key.startsWith(prefix) && this.pending.get(key) !== null,
    );
  }

  async readText(keys: readonly string[]): Promise<(string | null)[]> {
    if (keys.length === 0) return [];
    const { pending } = this;
    const texts = await this.store
      .read(keys.map((key) => this.prefix + key))
      .catch(refused("read"));
    return keys.map((key, i) => (pending.has(key) ? pending.get(key) : texts[i]) ?? null);
  }

  /** Null stands for a value that is missing, or damaged and now set aside. */
  async read<T>(keys: readonly string[], decode: Decode<T>): Promise<(T | null)[]> {
    const texts = await this.readText(keys);
    return Promise.all(keys.map((key, i) => this.decode(key, texts[i] ?? null, decode)));
  }

  async readOne<T>(key: string, decode: Decode<T>): Promise<T | null> {
    return (await this.read([key], decode))[0] ?? null;
  }

  async decode<T>(key: string, text: string | null, decode: Decode<T>): Promise<T | null> {
    if (text === null) return null;
    try {
      return decode(JSON.parse(text));
    } catch (cause) {
      const copy: Change = [storageKeys.damaged(key, text.length), text];
      if ((await this.readText([copy[0]]))[0] === text) return null;
      this.onError(new DamagedValueError(key, cause));
      await this.put([copy]).catch(() => (this.pending = new Map([copy, ...this.pending])));
      return null;
    }
  }

  /** For changes that are harmless when only some of them happen. */
  async apply(changes: readonly Change[]): Promise<void> {
    await this.flush();
    await this.put(changes);
  }

  /** Makes all of the changes or, if it rejects, none. */
  async commit(changes: readonly Change[]): Promise<void> {
    if (changes.length < 2) return this.apply(changes);

    await this.flush();
    const parts = journalOf(changes);
    this.journalKeys = parts.map(([key]) => key);
    try {
      // The first part commits the change, so it is written last.
      await this.put(parts.slice(1));
      await this.put(parts.slice(0, 1));
    } catch (error) {
      // iOS keeps a refused value in memory, and would store it with the next write.
      await this.flush().catch(this.onError);
      throw error;
    }
    await this.applySoon(changes);
  }

  /** The changes stand from now on. On a full disk, they are put in place before the next write. */
  async applySoon(changes: readonly Change[]): Promise<void> {
    this.pending = new Map([...this.pending, ...changes]);
    await this.flush().catch(this.onError);
  }

  /** Goes ahead of pending changes, since it may make the room that they need. */
  remove(keys: readonly string[]): Promise<void> {
    return this.put(keys.map((key) => [key, null]));
  }

  private async flush(): Promise<void> {
    const { pending } = this;
    await this.put([...pending]);
    await this.remove(this.journalKeys);
    this.journalKeys = [];
    this.pending = new Map([...this.pending].filter(([key]) => !pending.has(key)));
  }

  private async put(changes: readonly Change[]): Promise<void> {
    if (this.isClosed) throw new StorageError("write", "The storage has been closed");
    const entries: Entry[] = [];
    const removals: string[] = [];
    for (const [key, value] of changes) {
      if (value === null) removals.push(this.prefix + key);
      else entries.push([this.prefix + key, value]);
    }
    if (entries.length > 0) await this.store.write(entries).catch(refused("write"));
    if (removals.length > 0) await this.store.remove(removals).catch(refused("write"));
  }
}

function journalOf(changes: readonly Change[]): Change[] {
  const parts: Change[][] = [];
  let length = Infinity;
  for (const change of changes) {
    if (length > JOURNAL_PART_LENGTH) {
      parts.push([]);
      length = 0;
    }
    parts.at(-1)?.push(change);
    length += change[0].length + (change[1]?.length ?? 0);
  }
  return parts.map((part, n) => [
    storageKeys.journal(n),
    JSON.stringify({ partCount: parts.length, changes: part }),
  ]);
}

function refused(operation: StorageError["detail"]): (cause: unknown) => never {
  return (cause) => {
    throw new StorageError(operation, cause);
  };
}
