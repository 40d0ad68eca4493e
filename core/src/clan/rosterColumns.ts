import { median, range } from "d3-array";

import { nameKeyOf } from "../game/index.ts";
import {
  isDate,
  isFigure,
  isName,
  isRank,
  isRankGroup,
  isTitle,
  isTotal,
  nameTitleOrder,
} from "./rosterCells.ts";
import { MAX_COLUMNS } from "./rosterJson.ts";
import { FIELD_NAMES_LINE, type RosterRow } from "./rosterTable.ts";

const MAX_TITLE_ROWS = 5;

export type Layout = {
  /** Titles, headers and totals. */
  headings: ReadonlySet<RosterRow>;
  body: RosterRow[];
  /** Every column with something in it that could be a name. */
  columns: number[];
  /** The one that surely holds the names; "all" for a line of names; null where the user must say. */
  sure: number | "all" | null;
};

export function findLayout(rows: RosterRow[]): Layout {
  const width = median(rows, (row) => filled(row).length) ?? 0;
  const headerAt = findHeader(rows, width);
  const header = rows[headerAt];
  const last = rows.slice(headerAt + 2).at(-1);
  const endsInTotal = last && last.cells.length > 1 && isTotal(filled(last)[0] ?? "");
  const end = rows.length - (endsInTotal ? 1 : 0);
  const body = rows.slice(headerAt + 1, end).filter((row) => !startsSection(row, header));
  const inBody = new Set(body);
  const headings = new Set(rows.filter((row) => !inBody.has(row)));
  const columns = range(MAX_COLUMNS).filter((column) => cellsIn(body, column).some(couldBeName));
  const layout = (sure: Layout["sure"]): Layout => ({ headings, body, columns, sure });

  const isOneLine =
    rows.length === 1 && !rows[0]?.cells.some((cell) => isDate(cell) || isRank(cell));
  if (columns.length === 0) return layout(0);
  if (isOneLine) return layout("all");
  // Under something that could be a name, a lone "RSN" is a header or a player.
  const above = rows[headerAt - 1];
  if (width < 2 && above && isName(filled(above).join())) return layout(null);

  const likely = width < 2 && columns.length === 1 ? columns : likelyColumns(columns, body, header);
  return layout(likely.length === 1 ? (likely[0] ?? null) : null);
}

/** Those with the surest title, if the header can be trusted, and of those the ones full of names. */
function likelyColumns(columns: number[], body: RosterRow[], header?: RosterRow): number[] {
  const titleOf = (column: number): string => header?.cells[column] ?? "";
  const orderOf = (column: number): number => nameTitleOrder(titleOf(column));
  const best = header && isSurelyHeader(header) ? Math.min(...columns.map(orderOf)) : Infinity;
  const titled = columns.filter((column) =>
    best < Infinity
      ? orderOf(column) === best
      : orderOf(column) < best || !isTitle(titleOf(column)),
  );
  if (best < Infinity && titled.length === 1) return titled;
  const full = titled.filter((column) => holdsNames(cellsIn(body, column), column === columns[0]));
  // One rank that we know casts doubt on a whole column.
  const hasRank = (column: number): boolean =>
    cellsIn(body, column).some((cell) => isRank(cell) || isRankGroup(cell));
  return titled.length > 1 && full.every(hasRank) ? [] : full;
}

export function cellsIn(rows: readonly RosterRow[], column: number): string[] {
  return rows.map((row) => row.cells[column] ?? "").filter(Boolean);
}

function findHeader(rows: readonly RosterRow[], width: number): number {
  const top = rows.slice(0, MAX_TITLE_ROWS + 1);
  const surelyAt = top.findIndex(isSurelyHeader);
  if (surelyAt >= 0) return surelyAt;

  // Otherwise it is the first row that could be a member's or, in a plain list, the one after it.
  const firstAt = top.findIndex(
    (row) => filled(row).length >= width && row.cells.some((cell) => isName(cell) || isTitle(cell)),
  );
  if (firstAt < 0) return -1;
  const places = width < 2 ? [firstAt, firstAt + 1] : [firstAt];
  // With no header, a lone cell above rows that are all fuller is a title.
  const hasTitle =
    width > 2 &&
    rows.every((row, at) => (at < firstAt ? filled(row).length === 1 : filled(row).length > 1));
  return (
    places.find((at) => couldBeHeader(rows.slice(at, at + 4))) ?? (hasTitle ? firstAt - 1 : -1)
  );
}

function isSurelyHeader({ line, cells }: RosterRow): boolean {
  return line === FIELD_NAMES_LINE || (cells.filter(isTitle).length > 1 && !cells.some(isDate));
}

/** The header again, or "Officers" on a line of its own. */
function startsSection(row: RosterRow, header: RosterRow | undefined): boolean {
  const [first = "", ...rest] = filled(row);
  return rest.length === 0 ? isRankGroup(first) : row.cells.join() === header?.cells.join();
}

/** It has a title that we know, or a word in any language above a column of figures. */
function couldBeHeader([row, ...below]: readonly RosterRow[]): boolean {
  if (!row || below.length === 0 || row.cells.some(isFigure)) return false;
  return row.cells.some(
    (cell, column) =>
      isTitle(cell) || (cell && column > 0 && cellsIn(below, column).filter(isFigure).length > 1),
  );
}

/** Numbers can be names, but only in the first column, and not where they count the rows. */
function holdsNames(cells: readonly string[], isFirst: boolean): boolean {
  const isPlace = (cell: string): boolean => Number(cell) <= cells.length;
  const names = cells.filter(
    (cell) => couldBeName(cell) && !isRank(cell) && !(isFirst ? isPlace(cell) : isFigure(cell)),
  );
  // Ranks that we do not know give themselves away by repeating.
  return 2 * new Set(names.map(nameKeyOf)).size >= cells.length;
}

function couldBeName(cell: string): boolean {
  return isName(cell) && !isDate(cell);
}

function filled(row: RosterRow): string[] {
  return row.cells.filter(Boolean);
}
