import { afterAll, afterEach, beforeAll, describe, expect, it } from "vitest";

import { HiscoresStandIn } from "../src/hiscores.ts";
import { spawnBackend } from "../src/spawnBackend.ts";

describe("the server behind its switch", () => {
  let server, token;
  beforeAll(async () => {
    server = await spawnBackend({ hiscores: new HiscoresStandIn() });
    token = await server.signIn("otter@example.test");
  }, 60_000);
  afterEach(() => server.mend());
  afterAll(() => server.close());

  const poll = () => server.request("GET /me/shared", { token });
  const challenge = () =>
    server.request("POST /challenges", { token, body: { playerName: "Otter" } });

  it.each([
    ["signedOut", 401],
    ["challengeUsed", 409],
    ["challengeExpired", 410],
    ["unavailable", 503],
  ])("answers %s on one route, as often as asked", async (refuse, status) => {
    await server.setFault({ route: "GET /me/shared", refuse, times: 1 });
    expect(await server.request("GET /races", { token })).toMatchObject({ status: 200 });
    expect(await poll()).toMatchObject({ status, body: { error: { code: refuse } } });
    expect(await poll()).toMatchObject({ status: 200 });
  });

  it("delays", async () => {
    await server.setFault({ route: "GET /me/shared", delayMs: 3_600_000 });
    const next = server.request("GET /races", { token });
    expect(await Promise.race([poll().then(() => "held"), next.then(() => "next")])).toBe("next");
  });

  it("loses a request before the server acts, or a reply after", async () => {
    for (const [lose, made] of [
      ["request", 0],
      ["reply", 1],
    ]) {
      await server.setFault({ route: "POST /challenges", lose });
      await expect(challenge()).rejects.toThrow();
      expect((await poll()).body.challenges.items).toHaveLength(made);
    }
  });
});
