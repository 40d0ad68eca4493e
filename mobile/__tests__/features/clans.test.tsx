import { totalLevel } from "@rivalry/core/game";
import { DAY_MS, MINUTE_MS } from "@rivalry/core/time";
import { inventNames } from "@rivalry/testing/histories";
import { idOf } from "@rivalry/testing/savedData";
import { buildStats } from "@rivalry/testing/stats";
import { Share } from "react-native";

import { useTracker } from "@/data/store";

import {
  launch,
  pull,
  restart,
  savedPlayer,
  screen,
  settle,
  skip,
  submitName,
  tap,
  type,
  world,
} from "../support/app";

const NAMES = inventNames(101);
const statsOf = (index) =>
  buildStats({ baseLevel: 10 + (index % 80), xp: { mining: 1_000 * index } });
const CLAN = `/clan/${idOf("clan", "Bog Lanterns")}`;
const clanOf = (players, more = {}) => ({
  players,
  clans: [{ name: "Bog Lanterns", members: players.map(({ name }) => name) }],
  ...more,
});
const members = (count) =>
  NAMES.slice(0, count).map((name, i) => savedPlayer(name, statsOf(i), { clanOnly: true }));
const standings = () =>
  screen.getAllByTestId(/^standing-/).map((row) => row.props.accessibilityLabel);
const trackedNames = () => [...useTracker.getState().players.values()].map(({ name }) => name);
const label = (testId) => screen.getByTestId(testId).props["aria-label"];

async function createClan(roster) {
  await type("clan-name-input", "Bog Lanterns");
  await type("clan-roster-input", roster);
  await tap("clan-submit");
}

