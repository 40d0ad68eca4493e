import { MINUTE_MS } from "@rivalry/core/time";
import { inventHistory } from "@rivalry/testing/histories";
import { idOf } from "@rivalry/testing/savedData";
import { buildStats } from "@rivalry/testing/stats";

import { expect, test } from "./fixtures.ts";

test("two added players are compared in every skill and boss, also after a restart", async ({
  phone,
  hiscores,
}) => {
  hiscores.set("Moss Otter", buildStats({ levels: { attack: 80 } }));
  hiscores.set(
    "Tin Heron",
    buildStats({ levels: { attack: 75, cooking: 2 }, kills: { Zulrah: 12 } }),
  );
  await phone.open();
  await phone.addPlayer("Moss Otter");
  await phone.addPlayer("Tin Heron");
  await phone.byId("player-tin-heron").click();
  await phone.byId("start-rivalry").click();
  await expect(phone.byId("rivalry-summary")).toHaveText("Ahead in 1 of 24");

  await phone.page.reload();
  await expect(phone.byId("rivalry-row-attack")).toHaveAccessibleName(
    /^Attack: ahead by 775,647 XP/,
  );
  await phone.byId("closest-to-flipping").click();
  await phone.byId("race-to-max").click();
  await phone.expectAccessible();
  await phone.byId("filter-winning").click();
  await expect(phone.byId(/^rivalry-row-/)).toHaveText([/Attack.*775,647/]);
  await phone.byId("filter-losing").click();
  await expect(phone.byId(/^rivalry-row-/)).toHaveText([/Cooking/, /Zulrah—1212/]);
  await phone.button("Back").click();
  await phone.tab("Rivalries").click();
  await expect(phone.text("Ahead in 1 of 24")).toBeVisible();
  await phone.expectAccessible();
});

test("the names stay in view down to the last boss, and a live sync keeps the place", async ({
  phone,
  hiscores,
  page,
}) => {
  await page.clock.install();
  const players = ["Moss Otter", "Tin Heron"].map((name, seed) => ({
    name,
    history: inventHistory({ seed, count: 20, endAt: Date.now(), bossShare: 1 }),
  }));
  await phone.open(`/rivalry/${idOf("Moss Otter", "Tin Heron")}`, {
    players,
    rivalries: [["Moss Otter", "Tin Heron"]],
  });
  await phone.byId("rivalry-row-attack").click();
  await expect(phone.byId("chart-rival-point").first()).toBeVisible();
  await phone.expectAccessible();
  await phone.button("Close").click();

  await phone.byId("filter-all").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3_000);
    await expect(phone.byId("rivalry-row-zulrah")).toBeInViewport({ timeout: 300 });
  }).toPass();
  await expect(phone.text("Tin Heron").last()).toBeInViewport();

  hiscores.set(
    "Tin Heron",
    buildStats({
      baseLevel: 99,
      xp: Object.fromEntries(
        Object.keys(players[1].history[0].stats.skills)
          .slice(1)
          .map((key) => [key, 9e7]),
      ),
      kills: { Zulrah: 98_765 },
    }),
  );
  await phone.wait(3 * MINUTE_MS);
  await expect(phone.byId("rivalry-row-zulrah")).toContainText("98,765");
  await expect(phone.byId("rivalry-row-zulrah")).toBeInViewport();
});
