import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { createHttpSource } from "@rivalry/core/hiscores";
import { DAY_MS, MINUTE_MS } from "@rivalry/core/time";
import { buildStats } from "@rivalry/testing/stats";
import { describe, expect, it } from "vitest";

import { outcomeOf } from "./support/client.ts";
import { relayed } from "./support/race.ts";
import { HERON, OTTER, startWorld, tempFolder } from "./support/world.ts";

const PAGE = "<!doctype html><title>The app</title>";
const SCRIPT = `/js/entry-${"0123456789abcdef".repeat(2)}.js`;

function withBuild(env = {}) {
  const webRoot = join(tempFolder(), "dist");
  mkdirSync(join(webRoot, "js"), { recursive: true });
  writeFileSync(join(webRoot, "index.html"), PAGE);
  for (const file of [SCRIPT, ".sources", "../outside.txt"])
    writeFileSync(join(webRoot, file), "1");
  return startWorld("SQLite", { webRoot, env });
}

describe("the browser build", () => {
  it("opens on every route of the app, and is checked afresh each time", async () => {
    const browser = (await withBuild()).stranger();
    for (const path of ["/", "/race/new", "/player/7/progress?skill=a.b", "/challenge/abc"]) {
      const { body, headers } = await browser.call(`GET ${path}`);
      expect([body, headers.get("Cache-Control")]).toEqual([PAGE, "no-cache"]);
    }
    const { headers } = await browser.call(`GET ${SCRIPT}`);
    expect(headers.get("Cache-Control")).toContain("immutable");
  });

  it("stands in for no missing file or API route, and serves nothing else", async () => {
    const browser = (await withBuild()).stranger();
    const paths = ["/js/gone.js", "/races/1/2", "/hiscores/other", "/.sources"];
    for (const route of [...paths.map((path) => `GET ${path}`), "POST /feed"]) {
      expect(await outcomeOf(browser, route), route).toBe("404 notFound");
    }
    expect((await browser.call("GET /..%2foutside.txt")).status).toBeGreaterThanOrEqual(400);
  });

  it("runs only its own scripts, and may reach the provider by popup over plain HTTP", async () => {
    const env = { OIDC_ISSUER: "http://127.0.0.1:1/realm", OIDC_CLIENT_ID: "app" };
    const { headers } = await (await withBuild(env)).stranger().call("GET /");
    const policy = headers.get("Content-Security-Policy");
    expect(policy).toMatch(/default-src 'self';.*connect-src [^;]*http:\/\/127\.0\.0\.1:1 /);
    expect(policy).not.toMatch(/script-src|upgrade-insecure-requests/);
    expect(headers.has("Cross-Origin-Opener-Policy")).toBe(false);
  });

  it("leaves every other reply a policy that runs nothing, and pages their own", async () => {
    const { call } = (await withBuild({ PUBLIC_URL: "https://rivalry.test" })).stranger();
    for (const [route, source] of [
      ["GET /me/shared", "none"],
      ["GET /health/live", "none"],
      ["GET /rivalry/1", "self"],
    ]) {
      expect(Object.fromEntries((await call(route)).headers)).toMatchObject({
        "content-security-policy": expect.stringContaining(`default-src '${source}'`),
        "strict-transport-security": expect.stringContaining("max-age"),
        "x-content-type-options": "nosniff",
      });
    }
  });

  it("is absent, with its relay, when it is turned off", async () => {
    const browser = (await withBuild({ WEB_APP: "off" })).stranger();
    for (const route of ["GET /", relayed(OTTER)]) {
      expect(await outcomeOf(browser, route)).toBe("404 notFound");
    }
  });
});

describe("the relay", () => {
  it("gives the app's source what the hiscores would, and logs and stores nothing", async () => {
    const { url, hiscores, logs, dump, advanceClock } = await startWorld();
    const get = async (address) => {
      const reply = await fetch(address);
      const [body, retryAfter] = [await reply.text(), reply.headers.get("Retry-After")];
      expect(body + reply.headers.get("Content-Type")).not.toMatch(/html/i);
      return { status: reply.status, body, retryAfter };
    };
    const { lookUp } = createHttpSource({ baseUrl: `${url}/hiscores`, get, now: Date.now });
    const stats = buildStats({ baseLevel: 40 });
    hiscores.set(HERON, stats, ["ironman"]);
    expect(await lookUp(HERON, "ironman")).toEqual({ kind: "found", stats, table: "ironman" });
    expect(await lookUp(HERON, "main")).toEqual({ kind: "notFound" });

    for (const fault of ["html", { status: 503 }, { status: 302 }]) {
      hiscores.failAll(fault);
      await advanceClock(MINUTE_MS);
      expect(await lookUp(OTTER, "main")).toEqual({ kind: "error" });
    }
    expect([logs, Object.values(await dump()).flat()]).toEqual([[], []]);

    await advanceClock(MINUTE_MS);
    hiscores.failAll({ status: 429, retryAfter: "30" });
    expect(await lookUp(OTTER, "main")).toEqual({ kind: "rateLimited", retryAfterMs: 30_000 });
  });

  it("asks for valid names only", async () => {
    const { stranger, hiscores } = await startWorld();
    for (const name of ["", "ThirteenChars", "a&b=c", "../x"]) {
      expect(await outcomeOf(stranger(), relayed(name))).toBe("400 invalidRequest");
    }
    expect(hiscores.requests).toEqual([]);
  });
});

describe("a challenge link without the browser build", () => {
  it("shows the challenger, the expiry and a way into the app, while it is open", async () => {
    const { user, stranger, advanceClock } = await startWorld();
    const { id, expiresAt } = await (await user()).ok("POST /challenges", { playerName: OTTER });
    const { body: page, headers } = await stranger().call(`GET /challenge/${id}`);
    expect(headers.get("Content-Security-Policy")).toMatch(/style-src [^;]*'unsafe-inline'/);
    expect(page).toContain(`${OTTER} challenges you`);
    expect(page).toContain(`expires on ${new Date(expiresAt).getUTCDate()} `);
    expect(page).toContain(`<a href="rivalrytracker://challenge/${id}">Open in app</a>`);

    await advanceClock(7 * DAY_MS);
    expect(await stranger().ok(`GET /challenge/${id}`)).toContain(
      "Challenge expired, ask for a new one",
    );
    const unknown = await stranger().call("GET /challenge/%3Cb%3E");
    expect(unknown.status).toBe(404);
    expect(unknown.body).toContain("This challenge is no longer available");
  });

  it("is claimed for the apps that the operator names, and no others", async () => {
    const fingerprint = Array(32).fill("AB").join(":");
    const env = {
      IOS_APP_ID: "ABCDE12345.test.rivals",
      ANDROID_PACKAGE: "test.rivals",
      ANDROID_CERT_SHA256: fingerprint,
    };
    const files = ["apple-app-site-association", "assetlinks.json"].map(
      (name) => `GET /.well-known/${name}`,
    );
    const [named, unnamed] = [(await withBuild(env)).stranger(), (await withBuild()).stranger()];
    expect((await named.ok(files[0])).applinks.details).toEqual([
      { appIDs: [env.IOS_APP_ID], components: [{ "/": "/challenge/*" }] },
    ]);
    expect(await named.ok(files[1])).toMatchObject([
      { target: { package_name: "test.rivals", sha256_cert_fingerprints: [fingerprint] } },
    ]);
    for (const file of files) expect(await outcomeOf(unnamed, file)).toBe("404 notFound");
  });
});
