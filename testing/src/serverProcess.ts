import { spawn } from "node:child_process";
import { once } from "node:events";

import type { Environment } from "@rivalry/backend/config";

export type ServerProcess = {
  url: string;
  /** All that it has printed. */
  output: () => string;
  /** Gives the exit code, or null where the signal ended it. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
};

/** Runs the server's command on a free port of loopback, with these settings and no others. */
export async function startServerProcess(
  nodeArgs: string[],
  env: Environment & { HISCORES_URL: string },
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArgs, {
    env: { ...env, HOST: "127.0.0.1", PORT: "0" } as Environment as NodeJS.ProcessEnv,
    stdio: ["ignore", "pipe", "pipe"],
  });
  const closed = once(child, "close");
  let output = "";
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on("data", (chunk) => {
        const address = /running at (\S+)\n/.exec((output += chunk))?.[1];
        if (address) resolve(address);
      });
    }
    closed.then(() => reject(new Error(`The server did not start:\n${output}`)), reject);
  });
  return {
    url,
    output: () => output,
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      return (await closed)[0];
    },
  };
}
