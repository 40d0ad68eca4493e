import { join } from "node:path";

import { HiscoresStandIn } from "@rivalry/testing/hiscores";
import { serveHiscores } from "@rivalry/testing/hiscoresServer";
import { startInbox } from "@rivalry/testing/inbox";
import { startCluster } from "@rivalry/testing/postgres";
import { startServerProcess } from "@rivalry/testing/serverProcess";
import { beforeAll, describe, expect, it, onTestFinished, vi } from "vitest";

import { bundleServer } from "../../scripts/lib/bundle.js";
import { keptSecret } from "../src/dataDir.ts";
import { openDatabase } from "../src/db/open.ts";
import { keyedHash } from "../src/services/secrets.ts";
import { startSession } from "../src/services/sessions.ts";
import { TERMS, outcomeOf, partnerUp, phone, tally, times } from "./support/client.ts";
import {
  DATABASES,
  HERON,
  OTTER,
  POSTGRES_URL,
  closedAfterTest,
  emptyPostgres,
  tempFolder,
} from "./support/world.ts";

vi.setConfig({ testTimeout: 240_000 });
const PATIENCE_MS = 30_000;

// These run the file that the package ships.
let bundle;
beforeAll(async () => void (bundle = await bundleServer()), 120_000);

/** One database, and any number of server processes on it. */
async function site(DATABASE_URL?) {
  const hiscores = new HiscoresStandIn();
  const HISCORES_URL = closedAfterTest(await serveHiscores(hiscores)).url;
  const DATA_DIR = tempFolder();
  async function withDatabase(work) {
    const sqliteFile = join(DATA_DIR, "rivalry.sqlite");
    const db = await openDatabase(DATABASE_URL ? { postgresUrl: DATABASE_URL } : { sqliteFile });
    return work(db).finally(() => db.destroy());
  }
  return {
    hiscores,
    withDatabase,
    async launch(env = {}) {
      const settings = { HISCORES_URL, DATA_DIR, DATABASE_URL, TRUST_PROXY: "loopback", ...env };
      const server = await startServerProcess([bundle], settings);
      onTestFinished(() => server.stop("SIGKILL"));
      return server;
    },
    tokens: (count) =>
      withDatabase((db) => {
        const context = { db, now: Date.now, hash: keyedHash(keptSecret(DATA_DIR)) };
        return times(count, async (index) => (await startSession(context, `user ${index}`)).token);
      }),
  };
}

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
    const post = (index, step, body) =>
      outcomeOf(phone(servers[index % 2].url), `POST /auth/otp/${step}`, body);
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
  await expect(launch({ NODE_ENV: "production" })).rejects.toThrow(
    /SECRET_KEY.*SMTP_URL.*PUBLIC_URL/s,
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
