import { nameKeyOf, tidyName, type Stats } from "../game/index.ts";
import type { HiscoreTable } from "../hiscores/index.ts";
import type { Snapshot } from "../history/index.ts";
import type { Hold, SkillMarks } from "./doubt.ts";

export const MAX_TRACKED_PLAYERS = 200;

export const SYNC_STATES = ["ok", "notFound", "error"] as const;
export type SyncState = (typeof SYNC_STATES)[number];

/** What a successful look-up gave. */
export type Reading = {
  stats: Stats;
  table: HiscoreTable;
  askedAt: number;
  readAt: number;
  /** The saved stats came from a frozen row, so the step up to these is no gain. */
  isBaseline: boolean;
};

export type TrackedPlayer = {
  id: string;
  /** As the user typed it. */
  name: string;
  nameKey: string;
  addedAt: number;
  /** Came with a clan, and is not tracked in their own right. */
  clanOnly: boolean;

  /** The table that the ranks belong to. */
  table: HiscoreTable;
  mainTableTriedAt: number | null;
  /** When `stats` was asked for, and when it was read. */
  askedAt: number | null;
  lastSyncedAt: number | null;
  lastAttemptAt: number | null;
  /** How the last attempt went. */
  syncState: SyncState;

  /** The newest reading: the latest snapshot's values with the newest ranks. Screens show this. */
  stats: Stats | null;
  latest: Snapshot | null;
  snapshotCount: number;
  /** The last real value of each skill that `stats` hides. */
  lastReal: SkillMarks;
  /** The highest values reached, for skills that have since fallen, so no event is made twice. */
  peaks: SkillMarks;
  /** The same for counts, by the row's plain spelling. */
  countPeaks: Record<string, number>;
  /**
   * When a count or the clock last went backwards, or a fallen count last moved. History near it is
   * read from further back.
   */
  lastSetbackAt: number | null;
  /** A reading that may be someone else's, kept out of the history until the user decides. */
  held: (Reading & Hold) | null;
};

export const NO_HISTORY = {
  askedAt: null,
  lastSyncedAt: null,
  stats: null,
  latest: null,
  snapshotCount: 0,
  lastReal: {},
  peaks: {},
  countPeaks: {},
  lastSetbackAt: null,
} satisfies Partial<TrackedPlayer>;

export function newPlayer(
  id: string,
  name: string,
  addedAt: number,
  clanOnly = false,
): TrackedPlayer {
  return {
    ...NO_HISTORY,
    id,
    name: tidyName(name),
    nameKey: nameKeyOf(name),
    addedAt,
    clanOnly,
    table: "main",
    mainTableTriedAt: null,
    lastAttemptAt: null,
    syncState: "ok",
    held: null,
  };
}

/** For sorting. No two tracked players share a key. */
export function byName(one: TrackedPlayer, other: TrackedPlayer): number {
  return one.nameKey < other.nameKey ? -1 : 1;
}
