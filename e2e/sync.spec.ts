import { DAY_MS, MINUTE_MS } from "@rivalry/core/time";
import { inventNames } from "@rivalry/testing/histories";
import { idOf } from "@rivalry/testing/savedData";
import { buildStats } from "@rivalry/testing/stats";

import { expect, test } from "./fixtures.ts";

const CLAN_PAGE = `/clan/${idOf("clan", "Bog Lanterns")}`;

function savedClan(size, ageMs) {
  const members = inventNames(size);
  const history = [{ stats: buildStats({ baseLevel: 50 }), takenAt: Date.now() - ageMs }];
  return {
    players: members.map((name) => ({ name, history, clanOnly: true })),
    clans: [{ name: "Bog Lanterns", members }],
  };
}

test.beforeEach(({ page }) => page.clock.install());

test("a stranger who takes a friend's name is held, until the friend is back", async ({
  phone,
  hiscores,
}) => {
  const novice = (attack) => buildStats({ baseLevel: 17, levels: { attack } });
  const page = `/player/${idOf("Tin Heron")}`;
  await phone.open(page, {
    players: [{ name: "Tin Heron", history: [{ stats: novice(9), takenAt: Date.now() }] }],
  });
  hiscores.set("Tin Heron", buildStats({ baseLevel: 99 }));
  await phone.wait(DAY_MS);
  await expect(phone.byId("doubt-notice")).toContainText("These stats may be someone else's");
  await phone.expectAccessible();
  await phone.open("/feed");
  await expect(phone.text("Events appear after your next sync")).toBeVisible();

  hiscores.set("Tin Heron", novice(12));
  await phone.wait(DAY_MS);
  await expect(phone.byId("feed-row")).toHaveText([/Attack 10.+12/]);
  await phone.open(page);
  await expect(phone.byId("doubt-notice")).toHaveCount(0);
});

for (const status of [429, 403]) {
  test(`a clan is read with no tap where the hiscores allow 20 a minute and then answer ${status}`, async ({
    phone,
    hiscores,
  }) => {
    hiscores.throttle(20, { status });
    await phone.open(CLAN_PAGE, savedClan(100, DAY_MS));
    for (const synced of [20, 40, 60, 80]) {
      await expect(phone.byId("sync-progress")).toHaveText(`Synced ${synced}/100`);
      await expect(phone.text(/Trying again in/)).toBeVisible();
      await phone.wait(MINUTE_MS + 1_000);
    }
    await expect(phone.byId("sync-progress")).toHaveText("Synced 100/100");
  });
}

test("a sync that failed half-way names those it missed, and reads them after a restart", async ({
  phone,
  hiscores,
}) => {
  await phone.open(CLAN_PAGE, savedClan(100, DAY_MS / 2));
  hiscores.throttle(50, { status: 503 });
  await phone.byId("sync-button").click();
  await expect(phone.button("Retry")).toBeVisible();

  hiscores.throttle(null);
  hiscores.requests.length = 0;
  await phone.open(CLAN_PAGE);
  await expect(phone.byId("sync-progress")).toHaveText("Synced 50/100");
  await expect(phone.byId("clan-fix-list")).toContainText(`50 members to check`);
  await phone.button("Retry").click();
  // Those who failed have yet to wait out their minute.
  await expect(phone.byId("sync-progress")).not.toHaveText("Synced 50/100");
  await expect(phone.text(/Trying again in/)).toBeVisible();
  await phone.wait(MINUTE_MS);
  await expect(phone.byId("sync-progress")).toHaveText("Synced 100/100");
  expect(hiscores.requests).toHaveLength(50);
});

test("a failure is not counted as synced, and old figures say why", async ({ phone, hiscores }) => {
  hiscores.failAll({ status: 503 });
  await phone.open(CLAN_PAGE, savedClan(2, 3 * DAY_MS + MINUTE_MS));
  await expect(phone.button("Retry")).toBeVisible();
  await expect(phone.byId("sync-progress")).toHaveText("Synced 0/2");
  await phone.open(`/player/${idOf("Moss Otter")}`);
  await expect(phone.text("Hiscores not answering. Last synced 3 days ago")).toBeVisible();
  await phone.page.context().setOffline(true);
  await expect(phone.text("Offline. Last synced 3 days ago")).toBeVisible();
});
