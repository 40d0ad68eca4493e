import { API_TIMEOUT_MS } from "@rivalry/core/api";
import { PostgresDialect, type Dialect } from "kysely";
import pg from "pg";

export function postgresDialect(connectionString: string): Dialect {
  // Every bigint here is a moment, a count or an amount of XP, far below 2^53.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    keepAlive: true,
    connectionTimeoutMillis: API_TIMEOUT_MS / 2,
    // A process that freezes must not hold its row locks against the others.
    idle_in_transaction_session_timeout: API_TIMEOUT_MS,
  });

  // Unheard, a dropped connection ends the process. Its query fails and the pool replaces it.
  const ignore = (): void => undefined;
  pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));
  return new PostgresDialect({ pool });
}
