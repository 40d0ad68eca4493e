import type { Stats } from "@rivalry/core/game";
import { z } from "zod";

import { codeOfRow, rowOfCode } from "./rowCodes";

const list = z.custom<unknown[]>(Array.isArray);

/**
 * One reading as two flat lists: code, level, XP and rank for each skill; code, kills and rank for each
 * boss. Every launch reads these for every player, so they are checked as they are unpacked.
 */
export const flatStatsSchema = z.tuple([list, list]);
export type FlatStats = z.infer<typeof flatStatsSchema>;

export function flattenStats({ skills, bosses }: Stats): FlatStats {
  return [
    Object.entries(skills).flatMap(([key, { level, xp, rank }]) => [
      codeOfRow(key),
      level,
      xp,
      rank,
    ]),
    Object.entries(bosses).flatMap(([key, { kills, rank }]) => [codeOfRow(key), kills, rank]),
  ];
}

export function unflattenStats([skills, bosses]: FlatStats): Stats {
  const stats: Stats = { skills: {}, bosses: {} };
  for (let at = 0; at < skills.length; at += 4) {
    stats.skills[rowOfCode(skills[at])] = {
      level: whole(skills[at + 1]),
      xp: whole(skills[at + 2]),
      rank: whole(skills[at + 3]),
    };
  }
  for (let at = 0; at < bosses.length; at += 3) {
    stats.bosses[rowOfCode(bosses[at])] = {
      kills: whole(bosses[at + 1]),
      rank: whole(bosses[at + 2]),
    };
  }
  return stats;
}

/** For each list of `stats`: its length, then a position and a value wherever it differs from `base`. */
export function flatDifferences(base: FlatStats, stats: FlatStats): FlatStats {
  const differences = (from: unknown[], to: unknown[]): unknown[] => [
    to.length,
    ...to.flatMap((value, at) => (value === from[at] ? [] : [at, value])),
  ];
  return [differences(base[0], stats[0]), differences(base[1], stats[1])];
}

export function withFlatDifferences(base: FlatStats, differences: FlatStats): FlatStats {
  const apply = (from: unknown[], [length, ...pairs]: unknown[]): unknown[] => {
    const to = from.slice(0, whole(length));
    for (let at = 0; at < pairs.length; at += 2) {
      const position = whole(pairs[at]);
      if (position > to.length) throw new Error("A difference lies past the end");
      to[position] = pairs[at + 1];
    }
    return to;
  };
  return [apply(base[0], differences[0]), apply(base[1], differences[1])];
}

function whole(value: unknown): number {
  if (!Number.isSafeInteger(value)) throw new Error("Not a whole number");
  return value as number;
}
