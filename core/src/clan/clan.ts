import { z } from "zod";

export const MAX_CLAN_MEMBERS = 100;
export const MAX_CLAN_NAME_LENGTH = 40;

export const clanNameSchema = z.string().trim().min(1).max(MAX_CLAN_NAME_LENGTH);

export const clanSchema = z.object({
  id: z.string(),
  name: clanNameSchema,
  memberIds: z.array(z.string()).max(MAX_CLAN_MEMBERS),
  createdAt: z.int(),
});
export type Clan = z.infer<typeof clanSchema>;
