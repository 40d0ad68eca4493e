import { nameKeyOf, type Stats } from "../game/index.ts";
import { MINUTE_MS } from "../time/index.ts";

export const HISCORE_TABLES = ["main", "ironman"] as const;
export type HiscoreTable = (typeof HISCORE_TABLES)[number];

/** A player is looked up at most once in this time, and a reading this young counts as fresh. */
export const LOOKUP_INTERVAL_MS = MINUTE_MS;

export type Lookup =
  | { kind: "found"; stats: Stats; table: HiscoreTable }
  | { kind: "notFound" }
  | { kind: "rateLimited"; retryAfterMs: number | null }
  | { kind: "error" };

export type HiscoreSource = {
  /** Never rejects: every failure is a kind of `Lookup`. */
  lookUp(name: string, table: HiscoreTable): Promise<Lookup>;
};

/** Tries each table in turn for as long as the answer is "not found". */
export async function lookUpOnTables(
  source: HiscoreSource,
  name: string,
  tables: readonly HiscoreTable[] = HISCORE_TABLES,
): Promise<Lookup> {
  for (const table of tables) {
    const lookup = await source.lookUp(name, table);
    if (lookup.kind !== "notFound") return lookup;
  }
  return { kind: "notFound" };
}

export type LocalRecord = { name: string; stats: Stats; tables?: readonly HiscoreTable[] };

/** A source that answers from fixed records, with no network. */
export function createLocalSource(records: readonly LocalRecord[]): HiscoreSource {
  return {
    async lookUp(name, table) {
      const record = records.find((candidate) => nameKeyOf(candidate.name) === nameKeyOf(name));
      return record && (record.tables ?? ["main"]).includes(table)
        ? { kind: "found", stats: record.stats, table }
        : { kind: "notFound" };
    },
  };
}
