import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@rivalry/core/time";
import { router } from "expo-router";
import { act } from "expo-router/testing-library";

import { closeTracker } from "@/data/open";
import { useTracker } from "@/data/store";

import { launch, pull, restart, screen, settle, skip, tap, type, world } from "../support/app";
import { NEW_RACE_PAGE, miner, savedRace, savedRivals } from "../support/rivals";

const rivals = () => savedRivals(miner(1_100_000), miner(2_000_000));
const racing = (more) => ({ ...rivals(), races: [savedRace("r", [1_100_000, 2_000_000], more)] });
const expectStatus = (pattern) =>
  expect(screen.getByTestId("race-status")).toHaveTextContent(pattern);
const storedRaces = () => [...useTracker.getState().races.values()];

async function submitRace(target, days = "1") {
  await tap("race-skill-mining");
  await type("race-target-input", target);
  await type("race-days-input", days);
  await tap("race-submit");
}

/** The app stays open, and nobody taps anything. */
async function wait(ms) {
  skip(ms);
  await settle(2 * SECOND_MS);
}

/** Both racers were read at launch, so the race starts a minute later. */
async function startRace(target, days = "1") {
  await submitRace(target, days);
  await wait(MINUTE_MS);
}

async function syncWith(statsByName) {
  Object.entries(statsByName).forEach(([name, stats]) => world.hiscores.set(name, stats));
  skip(HOUR_MS);
  await pull();
}

async function resultsInFeed() {
  await act(async () => router.navigate("/feed"));
  await settle();
  return screen.queryAllByLabelText(/race/).map((row) => row.props.accessibilityLabel);
}

describe("a race", () => {
  test("is won by a rival who gains 12,000 of 10,000, and the feed says so", async () => {
    await launch(NEW_RACE_PAGE, rivals());
    await startRace("10,000", "3");
    expectStatus("Active3 days left");
    expect(screen.getByText("On this phone only")).toBeOnTheScreen();

    await syncWith({ "Tin Heron": miner(2_012_000) });
    expectStatus("FinishedTin Heron wins");
    expect(screen.getByLabelText("Tin Heron: 12,000 of 10,000 XP")).toBeOnTheScreen();
    expect(await resultsInFeed()).toEqual([
      expect.stringMatching(/^Tin Heron won the Mining race. Beat Moss Otter with 12,000 XP/),
    ]);
    await tap(/won the Mining race/);
    expectStatus(/Tin Heron wins/);
  });

  test("expires at its end, offline too, with the largest gain and no winner", async () => {
    await launch("/race/r", racing());
    await syncWith({ "Moss Otter": miner(1_104_000) });
    await settle(MINUTE_MS);
    expectStatus("Active22 hours 59 minutes left");
    world.isOffline = true;
    skip(DAY_MS);
    await settle(2_000);
    expectStatus("ExpiredNo winner");
    expect(screen.getByText("Largest gain: Moss Otter, 4,000 XP")).toBeOnTheScreen();
  });

  test("counts a hidden skill from its first real value", async () => {
    await launch(NEW_RACE_PAGE, savedRivals(miner(100), miner(100, { hidden: ["mining"] })));
    await startRace("100k");
    expect(screen.getByText(/The hiscores hide this skill/)).toBeOnTheScreen();
    await syncWith({ "Tin Heron": miner(120_000) });
    expect(screen.getByLabelText("Tin Heron: 0 of 100,000 XP")).toBeOnTheScreen();
    await syncWith({ "Tin Heron": miner(150_000) });
    expect(screen.getByLabelText("Tin Heron: 30,000 of 100,000 XP")).toBeOnTheScreen();
    expectStatus(/^Active/);
  });

  test("waits for fresh readings, and does not start from saved ones", async () => {
    world.hiscores.fail("Moss Otter", { status: 503 });
    await launch(NEW_RACE_PAGE, savedRivals(miner(4_900_000), miner(100), Date.now() - 3 * DAY_MS));
    await startRace("10000");
    expectStatus("ScheduledWaiting for Moss Otter to be read");

    world.hiscores.set("Moss Otter", miner(5_000_000)).fail("Moss Otter", null);
    await wait(2 * MINUTE_MS);
    expect(screen.getByLabelText("Moss Otter: 0 of 10,000 XP")).toBeOnTheScreen();
    expectStatus(/^Active/);
    await syncWith({ "Moss Otter": miner(5_012_000) });
    expectStatus(/Moss Otter wins/);
    await syncWith({ "Moss Otter": miner(5_024_000) });
    expect(await resultsInFeed()).toHaveLength(1);
  });

  test("counts down to new readings, so that XP from just before it wins nothing", async () => {
    await launch(NEW_RACE_PAGE, savedRivals(miner(100), miner(2_000_000), Date.now() - HOUR_MS));
    await wait(20 * SECOND_MS);
    world.hiscores.set("Tin Heron", miner(2_050_000));
    await submitRace("10,000");
    expectStatus(/^ScheduledStarts in 3\d s$/);

    await wait(40 * SECOND_MS);
    expectStatus(/^Active/);
    await syncWith({});
    expect(screen.getAllByText("0 / 10,000 XP")).toHaveLength(2);
  });

  test("has no verdict while one racer cannot be read, and tries again by itself", async () => {
    await launch("/race/r", racing());
    world.hiscores.fail("Tin Heron", { status: 503 });
    await syncWith({ "Moss Otter": miner(1_110_000), "Tin Heron": miner(2_500_000) });
    expectStatus("ActiveWaiting for Tin Heron to be read");

    world.hiscores.fail("Tin Heron", null);
    await wait(MINUTE_MS);
    expectStatus("FinishedTin Heron wins");
  });

  test("is not given away by one failed look-up and a night with the app closed", async () => {
    await launch("/race/r", racing());
    world.hiscores.fail("Tin Heron", { status: 503 });
    await syncWith({ "Moss Otter": miner(1_110_000), "Tin Heron": miner(2_500_000) });
    world.hiscores.fail("Tin Heron", null);
    skip(9 * HOUR_MS);
    await restart("/race/r");
    expectStatus("FinishedTin Heron wins");
  });

  test("goes to the racer who was read, once the other has been missing for an hour", async () => {
    await launch("/race/r", racing());
    world.hiscores.fail("Tin Heron", { status: 404 });
    await syncWith({ "Moss Otter": miner(1_110_000) });
    await wait(HOUR_MS - MINUTE_MS);
    expectStatus(/^Active/);
    await wait(2 * MINUTE_MS);
    expectStatus("FinishedMoss Otter wins");
  });

  test("is called off, with the cause, where the rival is not found for two days", async () => {
    await launch(NEW_RACE_PAGE, rivals());
    world.hiscores.fail("Tin Heron", { status: 404 });
    await startRace("10,000", "7");
    skip(2 * DAY_MS);
    await restart(`/race/${storedRaces()[0].id}`);
    expectStatus(/Called off/);
    expect(screen.getByText(/within a day, because Tin Heron could not be read/)).toBeOnTheScreen();
    expect(await resultsInFeed()).toEqual([expect.stringMatching(/called off/i)]);
  });

  test("goes to the greater gain of one sync, whichever reply comes first", async () => {
    await launch("/race/r", racing());
    world.hiscores.delayMs = (nameKey) => (nameKey === "tin heron" ? 200 : 0);
    await syncWith({ "Moss Otter": miner(1_111_000), "Tin Heron": miner(2_015_000) });
    expectStatus(/Tin Heron wins/);
  });

  test("has no winner where the target is seen passed only after the end", async () => {
    await launch("/race/r", racing());
    world.hiscores.set("Tin Heron", miner(2_050_000));
    skip(2 * DAY_MS);
    await restart("/race/r");
    expectStatus("ExpiredNo winner");
  });

  test("can be deleted, after a question", async () => {
    await launch("/race/r", racing());
    await tap("menu");
    await tap("Delete race");
    await tap("Cancel");
    expect(storedRaces()).toHaveLength(1);
    await tap("menu");
    await tap("Delete race");
    await tap("answer-yes");
    await restart("/race/r");
    expect(screen.getByText("This race is not on this phone")).toBeOnTheScreen();
  });
});

