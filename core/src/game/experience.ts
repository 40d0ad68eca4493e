export const MAX_LEVEL = 99;
export const MAX_SKILL_XP = 200_000_000;
export const XP_MILESTONES = [1e6, 5e6, 10e6, 50e6, 100e6, MAX_SKILL_XP] as const;

/** The curve carries on past 99; 126 is the last level that fits under the XP cap. */
const LAST_VIRTUAL_LEVEL = 126;

const thresholds = buildThresholds();

function buildThresholds(): number[] {
  const table = [0];
  let points = 0;
  for (let level = 1; level < LAST_VIRTUAL_LEVEL; level++) {
    points += Math.floor(level + 300 * 2 ** (level / 7));
    table.push(Math.floor(points / 4));
  }
  return table;
}

export function xpForLevel(level: number): number {
  const xp = thresholds[level - 1];
  if (xp === undefined) throw new RangeError(`There is no level ${level}`);
  return xp;
}

export function virtualLevelForXp(xp: number): number {
  const firstOutOfReach = thresholds.findIndex((threshold) => threshold > xp);
  return firstOutOfReach === -1 ? LAST_VIRTUAL_LEVEL : Math.max(1, firstOutOfReach);
}

export function levelForXp(xp: number): number {
  return Math.min(MAX_LEVEL, virtualLevelForXp(xp));
}

export type LevelProgress = {
  level: number;
  /** Null at 99, where the goal is the XP cap. */
  nextLevel: number | null;
  goalXp: number;
  remainingXp: number;
  fraction: number;
};

export function levelProgress(xp: number): LevelProgress {
  const level = levelForXp(xp);
  const nextLevel = level < MAX_LEVEL ? level + 1 : null;
  const floorXp = xpForLevel(level);
  const goalXp = nextLevel === null ? MAX_SKILL_XP : xpForLevel(nextLevel);
  const fraction = Math.min(1, (xp - floorXp) / (goalXp - floorXp));
  return { level, nextLevel, goalXp, remainingXp: Math.max(0, goalXp - xp), fraction };
}
