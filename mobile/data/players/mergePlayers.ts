import type { TrackedPlayer } from "@rivalry/core/player";
import { isBetween } from "@rivalry/core/rivalry";

import { currentDatabase } from "../database";
import { packArchive, readSnapshots } from "../storage/archive";
import { useTracker } from "../store";
import { transactAndSweep } from "../sweep";
import { reportingFailure, type Draft } from "../transact";
import { renameRacer } from "./renamePlayer";

/**
 * Makes one player of someone tracked under both an old and a new name, and gives that player's id.
 * The id is new, so that the joined history is written beside the old two and not over either.
 */
export async function mergePlayers(oldId: string, newId: string): Promise<string | null> {
  const db = currentDatabase();
  const { players } = useTracker.getState();
  const [former, current] = [players.get(oldId), players.get(newId)];
  if (!former || !current?.latest) return null;

  const id = db.deps.newId();
  const older = await reportingFailure(db, async () => {
    const histories = await Promise.all(
      [former, current].map((player) => readSnapshots(db.disk, player)),
    );
    const snapshots = histories
      .flat()
      .filter((snapshot) => snapshot !== current.latest)
      .sort((one, other) => one.takenAt - other.takenAt);
    await db.writes.add(() => db.disk.apply(packArchive(id, snapshots)));
    return snapshots;
  });

  const isMerged = await transactAndSweep((draft) => {
    const [formerNow, currentNow] = [draft.players.get(oldId), draft.players.get(newId)];
    const isUpToDate =
      formerNow?.latest?.id === former.latest?.id && currentNow?.latest?.id === current.latest?.id;
    if (!formerNow || !currentNow?.latest || !isUpToDate) {
      draft.departed = [...draft.departed, { id, heirId: null }];
      return false;
    }
    replaceWith(draft, [oldId, newId], {
      ...currentNow,
      id,
      addedAt: Math.min(former.addedAt, current.addedAt),
      clanOnly: formerNow.clanOnly && currentNow.clanOnly,
      latest: { ...currentNow.latest, playerId: id },
      snapshotCount: older.length + 1,
    });
    return true;
  }, db);
  // A sync stored a snapshot while the histories were being joined, so join them again.
  return isMerged ? id : mergePlayers(oldId, newId);
}

function replaceWith(draft: Draft, ids: readonly string[], heir: TrackedPlayer): void {
  const inherit = (id: string): string => (ids.includes(id) ? heir.id : id);
  ids.forEach((id) => draft.players.delete(id));
  draft.players.set(heir.id, heir);
  draft.departed = [...draft.departed, ...ids.map((id) => ({ id, heirId: heir.id }))];
  if (ids.includes(draft.settings.meId ?? ""))
    draft.settings = { ...draft.settings, meId: heir.id };

  for (const clan of draft.clans.values()) {
    if (!clan.memberIds.some((id) => ids.includes(id))) continue;
    draft.clans.set(clan.id, { ...clan, memberIds: [...new Set(clan.memberIds.map(inherit))] });
  }

  for (const race of draft.races.values()) {
    const [first, second] = [inherit(race.playerIds[0]), inherit(race.playerIds[1])];
    if (first === second) draft.races.delete(race.id);
    else if (first === heir.id || second === heir.id)
      draft.races.set(race.id, { ...race, playerIds: [first, second] });
  }
  renameRacer(draft, heir);

  // Where both had a rivalry with one player, a shared one is the one to keep.
  const sharedFirst = [...draft.rivalries.values()]
    .filter(({ meId, rivalId }) => ids.includes(meId) || ids.includes(rivalId))
    .sort((one, other) => Number(other.remoteId !== null) - Number(one.remoteId !== null));
  for (const rivalry of sharedFirst) {
    const [meId, rivalId] = [inherit(rivalry.meId), inherit(rivalry.rivalId)];
    const isRepeat = [...draft.rivalries.values()].some((other) => isBetween(other, meId, rivalId));
    if (meId === rivalId || isRepeat) draft.rivalries.delete(rivalry.id);
    else draft.rivalries.set(rivalry.id, { ...rivalry, meId, rivalId });
  }
}
