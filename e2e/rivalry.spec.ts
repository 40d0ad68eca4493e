import { readFile } from "node:fs/promises";

import { KNOWN_SKILLS, skillName } from "@rivalry/core/game";
import { DAY_MS, MINUTE_MS } from "@rivalry/core/time";
import { inventHistory } from "@rivalry/testing/histories";
import { idOf } from "@rivalry/testing/savedData";
import { buildStats } from "@rivalry/testing/stats";

import { expect, test } from "./fixtures.ts";

const twoFriends = () =>
  ["Moss Otter", "Tin Heron"].map((name, seed) => ({
    name,
    history: inventHistory({ seed, count: 20, endAt: Date.now(), bossShare: 1 }),
  }));

async function openRivalry(phone, players) {
  const names = players.map(({ name }) => name);
  const saved = { me: names[0], players, rivalries: [names] };
  await phone.open(`/rivalry/${idOf(...names)}`, saved);
  return saved;
}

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
  await phone.expectAccessible();
  await phone.byId("rivalry-next").click();
  await expect(phone.byId("closest-to-flipping")).toContainText("Cooking84 XP");
  await expect(phone.byId("race-to-max")).toContainText("0 of 24 at 99");
  await phone.expectAccessible();
  await phone.button("Close").click();
  await phone.byId("filter-winning").click();
  await expect(phone.byId(/^rivalry-row-/)).toHaveText([/Attack.*775,647/]);
  await phone.byId("filter-losing").click();
  await expect(phone.byId(/^rivalry-row-/)).toHaveText([/Cooking/]);
  await phone.byId("rows-bosses").click();
  await expect(phone.byId(/^rivalry-row-/)).toHaveText(["—Zulrah1212"]);
  await phone.button("Back").click();
  await phone.tab("Rivalries").click();
  await expect(phone.text("Ahead in 1 of 24")).toBeVisible();
  await phone.expectAccessible();
});

test("the score and every row have a chart, and a live sync keeps the place", async ({
  phone,
  hiscores,
  page,
}) => {
  await page.clock.install();
  const { players } = await openRivalry(phone, twoFriends());
  await phone.byId("rivalry-score").click();
  const [mine, theirs] = players.map(({ history }) => history.at(-1).stats.skills.overall.xp);
  const xpGap = `${Math.abs(mine - theirs).toLocaleString("en-US")} XP`;
  await expect(phone.byId("total-xp-gap")).toHaveText(xpGap);
  await expect(phone.byId("chart-readout")).toContainText(xpGap);
  await phone.expectAccessible();
  await phone.button("Close").click();

  await page.getByTestId("duel-tile-attack").click();
  await expect(phone.byId("chart-rival-point").first()).toBeVisible();
  await phone.expectAccessible();
  await phone.button("Close").click();

  await phone.byId("rows-bosses").click();
  await expect(async () => {
    await page.mouse.wheel(0, 3_000);
    await expect(phone.byId("rivalry-row-zulrah")).toBeInViewport({ timeout: 300 });
  }).toPass();
  await phone.byId("rivalry-row-zulrah").click();
  await expect(phone.byId("chart-readout")).toContainText("kill");
  await phone.button("Close").click();

  hiscores.update("Tin Heron", (stats) => ({
    ...stats,
    bosses: { ...stats.bosses, Zulrah: { count: 98_765, rank: 1 } },
  }));
  await phone.wait(3 * MINUTE_MS);
  await expect(phone.byId("rivalry-row-zulrah")).toContainText("98,765");
  await expect(phone.byId("rivalry-row-zulrah")).toBeInViewport();
});

