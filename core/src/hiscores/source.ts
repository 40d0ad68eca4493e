import { nameKeyOf, type Stats } from "../game/index.ts";
import { MINUTE_MS } from "../time/index.ts";

export const BOARDS = ["main", "ironman"] as const;
export type Board = (typeof BOARDS)[number];

/** A player is looked up at most once in this time, and a reading this young counts as fresh. */
export const LOOKUP_INTERVAL_MS = MINUTE_MS;

export type Lookup =
  | { kind: "found"; stats: Stats; board: Board }
  | { kind: "notFound" }
  | { kind: "rateLimited"; retryAfterMs: number | null }
  | { kind: "error" };

export type HiscoreSource = {
  /** Never rejects: every failure is a kind of `Lookup`. */
  lookUp(name: string, board: Board): Promise<Lookup>;
};

/** Tries each board in turn for as long as the answer is "not found". */
export async function lookUpOnBoards(
  source: HiscoreSource,
  name: string,
  boards: readonly Board[] = BOARDS,
): Promise<Lookup> {
  for (const board of boards) {
    const lookup = await source.lookUp(name, board);
    if (lookup.kind !== "notFound") return lookup;
  }
  return { kind: "notFound" };
}

export type LocalRecord = { name: string; stats: Stats; boards?: readonly Board[] };

/** A source that answers from fixed records, with no network. */
export function createLocalSource(records: readonly LocalRecord[]): HiscoreSource {
  return {
    async lookUp(name, board) {
      const record = records.find((candidate) => nameKeyOf(candidate.name) === nameKeyOf(name));
      return record && (record.boards ?? ["main"]).includes(board)
        ? { kind: "found", stats: record.stats, board }
        : { kind: "notFound" };
    },
  };
}
