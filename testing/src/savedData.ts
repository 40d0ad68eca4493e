import { createHash } from "node:crypto";

import type { Competition } from "@rivalry/core/competition";
import type { EventDraft } from "@rivalry/core/feed";
import { nameKeyOf } from "@rivalry/core/game";
import type { Snapshot } from "@rivalry/core/history";
import { addSnapshot, newPlayer, type TrackedPlayer } from "@rivalry/core/player";
import type { Race } from "@rivalry/core/race";
import { judgeLeads, type Rivalry } from "@rivalry/core/rivalry";

import { ROOT_KEY, STORAGE_VERSION, spacePrefix, storageKeys } from "@/constants/storageKeys";
import { packArchive } from "@/data/storage/archive";
import type { Change } from "@/data/storage/disk";
import { PAGE_LENGTH, encodeFeedPages, type FeedPage } from "@/data/storage/feedPages";
import { changesBetween, emptyRecords } from "@/data/storage/records";
import type { Entry } from "@/lib/keyValueStore";

import type { HiscoresStandIn } from "./hiscores.ts";
import type { Reading } from "./histories.ts";

export type SavedPlayer = {
  name: string;
  /** Oldest first. As a function, it is made when needed and then let go, to spare memory. */
  history: readonly Reading[] | (() => readonly Reading[]);
  clanOnly?: boolean;
};

export type SavedData = {
  players: readonly SavedPlayer[];
  me?: string;
  rivalries?: readonly (readonly [me: string, rival: string])[];
  clans?: readonly { name: string; members: readonly string[] }[];
  competitions?: readonly Competition[];
  races?: readonly Race[];
  /** "earned" gives the events that the histories would have made. */
  events?: readonly EventDraft[] | "earned";
};

/** Ids follow from names, so that a test can open `/player/${idOf("Moss Otter")}`. */
export function idOf(...names: string[]): string {
  const hex = createHash("md5").update(names.map(nameKeyOf).join("|")).digest("hex");
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})/, "$1-$2-4$3-8$4-");
}

/** What a phone would have stored by now. The stand-in, if given, gets everyone's newest stats. */
export function savedEntries(data: SavedData, hiscores?: HiscoresStandIn): Entry[] {
  const changes: Change[] = [];
  const players = new Map<string, TrackedPlayer>();
  const events = data.events === "earned" ? [] : [...(data.events ?? [])];
  for (const saved of data.players) {
    const readings = typeof saved.history === "function" ? saved.history() : saved.history;
    const { player, snapshots } = playerWith(saved, readings);
    players.set(player.id, player);
    changes.push(...packArchive(player.id, snapshots.slice(0, -1)));
    if (data.events === "earned") events.push(...earnedEvents(player, snapshots));
    if (player.stats) hiscores?.set(player.name, player.stats);
  }

  const pages = new Map<number, FeedPage>();
  events
    .sort((one, other) => one.occurredAt - other.occurredAt)
    .forEach((event, i) => {
      if (i % PAGE_LENGTH === 0) pages.set(pages.size, { events: [], unknown: [] });
      pages.get(pages.size - 1)?.events.push({ ...event, id: idOf(`event ${i}`) });
    });
  const clans = (data.clans ?? []).map(({ name, members }) => ({
    id: idOf("clan", name),
    name,
    memberIds: members.map((member) => idOf(member)),
    createdAt: 0,
  }));
  const empty = emptyRecords();
  const byId = <Row extends { id: string }>(rows: readonly Row[]): Map<string, Row> =>
    new Map(rows.map((row) => [row.id, row]));
  const records = {
    ...empty,
    players,
    rivalries: byId((data.rivalries ?? []).map(([me, rival]) => rivalryOf(me, rival, players))),
    clans: byId(clans),
    competitions: byId(data.competitions ?? []),
    races: byId(data.races ?? []),
    settings: { ...empty.settings, meId: data.me ? idOf(data.me) : null },
    feedPages: pages.size,
  };
  return [
    [ROOT_KEY, JSON.stringify({ version: STORAGE_VERSION, space: 1, hasStaleSpace: false })],
    [spacePrefix(1) + storageKeys.version, String(STORAGE_VERSION)],
    ...[...changes, ...encodeFeedPages(pages), ...changesBetween(empty, records)].map(
      ([key, value]): Entry => [spacePrefix(1) + key, value ?? ""],
    ),
  ];
}

function playerWith(
  { name, clanOnly }: SavedPlayer,
  readings: readonly Reading[],
): { player: TrackedPlayer; snapshots: Snapshot[] } {
  const playerId = idOf(name);
  const snapshots = readings.map(
    ({ stats, takenAt, confirmedAt = takenAt, source = "auto" }, i): Snapshot => ({
      ...stats,
      id: idOf(name, String(i)),
      takenAt,
      confirmedAt,
      source,
      isBaseline: false,
    }),
  );
  const latest = snapshots.at(-1) ?? null;
  const syncedAt = latest?.confirmedAt ?? null;
  const player = {
    ...newPlayer(playerId, name, snapshots[0]?.takenAt ?? 0, clanOnly),
    latest,
    stats: readings.at(-1)?.stats ?? null,
    snapshotCount: snapshots.length,
    askedAt: syncedAt,
    lastSyncedAt: syncedAt,
    lastAttemptAt: syncedAt,
  };
  return { player, snapshots };
}

function earnedEvents({ id, name }: TrackedPlayer, snapshots: readonly Snapshot[]): EventDraft[] {
  let player = newPlayer(id, name, 0);
  return snapshots.flatMap((snapshot) => {
    const update = addSnapshot(player, snapshot);
    player = update.player;
    return update.events;
  });
}

function rivalryOf(
  me: string,
  rival: string,
  players: ReadonlyMap<string, TrackedPlayer>,
): Rivalry {
  const [meId, rivalId] = [idOf(me), idOf(rival)];
  const { leaders } = judgeLeads(
    {},
    players.get(meId)?.stats ?? null,
    players.get(rivalId)?.stats ?? null,
  );
  return {
    id: idOf(me, rival),
    meId,
    rivalId,
    createdAt: 0,
    origin: "manual",
    remoteId: null,
    leaders,
    seenLeaders: null,
  };
}
