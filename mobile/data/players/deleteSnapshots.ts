import { playerIdsOf, raceResultEvent } from "@rivalry/core/feed";
import type { Snapshot, TimeWindow } from "@rivalry/core/history";
import type { TrackedPlayer } from "@rivalry/core/player";
import { isRaceOpen } from "@rivalry/core/race";

import { currentDatabase } from "../database";
import { historyOf, readHistories } from "../history/historyCache";
import { readSnapshots } from "../storage/archive";
import { packChunk } from "../storage/chunk";
import { changeLinked } from "../storage/linkedRecords";
import { useTracker } from "../store";
import { MAX_READING_GAP_MS, judgeContests } from "../sync/judgeContests";
import { saveReading } from "../sync/saveReading";
import { transact, type Draft } from "../transact";
import { replaceHistory } from "./replaceHistory";

/** Everything then reads as if the snapshot had never been taken. */
export async function deleteSnapshot(playerId: string, snapshotId: string): Promise<void> {
  const db = currentDatabase();
  await transact(async (draft) => {
    const player = useTracker.getState().players.get(playerId);
    const snapshots = player ? await readSnapshots(db.disk, player) : [];
    const position = snapshots.findIndex(({ id }) => id === snapshotId);
    const [deleted] = position === -1 ? [] : snapshots.splice(position, 1);
    if (!player || !deleted) return;

    const span = { from: deleted.takenAt, to: deleted.confirmedAt };
    await keepOnly(draft, player, snapshots, span);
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
export async function keepOnly(
  draft: Draft,
  before: TrackedPlayer,
  snapshots: readonly Snapshot[],
  span: TimeWindow,
): Promise<void> {
  const held = snapshots.length > 0 ? before.held : null;
  const player = await replaceHistory(draft, { ...before, held }, snapshots);
  const { players, races } = useTracker.getState();
  const ownRaces = [...races.values()].filter(({ playerIds }) => playerIds.includes(player.id));
  const racers = [...players.values()].filter(
    ({ id }) => id !== player.id && ownRaces.some(({ playerIds }) => playerIds.includes(id)),
  );
  const histories = new Map(await readHistories(racers, -Infinity));
  histories.set(player.id, historyOf([packChunk(snapshots)], null));
  changeLinked(draft, [player.id], (kind, row) =>
    kind.onSnapshotsDeleted?.(row, { player, span, histories }),
  );

  // A lead that the deleted reading took was never lost, so its return goes as well.
  const takenLeads = new Set<string>();
  const lastMadeAt = span.from === -Infinity ? span.to : span.from + MAX_READING_GAP_MS;
  const nextAt = snapshots.find(({ takenAt }) => takenAt > span.to)?.takenAt ?? -Infinity;
  await draft.feed.edit([player.id], (event) => {
    if (!playerIdsOf(event).includes(player.id)) return event;
    const isMade = event.occurredAt >= span.from && event.occurredAt <= lastMadeAt;
    if (event.type === "raceResult") {
      const race = draft.races.get(event.raceId);
      if (race ? isRaceOpen(race) : isMade) return null;
      return race?.remoteId === null && race.calledOff === null
        ? { ...event, ...raceResultEvent(race, Date.now()) }
        : event;
    }
    if (event.type !== "leadChange") return event;

    const lead = `${event.rivalryId} ${event.skillKey}`;
    if (isMade) takenLeads.add(lead);
    const isReturn = takenLeads.has(lead) && event.occurredAt <= nextAt + MAX_READING_GAP_MS;
    return isMade || isReturn ? null : event;
  });
  for (const { id } of ownRaces.filter(isRaceOpen)) {
    const race = draft.races.get(id);
    if (race && !isRaceOpen(race)) draft.events.push(raceResultEvent(race, Date.now()));
  }
}
