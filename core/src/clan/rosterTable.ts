import Papa from "papaparse";

import { isName, isRank, tidyCell } from "./rosterCells.ts";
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

  const rows = /^\s*[[{]/.test(text) ? readJson(text) : readSeparated(withoutCount(text));
  if (!Array.isArray(rows)) return rows;
  return rows
    .map(({ line, cells }) => ({ line, cells: cells.map(tidyCell) }))
    .filter(({ line, cells }) => line === FIELD_NAMES_LINE || cells.some(hasContent));
}

/** "1 Oak Vole" is a name, unless the lines go on 2, 3 and so on. */
function withoutCount(text: string): string {
  const count = /^ *\d+ +(?=\w)/gm;
  const numbers = (text.match(count) ?? []).map(Number);
  const isCount = numbers.length > 2 && numbers.every((number, index) => number === index + 1);
  return isCount ? text.replace(count, "") : text;
}

function readSeparated(text: string): RosterRow[] | TableFault {
  // A name may have " - " in it, and the library's own guess is thrown by a title above the header.
  const lines = text
    .split("\n")
    .filter((line) => !isName(tidyCell(line)) || line.split(" - ").some(isRank));
  const counts = SEPARATORS.map((mark) => lines.filter((line) => line.includes(mark)).length);
  const delimiter = SEPARATORS[counts.indexOf(Math.max(...counts))];
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: "\n" });

  let line = 1;
  const rows = data.map((cells) => {
    // After "Officers: " come several names.
    const row = {
      line,
      cells: delimiter?.endsWith(" ") ? cells.flatMap((cell) => cell.split(", ")) : cells,
    };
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
    if (/^\s*[[{]\s*["[{]/.test(text)) return { kind: "brokenJson" };
    // A plain list may start with a tag, as in "[Officers]", or stand in brackets as a whole.
    return readSeparated(text.replace(/^(\s*)\[([^\]]*)\]$/, "$1$2"));
  }
}

function hasContent(cell: string): boolean {
  return cell !== "" && !RULED_LINE.test(cell);
}
