import { readFileSync } from "node:fs";
import { join } from "node:path";

import Sqlite from "better-sqlite3";
import { expect, it } from "vitest";

import { openDatabase } from "../src/db/open.ts";
import { HERON, OTTER, startWorld, tempFolder } from "./support/world.ts";

// Each sample is a dump of a database that a release made. Never edit one; add another.
const SAMPLE_SECRET = "the-secret-of-the-kept-samples-01";

function restore(sample) {
  const sqliteFile = join(tempFolder(), "rivalry.sqlite");
  const dump = readFileSync(new URL(`formats/${sample}`, import.meta.url), "utf8");
  new Sqlite(sqliteFile).exec(dump).close();
  return sqliteFile;
}

it("opens a database of release 1.0.0, and finds each user's records by their address", async () => {
  const database = { sqliteFile: restore("1.0.0.sql") };
  const { signIn, context } = await startWorld("SQLite", {
    database,
    env: { SECRET_KEY: SAMPLE_SECRET },
  });
  const heron = await signIn("heron@example.test");

  expect((await heron.ok("GET /challenges")).items).toMatchObject([
    { role: "acceptor", challengerPlayerName: OTTER, acceptedPlayerName: HERON, endedAt: null },
  ]);
  expect((await heron.ok("GET /events")).items).toMatchObject([{ playerName: OTTER, value: 70 }]);
  const { id } = await context.db.selectFrom("races").select("id").executeTakeFirstOrThrow();
  expect(await heron.ok(`GET /races/${id}`)).toMatchObject({
    status: "finished",
    winnerName: HERON,
    participants: [{ currentXp: 5_000_000 }, { currentXp: 5_012_000 }],
  });
});

it("refuses a database that a newer release has migrated, and says so", async () => {
  const sqliteFile = restore("1.0.0.sql");
  new Sqlite(sqliteFile).exec("insert into kysely_migration values ('9999_later', '2099')").close();
  await expect(openDatabase({ sqliteFile })).rejects.toThrow("newer release");
});

it("leaves nothing of a migration that fails halfway", async () => {
  const sqliteFile = join(tempFolder(), "rivalry.sqlite");
  new Sqlite(sqliteFile).exec("create table events (id text)").close();
  await expect(openDatabase({ sqliteFile })).rejects.toThrow("already exists");
  const after = new Sqlite(sqliteFile);
  expect(after.prepare("select 1 from sqlite_master where name = 'accounts'").all()).toEqual([]);
  after.close();
});
