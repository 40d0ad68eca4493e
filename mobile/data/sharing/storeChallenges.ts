import { sidesOf, type Challenge, type ChallengeSides } from "@rivalry/core/api";
import { nameKeyOf } from "@rivalry/core/game";
import type { TrackedPlayer } from "@rivalry/core/player";
import { replaceEqualDeep } from "@tanstack/react-query";

import { findByName, trackInDraft } from "../players/addPlayer";
import { renameInDraft } from "../players/renamePlayer";
import { rivalryInDraft } from "../rivalries";
import type { Draft } from "../transact";
import type { AcceptedChallenge, OpenChallenge, StoredChallenge } from "./schema";
import { acceptedChallenges, hasRoomFor, openChallenges, playersOf } from "./selectors";

/** Stores a challenge that the user has just made or accepted. */
export function storeChallenge(draft: Draft, challenge: Challenge): void {
  const stored = toStored(draft, challenge);
  const others = draft.sharing.challenges.filter(({ id }) => id !== challenge.id);
  draft.sharing.challenges = stored ? [stored, ...others] : others;
}

/** Takes the server's whole list for an account, newest first. What it lacks has ended. */
export function storeChallenges(draft: Draft, userId: string, listed: readonly Challenge[]): void {
  const { sharing } = draft;
  const before = acceptedChallenges(draft, userId);
  const challenges = [
    ...listed.flatMap((challenge) => toStored(draft, challenge) ?? []),
    ...acceptedChallenges(draft).filter((challenge) => challenge.userId !== userId),
  ];
  // Most polls bring nothing new, and those should write nothing.
  sharing.challenges = replaceEqualDeep(sharing.challenges, challenges);

  // Another account's rivalries are local until that account is back.
  const live = acceptedChallenges(draft, userId);
  for (const rivalry of draft.rivalries.values()) {
    rivalry.remoteId = live.find(({ rivalryId }) => rivalryId === rivalry.id)?.id ?? null;
  }
  for (const { rivalryId, partnerName: name } of before) {
    const isNowLocal = draft.rivalries.get(rivalryId ?? "")?.remoteId === null;
    if (isNowLocal) sharing.unseenUpdates.push({ kind: "ended", name });
  }
}

/** Null for a challenge that is over. An accepted one gets its rivalry, once. */
function toStored(draft: Draft, challenge: Challenge): StoredChallenge | null {
  const { id, status, role } = challenge;
  const open = openChallenges(draft).find((other) => other.id === id);
  if (status === "open") return toOpen(draft, challenge, open?.player);
  const sides = sidesOf(challenge);
  const userId = role === "challenger" ? challenge.challengerUserId : challenge.acceptedByUserId;
  if (!sides || userId === null) return null;

  const known = acceptedChallenges(draft, userId).find((other) => other.id === id);
  if (known?.rivalryId) return withRenames(draft, known, sides);
  if (open) draft.sharing.unseenUpdates.push({ kind: "accepted", name: sides.partnerName });
  const made = makeRivalry(draft, id, [sides.myName, sides.partnerName]);
  return { id, status: "accepted", userId, ...sides, rivalryId: null, mySide: "me", ...made };
}

function toOpen(draft: Draft, challenge: Challenge, known: OpenChallenge["player"]): OpenChallenge {
  const { id, url, expiresAt, challengerPlayerName: name } = challenge;
  const me = known ? draft.players.get(known.id) : findByName(draft, name);
  const player = me && { id: me.id, name: followRename(draft, me, known?.name ?? name, name) };
  return { id, status: "open", url, expiresAt, player };
}

function makeRivalry(
  draft: Draft,
  challengeId: string,
  names: readonly string[],
): Pick<AcceptedChallenge, "rivalryId" | "mySide"> | null {
  if (!hasRoomFor(draft, names)) return null;
  names.forEach((name) => trackInDraft(draft, name, null));
  const [me, partner] = names.map((name) => findByName(draft, name));
  if (!me || !partner) return null;

  const rivalry = rivalryInDraft(draft, me, partner);
  draft.rivalries.set(rivalry.id, { ...rivalry, origin: "challenge", remoteId: challengeId });
  draft.settings.meId ??= me.id;
  // Events since the accept may have been passed over while the phone did not know of it.
  draft.sharing.feedCursor = null;
  return { rivalryId: rivalry.id, mySide: rivalry.meId === me.id ? "me" : "rival" };
}

function withRenames(
  draft: Draft,
  known: AcceptedChallenge,
  sides: ChallengeSides,
): AcceptedChallenge {
  const players = playersOf(draft, known);
  if (!players) return known;
  return {
    ...known,
    myName: followRename(draft, players[0], known.myName, sides.myName),
    partnerName: followRename(draft, players[1], known.partnerName, sides.partnerName),
  };
}

/** Takes over a rename from another phone, unless this one has its own. Gives the agreed name. */
function followRename(draft: Draft, player: TrackedPlayer, agreed: string, name: string): string {
  if (player.nameKey === nameKeyOf(name)) return name;
  if (player.nameKey !== nameKeyOf(agreed) || findByName(draft, name)) return agreed;
  renameInDraft(draft, player.id, name);
  if (!draft.sync.unreadIds.includes(player.id)) draft.sync.unreadIds.push(player.id);
  draft.sharing.unseenUpdates.push({ kind: "renamed", name, oldName: agreed });
  return name;
}
