import { setTimeout as sleep } from "node:timers/promises";

import Sqlite from "better-sqlite3";
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type SqliteDatabase,
} from "kysely";

const WAL_ATTEMPTS = 50;
const WAL_RETRY_MS = 100;
const MAPPED_BYTES = 2 ** 30;
const CHECKPOINT_PAGES = 100;
/** Longer statements are rare, and there is one for every size of upload. */
const MAX_CACHED_SQL_LENGTH = 2_000;

/** A deferred transaction that reads and then writes fails at once if another process wrote. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw("begin immediate"));
  }
}

/** SQLite can roll back a change of schema; Kysely assumes that it cannot. */
class AtomicMigrationsAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function sqliteDialect(file: string): Dialect {
  const config = { database: async () => withStatementCache(await openFile(file)) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new ImmediateDriver(config),
    createAdapter: () => new AtomicMigrationsAdapter(),
  });
}

async function openFile(file: string): Promise<Sqlite.Database> {
  const database = new Sqlite(file);
  await switchToWal(database);
  // With less than `full`, a commit is acknowledged before it reaches the disk.
  database.pragma("synchronous = full");
  database.pragma("foreign_keys = on");
  // What a user deletes must not linger in free pages.
  database.pragma("secure_delete = on");
  // Reads that need no system call cost the same in a large file as in a small one.
  database.pragma(`mmap_size = ${MAPPED_BYTES}`);
  // Every request waits for a checkpoint, so many short ones are better than a few long ones.
  database.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGES}`);
  return database;
}

/** Kysely would have SQLite compile each statement anew every time that it runs. */
function withStatementCache(database: Sqlite.Database): SqliteDatabase {
  const cache = new Map<string, Sqlite.Statement>();
  return {
    close: () => database.close(),
    get inTransaction() {
      return database.inTransaction;
    },
    prepare(text) {
      const statement = cache.get(text) ?? database.prepare(text);
      if (text.length <= MAX_CACHED_SQL_LENGTH) cache.set(text, statement);
      return statement;
    },
  };
}

/** The switch ignores the busy time-out, and fails while another process opens the file. */
async function switchToWal(database: Sqlite.Database): Promise<void> {
  for (let attempt = 1; ; attempt++) {
    try {
      database.pragma("journal_mode = wal");
      return;
    } catch (error) {
      const isBusy = error instanceof Sqlite.SqliteError && error.code.startsWith("SQLITE_BUSY");
      if (!isBusy || attempt === WAL_ATTEMPTS) throw error;
      await sleep(WAL_RETRY_MS);
    }
  }
}
