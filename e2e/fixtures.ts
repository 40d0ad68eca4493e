import { AxeBuilder } from "@axe-core/playwright";
import { test as base, expect } from "@playwright/test";
import { slugOf } from "@rivalry/core/game";
import { startBackend } from "@rivalry/testing/backend";
import { fillBrowserStorage } from "@rivalry/testing/browserStorage";
import { IN_FRONT } from "@rivalry/testing/chromium";
import { HiscoresStandIn } from "@rivalry/testing/hiscores";
import { serveHiscores } from "@rivalry/testing/hiscoresServer";
import { savedEntries } from "@rivalry/testing/savedData";

export { expect };

/** The page's calls that have no answer yet. */
function watchCalls(page) {
  const calls = new Set();
  page.on("request", (call) => ["xhr", "fetch"].includes(call.resourceType()) && calls.add(call));
  page.on("requestfinished", (call) => calls.delete(call));
  page.on("requestfailed", (call) => calls.delete(call));
  page.on("domcontentloaded", () => calls.clear());
  return calls;
}

/** One browser profile, used as a player would use a phone. */
export function phoneIn(page, url, hiscores, onWait = () => undefined) {
  const calls = watchCalls(page);
  const inFront = page.locator(IN_FRONT);
  const byId = (id) => page.getByTestId(id).and(inFront);
  return {
    page,
    byId,
    text: (text, options = { exact: true }) => page.getByText(text, options).and(inFront),
    button: (name) => page.getByRole("button", { name, exact: true }),
    tab: (name) => page.getByRole("tab", { name }),

    async open(path = "/", saved = undefined) {
      if (saved) await fillBrowserStorage(page, url, savedEntries(saved, hiscores));
      await page.goto(url + path);
      await expect(page.getByRole("heading").first()).toBeVisible();
      await expect(page.getByTestId("launch-crest")).toHaveCount(0);
    },

    async addPlayer(name) {
      await byId("add-player-input").fill(name);
      await byId("add-player-submit").click();
      await expect(byId(`player-${slugOf(name)}`)).toBeVisible();
    },

    /** Moves the clocks on. Call `page.clock.install()` before opening the app. */
    async wait(ms) {
      // The jump would make a call under way time out.
      await expect.poll(() => calls.size).toBe(0);
      await onWait(ms);
      await page.clock.fastForward(ms);
    },

    async expectAccessible() {
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations.filter(
        ({ impact }) => impact === "serious" || impact === "critical",
      );
      expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`)).toEqual([]);
    },
  };
}

/** Each test gets its own hiscores, server and browser profile, and fails on any uncaught error. */
export const test = base.extend({
  backendEnv: [{}, { option: true }],
  hiscores: ({}, use) => use(new HiscoresStandIn()),

  async backend({ hiscores, backendEnv }, use) {
    const upstream = await serveHiscores(hiscores);
    const backend = await startBackend({ hiscoresUrl: upstream.url, env: backendEnv });
    await use(backend);
    await upstream.close();
    await backend.close();
  },

  async phone({ page, backend, hiscores }, use) {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.stack));
    let aheadMs = 0;
    hiscores.now = () => Date.now() + aheadMs;
    const moveOtherClocks = (ms) => {
      aheadMs += ms;
      return backend.advanceClock(ms);
    };
    await use(phoneIn(page, backend.url, hiscores, moveOtherClocks));
    await page.context().close();
    expect(errors).toEqual([]);
  },
});
