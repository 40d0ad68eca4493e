import { nameKeyOf } from "@rivalry/core/game";
import { MAX_TRACKED_PLAYERS, newPlayer, type TrackedPlayer } from "@rivalry/core/player";

import { currentDatabase } from "../database";
import type { Records } from "../storage/records";
import { useTracker } from "../store";
import { lookUpName, type Found, type LookupFailure } from "../sync/lookUpName";
import { saveReading } from "../sync/saveReading";
import { transact, type Draft } from "../transact";

export type Tracked = { kind: "added" | "alreadyTracked"; player: TrackedPlayer };
export type AddFailure = LookupFailure | { kind: "full" };

export function findByName(
  { players }: Pick<Records, "players">,
  name: string,
): TrackedPlayer | undefined {
  const nameKey = nameKeyOf(name);
  return [...players.values()].find((player) => player.nameKey === nameKey);
}

/** Looks a valid name up and tracks it. A name that is tracked already costs no request. */
export async function addPlayer(
  name: string,
  { asMe, signal }: { asMe?: boolean; signal?: AbortSignal } = {},
): Promise<Tracked | AddFailure> {
  const db = currentDatabase();
  const state = useTracker.getState();
  const isNew = findByName(state, name) === undefined;
  if (isNew && state.players.size >= MAX_TRACKED_PLAYERS) return { kind: "full" };

  const lookup = isNew ? await lookUpName(name, signal) : null;
  if (lookup && lookup.kind !== "found") return lookup;

  return transact((draft) => {
    const result = trackInDraft(draft, name, lookup);
    if (asMe && "player" in result) draft.settings.meId = result.player.id;
    return result;
  }, db);
}

/** Tracks a name in its own right, with its first reading if one is at hand. */
export function trackInDraft(
  draft: Draft,
  name: string,
  found: Found | null,
): Tracked | { kind: "full" } {
  const known = findByName(draft, name);
  if (known) return { kind: "alreadyTracked", player: trackInOwnRight(known) };
  if (draft.players.size >= MAX_TRACKED_PLAYERS) return { kind: "full" };

  const player = newPlayer(currentDatabase().deps.newId(), name, Date.now());
  draft.players.set(player.id, player);
  return { kind: "added", player: found ? saveReading(draft, player, found) : player };
}

/** Takes a player of a draft. */
export function trackInOwnRight(player: TrackedPlayer): TrackedPlayer {
  player.clanOnly = false;
  return player;
}

export function setAsMe(id: string): Promise<void> {
  return transact((draft) => {
    const player = draft.players.get(id);
    if (player) draft.settings.meId = trackInOwnRight(player).id;
  });
}
