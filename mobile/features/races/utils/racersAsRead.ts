import type { TrackedPlayer } from "@rivalry/core/player";
import type { Race } from "@rivalry/core/race";

/** A shared race's figures come from the server or the phone, whichever read the racer last. */
export function racersAsRead(
  race: Race,
  players: ReadonlyMap<string, TrackedPlayer>,
): (TrackedPlayer | undefined)[] {
  return race.playerIds.map((id, place) => {
    const player = players.get(id);
    const readAt = (race.remoteId && race.participants[place]?.readAt) || 0;
    return player && readAt > (player.lastSyncedAt ?? 0)
      ? { ...player, lastSyncedAt: readAt }
      : player;
  });
}
