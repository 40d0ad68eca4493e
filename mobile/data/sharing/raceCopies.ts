import type { SharedRace } from "@rivalry/core/api";
import { raceResultEvent } from "@rivalry/core/feed";
import {
  isRaceOpen,
  raceSchema,
  withProgress,
  type Race,
  type RacerReading,
} from "@rivalry/core/race";

import type { Records } from "../storage/records";
import type { Draft } from "../transact";
import { changeSharing } from "./document";
import { pairOf } from "./partnerships";

export function openSharedRaces({ races }: Pick<Records, "races">): Race[] {
  return [...races.values()].filter((race) => race.remoteId !== null && isRaceOpen(race));
}

/** Until the server has it, a race stands under its own id. */
export function isUnsent({ id, remoteId, isMine }: Race): boolean {
  return isMine && remoteId === id;
}

/** The id of the phone's copy. It follows from the race, so no race is ever copied twice. */
export function copyIdOf({ id, clientId }: SharedRace): string {
  return clientId ?? id;
}

/** Only the server can move it on: it has yet to start, or looks won from here. */
export function awaitsJudgement({ status, participants }: Race): boolean {
  return status === "scheduled" || participants.some(({ finishedAt }) => finishedAt !== null);
}

/** Writes the server's word on a race into the phone's copy, making one if its rivalry is here. */
export function applyRace(draft: Draft, userId: string, shared: SharedRace): void {
  const id = copyIdOf(shared);
  const copy = draft.races.get(id);
  const { endedRaceIds } = draft.sharing;
  if (copy ? !isRaceOpen(copy) : endedRaceIds.includes(shared.id)) return;

  const playerIds = racerIdsOf(draft, userId, shared) ?? copy?.playerIds;
  if (!playerIds) return;

  const createdAt = copy?.createdAt ?? shared.createdAt;
  const told = raceSchema.parse({ ...shared, id, createdAt, playerIds, remoteId: shared.id });
  const race = copy ? withOwnReadings(told, copy) : told;
  if (JSON.stringify(race) !== JSON.stringify(copy)) storeRace(draft, race);
  if (!isRaceOpen(race)) changeSharing(draft, { endedRaceIds: [...endedRaceIds, shared.id] });
}

/** Takes the whole list of an account's races. */
export function applyRaces(draft: Draft, userId: string, races: readonly SharedRace[]): void {
  races.forEach((race) => applyRace(draft, userId, race));
  const listed = new Set(races.map(({ id }) => id));
  changeSharing(draft, { endedRaceIds: draft.sharing.endedRaceIds.filter((id) => listed.has(id)) });
}

/** Ends a race that the server will never judge, with no winner. */
export function callOff(draft: Draft, id: string): void {
  const race = draft.races.get(id);
  if (!race || !isRaceOpen(race)) return;
  const endAt = race.endAt && Math.min(race.endAt, Date.now());
  storeRace(draft, withNoFinisher({ ...race, status: "expired", endAt }));
}

/** From now on the phone judges the race itself. */
export function keepLocal(draft: Draft, id: string): void {
  const race = draft.races.get(id);
  if (race) draft.races.set(id, { ...race, remoteId: null });
}

function storeRace(draft: Draft, race: Race): void {
  draft.races.set(race.id, race);
  if (!isRaceOpen(race)) draft.events.push(raceResultEvent(race, Date.now()));
}

/** The creator's player comes first, as on the server. */
function racerIdsOf(
  draft: Draft,
  userId: string,
  { challengeId, isMine }: SharedRace,
): [string, string] | null {
  const known = draft.sharing.partnerships.find(
    (one) => one.id === challengeId && one.userId === userId,
  );
  const pair = known ? pairOf(draft, known) : null;
  return pair && (isMine ? pair : [pair[1], pair[0]]);
}

/** The server reads no one at a race's end, so an expired race's gains are those seen from here. */
function withOwnReadings(told: Race, copy: Race): Race {
  if (told.status !== "active" && told.status !== "expired") return told;
  const race = withProgress(told, [laterReading(copy, told, 0), laterReading(copy, told, 1)]);
  return isRaceOpen(race) ? race : withNoFinisher(race);
}

function withNoFinisher(race: Race): Race {
  const [first, second] = race.participants;
  return {
    ...race,
    participants: [
      { ...first, finishedAt: null },
      { ...second, finishedAt: null },
    ],
  };
}

/** The phone syncs more often than the server reads, and its bars must not fall back. */
function laterReading(copy: Race, told: Race, place: 0 | 1): RacerReading | null {
  const racer = copy.participants[copy.playerIds.indexOf(told.playerIds[place])];
  const xp = racer?.currentXp ?? null;
  if (xp === null || told.startAt === null) return null;
  const isLater = xp > (told.participants[place].currentXp ?? -1);
  return isLater ? { xp, readAt: racer?.finishedAt ?? told.startAt } : null;
}
