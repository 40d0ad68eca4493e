import { MINUTE_MS } from "@rivalry/core/time";
import { startProvider } from "@rivalry/testing/oidc";
import { describe, expect, it } from "vitest";

import { outcomeOf, phone } from "./support/client.ts";
import { DATABASES, closedAfterTest, startWorld } from "./support/world.ts";

describe.each(DATABASES)("sign-in by provider on %s", (database) => {
  async function withProvider(env = {}) {
    const provider = closedAfterTest(await startProvider());
    const world = await startWorld(database, { env: { ...provider.env, ...env } });
    const device = world.stranger();
    const newNonce = async () => (await device.ok("GET /auth/provider")).nonce;
    return {
      ...world,
      provider,
      device,
      newNonce,
      tokenWith: async (claims = {}) => provider.idToken({ nonce: await newNonce(), ...claims }),
      present: (idToken) => outcomeOf(device, "POST /auth/provider", { idToken }),
    };
  }

  it("is not offered unless it is set up", async () => {
    const device = (await startWorld(database)).stranger();
    expect(await outcomeOf(device, "GET /auth/provider")).toBe("404 notFound");
    expect(await outcomeOf(device, "POST /auth/provider", { idToken: "x" })).toBe("404 notFound");
  });

  it("signs in through the code flow, with one account for each subject", async () => {
    const { provider, device, url } = await withProvider();
    async function userIdOf(subject) {
      provider.signInAs(subject);
      const { issuer, clientId: client_id, nonce } = await device.ok("GET /auth/provider");
      const ask = new URLSearchParams({
        client_id,
        nonce,
        response_type: "code",
        redirect_uri: url,
      });
      const redirect = await fetch(`${issuer}/authorize?${ask}`, { redirect: "manual" });
      const code = new URL(redirect.headers.get("Location")).searchParams.get("code");
      const body = new URLSearchParams({ client_id, code, grant_type: "authorization_code" });
      const tokens = await (await fetch(`${issuer}/token`, { method: "POST", body })).json();
      const { token } = await device.ok("POST /auth/provider", { idToken: tokens.id_token });
      return (await phone(url, token).ok("GET /me/shared")).userId;
    }
    const first = await userIdOf("otter");
    expect(await userIdOf("otter")).toBe(first);
    expect(await userIdOf("heron")).not.toBe(first);
  });

  it("offers a phone platform its own client id, and takes tokens made for it", async () => {
    const { device, tokenWith, present } = await withProvider({ OIDC_IOS_CLIENT_ID: "for-ios" });
    expect((await device.ok("GET /auth/provider")).nativeClientIds).toEqual({ ios: "for-ios" });
    expect(await present(await tokenWith({ aud: "for-ios" }))).toBe("200");
    expect(await present(await tokenWith())).toBe("200");
    expect(await device.ok("GET /provider-return")).toContain("Go back to the app");
  });

  it("refuses a token with a wrong or missing claim", async () => {
    const { tokenWith, present } = await withProvider();
    const faults = [
      { aud: "another-app" },
      { iss: "http://127.0.0.1/another-issuer" },
      { exp: Math.floor(Date.now() / 1000) - 120 },
      { exp: undefined },
      { nonce: "never-issued" },
      { nonce: undefined },
      { sub: undefined },
    ];
    for (const claims of faults) {
      expect(await present(await tokenWith(claims))).toBe("401 providerRefused");
    }
    expect(await present(await tokenWith())).toBe("200");
  });

  it("refuses a token that the provider did not sign", async () => {
    const { provider, tokenWith, present, newNonce } = await withProvider();
    const [header, payload] = (await tokenWith()).split(".");
    const otherSignature = (await tokenWith()).split(".")[2];
    const unsigned = Buffer.from('{"alg":"none"}').toString("base64url");
    const other = closedAfterTest(await startProvider());
    for (const idToken of [
      `${header}.${payload}.${otherSignature}`,
      `${unsigned}.${payload}.`,
      await other.idToken({ iss: provider.env.OIDC_ISSUER, nonce: await newNonce() }),
      "not a token",
    ]) {
      expect(await present(idToken)).toBe("401 providerRefused");
    }
  });

  it("takes a nonce once, and only while it is young", async () => {
    const { tokenWith, present, advanceClock } = await withProvider();
    const [first, second] = [await tokenWith(), await tokenWith()];
    expect([await present(first), await present(first)]).toEqual(["200", "401 providerRefused"]);
    await advanceClock(10 * MINUTE_MS);
    expect(await present(second)).toBe("401 providerRefused");
  });

  it("blames an outage on the provider, and takes the same token afterwards", async () => {
    const { provider, tokenWith, present } = await withProvider();
    const idToken = await tokenWith();
    provider.setDown(true);
    expect(await present(idToken)).toBe("503 unavailable");
    provider.setDown(false);
    expect(await present(idToken)).toBe("200");
  });
});
