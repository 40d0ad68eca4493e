// Runs a command with TEST_DATABASE_URL set to a private PostgreSQL, which is removed afterwards.
import { spawn } from "node:child_process";
import { once } from "node:events";

import { startCluster } from "@rivalry/testing/postgres";

const [command, ...args] = process.argv.slice(2);
if (!command) throw new Error("Usage: tsx scripts/withPostgres.ts COMMAND [ARGUMENT...]");

const cluster = await startCluster();
try {
  const env = { ...process.env, TEST_DATABASE_URL: cluster.url };
  const child = spawn(command, args, { env, stdio: "inherit" });
  for (const signal of ["SIGINT", "SIGTERM"] as const) process.on(signal, () => child.kill(signal));
  const [code] = await once(child, "exit");
  process.exitCode = code ?? 1;
} finally {
  await cluster.close();
}
