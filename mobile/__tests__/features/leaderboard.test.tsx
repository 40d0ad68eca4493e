import { totalLevel } from "@rivalry/core/game";
import { DAY_MS, MINUTE_MS } from "@rivalry/core/time";
import { inventNames } from "@rivalry/testing/histories";
import { buildStats } from "@rivalry/testing/stats";
import { setStringAsync } from "expo-clipboard";

import { launch, pull, savedPlayer, screen, settle, skip, tap, type, world } from "../support/app";
import { CLAN, chooseMetric, clanOf, fisher, standings } from "../support/standings";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const NAMES = inventNames(100);
const statsOf = (index) =>
  buildStats({ baseLevel: 10 + (index % 80), xp: { mining: 1_000 * index } });
const members = (count) => NAMES.slice(0, count).map((name, i) => savedPlayer(name, statsOf(i)));

describe("a clan's totals", () => {
  test("100 pasted names reach 100/100, and the total is the sum of the members'", async () => {
    await launch("/clan/new");
    NAMES.forEach((name, i) => world.hiscores.set(name, statsOf(i)));
    world.hiscores.delayMs = () => 1_000;
    await type("clan-name-input", "Bog Lanterns");
    await type("clan-roster-input", NAMES.join("\n"));
    await tap("clan-submit");
    await settle(7_000);
    expect(screen.getByText(/Synced 3\d\/100/)).toBeOnTheScreen();
    expect(
      standings()
        .slice(0, 5)
        .map((row) => parseInt(row)),
    ).toEqual([1, 2, 3, 4, 5]);
    await settle(13_000);

    expect(screen.getByText("Synced 100/100")).toBeOnTheScreen();
    const sum = NAMES.reduce((total, _, i) => total + totalLevel(statsOf(i)), 0);
    expect(screen.getByTestId("clan-total-level")).toHaveTextContent(sum.toLocaleString("en-US"));
    expect([world.hiscores.requests.length, world.hiscores.mostAtOnce]).toEqual([100, 5]);
  });

  test("are exact, and leave out a member whose Overall is hidden", async () => {
    const players = [
      [2_376, 4_800_000_000],
      [1_500, 40_000_000],
      [1_203, 15_000_000],
    ].map(([level, xp], i) => savedPlayer(NAMES[i], buildStats({ overall: { level, xp } })));
    const ghost = savedPlayer("Ghost", buildStats({ baseLevel: 99, hidden: ["overall"] }));
    await launch(CLAN, clanOf([ghost, ...players]));
    expect(screen.getByLabelText("Combined total level: 5,079")).toBeOnTheScreen();
    expect(screen.getByLabelText("Combined XP: 4,855,000,000")).toBeOnTheScreen();
    expect(screen.getByText(/average 1,693/)).toBeOnTheScreen();
    expect(screen.getByText("3 of 4 counted")).toBeOnTheScreen();
    expect(standings().at(-1)).toBe("Ghost, no place");
  });

  test("an empty clan offers to add members", async () => {
    await launch(CLAN, clanOf([]));
    world.hiscores.set("Oak Vole", statsOf(1));
    await tap("Add members");
    await type("clan-roster-input", "Oak Vole");
    await tap("clan-submit");
    expect(standings()).toEqual([expect.stringMatching(/^1st, gold medal, Oak Vole/)]);
  });
});

test("Combat follows the formula, the top three carry medals, and no one shows twice", async () => {
  const pacifist = {
    attack: 1,
    strength: 1,
    defence: 1,
    hitpoints: 10,
    prayer: 1,
    ranged: 1,
    magic: 1,
  };
  const players = Object.entries({
    Skiller: { baseLevel: 90, levels: pacifist },
    Mage: { levels: { magic: 94, hitpoints: 70 } },
    Brute: { levels: { attack: 80, strength: 80, defence: 70, hitpoints: 80 } },
    Archer: { levels: { ranged: 70, hitpoints: 60 } },
  }).map(([name, recipe]) => savedPlayer(name, buildStats(recipe)));
  await launch("/leaderboard", { me: "Archer", players });
  expect(standings()[0]).toMatch(/Skiller/);
  await tap("sort-combat");
  expect(standings()).toEqual([
    "1st, gold medal, Brute, Combat 89",
    "2nd, silver medal, Mage, Combat 63",
    "3rd, bronze medal, Archer, Combat 49, You",
    "4th, Skiller, Combat 3",
  ]);
  expect(screen.getByTestId("podium-1")).toHaveTextContent(/Brute/);
  expect(screen.queryByTestId("my-place")).toBeNull();
});

