import { RANGES } from "@rivalry/core/history";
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
  chartRange: z.enum(RANGES).default("7d"),
  backgroundSync: z.boolean().default(true),
});

/** What keeps the app polite to the hiscores across a restart. */
const paceSchema = z.object({
  /** Look-ups that had been sent, by player id, when this was last written. */
  sentAt: z.record(z.string(), z.int()).default({}),
  /** The wait that the hiscores last asked for. */
  pause: z.object({ from: z.int(), lengthMs: z.int() }).nullable().default(null),
});

const knownPartnershipSchema = z.object({
  /** The accepted challenge. */
  id: z.string(),
  /** The account that it belongs to. A phone can be signed in to several in turn. */
  userId: z.string(),
  /** Once this rivalry is gone, the partnership has to be ended on the server. */
  rivalryId: z.string(),
  /** Which of the rivalry's players is this account's. */
  mySide: z.enum(["me", "rival"]),
  myName: z.string(),
  partnerName: z.string(),
  since: z.int(),
});

const waitingLinkSchema = z.object({
  id: z.string(),
  url: z.string(),
  expiresAt: z.int(),
  /** Set where the link is accepted, but the phone has no room to track the players. */
  partnerName: z.string().nullable(),
});

/** What the phone knows of the server. The token is kept elsewhere, so no backup holds it. */
const sharingSchema = z.object({
  /** As the user left it. "signedIn" with no token means that the session has ended. */
  account: z.enum(["never", "signedIn", "signedOut"]).default("never"),
  partnerships: z.array(knownPartnershipSchema).default([]),
  waiting: z.array(waitingLinkSchema).default([]),
  /** Ended races that the server still lists, so that one deleted here is not copied again. */
  endedRaceIds: z.array(z.string()).default([]),
  /** The challenge that is open on the screen, and the name given for it. */
  invitation: z.object({ id: z.string(), name: z.string().nullable() }).nullable().default(null),
  /** The newest stored event that has been considered for upload. */
  feedCursor: z.object({ page: z.int(), eventId: z.string() }).nullable().default(null),
});

/** Values of which there is one, each stored under its name. Every field has a default. */
export const DOCUMENT_SCHEMAS = {
  settings: settingsSchema,
  pace: paceSchema,
  sharing: sharingSchema,
};

export type DocumentName = keyof typeof DOCUMENT_SCHEMAS;
export type Documents = { [Name in DocumentName]: z.infer<(typeof DOCUMENT_SCHEMAS)[Name]> };

export const DOCUMENT_NAMES = Object.keys(DOCUMENT_SCHEMAS) as DocumentName[];

export function defaultDocuments(): Documents {
  const entries = DOCUMENT_NAMES.map((name) => [name, DOCUMENT_SCHEMAS[name].parse({})]);
  return Object.fromEntries(entries) as Documents;
}
