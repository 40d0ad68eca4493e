import { newPlayer } from "@rivalry/core/player";
import { castDraft } from "immer";

import { storageKeys } from "@/constants/storageKeys";

import { keyNumbers, recoverFromArchive } from "./archive";
import type { Change, Disk } from "./disk";
import { readDocuments } from "./documents";
import { DamagedValueError } from "./errors";
import { removeFromDraft } from "./linkedRecords";
import {
  KIND_NAMES,
  changesBetween,
  decodeRecord,
  emptyRecords,
  encodeIndex,
  indexSchema,
  type Index,
  type KindName,
  type Records,
} from "./records";

/** A record that the index lists, and that is damaged or not there at all. */
type Loss = { kind: KindName; id: string; position: number; isMissing: boolean };

/** Reads what launch needs. Whatever is damaged is set aside, and the rest opens. */
export async function loadRecords(disk: Disk): Promise<Records> {
  const storedIndex = await disk.readOne(storageKeys.index, indexSchema.parse);
  const { ids, names, ...counts } = storedIndex ?? (await indexFromKeys(disk));
  const records = castDraft({ ...emptyRecords(), ...counts });
  const [documents, ...lossesByKind] = await Promise.all([
    readDocuments(disk),
    ...KIND_NAMES.map((kind) => readInto(records[kind], disk, kind, ids[kind] ?? [])),
  ]);
  Object.assign(records, documents);
  const losses = lossesByKind.flat();
  if (storedIndex && losses.length === 0) return records;

  const repairs: Change[] = [];
  for (const { kind, id, position, isMissing } of losses) {
    const name = kind === "players" ? names[position] : undefined;
    const found = name ? await recoverFromArchive(disk, newPlayer(id, name, Date.now())) : null;
    // On a full disk, a player is removed by deleting their history and record and nothing else.
    const wasRemoved = kind === "players" && isMissing && !found?.player.latest;
    if (isMissing && !wasRemoved) disk.onError(new DamagedValueError(kind, "It is missing"));
    if (wasRemoved) removeFromDraft(records, id);
    else if (found) records.players.set(id, found.player);
    repairs.push(...(found?.changes ?? []));
  }
  repairs.push(...changesBetween(emptyRecords(), records), [
    storageKeys.index,
    encodeIndex(records),
  ]);
  await disk.commit(repairs).catch(() => disk.applySoon(repairs));
  return records;
}

async function readInto(
  rows: Map<string, unknown>,
  disk: Disk,
  kind: KindName,
  ids: readonly string[],
): Promise<Loss[]> {
  const losses: Loss[] = [];
  const texts = await disk.readText(ids.map((id) => storageKeys.record(kind, id)));
  for (const [position, id] of ids.entries()) {
    const [key, text] = [storageKeys.record(kind, id), texts[position] ?? null];
    const row = await disk.decode(key, text, (json) => decodeRecord(kind, id, json));
    if (row) rows.set(id, row);
    else losses.push({ kind, id, position, isMissing: text === null });
  }
  return losses;
}

async function indexFromKeys(disk: Disk): Promise<Index> {
  const ids: Index["ids"] = {};
  for (const kind of KIND_NAMES) {
    const prefix = storageKeys.record(kind, "");
    ids[kind] = (await disk.keys(prefix)).map((key) => key.slice(prefix.length));
  }
  const lastPage = (await keyNumbers(disk, storageKeys.feedPage(""))).at(-1) ?? -1;
  return { ids, names: [], feedPages: lastPage + 1, removedPlayers: [] };
}