for (const { width, height, tiles } of [
  { width: 390, height: 844, tiles: 24 },
  { width: 360, height: 740, tiles: 16 },
  { width: 320, height: 640, tiles: 12 },
]) {
  test(`the score and ${tiles} tiles fit ${width}×${height} with the longest names and figures`, async ({
    phone,
    hiscores,
    page,
  }) => {
    await page.clock.install();
    await page.setViewportSize({ width, height });
    const names = ["WWWWWWWWWWWW", "MMMMMMMMMMMM"];
    const statsOf = (side, close) =>
      buildStats({
        xp: {
          ...Object.fromEntries(
            KNOWN_SKILLS.map((key, i) => [
              key,
              i % 2 === side ? 2e8 : [1_154, 191_920_000, 159_600_000][i % 3],
            ]),
          ),
          ...close,
        },
      });
    const before = [
      { mining: 199e6, fishing: 198e6 },
      { mining: 198.9e6, fishing: 198.1e6 },
    ];
    await openRivalry(
      phone,
      names.map((name, side) => ({
        name,
        history: [{ stats: statsOf(side, before[side]), takenAt: Date.now() }],
      })),
    );
    await phone.byId("new-race").click();
    await phone.byId("race-skill-fishing").click();
    await phone.byId("race-target-input").fill("1000000");
    await phone.byId("race-submit").click();
    await expect(phone.byId("race-status")).toBeVisible();
    await phone.wait(2 * MINUTE_MS);
    await phone.button("Back").click();
    hiscores.set(names[0], statsOf(0, { mining: 199e6, fishing: 198.4e6 }));
    hiscores.set(names[1], statsOf(1, { mining: 199.4e6, fishing: 198.1e6 }));
    await phone.wait(DAY_MS / 2);
    await expect(phone.byId("since-last-look")).toContainText(
      `You took Fishing${names[1]} took Mining`,
    );
    await expect(phone.byId("race-row")).toContainText("left");

    await phone.byId("rivalry-hero").evaluate((hero) => hero.scrollIntoView());
    await expect(phone.byId("rivalry-hero")).toBeInViewport({ ratio: 1 });
    const grid = page.getByTestId(/^duel-tile-/);
    await expect(grid).toHaveCount(24);
    await expect(grid.nth(tiles - 1)).toBeInViewport({ ratio: 1 });
    expect(
      new Set(await grid.evaluateAll((all) => all.map((tile) => tile.offsetHeight))).size,
    ).toBe(1);
    // One drawing holds all the icons, each of which must land on its tile, clear of the figure.
    const misplaced = await grid.evaluateAll((all) => {
      const icons = all[0].parentElement.querySelectorAll("path[stroke]");
      return all
        .filter((tile, index) => {
          const [box, icon, figure, name] = [
            tile,
            icons[index],
            ...[...tile.children].slice(-2),
          ].map((node) => node.getBoundingClientRect());
          const isBeside = icon.left >= box.left && icon.right < figure.left;
          return !isBeside || icon.top < box.top || icon.bottom > name.top + 1;
        })
        .map((tile) => tile.textContent);
    });
    expect(misplaced).toEqual([]);
    const cutOff = await page
      .getByTestId(/^(rivalry-hero|period-|duel-tile-|filter-|rivalry-row-)/)
      .locator("div")
      .evaluateAll((all) =>
        all
          .filter(
            (node) =>
              node.scrollWidth > node.clientWidth || node.scrollHeight > node.clientHeight + 4,
          )
          .map((node) => node.textContent),
      );
    expect(cutOff).toEqual([]);
  });
}

test("a screen reader hears the score, and then each skill once", async ({ phone, page }) => {
  await page.setViewportSize({ width: 390, height: 2_400 });
  await openRivalry(phone, twoFriends());
  await expect(phone.byId(/^rivalry-row-/)).toHaveCount(24);
  const heard = await page.locator("body").ariaSnapshot();
  const skills = KNOWN_SKILLS.map(skillName);
  const buttons = heard.matchAll(new RegExp(`button "(Ahead in|${skills.join("|")})`, "g"));
  expect([...buttons].map(([, start]) => start)).toEqual(["Ahead in", ...skills]);
});

test("the week's score is shared as a picture, with its dates", async ({ phone, page }) => {
  await openRivalry(phone, twoFriends());
  await phone.byId("period-7d").click();
  await expect(phone.byId("rivalry-summary")).toHaveText(/^Gained more in/);
  const summary = await phone.byId("rivalry-summary").textContent();
  await phone.byId("share-rivalry").click();
  await expect(page.locator("#shared-picture")).toContainText(
    new RegExp(`GAINS IN 7 DAYS, \\d.*${summary}`),
  );
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    phone.byId("share-picture").click(),
  ]);
  expect((await readFile(await download.path())).toString("latin1", 1, 4)).toBe("PNG");
});
