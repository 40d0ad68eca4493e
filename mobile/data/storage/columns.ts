import { ownValue, type Stats } from "@rivalry/core/game";

/** The first value, then each difference, with trailing zeros cut. */
export type Column = number[];

/** Several readings, a column for each field: level, XP and rank by skill; kills and rank by boss. */
export type StatColumns = {
  skills: string[];
  bosses: string[];
  skillColumns: Column[];
  bossColumns: Column[];
};

/** In the XP or kills column: this reading did not list the row. */
const ABSENT = -2;
export const SKILL_FIELDS = { level: 0, xp: 1, rank: 2, count: 3 } as const;
export const BOSS_FIELDS = { kills: 0, rank: 1, count: 2 } as const;

export function packColumn(values: readonly number[]): Column {
  const column = values.map((value, index) => value - (values[index - 1] ?? 0));
  while (column.at(-1) === 0) column.pop();
  return column;
}

export function unpackColumn(column: Column | undefined, length: number): number[] {
  const values: number[] = [];
  for (let index = 0, value = 0; index < length; index++) {
    value += column?.[index] ?? 0;
    values.push(value);
  }
  return values;
}

export function packStats(readings: readonly Stats[]): StatColumns {
  const skills = [...new Set(readings.flatMap((stats) => Object.keys(stats.skills)))];
  const bosses = [...new Set(readings.flatMap((stats) => Object.keys(stats.bosses)))];
  return {
    skills,
    bosses,
    skillColumns: skills.flatMap((key) => {
      const rows = readings.map((stats) => ownValue(stats.skills, key));
      return [
        packColumn(rows.map((row) => row?.level ?? 0)),
        packColumn(rows.map((row) => row?.xp ?? ABSENT)),
        packColumn(rows.map((row) => row?.rank ?? 0)),
      ];
    }),
    bossColumns: bosses.flatMap((key) => {
      const rows = readings.map((stats) => ownValue(stats.bosses, key));
      return [
        packColumn(rows.map((row) => row?.kills ?? ABSENT)),
        packColumn(rows.map((row) => row?.rank ?? 0)),
      ];
    }),
  };
}

/** The one reading at `position`. */
export function unpackStats(columns: StatColumns, position: number): Stats {
  const { skillColumns, bossColumns } = columns;
  const stats: Stats = { skills: {}, bosses: {} };
  columns.skills.forEach((key, row) => {
    const first = row * SKILL_FIELDS.count;
    const xp = valueAt(skillColumns[first + SKILL_FIELDS.xp], position);
    if (xp === ABSENT) return;
    const level = valueAt(skillColumns[first + SKILL_FIELDS.level], position);
    stats.skills[key] = {
      level,
      xp,
      rank: valueAt(skillColumns[first + SKILL_FIELDS.rank], position),
    };
  });
  columns.bosses.forEach((key, row) => {
    const first = row * BOSS_FIELDS.count;
    const kills = valueAt(bossColumns[first + BOSS_FIELDS.kills], position);
    if (kills === ABSENT) return;
    stats.bosses[key] = { kills, rank: valueAt(bossColumns[first + BOSS_FIELDS.rank], position) };
  });
  return stats;
}

function valueAt(column: Column = [], position: number): number {
  let value = 0;
  for (let index = Math.min(position, column.length - 1); index >= 0; index--)
    value += column[index] ?? 0;
  return value;
}

/** Plain loops, because a schema library is far too slow for this many numbers. */
export function isStatColumns(value: unknown): value is StatColumns {
  const { skills, bosses, skillColumns, bossColumns } = (value ?? {}) as Record<string, unknown>;
  return (
    areNames(skills) &&
    areNames(bosses) &&
    areColumns(skillColumns, skills.length * SKILL_FIELDS.count) &&
    areColumns(bossColumns, bosses.length * BOSS_FIELDS.count)
  );
}

export function isColumn(value: unknown): value is Column {
  if (!Array.isArray(value)) return false;
  for (let index = 0; index < value.length; index++)
    if (!Number.isSafeInteger(value[index])) return false;
  return true;
}

function areColumns(value: unknown, count: number): boolean {
  return Array.isArray(value) && value.length === count && value.every(isColumn);
}

function areNames(value: unknown): value is string[] {
  return (
    Array.isArray(value) && value.every((name) => typeof name === "string" && name !== "__proto__")
  );
}
