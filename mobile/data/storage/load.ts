import { newPlayer, type TrackedPlayer } from "@rivalry/core/player";

import { storageKeys } from "@/constants/storageKeys";

import { keyNumbers, withArchivedLatest } from "./archive";
import type { Change, Disk } from "./disk";
import { DOCUMENT_NAMES, DOCUMENT_SCHEMAS, defaultDocuments, type Documents } from "./documents";
import { lookupNoteSchema, withLookupNote } from "./lookupNote";
import { playerChanges } from "./playerRecord";
import {
  TABLE_DECODERS,
  encodeIndex,
  indexSchema,
  type Index,
  type Records,
  type Rows,
  type TableName,
} from "./records";

/** Reads what launch needs. Whatever is damaged is set aside, and the rest opens. */
export async function loadRecords(disk: Disk, onLoss: () => void): Promise<Records> {
  await disk.recover();
  const storedIndex = await disk.readOne(storageKeys.index, (json) => indexSchema.parse(json));
  const index = storedIndex ?? (await indexFromKeys(disk));
  const playerIds = index.players.map(([id]) => id);
  const [documents, readPlayers, notes, rivalries, clans, races] = await Promise.all([
    readDocuments(disk),
    readTable(disk, "players", playerIds),
    disk.read(playerIds.map(storageKeys.lookupNote), (json) => lookupNoteSchema.parse(json)),
    readTable(disk, "rivalries", index.rivalries),
    readTable(disk, "clans", index.clans),
    readTable(disk, "races", index.races),
  ]);

  const repairs: Change[] = [];
  const players = new Map<string, TrackedPlayer>();
  for (const [position, [id, name]] of index.players.entries()) {
    const note = notes[position];
    let player = readPlayers.get(id);
    if (player && note) player = withLookupNote(player, note);
    if (!player && name !== "") {
      player = await withArchivedLatest(disk, newPlayer(id, name, Date.now()));
      repairs.push(...playerChanges(undefined, player), [storageKeys.lookupNote(id), null]);
    }
    if (player) players.set(id, withSentStamp(player, documents.pace.sentAt[id]));
  }

  const { feedPages, departed } = index;
  const records = { ...documents, players, rivalries, clans, races, feedPages, departed };
  const listed =
    playerIds.length + index.rivalries.length + index.clans.length + index.races.length;
  const hasLoss = readPlayers.size + rivalries.size + clans.size + races.size < listed;
  if (hasLoss) onLoss();
  if (hasLoss || !storedIndex) {
    // The same repair is made again at the next launch if it cannot be saved now.
    await disk
      .commit([...repairs, [storageKeys.index, encodeIndex(records)]])
      .catch(() => undefined);
  }
  return records;
}

/** A look-up that was cut short by the app closing still counts as an attempt. */
function withSentStamp(player: TrackedPlayer, sentAt: number | undefined): TrackedPlayer {
  const wasCutShort = sentAt !== undefined && sentAt > (player.lastAttemptAt ?? -Infinity);
  return wasCutShort && sentAt <= Date.now() ? { ...player, lastAttemptAt: sentAt } : player;
}

async function readTable<Name extends TableName>(
  disk: Disk,
  table: Name,
  ids: readonly string[],
): Promise<Map<string, Rows[Name]>> {
  const keys = ids.map((id) => storageKeys.record(table, id));
  const rows = await disk.read(keys, TABLE_DECODERS[table]);
  return new Map(
    rows.flatMap((row, i) => (row && row.id === ids[i] ? [[row.id, row] as const] : [])),
  );
}

async function readDocuments(disk: Disk): Promise<Documents> {
  const texts = await disk.readText(DOCUMENT_NAMES);
  const documents = defaultDocuments();
  for (const [i, name] of DOCUMENT_NAMES.entries()) {
    const stored = await disk.decode(name, texts[i] ?? null, (json) =>
      DOCUMENT_SCHEMAS[name].parse(json),
    );
    if (stored) Object.assign(documents, { [name]: stored });
  }
  return documents;
}

async function indexFromKeys(disk: Disk): Promise<Index> {
  const keys = await disk.keys();
  const idsIn = (table: TableName): string[] => {
    const prefix = storageKeys.record(table, "");
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  };
  return {
    players: idsIn("players").map((id) => [id, ""]),
    rivalries: idsIn("rivalries"),
    clans: idsIn("clans"),
    races: idsIn("races"),
    feedPages: (keyNumbers(keys, storageKeys.feed("")).at(-1) ?? -1) + 1,
    departed: [],
  };
}
