import { HOUR_MS } from "@rivalry/core/time";
import { buildStats } from "@rivalry/testing/stats";

import { UNEVENTFUL } from "../mobile/__tests__/support/rivals.ts";
import { expect, test } from "./fixtures.ts";

const EMPTY = "Events appear after your next sync";
const fisher = (fishing) => buildStats({ baseLevel: 51, levels: { fishing } });
const alone = (stats) => ({
  me: "Moss Otter",
  players: [{ name: "Moss Otter", history: [{ stats, takenAt: Date.now() }] }],
});

test.beforeEach(({ page }) => page.clock.install());

async function syncWith({ phone, hiscores }, stats, boards) {
  hiscores.set("Moss Otter", stats, boards);
  const asked = hiscores.requests.length;
  await phone.wait(25 * HOUR_MS);
  await phone.byId("sync-button").click();
  await expect.poll(() => hiscores.requests.length).toBeGreaterThan(asked);
  await expect(phone.byId("sync-button")).toHaveAttribute("aria-busy", "false");
}

test("Fishing going from 69 to 70 is in the feed after a sync", async ({ phone, hiscores }) => {
  await phone.open("/feed", alone(fisher(69)));
  await expect(phone.text(EMPTY)).toBeVisible();
  await phone.expectAccessible();
  await syncWith({ phone, hiscores }, fisher(70));
  await expect(phone.text("Fishing 70")).toBeVisible();
  await phone.byId("feed-mine").click();
  await expect(phone.byId("feed-row")).toHaveText([/Fishing 70/]);
  await phone.expectAccessible();
});

for (const [change, [first, ...later]] of UNEVENTFUL) {
  test(`${change} makes no event`, async ({ phone, hiscores }) => {
    await phone.open("/feed", alone(first));
    for (const stats of later) await syncWith({ phone, hiscores }, stats);
    await phone.open("/feed");
    await expect(phone.text(EMPTY)).toBeVisible();
  });
}

test("an ironman's arrival on the main board makes no event", async ({ phone, hiscores }) => {
  hiscores.set("Moss Otter", fisher(69), ["ironman"]);
  await phone.open();
  await phone.addPlayer("Moss Otter");
  await syncWith({ phone, hiscores }, fisher(69), ["main", "ironman"]);
  await phone.tab("Feed").click();
  await expect(phone.text(EMPTY)).toBeVisible();
});

test("scrolling reaches the oldest event", async ({ phone, page }) => {
  const history = Array.from({ length: 240 }, (_, i) => ({
    stats: buildStats({
      levels: {
        fishing: 1 + Math.ceil(i / 3),
        mining: 1 + Math.ceil((i - 1) / 3),
        hunter: 1 + Math.floor(i / 3),
      },
    }),
    takenAt: Date.now() - (240 - i) * HOUR_MS,
  }));
  await phone.open("/feed", { players: [{ name: "Moss Otter", history }], events: "earned" });
  await phone.byId("feed-row").first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    await expect(phone.text("Fishing 2")).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
});
