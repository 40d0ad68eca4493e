import { nameKeyOf, tidyName } from "@rivalry/core/game";
import { NO_HISTORY, type Reading } from "@rivalry/core/player";
import { current } from "immer";

import { currentDatabase } from "../database";
import { changeLinked } from "../storage/linkedRecords";
import { judgeContests } from "../sync/judgeContests";
import { saveReading } from "../sync/saveReading";
import { transact, type Draft } from "../transact";
import { findByName } from "./addPlayer";
import { keepOnly } from "./deleteSnapshots";

/** Whose a reading is, as the user has decided. With "wrongPerson", the saved history was not theirs. */
export type Identity = "samePlayer" | "wrongPerson";

/**
 * Gives a player a name, which may be the one that they have, and a reading of it. False where
 * another tracked player has the name.
 */
export async function renamePlayer(
  id: string,
  name: string,
  reading: Reading | null,
  identity: Identity = "samePlayer",
): Promise<boolean> {
  const db = currentDatabase();
  const isRenamed = await transact(async (draft) => {
    const player = draft.players.get(id);
    if (!player || (findByName(draft, name) ?? player).id !== id) return false;

    renameInDraft(draft, id, name);
    if (!reading) return true;
    if (identity === "samePlayer") {
      saveReading(draft, player, reading, { isConfirmed: true });
    } else {
      const anew = saveReading(draft, { ...current(player), ...NO_HISTORY, held: null }, reading);
      const snapshots = anew.latest ? [anew.latest] : [];
      await keepOnly(
        draft,
        { player: anew, snapshots },
        { from: -Infinity, to: reading.readAt - 1 },
      );
    }
    return true;
  }, db);
  await judgeContests(db);
  return isRenamed;
}

/** History, races and events stay with the player. */
export function renameInDraft(draft: Draft, id: string, name: string): void {
  const player = draft.players.get(id);
  if (!player) return;
  Object.assign(player, { name: tidyName(name), nameKey: nameKeyOf(name) });
  changeLinked(draft, [id], (kind, row) => kind.onRename?.(row, player));
}
