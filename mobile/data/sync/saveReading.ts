import { applyReading, type ReadingOptions, type TrackedPlayer } from "@rivalry/core/player";

import type { Session } from "../session";
import type { Draft } from "../transact";
import type { Found } from "./lookUpName";

type Options = Pick<ReadingOptions, "manual" | "acceptLower"> & { triedMainBoard?: boolean };

/** Puts a successful look-up into the draft: the player's record, and the events that it makes. */
export function saveReading(
  session: Session,
  draft: Draft,
  player: TrackedPlayer,
  { stats, board, at }: Found,
  { triedMainBoard = true, ...options }: Options = {},
): TrackedPlayer {
  const update = applyReading(player, stats, { ...options, at, snapshotId: session.edges.newId() });
  const saved = {
    ...update.player,
    board: update.player.heldBack ? player.board : board,
    mainBoardTriedAt: triedMainBoard ? at : player.mainBoardTriedAt,
  };
  draft.players.set(saved.id, saved);
  draft.events.push(...update.events);
  return saved;
}
