import type { Stats } from "@rivalry/core/game";
import { SYNC_STATES, type TrackedPlayer } from "@rivalry/core/player";
import { z } from "zod";

import { isColumn } from "./columns";

const moment = z.int().nullable();

/**
 * All that a look-up changes when it finds nothing new. Most find nothing, so this is stored by itself
 * and laid over the player's record, until the record is next written.
 */
export const lookupNoteSchema = z.object({
  lastAttemptAt: moment,
  lastSyncedAt: moment,
  mainBoardTriedAt: moment,
  confirmedAt: moment,
  syncState: z.enum(SYNC_STATES),
  /** Of the skills and then the bosses, in the record's order. */
  ranks: z.custom<number[]>(isColumn),
});
export type LookupNote = z.infer<typeof lookupNoteSchema>;

export function lookupNoteOf(player: TrackedPlayer): LookupNote {
  const { lastAttemptAt, lastSyncedAt, mainBoardTriedAt, syncState, latest, stats } = player;
  const ranks = [stats?.skills ?? {}, stats?.bosses ?? {}].flatMap((rows) =>
    Object.values<{ rank: number }>(rows).map(({ rank }) => rank),
  );
  return {
    lastAttemptAt,
    lastSyncedAt,
    mainBoardTriedAt,
    confirmedAt: latest?.confirmedAt ?? null,
    syncState,
    ranks,
  };
}

export function withLookupNote(
  player: TrackedPlayer,
  { confirmedAt, ranks, ...fields }: LookupNote,
): TrackedPlayer {
  const { latest, stats } = player;
  return {
    ...player,
    ...fields,
    latest: latest && { ...latest, confirmedAt: confirmedAt ?? latest.confirmedAt },
    stats: stats && withRanks(stats, ranks),
  };
}

function withRanks({ skills, bosses }: Stats, ranks: readonly number[]): Stats {
  let next = 0;
  function reranked<Row extends { rank: number }>(rows: Record<string, Row>): Record<string, Row> {
    const copy: Record<string, Row> = {};
    for (const [key, row] of Object.entries(rows)) {
      const rank = ranks[next++] ?? row.rank;
      copy[key] = rank === row.rank ? row : { ...row, rank };
    }
    return copy;
  }
  return { skills: reranked(skills), bosses: reranked(bosses) };
}
