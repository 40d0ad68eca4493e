import { partnershipOf, type Challenge } from "@rivalry/core/api";
import { MAX_TRACKED_PLAYERS } from "@rivalry/core/player";

import { findByName, trackInDraft } from "../players/addPlayer";
import { rivalryInDraft } from "../rivalries";
import type { Records } from "../storage/records";
import type { Draft } from "../transact";
import { changeSharing, type KnownPartnership, type WaitingLink } from "./document";
import type { SharingNotice } from "./notices";

export function hasRoomFor(records: Pick<Records, "players">, names: readonly string[]): boolean {
  const added = names.filter((name) => !findByName(records, name));
  return records.players.size + added.length <= MAX_TRACKED_PLAYERS;
}

/** Their rivalry was deleted here, so the server has yet to be told. */
export function partnershipsToEnd({ sharing, rivalries }: Records): KnownPartnership[] {
  return sharing.partnerships.filter(({ rivalryId }) => !rivalries.has(rivalryId));
}

/** This account's player and then the partner's. Null once the rivalry is gone. */
export function pairOf(
  { rivalries }: Pick<Records, "rivalries">,
  { rivalryId, mySide }: KnownPartnership,
): [string, string] | null {
  const rivalry = rivalries.get(rivalryId);
  if (!rivalry) return null;
  return mySide === "me" ? [rivalry.meId, rivalry.rivalId] : [rivalry.rivalId, rivalry.meId];
}

/** Gives an accepted challenge its rivalry, once. Null where it has ended or there is no room. */
export function adoptChallenge(draft: Draft, challenge: Challenge): KnownPartnership | null {
  const partnership = partnershipOf(challenge);
  const { id, role, challengerUserId, acceptedByUserId } = challenge;
  const userId = role === "challenger" ? challengerUserId : acceptedByUserId;
  if (!partnership || userId === null) return null;

  const { partnerships } = draft.sharing;
  const known = partnerships.find((other) => other.id === id && other.userId === userId);
  if (known) return known;

  const names = [partnership.myName, partnership.partnerName];
  if (!hasRoomFor(draft, names)) return null;
  names.forEach((name) => trackInDraft(draft, name, null));
  const [me, partner] = names.map((name) => findByName(draft, name));
  if (!me || !partner) return null;

  const rivalry = rivalryInDraft(draft, me, partner);
  draft.rivalries.set(rivalry.id, { ...rivalry, origin: "challenge", remoteId: id });
  if (draft.settings.meId === null) draft.settings = { ...draft.settings, meId: me.id };
  const mySide = rivalry.meId === me.id ? "me" : "rival";
  const adopted = { id, userId, rivalryId: rivalry.id, mySide, ...partnership } as const;
  // The accept may be older than events that were passed over while it was unknown.
  changeSharing(draft, { partnerships: [...partnerships, adopted], feedCursor: null });
  return adopted;
}

/** Brings rivalries and Waiting rows in line with the whole list of an account's challenges. */
export function applyChallenges(
  draft: Draft,
  userId: string,
  challenges: readonly Challenge[],
): SharingNotice[] {
  const wasWaiting = new Set(draft.sharing.waiting.map(({ id }) => id));
  const notices: SharingNotice[] = [];
  const waiting: WaitingLink[] = [];
  const liveIds = new Set<string>();
  for (const challenge of challenges) {
    const name = partnershipOf(challenge)?.partnerName;
    if (name !== undefined && adoptChallenge(draft, challenge)) {
      liveIds.add(challenge.id);
      if (wasWaiting.has(challenge.id)) notices.push({ kind: "accepted", name });
    } else if (name !== undefined || challenge.status === "open") {
      waiting.push(waitingLinkOf(challenge));
    }
  }

  const known = draft.sharing.partnerships;
  const partnerships = known.filter((one) => one.userId !== userId || liveIds.has(one.id));
  changeSharing(draft, { partnerships, waiting });
  markSharedRivalries(draft, userId);
  for (const ended of known.filter((one) => !partnerships.includes(one))) {
    const isNowLocal = draft.rivalries.get(ended.rivalryId)?.remoteId === null;
    if (isNowLocal) notices.push({ kind: "ended", name: ended.partnerName });
  }
  return notices;
}

export function waitingLinkOf(challenge: Challenge): WaitingLink {
  const { id, url, expiresAt } = challenge;
  return { id, url, expiresAt, partnerName: partnershipOf(challenge)?.partnerName ?? null };
}

/** Another account's rivalries are local until it is back. Of a pair's partnerships the newest leads. */
function markSharedRivalries(draft: Draft, userId: string): void {
  const oldestFirst = draft.sharing.partnerships
    .filter((one) => one.userId === userId)
    .sort((one, other) => one.since - other.since);
  const remoteIds = new Map(oldestFirst.map(({ rivalryId, id }) => [rivalryId, id]));
  for (const rivalry of draft.rivalries.values()) {
    const remoteId = remoteIds.get(rivalry.id) ?? null;
    if (rivalry.remoteId !== remoteId) draft.rivalries.set(rivalry.id, { ...rivalry, remoteId });
  }
}
