import type { SelectQueryBuilder } from "kysely";

import type { Database, Tables } from "../db/schema.ts";
import type { HiscoresQueue } from "../hiscores/queue.ts";
import type { IdentityProvider } from "./identityProvider.ts";
import type { SendCode } from "./mailer.ts";
import type { KeyedHash } from "./secrets.ts";

/** What the services work with. */
export type Context = Database & {
  now: () => number;
  hash: KeyedHash;
  sendCode: SendCode;
  provider: IdentityProvider | null;
  hiscores: HiscoresQueue;
  /** A function, since the default is known only once the server has its port. */
  publicUrl: () => string;
};

/** Inside, use only the context that is handed over: on SQLite the outer one would wait for ever. */
export function inTransaction<T>(context: Context, work: (tx: Context) => Promise<T>): Promise<T> {
  return context.db.transaction().execute((db) => work({ ...context, db }));
}

/** Holds the rows to the end of the transaction. On SQLite, a transaction already holds them all. */
export function locked<Name extends keyof Tables, Row>(
  { dialect }: Context,
  query: SelectQueryBuilder<Tables, Name, Row>,
): SelectQueryBuilder<Tables, Name, Row> {
  return dialect === "postgres" ? query.forNoKeyUpdate() : query;
}
