// Safe to load in jest: it imports nothing of the server, and uses no timers.
import { execFileSync, fork } from "node:child_process";

import type { ChildOptions, Controls, Order, Outcome } from "./backendChild.ts";
import type { HiscoresStandIn } from "./hiscores.ts";
import { serveHiscores } from "./hiscoresServer.ts";
import type { Listening } from "./loopback.ts";

type Remote<Local> = {
  [Name in keyof Local]: Local[Name] extends (...args: infer Args) => infer Result
    ? (...args: Args) => Promise<Awaited<Result>>
    : never;
};

export type SpawnedBackend = Listening & Remote<Controls>;
type Options = Omit<ChildOptions, "hiscoresUrl"> & { hiscores: HiscoresStandIn };

/** The real server in a child process. It reads the caller's own stand-in over loopback. */
export async function spawnBackend({ hiscores, ...options }: Options): Promise<SpawnedBackend> {
  const upstream = await serveHiscores(hiscores);
  const childOptions: ChildOptions = { ...options, hiscoresUrl: upstream.url };
  const child = fork(childFile(), [JSON.stringify(childOptions)], { execArgv: ["--import=tsx"] });
  const exited = new Promise((resolve) => child.once("exit", resolve));
  const { url, names } = await new Promise<{ url: string; names: Order["name"][] }>(
    (resolve, reject) => {
      child.once("message", resolve);
      void exited.then(() => reject(new Error("The server did not start")));
    },
  );

  const waiting: ((outcome: Outcome) => void)[] = [];
  child.on("message", (outcome: Outcome) => waiting[outcome.id]?.(outcome));
  const order = (name: Order["name"], args: unknown[]): Promise<unknown> =>
    new Promise((resolve, reject) => {
      child.send({ id: waiting.length, name, args } satisfies Order);
      waiting.push(({ result, error }) => (error ? reject(new Error(error)) : resolve(result)));
    });
  const controls = names.map((name) => [name, (...args: unknown[]) => order(name, args)]);

  return {
    ...(Object.fromEntries(controls) as Remote<Controls>),
    url,
    async close() {
      child.kill("SIGKILL");
      await Promise.all([exited, upstream.close()]);
    },
  };
}

/** Jest has no `import.meta` and modules have no `require`, so Node itself is asked. */
function childFile(): string {
  const script = 'require.resolve("@rivalry/testing/backendChild")';
  return execFileSync(process.execPath, ["--print", script], { encoding: "utf8" }).trim();
}
