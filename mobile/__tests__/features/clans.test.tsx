import AsyncStorage from "@react-native-async-storage/async-storage";
import { HOUR_MS } from "@rivalry/core/time";
import { inventHistory, inventNames } from "@rivalry/testing/histories";
import { idOf } from "@rivalry/testing/savedData";
import { buildStats } from "@rivalry/testing/stats";
import { fireEvent } from "expo-router/testing-library";

import { useTracker } from "@/data/store";
import { t } from "@/locales";

import { launch, restart, savedPlayer, screen, submitName, tap, type, world } from "../support/app";
import { CLAN, clanOf, standings } from "../support/standings";

const NAMES = inventNames(101);
const statsOf = (index) =>
  buildStats({ baseLevel: 10 + (index % 80), xp: { mining: 1_000 * index } });
const members = (count) =>
  NAMES.slice(0, count).map((name, i) => savedPlayer(name, statsOf(i), { clanOnly: true }));
const trackedNames = () => [...useTracker.getState().players.values()].map(({ name }) => name);
const memberCount = () => [...useTracker.getState().clans.values()][0].memberIds.length;

async function createClan(roster) {
  await type("clan-name-input", "Bog Lanterns");
  await type("clan-roster-input", roster);
  await tap("clan-submit");
}

describe("adding a clan", () => {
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
      await tap("menu");
      await tap("Add members");
      await type("clan-roster-input", roster.join("\n"));
      await tap("clan-submit");
    }
    expect(screen.getByText(/at most 100 members, so this is 1 too many/)).toBeOnTheScreen();
    expect(world.hiscores.requests).toHaveLength(20);
    await tap("Back");
    expect(screen.getByText(/100 members/)).toBeOnTheScreen();
    await tap("period-picker");
    await tap("period-7d");
    expect(screen.getByText("No gains to rank yet")).toBeOnTheScreen();
  });
});

describe("managing a clan", () => {
  async function choose(item) {
    await tap("menu");
    await tap(item);
  }

  test("it can be renamed, left and deleted, naming those who are untracked with it", async () => {
    await launch(CLAN, clanOf([savedPlayer("Old Friend", statsOf(1)), ...members(3)]));
    await choose("Manage members");
    await tap("Remove Tin Heron");
    await tap("Close");
    await choose("Rename clan");
    await type("clan-name-input", "Fen Lights");
    await tap("Save");
    expect(screen.getByRole("heading", { name: "Fen Lights" })).toBeOnTheScreen();
    await choose("Delete clan");
    expect(screen.getByText("Moss Otter, Reed Pike")).toBeOnTheScreen();
    await tap("Delete it and untrack 2 players");

    await restart();
    expect(trackedNames()).toEqual(["Old Friend", "Tin Heron"]);
  });

  test("a change that cannot be saved says so in its sheet, and the typed name stays", async () => {
    await launch(CLAN, clanOf(members(3)));
    const fillStorage = () =>
      AsyncStorage.multiSet.mockRejectedValueOnce(new Error("disk is full"));
    await choose("Rename clan");
    await type("clan-name-input", "Fen Lights");
    fillStorage();
    await tap("Save");
    expect(screen.getByTestId("clan-name-input")).toHaveDisplayValue("Fen Lights");
    await tap("Save");
    expect(screen.getByRole("heading", { name: "Fen Lights" })).toBeOnTheScreen();

    await tap("Dismiss");
    await choose("Manage members");
    fillStorage();
    await tap("Remove Moss Otter");
    expect(memberCount()).toBe(3);
    expect(screen.getAllByText(t("storage.writeFailed.title"))).toHaveLength(2);
  });

  test("a removed member keeps their row, with an Undo", async () => {
    await launch(CLAN, clanOf(members(3)));
    await choose("Manage members");
    await tap("Remove Moss Otter");
    expect(memberCount()).toBe(2);
    await tap("Undo removing Moss Otter");
    expect(memberCount()).toBe(3);
    expect(screen.getByLabelText("Remove Moss Otter")).toBeOnTheScreen();
  });
});

