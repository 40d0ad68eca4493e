import { findNameProblem, nameKeyOf, tidyName, type NameProblem } from "../game/index.ts";
import { cellsIn, findLayout } from "./rosterColumns.ts";
import { readTable, type RosterRow, type TableFault } from "./rosterTable.ts";

export const MAX_ROSTER_LENGTH = 1_000_000;
const SAMPLE_COUNT = 3;

/** A column's index, or "all" where every cell is a name. */
export type ColumnChoice = number | "all";
export type ColumnOption = { column: number; samples: string[] };

export type SkipCause =
  | NameProblem
  | { kind: "duplicate"; firstLine: number }
  | { kind: "alreadyMember" }
  | { kind: "heading" };

export type SkippedLine = { line: number; text: string; cause: SkipCause };

export type Roster =
  | { kind: "tooLarge" }
  | TableFault
  | { kind: "ambiguous"; options: ColumnOption[] }
  | { kind: "read"; names: string[]; skipped: SkippedLine[]; options: ColumnOption[] };

export type RosterOptions = {
  /** The user's answer to "which column holds the names?" */
  choice?: ColumnChoice | null;
  /** Name keys of those who are in the clan already. */
  memberKeys?: ReadonlySet<string>;
};

/** The names in a pasted list, and every line that gives none, with the reason. */
export function readRoster(
  pasted: string,
  { choice = null, memberKeys = new Set() }: RosterOptions = {},
): Roster {
  if (pasted.length > MAX_ROSTER_LENGTH) return { kind: "tooLarge" };
  const rows = readTable(pasted);
  if (!Array.isArray(rows)) return rows;

  const { headings, body, columns, isInDoubt } = findLayout(rows);
  const isAmbiguous = columns !== "all" && isInDoubt;
  const options = isAmbiguous
    ? columns.map((column) => ({ column, samples: cellsIn(body, column).slice(0, SAMPLE_COUNT) }))
    : [];
  const isAnswered = choice === "all" || options.some(({ column }) => column === choice);
  if (isAmbiguous && !isAnswered) return { kind: "ambiguous", options };

  const only = columns === "all" ? columns : columns[0];
  const column = (isAmbiguous ? choice : only) ?? "all";
  const names: string[] = [];
  const skipped = headings.filter(({ line }) => line > 0).map(asHeading);
  const firstLines = new Map<string, number>();
  for (const { line, cells } of body) {
    for (const text of column === "all" ? cells.filter(Boolean) : [cells[column] ?? ""]) {
      const key = nameKeyOf(text);
      const cause = findNameProblem(text) ?? findRepeat(key, firstLines, memberKeys);
      if (cause) {
        skipped.push({ line, text: text || cells.join(" ").trim(), cause });
      } else {
        names.push(tidyName(text));
        firstLines.set(key, line);
      }
    }
  }
  return { kind: "read", names, skipped, options };
}

function asHeading({ line, cells }: RosterRow): SkippedLine {
  return { line, text: cells.filter(Boolean).join(", "), cause: { kind: "heading" } };
}

function findRepeat(
  key: string,
  firstLines: ReadonlyMap<string, number>,
  memberKeys: ReadonlySet<string>,
): SkipCause | null {
  if (memberKeys.has(key)) return { kind: "alreadyMember" };
  const firstLine = firstLines.get(key);
  return firstLine === undefined ? null : { kind: "duplicate", firstLine };
}
