import { nameKeyOf } from "../game/index.ts";
import type { EventType, FeedEvent } from "./event.ts";

/** An event as it is shown. One skill's levels from one sync share a row, with the highest as `value`. */
export type FeedRow = FeedEvent & { count: number };

export type FeedFilter = "mine" | "everyone";

/** Every race and rivalry on a phone is its user's, whoever is "me" now. */
export const CONTEST_TYPES: readonly EventType[] = ["raceResult", "leadChange"];

const BY_NOTABILITY: readonly EventType[] = ["raceResult", "leadChange", "milestone", "levelUp"];

export function isMyEvent(event: FeedEvent, meId: string | null): boolean {
  return CONTEST_TYPES.includes(event.type) || (meId !== null && event.playerId === meId);
}

/** Newest first. Rows of one moment keep the order that their events came in. */
export function feedRows(events: readonly FeedEvent[]): FeedRow[] {
  const rows = new Map<string, FeedRow>();
  for (const event of events) {
    const { type, playerId, playerName, skillKey, occurredAt } = event;
    const key =
      type === "levelUp" ? `${playerId ?? playerName}|${skillKey}|${occurredAt}` : event.id;
    const row = rows.get(key);
    const highest = row && row.value > event.value ? row : event;
    rows.set(key, { ...highest, count: (row?.count ?? 0) + 1 });
  }
  return [...rows.values()].sort((one, other) => other.occurredAt - one.occurredAt);
}

/** The partners' events that `known` lacks. Each phone dates an achievement by its own sync. */
export function withoutKnown(
  shared: readonly FeedEvent[],
  known: readonly FeedEvent[],
): FeedEvent[] {
  if (shared.length === 0) return [];
  const identify = ({ playerName, type, skillKey, value }: FeedEvent): string =>
    `${nameKeyOf(playerName)}|${type}|${skillKey}|${value}`;
  const seen = new Set(known.map(identify));
  return shared.filter((event) => !seen.has(identify(event)) && seen.add(identify(event)));
}

/** The row that a notification leads with: the user's own first, then the rarest kind. */
export function mostNotable(rows: readonly FeedRow[], meId: string | null): FeedRow | undefined {
  const place = (row: FeedRow): number =>
    BY_NOTABILITY.indexOf(row.type) + (isMyEvent(row, meId) ? 0 : BY_NOTABILITY.length);
  return [...rows].sort((one, other) => place(one) - place(other))[0];
}
