import { z } from "zod";

import { achievementSchema, type Achievement } from "./achievements.ts";
import { competitionResultSchema } from "./competitionResult.ts";
import { leadChangeSchema } from "./leadChange.ts";
import { raceResultSchema } from "./raceResult.ts";

/** What happened. Each type has its own fields. */
export const eventPayloadSchema = z.discriminatedUnion("type", [
  achievementSchema,
  raceResultSchema,
  leadChangeSchema,
  competitionResultSchema,
]);
export type EventPayload = z.infer<typeof eventPayloadSchema>;

export const EVENT_TYPES = [
  "levelUp",
  "milestone",
  "raceResult",
  "leadChange",
  "competitionResult",
] as const;
export type EventType = EventPayload["type"];

/** An event before it is stored and given an id. */
export type EventDraft = EventPayload & { occurredAt: number };
export type FeedEvent = EventDraft & { id: string };

export function isAchievement<Event extends EventPayload>(
  event: Event,
): event is Event & Achievement {
  return event.type === "levelUp" || event.type === "milestone";
}

/** The tracked players whom an event is about. It goes when any of them is removed. */
export function playerIdsOf(event: EventPayload): string[] {
  const ids = "playerId" in event && event.playerId !== null ? [event.playerId] : [];
  return "opponent" in event ? [...ids, event.opponent.id] : ids;
}

type Named = { id: string; name: string };

/** The event with each of its players replaced. Null where one is gone, or the two are now one. */
export function withPlayers(
  event: FeedEvent,
  replace: (player: Named) => Named | undefined,
): FeedEvent | null {
  if (!("playerId" in event) || event.playerId === null) return event;
  const player = replace({ id: event.playerId, name: event.playerName });
  if (!player) return null;

  const own = { playerId: player.id, playerName: player.name };
  if (!("opponent" in event)) return { ...event, ...own };
  const other = replace(event.opponent);
  if (!other || other.id === player.id) return null;
  return { ...event, ...own, opponent: { id: other.id, name: other.name } };
}
