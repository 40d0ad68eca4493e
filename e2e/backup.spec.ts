import { readFile } from "node:fs/promises";

import { inventHistory, inventNames } from "@rivalry/testing/histories";

import { expect, test } from "./fixtures.ts";

const saved = () => ({
  me: "Moss Otter",
  players: inventNames(5).map((name, seed) => ({
    name,
    history: inventHistory({ seed, count: 400, endAt: Date.now() }),
  })),
  events: "earned",
});

async function download({ page, byId }) {
  const [file] = await Promise.all([page.waitForEvent("download"), byId("backup-export").click()]);
  return readFile(await file.path(), "utf8");
}

async function upload({ page, byId }, text) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    byId("backup-restore").click(),
  ]);
  await chooser.setFiles({
    name: "backup.jsonl",
    mimeType: "text/plain",
    buffer: Buffer.from(text),
  });
}

test("export, delete all, restore gives back the same data", async ({ phone, context }) => {
  await phone.open("/settings", saved());
  await context.setOffline(true);
  const backup = await download(phone);
  await phone.button("Delete all my data").click();
  await phone.button("Delete everything").click();
  await expect(phone.text("Add your account to begin")).toBeVisible();

  await phone.button("Settings").click();
  await upload(phone, backup.slice(0, -1_000));
  await phone.button("Restore").click();
  await expect(phone.text("This backup is damaged or incomplete.")).toBeVisible();
  await phone.expectAccessible();

  await upload(phone, backup);
  await phone.button("Restore").click();
  await expect(phone.text("Backup restored")).toBeVisible();
  const valuesOf = (text) => text.split("\n").slice(1, -2);
  expect(valuesOf(await download(phone))).toEqual(valuesOf(backup));
});

test("a notification switch is kept", async ({ phone, page }) => {
  const levelUps = page.getByRole("switch", { name: "Level-ups" });
  await phone.open("/settings");
  await levelUps.click();
  await expect(levelUps).not.toBeChecked();
  await phone.open("/settings");
  await expect(levelUps).not.toBeChecked();
  await phone.text("Level-ups").click();
  await expect(levelUps).toBeChecked();
  await expect(phone.text("Background sync")).toHaveCount(0);
});