test("where nobody has a 99, nobody has a medal for 99s", async () => {
  await launch("/leaderboard", { players: members(4) });
  await tap("sort-99s");
  expect(standings()).toHaveLength(4);
  expect(standings().join()).not.toContain("medal");
});

test("an activity is ranked, and a search also finds those on the podium", async () => {
  const closer = (name, i) => savedPlayer(name, buildStats({ activities: { "Rifts closed": i } }));
  await launch("/leaderboard", { players: NAMES.slice(0, 9).map(closer) });
  await chooseMetric("rifts-closed");
  await tap("search-button");
  await type("leaderboard-search", "FERN_");
  expect(standings()).toEqual(["1st, gold medal, Fern Wren, Rifts closed 8"]);
});

test("the race to max gives the XP left, the 99s held and a date", async () => {
  const reading = (daysAgo, xp) => ({
    stats: buildStats({ baseLevel: 99, xp }),
    takenAt: Date.now() - daysAgo * DAY_MS,
  });
  await launch("/leaderboard", {
    players: [
      { name: "More 99s", history: [reading(0, { mining: 5_634_431 })] },
      {
        name: "Closer",
        history: [
          reading(10, { mining: 11_034_431, fishing: 12_034_431 }),
          reading(0, { mining: 12_034_431, fishing: 12_034_431, cooking: 20_000_000 }),
        ],
      },
    ],
  });
  await chooseMetric("xp-to-max");
  expect(standings()).toEqual([
    "1st, gold medal, Closer, XP to max 2,000,000, 22/24 at 99 · max 26 Jan",
    "2nd, silver medal, More 99s, XP to max 7,400,000, 23/24 at 99",
  ]);
});

test("someone idle for 25 days is quiet for 14 and not for 30, and the list can be copied", async () => {
  world.isOffline = true;
  await launch(
    CLAN,
    clanOf([
      fisher("Busy", [60, 0], [1, 900, 0]),
      fisher("Idle", [60, 0], [25, 512_989, 0]),
      fisher("Long Gone", ...Array.from({ length: 40 }, (_, i) => [239 - i, i]), [9, 39, 0]),
      fisher("Never Seen", [35, 0, 0]),
      fisher("Unread", [60, 0], [20, 900]),
    ]),
  );
  await chooseMetric("last-progress");
  expect(standings()).toEqual([
    "Long Gone, Last progress 200 days ago",
    "Never Seen, Last progress none since 2 Dec",
    "Idle, Last progress 25 days ago",
    "Unread, Last progress 20 days ago, Synced 20 days ago",
    "Busy, Last progress 1 day ago",
  ]);
  await tap("quiet-14");
  expect(screen.getByText(/3 of 5 quiet for 14 days.*1 more not synced lately/)).toBeOnTheScreen();
  await tap("copy-names");
  expect(setStringAsync).toHaveBeenLastCalledWith("Long Gone\nNever Seen\nIdle");
  await tap("quiet-30");
  expect(standings().join()).not.toContain("Idle");
});

test("the list gives its age once, and a row only where it is older or in trouble", async () => {
  const players = [3, 3, 3, 9].map((hours, i) => fisher(NAMES[i], [hours / 24, 9_000 - i]));
  await launch("/leaderboard", { players });
  await tap("sort-xp");
  expect(screen.getByTestId("stale-note")).toHaveTextContent("Last synced 3 h ago");
  expect(standings().map((row) => /Synced.*/.exec(row)?.[0])).toEqual([
    undefined,
    undefined,
    undefined,
    "Synced 9 h ago",
  ]);

  world.hiscores.remove(NAMES[1]);
  await pull();
  expect(screen.queryByTestId("stale-note")).toBeNull();
  expect(standings().filter((row) => row.includes("ago"))).toEqual([
    expect.stringMatching(/Tin Heron.*Not found · 3 h ago$/),
  ]);
});

test("rows hold still during a sync, and are sorted when it ends", async () => {
  await launch(CLAN, clanOf(members(6)));
  world.hiscores.set(NAMES[0], buildStats({ baseLevel: 13 })).delayMs = (key) =>
    key === "tin heron" ? 5_000 : 0;
  skip(MINUTE_MS);
  await pull();
  await settle(1_000);
  expect(standings().at(-1)).toMatch(/^4th, Moss Otter/);
  await settle(5_000);
  expect(standings()[3]).toMatch(/^4th, Moss Otter.*up 2 places/);
});
