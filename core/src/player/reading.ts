import { achievementsBetween, type EventDraft } from "../feed/index.ts";
import { isHidden, ownValue, visibleSkill, type SkillKey, type Stats } from "../game/index.ts";
import type { Snapshot } from "../history/index.ts";
import { MINUTE_MS, isWithin } from "../time/index.ts";
import type { SkillMarks, TrackedPlayer } from "./player.ts";

/** A look that comes later than this, say after the app was closed, is an ordinary sync. */
const RECHECK_GRACE_MS = 2 * MINUTE_MS;

export type PlayerUpdate = {
  player: TrackedPlayer;
  events: EventDraft[];
};

export type ReadingOptions = {
  at: number;
  /** The id for a snapshot, should one be made. */
  snapshotId: string;
  /** Store a snapshot whether or not anything changed. */
  manual?: boolean;
  /** The user has accepted these stats although they hold less XP than before. */
  acceptLower?: boolean;
};

/** What a successful look-up does to a player's record, history and feed. */
export function applyReading(
  player: TrackedPlayer,
  stats: Stats,
  options: ReadingOptions,
): PlayerUpdate {
  const { at, snapshotId, manual = false, acceptLower = false } = options;
  const attempted = { ...player, lastAttemptAt: at, syncState: "ok" as const, recheckAt: null };
  if (!acceptLower && hasLessXp(stats, player)) {
    return { player: { ...attempted, heldBack: stats }, events: [] };
  }

  const { latest } = player;
  const synced = {
    ...attempted,
    ...marksAfter(player, stats),
    stats,
    lastSyncedAt: at,
    heldBack: null,
  };
  if (latest && !manual && haveSameValues(latest, stats)) {
    const confirmed = { ...latest, confirmedAt: Math.max(latest.takenAt, at) };
    return { player: { ...synced, latest: confirmed }, events: [] };
  }

  const events = eventsOf(player, stats, at);
  const taken = { ...stats, playerId: player.id, takenAt: at, confirmedAt: at };
  if (latest && !manual && isRecheck(player, at)) {
    const broughtUpToDate = { ...latest, ...taken };
    return { player: { ...synced, latest: broughtUpToDate }, events };
  }

  const snapshot: Snapshot = { ...taken, id: snapshotId, source: manual ? "manual" : "auto" };
  return {
    player: { ...synced, latest: snapshot, snapshotCount: player.snapshotCount + 1 },
    events,
  };
}

/** True where any skill has less XP than its last real value: a rollback, or another person. */
export function hasLessXp(stats: Stats, player: TrackedPlayer): boolean {
  return Object.entries(stats.skills).some(
    ([key, stat]) => !isHidden(stat) && stat.xp < (lastRealValue(player, key)?.xp ?? 0),
  );
}

export function lastRealValue(
  player: TrackedPlayer,
  key: SkillKey,
): SkillMarks[string] | undefined {
  return visibleSkill(player.stats, key) ?? ownValue(player.lastReal, key);
}

function isRecheck({ recheckAt }: TrackedPlayer, at: number): boolean {
  return isWithin(recheckAt, RECHECK_GRACE_MS, at);
}

/** Ranks drift without play, and a boss that arrives with no kills is no news. */
function haveSameValues(one: Stats, other: Stats): boolean {
  const kills = (stats: Stats, key: string): number =>
    Math.max(0, ownValue(stats.bosses, key)?.kills ?? 0);
  return (
    Object.keys({ ...one.skills, ...other.skills }).every((key) => {
      const [first, second] = [visibleSkill(one, key), visibleSkill(other, key)];
      return first?.xp === second?.xp && first?.level === second?.level;
    }) &&
    Object.keys({ ...one.bosses, ...other.bosses }).every(
      (key) => kills(one, key) === kills(other, key),
    )
  );
}

function highestValue(player: TrackedPlayer, key: SkillKey): SkillMarks[string] | undefined {
  return ownValue(player.peaks, key) ?? lastRealValue(player, key);
}

function marksAfter(
  player: TrackedPlayer,
  stats: Stats,
): Pick<TrackedPlayer, "lastReal" | "peaks"> {
  const lastReal: SkillMarks = {};
  const peaks: SkillMarks = {};
  for (const key of Object.keys({ ...player.stats?.skills, ...player.lastReal })) {
    const before = lastRealValue(player, key);
    const highest = highestValue(player, key);
    if (!before || !highest) continue;

    const current = visibleSkill(stats, key);
    if (!current) lastReal[key] = { level: before.level, xp: before.xp };
    const { level, xp } = current ?? before;
    if (xp < highest.xp || level < highest.level) {
      peaks[key] = { level: Math.max(level, highest.level), xp: Math.max(xp, highest.xp) };
    }
  }
  return { lastReal, peaks };
}

/** A skill's first real value is a baseline, and so makes no event. */
function eventsOf(player: TrackedPlayer, stats: Stats, occurredAt: number): EventDraft[] {
  const about = { playerId: player.id, playerName: player.name, occurredAt };
  return Object.entries(stats.skills)
    .flatMap(([key, stat]) => {
      const from = highestValue(player, key);
      return from && !isHidden(stat) ? achievementsBetween(key, from, stat) : [];
    })
    .map((event) => ({ ...event, ...about, opponent: null, subjectId: null, outcome: null }));
}
