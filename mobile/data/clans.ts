import { findExcess, type Clan, type Excess } from "@rivalry/core/clan";
import { entrantsAfter } from "@rivalry/core/competition";
import { nameKeyOf } from "@rivalry/core/game";
import { newPlayer, type TrackedPlayer } from "@rivalry/core/player";

import { currentDatabase } from "./database";
import { findByName } from "./players/addPlayer";
import { removeFromDraft } from "./storage/linkedRecords";
import type { Records } from "./storage/records";
import { transactAndSweep } from "./sweep";
import { priorityPlayerIds } from "./sync/priorities";
import { syncPlayers, type SyncOutcome } from "./sync/syncPlayers";
import { transact, type Draft } from "./transact";

export function membersOf(clan: Clan, players: Records["players"]): TrackedPlayer[] {
  return clan.memberIds.flatMap((id) => players.get(id) ?? []);
}

export function trackedOnlyThrough(clan: Clan, records: Records): TrackedPlayer[] {
  const others = [...records.clans.values()].filter(({ id }) => id !== clan.id);
  const keptIds = new Set([
    ...priorityPlayerIds(records),
    ...others.flatMap((one) => one.memberIds),
  ]);
  return membersOf(clan, records.players).filter(
    ({ id, clanOnly }) => clanOnly && !keptIds.has(id),
  );
}

export function trackedKeysOf({ players }: Pick<Records, "players">): Set<string> {
  return new Set([...players.values()].map(({ nameKey }) => nameKey));
}

/** `sync` is that of the new members, already under way. */
export type Joined = { clan: Clan; sync: Promise<SyncOutcome> };

/** Adds members to a clan, or to a new one of this name. Past a limit, it adds nobody. */
export async function addMembers(
  target: { id: string } | { name: string },
  names: readonly string[],
): Promise<Joined | Excess | null> {
  const { newId } = currentDatabase().deps;
  const result = await transact((draft) => {
    const clan =
      "id" in target
        ? draft.clans.get(target.id)
        : { id: newId(), name: target.name, memberIds: [], createdAt: Date.now() };
    if (!clan) return null;

    const seen = new Set(membersOf(clan, draft.players).map(({ nameKey }) => nameKey));
    const joiners = names.filter((name) => !seen.has(nameKeyOf(name)) && seen.add(nameKeyOf(name)));
    const memberCount = clan.memberIds.length;
    const excess = findExcess(joiners, { memberCount, trackedKeys: trackedKeysOf(draft) });
    if (excess) return excess;

    draft.clans.set(clan.id, clan);
    return { clan, joinedIds: joinClan(draft, clan, joiners) };
  });
  if (!result || "by" in result) return result;
  return { clan: result.clan, sync: syncPlayers(result.joinedIds) };
}

export function renameClan(id: string, name: string): Promise<void> {
  return transact((draft) => {
    const clan = draft.clans.get(id);
    if (clan) clan.name = name;
  });
}

/** The player keeps their history and stays tracked. A name that never had stats just goes. */
export function removeMember(clanId: string, playerId: string): Promise<void> {
  return transactAndSweep((draft) => {
    const clan = draft.clans.get(clanId);
    if (clan) leaveClan(draft, clan, [playerId], ({ stats }) => stats !== null);
  });
}

/** Undoes `removeMember`. `member` is the player as they were before it. */
export async function restoreMember(clanId: string, member: TrackedPlayer): Promise<void> {
  await addMembers({ id: clanId }, [member.name]);
  await transact((draft) => {
    const player = findByName(draft, member.name);
    if (player) player.clanOnly = member.clanOnly;
  });
}

export function deleteClan(id: string, { untrack }: { untrack: boolean }): Promise<void> {
  return transactAndSweep((draft) => {
    for (const competition of draft.competitions.values())
      if (competition.clanId === id) draft.competitions.delete(competition.id);
    const clan = draft.clans.get(id);
    if (clan) leaveClan(draft, clan, [...clan.memberIds], () => !untrack);
    draft.clans.delete(id);
  });
}

/** Takes names that are not members and that there is room for, and gives their players' ids. */
export function joinClan(draft: Draft, clan: Clan, names: readonly string[]): string[] {
  const tracked = new Map([...draft.players.values()].map((player) => [player.nameKey, player]));
  const anyMemberIds = new Set([...draft.clans.values()].flatMap(({ memberIds }) => memberIds));
  const joinedIds = names.map((name) => {
    const known = tracked.get(nameKeyOf(name));
    // Someone who is tracked and in no clan did not come with this one, and must not go with it.
    if (known && !anyMemberIds.has(known.id)) known.clanOnly = false;
    const player = known ?? newPlayer(currentDatabase().deps.newId(), name, Date.now(), true);
    draft.players.set(player.id, player);
    return player.id;
  });
  setMembers(draft, clan, [...clan.memberIds, ...joinedIds]);
  return joinedIds;
}

/**
 * Of the leavers who were tracked only through the clan, those who are kept are then tracked in their
 * own right, and the others go. Call it inside `transactAndSweep`.
 */
export function leaveClan(
  draft: Draft,
  clan: Clan,
  leaverIds: readonly string[],
  isKept: (player: TrackedPlayer) => boolean,
): void {
  const dependants = trackedOnlyThrough(clan, draft).filter(({ id }) => leaverIds.includes(id));
  const stayerIds = clan.memberIds.filter((id) => !leaverIds.includes(id));
  setMembers(draft, clan, stayerIds);
  for (const player of dependants) {
    if (isKept(player)) player.clanOnly = false;
    else removeFromDraft(draft, player.id);
  }
}

function setMembers(draft: Draft, clan: Clan, memberIds: string[]): void {
  clan.memberIds = memberIds;
  for (const competition of draft.competitions.values()) {
    if (competition.clanId === clan.id && !competition.result)
      competition.entrants = entrantsAfter(competition, memberIds, Date.now());
  }
}