describe("adding a clan", () => {
  test("100 pasted names reach 100/100, and the total is the sum of the members'", async () => {
    await launch("/clan/new");
    const names = NAMES.slice(0, 100);
    names.forEach((name, i) => world.hiscores.set(name, statsOf(i)));
    world.hiscores.delayMs = () => 1_000;
    await createClan(names.join("\n"));
    await settle(7_000);
    expect(screen.getByText("Synced 35/100")).toBeOnTheScreen();
    await settle(13_000);

    expect(screen.getByText("Synced 100/100")).toBeOnTheScreen();
    const sum = names.reduce((total, _, i) => total + totalLevel(statsOf(i)), 0);
    expect(label("clan-total-level")).toBe(`Combined total level: ${sum.toLocaleString("en-US")}`);
    expect([world.hiscores.requests.length, world.hiscores.mostAtOnce]).toEqual([100, 5]);
    await tap("Back");
    expect(screen.getByText("100 clan members")).toBeOnTheScreen();
    expect(screen.queryByTestId("player-moss-otter")).toBeNull();
  });

  test("previews each line, and a member who is not found stays to be corrected", async () => {
    await launch("/clan/new");
    world.hiscores
      .set("Moss Otter", statsOf(1))
      .set("Reed Pike", statsOf(2))
      .set("Real Eel", statsOf(3));
    await type(
      "clan-roster-input",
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
    expect(screen.getByTestId("roster-preview")).toHaveTextContent(
      /3 to add.*Line 3.*Duplicate of line 1.*Line 4.*at most 12.*Line 5.*cannot contain/,
    );
    await tap("clan-submit");
    expect(screen.getByText("Give the clan a name")).toBeOnTheScreen();
    expect(world.hiscores.requests).toEqual([]);

    await type("clan-name-input", "Bog Lanterns");
    await tap("clan-submit");
    expect(screen.getByText("Synced 3/3")).toBeOnTheScreen();
    expect(screen.getByText("2 of 3 counted")).toBeOnTheScreen();
    expect(screen.getByTestId("clan-fix-list")).toHaveTextContent(
      /No Such EelNot found on hiscores/,
    );
    await tap("Edit name");
    await submitName("rename", "Real Eel");
    expect(standings()[0]).toMatch(/^1st, gold medal, Real Eel/);
    expect(screen.queryByText(/counted|not found/)).toBeNull();
  });

  test("asks for the name column, refuses a huge paste, and keeps what was typed", async () => {
    await launch("/clans");
    await tap("Add clan");
    await createClan("Fen Shrew,Iron Shrew\nAsh Newt,Iron Newt");
    expect(screen.getByText("Choose the column that holds the names.")).toBeOnTheScreen();
    await tap("2: Iron Shrew, Iron Newt");
    await submitName("clan-member", "Oak Vole");
    await type("clan-roster-input", "x".repeat(1_000_001));
    expect(screen.getByText(/over 1 MB/)).toBeOnTheScreen();
    await tap("Back");
    await tap("Add clan");
    expect(screen.getByText("Iron Shrew, Iron Newt, Oak Vole")).toBeOnTheScreen();
    expect(screen.getByTestId("clan-name-input")).toHaveDisplayValue("Bog Lanterns");
  });

  test("a list of 500 says by how many it is over, and the organiser ticks who goes in", async () => {
    await launch("/clan/new");
    await createClan(Array.from({ length: 500 }, (_, i) => `Newt ${i + 1}`).join("\n"));
    expect(screen.getByText(/at most 100 members, so this is 400 too many/)).toBeOnTheScreen();
    await tap("Tick the first 100");
    await type("roster-search", "newt_499");
    await tap("Newt 499");
    expect(screen.getByText("1 too many ticked")).toBeOnTheScreen();
    await tap("Done");
    await tap("clan-submit");
    expect(world.hiscores.requests).toEqual([]);

    await tap("Newt 2");
    await tap("Done");
    await tap("Create clan with 100 members");
    expect(trackedNames()).toHaveLength(100);
    expect(trackedNames()).toContain("Newt 499");
    expect(trackedNames()).not.toContain("Newt 2");
  });

  test("a name left in the field for one goes in too, and a bad one stops the form", async () => {
    await launch("/clan/new");
    await type("clan-member-input", "Oak$Vole");
    await createClan("Fen Shrew");
    expect(screen.getByText(/cannot contain/)).toBeOnTheScreen();
    expect(trackedNames()).toEqual([]);
    await type("clan-member-input", "Oak Vole");
    await tap("Create clan with 2 members");
    expect(trackedNames()).toEqual(["Fen Shrew", "Oak Vole"]);
  });

  test("a second clan cannot take the first one's name", async () => {
    await launch("/clan/new", clanOf(members(1)));
    await createClan("Fen Shrew");
    expect(screen.getByText("You already have a clan with this name")).toBeOnTheScreen();
    expect(useTracker.getState().clans.size).toBe(1);
  });

  test("adding more looks up only the newcomers, who bring no gain, up to the limit", async () => {
    await launch(CLAN, clanOf(members(80)));
    NAMES.forEach((name, i) => world.hiscores.set(name, statsOf(i)));
    for (const roster of [NAMES.slice(75, 100), NAMES.slice(100)]) {
      await tap("Edit clan");
      await tap("Add members");
      await type("clan-roster-input", roster.join("\n"));
      await tap("clan-submit");
    }
    expect(screen.getByText(/at most 100 members, so this is 1 too many/)).toBeOnTheScreen();
    expect(world.hiscores.requests).toHaveLength(20);
    await tap("Back");
    expect(screen.getByLabelText("Members: 100")).toBeOnTheScreen();
    await tap("sort-gains");
    expect(screen.getByText("No gains to rank yet")).toBeOnTheScreen();
  });
});

describe("the leaderboard", () => {
  test("sorts by the combat formula, and the top three carry medals", async () => {
    const fighters = {
      Skiller: {
        baseLevel: 90,
        levels: {
          attack: 1,
          strength: 1,
          defence: 1,
          hitpoints: 10,
          prayer: 1,
          ranged: 1,
          magic: 1,
        },
      },
      Mage: { levels: { magic: 94, hitpoints: 70 } },
      Brute: { levels: { attack: 80, strength: 80, defence: 70, hitpoints: 80 } },
      Archer: { levels: { ranged: 70, hitpoints: 60 } },
    };
    await launch("/leaderboard", {
      me: "Archer",
      players: Object.entries(fighters).map(([name, recipe]) =>
        savedPlayer(name, buildStats(recipe)),
      ),
    });
    expect(standings()[0]).toMatch(/Skiller/);
    await tap("sort-combat");
    expect(standings()).toEqual([
      "1st, gold medal, Brute, Combat 89",
      "2nd, silver medal, Mage, Combat 63",
      "3rd, bronze medal, Archer, Combat 49, You",
      "4th, Skiller, Combat 3",
    ]);
    expect(screen.getByTestId("podium-1")).toHaveTextContent(/Brute/);
    expect(screen.getByText("3rd, 14 levels behind 2nd")).toBeOnTheScreen();
  });

  test("shows exact totals, and leaves out a member whose Overall is hidden", async () => {
    const totals = [
      [2_376, 4_800_000_000],
      [1_500, 40_000_000],
      [1_203, 15_000_000],
    ];
    const players = totals.map(([level, xp], i) =>
      savedPlayer(NAMES[i], buildStats({ overall: { level, xp } })),
    );
    await launch(
      CLAN,
      clanOf([
        savedPlayer("Ghost", buildStats({ baseLevel: 99, hidden: ["overall"] })),
        ...players,
      ]),
    );
    expect([label("clan-total-level"), label("clan-total-xp")]).toEqual([
      "Combined total level: 5,079",
      "Combined XP: 4,855,000,000",
    ]);
    expect(screen.getByLabelText("Avg level: 1,693")).toBeOnTheScreen();
    expect(screen.getByText("3 of 4 counted")).toBeOnTheScreen();
    expect(standings().at(-1)).toBe("Ghost, no place");
  });

  test("ranks by a boss, and can be searched", async () => {
    await launch("/leaderboard", {
      players: NAMES.slice(0, 9).map((name, i) =>
        savedPlayer(name, buildStats({ kills: { "Kree'Arra": i === 8 ? 5 : 0 } })),
      ),
    });
    await tap("sort-row");
    await type("row-search", "kreearra");
    await tap("rank-by-kree-arra");
    expect(screen.getAllByTestId(/^podium-/)).toHaveLength(1);
    await type("board-search", "FERN_");
    expect(standings()).toEqual(["1st, gold medal, Fern Wren, Kree'Arra 5"]);
  });

  test("the gains board sums the members' own gains, and lists short histories apart", async () => {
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
    await launch(CLAN, clanOf([fisher("Unwatched", 26), fisher("Watched", 1)]));
    await tap("sort-gains");
    expect(standings()).toEqual([
      "1st, gold medal, Watched, Overall XP gained in 7 days +2,600,000",
      "Unwatched, no place",
    ]);
    expect(screen.getByText("Not enough history")).toBeOnTheScreen();
    await tap("range-30d");
    expect(label("gains-total")).toBe("XP gained in all: +5,200,000");
  });

  test("rows hold still during a sync, and are sorted when it ends", async () => {
    await launch(CLAN, clanOf(members(3)));
    world.hiscores.set(NAMES[0], buildStats({ baseLevel: 99 })).delayMs = (key) =>
      key === "tin heron" ? 5_000 : 0;
    skip(MINUTE_MS);
    await pull();
    expect(standings().at(-1)).toMatch(/^1st, gold medal, Moss Otter/);
    await settle(5_000);
    expect(standings()[0]).toMatch(/^1st, gold medal, Moss Otter/);
  });

  test("the shared standings fit one Discord message and keep their underscores", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
    const players = [...members(99), savedPlayer("_x_Rook_x_", buildStats({ baseLevel: 99 }))];
    await launch(`/clan/${idOf("clan", "```@everyone")}`, {
      players,
      clans: [{ name: "```@everyone", members: players.map(({ name }) => name) }],
    });
    await tap("Share the standings");
    const { message } = share.mock.calls.at(-1)[0];
    expect(message.length).toBeLessThanOrEqual(2_000);
    expect(message).toMatch(/^```\n[^`]* {2}1\. _x_Rook_x_ +2,376 🥇\n[^`]*and \d+ more\n```$/u);
    expect(message).not.toContain("@everyone");
  });
});

test("a clan can be renamed, left and deleted, untracking only those who came with it", async () => {
  await launch(CLAN, clanOf([savedPlayer("Old Friend", statsOf(1)), ...members(3)]));
  await tap("Edit clan");
  await tap("Remove Tin Heron");
  await type("clan-name-input", "Fen Lights");
  await tap("Save");
  expect(screen.getByRole("heading", { name: "Fen Lights" })).toBeOnTheScreen();
  await tap("Edit clan");
  await tap("Delete clan");
  await tap("Delete it and untrack 2 players");

  await restart();
  expect(screen.getAllByTestId(/^player-/).map((row) => row.props.testID)).toEqual([
    "player-old-friend",
    "player-tin-heron",
  ]);
});
