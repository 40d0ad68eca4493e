import { miner, savedRivals } from "../mobile/__tests__/support/rivals.ts";
import { expect, test } from "./fixtures.ts";

test("the guide shows my progress, methods and the XP table with no network", async ({
  phone,
  context,
}) => {
  await phone.open("/guide", savedRivals(miner(700_000), miner(1)));
  await phone.expectAccessible();
  await context.setOffline(true);
  await phone.byId("guide-mining").click();
  await expect(phone.text("37,627 XP to level 70")).toBeVisible();
  await expect(phone.text("Shooting stars")).toBeVisible();
  await expect(phone.text("13,034,431")).toBeVisible();
  await phone.expectAccessible();
});
