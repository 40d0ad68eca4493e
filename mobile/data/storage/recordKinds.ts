import { clanSchema, type Clan } from "@rivalry/core/clan";
import {
  competitionSchema,
  mergeEntrants,
  mergeScores,
  recountResult,
  withScoreChanged,
  type Competition,
} from "@rivalry/core/competition";
import type { History, TimeWindow } from "@rivalry/core/history";
import type { TrackedPlayer } from "@rivalry/core/player";
import {
  afterDeletion,
  mergeRacers,
  raceSchema,
  withRacerName,
  type Race,
} from "@rivalry/core/race";
import { mergeRivalry, rivalrySchema, type Rivalry } from "@rivalry/core/rivalry";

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
    onMerge: mergeRivalry,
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
    onMerge: mergeRacers,
    onRename: withRacerName,
    onSnapshotsDeleted: (race, { span, histories }) =>
      afterDeletion(race, span, histories, Date.now()),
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
