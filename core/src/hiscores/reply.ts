import { z } from "zod";

import {
  KNOWN_BOSSES,
  MAX_SKILL_XP,
  OTHER_ACTIVITIES,
  OVERALL,
  UNRANKED,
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

const replySchema = z.object({
  skills: z
    .array(skillRow)
    .min(2)
    .max(MAX_ROWS)
    .refine((rows) => rows.some((row) => row.name.toLowerCase() === OVERALL)),
  activities: z.array(z.object({ name: rowName, rank: figure, score: figure })).max(MAX_ROWS),
});

const knownBosses = new Set(KNOWN_BOSSES);
const otherActivities = new Set(OTHER_ACTIVITIES);

/** The reading in a reply's body, or null where the body is anything else, such as an outage page. */
export function readReply(body: string): Stats | null {
  const reply =
    body.length <= MAX_REPLY_LENGTH ? replySchema.safeParse(parseJson(body)).data : null;
  if (!reply) return null;

  // The service marks no row as a boss, but has always listed new non-bosses before the first one.
  const firstBoss = reply.activities.findIndex((row) => knownBosses.has(row.name));
  const bossRows = firstBoss === -1 ? [] : reply.activities.slice(firstBoss);
  return {
    skills: Object.fromEntries(
      reply.skills.map(({ name, level, xp, rank }) => [name.toLowerCase(), { level, xp, rank }]),
    ),
    bosses: Object.fromEntries(
      bossRows
        .filter((row) => !otherActivities.has(row.name))
        .map(({ name, score, rank }) => [name, { kills: score, rank }]),
    ),
  };
}

function parseJson(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}
