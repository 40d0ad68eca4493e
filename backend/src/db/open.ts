import { API_TIMEOUT_MS } from "@rivalry/core/api";
import { MINUTE_MS } from "@rivalry/core/time";
import { Kysely } from "kysely";

import { migrate } from "./migrate.ts";
import { postgresDialect } from "./postgres.ts";
import type { Db, Tables } from "./schema.ts";
import { sqliteDialect } from "./sqlite.ts";

/** With the wait for a connection, this still ends before a phone gives up. */
const QUERY_TIMEOUT_MS = API_TIMEOUT_MS / 2;
const MIGRATION_TIMEOUT_MS = 10 * MINUTE_MS;

export type DatabaseLocation = { postgresUrl: string } | { sqliteFile: string };

/** Opens the database and brings its schema up to date. */
export async function openDatabase(location: DatabaseLocation): Promise<Db> {
  if ("postgresUrl" in location) {
    const connect = (timeoutMs: number): Db =>
      new Kysely<Tables>({ dialect: postgresDialect(location.postgresUrl, timeoutMs) });
    const migrator = connect(MIGRATION_TIMEOUT_MS);
    await migrate(migrator).finally(() => migrator.destroy());
    return connect(QUERY_TIMEOUT_MS);
  }

  const db = new Kysely<Tables>({ dialect: sqliteDialect(location.sqliteFile) });
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

// Sockets; PostgreSQL's classes for connections, rollbacks, resources and time-outs; SQLite's own.
const OUTAGE_CODE = /^(ECONN|EPIPE|ETIMEDOUT|08|25P03|40|53|57|SQLITE_(BUSY|FULL))/;
// These come from `pg` with no code.
const OUTAGE_MESSAGE = /^Connection terminated|not queryable$|when trying to connect$/;

/** True where the same request may well succeed later. */
export function isDatabaseOutage(error: { code?: string; message: string }): boolean {
  return OUTAGE_CODE.test(error.code ?? "") || OUTAGE_MESSAGE.test(error.message);
}

/** True where a row refers to one that has just been deleted. */
export function isMissingParent({ code }: { code?: string }): boolean {
  return code === "23503" || code === "SQLITE_CONSTRAINT_FOREIGNKEY";
}
