import { findNameProblem, nameKeyOf } from "../game/index.ts";
import type { RosterRow } from "./rosterTable.ts";

const words = (list: string): ReadonlySet<string> => new Set(list.split(" "));

/** The surest first: beside "RSN", a column called "Name" holds people's real names. */
const NAME_TITLES = [
  words("rsn rsns ign osrsname runescapename ingamename displayname"),
  words("username usernames player players playername character"),
  words("name names membername clanmember clanmembers"),
  words("member members"),
];
const OTHER_TITLES = words(
  "rank role joined joindate joineddate date level total xp experience notes discord",
);
const RANKS = words(
  "owner deputyowner leader admin administrator moderator officer general captain lieutenant sergeant corporal recruit member guest friend",
);

const MAX_TITLE_ROWS = 5;
/** No member list is wider, and it bounds the work that a very wide paste can cause. */
const MAX_COLUMNS = 60;
/** Numbers, and dates such as 19-Jun-2021, which would both pass for names. */
const FIGURE = /^[\d\s.,:/+%TZ-]*\d[\d\s.,:/+%TZ-]*$|^\d{1,2}[ -][a-z]{3,9}[ -]\d{2,4}$/i;
const MAX_FIGURE_LENGTH = 40;

export type Layout = {
  /** The title and header rows. */
  headings: RosterRow[];
  body: RosterRow[];
  /** The columns that may hold the names; "all" where the text is a list and not a table. */
  columns: number[] | "all";
};

export function findLayout(rows: RosterRow[]): Layout {
  for (const [index, row] of rows
    .slice(0, Math.min(MAX_TITLE_ROWS + 1, rows.length - 1))
    .entries()) {
    const columns = titledColumns(row);
    if (columns.length > 0)
      return { headings: rows.slice(0, index + 1), body: rows.slice(index + 1), columns };
    if (filled(row).length > 1 && row.cells.some(isFigure) && index > 0) break;
  }

  const wide = rows.filter((row) => filled(row).length > 1);
  const isOneLineList =
    rows.length === 1 && !wide[0]?.cells.some((cell) => isFigure(cell) && /\D/.test(cell));
  if (wide.length === 0 || isOneLineList) return { headings: [], body: rows, columns: "all" };

  const width = Math.min(
    MAX_COLUMNS,
    wide.reduce((most, row) => Math.max(most, row.cells.length), 0),
  );
  const columns = Array.from({ length: width }, (_, index) => index);
  const figures = columns.filter((column) => isMostly(cellsIn(rows, column), isFigure));
  // A table of figures begins with its first figure. Whatever stands above is a title or a header.
  const isHeading = (row: RosterRow): boolean =>
    filled(row).length > 1
      ? figures.every((column) => /^\D+$/.test(row.cells[column] ?? ""))
      : false;
  const start = figures.length > 0 ? rows.slice(0, MAX_TITLE_ROWS + 1).findIndex(isHeading) + 1 : 0;
  const body = rows.slice(start);

  const wordy = columns.filter(
    (column) => !figures.includes(column) && cellsIn(body, column).some(isName),
  );
  const likely = wordy.filter((column) => !holdsRanks(cellsIn(body, column), figures.length > 0));
  const candidates = likely.length > 0 ? likely : wordy;
  return {
    headings: rows.slice(0, start),
    body,
    columns: candidates.length > 0 ? candidates : "all",
  };
}

export function cellsIn(rows: readonly RosterRow[], column: number): string[] {
  return rows.map((row) => row.cells[column] ?? "").filter((cell) => cell !== "");
}

function titledColumns(row: RosterRow): number[] {
  const titles = row.cells.slice(0, MAX_COLUMNS).map(squeeze);
  const tier = NAME_TITLES.find((names) => titles.some((title) => names.has(title)));
  if (!tier || row.cells.some(isFigure)) return [];

  // "Member" is also a rank, so it is a header only by itself or beside another.
  const isDoubtful =
    tier.has("member") &&
    filled(row).length > 1 &&
    !titles.some((title) => OTHER_TITLES.has(title));
  return isDoubtful ? [] : titles.flatMap((title, column) => (tier.has(title) ? [column] : []));
}

function holdsRanks(cells: readonly string[], isSurelyTable: boolean): boolean {
  const repeats = cells.length - new Set(cells.map(nameKeyOf)).size;
  return (
    isMostly(cells, (cell) => RANKS.has(squeeze(cell))) ||
    (isSurelyTable && 4 * repeats >= cells.length)
  );
}

function isMostly(cells: readonly string[], test: (cell: string) => boolean): boolean {
  return cells.length > 0 && 2 * cells.filter(test).length >= cells.length;
}

function filled(row: RosterRow): string[] {
  return row.cells.filter((cell) => cell !== "");
}

function squeeze(cell: string): string {
  return cell.toLowerCase().replace(/[^a-z0-9]/g, "");
}

function isFigure(cell: string): boolean {
  return cell.length <= MAX_FIGURE_LENGTH && FIGURE.test(cell);
}

function isName(cell: string): boolean {
  return findNameProblem(cell) === null;
}
