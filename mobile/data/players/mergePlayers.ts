import { playerIdsOf, withPlayers } from "@rivalry/core/feed";
import { joinHistories } from "@rivalry/core/player";
import type { Draft as Mutable } from "immer";

import { currentDatabase } from "../database";
import { withSnapshots } from "../storage/archive";
import { changeLinked, removeFromDraft } from "../storage/linkedRecords";
import type { Records } from "../storage/records";
import { useTracker } from "../store";
import { transactAndSweep } from "../sweep";
import { immer, type Draft } from "../transact";
import { renameInDraft } from "./renamePlayer";
import { replaceHistory } from "./replaceHistory";

/** Someone who is tracked under both an old and a new name. The merged player has the id `keptId`. */
export type Merge = { formerId: string; currentId: string; keptId: string };

export function mergePlayers(merge: Merge): Promise<void> {
  return transactAndSweep((draft) => mergeInDraft(draft, merge));
}

/** Call it inside `transactAndSweep`. */
export async function mergeInDraft(draft: Draft, merge: Merge): Promise<void> {
  const { players } = useTracker.getState();
  const [former, current] = [players.get(merge.formerId), players.get(merge.currentId)];
  if (!former || !current) return;

  const { keptId } = merge;
  const ids = [former.id, current.id];
  mergeLinked(draft, merge);
  if (ids.includes(draft.settings.meId ?? "")) draft.settings.meId = keptId;
  removeFromDraft(draft, former.id === keptId ? current.id : former.id);
  await draft.feed.edit(ids, (event) =>
    playerIdsOf(event).some((id) => ids.includes(id))
      ? withPlayers(event, (one) => (ids.includes(one.id) ? { ...one, id: keptId } : one))
      : event,
  );

  const { disk } = currentDatabase();
  const [older, newer] = [await withSnapshots(disk, former), await withSnapshots(disk, current)];
  await replaceHistory(draft, joinHistories(older, newer, keptId));
  renameInDraft(draft, keptId, current.name);
}

/** What a merge would remove: contests between the two, and rivalries that would be doubled. */
export function countMergeLosses(
  records: Records,
  merge: Merge,
): { rivalries: number; races: number } {
  const trial = immer.createDraft(records);
  mergeLinked(trial, merge);
  return {
    rivalries: records.rivalries.size - trial.rivalries.size,
    races: records.races.size - trial.races.size,
  };
}

function mergeLinked(draft: Mutable<Records>, { formerId, currentId, keptId }: Merge): void {
  const ids = [formerId, currentId];
  const follow = (id: string): string => (ids.includes(id) ? keptId : id);
  changeLinked(draft, ids, (kind, row, others) => kind.onMerge(row, follow, others));
}
