import Papa from "papaparse";

export type Cell = string | number | null;

const MONTH =
  "(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(uary|ruary|ch|il|e|y|ust|t|t?ember|ober)?";
/** "007", "1e5", "5 pm", "Mar 1" and "True" are all valid names. */
const READ_AS_A_VALUE = new RegExp(
  `^(true|false|(?=.*\\d)[\\d -]*(e|[ap]m?|${MONTH})?[\\d -]*)$`,
  "i",
);

/** Text that a spreadsheet would run as a formula gets an apostrophe in front. */
export function toCsv(rows: Cell[][]): string {
  return Papa.unparse(rows, { escapeFormulae: true });
}

/** So does a name that it would turn into a number or a date. */
export function nameCell(name: string): string {
  return READ_AS_A_VALUE.test(name) ? `'${name}` : name;
}
