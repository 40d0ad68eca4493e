export type Entry = readonly [key: string, value: string];

/** Each value is written whole or not at all. A call with several keys may stop after any of them. */
export type KeyValueStore = {
  read(keys: readonly string[]): Promise<(string | null)[]>;
  write(entries: readonly Entry[]): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
  keys(): Promise<readonly string[]>;
};
