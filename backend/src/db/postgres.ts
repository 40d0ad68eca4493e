import {
  CompiledQuery,
  PostgresDialect,
  PostgresDriver,
  type DatabaseConnection,
  type Dialect,
} from "kysely";
import pg from "pg";

const CONNECT_TIMEOUT_MS = 4_000;

/** No query, and no transaction as a whole, outlasts `timeoutMs`. */
export function postgresDialect(connectionString: string, timeoutMs: number): Dialect {
  // A process that freezes must not hold its row locks against the others. These are set for each
  // transaction, because PgBouncer refuses them as start-up parameters.
  const begin = CompiledQuery.raw(`begin;
    set local statement_timeout = ${timeoutMs};
    set local idle_in_transaction_session_timeout = ${timeoutMs}`);
  class TimedDriver extends PostgresDriver {
    override async beginTransaction(connection: DatabaseConnection): Promise<void> {
      await connection.executeQuery(begin);
    }
  }

  const config = { pool: createPool(connectionString, timeoutMs) };
  return Object.assign(new PostgresDialect(config), {
    createDriver: () => new TimedDriver(config),
  });
}

function createPool(connectionString: string, timeoutMs: number): pg.Pool {
  // Every bigint here is a moment, a count or an amount of XP, far below 2^53.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // A silent connection never finishes closing, and must not keep the process alive.
    allowExitOnIdle: true,
  });

  // With no listener, a dropped connection ends the process. Its query fails and it is replaced.
  const ignore = (): void => undefined;
  pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));

  // pg's own `query_timeout` would put a silent connection back in the pool.
  const timers = new WeakMap<pg.PoolClient, NodeJS.Timeout>();
  pool.on("acquire", (client) =>
    timers.set(
      client,
      setTimeout(() => void client.end(), timeoutMs),
    ),
  );
  pool.on("release", (_error, client) => clearTimeout(timers.get(client)));
  return pool;
}
