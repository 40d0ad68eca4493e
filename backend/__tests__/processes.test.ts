import { existsSync } from "node:fs";

import { startInbox } from "@rivalry/testing/inbox";
import { PGBOUNCER, startCluster, startPgBouncer } from "@rivalry/testing/postgres";
import { buildStats } from "@rivalry/testing/stats";
import { describe, expect, it, vi } from "vitest";

import { START_XP, populate } from "../../bench/server/population.ts";
import { TERMS, outcomeOf, partnerUp, phone, tally, times } from "./support/client.ts";
import { startProxy } from "./support/proxy.ts";
import { holdReplies } from "./support/race.ts";
import { site } from "./support/site.ts";
import {
  DATABASES,
  HERON,
  OTTER,
  POSTGRES_URL,
  closedAfterTest,
  emptyPostgres,
} from "./support/world.ts";

vi.setConfig({ testTimeout: 240_000 });
const PATIENCE_MS = 30_000;

describe.each(DATABASES)("server processes on %s", (database) => {
  const emptySite = async () => site(database === "PostgreSQL" ? await emptyPostgres() : undefined);

  it("start together on an empty database, and let one of 200 simultaneous accepts win", async () => {
    const { launch, tokens } = await emptySite();
    const servers = await times(2, () => launch());
    const users = (await tokens(201)).map((token, index) => phone(servers[index % 2].url, token));
    const challenger = users.pop();
    const { id } = await challenger.ok("POST /challenges", { playerName: OTTER });

    const outcomes = await times(200, (index) =>
      outcomeOf(users[index], `POST /challenges/${id}/accept`, { playerName: `Rival ${index}` }),
    );
    expect(tally(outcomes)).toEqual({ 200: 1, "409 challengeUsed": 199 });
    const { acceptedPlayerName } = await challenger.ok(`GET /challenges/${id}`);
    expect(acceptedPlayerName).toBe(`Rival ${outcomes.indexOf("200")}`);
  });

  it("share the limits on codes and on guesses", async () => {
    const inbox = closedAfterTest(await startInbox());
    const { launch } = await emptySite();
    const servers = await times(2, () => launch(inbox.env));
    const client = { "X-Forwarded-For": "10.200.0.1" };
    const post = async (index, step, body) =>
      (await phone(servers[index % 2].url).call(`POST /auth/otp/${step}`, body, client)).outcome;
    const asked = await times(8, (index) => post(index, "request", { email: "a@example.test" }));
    expect(tally(asked)).toEqual({ 204: 5, "429 rateLimited": 3 });

    const email = "b@example.test";
    await post(0, "request", { email });
    const code = inbox.codeFor(email);
    await times(5, (index) =>
      post(index, "verify", { email, code: code === "000000" ? "111111" : "000000" }),
    );
    expect(await post(1, "verify", { email, code })).toBe("401 wrongCode");
  });

  it("share 1,000 due races, and read and judge each once", async () => {
    const { launch, withDatabase, hiscores } = await emptySite();
    const users = await withDatabase((db) => populate(db, "secret", 2_000));
    // Of the ring of races every second one is kept, so that each name is in one race.
    const dropped = users.filter((_user, index) => index % 2).map(({ raceId }) => raceId);
    users.forEach(({ name }, index) =>
      hiscores.set(name, buildStats({ xp: { mining: START_XP + (index % 2) * 100_000 } })),
    );
    hiscores.delayMs = () => 10;
    const servers = await times(2, () => launch());

    const winners = await withDatabase(async (db) => {
      await db.deleteFrom("races").where("id", "in", dropped).execute();
      const { release, untilHeld } = holdReplies(hiscores);
      await db.updateTable("races").set({ dueAt: Date.now() }).execute();
      // Five requests each: both processes have taken work.
      await untilHeld(10);
      release();
      const open = db.selectFrom("races").select("id").where("dueAt", "is not", null);
      await vi.waitUntil(async () => !(await open.executeTakeFirst()), {
        timeout: 200_000,
        interval: 250,
      });
      const races = await db.selectFrom("races").select("state").execute();
      return races.map(({ state }) => JSON.parse(state).winnerName);
    });
    expect(new Set(winners)).toEqual(
      new Set(users.filter((_user, index) => index % 2).map(({ name }) => name)),
    );
    expect(hiscores.requests).toHaveLength(2_000);
    expect(hiscores.mostAtOnce).toBe(10);
    for (const server of servers) expect(server.output()).not.toContain("cause");
  });

  it("take over a race from one that was killed while reading it", async () => {
    const { launch, tokens, withDatabase, hiscores } = await emptySite();
    const killed = await launch();
    const [otter, heron] = (await tokens(2)).map((token) => phone(killed.url, token));
    const { id: challengeId } = await partnerUp(otter, OTTER, heron, HERON);
    hiscores.set(OTTER, buildStats()).set(HERON, buildStats());
    const { release, untilHeld } = holdReplies(hiscores);
    void otter.call("POST /races", { ...TERMS, challengeId }).catch(() => null);
    await untilHeld(2);
    await killed.stop("SIGKILL");
    release();

    // A process has no clock to move, so the claim is made a minute older.
    await withDatabase((db) =>
      db
        .updateTable("races")
        .set((race) => ({ nextJudgeAt: race("nextJudgeAt", "-", 60_000) }))
        .execute(),
    );
    const user = phone((await launch()).url, otter.token);
    await expect
      .poll(() => user.ok("GET /races"), { timeout: PATIENCE_MS })
      .toMatchObject({ items: [{ status: "active" }] });
  });

  it("lose nothing that was acknowledged, through twenty kills under writes", async () => {
    const { launch, tokens, withDatabase } = await emptySite();
    const unused = await tokens(20 * 4);
    const acknowledged = [];
    for (let kill = 0; kill < 20; kill++) {
      const server = await launch();
      const killAt = acknowledged.length + 5 + kill;
      const writers = unused.splice(0, 4).map(async (token) => {
        const user = phone(server.url, token);
        for (;;) {
          const reply = await user
            .call("POST /challenges", { playerName: OTTER })
            .catch(() => null);
          if (!reply) return;
          expect(reply.status).toBe(201);
          if (acknowledged.push(reply.body.id) === killAt) void server.stop("SIGKILL");
        }
      });
      await Promise.all(writers);
      expect(acknowledged.length).toBeGreaterThanOrEqual(killAt);
    }
    const rows = await withDatabase((db) => db.selectFrom("challenges").select("id").execute());
    const kept = new Set(rows.map(({ id }) => id));
    expect(acknowledged.filter((id) => !kept.has(id))).toEqual([]);
  });

  it.skipIf(process.platform === "win32")("finish what is under way on SIGTERM", async () => {
    const { launch, tokens, hiscores } = await emptySite();
    const server = await launch();
    const [otter, heron] = (await tokens(2)).map((token) => phone(server.url, token));
    const { id: challengeId } = await partnerUp(otter, OTTER, heron, HERON);
    hiscores.delayMs = () => 300;

    const underWay = outcomeOf(otter, "POST /races", { ...TERMS, challengeId });
    await vi.waitUntil(() => hiscores.requests.length > 0, PATIENCE_MS);
    expect(await Promise.all([server.stop("SIGTERM"), underWay])).toEqual([0, "201"]);
  });
});

