import { clanSchema, type Clan } from "@rivalry/core/clan";
import {
  competitionSchema,
  mergeEntrants,
  mergeScores,
  recountResult,
  withScoreChanged,
  type Competition,
} from "@rivalry/core/competition";
import type { History, Series, TimeWindow } from "@rivalry/core/history";
import type { TrackedPlayer } from "@rivalry/core/player";
import { raceSchema, recountRace, type Race } from "@rivalry/core/race";
import { isBetween, rivalrySchema, type Rivalry } from "@rivalry/core/rivalry";

import type { Decode } from "./disk";

/** The records that refer to players, by the name that each kind is stored under. */
export type LinkedRecords = {
  rivalries: Rivalry;
  clans: Clan;
  races: Race;
  competitions: Competition;
};

/** A player's snapshots in `span` were deleted. `histories` has what is left, and their racers'. */
export type Deletion = {
  player: TrackedPlayer;
  span: TimeWindow;
  histories: ReadonlyMap<string, History>;
};

/** Each function gets a record that involves the player, and gives what it becomes. Null deletes it. */
export type RecordKind<Row> = {
  decode: Decode<Row>;
  playerIds: (row: Row) => readonly string[];
  onRemove: (row: Row, playerId: string) => Row | null;
  /** `follow` turns an id into the one that its player now has. */
  onMerge: (row: Row, follow: (id: string) => string, others: readonly Row[]) => Row | null;
  onRename?: (row: Row, player: TrackedPlayer) => Row;
  onSnapshotsDeleted?: (row: Row, deletion: Deletion) => Row | null;
};

/** Storage, launch, backups and every change to a player follow from this list. */
export const RECORD_KINDS: { [Kind in keyof LinkedRecords]: RecordKind<LinkedRecords[Kind]> } = {
  rivalries: {
    decode: rivalrySchema.parse,
    playerIds: ({ meId, rivalId }) => [meId, rivalId],
    onRemove: () => null,
    onMerge(rivalry, follow, others) {
      const [meId, rivalId] = [follow(rivalry.meId), follow(rivalry.rivalId)];
      const merged = { ...rivalry, meId, rivalId };
      const twin = others.find((one) => isBetween(merged, follow(one.meId), follow(one.rivalId)));
      // Of two rivalries with one player, a shared one is the one to keep.
      const isSpare = twin && (twin.remoteId !== null || rivalry.remoteId === null);
      return meId === rivalId || isSpare ? null : merged;
    },
    onSnapshotsDeleted: (rivalry) => ({ ...rivalry, seenLeaders: null }),
  },

  clans: {
    decode: clanSchema.parse,
    playerIds: (clan) => clan.memberIds,
    onRemove: (clan, id) => ({ ...clan, memberIds: clan.memberIds.filter((one) => one !== id) }),
    onMerge: (clan, follow) => ({ ...clan, memberIds: [...new Set(clan.memberIds.map(follow))] }),
  },

  races: {
    decode: raceSchema.parse,
    playerIds: (race) => race.playerIds,
    onRemove: () => null,
    onMerge(race, follow) {
      const [first, second] = [follow(race.playerIds[0]), follow(race.playerIds[1])];
      return first === second ? null : { ...race, playerIds: [first, second] };
    },
    onRename(race, { id, name }) {
      // A shared race keeps the names that the server knows.
      if (race.remoteId !== null) return race;
      const place = race.playerIds[0] === id ? 0 : 1;
      const participants: Race["participants"] = [...race.participants];
      const hasWon = race.winnerName === participants[place].playerName;
      participants[place] = { ...participants[place], playerName: name };
      return { ...race, participants, winnerName: hasWon ? name : race.winnerName };
    },
    onSnapshotsDeleted(race, { histories, span }) {
      const lastReadAt = Math.max(
        ...race.participants.map(({ readAt }) => readAt ?? race.endAt ?? 0),
      );
      if (race.remoteId !== null || span.to < race.createdAt || span.from > lastReadAt) return race;
      const seriesOf = (id: string): Series =>
        histories.get(id)?.series({ kind: "skill", key: race.skillKey }) ?? [];
      return recountRace(
        race,
        [seriesOf(race.playerIds[0]), seriesOf(race.playerIds[1])],
        Date.now(),
      );
    },
  },

  competitions: {
    decode: competitionSchema.parse,
    playerIds: ({ entrants, result }) =>
      (result?.scores ?? entrants).flatMap(({ playerId }) => playerId ?? []),
    onRemove: (competition, id) => ({
      ...withScoreChanged(competition, id, (score) => ({ ...score, playerId: null })),
      entrants: competition.entrants.filter(({ playerId }) => playerId !== id),
    }),
    onMerge: ({ entrants, result, ...rest }, follow) => ({
      ...rest,
      entrants: mergeEntrants(entrants, follow),
      result: result && { ...result, scores: mergeScores(result.scores, follow) },
    }),
    onRename: (competition, { id, name }) =>
      withScoreChanged(competition, id, (score) => ({ ...score, name })),
    onSnapshotsDeleted(competition, { player, histories }) {
      const history = histories.get(player.id);
      return history ? recountResult(competition, player.id, history) : competition;
    },
  },
};
