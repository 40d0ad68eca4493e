import { execFile, execFileSync, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

import { listenOnLoopback, type Listening } from "./loopback.ts";

const DEBIAN_HOME = "/usr/lib/postgresql";
export const PGBOUNCER = "/usr/sbin/pgbouncer";

const runProgram = promisify(execFile);

export type Cluster = {
  url: string;
  /** As in a crash: no checkpoint, and every connection is cut. */
  stop: () => Promise<void>;
  start: () => Promise<void>;
  close: () => Promise<void>;
};

/** A private PostgreSQL in a temporary folder, on a free port of loopback. */
export async function startCluster(): Promise<Cluster> {
  const folder = mkdtempSync(join(tmpdir(), "rivalry-postgres-"));
  const owner = unprivilegedOwner();
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const run = async (program: string, ...args: string[]): Promise<void> => {
    const options = { cwd: folder, ...owner };
    await runProgram(programPath(program), ["-D", folder, ...args], options);
  };

  const port = await freePort();
  const settings = `-h 127.0.0.1 -p ${port} -c unix_socket_directories= -c max_connections=200`;
  const start = (): Promise<void> => run("pg_ctl", "-o", settings, "-l", "server.log", "start");
  const stop = (): Promise<void> => run("pg_ctl", "-m", "immediate", "stop");

  await run("initdb", "-U", "postgres", "--auth=trust", "--encoding=UTF8", "--no-sync");
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    close: () => stop().finally(() => rmSync(folder, { recursive: true })),
  };
}

/** A new, empty database on the server that the URL names. */
export async function scratchDatabase(serverUrl: string): Promise<{
  url: string;
  execute: (statement: string) => Promise<void>;
  drop: () => Promise<void>;
}> {
  const name = `rivalry_${randomUUID().replaceAll("-", "")}`;
  const execute = async (statement: string, on = serverUrl): Promise<void> => {
    await runProgram(programPath("psql"), ["-X", "-c", statement, on]);
  };
  await execute(`create database ${name}`);
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
  return {
    url,
    execute: (statement) => execute(statement, url),
    drop: () => execute(`drop database ${name} with (force)`),
  };
}

/** PgBouncer with its default settings, in front of a database that asks for no password. */
export async function startPgBouncer(databaseUrl: string, poolMode: string): Promise<Listening> {
  const url = new URL(databaseUrl);
  const folder = mkdtempSync(join(tmpdir(), "rivalry-pgbouncer-"));
  const owner = unprivilegedOwner();
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const port = await freePort();
  const settings = [
    "[databases]",
    `* = host=${url.hostname} port=${url.port} user=${url.username}`,
    "[pgbouncer]",
    "listen_addr = 127.0.0.1",
    `listen_port = ${port}`,
    "unix_socket_dir =",
    "auth_type = any",
    `pool_mode = ${poolMode}`,
  ];
  writeFileSync(join(folder, "pgbouncer.ini"), settings.join("\n"));
  const child = spawn(PGBOUNCER, ["pgbouncer.ini"], { cwd: folder, ...owner });
  const exited = once(child, "exit");
  await new Promise((resolve, reject) => {
    child.stderr.on("data", (lines) => String(lines).includes("process up") && resolve(null));
    exited.then(() => reject(new Error("PgBouncer did not start")), reject);
  });
  return {
    url: Object.assign(url, { port }).href,
    async close() {
      child.kill("SIGKILL");
      await exited;
      rmSync(folder, { recursive: true });
    },
  };
}

async function freePort(): Promise<string> {
  const probe = await listenOnLoopback(createServer());
  await probe.close();
  return new URL(probe.url).port;
}

/** Debian keeps the server's programs off the PATH. */
function programPath(program: string): string {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME) : [];
  const paths = versions.map((version) => join(DEBIAN_HOME, version, "bin", program));
  return paths.findLast((path) => existsSync(path)) ?? program;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedOwner(): { uid: number; gid: number } | null {
  if (process.getuid?.() !== 0) return null;
  const id = (flag: string): number => Number(execFileSync("id", [flag, "postgres"]));
  return { uid: id("-u"), gid: id("-g") };
}
