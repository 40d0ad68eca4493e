import { readFileSync, readdirSync } from "node:fs";
import { join } from "node:path";

import {
  KNOWN_BOSSES,
  KNOWN_SKILLS,
  combatOf,
  countMaxedSkills,
  totalLevel,
  totalXp,
  virtualLevelForXp,
  xpForLevel,
  type Stats,
} from "@rivalry/core/game";
import { readReply } from "@rivalry/core/hiscores";
import { clanTotals } from "@rivalry/core/leaderboard";
import { compareStats } from "@rivalry/core/rivalry";
import { buildStats } from "@rivalry/testing/stats";

import { check } from "./tally.ts";

/** Total level, total XP, combat, whether combat is a lower bound, and 99s, worked out separately. */
const REPLY_FIGURES = {
  "2026-11_maxed": [2_376, 2_657_416_377, 126, false, 24],
  "2026-11_untrained-skills": [1_437, 512_646_265, 123, false, 10],
  "2026-08_high": [2_274, 453_846_899, 125, false, 14],
  "2026-02_fresh_1": [411, 915_327, 24, false, 0],
  "2025-11_hidden-skills_rebuilt": [1_488, 18_830_258, 68, true, 0],
};

const readText = (...path: string[]): string => readFileSync(join(...path), "utf8");

export function checkReplies(folder: string): void {
  for (const file of readdirSync(join(folder, "replies"))) {
    const isReading = readReply(readText(folder, "replies", file)) !== null;
    check(`${file} is ${isReading ? "a" : "no"} reading`, isReading, file.endsWith(".json"));
  }

  const read = (name: string): Stats | null =>
    readReply(readText(folder, "replies", `${name}.json`));
  for (const [name, expected] of Object.entries(REPLY_FIGURES)) {
    const stats = read(name);
    const figures = stats && [
      totalLevel(stats),
      totalXp(stats),
      ...Object.values(combatOf(stats)),
      countMaxedSkills(stats),
    ];
    check(`figures of ${name}`, figures, expected);
  }

  const { level, xp } = clanTotals(
    Object.keys(REPLY_FIGURES).map((name) => ({ stats: read(name) })),
  );
  check("the five as a clan", [level, xp], [7_986, 3_643_655_126]);

  const { skills, skillTally, bossTally, overall } = compareStats(
    read("2026-08_high"),
    read("2026-11_untrained-skills"),
  );
  check(
    "a rivalry of two of them",
    [
      skillTally.winning,
      skillTally.total,
      skillTally.losing,
      skills[0]?.gap,
      bossTally.winning,
      bossTally.losing,
      overall.gap,
    ],
    [18, 24, 6, 6_712_047, 64, 2, -58_799_366],
  );

  const newest = read("2026-11_maxed");
  check("the catalogue of skills", Object.keys(newest?.skills ?? {}).slice(1), KNOWN_SKILLS);
  check("the catalogue of bosses", Object.keys(newest?.bosses ?? {}), KNOWN_BOSSES);
}

type Oracles = {
  xpForLevel: { table: Record<string, number> };
  levelForXp: { xp: number; virtualLevel: number }[];
  combat: ({ combat: number } & Record<string, number>)[];
};

export function checkOracles(folder: string): void {
  const {
    xpForLevel: { table },
    levelForXp,
    combat,
  } = JSON.parse(readText(folder, "oracles.json")) as Oracles;
  check(
    "other tools' XP table",
    Object.keys(table).map(Number).map(xpForLevel),
    Object.values(table),
  );
  check(
    "other tools' levels",
    levelForXp.map(({ xp }) => virtualLevelForXp(xp)),
    levelForXp.map((row) => row.virtualLevel),
  );
  check(
    "other tools' combat levels",
    combat.map((levels) => combatOf(buildStats({ levels })).level),
    combat.map((row) => row.combat),
  );
}
