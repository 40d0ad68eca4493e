import { applyReading, type ReadingOptions, type TrackedPlayer } from "@rivalry/core/player";

import type { Database } from "../database";
import type { Draft } from "../transact";
import type { Found } from "./lookUpName";

type Options = Pick<ReadingOptions, "manual" | "acceptLower"> & { triedMainTable?: boolean };

/** Puts a successful look-up into the draft: the player's record, and the events that it makes. */
export function saveReading(
  db: Database,
  draft: Draft,
  player: TrackedPlayer,
  { stats, table: board, at }: Found,
  { triedMainTable = true, ...options }: Options = {},
): TrackedPlayer {
  const update = applyReading(player, stats, { ...options, at, snapshotId: db.deps.newId() });
  const saved = {
    ...update.player,
    board: update.player.heldBack ? player.board : board,
    mainBoardTriedAt: triedMainTable ? at : player.mainBoardTriedAt,
  };
  draft.players.set(saved.id, saved);
  draft.events.push(...update.events);
  return saved;
}
