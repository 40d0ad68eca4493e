import { MAX_SKILL_XP } from "@rivalry/core/game";
import { lastRealValue, type TrackedPlayer } from "@rivalry/core/player";
import {
  MAX_OPEN_RACES,
  MAX_TARGET_XP,
  isRaceOpen,
  passesXpCap,
  scheduleRace,
  type Race,
  type RaceTerms,
} from "@rivalry/core/race";

import { isAnotherAccountsRace } from "./sharing/selectors";
import type { Records } from "./storage/records";
import { useTracker } from "./store";
import { syncPlayers } from "./sync/syncPlayers";
import { transact } from "./transact";

export type RaceRefusal =
  { kind: "rivalryGone" } | { kind: "tooMany" } | { kind: "pastCap"; name: string; roomXp: number };

/** Null where the rivalry's players can have this race. */
export async function checkRace(rivalryId: string, terms: RaceTerms): Promise<RaceRefusal | null> {
  const findCapped = (targetXp: number): TrackedPlayer[] =>
    racersOf(useTracker.getState(), rivalryId).filter((racer) =>
      passesXpCap(targetXp, xpOf(racer, terms)),
    );

  // Near the cap, saved XP may be too old to tell whether the target can still be reached.
  const nearIds = findCapped(terms.targetXp + MAX_TARGET_XP).map(({ id }) => id);
  if (nearIds.length > 0) await syncPlayers(nearIds, { urgent: true });
  const [capped] = findCapped(terms.targetXp);
  if (capped) {
    return { kind: "pastCap", name: capped.name, roomXp: MAX_SKILL_XP - xpOf(capped, terms) };
  }
  const races = [...useTracker.getState().races.values()];
  const openCount = races.filter((race) => race.isMine && isRaceOpen(race)).length;
  return openCount >= MAX_OPEN_RACES ? { kind: "tooMany" } : null;
}

/** Schedules a race that this phone judges, and has both players read so that it can start. */
export async function createLocalRace(
  id: string,
  rivalryId: string,
  terms: RaceTerms,
): Promise<RaceRefusal | null> {
  const playerIds = await transact((draft) => {
    const [first, second] = racersOf(draft, rivalryId);
    if (!first || !second) return null;
    const race: Race = {
      ...scheduleRace(terms, [first.name, second.name]),
      id,
      createdAt: Date.now(),
      playerIds: [first.id, second.id],
      remoteId: null,
      isMine: true,
    };
    if (!draft.races.has(id)) draft.races.set(id, race);
    return race.playerIds;
  });
  if (!playerIds) return { kind: "rivalryGone" };
  void syncPlayers(playerIds, { urgent: true, asked: true, again: true });
  return null;
}

/** An open shared race belongs to both parties. */
export function canDeleteRace(records: Records, race: Race): boolean {
  return race.remoteId === null || !isRaceOpen(race) || isAnotherAccountsRace(records, race);
}

export function deleteRace(id: string): Promise<void> {
  return transact((draft) => {
    const race = draft.races.get(id);
    if (!race || !canDeleteRace(draft, race)) return;
    if (race.remoteId !== null) draft.sharing.deletedRaceIds.push(race.remoteId);
    draft.races.delete(id);
  });
}

function racersOf({ rivalries, players }: Records, rivalryId: string): TrackedPlayer[] {
  const rivalry = rivalries.get(rivalryId);
  return rivalry ? [rivalry.meId, rivalry.rivalId].flatMap((id) => players.get(id) ?? []) : [];
}

function xpOf(player: TrackedPlayer, { skillKey }: RaceTerms): number {
  return lastRealValue(player, skillKey)?.xp ?? 0;
}
