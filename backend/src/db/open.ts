import { Kysely } from "kysely";

import { migrate } from "./migrate.ts";
import { postgresDialect } from "./postgres.ts";
import type { Db, Tables } from "./schema.ts";
import { sqliteDialect } from "./sqlite.ts";

export type DatabasePlace = { postgresUrl: string } | { sqliteFile: string };

/** Opens the database and brings its schema up to date. */
export async function openDatabase(place: DatabasePlace): Promise<Db> {
  const dialect =
    "postgresUrl" in place ? postgresDialect(place.postgresUrl) : sqliteDialect(place.sqliteFile);
  const db = new Kysely<Tables>({ dialect });
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

// Sockets; PostgreSQL's classes for connections, rollbacks, resources and shutdown; SQLite's own.
const OUTAGE_CODE = /^(ECONN|EPIPE|ETIMEDOUT|08|40|53|57P|SQLITE_(BUSY|FULL))/;
// These come from `pg` with no code.
const OUTAGE_MESSAGE = /^Connection terminated|not queryable$|when trying to connect$/;

/** True where the same request may well succeed later. */
export function isDatabaseOutage(error: { code?: string; message: string }): boolean {
  return OUTAGE_CODE.test(error.code ?? "") || OUTAGE_MESSAGE.test(error.message);
}
