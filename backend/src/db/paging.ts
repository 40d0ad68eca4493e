import type { Page, PageQuery } from "@rivalry/core/api";
import { sql, type RawBuilder, type SelectQueryBuilder } from "kysely";

type Moment = "createdAt" | "occurredAt";

/** The last row of the page before, and one row more than the page, to tell if another follows. */
export type PageBounds = { lastTime: number; lastId: string; rows: number };

export function boundsOf({ cursor, limit }: PageQuery): PageBounds {
  const rows = limit + 1;
  if (cursor === undefined) return { lastTime: Number.MAX_SAFE_INTEGER, lastId: "", rows };
  const cut = cursor.indexOf("_");
  return { lastTime: Number(cursor.slice(0, cut)), lastId: cursor.slice(cut + 1), rows };
}

/** Newest first. */
export function paged<Tables, Name extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Name, Row>,
  bounds: PageBounds,
): SelectQueryBuilder<Tables, Name, Row> {
  return query
    .where(isAfterCursor("createdAt", "id", bounds))
    .orderBy(sql.ref("createdAt"), "desc")
    .orderBy(sql.ref("id"), "desc")
    .limit(rowCount(bounds.rows));
}

export function isAfterCursor(moment: Moment, id: string, bounds: PageBounds): RawBuilder<boolean> {
  return sql`(${sql.ref(moment)}, ${sql.ref(id)}) < (${bounds.lastTime}, ${bounds.lastId})`;
}

/** With a bare parameter as its limit, SQLite compiles a statement again on every run. */
export function rowCount(rows: number): RawBuilder<number> {
  return sql`cast(${rows} as integer)`;
}

/** The page in the rows that its bounds gave. */
export function pageOf<Key extends Moment, Item extends Record<Key, number> & { id: string }>(
  rows: Item[],
  moment: Key,
  { limit }: PageQuery,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), nextCursor: last ? `${last[moment]}_${last.id}` : null };
}
