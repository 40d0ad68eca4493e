import { DAY_MS, MINUTE_MS } from "@rivalry/core/time";
import { idOf } from "@rivalry/testing/savedData";
import { buildStats } from "@rivalry/testing/stats";
import { act, fireEvent } from "expo-router/testing-library";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { addPlayer, launch, screen, settle, skip, tap, world } from "../support/app";

const CHART = `/player/${idOf("Moss Otter")}/progress?skill=mining`;
const MESSAGE = "Take another snapshot to see growth";
const mining = (xp, more = {}) => buildStats({ xp: { mining: xp }, ...more });
const withHistory = (name, ...steps) => ({
  name,
  history: steps.map(([daysAgo, stats]) => ({ stats, takenAt: Date.now() - daysAgo * DAY_MS })),
});
const dots = () => screen.queryAllByTestId("chart-point");
const gain = () => screen.queryByTestId("chart-gain")?.props["aria-label"];
const chosen = () => screen.getByTestId("chart-scrubber").props["aria-valuetext"];

test.each([
  ["after a minute", MINUTE_MS, 0],
  ["within a minute of adding the player", 5_000, MINUTE_MS],
])("one snapshot asks for another, and one taken %s draws a line", async (_, before, after) => {
  await launch();
  await addPlayer("Moss Otter", mining(100_000));
  await tap("player-moss-otter");
  await tap("skill-mining");
  expect([dots().length, gain()]).toEqual([1, undefined]);
  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText("1,333 XP to level 50")).toBeOnTheScreen();

  world.hiscores.set("Moss Otter", mining(125_000));
  skip(before);
  await tap("take-snapshot");
  expect(dots()).toHaveLength(2);
  await settle(after);
  await settle();
  expect([dots().length, gain()]).toEqual([2, "XP gained: +25,000"]);
  expect(screen.queryByText(MESSAGE)).toBeNull();
});

test("30 days shows only today's point, All shows every one, and the range outlasts a change of skill", async () => {
  await launch(CHART, {
    players: [
      withHistory(
        "Moss Otter",
        [400, mining(100_000)],
        [40, mining(300_000)],
        [0, mining(450_000)],
      ),
    ],
  });
  await tap("range-30d");
  expect([dots().length, gain()]).toEqual([1, undefined]);
  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();

  await tap("Show all history");
  expect([dots().length, gain()]).toEqual([3, "XP gained: +350,000"]);
  expect(screen.getByTestId("chart-skill-mining")).toHaveAccessibleName("Mining, +350,000 XP");
  await tap("chart-skill-cooking");
  expect(screen.getByTestId("range-all")).toBeChecked();
  expect([dots().length, gain()]).toEqual([3, "XP gained: +0"]);
});

test("a hidden value makes no dot and no dive", async () => {
  await launch(CHART, {
    players: [
      withHistory(
        "Moss Otter",
        [4, mining(583_000)],
        [2, mining(583_000, { hidden: ["mining"] })],
        [0, mining(590_000)],
      ),
    ],
  });
  expect([dots().length, gain()]).toEqual([2, "XP gained: +7,000"]);
});

test("a finger and a screen reader can both step through the snapshots", async () => {
  await launch(CHART, {
    players: [
      withHistory("Moss Otter", [6, mining(100_000)], [3, mining(102_000)], [0, mining(150_000)]),
    ],
  });
  expect(screen.getByTestId("chart-scrubber")).toHaveAccessibleName(
    /Chart of Mining XP. Moss Otter gained 50,000 XP/,
  );
  expect(chosen()).toMatch(/150,000 XP, Level 53, \+48,000$/);
  fireEvent(screen.getByTestId("chart-scrubber"), "accessibilityAction", {
    nativeEvent: { actionName: "decrement" },
  });
  expect(chosen()).toMatch(/102,000 XP, Level 50, \+2,000$/);
  await act(async () =>
    fireGestureHandler(getByGestureTestId("chart-drag"), [{ x: 200 }, { x: 100 }, { x: 20 }]),
  );
  expect(chosen()).toMatch(/100,000 XP, Level 49$/);
});

test("a rival can be put on the chart, and a week of history gives a pace", async () => {
  const players = [
    withHistory("Moss Otter", [10, mining(7_934_431)], [0, mining(8_934_431)]),
    withHistory("Tin Heron", [5, mining(50)], [0, mining(950)]),
  ];
  await launch(CHART, { players, rivalries: [["Moss Otter", "Tin Heron"]] });
  await tap("range-30d");
  expect(screen.getByText(/99 in about 41 days/)).toBeOnTheScreen();
  await tap("chart-rival-tin-heron");
  const starts = () =>
    ["chart-point", "chart-rival-point"].map(
      (id) => screen.getAllByTestId(id)[0].props.d.match(/ ([\d.]+)a/)[1],
    );
  expect(new Set(starts()).size).toBe(2);
  await tap("scale-gain");
  expect(new Set(starts()).size).toBe(1);
  expect(screen.getAllByTestId("chart-rival-point")).toHaveLength(2);
  expect(screen.getByText(/^\+900 since/)).toBeOnTheScreen();
});

test("a player who has not played in the range is said to be idle", async () => {
  const history = [
    { stats: mining(5), takenAt: Date.now() - 20 * DAY_MS, confirmedAt: Date.now() },
  ];
  await launch(CHART, { players: [{ name: "Moss Otter", history }] });
  expect(screen.getByText(/^No XP has been gained since 1[78] Dec/)).toBeOnTheScreen();
});
