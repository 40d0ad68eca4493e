import { findExcess, type Clan, type Excess } from "@rivalry/core/clan";
import { nameKeyOf } from "@rivalry/core/game";
import { newPlayer, type TrackedPlayer } from "@rivalry/core/player";

import { removeFromDraft } from "./storage/linkedRecords";
import { currentDatabase } from "./database";
import type { Records } from "./storage/records";
import { transactAndSweep } from "./sweep";
import { syncPlayers, type SyncOutcome } from "./sync/syncPlayers";
import { transact } from "./transact";

export function membersOf(clan: Clan, players: Records["players"]): TrackedPlayer[] {
  return clan.memberIds.flatMap((id) => players.get(id) ?? []);
}

export type Joined = {
  clan: Clan;
  /** The sync of the new members, already under way. */ sync: Promise<SyncOutcome>;
};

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

    const tracked = new Map(
      [...draft.players.values()].map((player) => [player.nameKey, player.id]),
    );
    const newcomers = [...new Map(names.map((name) => [nameKeyOf(name), name]))].filter(
      ([key]) => !clan.memberIds.includes(tracked.get(key) ?? ""),
    );
    const excess = findExcess(
      newcomers.map(([, name]) => name),
      clan.memberIds.length,
      new Set(tracked.keys()),
    );
    if (excess) return excess;

    const joinedIds = newcomers.map(([key, name]) => {
      const id = tracked.get(key) ?? newId();
      if (!tracked.has(key)) draft.players.set(id, newPlayer(id, name, Date.now(), true));
      return id;
    });
    const grown = { ...clan, memberIds: [...clan.memberIds, ...joinedIds] };
    draft.clans.set(clan.id, grown);
    return { clan: grown, joinedIds };
  });
  if (!result || "by" in result) return result;

  const { clan, joinedIds } = result;
  return { clan, sync: syncPlayers(joinedIds) };
}

export function renameClan(id: string, name: string): Promise<void> {
  return transact((draft) => {
    const clan = draft.clans.get(id);
    if (clan) draft.clans.set(id, { ...clan, name });
  });
}

/** The player keeps their history and stays tracked. A name that never had stats just goes. */
export function removeMember(clanId: string, playerId: string): Promise<void> {
  return transactAndSweep((draft) => {
    const clan = draft.clans.get(clanId);
    if (!clan) return;
    const isEmpty = trackedOnlyThrough(clan, draft).some(
      ({ id, stats }) => id === playerId && !stats,
    );
    draft.clans.set(clanId, { ...clan, memberIds: clan.memberIds.filter((id) => id !== playerId) });
    if (isEmpty) removeFromDraft(draft, playerId);
  });
}

export function deleteClan(id: string, { untrack }: { untrack: boolean }): Promise<void> {
  return transactAndSweep((draft) => {
    const clan = draft.clans.get(id);
    const leavers = clan && untrack ? trackedOnlyThrough(clan, draft) : [];
    draft.clans.delete(id);
    leavers.forEach((player) => removeFromDraft(draft, player.id));
  });
}

export function trackedOnlyThrough(
  clan: Clan,
  { players, clans }: Pick<Records, "players" | "clans">,
): TrackedPlayer[] {
  const elsewhere = new Set(
    [...clans.values()].flatMap((other) => (other.id === clan.id ? [] : other.memberIds)),
  );
  return membersOf(clan, players).filter((player) => player.clanOnly && !elsewhere.has(player.id));
}
