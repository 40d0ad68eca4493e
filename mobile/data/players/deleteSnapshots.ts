import { raceResultEvent } from "@rivalry/core/feed";
import type { TimeWindow } from "@rivalry/core/history";
import { undoVerdicts, withoutSnapshot, type PlayerHistory } from "@rivalry/core/player";
import { isRaceOpen } from "@rivalry/core/race";

import { currentDatabase } from "../database";
import { historyOf, readHistories } from "../history/historyCache";
import { readSnapshots } from "../storage/archive";
import { packChunk } from "../storage/chunk";
import { changeLinked } from "../storage/linkedRecords";
import { useTracker } from "../store";
import { judgeContests } from "../sync/judgeContests";
import { saveReading } from "../sync/saveReading";
import { transact, type Draft } from "../transact";
import { replaceHistory } from "./replaceHistory";

/** Everything then reads as if the snapshot had never been taken. */
export async function deleteSnapshot(playerId: string, snapshotId: string): Promise<void> {
  const db = currentDatabase();
  await transact(async (draft) => {
    const player = useTracker.getState().players.get(playerId);
    const snapshots = player ? await readSnapshots(db.disk, player) : [];
    const deleted = snapshots.find(({ id }) => id === snapshotId);
    if (!player || !deleted) return;

    const span = { from: deleted.takenAt, to: deleted.confirmedAt };
    await keepOnly(draft, withoutSnapshot({ player, snapshots }, deleted), span);
  }, db);
  // A reading may have been held only because it did not follow from the deleted one.
  await transact((draft) => {
    const player = draft.players.get(playerId);
    if (!player?.held) return;
    const { lastAttemptAt, syncState } = player;
    const saved = saveReading(draft, player, player.held, { triedMainTable: false });
    Object.assign(saved, { lastAttemptAt, syncState });
  }, db);
  await judgeContests(db);
}

/** Leaves a player with these snapshots. `span` covers the deleted ones, and all that came of them goes. */
export async function keepOnly(draft: Draft, kept: PlayerHistory, span: TimeWindow): Promise<void> {
  const playerId = kept.player.id;
  await replaceHistory(draft, kept);
  const { players, races } = useTracker.getState();
  const ownRaces = [...races.values()].filter(({ playerIds }) => playerIds.includes(playerId));
  const racers = [...players.values()].filter(
    ({ id }) => id !== playerId && ownRaces.some(({ playerIds }) => playerIds.includes(id)),
  );
  const histories = new Map(await readHistories(racers, -Infinity));
  histories.set(playerId, historyOf([packChunk(kept.snapshots)], null));
  changeLinked(draft, [playerId], (kind, row) =>
    kind.onSnapshotsDeleted?.(row, { player: kept.player, span, histories }),
  );

  await draft.feed.edit([playerId], undoVerdicts(kept, span, draft.races, Date.now()));
  for (const { id } of ownRaces.filter(isRaceOpen)) {
    const race = draft.races.get(id);
    if (race && !isRaceOpen(race)) draft.events.push(raceResultEvent(race, Date.now()));
  }
}
