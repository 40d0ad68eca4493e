import {
  arrangeRows,
  type ComparedRow,
  type Comparison,
  type RowFilter,
  type RowOrder,
} from "@rivalry/core/rivalry";

export type RivalryItem = { kind: "controls" } | { kind: "bossesTitle" } | ComparedRow;

export const ITEM_HEIGHT_PT: Record<RivalryItem["kind"], number> = {
  controls: 92,
  bossesTitle: 56,
  skill: 90,
  boss: 90,
};

export function listRivalryItems(
  { skills, bosses }: Comparison,
  filter: RowFilter,
  order: RowOrder,
): RivalryItem[] {
  const bossRows = arrangeRows(bosses, filter, order);
  const bossItems: RivalryItem[] =
    bossRows.length > 0 ? [{ kind: "bossesTitle" }, ...bossRows] : [];
  return [{ kind: "controls" }, ...arrangeRows(skills, filter, order), ...bossItems];
}
