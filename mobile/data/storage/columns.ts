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
import type { MetricValue } from "@rivalry/core/history";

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
  const packed: StatColumns = {};
  for (const kind of METRIC_KINDS) {
    const lists = readings.map((stats): Record<string, Row> => stats[STATS_FIELDS[kind]]);
    const names = [...new Set(lists.flatMap(Object.keys))];
    packed[STATS_FIELDS[kind]] = names;
    packed[`${kind}Columns`] = names.flatMap((name) => {
      const rows = lists.map((list) => ownValue(list, name) ?? ABSENT_ROW);
      return FIELDS[kind].map((field) => packColumn(rows.map((row) => row[field] ?? 0)));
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

/** One metric's value in each reading, or null where it is hidden. Other rows stay packed. */
export function unpackMetric(
  packed: StatColumns,
  { kind, key }: Metric,
  length: number,
): (MetricValue | null)[] {
  const columns = packed[`${kind}Columns`] ?? [];
  const leastXp = key === OVERALL ? sumsOfSkills(packed, length) : [];
  const found = new Array<MetricValue | null>(length).fill(null);
  for (const row of rowsNamed(packed[STATS_FIELDS[kind]] ?? [], key)) {
    const first = row * FIELDS[kind].length;
    const levels = kind === "skill" ? columns[first] : undefined;
    const values = columns[levels ? first + 1 : first] ?? [];
    for (let i = 0, value = 0, level = 0; i < length; i++) {
      value += values[i] ?? 0;
      level += levels?.[i] ?? 0;
      if (levels ? !isHidden({ level, xp: value }, leastXp[i]) : value >= 0)
        found[i] = { value, level };
    }
  }
  return found;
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
