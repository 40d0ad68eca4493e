import { z } from "zod";

import {
  KNOWN_ACTIVITIES,
  KNOWN_BOSSES,
  KNOWN_SKILLS,
  MAX_SKILL_XP,
  OVERALL,
  POINTS_AND_RATINGS,
  UNRANKED,
  plainSpelling,
  type CountStat,
  type Stats,
} from "../game/index.ts";

/** A real reply has about 7,000 characters and 120 rows. */
export const MAX_REPLY_LENGTH = 100_000;
const MAX_ROWS = 400;
const MAX_LEVEL_VALUE = 20_000;

const figure = z
  .int()
  .min(UNRANKED)
  .max(MAX_SKILL_XP * MAX_ROWS);
const rowName = z
  .string()
  .max(64)
  .regex(/^[A-Za-z0-9]/);
const skillRow = z
  .object({ name: rowName, rank: figure, level: figure.max(MAX_LEVEL_VALUE), xp: figure })
  .refine((row) => row.name.toLowerCase() === OVERALL || row.xp <= MAX_SKILL_XP);

const countRow = z.object({ name: rowName, rank: figure, score: figure });

const replySchema = z.object({
  skills: z.array(skillRow).max(MAX_ROWS).refine(hasOverallAndMostSkills),
  activities: z.array(countRow).max(MAX_ROWS),
});

const isBoss = isListedIn(KNOWN_BOSSES);
const isActivity = isListedIn(KNOWN_ACTIVITIES);
const isLeftOut = isListedIn(POINTS_AND_RATINGS);

/** The reading in a reply's body, or null where the body is anything else, such as an outage page. */
export function readReply(body: string): Stats | null {
  const reply =
    body.length <= MAX_REPLY_LENGTH ? replySchema.safeParse(parseJson(body)).data : null;
  if (!reply) return null;

  // The service marks no row as a boss, but has always listed new non-bosses before the first one.
  const firstBoss = reply.activities.findIndex(isBoss);
  const bossRows = firstBoss === -1 ? [] : reply.activities.slice(firstBoss);
  return {
    skills: Object.fromEntries(
      reply.skills.map(({ name, level, xp, rank }) => [name.toLowerCase(), { level, xp, rank }]),
    ),
    bosses: byName(bossRows.filter((row) => !isActivity(row) && !isLeftOut(row))),
    activities: byName(reply.activities.filter(isActivity)),
  };
}

function hasOverallAndMostSkills(rows: readonly { name: string }[]): boolean {
  const keys = new Set(rows.map(({ name }) => name.toLowerCase()));
  const known = KNOWN_SKILLS.filter((key) => keys.has(key));
  return keys.has(OVERALL) && known.length >= KNOWN_SKILLS.length / 2;
}

function isListedIn(names: readonly string[]): (row: { name: string }) => boolean {
  const spellings = new Set(names.map(plainSpelling));
  return ({ name }) => spellings.has(plainSpelling(name));
}

function byName(rows: readonly z.infer<typeof countRow>[]): Record<string, CountStat> {
  return Object.fromEntries(rows.map(({ name, score, rank }) => [name, { count: score, rank }]));
}

function parseJson(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}
