import AsyncStorage from "@react-native-async-storage/async-storage";
import { HOUR_MS } from "@rivalry/core/time";
import { savedEntries } from "@rivalry/testing/savedData";
import { router } from "expo-router";
import { act } from "expo-router/testing-library";
import { Linking } from "react-native";

import { closeTracker } from "@/data/open";
import { useTracker } from "@/data/store";
import { startBackgroundSync } from "@/features/background";

import {
  launch,
  pull,
  restart,
  savedPlayer,
  screen,
  settle,
  skip,
  tap,
  world,
} from "../support/app";
import { definedTasks, phone, tapNotification } from "../support/phone";
import { NEW_RACE_PAGE, miner, savedRace, savedRivals } from "../support/rivals";

const rivals = () => savedRivals(miner(730_000), miner(2_190_000));
const raised = () => phone.notifications.map(({ content }) => `${content.title}: ${content.body}`);

async function go(path) {
  await act(async () => router.dismissTo(path));
  await settle();
}

async function syncWith(mine, theirs = 2_190_000) {
  world.hiscores.set("Moss Otter", miner(mine)).set("Tin Heron", miner(theirs));
  skip(HOUR_MS);
  await pull();
}

describe("permission", () => {
  test("is not asked for at launch, but once the feed has something in it", async () => {
    await launch("/", rivals());
    await tap("Feed");
    await tap("Home");
    await syncWith(740_000);
    expect([phone.timesAsked, raised()]).toEqual([0, []]);
    await tap("Feed");
    await restart("/feed");
    expect([phone.timesAsked, phone.permission]).toEqual([1, "granted"]);
  });

  test("is asked for when a race is started", async () => {
    await launch(NEW_RACE_PAGE, rivals());
    expect(phone.timesAsked).toBe(0);
    await tap("race-submit");
    expect(phone.timesAsked).toBe(1);
  });

  test("can be given in Settings", async () => {
    await launch("/settings");
    await tap("Allow notifications");
    expect(screen.queryByText("Notifications are off")).toBeNull();
  });

  test("when denied, leaves the feed filling, and Settings shows how to give it", async () => {
    phone.permission = "denied";
    await launch("/feed", rivals());
    await syncWith(740_000);
    expect(screen.getByText("Mining 70")).toBeOnTheScreen();
    expect([phone.timesAsked, raised()]).toEqual([0, []]);

    await go("/settings");
    await tap("Open phone settings");
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe("with permission", () => {
  beforeEach(() => void (phone.permission = "granted"));

  test("a sync raises one notification for all its events, and a tap opens the feed", async () => {
    await launch("/", rivals());
    await syncWith(740_000, 2_200_000);
    expect(raised()).toEqual(["Moss Otter: Mining 70. 1 more event in the feed."]);
    await act(async () => router.navigate("/guide"));
    await act(async () => tapNotification(phone.notifications[0]));
    expect(await screen.findByText("Mining 81")).toBeOnTheScreen();
  });

  test.each([
    ["from cold", true],
    ["after a background task", false],
  ])("a tap on a race's result launches the app %s at the race, once", async (_, isDataClosed) => {
    await launch("/", { ...rivals(), races: [savedRace("r", [730_000, 2_190_000])] });
    await syncWith(730_000, 2_202_000);
    expect(raised()).toEqual([
      "Tin Heron won the Mining race: Beat Moss Otter with 12,000 XP. 1 more event in the feed.",
    ]);
    screen.unmount();
    tapNotification(phone.notifications[0]);
    if (isDataClosed) closeTracker("loading");
    await launch();
    expect(screen.getByTestId("race-status")).toHaveTextContent(/Tin Heron wins/);
    await restart();
    expect(screen.queryByTestId("race-status")).toBeNull();
  });

  test("a kind that is switched off raises none", async () => {
    await launch("/settings", rivals());
    await tap("Level-ups");
    await restart();
    await syncWith(740_000);
    await syncWith(1_000_000);
    expect(raised()).toEqual(["Moss Otter: 1M Mining XP"]);
  });
});

describe("background sync", () => {
  beforeAll(startBackgroundSync);
  const runTask = () => act([...definedTasks.values()][0]);

  test("syncs me and my rivals with no screen open, and notifies before it ends", async () => {
    phone.permission = "granted";
    const saved = rivals();
    saved.players.push(savedPlayer("Reed Pike", miner(1)));
    await AsyncStorage.multiSet(savedEntries(saved, world.hiscores));
    world.hiscores.set("Tin Heron", miner(2_200_000));
    skip(HOUR_MS);

    expect(await runTask()).toBe(1);
    expect(raised()).toEqual(["Tin Heron: Mining 81"]);
    expect(world.hiscores.requests.map(({ nameKey }) => nameKey)).toEqual([
      "moss otter",
      "tin heron",
    ]);
    expect([...useTracker.getState().players.values()].map((p) => p.snapshotCount)).toEqual([
      1, 2, 1,
    ]);
  });

  test("is scheduled while its switch is on, and does nothing once it is off", async () => {
    await launch("/settings", rivals());
    expect(phone.scheduledTasks.size).toBe(1);
    await tap("Sync while the app is closed");
    expect(phone.scheduledTasks.size).toBe(0);
    skip(HOUR_MS);
    await runTask();
    expect(world.hiscores.requests).toEqual([]);
  });

  test("is absent where the platform lacks it", async () => {
    phone.allowsBackgroundTasks = false;
    await launch("/settings", rivals());
    expect(screen.getByText("Notifications")).toBeOnTheScreen();
    expect([screen.queryByText("Background sync"), phone.scheduledTasks.size]).toEqual([null, 0]);
  });
});
