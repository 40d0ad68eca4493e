import { KNOWN_SKILLS, OVERALL, isKnownSkill } from "@rivalry/core/game";
import { DAY_MS } from "@rivalry/core/time";
import {
  sql,
  type ColumnDefinitionBuilder as Column,
  type CreateIndexBuilder,
  type Kysely,
} from "kysely";

const required = (column: Column): Column => column.notNull();

/** As much of a race's stored state as this migration reads. */
type OldState = {
  skillKey: string;
  status: string;
  durationDays: number;
  startAt: number | null;
  endAt: number | null;
  participants: { finishedAt: number | null }[];
};

export async function up(db: Kysely<unknown>): Promise<void> {
  // A skill's name could be any text, which the partner's phone printed. So could a race's.
  const skills = sql.join([...KNOWN_SKILLS, OVERALL]);
  await sql`delete from events where "skillKey" not in (${skills})`.execute(db);

  await keyCodesByClient(db);
  await addRaceSchedule(db);
  await db.schema
    .createTable("racers")
    .addColumn("raceId", "text", (id) => id.notNull().references("races.id").onDelete("cascade"))
    .addColumn("place", "integer", required)
    .addColumn("nameKey", "text", required)
    .addColumn("account", "text", required)
    .addColumn("expiresAt", "bigint", required)
    .addPrimaryKeyConstraint("racers_key", ["raceId", "place"])
    .execute();

  const index = (table: string, column: string): CreateIndexBuilder<string> =>
    db.schema.createIndex(`${table}_${column}`).on(table).column(column);
  await index("racers", "nameKey").execute();
  await index("racers", "expiresAt").execute();
  await index("races", "dueAt").execute();
  await index("challenges", "endedAt").where("endedAt", "is not", null).execute();
  await index("challenges", "expiresAt").where("acceptedAt", "is", null).execute();
  // With every column in the index, a feed is read in order and never touches the table.
  await db.schema.dropIndex("events_userId").execute();
  await index("events", "userId")
    .columns(["occurredAt", "id", "nameKey", "playerName", "type", "skillKey", "value"])
    .execute();
}

async function keyCodesByClient(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable("codes").renameTo("old_codes").execute();
  await db.schema
    .createTable("codes")
    .addColumn("identityHash", "text", required)
    .addColumn("clientHash", "text", required)
    .addColumn("codeHash", "text", required)
    .addColumn("expiresAt", "bigint", required)
    .addPrimaryKeyConstraint("codes_key", ["identityHash", "clientHash"])
    .execute();
  await sql`insert into codes
    select "identityHash", '', "codeHash", "expiresAt" from old_codes where guesses < 5`.execute(
    db,
  );
  await db.schema.dropTable("old_codes").execute();
  await db.schema.createIndex("codes_expiresAt").on("codes").column("expiresAt").execute();
}

/** Open races become due at once, and those that were called off are given their cause. */
async function addRaceSchedule(db: Kysely<unknown>): Promise<void> {
  for (const column of ["dueAt", "requestedAt"]) {
    await db.schema.alterTable("races").addColumn(column, "bigint").execute();
  }
  const { rows } = await sql<{ id: string; state: string }>`select id, state from races`.execute(
    db,
  );
  for (const row of rows) {
    const old = JSON.parse(row.state) as OldState;
    if (!isKnownSkill(old.skillKey)) {
      await sql`delete from races where id = ${row.id}`.execute(db);
      continue;
    }
    const dueAt = old.status === "scheduled" || old.status === "active" ? 0 : null;
    const participants = old.participants.map((racer) => ({ ...racer, readAt: racer.finishedAt }));
    const state = JSON.stringify({ ...old, participants, calledOff: callOffCause(old) });
    await sql`update races set state = ${state}, "dueAt" = ${dueAt} where id = ${row.id}`.execute(
      db,
    );
  }
}

function callOffCause({ status, startAt, endAt, durationDays }: OldState): string | null {
  if (status !== "expired") return null;
  if (startAt === null || endAt === null) return "notStarted";
  return endAt < startAt + durationDays * DAY_MS ? "rivalryEnded" : null;
}
