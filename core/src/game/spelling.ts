const plainSpellings = new Map<string, string>();

/** The hiscores have respelt rows. Two that differ only in case or punctuation are the same row. */
export function plainSpelling(name: string): string {
  let plain = plainSpellings.get(name);
  if (plain === undefined) {
    plain = name.toLowerCase().replace(/[^a-z0-9]/g, "");
    plainSpellings.set(name, plain);
  }
  return plain;
}

export function isSameRow(one: string, other: string): boolean {
  return plainSpelling(one) === plainSpelling(other);
}

/** Keys come from links and replies, so "constructor" must find nothing. */
export function ownValue<T>(record: Readonly<Record<string, T>>, key: string): T | undefined {
  return Object.hasOwn(record, key) ? record[key] : undefined;
}

/** The row, however it is spelt in `rows`. */
export function findRow<T>(rows: Readonly<Record<string, T>>, key: string): T | undefined {
  if (Object.hasOwn(rows, key)) return rows[key];
  const spelling = Object.keys(rows).find((other) => isSameRow(key, other));
  return spelling === undefined ? undefined : rows[spelling];
}

type Positions = Map<string, number[]>;

const positionsByList = new WeakMap<readonly string[], Positions>();
/** Every stored part of every history has its own list, and nearly all are alike. */
const positionsByNames = new Map<string, Positions>();

/** Where a list of rows that never changes has this one, in any spelling. */
export function rowsNamed(names: readonly string[], key: string): readonly number[] {
  let positions = positionsByList.get(names);
  if (!positions) {
    const text = JSON.stringify(names);
    positions = positionsByNames.get(text) ?? positionsOf(names);
    positionsByNames.set(text, positions);
    positionsByList.set(names, positions);
  }
  return positions.get(plainSpelling(key)) ?? [];
}

function positionsOf(names: readonly string[]): Positions {
  const positions: Positions = new Map();
  for (const [position, name] of names.entries()) {
    const plain = plainSpelling(name);
    positions.set(plain, positions.get(plain)?.concat(position) ?? [position]);
  }
  return positions;
}
