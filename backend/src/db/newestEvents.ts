import type { PageQuery } from "@rivalry/core/api";
import { sql, type RawBuilder } from "kysely";

import { compiledOnce } from "./compiledOnce.ts";
import { boundsOf, isAfterCursor, rowCount, type PageBounds } from "./paging.ts";
import type { Database, EventRow } from "./schema.ts";

/** One user's events from a moment on: those of one player or, with no `nameKey`, all of them. */
export type EventSource = [userId: string, nameKey: string | null, since: number];

/** `sources` is a list of them as JSON. */
type Args = PageBounds & { sources: string; sampleRows: number };

/** Up to this many, reading a whole page from each source costs less than a first look. */
const FEW_SOURCES = 4;

/** A page of the merged sources and one row more, at a cost that does not grow with their history. */
export function newestEvents(
  database: Database,
  sources: EventSource[],
  page: PageQuery,
): Promise<EventRow[]> {
  const bounds = boundsOf(page);
  const sampleRows = Math.ceil((2 * bounds.rows) / sources.length);
  const onPostgres = sources.length <= FEW_SOURCES ? fromFewOnPostgres : fromManyOnPostgres;
  const read = database.dialect === "sqlite" ? onSqlite : onPostgres;
  return read(database, { ...bounds, sampleRows, sources: JSON.stringify(sources) });
}

/** SQLite leaves a source by itself, at its first row that is too old for the page. */
const onSqlite = compiledOnce(({ db }, args: Args) =>
  sql<EventRow>`select events.* from json_each(${args.sources}) as source
    cross join events where ${isInSource(args)} ${newest(args.rows)}`.compile(db),
);

const fromFewOnPostgres = compiledOnce(({ db }, args: Args) =>
  merged(args, args.rows, sql`0`).compile(db),
);

/** A first look at a few rows of each source tells how far back the page can reach. */
const fromManyOnPostgres = compiledOnce(({ db }, args: Args) =>
  sql<EventRow>`with oldest as materialized (
      select "occurredAt" from (${merged(args, args.sampleRows, sql`0`)}) as sample
      offset ${rowCount(args.rows)} - 1
    ) ${merged(args, args.rows, sql`coalesce((select * from oldest), 0)`)}`.compile(db),
);

function merged(args: Args, rowsEach: number, since: RawBuilder<unknown>): RawBuilder<EventRow> {
  return sql`select events.* from jsonb_array_elements(${args.sources}) as source
    cross join lateral (
      select * from events where ${isInSource(args)} and "occurredAt" >= ${since} ${newest(rowsEach)}
    ) as events ${newest(args.rows)}`;
}

function isInSource(bounds: PageBounds): RawBuilder<boolean> {
  return sql`"userId" = source.value ->> 0
    and (source.value ->> 1 is null or "nameKey" = source.value ->> 1)
    and "occurredAt" >= cast(source.value ->> 2 as bigint)
    and ${isAfterCursor("occurredAt", "events.id", bounds)}`;
}

function newest(rows: number): RawBuilder<unknown> {
  return sql`order by "occurredAt" desc, events.id desc limit ${rowCount(rows)}`;
}
