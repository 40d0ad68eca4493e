import { nameKeyOf } from "@rivalry/core/game";

import { FOLDS, type Fold, type ListedRow } from "./listing";

export type ListItem =
  | { kind: "podium"; rows: readonly ListedRow[] }
  | { kind: "row"; row: ListedRow }
  | { kind: "fold"; fold: Fold; count: number; isOpen: boolean };

/** The podium, then rows from fourth, then the folds. */
export function listItems(
  podium: readonly ListedRow[],
  rows: readonly ListedRow[],
  openFolds: Record<Fold, boolean>,
): ListItem[] {
  const rowsIn = (fold: Fold | null): ListItem[] =>
    rows.filter((row) => row.fold === fold && !row.medal).map(asItem);
  const folds = FOLDS.flatMap((fold): ListItem[] => {
    const [folded, isOpen] = [rowsIn(fold), openFolds[fold]];
    if (folded.length === 0) return [];
    return [{ kind: "fold", fold, count: folded.length, isOpen }, ...(isOpen ? folded : [])];
  });
  const top: ListItem[] = podium.length > 0 ? [{ kind: "podium", rows: podium }] : [];
  return [...top, ...rowsIn(null), ...folds];
}

/** Plain rows, so that a search also finds those on the podium or in a fold. */
export function searchItems(rows: readonly ListedRow[], search: string): ListItem[] {
  return rows.filter(({ player }) => player.nameKey.includes(nameKeyOf(search))).map(asItem);
}

function asItem(row: ListedRow): ListItem {
  return { kind: "row", row };
}
