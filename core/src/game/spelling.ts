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

const positionsByList = new WeakMap<readonly string[], Map<string, number[]>>();

/** Where a list of rows that never changes has this one, in any spelling. */
export function rowsNamed(names: readonly string[], key: string): readonly number[] {
  let positions = positionsByList.get(names);
  if (!positions) {
    positions = new Map();
    for (const [position, name] of names.entries()) {
      const plain = plainSpelling(name);
      positions.set(plain, positions.get(plain)?.concat(position) ?? [position]);
    }
    positionsByList.set(names, positions);
  }
  return positions.get(plainSpelling(key)) ?? [];
}
