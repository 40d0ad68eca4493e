import { isTitle } from "./rosterCells.ts";

/** No member list lies deeper or has more fields, and they bound the work that a paste can cause. */
const MAX_DEPTH = 8;
export const MAX_COLUMNS = 60;

type Path = readonly string[];

/** Any JSON as a table: a header, then a column for each field of each list in it. */
export function tabulateJson(json: unknown): string[][] {
  const columns = new Map<string, string[]>();
  const listLengths = new Map<string, number>();

  function addRow(path: Path): number {
    const row = (listLengths.get(path.join()) ?? 0) + 1;
    listLengths.set(path.join(), row);
    return row;
  }

  function setCell(path: Path, row: number, cell: string): void {
    const column = columns.get(path.join()) ?? [path.at(-1) ?? ""];
    column[row] = cell;
    if (columns.size < MAX_COLUMNS) columns.set(path.join(), column);
  }

  /** `row` is null outside any list, where a value says nothing of a member. */
  function visit(value: unknown, path: Path, row: number | null): void {
    if (row && (typeof value === "string" || typeof value === "number"))
      return setCell(path, row, String(value));
    if (typeof value !== "object" || value === null || path.length > MAX_DEPTH) return;

    const entries: [string, unknown][] = Object.entries(value);
    const isKeyed = !row && isKeyedList(entries);
    for (const [key, item] of entries) {
      if (!row && Array.isArray(value)) {
        visit(item, path, addRow(path));
      } else if (isKeyed) {
        const itemRow = addRow(path);
        setCell(path, itemRow, key);
        visit(item, [...path, ""], itemRow);
      } else {
        visit(item, [...path, key], Array.isArray(item) ? null : row);
      }
    }
  }

  visit(json, [""], null);
  const all = [...columns.values()];
  const length = [...listLengths.values()].reduce((most, rows) => Math.max(most, rows + 1), 0);
  return Array.from({ length }, (_, row) => all.map((column) => column[row] ?? ""));
}

/** An object whose keys are data, such as names, and not the fields of one record. */
function isKeyedList(entries: readonly [string, unknown][]): boolean {
  const kind = typeof entries[0]?.[1];
  return entries.every(
    ([key, item]) => typeof item === kind && !Array.isArray(item) && !isTitle(key),
  );
}
