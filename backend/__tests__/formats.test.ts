import { readFileSync } from "node:fs";
import { join } from "node:path";

import { DAY_MS, HOUR_MS } from "@rivalry/core/time";
import Sqlite from "better-sqlite3";
import pg from "pg";
import { describe, expect, it } from "vitest";
import { z } from "zod";

import { openDatabase } from "../src/db/open.ts";
import { levelUp } from "./support/client.ts";
import { gainsOf, startRacers } from "./support/race.ts";
import {
  DATABASES,
  HERON,
  OTTER,
  START_XP,
  emptyPostgres,
  startWorld,
  tempFolder,
} from "./support/world.ts";

// Each sample was made by a release. Never edit one; add another.
const readSample = (name) => readFileSync(new URL(`formats/${name}`, import.meta.url), "utf8");
const SAMPLE_SECRET = "the-secret-of-the-kept-samples-01";

function sqliteWith(dump) {
  const sqliteFile = join(tempFolder(), "rivalry.sqlite");
  new Sqlite(sqliteFile).exec(dump).close();
  return { sqliteFile };
}

async function postgresWith(dump) {
  const postgresUrl = await emptyPostgres();
  const pool = new pg.Pool({ connectionString: postgresUrl });
  await pool.query(dump.replace(/^PRAGMA.*/, "")).finally(() => pool.end());
  return { postgresUrl };
}

describe.each(DATABASES)("an earlier database on %s", (kind) => {
  async function open(dump, startAt?) {
    const database = kind === "SQLite" ? sqliteWith(dump) : await postgresWith(dump);
    const world = await startWorld("SQLite", {
      database,
      startAt,
      env: { SECRET_KEY: SAMPLE_SECRET },
    });
    return { ...world, heron: await world.signIn("heron@example.test") };
  }

  it("opens from release 1.0.0, with each user's records under their address", async () => {
    const { heron, context } = await open(readSample("1.0.0.sql"));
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

  it("judges 1.0.0's open races, says why others were called off, and drops free text", async () => {
    const startAt = Date.now() - HOUR_MS;
    const racer = (playerName, startXp) => ({
      playerName,
      startXp,
      currentXp: startXp,
      finishedAt: null,
    });
    const inserts = [
      { status: "active" },
      { status: "expired", startAt: null, endAt: null },
      { status: "expired", endAt: startAt + 1 },
      { status: "expired" },
      { status: "active", skillKey: "buy cheap gold" },
    ].map((fields, index) => {
      const state = JSON.stringify({
        ...{ skillKey: "mining", targetXp: 10_000, durationDays: 1, winnerName: null },
        ...{ startAt, endAt: startAt + DAY_MS, ...fields },
        participants: [racer(OTTER, START_XP - 10_000), racer(HERON, START_XP)],
      });
      return `insert into races select 'race ${index}', null, "challengeId", "creatorId", "opponentId",
        '${state}', ${startAt - index}, ${startAt + DAY_MS}, 0 from races limit 1;`;
    });
    const freeText = `insert into events select "userId", 'spam', "playerName", "nameKey", type,
      'buy cheap gold', value, "occurredAt" from events;`;
    const { heron, runFor } = await open(
      [readSample("1.0.0.sql"), ...inserts, freeText].join("\n"),
    );
    await runFor(0);

    expect((await heron.ok("GET /races")).items).toMatchObject([
      { status: "finished", winnerName: OTTER },
      { calledOff: "notStarted" },
      { calledOff: "rivalryEnded" },
      { calledOff: null },
    ]);
    expect((await heron.ok("GET /events")).items).toMatchObject([{ skillKey: "fishing" }]);
  });

  it("opens from schema 2, and goes on with its race and what it knew of the racers", async () => {
    const { heron, setMining, runFor } = await open(
      readSample("schema-2.sql"),
      Date.UTC(2027, 0, 1, 0, 30),
    );
    setMining(OTTER, 100_000_000);
    setMining(HERON, START_XP + 4_000);
    await runFor(HOUR_MS);
    expect((await heron.ok("GET /races")).items.map(gainsOf)).toEqual([[0, 4_000]]);
    expect((await heron.ok("GET /events")).items).toMatchObject([{ playerName: OTTER, value: 70 }]);
  });
});

it("gives replies that a 1.0.0 phone can read", async () => {
  const replies = JSON.parse(readSample("1.0.0-replies.schema"));
  const asOldPhone = (name, body) => z.fromJSONSchema(replies[name]).parse(body);
  const { otter, heron, start, stranger, challengeId, now, runFor } = await startRacers("SQLite");
  await start();
  await runFor(1_000);
  await start();
  await heron.ok("POST /events", { events: [levelUp(HERON, 70, now())] });
  expect(asOldPhone("events", await otter.ok("GET /events")).items).toHaveLength(1);

  const statuses = async () =>
    asOldPhone("poll", await otter.ok("GET /me/shared")).races.items.map(({ status }) => status);
  expect(await statuses()).toEqual(["scheduled", "active"]);
  await heron.ok(`DELETE /challenges/${challengeId}`);
  expect(await statuses()).toEqual(["expired", "expired"]);
  const preview = await stranger().ok(`GET /challenges/${challengeId}`);
  expect(asOldPhone("preview", preview).status).toBe("accepted");
});

it("refuses a database that a newer release has migrated, and says so", async () => {
  const later = "insert into kysely_migration values ('9999_later', '2099')";
  await expect(openDatabase(sqliteWith(readSample("1.0.0.sql") + later))).rejects.toThrow(
    "newer release",
  );
});

it("leaves nothing of a migration that fails halfway", async () => {
  const { sqliteFile } = sqliteWith("create table racers (id text)");
  await expect(openDatabase({ sqliteFile })).rejects.toThrow("already exists");
  const after = new Sqlite(sqliteFile);
  expect(after.prepare("select 1 from sqlite_master where name = 'accounts'").all()).toEqual([]);
  after.close();
});
