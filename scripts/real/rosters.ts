import { readFileSync, readdirSync } from "node:fs";
import { join } from "node:path";

import { readRoster, type ColumnChoice } from "@rivalry/core/clan";
import { nameKeyOf } from "@rivalry/core/game";

import { check } from "./tally.ts";

/** Lists that can be read in two ways, with the organiser's answer. No other may ask. */
const ANSWERS: Record<string, ColumnChoice> = {
  "commas-wrapped.txt": "all",
  "name-dash-former-name.txt": 0,
};

export function checkRosters(root: string): void {
  const read = (...path: string[]): string => readFileSync(join(root, ...path), "utf8");
  const expected = read("rosters", "one-per-line.txt").trim().split("\n").map(nameKeyOf);
  for (const folder of ["rosters", "more-rosters"]) {
    for (const file of readdirSync(join(root, folder))) {
      const text = read(folder, file);
      if (file in ANSWERS) check(`roster ${file} asks`, readRoster(text).kind, "ambiguous");
      const roster = readRoster(text, { choice: ANSWERS[file] });
      const names = roster.kind === "read" ? roster.names.map(nameKeyOf) : roster;
      check(`roster ${file}`, names, expected);
    }
  }
}
