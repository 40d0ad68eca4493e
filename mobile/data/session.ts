import type { HiscoreSource } from "@rivalry/core/hiscores";
import PQueue from "p-queue";

import type { KeyValueStore } from "@/lib/keyValueStore";

import type { Disk } from "./storage/disk";
import type { StoredEvent } from "./storage/feedPages";

/** All that the data layer needs from the outside world. */
export type Edges = {
  storage: KeyValueStore;
  hiscores: HiscoreSource;
  isOffline: () => Promise<boolean>;
  newId: () => string;
};

/** One opening of the data. Work that outlives its session, such as a late reply, stores nothing. */
export class Session {
  /** Every write waits its turn here. */
  readonly writes = new PQueue({ concurrency: 1 });
  /** Events that are stored but not yet announced. */
  readonly news: StoredEvent[] = [];
  private readonly sleepers = new Set<() => void>();

  constructor(
    readonly edges: Edges,
    readonly space: number,
    readonly disk: Disk,
  ) {}

  get isOpen(): boolean {
    return current === this;
  }

  /** Ends early when the session does. */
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

let current: Session | null = null;

export function setSession(session: Session | null): void {
  const previous = current;
  current = session;
  previous?.close();
}

export function findSession(): Session | null {
  return current;
}

export function currentSession(): Session {
  if (!current) throw new Error("The tracker's data is not open");
  return current;
}

/** Gives each session its own copy of some working state, made on first use. */
export function perSession<T>(make: () => T): (session: Session) => T {
  const values = new WeakMap<Session, T>();
  return (session) => {
    const value = values.get(session) ?? make();
    values.set(session, value);
    return value;
  };
}
