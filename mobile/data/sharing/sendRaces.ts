import type { SharedRace } from "@rivalry/core/api";
import { nameKeyOf } from "@rivalry/core/game";
import { isRaceOpen, type Race } from "@rivalry/core/race";
import { isBetween } from "@rivalry/core/rivalry";

import { failedWith } from "@/lib/server";

import { useTracker } from "../store";
import { transact } from "../transact";
import { calls } from "./calls";
import type { KnownPartnership } from "./document";
import { giveNotice, type SharingNotice } from "./notices";
import { pairOf } from "./partnerships";
import {
  applyRace,
  awaitsJudgement,
  callOff,
  copyIdOf,
  isUnsent,
  keepLocal,
  openSharedRaces,
} from "./raceCopies";
import type { Visit } from "./visit";

/** Asking again would get the same answer. */
const REFUSALS = ["partnershipEnded", "notFound", "tooManyRaces", "pastXpCap", "invalidRequest"];

/** Does for each open shared race what the list just applied leaves to do. */
export async function sendRaces(visit: Visit, listed: readonly SharedRace[]): Promise<void> {
  const byCopyId = new Map(listed.map((shared) => [copyIdOf(shared), shared]));
  for (const { id } of openSharedRaces(useTracker.getState())) {
    // Read again, since the race may have been deleted during the call before.
    const race = useTracker.getState().races.get(id);
    const shared = byCopyId.get(id);
    if (!race) continue;
    if (!shared) await (isUnsent(race) ? upload(visit, race) : settleUnlisted(visit, race));
    else if (awaitsJudgement(race) || lacksBaseline(shared, race))
      await store(visit, await visit.send(calls.judge(shared.id)));
  }
}

/** A hidden skill has come into sight, and the racer counts from when the server first reads it. */
function lacksBaseline(shared: SharedRace, copy: Race): boolean {
  return (
    isRaceOpen(shared) &&
    shared.participants.some(
      ({ startXp }, place) => startXp === null && copy.participants[place]?.startXp !== null,
    )
  );
}

async function upload(visit: Visit, race: Race): Promise<void> {
  const state = useTracker.getState();
  const known = partnershipsBehind(race)
    .filter(({ userId }) => userId === visit.userId)
    .sort((one, other) => other.since - one.since)[0];
  if (!known) return giveUp(visit, race, "raceKeptLocal");

  // The server reads the names in the challenge, and would never find a renamed player.
  const nameKeys = pairOf(state, known)?.map((id) => state.players.get(id)?.nameKey);
  if (nameKeys?.join() !== [known.myName, known.partnerName].map(nameKeyOf).join())
    return giveUp(visit, race, "raceRenamed");

  const { id: clientId, skillKey, targetXp, durationDays } = race;
  const terms = { challengeId: known.id, clientId, skillKey, targetXp, durationDays };
  try {
    await store(visit, await visit.send(calls.newRace(terms)));
  } catch (error) {
    if (!failedWith(error, ...REFUSALS)) throw error;
    await giveUp(visit, race, error.code === "pastXpCap" ? "racePastCap" : "raceKeptLocal");
  }
}

async function giveUp({ db }: Visit, race: Race, kind: SharingNotice["kind"]): Promise<void> {
  const settle = kind === "racePastCap" ? callOff : keepLocal;
  await transact((draft) => settle(draft, race.id), db);
  giveNotice({ kind, name: race.participants[1].playerName });
}

/** It ended long ago, went with the partner's account, or belongs to another account of this phone. */
async function settleUnlisted(visit: Visit, race: Race): Promise<void> {
  try {
    await store(visit, await visit.send(calls.race(race.remoteId ?? race.id)));
  } catch (error) {
    if (!failedWith(error, "notFound")) throw error;
    const isAnotherAccounts = partnershipsBehind(race).some((one) => one.userId !== visit.userId);
    const settle = isAnotherAccounts ? keepLocal : callOff;
    await transact((draft) => settle(draft, race.id), visit.db);
  }
}

function partnershipsBehind(race: Race): KnownPartnership[] {
  const { sharing, rivalries } = useTracker.getState();
  return sharing.partnerships.filter(({ rivalryId }) => {
    const rivalry = rivalries.get(rivalryId);
    return rivalry && isBetween(rivalry, ...race.playerIds);
  });
}

function store({ db, userId }: Visit, shared: SharedRace): Promise<void> {
  return transact((draft) => applyRace(draft, userId, shared), db);
}