describe("a shared race", () => {
  test.each([
    ["its target is passed", () => syncWith({ "Tin Heron": miner(2_012_000) })],
    ["its time is up", () => (skip(DAY_MS), settle(MINUTE_MS))],
  ])("waits for the result once %s, and says that it needs a sign-in", async (_, end) => {
    await launch("/race/r", racing({ remoteId: "r" }));
    await end();
    expectStatus("ActiveWaiting for the result");
    expect(screen.getByText(/gets no results until you sign in/)).toBeOnTheScreen();
  });
});

describe("Race Setup", () => {
  test("says what is wrong beside each field", async () => {
    await launch(`${NEW_RACE_PAGE}&skill=fishing`, rivals());
    expect(screen.getByTestId("race-skill-fishing")).toBeChecked();
    await submitRace("999", "31");
    expect(screen.getByText(/Type a whole amount from 1,000 to 50,000,000/)).toBeOnTheScreen();
    expect(screen.getByText("Choose 1 to 30 days")).toBeOnTheScreen();
    expect(storedRaces()).toEqual([]);
  });

  test("refuses a target past 200M, by the XP that the racer has now", async () => {
    await launch(NEW_RACE_PAGE, savedRivals(miner(100), miner(197_500_000)));
    world.hiscores.set("Tin Heron", miner(199_000_000));
    skip(HOUR_MS);
    await submitRace("2m");
    expect(screen.getByText(/Tin Heron can gain only 1,000,000 more XP/)).toBeOnTheScreen();
    await startRace("1m");
    expectStatus(/^Active/);
  });

  test("allows 50 open races of my own, whatever others have sent or has ended", async () => {
    const race = (id, more) => savedRace(id, [1_100_000, 2_000_000], more);
    const races = [
      ...Array.from({ length: 49 }, (_, i) => race(`r${i}`)),
      race("theirs", { isMine: false, remoteId: "theirs" }),
      race("over", { status: "expired" }),
    ];
    await launch(NEW_RACE_PAGE, { ...rivals(), races });
    await submitRace("5k");
    await restart(NEW_RACE_PAGE);
    await submitRace("5k");
    expect(screen.getByText(/at most 50 races open/)).toBeOnTheScreen();
    expect(storedRaces()).toHaveLength(52);
  });

  test("offers a way on where no rivalry is named", async () => {
    await launch("/race/new");
    expect(screen.getByLabelText("Go to Rivalries")).toBeOnTheScreen();
    screen.unmount();
    closeTracker("loading");
    await launch("/race/new?rivalry=gone", rivals());
    await tap("Moss Otter vs Tin Heron");
    expect(screen.getByTestId("race-submit")).toBeOnTheScreen();
  });
});

test("the list shows open races, and folds past ones", async () => {
  const race = (id, more) => savedRace(id, [1_100_000, 2_000_000], more);
  await launch("/rivalries", { ...rivals(), races: [race("a", { status: "expired" }), race("b")] });
  expect(screen.getByTestId("race-row")).toHaveTextContent(/Moss Otter vs Tin Heron · 1 day left/);
  await tap("Past races (1)");
  expect(screen.getAllByTestId("race-row")[1]).toHaveTextContent(/No winner/);
});
