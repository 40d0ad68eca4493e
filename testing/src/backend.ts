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
};

export type Backend = Listening & {
  faults: FaultSwitch;
  context: Server["context"];
  /** Moves the server's clock on. It keeps ticking from there. */
  advanceClock: (ms: number) => void;
  /** Stops the server's clock at this moment, so that it can follow a test's fake clock. */
  setClock: (now: number) => void;
};

/** The real server in this process, on loopback and an in-memory database. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { hiscoresUrl, env, port = 0, ...deps } = options;
  const config = readConfig({
    SECRET_KEY: randomUUID(),
    ...env,
    HOST: "127.0.0.1",
    PORT: String(port),
    HISCORES_URL: hiscoresUrl,
  });
  let aheadMs = 0;
  let stoppedAt: number | null = null;
  const server = await createServer(config, {
    database: { sqliteFile: ":memory:" },
    now: () => (stoppedAt ?? Date.now()) + aheadMs,
    ...deps,
  });
  const faults = new FaultSwitch(server.app);
  return {
    url: await server.listen(),
    faults,
    context: server.context,
    advanceClock: (ms) => void (aheadMs += ms),
    setClock: (now) => void (stoppedAt = now - aheadMs),
    close() {
      server.app.server.closeAllConnections();
      return server.close();
    },
  };
}
