import { errorReplySchema } from "@rivalry/core/api";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { TERMS, levelUp, outcomeOf, phone, tally, times } from "./support/client.ts";
import { DATABASES, HERON, OTTER, PIKE, startWorld } from "./support/world.ts";

const OUT = "401 signedOut";
const HIDDEN = "404 notFound";

/** Each route's outcome signed out, and for a signed-in stranger, in the order they are tried. */
const ROUTES = {
  "GET /health/live": ["200", "200"],
  "GET /health/ready": ["200", "200"],
  "POST /auth/otp/request": ["204", "204"],
  "POST /auth/otp/verify": ["401 wrongCode", "401 wrongCode"],
  "GET /auth/provider": [HIDDEN, HIDDEN],
  "POST /auth/provider": [HIDDEN, HIDDEN],
  "GET /challenges/{id}": ["200", "200"],
  "POST /challenges/{id}/accept": [OUT, "409 challengeUsed"],
  "PUT /challenges/{id}/name": [OUT, HIDDEN],
  "DELETE /challenges/{id}": [OUT, HIDDEN],
  "POST /challenges": [OUT, "201"],
  "GET /challenges": [OUT, "200"],
  "POST /races": [OUT, HIDDEN],
  "GET /races": [OUT, "200"],
  "GET /races/{id}": [OUT, HIDDEN],
  "POST /races/{id}/judge": [OUT, HIDDEN],
  "POST /events": [OUT, "200"],
  "GET /events": [OUT, "200"],
  "GET /me/shared": [OUT, "200"],
  "PUT /me/push-token": [OUT, "204"],
  "POST /auth/sign-out": [OUT, "204"],
  "DELETE /me": [OUT, "204"],
};

describe.each(DATABASES)("access on %s", (database) => {
  async function withHistory() {
    const world = await startWorld(database);
    const { otter, heron, challengeId } = await world.partners();
    const race = await otter.ok("POST /races", { ...TERMS, challengeId });
    await heron.ok("POST /events", { events: [levelUp(HERON, 70, world.now())] });
    const validBody = {
      ...TERMS,
      challengeId,
      playerName: PIKE,
      events: [levelUp(OTTER, 71, world.now())],
      email: "pike@example.test",
      code: "123456",
      idToken: "x",
      pushToken: "x",
    };
    const fill = (route) => route.replace("{id}", route.includes("/races") ? race.id : challengeId);
    return { ...world, otter, race, validBody, fill };
  }

  it("is tried here on every route that the OpenAPI document lists", async () => {
    const { paths } = await (await startWorld(database)).stranger().ok("GET /openapi.json");
    const listed = Object.entries(paths).flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
    );
    expect(listed.sort()).toEqual(Object.keys(ROUTES).sort());
  });

  it("shows and changes nothing of two partners' for anyone else", async () => {
    const { url, otter, race, validBody, fill, user, hiscores } = await withHistory();
    const seenByOtter = () => Promise.all([otter.ok("GET /me/shared"), otter.ok("GET /events")]);
    const before = await seenByOtter();

    for (const [route, [signedOut, stranger]] of Object.entries(ROUTES)) {
      const email = route.endsWith("verify") ? "nobody@example.test" : validBody.email;
      const body = route.startsWith("P") ? { ...validBody, email } : undefined;
      const callers = [phone(url), phone(url, "made-up"), await user()];
      const replies = await Promise.all(callers.map((caller) => caller.call(fill(route), body)));
      expect(
        replies.map(({ outcome }) => outcome),
        route,
      ).toEqual([signedOut, signedOut, stranger]);
      const told = JSON.stringify(replies.map((reply) => reply.body));
      for (const secret of [HERON, race.id, before[0].userId]) expect(told).not.toContain(secret);
    }
    expect(await seenByOtter()).toEqual(before);
    expect(hiscores.requests).toHaveLength(2);
  });

  it("answers any malformed body, id or query with a result or a clear refusal", async () => {
    const { otter, validBody, fill, logs } = await withHistory();
    const routes = Object.keys(ROUTES).filter((route) => !/sign-out|DELETE|health/.test(route));
    const text = fc.oneof(fc.string({ unit: "binary" }), fc.constantFrom("\0", "' or 1=1 --", "%"));
    const field = fc.constantFrom(...Object.keys(validBody), "clientId", "cursor", "limit", "id");
    const value = fc.oneof(text, fc.jsonValue({ maxDepth: 2 }), fc.maxSafeInteger());
    const property = fc.asyncProperty(
      fc.constantFrom(...routes),
      field,
      value,
      async (route, key, odd) => {
        const encoded = encodeURIComponent(typeof odd === "string" ? odd : JSON.stringify(odd));
        const path = fill(key === "id" ? route.replace("{id}", `x${encoded}`) : route);
        const body = route.startsWith("P") ? { ...validBody, [key]: odd } : undefined;
        const reply = await otter.call(`${path}?${key}=${encoded}`, body);
        expect(reply.status).toBeLessThan(500);
        if (reply.status >= 400) errorReplySchema.parse(reply.body);
      },
    );
    await fc.assert(property, { numRuns: 300 });
    expect(logs).toEqual([]);
  });
});

describe("limits on any request", () => {
  it("refuses broken, deep, oversized and unlabelled bodies", async () => {
    const user = await (await startWorld()).user();
    const post = (body) => outcomeOf(user, "POST /challenges", body);
    expect(await post("{")).toBe("400 invalidRequest");
    expect(await post("")).toBe("400 invalidRequest");
    expect(await post("[".repeat(16_000) + "]".repeat(16_000))).toBe("400 invalidRequest");
    expect(await post({ playerName: "a".repeat(33_000) })).toBe("413 tooLarge");
    const asXml = await user.call("POST /challenges", "<a/>", { "Content-Type": "text/xml" });
    expect(asXml.outcome).toBe("400 invalidRequest");
    expect(await outcomeOf(user, "GET /challenges/%E0%A4")).toBe("400 invalidRequest");
  });

  it("allows a client 1,000 calls a minute, and believes no proxy unless told to", async () => {
    const { stranger } = await startWorld("SQLite", { env: { TRUST_PROXY: "" } });
    const outcomes = [];
    for (let round = 0; round < 50; round++) {
      outcomes.push(...(await times(20, () => outcomeOf(stranger(), "GET /events"))));
    }
    expect(tally(outcomes)).toEqual({ [OUT]: 1_000 });
    const refusal = await stranger().call("GET /races");
    expect(refusal.outcome).toBe("429 rateLimited");
    expect(Number(refusal.headers.get("Retry-After"))).toBeGreaterThan(0);
    expect(await outcomeOf(stranger(), "GET /health/ready")).toBe("200");
  });
});
