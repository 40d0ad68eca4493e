import {
  applyReading,
  type Reading,
  type ReadingOptions,
  type TrackedPlayer,
} from "@rivalry/core/player";
import { restartRacer } from "@rivalry/core/race";
import { current, isDraft } from "immer";

import { currentDatabase } from "../database";
import type { Draft } from "../transact";
import { resetLeads } from "./judgeContests";

type Options = Omit<ReadingOptions, "snapshotId"> & { triedMainTable?: boolean };

/** Puts a successful look-up into the draft: the player's record, and the events that it makes. */
export function saveReading(
  draft: Draft,
  player: TrackedPlayer,
  reading: Reading,
  { triedMainTable = true, ...options }: Options = {},
): TrackedPlayer {
  const snapshotId = currentDatabase().deps.newId();
  // Reading a hundred rows through a draft's proxies is slow.
  const plain = isDraft(player) ? current(player) : player;
  const { player: saved, events } = applyReading(plain, reading, { ...options, snapshotId });
  if (triedMainTable) saved.mainTableTriedAt = reading.readAt;
  draft.players.set(saved.id, saved);
  draft.events.push(...events);
  markAnswered(draft, saved.id);

  if (saved.latest?.id === snapshotId && reading.isBaseline) {
    resetLeads(draft, saved.id);
    for (const race of draft.races.values()) {
      if (race.remoteId === null)
        draft.races.set(race.id, restartRacer(race, race.playerIds.indexOf(saved.id)));
    }
  }
  return saved;
}

export function markAnswered({ sync }: Draft, id: string): void {
  if (sync.unreadIds.includes(id)) sync.unreadIds = sync.unreadIds.filter((other) => other !== id);
}
