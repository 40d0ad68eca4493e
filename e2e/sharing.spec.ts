import { readFile } from "node:fs/promises";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "@rivalry/core/time";
import { startInbox } from "@rivalry/testing/inbox";
import { startProvider } from "@rivalry/testing/oidc";
import { buildStats } from "@rivalry/testing/stats";

import { test as base, expect, phoneIn } from "./fixtures.ts";

const GONE = "This challenge is no longer available";
const fisher = (gain = 0) => buildStats({ baseLevel: 50, xp: { fishing: 1_000_000 + gain } });

const serving = (start) =>
  async function ({}, use) {
    const service = await start();
    await use(service);
    await service.close();
  };

const test = base.extend({
  inbox: serving(startInbox),
  provider: serving(startProvider),
  backendEnv: ({ inbox, provider }, use) => use({ ...inbox.env, ...provider.env }),

  /** Makes another browser profile, whose owner is already linked to a player. */
  async phoneOf({ browser, backend, hiscores, inbox }, use) {
    const [contexts, errors] = [[], []];
    await use(async (name, options = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      const page = await context.newPage();
      page.on("pageerror", (error) => errors.push(error.stack));
      await page.clock.install();
      const phone = phoneIn(page, backend.url, hiscores);
      const history = [{ stats: fisher(), takenAt: Date.now() }];
      await phone.open("/", { me: name, players: [{ name, history }] });

      const email = `${name.replace(" ", ".")}@rivalry.test`;
      const enterCode = async () => {
        await phone.byId("email-input").fill(email);
        await phone.byId("email-submit").click();
        await phone.byId("code-input").waitFor();
        await phone.byId("code-input").fill(inbox.codeFor(email));
        await phone.byId("code-submit").click();
      };
      return { ...phone, enterCode };
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});

async function makeLink(phone) {
  await phone.tab("Rivalries").click();
  await phone.button("Challenge a friend").click();
  await phone.enterCode();
  return new URL(await phone.byId("challenge-link").innerText()).pathname;
}

async function accept(phone, link) {
  await phone.open(link);
  await phone.button("Accept").click();
  await phone.enterCode();
  await phone.page.waitForURL(/\/rivalry\//);
}

/** Both are left on their rivalry. */
async function twoRivals(phoneOf) {
  const [otter, pike] = [await phoneOf("Moss Otter"), await phoneOf("Reed Pike")];
  const link = await makeLink(otter);
  await accept(pike, link);
  await otter.button("Open rivalry").click();
  return { otter, pike, link };
}

/** It can take a minute to start, where the server has just read a player for a browser. */
async function startRace(phone, backend, target) {
  await phone.byId("new-race").click();
  await phone.byId("race-skill-fishing").click();
  await phone.byId("race-target-input").fill(target);
  await phone.byId("race-days-input").fill("1");
  await phone.byId("race-submit").click();
  await expect(phone.text("Shared with your rival")).toBeVisible();
  await backend.runFor(2 * MINUTE_MS);
  await phone.wait(2 * MINUTE_MS);
  await expect(phone.byId("race-status")).toContainText(/left/);
}

test("a link makes a rivalry on both phones, and a third finds it used", async ({ phoneOf }) => {
  const { otter, pike, link } = await twoRivals(phoneOf);
  await expect(otter.byId("rivalry-summary")).toBeVisible();
  await expect(otter.text("Reed Pike").first()).toBeVisible();
  await expect(pike.byId("rivalry-summary")).toBeVisible();
  await expect(pike.text("Moss Otter").first()).toBeVisible();

  const heron = await phoneOf("Tin Heron");
  await heron.open(link);
  await expect(heron.text(GONE)).toBeVisible();
  await heron.expectAccessible();
});

test("a shared race ends with one verdict on both phones, and level-ups are shared", async ({
  phoneOf,
  hiscores,
  backend,
}) => {
  const { otter, pike } = await twoRivals(phoneOf);
  await startRace(otter, backend, "10,000");

  hiscores.set("Reed Pike", fisher(100_000));
  await backend.advanceClock(2 * MINUTE_MS);
  await Promise.all([otter.wait(2 * MINUTE_MS), pike.wait(4 * MINUTE_MS)]);
  await pike.open("/feed");
  await expect(pike.text("Reed Pike won the Fishing race")).toBeVisible();

  // This phone cannot read the hiscores, so all that it shows has come from the server.
  await otter.page.route("**/hiscores/**", (route) => route.abort());
  await otter.page.reload();
  await expect(otter.byId("race-status")).toContainText("Reed Pike");
  await otter.open("/feed");
  await otter.byId("feed-everyone").click();
  await expect(otter.text("Reed Pike won the Fishing race")).toHaveCount(1);
  await expect(otter.text("Fishing 74")).toHaveCount(1);
});

test("a race that runs out with both phones closed reads the same on both", async ({
  phoneOf,
  hiscores,
  backend,
}) => {
  const { otter, pike } = await twoRivals(phoneOf);
  await startRace(otter, backend, "100,000");
  await Promise.all([otter, pike].map((phone) => phone.page.goto("about:blank")));

  await backend.runFor(DAY_MS - 10 * MINUTE_MS);
  hiscores.set("Moss Otter", fisher(30_000)).set("Reed Pike", fisher(8_000));
  await backend.runFor(HOUR_MS);
  hiscores.set("Reed Pike", fisher(150_000));

  for (const phone of [otter, pike]) {
    await phone.page.clock.setSystemTime(backend.context.now());
    await phone.open("/rivalries");
    await phone.byId("race-row").click();
    await expect(phone.byId("race-status")).toHaveText("ExpiredNo winner");
    await expect(phone.text("Largest gain: Moss Otter, 30,000 XP")).toBeVisible();
    await expect(phone.text("8,000 / 100,000 XP")).toBeVisible();
  }
});

test("the link is copied, its QR code saved, and it can be revoked", async ({ phoneOf }) => {
  const otter = await phoneOf("Moss Otter", { permissions: ["clipboard-read", "clipboard-write"] });
  const link = await makeLink(otter);
  await expect(otter.text("Copied to the clipboard")).toBeVisible();
  expect(await otter.page.evaluate("navigator.clipboard.readText()")).toContain(link);

  await otter.button("Show QR code").click();
  await otter.expectAccessible();
  const download = otter.page.waitForEvent("download");
  await otter.button("Share QR code").click();
  expect((await readFile(await (await download).path())).toString("latin1", 1, 4)).toBe("PNG");

  await otter.button("Close").click();
  await otter.expectAccessible();
  await otter.button("Revoke").click();
  await otter.byId("answer-yes").click();
  await expect(otter.byId("waiting-challenge")).toHaveCount(0);
  await otter.open(link);
  await expect(otter.text(GONE)).toBeVisible();
});

test("a phone's browser is offered the app, and a reload on Sign In keeps the challenge", async ({
  phoneOf,
}) => {
  const link = await makeLink(await phoneOf("Moss Otter"));
  const pike = await phoneOf("Reed Pike", { userAgent: "Mozilla/5.0 (Linux; Android 16)" });
  await pike.open(link);
  await expect(pike.button("Open in app")).toBeVisible();
  await pike.expectAccessible();
  await pike.button("Accept").click();
  await expect(pike.byId("provider-sign-in")).toBeVisible();
  await pike.expectAccessible();

  await pike.page.reload();
  await expect(pike.text("Moss Otter challenges you")).toBeVisible();
  await expect(pike.byId("accept-input")).toHaveValue("Reed Pike");
});

test("the provider signs in through a popup, which leaves the page its data", async ({
  phone,
  provider,
}) => {
  await phone.open("/settings");
  await phone.expectAccessible();
  await phone.button("Sign in").click();
  provider.setDown(true);
  await phone.byId("provider-sign-in").click();
  await expect(phone.text(/The provider could not sign you in/)).toBeVisible();

  provider.setDown(false);
  await phone.byId("provider-sign-in").click();
  await expect(phone.button("Sign out")).toBeVisible();
  await phone.page.reload();
  await expect(phone.button("Sign out")).toBeVisible();
});

test("Delete all my data clears the phone and the server", async ({ phoneOf, backend }) => {
  const { otter, pike } = await twoRivals(phoneOf);
  await otter.open("/settings");
  await otter.button("Delete all my data").click();
  await otter.byId("answer-yes").click();
  await expect(otter.text("Add your account to begin")).toBeVisible();
  expect(await otter.page.evaluate("localStorage.length")).toBe(0);
  expect(await backend.context.db.selectFrom("accounts").selectAll().execute()).toHaveLength(1);

  await pike.page.reload();
  await expect(pike.text(/is no longer shared/)).toBeVisible();
  await expect(pike.byId("rivalry-summary")).toBeVisible();
});
