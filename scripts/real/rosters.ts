import { readFileSync, readdirSync } from "node:fs";
import { join } from "node:path";

import { readRoster } from "@rivalry/core/clan";
import { nameKeyOf } from "@rivalry/core/game";

import { check } from "./tally.ts";

export function checkRosters(root: string): void {
  const read = (...path: string[]): string => readFileSync(join(root, ...path), "utf8");
  const expected = read("rosters", "one-per-line.txt").trim().split("\n").map(nameKeyOf);
  for (const file of readdirSync(join(root, "rosters"))) {
    const roster = readRoster(read("rosters", file));
    const names = roster.kind === "read" ? roster.names.map(nameKeyOf) : roster;
    check(`roster ${file}`, names, expected);
  }
}