describe("updating the roster", () => {
  const lifeOf = (index) =>
    inventHistory({ seed: index, count: 3, endAt: Date.now(), spanMs: 20 * HOUR_MS });
  const [left, renamed, stayed, joined] = [
    NAMES.slice(0, 6),
    NAMES.slice(6, 8),
    NAMES.slice(8, 80),
    NAMES.slice(80, 85),
  ];
  const NEW_NAMES = ["New Crane", "New Newt"];

  async function compare() {
    const players = NAMES.slice(0, 80).map((name, i) => ({
      name,
      clanOnly: true,
      history: lifeOf(i).slice(0, 2),
    }));
    await launch(CLAN, clanOf(players));
    renamed.forEach((name) => world.hiscores.remove(name));
    NEW_NAMES.forEach((name, i) => world.hiscores.set(name, lifeOf(6 + i)[2].stats));
    joined.forEach((name, i) => world.hiscores.set(name, lifeOf(80 + i)[2].stats));
    await tap("menu");
    await tap("update-roster");
    await type("clan-roster-input", [...joined, ...stayed, ...NEW_NAMES].join("\n"));
    await tap("clan-submit");
  }

  test("names who joined, left and changed name, and the renamed keep their history", async () => {
    await compare();
    expect(screen.getByText("72 members stay")).toBeOnTheScreen();
    expect(screen.getByTestId("roster-joined")).toHaveTextContent(`Joined5${joined.join(", ")}`);
    expect(screen.getByTestId("roster-left")).toHaveTextContent(
      `Left6${[...left].sort().join(", ")}`,
      { exact: false },
    );
    expect(screen.getByTestId("roster-renamed")).toHaveTextContent(/Bog Crane is now New Crane/);
    expect(screen.getByTestId("roster-renamed")).toHaveTextContent(/Elm Newt is now New Newt/);
    expect(trackedNames()).toEqual(NAMES.slice(0, 80));

    await tap("roster-confirm");
    await restart(CLAN);
    expect([memberCount(), trackedNames().length, world.hiscores.requests.length]).toEqual([
      79, 85, 7,
    ]);
    expect(renamed.map((name) => useTracker.getState().players.get(idOf(name)))).toMatchObject(
      NEW_NAMES.map((name) => ({ name, snapshotCount: 3 })),
    );
  });

  test("with 200 tracked, a rename takes no room, and untracking a leaver makes some", async () => {
    const others = Array.from({ length: 197 }, (_, i) => savedPlayer(`Other ${i}`, statsOf(1)));
    const saved = clanOf(
      NAMES.slice(0, 3).map((name, i) => savedPlayer(name, statsOf(50 + i), { clanOnly: true })),
    );
    await launch(CLAN, { ...saved, players: [...saved.players, ...others] });
    world.hiscores.set("New Heron", statsOf(51)).set("Oak Vole", statsOf(20));
    await tap("menu");
    await tap("update-roster");
    await type("clan-roster-input", "Moss Otter\nNew Heron\nOak Vole");
    await tap("clan-submit");
    expect(screen.getByTestId("roster-renamed")).toHaveTextContent(/Tin Heron is now New Heron/);
    await tap("roster-confirm");
    expect(screen.getByText(/1 too many. Untrack those who left/)).toBeOnTheScreen();
    expect(trackedNames()).toContain("Tin Heron");

    fireEvent(screen.getByLabelText("Untrack them too"), "valueChange", true);
    await tap("roster-confirm");
    expect(trackedNames()).toHaveLength(200);
    expect(trackedNames().filter((name) => !name.startsWith("Other"))).toEqual([
      "Moss Otter",
      "New Heron",
      "Oak Vole",
    ]);
  });

  test("an outage is named, a pair can be unticked, and leavers can be untracked", async () => {
    world.hiscores.fail("New Newt", { status: 503 });
    await compare();
    expect(screen.getByText(/1 new name could not be checked/)).toBeOnTheScreen();
    world.hiscores.fail("New Newt", null);
    await tap("Retry");
    await tap(/^Bog Crane is now New Crane/);
    fireEvent(screen.getByLabelText("Untrack them too"), "valueChange", true);
    expect(screen.getByText(/deletes the history of Ash Stoat, Bog Crane,/)).toBeOnTheScreen();
    await tap("roster-confirm");

    const { players } = useTracker.getState();
    expect([memberCount(), players.size, world.hiscores.requests.length]).toEqual([79, 79, 8]);
    expect(renamed.map((name) => players.get(idOf(name))?.name)).toEqual([undefined, "New Newt"]);
  });
});
