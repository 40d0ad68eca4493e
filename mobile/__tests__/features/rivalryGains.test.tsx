import AsyncStorage from "@react-native-async-storage/async-storage";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@rivalry/core/time";
import { idOf } from "@rivalry/testing/savedData";
import { buildStats } from "@rivalry/testing/stats";
import { fireEvent } from "expo-router/testing-library";
import { Share } from "react-native";

import { launch, restart, savedPlayer, screen, settle, skip, tap, world } from "../support/app";
import { RIVALRY, rivals, rowKeys, showRows } from "../support/rivalry";

const fishing = (xp, more = {}) => buildStats({ xp: { fishing: xp }, ...more });

/** Read every day for 60 days. A day with no change confirms the snapshot before it. */
function daily(name, statsAt, offsetMs = 0) {
  const history = [];
  for (let daysAgo = 59; daysAgo >= 0; daysAgo--) {
    const [stats, at] = [statsAt(daysAgo), Date.now() - daysAgo * DAY_MS - offsetMs];
    if (JSON.stringify(stats) === JSON.stringify(history.at(-1)?.stats))
      history.at(-1).confirmedAt = at;
    else history.push({ stats, takenAt: at });
  }
  return { name, history };
}

const steadyOtter = (offsetMs) =>
  daily("Moss Otter", (daysAgo) => fishing(2_000_000 - 10_000 * daysAgo), offsetMs);
const summary = () => screen.getByTestId("rivalry-summary");
const fishingRow = () => screen.getByTestId("rivalry-row-fishing");

async function sharedText() {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await tap("share-rivalry");
  await tap("share-text");
  await tap("Close");
  return share.mock.lastCall[0].message;
}

test.each([
  ["played once", (daysAgo) => (daysAgo > 3 ? 1_000_000 : 1_400_000), 0, "400,000", 0],
  ["has not played for a month", (daysAgo) => (daysAgo > 31 ? 1_000_000 : 1_400_000), 0, "0", 1],
  [
    "played as the week began",
    (daysAgo) => (daysAgo > 6 ? 1_000_000 : 1_501_000 - 1_000 * daysAgo),
    2 * HOUR_MS,
    "501,000",
    0,
  ],
])(
  "the week of a rival who %s is the same on the rivalry, the chart and the leaderboard",
  async (_, xpAt, offsetMs, gain, won) => {
    const heron = daily("Tin Heron", (daysAgo) => fishing(xpAt(daysAgo)), offsetMs);
    await launch(RIVALRY, rivals([steadyOtter(offsetMs), heron]));
    await tap("period-7d");
    expect(summary()).toHaveTextContent(`Gained more in ${won} of 24`);
    expect(fishingRow()).toHaveAccessibleName(
      new RegExp(`Moss Otter gained 70,000 XP; Tin Heron gained ${gain} XP`),
    );

    await restart(
      `/player/${idOf("Moss Otter")}/progress?skill=fishing&range=7d&rival=${idOf("Tin Heron")}`,
    );
    expect(
      screen.queryAllByLabelText(
        new RegExp(`Moss Otter gained 70,000 XP.*Tin Heron gained ${gain} XP`),
      ),
    ).not.toEqual([]);

    await restart("/leaderboard");
    await tap("sort-xp");
    await tap("period-picker");
    await tap("period-7d");
    expect(screen.getByTestId("standing-moss-otter")).toHaveAccessibleName(/[ +]70,000/);
    if (gain !== "0")
      expect(screen.getByTestId("standing-tin-heron")).toHaveAccessibleName(
        new RegExp(`[ +]${gain}`),
      );
  },
);

