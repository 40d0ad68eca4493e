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

import { currentDatabase } from "./database";
import type { Records } from "./storage/records";
import { useTracker } from "./store";
import { syncPlayers } from "./sync/syncPlayers";
import { transact, type Draft } from "./transact";

export type RaceRefusal =
  { kind: "rivalryGone" } | { kind: "tooMany" } | { kind: "pastCap"; name: string; roomXp: number };

type Creation = { kind: "created"; race: Race } | RaceRefusal;

/** Schedules a race between a rivalry's players, and looks both up so that it can start. */
export async function createRace(
  rivalryId: string,
  terms: RaceTerms,
  { isShared = true } = {},
): Promise<Creation> {
  const db = currentDatabase();
  const id = db.deps.newId();
  const lookUp = (playerIds: readonly string[], asked: boolean): Promise<unknown> =>
    syncPlayers(playerIds, { urgent: true, asked, again: asked });

  // Near the cap, saved XP may be too old to tell whether the target can still be reached.
  const racers = racersOf(useTracker.getState(), rivalryId) ?? [];
  if (racers.some((racer) => passesXpCap(terms.targetXp + MAX_TARGET_XP, xpOf(racer, terms)))) {
    await lookUp(
      racers.map((racer) => racer.id),
      false,
    );
  }

  const creation = await transact((draft) => schedule(draft, id, rivalryId, terms, isShared), db);
  if (creation.kind === "created") void lookUp(creation.race.playerIds, true);
  return creation;
}

/** An open shared race belongs to both parties, and would come back from the server. */
export function canDeleteRace(race: Race): boolean {
  return race.remoteId === null || !isRaceOpen(race);
}

export function deleteRace(id: string): Promise<void> {
  return transact((draft) => {
    const race = draft.races.get(id);
    if (race && canDeleteRace(race)) draft.races.delete(id);
  });
}

function schedule(
  draft: Draft,
  id: string,
  rivalryId: string,
  terms: RaceTerms,
  isShared: boolean,
): Creation {
  const racers = racersOf(draft, rivalryId);
  if (!racers) return { kind: "rivalryGone" };
  const open = [...draft.races.values()].filter((race) => race.isMine && isRaceOpen(race));
  if (open.length >= MAX_OPEN_RACES) return { kind: "tooMany" };
  const capped = racers.find((racer) => passesXpCap(terms.targetXp, xpOf(racer, terms)));
  if (capped) {
    return { kind: "pastCap", name: capped.name, roomXp: MAX_SKILL_XP - xpOf(capped, terms) };
  }

  const [me, rival] = racers;
  const race: Race = {
    ...scheduleRace(terms, [me.name, rival.name]),
    id,
    createdAt: Date.now(),
    playerIds: [me.id, rival.id],
    // A shared race goes by its own id until the server has given it one.
    remoteId: isShared && draft.rivalries.get(rivalryId)?.remoteId ? id : null,
    isMine: true,
  };
  draft.races.set(id, race);
  return { kind: "created", race };
}

function racersOf(
  { rivalries, players }: Pick<Records, "rivalries" | "players">,
  rivalryId: string,
): [TrackedPlayer, TrackedPlayer] | null {
  const rivalry = rivalries.get(rivalryId);
  const [me, rival] = [players.get(rivalry?.meId ?? ""), players.get(rivalry?.rivalId ?? "")];
  return me && rival ? [me, rival] : null;
}

function xpOf(player: TrackedPlayer, { skillKey }: RaceTerms): number {
  return lastRealValue(player, skillKey)?.xp ?? 0;
}
