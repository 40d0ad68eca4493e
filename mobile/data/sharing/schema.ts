import { z } from "zod";

const openChallengeSchema = z.object({
  id: z.string(),
  status: z.literal("open"),
  url: z.string(),
  expiresAt: z.int(),
  /** The challenger, with the name on which phone and server last agreed. */
  player: z.object({ id: z.string(), name: z.string() }).optional(),
});
export type OpenChallenge = z.infer<typeof openChallengeSchema>;

const acceptedChallengeSchema = z.object({
  id: z.string(),
  status: z.literal("accepted"),
  /** The account that it belongs to. A phone can be signed in to several in turn. */
  userId: z.string(),
  /** The names on which phone and server last agreed, which tells who has renamed a player since. */
  myName: z.string(),
  partnerName: z.string(),
  since: z.int(),
  /** Null while the phone has no room for the players. */
  rivalryId: z.string().nullable(),
  /** Which of the rivalry's players is this account's. */
  mySide: z.enum(["me", "rival"]),
});
export type AcceptedChallenge = z.infer<typeof acceptedChallengeSchema>;
export type StoredChallenge = OpenChallenge | AcceptedChallenge;

/** Something that a partner did, and that the user should hear of. */
const updateSchema = z.object({
  kind: z.enum(["accepted", "ended", "renamed", "newRace"]),
  name: z.string(),
  oldName: z.string().optional(),
});

/** What the phone knows of the server. The token is kept elsewhere, so no backup holds it. */
export const sharingSchema = z.object({
  /** As the user left it. "signedIn" with no token means that the session has ended. */
  account: z.enum(["never", "signedIn", "signedOut"]).default("never"),
  /** Every account that this phone has been signed in to. */
  userIds: z.array(z.string()).default([]),
  challenges: z
    .array(z.discriminatedUnion("status", [openChallengeSchema, acceptedChallengeSchema]))
    .default([]),
  /** Shared races that were deleted here, which the server may still list. */
  deletedRaceIds: z.array(z.string()).default([]),
  /** Stored, since they can arrive while the app is in the background. */
  unseenUpdates: z.array(updateSchema).default([]),
  /** The challenge that the user is about to accept, and the name typed for it. */
  pendingAccept: z.object({ id: z.string(), name: z.string().nullable() }).nullable().default(null),
  /** The newest stored event that has been considered for upload. */
  feedCursor: z.object({ page: z.int(), eventId: z.string() }).nullable().default(null),
});
export type Sharing = z.infer<typeof sharingSchema>;
