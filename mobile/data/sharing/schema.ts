import { z } from "zod";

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
export const sharingSchema = z.object({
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
