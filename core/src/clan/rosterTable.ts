import Papa from "papaparse";

/** `line` is the row's line in the text or, for JSON, its place in the list. */
export type RosterRow = { line: number; cells: string[] };

export type TableFault =
  { kind: "brokenJson" | "tooManyCells" } | { kind: "openQuote"; line: number };

/** Far more than any export of a full clan holds, and few enough to read at once. */
const MAX_ROSTER_CELLS = 50_000;

const SEPARATORS = ["\t", ";", ",", "|"];
const INVISIBLES = /[\u200b-\u200f\u2060\ufeff]/g;
/** Around a list that was copied out of a chat. */
const CODE_FENCES = /^```\w*$/gm;
const MAX_JSON_FIELDS = 40;

/** Pasted text as rows of cells, whether it is JSON, a spreadsheet's text or a plain list. */
export function readTable(pasted: string): RosterRow[] | TableFault {
  const text = pasted
    .replace(INVISIBLES, "")
    .replace(/\r\n?|[\u2028\u2029]/g, "\n")
    .replace(CODE_FENCES, "")
    .trimEnd();
  if (text.split(/[\n\t;,|]/, MAX_ROSTER_CELLS + 1).length > MAX_ROSTER_CELLS)
    return { kind: "tooManyCells" };

  const rows = /^\s*(\[\s*["[\]{]|\{\s*")/.test(text) ? readJson(text) : readSeparated(text);
  if (!Array.isArray(rows)) return rows;
  return rows
    .map(({ line, cells }) => ({ line, cells: cells.map(tidyCell) }))
    .filter(({ cells }) => cells.some((cell) => !isFiller(cell)));
}

function readSeparated(text: string): RosterRow[] | TableFault {
  const lines = text.split("\n");
  const counts = SEPARATORS.map(
    (separator) => lines.filter((line) => line.includes(separator)).length,
  );
  // The library's own guess is thrown by a title above the header.
  const delimiter = SEPARATORS[counts.indexOf(Math.max(...counts))];
  const { data, errors } = Papa.parse<string[]>(text.replace(/^sep=.$/m, ""), {
    delimiter,
    newline: "\n",
  });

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
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { kind: "brokenJson" };
  }
  const lists = Array.isArray(json) ? [json] : Object.values(json as object).filter(Array.isArray);
  const [items] = lists as unknown[][];
  if (!items || lists.length > 1) return { kind: "brokenJson" };

  const [first] = items;
  const keys = isRecord(first) ? Object.keys(first).slice(0, MAX_JSON_FIELDS) : [];
  const rows = items.map((item, index) => {
    const values = isRecord(item) ? keys.map((key) => item[key]) : [item].flat();
    return {
      line: index + 1,
      cells: values.map((value) =>
        typeof value === "string" || typeof value === "number" ? String(value) : "",
      ),
    };
  });
  return keys.length > 0 ? [{ line: 0, cells: keys }, ...rows] : rows;
}

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

/** Without a list's number or bullet, and without quotes that the CSV reader did not take. */
function tidyCell(cell: string): string {
  const bare = cell.trim().replace(/^(#?\d{1,4}[.)](?!\d)|[-*•–]\s)\s*/, "");
  return bare.replace(/^["'“‘](.*)["'”’]$/, "$1").trim();
}

/** Blank, or part of a ruled line. */
function isFiller(cell: string): boolean {
  return /^([-=:]{3,})?$/.test(cell);
}
