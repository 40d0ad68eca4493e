// The far side of `spawnBackend`: the server, its inbox and its provider, steered by messages.
import type { Environment } from "@rivalry/backend/config";

import { startBackend } from "./backend.ts";
import type { ApiFault } from "./faultSwitch.ts";
import { startInbox } from "./inbox.ts";
import { startProvider } from "./oidc.ts";

export type ChildOptions = { hiscoresUrl: string; withProvider?: boolean; env?: Environment };
export type Controls = typeof controls;
export type Order = { id: number; name: keyof Controls; args: unknown[] };
export type Outcome = { id: number; result?: unknown; error?: string };

const { hiscoresUrl, withProvider, env }: ChildOptions = JSON.parse(process.argv[2] ?? "{}");
const inbox = await startInbox();
const provider = withProvider ? await startProvider() : null;
const backend = await startBackend({
  hiscoresUrl,
  env: { ...inbox.env, ...provider?.env, ...env },
});

const controls = {
  /** Sends a request as another phone would, whatever the test has done to `fetch`. */
  async request(call: string, { token, body }: { token?: string; body?: unknown } = {}) {
    const [method, path] = call.split(" ");
    const reply = await fetch(backend.url + path, {
      method,
      headers: { "Content-Type": "application/json", Authorization: `Bearer ${token ?? ""}` },
      body: JSON.stringify(body),
    });
    return { status: reply.status, body: JSON.parse((await reply.text()) || "null") as unknown };
  },
  /** Signs in by e-mail code, and gives the token. */
  async signIn(email: string): Promise<string> {
    await controls.request("POST /auth/otp/request", { body: { email } });
    const answer = { email, code: inbox.codeFor(email) };
    const { body } = await controls.request("POST /auth/otp/verify", { body: answer });
    return (body as { token: string }).token;
  },
  codeFor: (email: string) => inbox.codeFor(email),
  refuseMailTo: (email: string) => void inbox.refused.add(email),
  idToken: (claims: Record<string, unknown>) => provider?.idToken(claims),
  setFault: (fault: ApiFault) => backend.faults.set(fault),
  mend: () => backend.faults.mend(),
  /** The calls that reached the API since this was last asked. */
  takeCalls: () => backend.faults.calls.splice(0),
  advanceClock: (ms: number) => backend.advanceClock(ms),
  runFor: (ms: number) => backend.runFor(ms),
  setClock: (now: number) => backend.setClock(now),
  /** Resolves when a fault next makes a request wait. */
  nextDelay: () => new Promise<void>((resolve) => (backend.faults.onDelay = resolve)),
};

process.on("message", async ({ id, name, args }: Order) => {
  try {
    const result: unknown = await Reflect.apply(controls[name], null, args);
    process.send?.({ id, result } satisfies Outcome);
  } catch (error) {
    process.send?.({ id, error: String(error) } satisfies Outcome);
  }
});
process.on("disconnect", () => process.exit());
process.send?.({ url: backend.url, names: Object.keys(controls) });
