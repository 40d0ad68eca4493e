import { isIPv6, type AddressInfo } from "node:net";

import { API_TIMEOUT_MS } from "@rivalry/core/api";
import type { FastifyInstance } from "fastify";

import { addRoutes, createApp, type LogSink } from "./app.ts";
import type { Config } from "./config.ts";
import { dataFile, loadOrCreateSecret } from "./dataDir.ts";
import { openDatabase, type DatabaseLocation } from "./db/open.ts";
import { HiscoresQueue } from "./hiscores/queue.ts";
import { startJobs } from "./jobs.ts";
import { WEB_ROOT } from "./release.ts";
import type { Context } from "./services/context.ts";
import { openIdProvider } from "./services/identityProvider.ts";
import { printCode, smtpMailer } from "./services/mailer.ts";
import { RaceSchedule } from "./services/races/schedule.ts";
import { keyedHash } from "./services/secrets.ts";

export type Dependencies = {
  database?: DatabaseLocation;
  now?: () => number;
  log?: LogSink;
  webRoot?: string;
};

export type Server = {
  app: FastifyInstance;
  context: Context;
  schedule: RaceSchedule;
  /** Gives the address at which the server can be reached from this machine. */
  listen: () => Promise<string>;
  /** Lets the requests and readings under way finish, then closes the database. */
  close: () => Promise<void>;
};

export async function createServer(config: Config, deps: Dependencies = {}): Promise<Server> {
  const { now = Date.now, log = process.stdout, webRoot = WEB_ROOT } = deps;
  const { SMTP_URL, MAIL_FROM } = config;
  const app = createApp(config, log);
  const database = deps.database ?? databaseOf(config);
  let localUrl = "";
  const context: Context = {
    now,
    hash: keyedHash(config.SECRET_KEY ?? loadOrCreateSecret(config.DATA_DIR)),
    sendCode: SMTP_URL && MAIL_FROM ? smtpMailer(SMTP_URL, MAIL_FROM) : printCode,
    provider: openIdProvider(config),
    hiscores: new HiscoresQueue(config.HISCORES_URL, now),
    publicUrl: () => config.PUBLIC_URL ?? localUrl,
    dialect: "postgresUrl" in database ? "postgres" : "sqlite",
    db: await openDatabase(database),
  };
  const schedule = new RaceSchedule(context);
  await addRoutes(app, { config, services: { context, schedule }, webRoot });
  const stopJobs = await startJobs(context, schedule, app.log);

  return {
    app,
    context,
    schedule,
    async listen() {
      await app.listen({ port: config.PORT, host: config.HOST });
      const { port } = app.server.address() as AddressInfo;
      return (localUrl = `http://${reachableHost(config.HOST)}:${port}`);
    },
    async close() {
      stopJobs();
      await Promise.all([drain(app), schedule.stop()]);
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
}: Pick<Config, "DATABASE_URL" | "DATA_DIR">): DatabaseLocation {
  return DATABASE_URL
    ? { postgresUrl: DATABASE_URL }
    : { sqliteFile: dataFile(DATA_DIR, "rivalry.sqlite") };
}

function reachableHost(host: string): string {
  if (host === "0.0.0.0" || host === "::") return "127.0.0.1";
  return isIPv6(host) ? `[${host}]` : host;
}
