import type { Records } from "../storage/records";
import { transactAndSweep } from "../sweep";
import type { Draft } from "../transact";

export type Belongings = { rivalryIds: string[]; raceIds: string[]; clanIds: string[] };

/** What refers to a player, besides their snapshots and events. */
export function belongingsOf(
  records: Pick<Records, "rivalries" | "races" | "clans">,
  id: string,
): Belongings {
  const idsWhere = <Row>(table: ReadonlyMap<string, Row>, test: (row: Row) => boolean): string[] =>
    [...table].filter(([, row]) => test(row)).map(([rowId]) => rowId);
  return {
    rivalryIds: idsWhere(records.rivalries, ({ meId, rivalId }) => meId === id || rivalId === id),
    raceIds: idsWhere(records.races, (race) => race.playerIds.includes(id)),
    clanIds: idsWhere(records.clans, (clan) => clan.memberIds.includes(id)),
  };
}

export function removePlayer(id: string): Promise<void> {
  return transactAndSweep((draft) => removeFromDraft(draft, id));
}

/** Call it inside `transactAndSweep`. */
export function removeFromDraft(draft: Draft, id: string): void {
  if (!draft.players.delete(id)) return;

  const { rivalryIds, raceIds } = belongingsOf(draft, id);
  rivalryIds.forEach((rivalryId) => draft.rivalries.delete(rivalryId));
  raceIds.forEach((raceId) => draft.races.delete(raceId));
  for (const clan of draft.clans.values()) {
    const memberIds = clan.memberIds.filter((memberId) => memberId !== id);
    if (memberIds.length < clan.memberIds.length) draft.clans.set(clan.id, { ...clan, memberIds });
  }
  if (draft.settings.meId === id) draft.settings = { ...draft.settings, meId: null };
  const sentAt = Object.entries(draft.pace.sentAt).filter(([otherId]) => otherId !== id);
  draft.pace = { ...draft.pace, sentAt: Object.fromEntries(sentAt) };
  draft.departed = [...draft.departed, { id, heirId: null }];
}
