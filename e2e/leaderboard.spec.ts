import { readFile } from "node:fs/promises";

import { totalLevel } from "@rivalry/core/game";
import { DAY_MS } from "@rivalry/core/time";
import { inventNames } from "@rivalry/testing/histories";
import { idOf } from "@rivalry/testing/savedData";
import { SHOWCASE_CLAN, SHOWCASE_QUIET, showcase } from "@rivalry/testing/showcase";
import { buildStats } from "@rivalry/testing/stats";

import { expect, test } from "./fixtures.ts";

const NAMES = inventNames(100);
const CLAN = `/clan/${idOf("clan", SHOWCASE_CLAN)}`;
const statsOf = (index) =>
  buildStats({ baseLevel: 10 + (index % 80), xp: { mining: 1_000 * index } });
const player = (name, stats) => ({ name, history: [{ stats, takenAt: Date.now() }] });
const clanOf = (players) => ({
  players,
  clans: [{ name: SHOWCASE_CLAN, members: players.map(({ name }) => name) }],
});

async function choose(phone, picker, option) {
  await phone.byId(`${picker}-picker`).click();
  await phone.byId(`${picker}-${option}`).click();
}

async function download(phone, id) {
  const [file] = await Promise.all([phone.page.waitForEvent("download"), phone.byId(id).click()]);
  return readFile(await file.path());
}

test("100 pasted names reach 100/100, five at a time, and the total is their sum", async ({
  phone,
  hiscores,
}) => {
  NAMES.forEach((name, i) => hiscores.set(name, statsOf(i)));
  hiscores.delayMs = () => 150;
  await phone.open("/clan/new");
  await phone.byId("clan-name-input").fill(SHOWCASE_CLAN);
  await phone.byId("clan-roster-input").fill(NAMES.join("\n"));
  await phone.byId("clan-submit").click();
  await expect(phone.text("Synced 100/100")).toBeVisible({ timeout: 60_000 });

  const sum = NAMES.reduce((total, _, i) => total + totalLevel(statsOf(i)), 0);
  await expect(phone.byId("clan-total-level")).toHaveText(sum.toLocaleString("en-US"));
  await phone.byId("sync-button").click();
  await expect(phone.text("Up to date")).toBeVisible();
  expect(hiscores.requests).toHaveLength(100);
  expect(hiscores.mostAtOnce).toBeLessThanOrEqual(5);
  await phone.expectAccessible();
  await phone.byId("podium-1").click();
  await expect(phone.byId("skill-attack")).toContainText("89");
});

test("sorting by Combat follows the formula, and the top three carry medals", async ({ phone }) => {
  const levels = {
    Archer: { ranged: 70, hitpoints: 60, mining: 99, cooking: 99, hunter: 99 },
    Mage: { magic: 94, hitpoints: 70 },
    Brute: { attack: 80, strength: 80, defence: 70, hitpoints: 80 },
  };
  await phone.open("/", {
    me: "Mage",
    players: Object.entries(levels).map(([name, own]) => player(name, buildStats({ levels: own }))),
  });
  await phone.tab("Leaderboard").click();
  await phone.byId("sort-combat").click();
  const rows = phone.byId(/^standing-/);
  await expect(rows).toHaveText([/Brute.*89$/, /Mage.*63$/, /Archer.*49$/]);
  for (const [index, medal] of ["gold", "silver", "bronze"].entries())
    await expect(rows.nth(index)).toHaveAccessibleName(new RegExp(`${medal} medal`));
  await phone.expectAccessible();
});

test("at 390×844 the podium and three rows show above my place, whatever is chosen", async ({
  phone,
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await phone.open(CLAN, { ...showcase(Date.now()), me: NAMES[21] });
  await expect(phone.byId("competition-status")).toBeVisible();

  async function expectFit(title) {
    const sixth = phone.byId(/^standing-/).nth(5);
    await expect(sixth).toHaveAccessibleName(new RegExp(`, ${title} `));
    await expect(sixth).toBeInViewport({ ratio: 1 });
    const { y, height } = await sixth.boundingBox();
    for (const pin of await phone.byId("my-place").all())
      expect((await pin.boundingBox()).y).toBeGreaterThanOrEqual(y + height);
  }
  await expect(phone.byId("my-place")).toBeVisible();
  await expectFit("Total level");
  for (const [picker, option, title] of [
    ["period", "7d", "Levels gained"],
    ["metric", "zulrah", "Zulrah kills gained"],
    ["period", "30d", "Zulrah kills gained"],
    ["metric", "mining", "Mining XP gained"],
    ["metric", "xp-to-max", "XP to max"],
    ["metric", "last-progress", "Last progress"],
  ]) {
    await choose(phone, picker, option);
    await expectFit(title);
  }
  await phone.byId("quiet-90").click();
  await expect(phone.byId(/^standing-/)).toHaveText([new RegExp(SHOWCASE_QUIET.at(-1))]);
  await phone.expectAccessible();
  await phone.byId("clan-week").click();
  await phone.expectAccessible();
});

test("my place is pinned only while my row is out of view, and names my neighbour", async ({
  phone,
}) => {
  const players = NAMES.slice(0, 40).map((name, i) =>
    player(name, buildStats({ baseLevel: 90 - i })),
  );
  await phone.open("/leaderboard", { me: NAMES[29], players });
  await expect(phone.byId("my-place")).toContainText(`30th, 24 levels behind ${NAMES[28]}`);
  await phone.byId("my-place").click();
  await expect(phone.text(NAMES[29])).toBeInViewport();
  await expect(phone.byId("my-place")).toHaveCount(0);
  await phone.byId("sort-xp").click();
  await expect(phone.byId("my-place")).toContainText(/XP behind/);
});

test("gains between two dates are shared as a picture and as a file", async ({ phone, page }) => {
  const now = new Date(2027, 0, 6, 21).getTime();
  await page.clock.install({ time: now });
  const miner = (name, perDay) => ({
    name,
    history: Array.from({ length: 41 }, (_, day) => ({
      stats: buildStats({ xp: { mining: perDay * day } }),
      takenAt: now - (40 - day) * DAY_MS,
    })),
  });
  await phone.open(CLAN, clanOf([miner("Moss Otter", 1_000), miner("3101", 2_000)]));
  await phone.byId("sort-xp").click();
  await choose(phone, "period", "dates");
  await phone.byId("dates-from").fill("");
  await phone.byId("dates-submit").click();
  await expect(phone.text("Choose both days.")).toBeVisible();
  await phone.expectAccessible();
  await phone.byId("dates-from").fill("2026-12-01");
  await phone.byId("dates-to").fill("2026-12-07");
  await phone.byId("dates-submit").click();
  await expect(phone.byId("gains-total")).toContainText("+21,000 XP");

  await phone.byId("share-button").click();
  await phone.expectAccessible();
  const png = await download(phone, "share-picture");
  expect([png.toString("ascii", 1, 4), png.readUInt32BE(16)]).toEqual(["PNG", 1_080]);
  expect(String(await download(phone, "share-csv"))).toContain(
    "1,'3101,14000,2026-11-30 21:00,2026-12-07 21:00",
  );
});
