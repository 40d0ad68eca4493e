import { DAY_MS, HOUR_MS, MINUTE_MS } from "@rivalry/core/time";
import { inventHistory, inventNames } from "@rivalry/testing/histories";
import { idOf } from "@rivalry/testing/savedData";
import { buildStats } from "@rivalry/testing/stats";

import { expect, test } from "./fixtures.ts";

const NAMES = inventNames(101);
const CLAN = `/clan/${idOf("clan", "Bog Lanterns")}`;
const statsOf = (index) =>
  buildStats({ baseLevel: 10 + (index % 80), xp: { mining: 1_000 * index } });
const player = (name, stats) => ({ name, history: [{ stats, takenAt: Date.now() }] });
const clanOf = (players) => ({
  players,
  clans: [{ name: "Bog Lanterns", members: players.map(({ name }) => name) }],
});

async function createClan(phone, roster) {
  await phone.open();
  await phone.button("Clans").click();
  await phone.expectAccessible();
  await phone.button("Add clan").click();
  await phone.byId("clan-name-input").fill("Bog Lanterns");
  await phone.byId("clan-roster-input").fill(roster);
}

test("bad lines are previewed, and a member who is not found is named", async ({
  phone,
  hiscores,
}) => {
  hiscores.set("Moss Otter", statsOf(1)).set("Reed Pike", statsOf(2));
  await createClan(
    phone,
    [
      "Moss Otter",
      "",
      "moss_otter",
      "ThirteenChars",
      "Tin$Heron",
      " Reed Pike ",
      "No Such Eel",
    ].join("\r\n"),
  );
  await expect(phone.byId("roster-preview")).toContainText(
    /3 to add.*Line 3.*Duplicate.*Line 4.*at most 12.*Line 5.*cannot contain/,
  );
  await phone.expectAccessible();
  await phone.byId("clan-submit").click();
  await expect(phone.text("Synced 3/3")).toBeVisible();
  await expect(phone.byId("clan-fix-list")).toContainText("No Such EelNot found on hiscores");
  await expect(phone.byId(/^podium-/)).toHaveCount(2);
});

test("a clan of 80 takes 20 more, looks up only them, and refuses the next", async ({
  phone,
  hiscores,
}) => {
  NAMES.forEach((name, i) => hiscores.set(name, statsOf(i)));
  await phone.open(CLAN, clanOf(NAMES.slice(0, 80).map((name, i) => player(name, statsOf(i)))));
  async function addMembers(names) {
    await phone.byId("menu").click();
    await phone.expectAccessible();
    await phone.button("Add members").click();
    await phone.byId("clan-roster-input").fill(names.join("\n"));
    await phone.byId("clan-submit").click();
  }
  await addMembers(NAMES.slice(75, 100));
  await expect(phone.text("Synced 100/100")).toBeVisible();
  await addMembers(NAMES.slice(100));
  await expect(phone.text(/at most 100 members, so this is 1 too many/)).toBeVisible();
  expect(hiscores.requests).toHaveLength(20);
});

test("two members who turn out to be one player are counted once", async ({ phone }) => {
  const history = inventHistory({ seed: 3, count: 32, endAt: Date.now() });
  await phone.open(
    CLAN,
    clanOf([
      { name: "Moss Otter", history: history.slice(0, 30) },
      { name: "Fen Shrew", history: history.slice(30) },
    ]),
  );
  await phone.byId("standing-moss-otter").click();
  await phone.byId("menu").click();
  await phone.byId("edit-name").click();
  await phone.byId("rename-input").fill("Fen Shrew");
  await phone.byId("rename-submit").click();
  await phone.button("Merge").click();
  await expect(phone.text("32 snapshots")).toBeVisible();
  await phone.button("Back").click();
  await expect(phone.byId(/^standing-/)).toHaveText([/Fen Shrew/]);
});

test("a double tap on a member's X removes one, and Undo brings them back", async ({ phone }) => {
  await phone.open(CLAN, clanOf(NAMES.slice(0, 30).map((name, i) => player(name, statsOf(i)))));
  await phone.byId("menu").click();
  await phone.button("Manage members").click();
  await phone.button("Remove Ash Crane").dblclick({ delay: 100 });
  await expect(phone.text("Removed")).toHaveCount(1);
  await phone.expectAccessible();
  await phone.button("Undo removing Ash Crane").click();
  await expect(phone.text("Removed")).toHaveCount(0);
});

test("a new roster finds a renamed member by their stats", async ({ phone, hiscores }) => {
  await phone.open(CLAN, clanOf(NAMES.slice(0, 3).map((name, i) => player(name, statsOf(50 + i)))));
  hiscores.set("New Heron", statsOf(51)).set("Oak Vole", statsOf(20));
  await phone.byId("menu").click();
  await phone.byId("update-roster").click();
  await phone
    .byId("clan-roster-input")
    .fill("Owner - Moss Otter\nAdmin - New Heron\nRecruit - Oak Vole");
  await phone.byId("clan-submit").click();
  await expect(phone.byId("roster-renamed")).toContainText("Tin Heron is now New Heron");
  await expect(phone.byId("roster-joined")).toHaveText("Joined1Oak Vole");
  await expect(phone.byId("roster-left")).toContainText("Left1Reed Pike");
  await phone.expectAccessible();
  await phone.byId("roster-confirm").click();
  await expect(phone.byId(/^standing-/)).toHaveText([/New Heron/, /Moss Otter/, /Oak Vole/]);
});

test("a competition whose end was missed asks which moment counts", async ({ phone, hiscores }) => {
  const miner = (mining) => buildStats({ baseLevel: 50, xp: { mining } });
  await phone.page.clock.install();
  await phone.open(CLAN, clanOf(NAMES.slice(0, 3).map((name) => player(name, miner(200_000)))));
  await phone.wait(2 * MINUTE_MS);
  await phone.byId("menu").click();
  await phone.byId("new-competition").click();
  await phone.byId("metric-picker").click();
  await phone.byId("metric-mining").click();
  await phone.expectAccessible();
  await phone.byId("competition-submit").click();
  await expect(phone.byId("competition-status")).toContainText("7 days left");
  await expect(phone.text("Synced 3/3")).toBeVisible();

  hiscores.set("Tin Heron", miner(250_000));
  await phone.wait(6 * DAY_MS);
  await expect(phone.byId("podium-1")).toContainText("Tin Heron");
  hiscores.set("Reed Pike", miner(900_000));
  await phone.wait(DAY_MS + 30 * HOUR_MS);
  await expect(phone.byId("competition-read-now")).toBeVisible();
  await phone.expectAccessible();
  await phone.byId("competition-use-last-sync").click();
  await expect(phone.byId("competition-status")).toContainText("Tin Heron won");
  await phone.page.reload();
  await expect(phone.byId(/^standing-/)).toHaveAccessibleName(/Tin Heron.*\+50,000 XP/);
});
