import { execFile, execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

import { listenOnLoopback } from "./loopback.ts";

const DEBIAN_HOME = "/usr/lib/postgresql";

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

  const probe = await listenOnLoopback(createServer());
  await probe.close();
  const { port } = new URL(probe.url);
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
export async function scratchDatabase(
  serverUrl: string,
): Promise<{ url: string; drop: () => Promise<void> }> {
  const name = `rivalry_${randomUUID().replaceAll("-", "")}`;
  const execute = async (statement: string): Promise<void> => {
    await runProgram(programPath("psql"), ["-X", "-c", statement, serverUrl]);
  };
  await execute(`create database ${name}`);
  return {
    url: Object.assign(new URL(serverUrl), { pathname: name }).href,
    drop: () => execute(`drop database ${name} with (force)`),
  };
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