test("lopsided totals offer the week, which rescores bosses too and is remembered", async () => {
  const otter = daily("Moss Otter", (daysAgo) =>
    fishing(2_000_000 - 10_000 * daysAgo, { kills: { Zulrah: 100 - daysAgo } }),
  );
  const heron = daily("Tin Heron", () => buildStats({ baseLevel: 99, kills: { Zulrah: 900 } }));
  const saved = rivals([otter, heron, savedPlayer("Reed Pike", buildStats())]);
  saved.rivalries.push(["Moss Otter", "Reed Pike"]);
  await launch(RIVALRY, saved);
  expect(summary()).toHaveTextContent("Ahead in 0 of 24");
  expect(screen.getByTestId("rivalry-next")).toHaveTextContent("Race to max");

  await tap("offer-week");
  expect(screen.getByTestId("rivalry-bosses")).toHaveTextContent("23 tied · Bosses 1–0");
  expect(screen.getAllByTestId(/^duel-tile-/, { hidden: true })).toHaveLength(1);
  expect(rowKeys()).toEqual(["fishing"]);
  await tap("Show 23 with no gains");
  await showRows();
  expect(rowKeys().slice(0, 2)).toEqual(["fishing", "attack"]);
  expect(await sharedText()).toBe(
    "Moss Otter 1–0 Tin Heron\nGained more in 1 of 24 skills. Bosses 1–0.\nXP gained +70,000 vs +0.\nGains in 7 days, 30 Dec – 6 Jan",
  );
  await tap("period-30d");

  await restart("/rivalries");
  expect(screen.getByTestId("rivalry-with-tin-heron")).toHaveTextContent(/Gains 1–0 this week/);
  await tap("rivalry-with-tin-heron");
  expect(fishingRow()).toHaveAccessibleName(/gained 300,000 XP more/);
  await tap("Back");
  await tap("rivalry-with-reed-pike");
  expect(screen.getByTestId("period-total")).toBeChecked();
});

describe("a finger that rests on a period", () => {
  const open = () =>
    launch(RIVALRY, rivals([steadyOtter(), daily("Tin Heron", () => fishing(500_000))]));
  async function restOnMonth() {
    fireEvent(screen.getByTestId("period-30d"), "pressIn");
    await settle();
  }

  test("chooses nothing, and its gains show as it lifts", async () => {
    await open();
    await restOnMonth();
    expect(screen.getByTestId("period-total")).toBeChecked();

    fireEvent.press(screen.getByTestId("period-30d"));
    expect(screen.getByTestId("duel-tile-fishing", { hidden: true })).toHaveTextContent(/^300K/);
    await settle();
  });

  test("loses nothing to a read that fails meanwhile", async () => {
    await open();
    AsyncStorage.multiGet.mockRejectedValueOnce(new Error("I/O"));
    await restOnMonth();
    await tap("period-30d");
    expect(fishingRow()).toHaveAccessibleName(/gained 300,000 XP more/);
  });
});

test("Since start counts nothing from before the rivalry began", async () => {
  const players = [steadyOtter(), daily("Tin Heron", () => fishing(500_000))];
  await launch(`/player/${idOf("Tin Heron")}`, { me: "Moss Otter", players });
  await tap("start-rivalry");
  await tap("period-all");
  expect(summary()).toHaveTextContent("No gains to compare yet");

  skip(DAY_MS);
  world.hiscores.set("Tin Heron", fishing(500_100));
  await restart("/rivalries");
  await tap("rivalry-with-tin-heron");
  expect(fishingRow()).toHaveAccessibleName(/Moss Otter gained 0 XP; Tin Heron gained 100 XP/);
});

test("90 minutes are not called 7 days, and the older reading is offered", async () => {
  const afterGap = (name, [old, first, second]) => ({
    name,
    history: [
      { stats: fishing(old), takenAt: Date.now() - 12 * DAY_MS },
      { stats: fishing(first), takenAt: Date.now() - 90 * MINUTE_MS },
      { stats: fishing(second), takenAt: Date.now() },
    ],
  });
  await launch(
    RIVALRY,
    rivals([
      afterGap("Moss Otter", [1_000, 2_000, 2_500]),
      afterGap("Tin Heron", [1_000, 90_900, 91_000]),
    ]),
  );
  await tap("period-7d");
  expect(fishingRow()).toHaveAccessibleName(/gained 400 XP more/);
  expect(screen.getByTestId("rivalry-dates")).toHaveTextContent(/^Gains, \d Jan/);
  expect(await sharedText()).not.toMatch(/7 days/);

  await tap("Since 25 Dec");
  expect(fishingRow()).toHaveAccessibleName(/gained 88,500 XP less/);
  expect(screen.getByTestId("period-7d")).not.toBeChecked();
  expect(await sharedText()).toMatch(/Gains, 25 Dec – 6 Jan$/);
});

test("a week that ends where the rival's readings do is given both its dates", async () => {
  const heron = daily("Tin Heron", () => fishing(500_000), 4 * DAY_MS);
  world.isOffline = true;
  await launch("/rivalries", rivals([steadyOtter(), heron]));
  expect(screen.getByText("Gains 1–0 (30 Dec – 2 Jan)")).toBeOnTheScreen();
});
