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

const clanNameKey = (name: string): string =>
  name.normalize("NFKC").trim().replace(/\s+/g, " ").toLowerCase();

/** A rule for new names only: stored data may hold two clans of one name, and must still open. */
export function isClanNameTaken(name: string, clans: readonly Clan[], ownId?: string): boolean {
  return clans.some((clan) => clan.id !== ownId && clanNameKey(clan.name) === clanNameKey(name));
}
