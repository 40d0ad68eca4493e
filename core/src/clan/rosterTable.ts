import Papa from "papaparse";

import { isName, tidyCell } from "./rosterCells.ts";
import { tabulateJson } from "./rosterJson.ts";

/** `line` is the row's line in the text or, for JSON, its place in the list. */
export type RosterRow = { line: number; cells: string[] };

/** The line of the row that holds JSON's field names, which is in no list. */
export const FIELD_NAMES_LINE = 0;

export type TableFault =
  { kind: "brokenJson" | "tooManyCells" } | { kind: "openQuote"; line: number };

/** Far more than any export of a full clan holds, and few enough to read at once. */
const MAX_ROSTER_CELLS = 50_000;

const SEPARATORS = ["\t", ";", ",", "|", " - ", ": "];
const INVISIBLES = /[\u200b-\u200f\u2060\ufeff]/g;
/** A chat's code fence, a comment, and a spreadsheet's note of its separator. */
const MARKUP_LINES = /^(```\w*|\/\/.*|sep=.)$/gm;
const RULED_LINE = /^[-=:]{3,}$/;

/** Pasted text as rows of cells, whether it is JSON, a spreadsheet's text or a plain list. */
export function readTable(pasted: string): RosterRow[] | TableFault {
  const text = pasted
    .replace(INVISIBLES, "")
    .replace(/\r\n?|[\u2028\u2029]/g, "\n")
    .replace(/\u00a0/g, " ")
    .replace(/ [–—] /g, " - ")
    .replace(MARKUP_LINES, "")
    .trimEnd();
  if (text.split(/[\n\t;,|]| - |: (?![\d"[{])/, MAX_ROSTER_CELLS + 1).length > MAX_ROSTER_CELLS)
    return { kind: "tooManyCells" };

  const rows = /^\s*[[{]/.test(text) ? readJson(text) : readSeparated(text);
  if (!Array.isArray(rows)) return rows;
  return rows
    .map(({ line, cells }) => ({ line, cells: cells.map(tidyCell) }))
    .filter(({ line, cells }) => line === FIELD_NAMES_LINE || cells.some(hasContent));
}

function readSeparated(text: string): RosterRow[] | TableFault {
  // A name may have " - " in it, and the library's own guess is thrown by a title above the header.
  const lines = text.split("\n").filter((line) => !isName(tidyCell(line)));
  const counts = SEPARATORS.map((mark) => lines.filter((line) => line.includes(mark)).length);
  const delimiter = SEPARATORS[counts.indexOf(Math.max(...counts))];
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: "\n" });

  let line = 1;
  const rows = data.map((cells) => {
    const row = { line, cells };
    line += cells.join("").split("\n").length;
    return row;
  });
  const fault = errors.find((error) => error.type === "Quotes");
  return fault ? { kind: "openQuote", line: rows[fault.row ?? 0]?.line ?? 1 } : rows;
}

function readJson(text: string): RosterRow[] | TableFault {
  try {
    return tabulateJson(JSON.parse(text)).map((cells, line) => ({ line, cells }));
  } catch {
    // A plain list may start with a bracket too, as in "[Officers]".
    return /^\s*[[{]\s*["[{]/.test(text) ? { kind: "brokenJson" } : readSeparated(text);
  }
}

function hasContent(cell: string): boolean {
  return cell !== "" && !RULED_LINE.test(cell);
}
