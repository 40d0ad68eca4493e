import type { FeedEvent } from "@rivalry/core/feed";
import type { HiscoreSource } from "@rivalry/core/hiscores";
import PQueue from "p-queue";

import type { KeyValueStore } from "@/lib/keyValueStore";

import type { Disk } from "./storage/disk";

/** All that the data layer needs from the outside world. */
export type Dependencies = {
  storage: KeyValueStore;
  hiscores: HiscoreSource;
  isOffline: () => Promise<boolean>;
  newId: () => string;
  reportError: (error: unknown) => void;
};

/** The open data. A restore or a deletion opens another, and late replies for this one store nothing. */
export class Database {
  /** Every write waits its turn here. */
  readonly writes = new PQueue({ concurrency: 1 });
  /** Events that are stored but not yet announced. */
  readonly news: FeedEvent[] = [];
  /** When a change last failed, unless one has been stored since. */
  failedAt: number | null = null;

  constructor(
    readonly deps: Dependencies,
    readonly space: number,
    readonly disk: Disk,
  ) {}

  get isOpen(): boolean {
    return current === this;
  }
}

let current: Database | null = null;

export function setDatabase(db: Database | null): void {
  current?.disk.close();
  current = db;
}

export function findDatabase(): Database | null {
  return current;
}

export function currentDatabase(): Database {
  if (!current) throw new Error("The tracker's data is not open");
  return current;
}

/** Gives each database its own copy of some working state, made on first use. */
export function perDatabase<T>(make: (db: Database) => T): (db?: Database) => T {
  const values = new WeakMap<Database, T>();
  return (db = currentDatabase()) => {
    const value = values.get(db) ?? make(db);
    values.set(db, value);
    return value;
  };
}
