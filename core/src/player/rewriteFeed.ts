// What becomes of a player's events when their history is rewritten.
import {
  compactAchievement,
  isAchievement,
  playerIdsOf,
  raceResultEvent,
  type EventDraft,
  type FeedEvent,
} from "../feed/index.ts";
import type { TimeWindow } from "../history/index.ts";
import { isRaceOpen, type Race } from "../race/index.ts";
import type { PlayerUpdate } from "./reading.ts";
import type { PlayerHistory } from "./rewrite.ts";
import { MAX_READING_GAP_MS } from "./schedule.ts";

/** It is given the stored events, oldest first. Null deletes one. */
export type FeedEdit = (event: FeedEvent) => FeedEvent | null;

/** Keeps the achievements that a replay made. `missing` then gives those that the feed did not have. */
export function keepEarned({ player, events }: PlayerUpdate): {
  edit: FeedEdit;
  missing: () => EventDraft[];
} {
  const keyOf = (event: EventDraft): string =>
    isAchievement(event) ? JSON.stringify(compactAchievement(event)) : "";
  const earned = new Map(events.map((event) => [keyOf(event), event]));
  return {
    edit(event) {
      if (!isAchievement(event) || event.playerId !== player.id) return event;
      const occurredAt = earned.get(keyOf(event))?.occurredAt;
      earned.delete(keyOf(event));
      if (occurredAt === undefined) return null;
      return occurredAt === event.occurredAt ? event : { ...event, occurredAt };
    },
    missing: () => [...earned.values()],
  };
}

/** Takes back the leads and wins of the snapshots in `span`. `races` have been counted again. */
export function undoVerdicts(
  { player, snapshots }: PlayerHistory,
  span: TimeWindow,
  races: ReadonlyMap<string, Race>,
  now: number,
): FeedEdit {
  const takenLeads = new Set<string>();
  const lastMadeAt = span.from === -Infinity ? span.to : span.from + MAX_READING_GAP_MS;
  const nextAt = snapshots.find(({ takenAt }) => takenAt > span.to)?.takenAt ?? -Infinity;
  return (event) => {
    if (!playerIdsOf(event).includes(player.id)) return event;
    const isMade = event.occurredAt >= span.from && event.occurredAt <= lastMadeAt;
    if (event.type === "raceResult") {
      const race = races.get(event.raceId);
      if (race ? isRaceOpen(race) : isMade) return null;
      const wasRecounted = race?.remoteId === null && race.calledOff === null;
      return wasRecounted ? { ...event, ...raceResultEvent(race, now) } : event;
    }
    if (event.type !== "leadChange") return event;

    // A lead that the deleted reading took was never lost, so its return goes as well.
    const lead = `${event.rivalryId} ${event.skillKey}`;
    if (isMade) takenLeads.add(lead);
    const isReturn = takenLeads.has(lead) && event.occurredAt <= nextAt + MAX_READING_GAP_MS;
    return isMade || isReturn ? null : event;
  };
}
