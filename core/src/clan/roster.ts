import { findNameProblem, nameKeyOf, type NameProblem } from "../game/index.ts";
import { isRank, isRankGroup } from "./rosterCells.ts";
import { cellsIn, findLayout } from "./rosterColumns.ts";
import { FIELD_NAMES_LINE, readTable, type RosterRow, type TableFault } from "./rosterTable.ts";

export const MAX_ROSTER_LENGTH = 1_000_000;
const SAMPLE_COUNT = 3;

/** A column's index, or "all" where every cell is a name. */
export type ColumnChoice = number | "all";
export type ColumnOption = { column: number; samples: string[] };

export type SkipCause =
  NameProblem | { kind: "duplicate"; firstLine: number } | { kind: "heading" };
export type SkippedLine = { line: number; text: string; cause: SkipCause };

export type Roster =
  | { kind: "tooLarge" }
  | TableFault
  | { kind: "ambiguous"; options: ColumnOption[] }
  | {
      kind: "read";
      names: string[];
      skipped: SkippedLine[];
      column: ColumnChoice;
      options: ColumnOption[];
    };

/**
 * The names in a pasted list, and every line that gives none, with the reason. `choice` is the
 * user's answer to "which column holds the names?", and overrules any guess.
 */
export function readRoster(
  pasted: string,
  { choice = null }: { choice?: ColumnChoice | null } = {},
): Roster {
  if (pasted.length > MAX_ROSTER_LENGTH) return { kind: "tooLarge" };
  const rows = readTable(pasted);
  if (!Array.isArray(rows)) return rows;

  const { headings, body, columns, sure } = findLayout(rows);
  const options = columns.map((column) => ({
    column,
    samples: cellsIn(body, column).slice(0, SAMPLE_COUNT),
  }));
  const column = choice === "all" || columns.includes(choice ?? -1) ? choice : sure;
  if (column === null) return { kind: "ambiguous", options };

  const names: string[] = [];
  const skipped: SkippedLine[] = [];
  const firstLines = new Map<string, number>();
  for (const row of rows.filter(({ line }) => line !== FIELD_NAMES_LINE)) {
    const { line, cells } = row;
    if (column !== "all" && headings.has(row)) {
      skipped.push({ line, text: textOf(row), cause: { kind: "heading" } });
      continue;
    }
    for (const text of column === "all" ? cells.filter(Boolean) : [cells[column] ?? ""]) {
      const cause: SkipCause | null =
        column === "all" && isLabel(text, row)
          ? { kind: "heading" }
          : findProblem(text, firstLines);
      if (cause) {
        skipped.push({ line, text: text || textOf(row), cause });
      } else {
        names.push(text);
        firstLines.set(nameKeyOf(text), line);
      }
    }
  }
  return { kind: "read", names, skipped, column, options };
}

function findProblem(name: string, firstLines: ReadonlyMap<string, number>): SkipCause | null {
  const firstLine = firstLines.get(nameKeyOf(name));
  return firstLine ? { kind: "duplicate", firstLine } : findNameProblem(name);
}

/** As in "Officers: Oak Vole, Tin Heron". */
function isLabel(text: string, { cells }: RosterRow): boolean {
  return text === cells[0] && (isRankGroup(text) || (cells.length > 1 && isRank(text)));
}

function textOf({ cells }: RosterRow): string {
  return cells.filter(Boolean).join(", ");
}
