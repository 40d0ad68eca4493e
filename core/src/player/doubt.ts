import {
  hoursToGain,
  ownValue,
  visibleSkill,
  type SkillKey,
  type SkillStat,
  type Stats,
} from "../game/index.ts";
import { HOUR_MS } from "../time/index.ts";

/** The hiscores move only on logout, so a reading can hold play from before the last one. */
const SPARE_HOURS = 24;

export const DOUBTS = ["lessXp", "tooMuchXp"] as const;
export type Doubt = (typeof DOUBTS)[number];

export type SkillMarks = Record<string, Pick<SkillStat, "level" | "xp">>;

/** The newest doubtful stats, and when stats like them were first seen. */
export type Hold = { stats: Stats; doubt: Doubt; since: number };

/** What is known of an account. A `TrackedPlayer` is one. */
export type KnownAccount = {
  stats: Stats | null;
  lastSyncedAt: number | null;
  lastReal?: SkillMarks;
  held?: Hold | null;
};

/** Why stats read at this moment may be someone else's: names change hands, and typos hit accounts. */
export function findDoubt(known: KnownAccount, stats: Stats, readAt: number): Doubt | null {
  if (isTooMuchXp(known, stats, readAt) || followsHeldReading(known, stats)) return "tooMuchXp";
  return hasLessXp(known, stats) ? "lessXp" : null;
}

export function hasLessXp(known: Omit<KnownAccount, "lastSyncedAt">, stats: Stats): boolean {
  return Object.keys(stats.skills).some(
    (key) => (visibleSkill(stats, key)?.xp ?? Infinity) < (lastRealValue(known, key)?.xp ?? 0),
  );
}

export function lastRealValue(
  { stats, lastReal = {} }: Pick<KnownAccount, "stats" | "lastReal">,
  key: SkillKey,
): SkillMarks[string] | undefined {
  return visibleSkill(stats, key) ?? ownValue(lastReal, key);
}

/** The least play that leads from one reading to the other. A hidden skill costs none. */
export function hoursBetween(before: Stats | null, after: Stats): number {
  return Object.keys(after.skills).reduce((hours, key) => {
    const [from, to] = [visibleSkill(before, key), visibleSkill(after, key)];
    return from && to ? hours + hoursToGain(key, to.xp - from.xp) : hours;
  }, 0);
}

function isTooMuchXp(known: KnownAccount, stats: Stats, readAt: number): boolean {
  const hoursPassed = Math.max(0, readAt - (known.lastSyncedAt ?? readAt)) / HOUR_MS;
  return hoursBetween(known.stats, stats) > hoursPassed + SPARE_HOURS;
}

/** Given long enough, any gain looks possible, so time alone must not clear a stranger. */
function followsHeldReading(known: KnownAccount, stats: Stats): boolean {
  const { held } = known;
  if (held?.doubt !== "tooMuchXp") return false;
  const isHeldRolledBack =
    hoursBetween(stats, held.stats) < SPARE_HOURS && isTooMuchXp(known, stats, held.since);
  return isHeldRolledBack || !hasLessXp(held, stats);
}
