import type { Page, PageQuery } from "@rivalry/core/api";
import { sql, type RawBuilder, type SelectQueryBuilder } from "kysely";

type Moment = "createdAt" | "occurredAt";

/** Newest first from the cursor, with one row more than the page, to tell if another follows. */
export function paged<Tables, Name extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Name, Row>,
  moment: Moment,
  { cursor, limit }: PageQuery,
): SelectQueryBuilder<Tables, Name, Row> {
  // With the limit as a parameter, SQLite compiles the statement again on every run.
  const ordered = query
    .orderBy(sql.ref(moment), "desc")
    .orderBy(sql.ref("id"), "desc")
    .limit(sql.lit(limit + 1));
  return cursor === undefined ? ordered : ordered.where(isAfterCursor(moment, "id", cursor));
}

export function isAfterCursor(moment: Moment, id: string, cursor?: string): RawBuilder<boolean> {
  if (cursor === undefined) return sql`true`;
  const cut = cursor.indexOf("_");
  const [lastTime, lastId] = [Number(cursor.slice(0, cut)), cursor.slice(cut + 1)];
  return sql`(${sql.ref(moment)}, ${sql.ref(id)}) < (${lastTime}, ${lastId})`;
}

/** The page in the rows of a `paged` query. */
export function pageOf<Key extends Moment, Item extends Record<Key, number> & { id: string }>(
  rows: Item[],
  moment: Key,
  { limit }: PageQuery,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), nextCursor: last ? `${last[moment]}_${last.id}` : null };
}
