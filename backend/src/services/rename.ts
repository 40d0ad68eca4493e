import type { Challenge } from "@rivalry/core/api";
import { nameKeyOf } from "@rivalry/core/game";

import { ApiError } from "../errors.ts";
import { asUser } from "./accounts.ts";
import { lockOwnChallenge } from "./challenges.ts";
import { challengeFor, partnerIn, partnersOf } from "./challengeViews.ts";
import type { Context } from "./context.ts";
import { updateOpenRaces } from "./races/rows.ts";
import { checkRateLimit } from "./rateLimits.ts";

/**
 * Renames the user's own player in a challenge and its open races. Stats under the new name must
 * still follow from the racer's last ones, so a rename to a stronger account wins nothing.
 */
export function renamePlayer(
  context: Context,
  userId: string,
  id: string,
  playerName: string,
): Promise<Challenge> {
  return asUser(context, userId, async (tx) => {
    const row = await lockOwnChallenge(tx, userId, id);
    if (row.endedAt !== null) throw new ApiError("partnershipEnded");
    const partner = partnerIn(userId, row);
    if (partner && nameKeyOf(partner.partnerName) === nameKeyOf(playerName)) {
      throw new ApiError("samePlayer");
    }
    await checkRateLimit(tx, ["writesPerUser", userId]);

    const name =
      row.challengerUserId === userId
        ? { challengerPlayerName: playerName }
        : { acceptedPlayerName: playerName };
    await tx.db.updateTable("challenges").set(name).where("id", "=", id).execute();
    await updateOpenRaces(tx, ["challengeId", id], (race, { creatorId }) => {
      race.participants[creatorId === userId ? 0 : 1].playerName = playerName;
      return race;
    });
    if (partner) await renameEvents(tx, userId, partner.myName, playerName);
    return challengeFor(tx, userId, { ...row, ...name });
  });
}

/** Shared events follow once no partner knows the player by the old name. */
async function renameEvents(
  tx: Context,
  userId: string,
  oldName: string,
  playerName: string,
): Promise<void> {
  const [oldKey, nameKey] = [nameKeyOf(oldName), nameKeyOf(playerName)];
  const partners = await partnersOf(tx, userId);
  if (partners.some(({ myName }) => nameKeyOf(myName) === oldKey)) return;

  await tx.db
    .updateTable("events")
    .set({ playerName, nameKey })
    .where("userId", "=", userId)
    .where("nameKey", "=", oldKey)
    .where(({ not, exists, selectFrom }) => {
      const duplicate = selectFrom("events as other")
        .select("other.id")
        .where("other.userId", "=", userId)
        .where("other.nameKey", "=", nameKey)
        .whereRef("other.type", "=", "events.type")
        .whereRef("other.skillKey", "=", "events.skillKey")
        .whereRef("other.value", "=", "events.value");
      return not(exists(duplicate));
    })
    .execute();
}
