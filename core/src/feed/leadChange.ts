import { z } from "zod";

/** The player is the new leader. */
export const leadChangeSchema = z.object({
  type: z.literal("leadChange"),
  rivalryId: z.string(),
  playerId: z.string(),
  playerName: z.string(),
  opponent: z.object({ id: z.string(), name: z.string() }),
  skillKey: z.string(),
  leadXp: z.int(),
});
