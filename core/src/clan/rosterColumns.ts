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
const TOTALS = words("total totals grandtotal sum average");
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
  /** Title, header and total rows. */
  headings: RosterRow[];
  body: RosterRow[];
  /** The columns that may hold the names; "all" where the text is a list and not a table. */
  columns: number[] | "all";
  /** The user must say which column it is. */
  isInDoubt: boolean;
};

export function findLayout(rows: RosterRow[]): Layout {
  const top = rows.slice(0, MAX_TITLE_ROWS + 1);
  const headerAt = top.findIndex((row) => titledColumns(row, row === rows.at(-1)).length > 0);
  const header = top[headerAt];
  if (header) {
    const columns = titledColumns(header, false);
    const { headings, body } = splitTable(rows, headerAt + 1);
    // Above a lone "Player", which could be someone's name, other names are not taken for a title.
    const couldBeName =
      header.cells.length === 1 && !NAME_TITLES[0]?.has(squeeze(header.cells[0] ?? ""));
    const above = couldBeName
      ? top.slice(0, headerAt).filter((row) => row.cells.every(isName))
      : [];
    return {
      headings: headings.filter((row) => !above.includes(row)),
      body: [...above, ...body],
      columns,
      isInDoubt: columns.length > 1,
    };
  }

  const wide = rows.filter((row) => filled(row).length > 1);
  const hasDate = (row: RosterRow): boolean =>
    row.cells.some((cell) => isFigure(cell) && /\D/.test(cell));
  const isList = wide.length === 0 || (rows.length === 1 && !wide.some(hasDate));
  return isList
    ? { headings: [], body: rows, columns: "all", isInDoubt: false }
    : guessLayout(rows, top);
}

/** For a table whose header is missing, or is in words that we do not know. */
function guessLayout(rows: RosterRow[], top: readonly RosterRow[]): Layout {
  const width = Math.min(
    MAX_COLUMNS,
    rows.reduce((most, row) => Math.max(most, row.cells.length), 0),
  );
  const all = Array.from({ length: width }, (_, index) => index);
  const figures = all.filter((column) => isMostly(cellsIn(rows, column), isFigure));
  // Above the first figure, a row with words where the figures belong is a header.
  const lead = top.slice(
    0,
    Math.max(
      0,
      top.findIndex((row) => row.cells.some(isFigure)),
    ),
  );
  const isHeader = (row: RosterRow): boolean =>
    figures.length > 0 && figures.every((column) => /^\D+$/.test(row.cells[column] ?? ""));
  const { headings, body } = splitTable(rows, lead.map(isHeader).lastIndexOf(true) + 1);

  const wordy = all.filter(
    (column) => !figures.includes(column) && cellsIn(body, column).some(isName),
  );
  const likely = wordy.filter((column) => !holdsRanks(cellsIn(body, column), figures.length > 0));
  const columns = likely.length > 0 ? likely : wordy;
  return {
    headings,
    body,
    columns: columns.length > 0 ? columns : "all",
    isInDoubt: columns.length > 0 && likely.length !== 1,
  };
}

function splitTable(rows: RosterRow[], bodyStart: number): Pick<Layout, "headings" | "body"> {
  const last = rows.at(-1);
  const endsInTotal =
    last &&
    rows.length > bodyStart &&
    last.cells.length > 1 &&
    TOTALS.has(squeeze(filled(last)[0] ?? ""));
  const bodyEnd = endsInTotal ? -1 : rows.length;
  return {
    headings: [...rows.slice(0, bodyStart), ...rows.slice(bodyEnd)],
    body: rows.slice(bodyStart, bodyEnd),
  };
}

export function cellsIn(rows: readonly RosterRow[], column: number): string[] {
  return rows.map((row) => row.cells[column] ?? "").filter((cell) => cell !== "");
}

function titledColumns(row: RosterRow, isLastRow: boolean): number[] {
  const titles = row.cells.slice(0, MAX_COLUMNS).map(squeeze);
  const tier = NAME_TITLES.find((names) => titles.some((title) => names.has(title)));
  if (!tier || row.cells.some(isFigure)) return [];

  // "Member" is also a rank, and a last row may be a list of names. Another title settles it.
  const needsProof = isLastRow || (tier.has("member") && filled(row).length > 1);
  const isDoubtful = needsProof && !titles.some((title) => OTHER_TITLES.has(title));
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
