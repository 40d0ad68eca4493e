import { totalLevel } from "@rivalry/core/game";
import { DAY_MS } from "@rivalry/core/time";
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

test("100 pasted names reach 100/100, five at a time, and the total is their sum", async ({
  phone,
  hiscores,
}) => {
  const names = NAMES.slice(0, 100);
  names.forEach((name, i) => hiscores.set(name, statsOf(i)));
  hiscores.delayMs = () => 150;
  await createClan(phone, names.join("\n"));
  await phone.byId("clan-submit").click();
  await expect(phone.text("Synced 100/100")).toBeVisible({ timeout: 60_000 });

  const sum = names.reduce((total, _, i) => total + totalLevel(statsOf(i)), 0);
  await expect(phone.byId("clan-total-level")).toContainText(sum.toLocaleString("en-US"));
  await phone.byId("sync-button").click();
  await expect(phone.text("Up to date")).toBeVisible();
  expect(hiscores.requests).toHaveLength(100);
  expect(hiscores.mostAtOnce).toBeLessThanOrEqual(5);
  await phone.expectAccessible();

  await phone
    .byId(/^standing-/)
    .first()
    .click();
  await expect(phone.byId("skill-attack")).toContainText("89");
  await phone.button("Back").click();
  await phone.button("Back").click();
  await expect(phone.text(/100 members/)).toBeVisible();
});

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
    await phone.button("Edit clan").click();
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
  await phone.byId("sort-row").click();
  await phone.expectAccessible();
});

test("totals are exact, and a member whose Overall is hidden is not counted", async ({ phone }) => {
  const totals = [
    [2_376, 4_800_000_000],
    [1_500, 40_000_000],
    [1_203, 15_000_000],
  ];
  const players = totals.map(([level, xp], i) =>
    player(NAMES[i], buildStats({ overall: { level, xp } })),
  );
  await phone.open(
    CLAN,
    clanOf([player("Ghost", buildStats({ hidden: ["overall"] })), ...players]),
  );
  await expect(phone.byId("clan-total-level")).toContainText("5,079");
  await expect(phone.byId("clan-total-xp")).toContainText("4,855,000,000");
  await expect(phone.text("3 of 4 counted")).toBeVisible();
  await expect(phone.byId("standing-ghost")).toHaveAccessibleName("Ghost, no place");
});

test("gains need a known moment near the start of the range", async ({ phone }) => {
  const fisher = (name, confirmedDaysAgo) => ({
    name,
    history: [
      {
        stats: buildStats({ xp: { fishing: 1_000_000 } }),
        takenAt: Date.now() - 26 * DAY_MS,
        confirmedAt: Date.now() - confirmedDaysAgo * DAY_MS,
      },
      { stats: buildStats({ xp: { fishing: 3_600_000 } }), takenAt: Date.now() },
    ],
  });
  await phone.open(CLAN, clanOf([fisher("Unwatched", 26), fisher("Watched", 1)]));
  await phone.byId("sort-gains").click();
  await expect(phone.byId("gains-total")).toContainText("+2,600,000");
  await expect(phone.text("Not enough history")).toBeVisible();
  await phone.expectAccessible();
  await phone.byId("range-30d").click();
  await expect(phone.byId("gains-total")).toContainText("+5,200,000");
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
  await phone.button("Edit name").click();
  await phone.byId("rename-input").fill("Fen Shrew");
  await phone.byId("rename-submit").click();
  await phone.button("Merge").click();
  await expect(phone.text("32 snapshots")).toBeVisible();
  await phone.button("Back").click();
  await expect(phone.byId(/^standing-/)).toHaveText([/Fen Shrew/]);
});
