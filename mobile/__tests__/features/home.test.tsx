import AsyncStorage from "@react-native-async-storage/async-storage";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@rivalry/core/time";
import { idOf } from "@rivalry/testing/savedData";
import { buildStats } from "@rivalry/testing/stats";
import { within } from "expo-router/testing-library";

import { storageKeys } from "@/constants/storageKeys";

import {
  addPlayer,
  launch,
  pull,
  restart,
  screen,
  settle,
  skip,
  submitName,
  tap,
  world,
} from "../support/app";
import { busy, dailyPlayer, idle } from "../support/daily";
import { miner, savedRace, savedRivals } from "../support/rivals";

const ME = "Moss Otter";
const alone = (...story) => ({ me: ME, players: [dailyPlayer(ME, ...story)] });
const labelOf = (id) => screen.getByTestId(id).props.accessibilityLabel;

async function syncDay(day) {
  world.hiscores.set(ME, buildStats({ baseLevel: 60, ...busy(day) }));
  await restart();
}

describe("my week", () => {
  test("has XP, levels, kills and the top three skills, and opens a chart of the same gain", async () => {
    await launch("/", alone(20, busy));
    expect(labelOf("my-week")).toBe(
      "This week: +861,007 XP, 1 level, 35 kills, Thieving +700,000, Fishing +140,000, Mining +21,000",
    );
    await tap("my-week");
    await tap("range-all");
    await tap("Back");
    await tap("my-week");
    expect(screen.getByTestId("chart-gain")).toHaveTextContent(/\+861,007/);
  });

  test("is titled by its dates while it covers less than six days", async () => {
    await launch("/", alone(3, busy));
    expect(labelOf("my-week")).toMatch(/^4 Jan – 6 Jan: \+246,002 XP/);
  });

  test("after a break, shows what was gained since the last reading, and never as a week", async () => {
    await launch("/", alone(3, busy));
    skip(12 * DAY_MS);
    await syncDay(12);
    expect(labelOf("my-week")).toMatch(/^6 Jan – 18 Jan: \+1,230,010 XP/);
    await tap("my-week");
    expect(screen.getByTestId("chart-gain")).toHaveTextContent("+1,230,010 XP");
    await tap("Back");
    skip(DAY_MS);
    await syncDay(13);
    expect(labelOf("my-week")).toMatch(/^18 Jan – 19 Jan: \+123,001 XP, .*\+1,353,011 since 6 Jan/);
  });

  test("with no play says so, without a row of zeros", async () => {
    await launch("/", alone(20, idle));
    expect(screen.getByTestId("my-week")).toHaveTextContent(/^This weekNo XP gained[^+]*$/);
  });

  test("with a hidden Overall gives the skills' gains, and no total", async () => {
    await launch(
      "/",
      alone(20, (day) => ({ ...busy(day), hidden: ["overall"] })),
    );
    expect(labelOf("my-week")).toMatch(
      /^This week: Total XP is hidden, 1 level, 35 kills, Thieving/,
    );
  });

  test("with no reading in it says why, and claims no gain of zero", async () => {
    world.isOffline = true;
    await launch("/", alone(20, busy, { endedDaysAgo: 25 }));
    expect(screen.getByTestId("my-week")).toHaveTextContent(/Not enough history/);
    expect(labelOf("player-moss-otter")).toMatch(/Offline\. Last synced 25 days ago$/);
  });
});

test("no history is read until Home is on the screen", async () => {
  const read = AsyncStorage.multiGet.getMockImplementation();
  const wasHomeShown = [];
  AsyncStorage.multiGet.mockImplementation((keys) => {
    if (keys.some((key) => key.includes(storageKeys.history(idOf(ME), ""))))
      wasHomeShown.push(screen.queryByTestId("add-player-input") !== null);
    return read(keys);
  });
  await launch("/", alone(20, busy));
  AsyncStorage.multiGet.mockImplementation(read);
  expect(wasHomeShown).toEqual([true]);
});

