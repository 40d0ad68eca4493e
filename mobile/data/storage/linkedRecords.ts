import type { Draft } from "immer";

import { RECORD_KINDS, type LinkedRecords, type RecordKind } from "./recordKinds";
import { LINKED_KINDS, type Records } from "./records";

type Row = { id: string };
type Linked = { [Kind in keyof LinkedRecords]: LinkedRecords[Kind][] };

/** The records of each kind that involve a player. */
export function linkedToPlayer(records: Records, id: string): Linked {
  const lists = LINKED_KINDS.map((name) => [name, linkedTo(records, name, [id])]);
  return Object.fromEntries(lists) as Linked;
}

/** Replaces each record that involves any of the players with what `change` gives. Null deletes it. */
export function changeLinked(
  draft: Draft<Records>,
  playerIds: readonly string[],
  change: (kind: RecordKind<Row>, row: Row, others: Row[]) => Row | null | undefined,
): void {
  for (const name of LINKED_KINDS) {
    const rows = draft[name] as Map<string, Row>;
    for (const row of linkedTo(draft, name, playerIds)) {
      const others = [...rows.values()].filter((other) => other !== row);
      const changed = change(kindOf(name), row, others);
      if (changed === null) rows.delete(row.id);
      else if (changed) rows.set(row.id, changed);
    }
  }
}

/** Removes a player and whatever depends on them. Their history and events are swept away later. */
export function removeFromDraft(draft: Draft<Records>, id: string): void {
  draft.players.delete(id);
  changeLinked(draft, [id], (kind, row) => kind.onRemove(row, id));
  if (draft.settings.meId === id) draft.settings.meId = null;
  draft.sync.unreadIds = draft.sync.unreadIds.filter((other) => other !== id);
  draft.removedPlayers.push(id);
}

function linkedTo(records: Records, name: keyof LinkedRecords, ids: readonly string[]): Row[] {
  const rows: Row[] = [...records[name].values()];
  return rows.filter((row) => ids.some((id) => kindOf(name).playerIds(row).includes(id)));
}

function kindOf(name: keyof LinkedRecords): RecordKind<Row> {
  return RECORD_KINDS[name] as unknown as RecordKind<Row>;
}
