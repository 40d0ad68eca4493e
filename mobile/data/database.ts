import type { HiscoreSource } from "@rivalry/core/hiscores";
import PQueue from "p-queue";

import type { KeyValueStore } from "@/lib/keyValueStore";

import type { Disk } from "./storage/disk";
import type { StoredEvent } from "./storage/feedPages";

/** All that the data layer needs from the outside world. */
export type Dependencies = {
  storage: KeyValueStore;
  hiscores: HiscoreSource;
  isOffline: () => Promise<boolean>;
  newId: () => string;
};

/** One opening of the data. Work that outlives its database, such as a late reply, stores nothing. */
export class Database {
  /** Every write waits its turn here. */
  readonly writes = new PQueue({ concurrency: 1 });
  /** Events that are stored but not yet announced. */
  readonly news: StoredEvent[] = [];
  private readonly sleepers = new Set<() => void>();

  constructor(
    readonly deps: Dependencies,
    readonly space: number,
    readonly disk: Disk,
  ) {}

  get isOpen(): boolean {
    return current === this;
  }

  /** Ends early when the database does. */
  sleepUntil(moment: number): Promise<void> {
    return new Promise((resolve) => {
      const wake = (): void => {
        clearTimeout(timer);
        this.sleepers.delete(wake);
        resolve();
      };
      // A timer can fire a little early by the wall clock.
      const timer = setTimeout(wake, moment - Date.now() + 20);
      this.sleepers.add(wake);
    });
  }

  close(): void {
    this.disk.close();
    this.sleepers.forEach((wake) => wake());
  }
}

let current: Database | null = null;

export function setDatabase(db: Database | null): void {
  const previous = current;
  current = db;
  previous?.close();
}

export function findDatabase(): Database | null {
  return current;
}

export function currentDatabase(): Database {
  if (!current) throw new Error("The tracker's data is not open");
  return current;
}

/** Gives each database its own copy of some working state, made on first use. */
export function perDatabase<T>(make: () => T): (db: Database) => T {
  const values = new WeakMap<Database, T>();
  return (db) => {
    const value = values.get(db) ?? make();
    values.set(db, value);
    return value;
  };
}
