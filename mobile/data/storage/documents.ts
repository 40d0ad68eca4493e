import { RANGES } from "@rivalry/core/history";
import { z } from "zod";

import { sharingSchema } from "../sharing/schema";
import type { Disk } from "./disk";

const settingsSchema = z.object({
  meId: z.string().nullable().default(null),
  /** The types of event that raise no notification. */
  mutedTypes: z.array(z.string()).default([]),
  chartRange: z.enum(RANGES).default("7d"),
  backgroundSync: z.boolean().default(true),
});

/** What a sync needs in order to go on after a restart. */
const syncSchema = z.object({
  /** Players whom a sync has yet to get an answer for. */
  unreadIds: z.array(z.string()).default([]),
  /** A back-off from the hiscores. It is required where they named its length. */
  pause: z
    .object({ from: z.int(), lengthMs: z.int(), isRequired: z.boolean() })
    .nullable()
    .default(null),
});

/** Values of which there is one, each stored under its name. Every field has a default. */
export const DOCUMENT_SCHEMAS = {
  settings: settingsSchema,
  sync: syncSchema,
  sharing: sharingSchema,
};

export type DocumentName = keyof typeof DOCUMENT_SCHEMAS;
export type Documents = { [Name in DocumentName]: z.infer<(typeof DOCUMENT_SCHEMAS)[Name]> };

export const DOCUMENT_NAMES = Object.keys(DOCUMENT_SCHEMAS) as DocumentName[];

export function defaultDocuments(): Documents {
  const entries = DOCUMENT_NAMES.map((name) => [name, DOCUMENT_SCHEMAS[name].parse({})]);
  return Object.fromEntries(entries) as Documents;
}

/** A damaged field takes its default, and the others stay. */
export async function readDocuments(disk: Disk): Promise<Documents> {
  const documents = defaultDocuments();
  const read = (name: DocumentName): Promise<unknown> =>
    disk.readOne(name, (json) => {
      const schema: z.ZodObject = DOCUMENT_SCHEMAS[name];
      for (const [field, value] of Object.entries(json ?? {})) {
        const valid = schema.safeParse({ [field]: value }).data?.[field];
        if (valid !== undefined) Object.assign(documents[name], { [field]: valid });
      }
      return schema.parse(json);
    });
  await Promise.all(DOCUMENT_NAMES.map(read));
  return documents;
}
