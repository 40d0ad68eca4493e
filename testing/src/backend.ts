import { randomUUID } from "node:crypto";

import { readConfig, type Environment } from "@rivalry/backend/config";
import { createServer, type Server, type Dependencies } from "@rivalry/backend/server";

import { FaultSwitch } from "./faultSwitch.ts";
import type { Listening } from "./loopback.ts";

export type BackendOptions = Omit<Dependencies, "now"> & {
  hiscoresUrl: string;
  /** More settings, such as the `env` of an inbox or a provider. */
  env?: Environment;
  port?: number;
  /** Where the server's clock starts. */
  startAt?: number;
};

export type Backend = Listening & {
  faults: FaultSwitch;
  context: Server["context"];
  /** Moves the server's clock on in one jump, as if it had been down, and judges what is then due. */
  advanceClock: (ms: number) => Promise<void>;
  /** Moves the clock on with the server up: it stops for every reading that falls due. */
  runFor: (ms: number) => Promise<void>;
  /** Stops the server's clock at this moment, so that it can follow a test's fake clock. */
  setClock: (now: number) => void;
};

/** The real server in this process, on loopback and an in-memory database. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { hiscoresUrl, env, port = 0, startAt, ...deps } = options;
  const config = readConfig({
    SECRET_KEY: randomUUID(),
    ...env,
    HOST: "127.0.0.1",
    PORT: String(port),
    HISCORES_URL: hiscoresUrl,
  });
  let aheadMs = startAt === undefined ? 0 : startAt - Date.now();
  let stoppedAt: number | null = null;
  const server = await createServer(config, {
    database: { sqliteFile: ":memory:" },
    now: () => (stoppedAt ?? Date.now()) + aheadMs,
    ...deps,
  });
  const faults = new FaultSwitch(server.app);
  const { db, now } = server.context;

  async function advanceClock(ms: number): Promise<void> {
    aheadMs += ms;
    while ((await server.schedule.judgeDue()) > 0);
  }

  async function runFor(ms: number): Promise<void> {
    const end = now() + ms;
    do {
      const races = await db.selectFrom("races").select(["dueAt", "nextJudgeAt"]).execute();
      const times = races.map(({ dueAt, nextJudgeAt }) => Math.max(dueAt ?? end, nextJudgeAt));
      await advanceClock(Math.max(0, Math.min(end, ...times) - now()));
    } while (now() < end);
  }

  return {
    url: await server.listen(),
    faults,
    context: server.context,
    advanceClock,
    runFor,
    setClock: (now) => void (stoppedAt = now - aheadMs),
    close() {
      server.app.server.closeAllConnections();
      return server.close();
    },
  };
}
