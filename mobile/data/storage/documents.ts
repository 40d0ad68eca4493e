import { z } from "zod";

const settingsSchema = z.object({
  meId: z.string().nullable().default(null),
  notify: z
    .object({
      levelUp: z.boolean(),
      milestone: z.boolean(),
      raceResult: z.boolean(),
      leadChange: z.boolean(),
    })
    .default({ levelUp: true, milestone: true, raceResult: true, leadChange: true }),
  backgroundSync: z.boolean().default(true),
});

/** What keeps the app polite to the hiscores across a restart. */
const paceSchema = z.object({
  /** Look-ups that had been sent, by player id, when this was last written. */
  sentAt: z.record(z.string(), z.int()).default({}),
  /** The wait that the hiscores last asked for. */
  pause: z.object({ from: z.int(), lengthMs: z.int() }).nullable().default(null),
});

/** Values of which there is one, each stored under its name. Every field has a default. */
export const DOCUMENT_SCHEMAS = { settings: settingsSchema, pace: paceSchema };

export type DocumentName = keyof typeof DOCUMENT_SCHEMAS;
export type Documents = { [Name in DocumentName]: z.infer<(typeof DOCUMENT_SCHEMAS)[Name]> };

export const DOCUMENT_NAMES = Object.keys(DOCUMENT_SCHEMAS) as DocumentName[];

export function defaultDocuments(): Documents {
  const entries = DOCUMENT_NAMES.map((name) => [name, DOCUMENT_SCHEMAS[name].parse({})]);
  return Object.fromEntries(entries) as Documents;
}
