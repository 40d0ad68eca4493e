import { z } from "zod";

import { storageKeys } from "@/constants/storageKeys";
import type { Entry, KeyValueStore } from "@/lib/keyValueStore";

/** A null value removes the key. */
export type Change = readonly [key: string, value: string | null];

/** Throws where the value is not what it should be. */
export type Decode<T> = (json: unknown) => T;

const journalSchema = z.array(z.tuple([z.string(), z.boolean()]));

/**
 * One space of the key-value store, with changes to several keys made all or nothing, and with a copy
 * kept of any value that cannot be read. Callers make one write at a time.
 */
export class Disk {
  /** Committed through the journal, but not yet in place. Reads see these first. */
  private unapplied: Map<string, string | null> | null = null;
  /** Copies of damaged values that could not be stored yet. Nothing is written before they are. */
  private readonly unsavedCopies = new Map<string, string>();
  private isClosed = false;

  constructor(
    private readonly store: KeyValueStore,
    private readonly prefix: string,
    private readonly onDamage: () => void,
  ) {}

  /** Finishes a change that was committed just before the app was stopped. */
  async recover(): Promise<void> {
    const journal = await this.readOne(storageKeys.journal, (json) => journalSchema.parse(json));
    if (!journal) return;

    const staged = await this.readText(journal.map((_, position) => storageKeys.staged(position)));
    // Staged values are only removed once everything is in place, so a missing one is done with.
    const changes = journal.flatMap(([key, hasValue], position): Change[] => {
      const value = staged[position] ?? null;
      if (!hasValue) return [[key, null]];
      return value === null ? [] : [[key, value]];
    });
    this.unapplied = new Map(changes);
    await this.flush().catch(() => undefined);
  }

  /** From now on every write is refused, so that work in flight cannot bring old data back. */
  close(): void {
    this.isClosed = true;
  }

  async keys(): Promise<string[]> {
    const stored = (await this.store.keys())
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length));
    return [...new Set([...stored, ...(this.unapplied?.keys() ?? [])])].filter(
      (key) => this.unapplied?.get(key) !== null && !key.startsWith(storageKeys.journal),
    );
  }

  async readText(keys: readonly string[]): Promise<(string | null)[]> {
    if (keys.length === 0) return [];
    const { unapplied } = this;
    const values = await this.store.read(keys.map((key) => this.prefix + key));
    return keys.map((key, i) => (unapplied?.has(key) ? unapplied.get(key) : values[i]) ?? null);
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
    try {
      return text === null ? null : decode(JSON.parse(text));
    } catch {
      await this.setAside(key, text ?? "");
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

    const journal = changes.map(([key, value]) => [key, value !== null]);
    await this.apply(
      changes.flatMap(([, value], i): Change[] =>
        value === null ? [] : [[storageKeys.staged(i), value]],
      ),
    );
    await this.put([[storageKeys.journal, JSON.stringify(journal)]]);
    this.unapplied = new Map(changes);
    // The change now stands. If the disk is full, it is put in place before the next write.
    await this.flush().catch(() => undefined);
  }

  private async flush(): Promise<void> {
    const copies = [...this.unsavedCopies];
    await this.put(copies);
    for (const [key] of copies) this.unsavedCopies.delete(key);
    if (!this.unapplied) return;

    const changes = [...this.unapplied];
    await this.put(changes);
    const journalKeys = [storageKeys.journal, ...changes.map((_, i) => storageKeys.staged(i))];
    await this.put(journalKeys.map((key) => [key, null]));
    this.unapplied = null;
  }

  private async put(changes: readonly Change[]): Promise<void> {
    if (this.isClosed) throw new Error("The storage has been closed");
    const entries: Entry[] = [];
    const removals: string[] = [];
    for (const [key, value] of changes) {
      if (value === null) removals.push(this.prefix + key);
      else entries.push([this.prefix + key, value]);
    }
    if (entries.length > 0) await this.store.write(entries);
    if (removals.length > 0) await this.store.remove(removals);
  }

  private async setAside(key: string, text: string): Promise<void> {
    const copyKey = storageKeys.damaged(key, text.length);
    const [earlierCopy] = await this.readText([copyKey]);
    if (earlierCopy === text) return;

    this.onDamage();
    await this.put([[copyKey, text]]).catch(() => this.unsavedCopies.set(copyKey, text));
  }
}
