import type { PageQuery } from "@rivalry/core/api";
import { sql, type RawBuilder } from "kysely";

import { isAfterCursor } from "./paging.ts";
import type { Database, EventRow } from "./schema.ts";

/** One user's events from a moment on: those of one player or, with no `nameKey`, all of them. */
export type EventSource = [userId: string, nameKey: string | null, since: number];

/** Up to this many, reading a whole page from each source costs less than a first look. */
const FEW_SOURCES = 4;

/** A page of the merged sources and one row more, at a cost that does not grow with their history. */
export async function newestEvents(
  { db, dialect }: Database,
  sources: EventSource[],
  { cursor, limit }: PageQuery,
): Promise<EventRow[]> {
  const isInSource = sql`"userId" = source.value ->> 0
    and (source.value ->> 1 is null or "nameKey" = source.value ->> 1)
    and "occurredAt" >= cast(source.value ->> 2 as bigint)
    and ${isAfterCursor("occurredAt", "events.id", cursor)}`;
  const query = (dialect === "sqlite" ? onSqlite : onPostgres)(sources, isInSource, limit + 1);
  return (await query.execute(db)).rows;
}

/** SQLite leaves a source by itself, at its first row that is too old for the page. */
function onSqlite(
  sources: EventSource[],
  isInSource: RawBuilder<unknown>,
  rows: number,
): RawBuilder<EventRow> {
  return sql`select events.* from json_each(${JSON.stringify(sources)}) as source
    cross join events where ${isInSource} ${newest(rows)}`;
}

/** A first look at a few rows of each source tells how far back the page can reach. */
function onPostgres(
  sources: EventSource[],
  isInSource: RawBuilder<unknown>,
  rows: number,
): RawBuilder<EventRow> {
  const merged = (rowsEach: number, since: RawBuilder<unknown>): RawBuilder<EventRow> =>
    sql`select events.* from jsonb_array_elements(${JSON.stringify(sources)}) as source
      cross join lateral (
        select * from events where ${isInSource} and "occurredAt" >= ${since} ${newest(rowsEach)}
      ) as events ${newest(rows)}`;
  if (sources.length <= FEW_SOURCES) return merged(rows, sql`0`);

  const sample = merged(Math.ceil((2 * rows) / sources.length), sql`0`);
  const oldest = sql`select "occurredAt" from (${sample}) as sample offset ${sql.lit(rows - 1)}`;
  return sql`with oldest as materialized (${oldest})
    ${merged(rows, sql`coalesce((select * from oldest), 0)`)}`;
}

function newest(rows: number): RawBuilder<unknown> {
  return sql`order by "occurredAt" desc, events.id desc limit ${sql.lit(rows)}`;
}
