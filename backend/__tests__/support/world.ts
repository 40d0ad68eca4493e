import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { startBackend } from "@rivalry/testing/backend";
import { HiscoresStandIn } from "@rivalry/testing/hiscores";
import { serveHiscores } from "@rivalry/testing/hiscoresServer";
import { startInbox } from "@rivalry/testing/inbox";
import { scratchDatabase } from "@rivalry/testing/postgres";
import { buildStats } from "@rivalry/testing/stats";
import { onTestFinished } from "vitest";

import { startSession } from "../../src/services/sessions.ts";
import { partnerUp, phone } from "./client.ts";

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;
export const DATABASES = POSTGRES_URL ? ["SQLite", "PostgreSQL"] : ["SQLite"];

export const [OTTER, HERON, PIKE] = ["Moss Otter", "Tin Heron", "Reed Pike"];
export const START_XP = 5_000_000;

export function closedAfterTest(thing) {
  onTestFinished(() => thing.close());
  return thing;
}

export function tempFolder() {
  const folder = mkdtempSync(join(tmpdir(), "rivalry-test-"));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export async function emptyPostgres() {
  const { url, drop } = await scratchDatabase(POSTGRES_URL);
  onTestFinished(drop);
  return url;
}

/** The real server on an empty database, with stand-in hiscores and an inbox around it. */
export async function startWorld(kind = "SQLite", { env = {}, ...options } = {}) {
  const hiscores = new HiscoresStandIn();
  const setMining = (name, mining) => hiscores.set(name, buildStats({ xp: { mining } }));
  for (const name of [OTTER, HERON, PIKE]) setMining(name, START_XP);
  const upstream = closedAfterTest(await serveHiscores(hiscores));
  const inbox = closedAfterTest(await startInbox());
  const logs = [];
  const backend = await startBackend({
    hiscoresUrl: upstream.url,
    env: { ...inbox.env, TRUST_PROXY: "loopback", ...env },
    log: { write: (line) => logs.push(line) },
    webRoot: tempFolder(),
    ...(kind === "PostgreSQL" && { database: { postgresUrl: await emptyPostgres() } }),
    ...options,
  });
  closedAfterTest(backend);
  const { url, context } = backend;

  /** A new user, without the round trip by mail. */
  const user = async () => phone(url, (await startSession(context, randomUUID())).token);
  return {
    ...backend,
    hiscores,
    setMining,
    inbox,
    logs,
    user,
    now: context.now,
    stranger: () => phone(url),
    async signIn(email) {
      const device = phone(url);
      await device.ok("POST /auth/otp/request", { email });
      const { token } = await device.ok("POST /auth/otp/verify", {
        email,
        code: inbox.codeFor(email),
      });
      return phone(url, token);
    },
    async partners() {
      const [otter, heron] = [await user(), await user()];
      const challenge = await partnerUp(otter, OTTER, heron, HERON);
      return { otter, heron, challenge, challengeId: challenge.id };
    },
    dump: () => dumpRows(context.db),
  };
}

/** Every row of every table, whatever tables there are. */
export async function dumpRows(db) {
  const dump = {};
  for (const { name } of await db.introspection.getTables()) {
    dump[name] = await db.selectFrom(name).selectAll().execute();
  }
  return dump;
}
