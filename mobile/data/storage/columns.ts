import {
  METRIC_KINDS,
  OVERALL,
  STATS_FIELDS,
  isHidden,
  ownValue,
  rowsNamed,
  type Metric,
  type MetricKind,
  type Stats,
} from "@rivalry/core/game";
import type { MetricValues } from "@rivalry/core/history";

/** The first value, then each difference, with trailing zeros cut. */
export type Column = number[];

/** Several readings. For each kind of metric: the rows' names, then a column for each field of each. */
export type StatColumns = { [Kind in MetricKind as (typeof STATS_FIELDS)[Kind]]?: string[] } & {
  [Kind in MetricKind as `${Kind}Columns`]?: Column[];
};

const FIELDS = {
  skill: ["level", "xp", "rank"],
  boss: ["count", "rank"],
  activity: ["count", "rank"],
} as const;

/** As XP or a count: this reading did not list the row. */
const ABSENT = -2;
const ABSENT_ROW = { level: 0, xp: ABSENT, count: ABSENT, rank: 0 };
type Row = Partial<typeof ABSENT_ROW>;

/** Packs the values after the first `length` of those in `earlier`. */
export function packColumn(values: readonly number[], earlier: Column = [], length = 0): Column {
  const column = earlier.slice(0, length);
  let before = column.reduce((sum, step) => sum + step, 0);
  while (column.length < length) column.push(0);
  for (const value of values) {
    column.push(value - before);
    before = value;
  }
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

/** Packs the readings after the first `length` of those in `earlier`, which never become objects. */
export function packStats(
  readings: readonly Stats[],
  earlier: StatColumns = {},
  length = 0,
): StatColumns {
  const packed: StatColumns = {};
  for (const kind of METRIC_KINDS) {
    const lists = readings.map((stats): Record<string, Row> => stats[STATS_FIELDS[kind]]);
    const known = earlier[STATS_FIELDS[kind]] ?? [];
    const added = new Set(lists.flatMap(Object.keys));
    for (const name of known) added.delete(name);
    const names = [...known, ...added];
    const columns = earlier[`${kind}Columns`] ?? [];
    packed[STATS_FIELDS[kind]] = names;
    packed[`${kind}Columns`] = names.flatMap((name, position) => {
      const rows = lists.map((list) => ownValue(list, name) ?? ABSENT_ROW);
      return FIELDS[kind].map((field, index, { length: width }) =>
        packColumn(
          rows.map((row) => row[field] ?? 0),
          columns[position * width + index] ?? [ABSENT_ROW[field]],
          length,
        ),
      );
    });
  }
  return packed;
}

export function unpackStats(packed: StatColumns, length: number): Stats[] {
  const readings = Array.from({ length }, (): Stats => ({
    skills: {},
    bosses: {},
    activities: {},
  }));
  for (const kind of METRIC_KINDS) {
    const columns = packed[`${kind}Columns`] ?? [];
    const lists = readings.map((stats): Record<string, Row> => stats[STATS_FIELDS[kind]]);
    let next = 0;
    for (const name of packed[STATS_FIELDS[kind]] ?? []) {
      const levels = kind === "skill" ? columns[next++] : undefined;
      unpackRow(lists, name, levels, columns[next++], columns[next++]);
    }
  }
  return readings;
}

/** Launch does this for every row of every player, so readings in which a row is the same share it. */
function unpackRow(
  lists: Record<string, Row>[],
  name: string,
  levels?: Column,
  values: Column = [],
  ranks: Column = [],
): void {
  let level = 0;
  let value = 0;
  let rank = 0;
  let row: Row | undefined;
  for (let i = 0; i < lists.length; i++) {
    if (!row || values[i] || ranks[i] || levels?.[i]) {
      level += levels?.[i] ?? 0;
      value += values[i] ?? 0;
      rank += ranks[i] ?? 0;
      row = levels ? { level, xp: value, rank } : { count: value, rank };
    }
    const list = lists[i];
    if (list && value !== ABSENT) list[name] = row;
  }
}

/** Puts one metric's value in each reading into `found`, from `start` on. Other rows stay packed. */
export function unpackMetric(
  packed: StatColumns,
  { kind, key }: Metric,
  length: number,
  found: MetricValues,
  start: number,
): void {
  const columns = packed[`${kind}Columns`] ?? [];
  const leastXp = key === OVERALL ? sumsOfSkills(packed, length) : undefined;
  for (const row of rowsNamed(packed[STATS_FIELDS[kind]] ?? [], key)) {
    const first = row * FIELDS[kind].length;
    const levels = kind === "skill" ? columns[first] : undefined;
    const values = columns[levels ? first + 1 : first] ?? [];
    for (let i = 0, value = 0, level = 0, isShown = false; i < length; i++) {
      const more = values[i] ?? 0;
      const moreLevels = levels?.[i] ?? 0;
      value += more;
      level += moreLevels;
      // A row that is shown stays so for as long as it only rises.
      if (!isShown || more < 0 || moreLevels < 0 || leastXp)
        isShown = levels ? !isHidden({ level, xp: value }, leastXp?.[i]) : value >= 0;
      if (!isShown) continue;
      found.values[start + i] = value;
      found.levels[start + i] = level;
    }
  }
}

function sumsOfSkills({ skills = [], skillColumns = [] }: StatColumns, length: number): number[] {
  const sums = new Array<number>(length).fill(0);
  skills.forEach((name, row) => {
    if (name === OVERALL) return;
    const column = skillColumns[row * FIELDS.skill.length + 1] ?? [];
    for (let i = 0, xp = 0; i < length; i++) {
      xp += column[i] ?? 0;
      if (xp > 0) sums[i] = (sums[i] ?? 0) + xp;
    }
  });
  return sums;
}

/** Plain loops, because a schema library is far too slow for this many numbers. */
export function isStatColumns(value: unknown): value is StatColumns {
  const packed = (value ?? {}) as Record<string, unknown>;
  return (
    packed.skills !== undefined &&
    METRIC_KINDS.every((kind) => {
      const { [STATS_FIELDS[kind]]: names = [], [`${kind}Columns`]: columns = [] } = packed;
      return (
        Array.isArray(names) &&
        names.every((name) => typeof name === "string" && name !== "__proto__") &&
        Array.isArray(columns) &&
        columns.length === names.length * FIELDS[kind].length &&
        columns.every(isColumn)
      );
    })
  );
}

export function isColumn(value: unknown): value is Column {
  if (!Array.isArray(value)) return false;
  for (let index = 0; index < value.length; index++)
    if (!Number.isSafeInteger(value[index])) return false;
  return true;
}
