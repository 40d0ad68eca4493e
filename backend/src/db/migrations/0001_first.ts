import type { ColumnDefinitionBuilder as Column, Kysely } from "kysely";

const required = (column: Column): Column => column.notNull();
const key = (column: Column): Column => column.notNull().primaryKey();
const ownedBy = (parent: string) => (column: Column) =>
  column.notNull().references(parent).onDelete("cascade");
const owner = ownedBy("accounts.id");

const INDEXES = [
  ["sessions", "userId"],
  ["sessions", "expiresAt"],
  ["codes", "expiresAt"],
  ["nonces", "expiresAt"],
  ["counters", "expiresAt"],
  ["challenges", "acceptedByUserId"],
  ["races", "challengeId"],
  ["races", "creatorId", "closesAt"],
  ["races", "opponentId", "closesAt"],
  ["events", "userId", "occurredAt", "id"],
] as const;

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  const tables = [
    schema
      .createTable("accounts")
      .addColumn("id", "text", key)
      .addColumn("identityHash", "text", (column) => column.notNull().unique())
      .addColumn("pushToken", "text")
      .addColumn("createdAt", "bigint", required),
    schema
      .createTable("sessions")
      .addColumn("tokenHash", "text", key)
      .addColumn("userId", "text", owner)
      .addColumn("expiresAt", "bigint", required),
    schema
      .createTable("codes")
      .addColumn("identityHash", "text", key)
      .addColumn("codeHash", "text", required)
      .addColumn("guesses", "integer", required)
      .addColumn("expiresAt", "bigint", required),
    schema
      .createTable("nonces")
      .addColumn("nonceHash", "text", key)
      .addColumn("expiresAt", "bigint", required),
    schema
      .createTable("counters")
      .addColumn("subjectHash", "text", key)
      .addColumn("count", "integer", required)
      .addColumn("expiresAt", "bigint", required),
    schema
      .createTable("challenges")
      .addColumn("id", "text", key)
      .addColumn("clientId", "text")
      .addColumn("status", "text", required)
      .addColumn("challengerUserId", "text", owner)
      .addColumn("challengerPlayerName", "text", required)
      .addColumn("createdAt", "bigint", required)
      .addColumn("expiresAt", "bigint", required)
      .addColumn("acceptedByUserId", "text", (column) => column.references("accounts.id"))
      .addColumn("acceptedPlayerName", "text")
      .addColumn("acceptedAt", "bigint")
      .addColumn("endedAt", "bigint")
      .addUniqueConstraint("challenges_once", ["challengerUserId", "clientId"]),
    schema
      .createTable("races")
      .addColumn("id", "text", key)
      .addColumn("clientId", "text")
      .addColumn("challengeId", "text", ownedBy("challenges.id"))
      .addColumn("creatorId", "text", owner)
      .addColumn("opponentId", "text", owner)
      .addColumn("state", "text", required)
      .addColumn("createdAt", "bigint", required)
      .addColumn("closesAt", "bigint", required)
      .addColumn("nextJudgeAt", "bigint", required)
      .addUniqueConstraint("races_once", ["creatorId", "clientId"]),
    schema
      .createTable("events")
      .addColumn("userId", "text", owner)
      .addColumn("id", "text", required)
      .addColumn("playerName", "text", required)
      .addColumn("nameKey", "text", required)
      .addColumn("type", "text", required)
      .addColumn("skillKey", "text", required)
      .addColumn("value", "bigint", required)
      .addColumn("occurredAt", "bigint", required)
      .addPrimaryKeyConstraint("events_key", ["userId", "id"])
      // Two phones of one user see the same level-up, and give it different ids.
      .addUniqueConstraint("events_once", ["userId", "nameKey", "type", "skillKey", "value"]),
  ];
  for (const table of tables) await table.execute();
  for (const [table, ...columns] of INDEXES) {
    await schema.createIndex(`${table}_${columns[0]}`).on(table).columns(columns).execute();
  }
}
