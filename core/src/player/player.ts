import { nameKeyOf, tidyName, type SkillKey, type SkillStat, type Stats } from "../game/index.ts";
import type { HiscoreTable } from "../hiscores/index.ts";
import type { Snapshot } from "../history/index.ts";

export const MAX_TRACKED_PLAYERS = 200;

export const SYNC_STATES = ["ok", "notFound", "error"] as const;
export type SyncState = (typeof SYNC_STATES)[number];

export type SkillMarks = Record<SkillKey, Pick<SkillStat, "level" | "xp">>;

export type TrackedPlayer = {
  id: string;
  /** As the user typed it. */
  name: string;
  nameKey: string;
  addedAt: number;
  /** Came with a clan, and is not tracked in their own right. */
  clanOnly: boolean;

  /** The board that the ranks belong to. */
  board: HiscoreTable;
  mainBoardTriedAt: number | null;
  /** When `stats` was read. */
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
  /** A reading with less XP than before, kept out of the history until the user accepts it. */
  heldBack: Stats | null;
  /** When to look again for a manual snapshot that was answered from an earlier reading. */
  recheckAt: number | null;
};

export function newPlayer(
  id: string,
  name: string,
  addedAt: number,
  clanOnly = false,
): TrackedPlayer {
  return {
    id,
    name: tidyName(name),
    nameKey: nameKeyOf(name),
    addedAt,
    clanOnly,
    board: "main",
    mainBoardTriedAt: null,
    lastSyncedAt: null,
    lastAttemptAt: null,
    syncState: "ok",
    stats: null,
    latest: null,
    snapshotCount: 0,
    lastReal: {},
    peaks: {},
    heldBack: null,
    recheckAt: null,
  };
}

/** For sorting. No two tracked players share a key. */
export function byName(one: TrackedPlayer, other: TrackedPlayer): number {
  return one.nameKey < other.nameKey ? -1 : 1;
}
