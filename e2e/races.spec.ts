import { DAY_MS, HOUR_MS, MINUTE_MS } from "@rivalry/core/time";

import {
  NEW_RACE_PAGE,
  miner,
  savedRace,
  savedRivals,
} from "../mobile/__tests__/support/rivals.ts";
import { expect, test } from "./fixtures.ts";

const rivals = () => savedRivals(miner(1_100_000), miner(2_000_000));
const racing = () => ({ ...rivals(), races: [savedRace("r", [1_100_000, 2_000_000])] });

test.beforeEach(({ page }) => page.clock.install());

async function startRace(phone, target) {
  await phone.byId("race-skill-mining").click();
  await phone.byId("race-target-input").fill(target);
  await phone.byId("race-days-input").fill("1");
  await phone.byId("race-submit").click();
  await expect(phone.byId("race-status")).toContainText("Starts in");
  await phone.wait(MINUTE_MS);
}

async function syncLater(phone) {
  await expect(phone.byId("sync-button")).toHaveAttribute("aria-busy", "false");
  await phone.wait(HOUR_MS);
  await phone.byId("sync-button").click();
}

test("a rival who gains 12,000 of 10,000 wins, and the feed says so", async ({
  phone,
  hiscores,
}) => {
  await phone.open(NEW_RACE_PAGE, rivals());
  await phone.expectAccessible();
  await startRace(phone, "10,000");
  await expect(phone.byId("race-status")).toContainText("Active");
  await phone.expectAccessible();

  hiscores.set("Tin Heron", miner(2_012_000));
  await syncLater(phone);
  await expect(phone.byId("race-status")).toHaveText("FinishedTin Heron wins");
  await phone.button("Back").click();
  await phone.tab("Feed").click();
  await expect(phone.byId("feed-row")).toHaveText([/Tin Heron won the Mining race/]);
});

test("a double tap on Start race starts one race", async ({ phone }) => {
  await phone.open(NEW_RACE_PAGE, rivals());
  await phone.byId("race-submit").dblclick();
  await expect(phone.byId("race-status")).toBeVisible();
  await phone.open("/rivalries");
  await expect(phone.byId("race-row")).toHaveCount(1);
});

test("a race expires at its end with no winner, offline too", async ({ phone, context }) => {
  await phone.open("/race/r", racing());
  await context.setOffline(true);
  await phone.wait(DAY_MS);
  await expect(phone.byId("race-status")).toHaveText("ExpiredNo winner");
});

test("a hidden skill counts from its first real value", async ({ phone, hiscores }) => {
  await phone.open(NEW_RACE_PAGE, savedRivals(miner(100), miner(100, { hidden: ["mining"] })));
  await startRace(phone, "100k");
  await expect(phone.text(/The hiscores hide this skill/)).toBeVisible();
  hiscores.set("Tin Heron", miner(120_000));
  await syncLater(phone);
  await expect(phone.text(/The hiscores hide this skill/)).toHaveCount(0);
  await expect(phone.text("0 / 100,000 XP")).toHaveCount(2);
  hiscores.set("Tin Heron", miner(150_000));
  await syncLater(phone);
  await expect(phone.text("30,000 / 100,000 XP")).toBeVisible();
  await expect(phone.byId("race-status")).toContainText("Active");
});

test("a race waits for fresh readings", async ({ phone, hiscores }) => {
  hiscores.fail("Moss Otter", { status: 503 });
  await phone.open(
    NEW_RACE_PAGE,
    savedRivals(miner(4_900_000), miner(100), Date.now() - 3 * DAY_MS),
  );
  await startRace(phone, "10000");
  await expect(phone.byId("race-status")).toHaveText("ScheduledWaiting for Moss Otter to be read");

  hiscores.set("Moss Otter", miner(5_000_000)).fail("Moss Otter", null);
  await phone.wait(2 * MINUTE_MS);
  await expect(phone.byId("race-status")).toContainText("Active");
  hiscores.set("Moss Otter", miner(5_012_000));
  await syncLater(phone);
  await expect(phone.byId("race-status")).toContainText("Moss Otter wins");
  await expect(phone.text("12,000 / 10,000 XP")).toBeVisible();
  await phone.open("/feed");
  await expect(phone.byId("feed-row").filter({ hasText: "race" })).toHaveCount(1);
});

test("the greater gain of one sync wins, whichever reply comes first", async ({
  phone,
  hiscores,
}) => {
  await phone.open("/race/r", racing());
  hiscores.set("Moss Otter", miner(1_111_000)).set("Tin Heron", miner(2_015_000));
  hiscores.delayMs = (nameKey) => (nameKey === "tin heron" ? 500 : 0);
  await syncLater(phone);
  await expect(phone.byId("race-status")).toContainText("Tin Heron wins");
});

test("one failed look-up gives the race to no one, and the greater gain then wins", async ({
  phone,
  hiscores,
}) => {
  await phone.open("/race/r", racing());
  hiscores.set("Moss Otter", miner(1_110_000)).set("Tin Heron", miner(2_500_000));
  hiscores.fail("Tin Heron", { status: 503 });
  await syncLater(phone);
  await expect(phone.byId("race-status")).toHaveText("ActiveWaiting for Tin Heron to be read");
  await phone.expectAccessible();

  hiscores.fail("Tin Heron", null);
  await phone.wait(2 * MINUTE_MS);
  await expect(phone.byId("race-status")).toHaveText("FinishedTin Heron wins");
});

test("a target seen passed only after the end wins nothing", async ({ phone, hiscores, page }) => {
  await phone.open("/race/r", racing());
  await page.goto("about:blank");
  hiscores.set("Tin Heron", miner(2_050_000));
  await page.clock.setSystemTime(Date.now() + 2 * DAY_MS);
  await phone.open("/race/r");
  await expect.poll(() => hiscores.requestsFor("Tin Heron").length).toBe(1);
  await expect(phone.byId("race-status")).toHaveText("ExpiredNo winner");
});