it("prints the code without the address where no mail sender is set, and remembers the user", async () => {
  const { launch } = await site();
  const server = await launch();
  const email = "otter@example.test";
  await phone(server.url).ok("POST /auth/otp/request", { email });
  const code = await vi.waitUntil(() => /code: (\d{6})/.exec(server.output())?.[1], PATIENCE_MS);
  const { token } = await phone(server.url).ok("POST /auth/otp/verify", { email, code });
  await server.stop();
  expect(server.output()).not.toContain(email);
  expect(await outcomeOf(phone((await launch()).url, token), "GET /me/shared")).toBe("200");
});

it("refuses to start in production without its settings", async () => {
  const { launch } = await site();
  await expect(launch({ NODE_ENV: "production", TRUST_PROXY: "" })).rejects.toThrow(
    /SECRET_KEY.*SMTP_URL.*PUBLIC_URL.*TRUST_PROXY/s,
  );
});

it.runIf(POSTGRES_URL)("outlives a crash and restart of PostgreSQL under writes", async () => {
  const cluster = closedAfterTest(await startCluster());
  const { launch, tokens } = await site(cluster.url);
  const { url } = await launch();
  const users = (await tokens(8)).map((token) => phone(url, token));
  const [acknowledged, failures] = [[], []];
  const writers = users.map(async (user) => {
    for (;;) {
      const { status, outcome, body } = await user.call("POST /challenges", { playerName: OTTER });
      if (status !== 201) return failures.push(outcome);
      acknowledged.push(body.id);
    }
  });
  await vi.waitUntil(() => acknowledged.length > 20, { timeout: PATIENCE_MS, interval: 5 });
  await cluster.stop();
  await Promise.all(writers);
  expect(tally(failures)).toEqual({ "503 unavailable": 8 });
  expect(await outcomeOf(users[0], "GET /health/live")).toBe("200");
  expect(await outcomeOf(users[0], "GET /health/ready")).toBe("503 unavailable");

  await cluster.start();
  expect(await outcomeOf(users[0], "GET /health/ready")).toBe("200");
  for (const id of acknowledged) await phone(url).ok(`GET /challenges/${id}`);
  expect(await outcomeOf(users[0], "POST /challenges", { playerName: OTTER })).toBe("201");
});

it.runIf(POSTGRES_URL)(
  "gives up on silent PostgreSQL connections, recovers, and still stops",
  async () => {
    const proxy = closedAfterTest(await startProxy(await emptyPostgres()));
    const { launch, tokens } = await site(proxy.url);
    const server = await launch();
    const user = phone(server.url, (await tokens(1))[0]);
    const write = () => outcomeOf(user, "POST /challenges", { playerName: OTTER });
    expect(await write()).toBe("201");

    proxy.silence();
    expect(await times(10, write)).toContain("503 unavailable");
    await expect.poll(write, { timeout: PATIENCE_MS }).toBe("201");

    await times(10, write);
    proxy.silence();
    const underWay = write().catch(() => null);
    expect(await server.stop("SIGTERM")).toBe(0);
    await underWay;
  },
);

it.runIf(POSTGRES_URL && existsSync(PGBOUNCER)).each(["session", "transaction"])(
  "migrates and judges through PgBouncer with %s pooling",
  async (poolMode) => {
    const cluster = closedAfterTest(await startCluster());
    const bouncer = closedAfterTest(await startPgBouncer(cluster.url, poolMode));
    const { launch, tokens, hiscores } = await site(bouncer.url);
    hiscores.set(OTTER, buildStats()).set(HERON, buildStats());
    const { url } = await launch();
    const [otter, heron] = (await tokens(2)).map((token) => phone(url, token));
    const { id: challengeId } = await partnerUp(otter, OTTER, heron, HERON);
    expect(await otter.ok("POST /races", { ...TERMS, challengeId })).toMatchObject({
      status: "active",
    });
  },
);
