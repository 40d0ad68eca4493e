// What a cell of a pasted list looks like. Ranks, titles, numbers and some dates pass for names too.
import { findNameProblem } from "../game/index.ts";

const words = (list: string): ReadonlySet<string> => new Set(list.split(" "));

/** The surest first: beside "RSN", a column called "Name" holds people's real names. */
const NAME_TITLES = [
  words("rsn rsns ign osrsname runescapename ingamename displayname"),
  words("username usernames player players playername character"),
  words("name names member members membername clanmember clanmembers"),
];
const OTHER_TITLES = words(
  "place rank role joined joindate joineddate date level total xp experience notes discord",
);
const TOTALS = words("total totals grandtotal sum average");
const RANKS = words(
  "owner deputyowner leader admin administrator moderator officer general captain lieutenant sergeant corporal recruit member guest friend",
);

const DATE = /^\d{1,4}([ ./-])(\d{1,2}|[a-z]{3,9})\1\d{2,4}(\b|T)|^[a-z]{3,9} \d{1,2},? \d{4}$/i;

const squeeze = (cell: string): string => cell.toLowerCase().replace(/[^a-z0-9]/g, "");

export const isName = (cell: string): boolean => findNameProblem(cell) === null;
export const isRank = (cell: string): boolean => RANKS.has(squeeze(cell));
/** "Officers", above or before those who hold the rank. */
export const isRankGroup = (cell: string): boolean =>
  /s:?$/i.test(cell) && RANKS.has(squeeze(cell).slice(0, -1));
export const isTotal = (cell: string): boolean => TOTALS.has(squeeze(cell));
export const isDate = (cell: string): boolean => DATE.test(cell);

/** A number or a date. "12 500" is one, but "12 5" can only be a name. */
export function isFigure(cell: string): boolean {
  return isDate(cell) || (/\d/.test(cell) && !/[a-z]|^\d+ \d{1,2}$/i.test(cell));
}

/** How surely this heads the column of names: 0 is the surest, and Infinity is not at all. */
export function nameTitleOrder(cell: string): number {
  const word = squeeze(cell);
  const order = NAME_TITLES.findIndex((titles) => titles.has(word));
  return order < 0 ? Infinity : order;
}

/** "Member" alone proves no header, since it is also a rank. */
export function isTitle(cell: string): boolean {
  return OTHER_TITLES.has(squeeze(cell)) || (nameTitleOrder(cell) < Infinity && !isRank(cell));
}

/** Without a list's number or bullet, a chat's markup, or quotes that the CSV reader did not take. */
export function tidyCell(cell: string): string {
  return cell
    .trim()
    .replace(/^([#(]?\d{1,4}(\.?\)|\.(?!\d))|#\d{1,4}\s|[-*>]\s|[•–]|-(?=\w))\s*/, "")
    .replace(/^[*`"'“‘]{1,3}(.+?)[*`"'”’]{1,3}$/, "$1")
    .replace(/^[@']|\\(?=[_-])/g, "")
    .trim();
}
