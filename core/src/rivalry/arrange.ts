import type { ComparedRow } from "./compare.ts";

export const ROW_FILTERS = ["all", "winning", "losing"] as const;
export type RowFilter = (typeof ROW_FILTERS)[number];

export const ROW_ORDERS = ["game", "closest", "biggest"] as const;
export type RowOrder = (typeof ROW_ORDERS)[number];

const GAP_WEIGHT: Record<RowOrder, number> = { game: 0, closest: 1, biggest: -1 };

/** Ties show under "all" only, where bosses that neither player has killed come last. */
export function arrangeRows<Row extends ComparedRow>(
  rows: readonly Row[],
  filter: RowFilter,
  order: RowOrder,
): Row[] {
  const isLast = (row: Row): boolean => row.kind === "boss" && isUntouched(row);
  return rows
    .map((row, position) => ({ row, position }))
    .filter(({ row }) => filter === "all" || row.outcome === filter)
    .sort(
      (one, other) =>
        Number(isLast(one.row)) - Number(isLast(other.row)) ||
        GAP_WEIGHT[order] * (Math.abs(one.row.gap) - Math.abs(other.row.gap)) ||
        one.position - other.position,
    )
    .map(({ row }) => row);
}

/** Neither player has any of it or, among gains, has gained any. */
export function isUntouched({ me, rival }: ComparedRow): boolean {
  return !me.value && !rival.value;
}
