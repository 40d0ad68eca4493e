import type { CompiledQuery } from "kysely";

import type { Database } from "./schema.ts";

class Placeholder {
  constructor(readonly name: string) {}
}

const PLACEHOLDERS = new Proxy({}, { get: (_target, name: string) => new Placeholder(name) });

/**
 * For the queries of every poll, where building the SQL would cost as much as running it. `build` is
 * called once for each dialect, with placeholders: it may pass its arguments on as values, and no more.
 */
export function compiledOnce<Args extends Record<string, string | number>, Row>(
  build: (database: Database, args: Args) => CompiledQuery<Row>,
): (database: Database, args: Args) => Promise<Row[]> {
  const compiled: Partial<Record<Database["dialect"], CompiledQuery<Row>>> = {};
  return async (database, args) => {
    const query = (compiled[database.dialect] ??= build(database, PLACEHOLDERS as Args));
    const parameters = query.parameters.map((value) =>
      value instanceof Placeholder ? args[value.name] : value,
    );
    return (await database.db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
