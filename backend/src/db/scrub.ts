import { sql } from "kysely";

import type { Database } from "./schema.ts";

/** A file up to this size is rewritten in a fraction of a second. */
const QUICK_REWRITE_BYTES = 32 * 2 ** 20;

/**
 * Takes what was deleted out of SQLite's file and its log. Moving rows between pages also leaves
 * stray copies, which only a rewrite removes. Requests wait for that, so a large file is left out.
 */
export async function scrubDeleted(
  { db, dialect }: Database,
  maxBytes = QUICK_REWRITE_BYTES,
): Promise<void> {
  if (dialect !== "sqlite") return;
  const { rows } = await sql<{ bytes: number }>`
    select page_count * page_size as bytes from pragma_page_count, pragma_page_size`.execute(db);
  if (rows.every(({ bytes }) => bytes <= maxBytes)) await sql`vacuum`.execute(db);
  await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
