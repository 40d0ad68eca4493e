import AsyncStorage from "@react-native-async-storage/async-storage";
import { KNOWN_SKILLS } from "@rivalry/core/game";
import { HOUR_MS, MINUTE_MS } from "@rivalry/core/time";
import { sampleCompetitions, withCompetitions } from "@rivalry/testing/competitions";
import { inventHistory, inventNames } from "@rivalry/testing/histories";
import { idOf } from "@rivalry/testing/savedData";
import { buildStats } from "@rivalry/testing/stats";
import { waitFor } from "expo-router/testing-library";

import {
  addPlayer,
  launch,
  pull,
  restart,
  savedPlayer,
  screen,
  settle,
  skip,
  submitName,
  tap,
  world,
} from "../support/app";

const OTTER = buildStats({ baseLevel: 60, levels: { attack: 80 }, kills: { Zulrah: 412 } });
const onlyOtter = (stats = OTTER) => ({
  me: "Moss Otter",
  players: [savedPlayer("Moss Otter", stats)],
});
const OTTER_PAGE = `/player/${idOf("Moss Otter")}`;

describe("adding a player", () => {
  test("gives a level in every skill and one snapshot, which outlive a restart", async () => {
    await launch();
    expect(screen.getByText("Add your account to begin")).toBeOnTheScreen();
    await addPlayer("Moss Otter", OTTER);
    await restart();

    expect(screen.getByLabelText(/^My account: Moss Otter, total level 1,460/)).toBeOnTheScreen();
    await tap("player-moss-otter");
    for (const skill of KNOWN_SKILLS) {
      expect(await screen.findByTestId(`skill-${skill}`)).toHaveTextContent(
        skill === "attack" ? /^80/ : /^60/,
      );
    }
    expect(await screen.findByTestId("boss-zulrah")).toHaveTextContent(/412/);
    expect(screen.getByText("1 snapshot")).toBeOnTheScreen();
  });

  test("adds nothing when the name is not on the hiscores", async () => {
    await launch();
    await submitName("add-player", "No Such Eel");
    expect(screen.getByText("Player not found on hiscores")).toBeOnTheScreen();
    expect(screen.getByText("Add your account to begin")).toBeOnTheScreen();
  });

  test("says what is wrong with a name before any request", async () => {
    await launch();
    for (const [name, message] of [
      ["  ", /Type a player's name/],
      ["ThirteenChars", /at most 12 characters, and this has 13/],
      ["Tin$Heron", /cannot contain “\$”/],
    ]) {
      await submitName("add-player", name);
      expect(screen.getByText(message)).toBeOnTheScreen();
    }
    expect(world.hiscores.requests).toEqual([]);
  });

  test("knows other spellings of a tracked name, and keeps the first", async () => {
    await launch();
    await addPlayer("Oak_Vole 7", OTTER);
    for (const spelling of ["oak vole 7", "OAK-VOLE-7", "Oak\u00a0Vole\u00a07"]) {
      await submitName("add-player", spelling);
      expect(screen.getByText("Oak_Vole 7 is already tracked")).toBeOnTheScreen();
    }
    expect(world.hiscores.requests).toHaveLength(1);
  });

  test("is refused past 200 players", async () => {
    const names = inventNames(200);
    await launch("/", { me: names[0], players: names.map((name) => savedPlayer(name, OTTER)) });
    await submitName("add-player", "One More");
    expect(screen.getByText(/at most 200 players/)).toBeOnTheScreen();
    expect(world.hiscores.requests).toEqual([]);
  });
});

describe("pull-to-refresh", () => {
  test("while offline shows the toast and the saved stats, even just after a sync", async () => {
    await launch("/", onlyOtter());
    world.isOffline = true;
    await pull();
    expect(screen.getByText("Offline – showing saved stats")).toBeOnTheScreen();
    expect(screen.getByTestId("player-moss-otter")).toHaveTextContent(
      /Last synced just now.*1,460/,
    );
  });

  test("is up to date inside a minute, and then shows new stats", async () => {
    await launch("/", onlyOtter());
    world.hiscores.set("Moss Otter", buildStats({ baseLevel: 61, levels: { attack: 80 } }));
    await pull();
    expect(screen.getByText("Up to date")).toBeOnTheScreen();
    skip(MINUTE_MS);
    await pull();
    expect(screen.getByTestId("player-moss-otter")).toHaveTextContent(/1,483/);
  });

  test("says that the hiscores are not answering, and Retry counts down and then runs", async () => {
    await launch("/", onlyOtter());
    skip(MINUTE_MS);
    world.hiscores.failAll({ status: 503 });
    await pull();
    expect(screen.getByText("The hiscores are not answering")).toBeOnTheScreen();
    expect(screen.queryByText(/Offline/)).toBeNull();

    world.hiscores.failAll(null);
    await tap("Retry");
    expect(screen.getByText(/Trying again in (59|60) s/)).toBeOnTheScreen();
    await settle(MINUTE_MS);
    expect(screen.queryByText("The hiscores are not answering")).toBeNull();
    expect(world.hiscores.requests).toHaveLength(2);
  });
});

test("an app that is left open syncs everyone once a day", async () => {
  await launch("/", { players: [savedPlayer("Tin Heron", OTTER)] });
  skip(19 * HOUR_MS);
  await settle(MINUTE_MS);
  expect(world.hiscores.requests).toHaveLength(0);
  skip(HOUR_MS);
  await settle(MINUTE_MS);
  expect(world.hiscores.requests).toHaveLength(1);
});

describe("Player Detail", () => {
  test("shows hidden values as dashes and combat as a lower bound", async () => {
    const shown = ["attack", "strength", "hitpoints"];
    const stats = buildStats({
      levels: { attack: 60, strength: 80, hitpoints: 75 },
      hidden: KNOWN_SKILLS.filter((skill) => !shown.includes(skill)),
      overall: { level: 812, xp: 4_000_000 },
    });
    await launch(OTTER_PAGE, onlyOtter(stats));
    expect(await screen.findByTestId("boss-abyssal-sire")).toHaveTextContent("Abyssal Sire—");
    expect(screen.getByTestId("skill-defence")).toHaveTextContent("—Defence— XPRank —");
    expect(screen.getByLabelText("Combat: 64+")).toBeOnTheScreen();
    expect(screen.getByLabelText("Total level: 812")).toBeOnTheScreen();
    expect(screen.queryByText(/-1/)).toBeNull();
    expect(screen.queryByLabelText(/-1/)).toBeNull();
  });

  test("Set as me changes the card on Home", async () => {
    const players = [savedPlayer("Moss Otter", OTTER), savedPlayer("Tin Heron", OTTER)];
    await launch(`/player/${idOf("Tin Heron")}`, { me: "Moss Otter", players });
    await tap("Set as me");
    await tap("Back");
    expect(screen.getByLabelText(/^My account: Tin Heron/)).toBeOnTheScreen();
  });

  test("Remove lists what goes, and leaves nothing of the player in storage", async () => {
    const players = [
      savedPlayer("Moss Otter", OTTER),
      { name: "Tin Heron", history: inventHistory({ seed: 1, count: 40, endAt: Date.now() }) },
    ];
    const clans = [{ name: "Bog Lanterns", members: ["Moss Otter", "Tin Heron"] }];
    const rivalries = [["Moss Otter", "Tin Heron"]];
    const saved = { me: "Moss Otter", players, clans, rivalries, events: "earned" };
    const [, running] = sampleCompetitions(Date.now());
    await launch(`/player/${idOf("Tin Heron")}`, withCompetitions(saved, [running], Date.now()));
    await tap("menu");
    await tap("Remove");
    expect(
      screen.getByText(
        /40 snapshots, 1 rivalry, 1 clan membership, place in 1 running competition and/,
      ),
    ).toBeOnTheScreen();
    await tap("answer-yes");

    expect(screen.getByTestId("player-moss-otter")).toBeOnTheScreen();
    await waitFor(async () => {
      const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
      expect(stored.join()).not.toMatch(new RegExp(`Tin Heron|${idOf("Tin Heron")}`));
    });
  });
});

describe("storage trouble", () => {
  test("a failed save is shown, and the typed name is kept", async () => {
    await launch();
    world.hiscores.set("Moss Otter", OTTER);
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error("database or disk is full"));
    await submitName("add-player", "Moss Otter");
    expect(screen.getByText(/storage may be full/)).toBeOnTheScreen();
    expect(screen.getByTestId("add-player-input")).toHaveDisplayValue("Moss Otter");
  });

  test("a player can be removed while the storage is full", async () => {
    await launch(OTTER_PAGE, onlyOtter());
    const write = AsyncStorage.multiSet.getMockImplementation();
    AsyncStorage.multiSet.mockRejectedValue(new Error("database or disk is full"));
    for (const step of ["menu", "Remove", "answer-yes"]) await tap(step);
    await restart();
    AsyncStorage.multiSet.mockImplementation(write);
    expect(screen.getByText("Add your account to begin")).toBeOnTheScreen();
  });

  test("data from a newer version is left alone", async () => {
    await AsyncStorage.setItem("rivalry/root", '{"version":3}');
    await launch();
    expect(screen.getByText("Update the app to open your data")).toBeOnTheScreen();
    expect(await AsyncStorage.getAllKeys()).toEqual(["rivalry/root"]);
  });
});
