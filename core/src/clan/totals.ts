import { OVERALL, countMaxedSkills, visibleSkill } from "../game/index.ts";
import type { TrackedPlayer } from "../player/index.ts";

export type ClanTotals = {
  level: number;
  xp: number;
  maxedCount: number;
  /** Over the counted members. */
  averageLevel: number | null;
  /** Members who have a total. The others add nothing. */
  counted: number;
  oldestReadingAt: number | null;
};

export function clanTotals(
  members: readonly Pick<TrackedPlayer, "stats" | "lastSyncedAt">[],
): ClanTotals {
  const sum = (values: readonly number[]): number =>
    values.reduce((total, value) => total + value, 0);
  const overalls = members.flatMap(({ stats }) => visibleSkill(stats, OVERALL) ?? []);
  const readings = members.flatMap(({ lastSyncedAt }) => lastSyncedAt ?? []);
  const level = sum(overalls.map((overall) => overall.level));
  return {
    level,
    xp: sum(overalls.map((overall) => overall.xp)),
    maxedCount: sum(members.map(({ stats }) => (stats ? countMaxedSkills(stats) : 0))),
    averageLevel: overalls.length > 0 ? Math.round(level / overalls.length) : null,
    counted: overalls.length,
    oldestReadingAt: readings.length > 0 ? Math.min(...readings) : null,
  };
}
