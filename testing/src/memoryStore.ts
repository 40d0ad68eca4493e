import type { Entry, KeyValueStore } from "@/lib/keyValueStore";

/** A phone's storage, which can fill up or be cut off after any single write. */
export class MemoryStore implements KeyValueStore {
  readonly values: Map<string, string>;
  readonly keysRead: string[] = [];
  bytesWritten = 0;
  writeCount = 0;
  /** Writes and removals past this count fail, as if the app had been killed. */
  maxWrites = Infinity;
  /** Writes past this count fail, but removals still work. */
  fullAfterWrites = Infinity;

  constructor(entries: Iterable<Entry> = []) {
    this.values = new Map(entries);
  }

  async read(keys: readonly string[]): Promise<(string | null)[]> {
    this.keysRead.push(...keys);
    return keys.map((key) => this.values.get(key) ?? null);
  }

  async write(entries: readonly Entry[]): Promise<void> {
    for (const [key, value] of entries) {
      if (this.writeCount >= this.fullAfterWrites) throw new Error("database or disk is full");
      this.countWrite();
      this.values.set(key, value);
      this.bytesWritten += value.length;
    }
  }

  async remove(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      this.countWrite();
      this.values.delete(key);
    }
  }

  async keys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  private countWrite(): void {
    if (this.writeCount >= this.maxWrites) throw new Error("The app was killed");
    this.writeCount++;
  }
}
