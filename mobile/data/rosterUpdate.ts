import { findExcess, findRenames, type Excess, type Joiner, type Rename } from "@rivalry/core/clan";
import type { Reading, TrackedPlayer } from "@rivalry/core/player";
import PQueue from "p-queue";

import { joinClan, leaveClan, trackedKeysOf, trackedOnlyThrough } from "./clans";
import { findByName } from "./players/addPlayer";
import { countMergeLosses, mergeInDraft, type Merge } from "./players/mergePlayers";
import { renameInDraft } from "./players/renamePlayer";
import type { Records } from "./storage/records";
import { transactAndSweep } from "./sweep";
import { lookUpName, type LookupFailure } from "./sync/lookUpName";
import { MAX_REQUESTS_AT_ONCE } from "./sync/queue";
import { saveReading } from "./sync/saveReading";
import { syncPlayers } from "./sync/syncPlayers";

const MAX_FAILURES = 5;

/** By name as it was listed. Null is a name that the hiscores do not know. */
export type JoinerReadings = ReadonlyMap<string, Reading | null>;

/** Reads names that are not tracked, and stores nothing. Gives the reason if any went unanswered. */
export async function lookUpJoiners(
  names: readonly string[],
  signal: AbortSignal,
  onAnswer: (name: string, reading: Reading | null) => void,
): Promise<LookupFailure | null> {
  const failures: LookupFailure[] = [];
  await new PQueue({ concurrency: MAX_REQUESTS_AT_ONCE }).addAll(
    names.map((name) => async () => {
      if (signal.aborted || failures.length >= MAX_FAILURES) return;
      const lookup = await lookUpName(name, signal);
      if (lookup.kind === "found") onAnswer(name, lookup);
      else if (lookup.kind === "notFound") onAnswer(name, null);
      else failures.push(lookup);
    }),
  );
  return failures.at(-1) ?? null;
}

/** A merge that would end a rivalry or a race is left to Edit name, which says what it removes. */
export function suggestRenames(
  records: Records,
  leavers: readonly TrackedPlayer[],
  names: readonly string[],
  readings: JoinerReadings,
): Rename[] {
  const joiners = names.flatMap((name): Joiner[] => {
    const [reading, tracked] = [readings.get(name), findByName(records, name)];
    if (reading) return [{ name, ...reading }];
    if (!tracked?.stats) return [];
    const { stats, lastSyncedAt, addedAt } = tracked;
    return [{ name, stats, readAt: lastSyncedAt ?? addedAt, trackedSince: addedAt }];
  });
  return findRenames(leavers, joiners).filter((rename) => {
    const merge = mergeFor(records, rename);
    return !merge || Object.values(countMergeLosses(records, merge)).every((count) => count === 0);
  });
}

export type RosterUpdate = {
  /** Neither list has those who are renamed. */
  joiners: readonly string[];
  leaverIds: readonly string[];
  renames: readonly Rename[];
  readings: JoinerReadings;
  /** Leavers who were tracked only through the clan go, with their history. */
  untrack: boolean;
};

/** Makes the whole change or, past a limit, none of it. */
export async function updateRoster(clanId: string, update: RosterUpdate): Promise<Excess | null> {
  const { joiners, leaverIds, renames, readings, untrack } = update;
  const result = await transactAndSweep(async (draft) => {
    const clan = draft.clans.get(clanId);
    if (!clan) return [];
    const memberCount = clan.memberIds.filter((id) => !leaverIds.includes(id)).length;
    const isKept = ({ stats }: TrackedPlayer): boolean => stats !== null && !untrack;
    const trackedKeys = trackedKeysOf(draft);
    for (const player of trackedOnlyThrough(clan, draft))
      if (leaverIds.includes(player.id) && !isKept(player)) trackedKeys.delete(player.nameKey);
    const excess = findExcess(joiners, { memberCount, trackedKeys });
    if (excess) return excess;

    leaveClan(draft, clan, leaverIds, isKept);
    const joinedIds = joinClan(draft, clan, joiners);
    for (const rename of renames) {
      const merge = mergeFor(draft, rename);
      if (merge) await mergeInDraft(draft, merge);
      else renameInDraft(draft, rename.leaver.id, rename.joiner.name);
    }
    for (const [name, reading] of readings) {
      const player = findByName(draft, name);
      if (player && reading && reading.readAt >= (player.lastSyncedAt ?? 0))
        saveReading(draft, player, reading);
    }
    return [...joinedIds, ...renames.map(({ leaver }) => leaver.id)];
  });
  if (!Array.isArray(result)) return result;
  void syncPlayers(result);
  return null;
}

/** Where the new name is tracked already, the rename joins the two histories. */
function mergeFor(records: Records, { leaver, joiner }: Rename): Merge | null {
  const current = findByName(records, joiner.name);
  return current ? { formerId: leaver.id, currentId: current.id, keptId: leaver.id } : null;
}
