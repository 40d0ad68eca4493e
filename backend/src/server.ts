import { isIPv6, type AddressInfo } from "node:net";

import { API_TIMEOUT_MS } from "@rivalry/core/api";
import { MINUTE_MS } from "@rivalry/core/time";
import type { FastifyInstance } from "fastify";

import { addRoutes, createApp, type LogSink } from "./app.ts";
import type { Config } from "./config.ts";
import { dataFile, keptSecret } from "./dataDir.ts";
import { openDatabase, type DatabasePlace } from "./db/open.ts";
import { describeCause } from "./errors.ts";
import { WEB_ROOT } from "./release.ts";
import type { Context } from "./services/context.ts";
import { hiscoresForRaces } from "./services/hiscores.ts";
import { openIdProvider } from "./services/identityProvider.ts";
import { printCode, smtpMailer } from "./services/mailer.ts";
import { keyedHash } from "./services/secrets.ts";
import { sweepExpired } from "./services/sweep.ts";

const SWEEP_INTERVAL_MS = 10 * MINUTE_MS;

export type Dependencies = {
  database?: DatabasePlace;
  now?: () => number;
  log?: LogSink;
  webRoot?: string;
};

export type Server = {
  app: FastifyInstance;
  context: Context;
  /** Gives the address at which the server can be reached from this machine. */
  listen: () => Promise<string>;
  /** Lets the requests under way finish, then closes the database. */
  close: () => Promise<void>;
};

export async function createServer(config: Config, deps: Dependencies = {}): Promise<Server> {
  const { now = Date.now, log = process.stdout, webRoot = WEB_ROOT } = deps;
  const { SMTP_URL, MAIL_FROM, OIDC_ISSUER, OIDC_CLIENT_ID } = config;
  const app = createApp(config, log);
  let localUrl = "";
  const context: Context = {
    now,
    hash: keyedHash(config.SECRET_KEY ?? keptSecret(config.DATA_DIR)),
    sendCode: SMTP_URL && MAIL_FROM ? smtpMailer(SMTP_URL, MAIL_FROM) : printCode,
    provider: OIDC_ISSUER && OIDC_CLIENT_ID ? openIdProvider(OIDC_ISSUER, OIDC_CLIENT_ID) : null,
    openHiscores: hiscoresForRaces(config.HISCORES_URL, now),
    publicUrl: () => config.PUBLIC_URL ?? localUrl,
    db: await openDatabase(deps.database ?? databaseOf(config)),
  };
  await addRoutes(app, { config, context, webRoot });

  const sweep = (): Promise<void> =>
    sweepExpired(context).catch((cause) =>
      app.log.error({ cause: describeCause(cause) }, "Expired records were not cleared"),
    );
  await sweep();
  const sweeper = setInterval(sweep, SWEEP_INTERVAL_MS).unref();

  return {
    app,
    context,
    async listen() {
      await app.listen({ port: config.PORT, host: config.HOST });
      const { port } = app.server.address() as AddressInfo;
      return (localUrl = `http://${reachableHost(config.HOST)}:${port}`);
    },
    async close() {
      clearInterval(sweeper);
      await drain(app);
      await context.db.destroy();
    },
  };
}

/** A connection that was busy when closing began would otherwise idle on until its time-out. */
async function drain(app: FastifyInstance): Promise<void> {
  const closeIdle = setInterval(() => app.server.closeIdleConnections(), 50);
  const giveUp = setTimeout(() => app.server.closeAllConnections(), API_TIMEOUT_MS);
  await app.close();
  clearInterval(closeIdle);
  clearTimeout(giveUp);
}

export function databaseOf({
  DATABASE_URL,
  DATA_DIR,
}: Pick<Config, "DATABASE_URL" | "DATA_DIR">): DatabasePlace {
  return DATABASE_URL
    ? { postgresUrl: DATABASE_URL }
    : { sqliteFile: dataFile(DATA_DIR, "rivalry.sqlite") };
}

function reachableHost(host: string): string {
  if (host === "0.0.0.0" || host === "::") return "127.0.0.1";
  return isIPv6(host) ? `[${host}]` : host;
}