test("the first day explains that history builds by itself, and offers a rival and a clan", async () => {
  await launch();
  await addPlayer(ME, miner(700_000));
  skip(2 * MINUTE_MS);
  await pull();
  expect(screen.getByTestId("my-week")).toHaveTextContent(/builds by itself/);

  world.hiscores.set("Tin Heron", miner(1));
  await tap("add-rival");
  await submitName("new-rivalry", "Tin Heron");
  await tap("Back");
  expect(screen.queryByTestId("add-rival")).toBeNull();
  expect(screen.getByTestId("home-rivalry-tin-heron")).toHaveTextContent(/1–0/);
  await tap("add-clan");
  expect(screen.getByTestId("clan-roster-input")).toBeOnTheScreen();
});

test("a running race has a line, until it is over", async () => {
  const xp = [730_000, 2_190_000];
  await launch("/", {
    ...savedRivals(...xp.map((own) => miner(own))),
    races: [savedRace("r", xp)],
  });
  expect(screen.getByTestId("race-row")).toHaveTextContent(/Mining/);
  world.hiscores.set("Tin Heron", miner(2_202_000));
  skip(HOUR_MS);
  await pull();
  expect(screen.queryByTestId("race-row")).toBeNull();
});

describe("with friends and a clan", () => {
  function group() {
    const players = [
      dailyPlayer(ME, 20, busy),
      dailyPlayer("Tin Heron", 20, busy),
      dailyPlayer("Oak Vole", 3, busy),
      dailyPlayer("Ash Newt", 20, idle),
      dailyPlayer("Reed Pike", 20, idle, { clanOnly: true }),
    ];
    return {
      me: ME,
      players,
      clans: [{ name: "Bog Lanterns", members: players.map(({ name }) => name) }],
    };
  }

  test("each row has its player's gain, and says what that covers", async () => {
    await launch("/", group());
    expect(screen.getByTestId("player-tin-heron")).toHaveTextContent(/\+861K XP this week/);
    expect(labelOf("player-tin-heron")).toMatch(/\+861,007 XP this week$/);
    expect(labelOf("player-oak-vole")).toMatch(/\+246,002 XP since 4 Jan$/);
    expect(labelOf("player-ash-newt")).toMatch(/No XP this week$/);
  });

  test("the clan's line has the sum of its members' gains, and Clans goes straight to it", async () => {
    await launch("/", group());
    expect(labelOf("home-clan-bog-lanterns")).toBe(
      "Bog Lanterns. +1,968,016 XP. 3 of 5 played this week",
    );
    await tap("Clans");
    expect(screen.getByTestId("clan-total-xp")).toBeOnTheScreen();
  });

  test("a large clan is read in steps, and its line counts every member", async () => {
    const members = Array.from({ length: 45 }, (_, index) => `Newt ${index}`);
    const players = members.map((name) => dailyPlayer(name, 9, busy, { clanOnly: true }));
    await launch("/", { players, clans: [{ name: "Newts", members }] });
    expect(await screen.findByLabelText(/^Newts\. \+38,745,315 XP\. 45 of 45/)).toBeOnTheScreen();
  });

  test("old figures say their age, and a name that is not found can be edited there", async () => {
    await launch("/", group());
    skip(3 * HOUR_MS);
    await settle(MINUTE_MS);
    expect(labelOf("player-tin-heron")).toMatch(/this week\. Last synced 3 h ago$/);
    expect(labelOf("home-clan-bog-lanterns")).toMatch(/Last synced 3 h ago$/);

    world.hiscores.remove("Tin Heron");
    world.hiscores.set("Tin Egret", buildStats({ baseLevel: 60, ...busy(19) }));
    await pull();
    expect(labelOf("home-clan-bog-lanterns")).toMatch(/1 member to check$/);
    expect(within(screen.getByTestId("fix-list")).getByText("Tin Heron")).toBeOnTheScreen();
    await tap("Edit name");
    await submitName("rename", "Tin Egret");
    expect(screen.queryByTestId("fix-list")).toBeNull();
    expect(labelOf("player-tin-egret")).toMatch(/\+861,007 XP this week$/);
  });
});
