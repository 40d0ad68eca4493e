import { KNOWN_SKILLS } from "@rivalry/core/game";
import { idOf } from "@rivalry/testing/savedData";
import { buildStats } from "@rivalry/testing/stats";

import { expect, phoneIn, test } from "./fixtures.ts";

const OTTER = buildStats({ baseLevel: 60, levels: { attack: 80 }, kills: { Zulrah: 412 } });

test("an added player has a level in every skill and one snapshot, also after a restart", async ({
  phone,
  hiscores,
}) => {
  hiscores.set("Moss Otter", OTTER);
  await phone.open();
  await expect(phone.text("Add your account to begin")).toBeVisible();
  await phone.expectAccessible();
  await phone.addPlayer("Moss Otter");

  await phone.page.reload();
  await phone.byId("player-moss-otter").click();
  for (const skill of KNOWN_SKILLS) {
    await expect(phone.byId(`skill-${skill}`)).toContainText(skill === "attack" ? "80" : "60");
  }
  await expect(phone.byId("boss-zulrah")).toContainText("412");
  await expect(phone.text("1 snapshot")).toBeVisible();
  await phone.expectAccessible();
  expect(hiscores.requests).toHaveLength(1);
});

test("a name that is not on the hiscores adds nothing", async ({ phone }) => {
  await phone.open();
  await phone.byId("add-player-input").fill("No Such Eel");
  await phone.byId("add-player-input").press("Enter");
  await expect(phone.text("Player not found on hiscores")).toBeVisible();
  await expect(phone.text("Add your account to begin")).toBeVisible();
});

for (const fault of [{ status: 503 }, "html", "silence"]) {
  test(`hiscores that give ${JSON.stringify(fault)} are not answering, which is not "not found"`, async ({
    phone,
    hiscores,
  }) => {
    hiscores.failAll(fault);
    await phone.open();
    await phone.byId("add-player-input").fill("Moss Otter");
    await phone.byId("add-player-submit").click();
    await expect(phone.text(/The hiscores are not answering/)).toBeVisible({ timeout: 30_000 });
    await expect(phone.byId("add-player-input")).toHaveValue("Moss Otter");
  });
}

test("a sync while offline shows the toast and keeps the saved stats", async ({
  phone,
  hiscores,
  context,
}) => {
  hiscores.set("Moss Otter", OTTER);
  await phone.open();
  await phone.addPlayer("Moss Otter");
  await context.setOffline(true);
  await phone.byId("sync-button").click();
  await expect(phone.text("Offline – showing saved stats")).toBeVisible();
  await expect(phone.byId("player-moss-otter")).toContainText("1,460");
  await expect(phone.byId("player-moss-otter")).toContainText("Last synced");
});

test("the newest tab takes the data over, and the older one can take it back", async ({
  phone,
  context,
  backend,
  hiscores,
}) => {
  await phone.open("/", {
    me: "Moss Otter",
    players: [{ name: "Moss Otter", history: [{ stats: OTTER, takenAt: Date.now() }] }],
  });
  const second = phoneIn(await context.newPage(), backend.url, hiscores);
  await second.open(`/player/${idOf("Moss Otter")}`);
  await expect(phone.text("Open in another tab")).toBeVisible();
  await phone.button("Use it here").click();
  await expect(phone.byId("player-moss-otter")).toBeVisible();
  await expect(second.text("Open in another tab")).toBeVisible();
});

for (const path of [
  "/player/nobody",
  "/player/constructor/progress?skill=attack",
  "/rivalry/x",
  "/clan/x",
  "/no/such/page",
]) {
  test(`${path} gives a way back`, async ({ phone }) => {
    await phone.open(path);
    await phone.button("Go to Home").click();
    await expect(phone.text("Add your account to begin")).toBeVisible();
  });
}
