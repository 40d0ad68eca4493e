import { nameKeyOf } from "../game/index.ts";
import { compactAchievement, type Achievement } from "./achievements.ts";
import { isAchievement, playerIdsOf, type EventType, type FeedEvent } from "./event.ts";

/**
 * An event as it is shown. One skill's levels from one sync share a row: that of the highest or, at
 * 99, of the milestone.
 */
export type FeedRow = FeedEvent & { levels: number };

export type FeedFilter = "mine" | "everyone";

const BY_NOTABILITY: readonly EventType[] = [
  "raceResult",
  "competitionResult",
  "leadChange",
  "milestone",
  "levelUp",
];

/** My own achievements, and the races and rivalries that I am in. */
export function isMyEvent(event: FeedEvent, meId: string | null): boolean {
  return meId !== null && playerIdsOf(event).includes(meId);
}

/** Newest first. Rows of one moment keep the order that their events came in. */
export function feedRows(events: readonly FeedEvent[]): FeedRow[] {
  const rows = new Map<string, FeedRow>();
  for (const event of events) {
    const key = isLevel(event)
      ? `${event.playerId ?? event.playerName}|${event.skillKey}|${event.occurredAt}`
      : event.id;
    const row = rows.get(key);
    const shown = row && heightOf(row) > heightOf(event) ? row : event;
    rows.set(key, { ...shown, levels: (row?.levels ?? 0) + Number(event.type === "levelUp") });
  }
  return [...rows.values()].sort((one, other) => other.occurredAt - one.occurredAt);
}

function isLevel(event: FeedEvent): event is FeedEvent & Achievement {
  return event.type === "levelUp" || (event.type === "milestone" && event.kind === "maxLevel");
}

function heightOf(event: FeedEvent): number {
  return event.type === "levelUp" ? event.level : Infinity;
}

/** The partners' events that `known` lacks. Each phone dates an achievement by its own sync. */
export function withoutKnown(
  shared: readonly FeedEvent[],
  known: readonly FeedEvent[],
): FeedEvent[] {
  if (shared.length === 0) return [];
  const identify = (event: FeedEvent): string =>
    isAchievement(event)
      ? JSON.stringify([nameKeyOf(event.playerName), compactAchievement(event)])
      : event.id;
  const seen = new Set(known.map(identify));
  return shared.filter((event) => !seen.has(identify(event)) && seen.add(identify(event)));
}

/** The row that a notification leads with: the user's own first, then the rarest kind. */
export function mostNotable(rows: readonly FeedRow[], meId: string | null): FeedRow | undefined {
  const isOwn = (row: FeedRow): boolean => row.type === "competitionResult" || isMyEvent(row, meId);
  const place = (row: FeedRow): number =>
    BY_NOTABILITY.indexOf(row.type) + (isOwn(row) ? 0 : BY_NOTABILITY.length);
  return [...rows].sort((one, other) => place(one) - place(other))[0];
}
