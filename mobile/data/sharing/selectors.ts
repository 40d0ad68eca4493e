import { MAX_TRACKED_PLAYERS, type TrackedPlayer } from "@rivalry/core/player";
import { isRaceOpen, type Race } from "@rivalry/core/race";

import { findByName } from "../players/addPlayer";
import type { Records } from "../storage/records";
import type { AcceptedChallenge, OpenChallenge } from "./schema";

export function openChallenges({ sharing }: Records): OpenChallenge[] {
  return sharing.challenges.filter((challenge) => challenge.status === "open");
}

/** One account's, or those of all the accounts that this phone has used. */
export function acceptedChallenges({ sharing }: Records, userId?: string): AcceptedChallenge[] {
  const accepted = sharing.challenges.filter((challenge) => challenge.status === "accepted");
  return accepted.filter((challenge) => userId === undefined || challenge.userId === userId);
}

/** This account's player and then the partner's. Null where there is no rivalry. */
export function playersOf(
  { rivalries, players }: Records,
  challenge: AcceptedChallenge | undefined,
): [TrackedPlayer, TrackedPlayer] | null {
  const rivalry = rivalries.get(challenge?.rivalryId ?? "");
  const [me, rival] = [players.get(rivalry?.meId ?? ""), players.get(rivalry?.rivalId ?? "")];
  if (!me || !rival) return null;
  return challenge?.mySide === "me" ? [me, rival] : [rival, me];
}

/** The accepted challenges between a race's two players, whichever account they belong to. */
export function challengesOfRace(records: Records, { playerIds }: Race): AcceptedChallenge[] {
  return acceptedChallenges(records).filter((challenge) =>
    playersOf(records, challenge)?.every(({ id }) => playerIds.includes(id)),
  );
}

/** Its rivalry is shared, but not by the account that was last signed in. */
export function isAnotherAccountsRace(records: Records, race: Race): boolean {
  return challengesOfRace(records, race).some(
    ({ rivalryId }) => records.rivalries.get(rivalryId ?? "")?.remoteId === null,
  );
}

export function hasRoomFor(records: Records, names: readonly string[]): boolean {
  const added = names.filter((name) => !findByName(records, name));
  return records.players.size + added.length <= MAX_TRACKED_PLAYERS;
}

export function openSharedRaces({ races }: Records): Race[] {
  return [...races.values()].filter((race) => race.remoteId !== null && isRaceOpen(race));
}
