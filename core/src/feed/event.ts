import { MAX_LEVEL, OVERALL, type SkillKey } from "../game/index.ts";

export const EVENT_TYPES = ["levelUp", "milestone", "raceResult", "leadChange"] as const;
export type EventType = (typeof EVENT_TYPES)[number];

/**
 * What `value` holds, and who the player is:
 * - levelUp: the level reached.
 * - milestone: 99, a total level (with the Overall key) or an amount of XP.
 * - raceResult: the largest gain, and its racer.
 * - leadChange: the new leader's lead in XP.
 */
export type FeedEvent = {
  id: string;
  playerName: string;
  type: EventType;
  skillKey: SkillKey;
  value: number;
  occurredAt: number;
  /** True where the event came from a partner by way of the server. */
  shared: boolean;
  /** Null on a shared event. */
  playerId: string | null;
  /** The other racer, or the player who lost the lead. */
  opponent: { id: string; name: string } | null;
  /** The race of a raceResult, or the rivalry of a leadChange. */
  subjectId: string | null;
  outcome: RaceOutcome | null;
};

export const RACE_OUTCOMES = ["won", "deadHeat", "expired"] as const;
export type RaceOutcome = (typeof RACE_OUTCOMES)[number];

/** An event before it is stored and given an id. */
export type EventDraft = Omit<FeedEvent, "id" | "shared" | "playerId"> & { playerId: string };

export function milestoneKind(
  event: Pick<FeedEvent, "skillKey" | "value">,
): "totalLevel" | "maxLevel" | "xp" {
  if (event.skillKey === OVERALL) return "totalLevel";
  return event.value === MAX_LEVEL ? "maxLevel" : "xp";
}
