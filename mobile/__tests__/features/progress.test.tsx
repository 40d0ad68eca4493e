import AsyncStorage from "@react-native-async-storage/async-storage";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@rivalry/core/time";
import { idOf } from "@rivalry/testing/savedData";
import { buildStats } from "@rivalry/testing/stats";
import { act, fireEvent } from "expo-router/testing-library";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { day } from "@/locales/format";

import {
  addPlayer,
  launch,
  pull,
  restart,
  screen,
  settle,
  skip,
  tap,
  type,
  world,
} from "../support/app";

const ME = "Moss Otter";
const RIVAL = "Tin Heron";
const MESSAGE = "Take another snapshot to see growth";

const ago = (days) => Date.now() - days * DAY_MS;
const mining = (xp, more = {}) => buildStats({ xp: { mining: xp }, ...more });
/** Each step is how many days ago it was read, the stats, and until when they held. */
const saved = (name, ...steps) => ({
  name,
  history: steps.map(([days, stats, until = days]) => ({
    stats,
    takenAt: ago(days),
    confirmedAt: ago(until),
  })),
});
const daily = (count, statsOn) =>
  Array.from({ length: count + 1 }, (_, i) => [count - i, statsOn(i)]);
const chartOf = (name, query = "skill=mining") => `/player/${idOf(name)}/progress?${query}`;
const open = (query, ...steps) => launch(chartOf(ME, query), { players: [saved(ME, ...steps)] });

const labelOf = (id) => screen.queryByTestId(id)?.props["aria-label"];
const dots = () => screen.queryAllByTestId("chart-point").length;
const gain = () => labelOf("chart-gain");
const readout = () => screen.getByTestId("chart-scrubber").props["aria-valuetext"];
const rows = (kind) =>
  screen
    .queryAllByTestId(new RegExp(`^chart-${kind}-`))
    .map(({ props }) => props.accessibilityLabel);
const scrubTo = (x) =>
  act(async () => fireGestureHandler(getByGestureTestId("chart-drag"), [{ x: 200 }, { x }, { x }]));

test("where storage fails, one Retry brings the chart and its forecast", async () => {
  const read = AsyncStorage.multiGet.getMockImplementation();
  AsyncStorage.multiGet.mockImplementation((keys) =>
    keys.some((key) => key.includes("history")) ? Promise.reject(new Error("I/O")) : read(keys),
  );
  await open("skill=mining", ...daily(40, (i) => mining(1e6 + i * 100_000)));
  AsyncStorage.multiGet.mockImplementation(read);
  expect(gain()).toBeUndefined();
  await tap("Retry");
  expect(gain()).toMatch(/700,000/);
  expect(screen.getByTestId("chart-forecast")).toHaveTextContent(/100K/);
});

describe("with few snapshots", () => {
  test("one asks for another, and the next draws a line", async () => {
    await launch();
    await addPlayer(ME, mining(100_000));
    await tap("player-moss-otter");
    await tap("skill-mining");
    skip(MINUTE_MS);
    await pull();
    expect([dots(), gain()]).toEqual([1, undefined]);
    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText(/^History builds by itself/)).toBeOnTheScreen();
    expect(screen.getByText("1,333 XP to level 50")).toBeOnTheScreen();

    world.hiscores.set(ME, mining(125_000));
    await tap("take-snapshot");
    await settle(MINUTE_MS);
    await settle(2_000);
    expect([dots(), gain()]).toEqual([2, "XP gained: +25,000"]);
    expect(screen.queryByText(MESSAGE)).toBeNull();
  });

  test("30 days shows only today's point, All shows every one, and the range is remembered", async () => {
    await open(undefined, [400, mining(100_000)], [40, mining(300_000)], [0, mining(450_000)]);
    await tap("range-30d");
    expect([dots(), gain()]).toEqual([1, undefined]);
    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();

    await tap("range-all");
    await restart(chartOf(ME));
    expect([dots(), gain()]).toEqual([3, "XP gained: +350,000"]);
  });

  test("a gain found after 26 days belongs to the week only if syncs saw none before", async () => {
    const players = [
      saved(ME, [26, mining(1_000_000)], [0, mining(3_600_000)]),
      saved(RIVAL, [26, mining(1_000_000), 1], [0, mining(3_600_000)]),
    ];
    await launch(chartOf(RIVAL), { players });
    expect(gain()).toBe("XP gained: +2,600,000");
    await restart(chartOf(ME));
    expect(gain()).toBeUndefined();
    await tap("range-30d");
    expect(gain()).toBe("XP gained: +2,600,000");
  });

  test("90 minutes are not called 7 days, and the older reading is offered", async () => {
    await open(undefined, [12, mining(1_000)], [1 / 16, mining(90_000)], [0, mining(90_500)]);
    expect([gain(), screen.getAllByText("7 days").length]).toEqual(["XP gained: +500", 1]);
    await tap(`Since ${day(ago(12))}`);
    expect(gain()).toBe("XP gained: +89,500");
    expect(rows("skill")).toEqual([expect.stringMatching(/^Mining, \+89,500 XP/)]);
    expect(screen.getByTestId("range-7d")).not.toBeChecked();
  });

  test("an idle player has +0, but is not called idle for time in which nobody could look", async () => {
    await open(undefined, [30, mining(5), 0]);
    const since = day(ago(30));
    expect([dots(), gain()]).toEqual([0, "XP gained: +0"]);
    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText(`No XP has been gained since ${since}.`)).toBeOnTheScreen();

    world.isOffline = true;
    skip(3 * DAY_MS);
    await restart(chartOf(ME));
    const known = `^No XP was gained from ${since} to the reading of ${day(ago(3))}`;
    expect(screen.getByText(new RegExp(known))).toBeOnTheScreen();
    expect(screen.getByTestId("stale-note")).toHaveTextContent(/Last synced 3 days ago/);
  });
});

test("a hidden value makes no dot and no dive, and a line that ends at one says so", async () => {
  const hidden = mining(590_000, { hidden: ["mining"] });
  await open(undefined, [4, mining(583_000)], [3, hidden], [2, mining(590_000)], [0, hidden]);
  expect([dots(), gain()]).toEqual([2, "XP gained: +7,000"]);
  expect(screen.getByText(new RegExp(`hide Mining.*ends on ${day(ago(2))}`))).toBeOnTheScreen();
});

test("any boss or activity can be found and charted, and a count that dips makes no gain", async () => {
  const counts = (Zulrah, Vorkath, rifts) =>
    buildStats({ kills: { Zulrah, Vorkath }, activities: { "Rifts closed": rifts } });
  await open("boss=zulrah", [4, counts(500, 0, 3)], [2, counts(0, 0, 3)], [0, counts(500, 12, 4)]);
  await tap("chart-earlier");
  expect([gain(), readout()]).toEqual(["Kills gained: +0", expect.stringMatching(/500 kills$/)]);
  expect(rows("boss")).toEqual(["Vorkath, +12 kills"]);

  await tap("metric-picker");
  await type("metric-search", "KBD");
  expect(screen.getByTestId("metric-king-black-dragon")).toBeOnTheScreen();
  await type("metric-search", " rift");
  expect(screen.queryByTestId("metric-king-black-dragon")).toBeNull();
  await tap("metric-rifts-closed");
  expect(gain()).toBe("Gained: +1");
});

test("the gain is exact, and the list has the largest first and the zeros folded", async () => {
  const xp = (attack, thieving) => buildStats({ baseLevel: 99, xp: { attack, thieving } });
  await open("skill=constructor", [7, xp(14e6, 14e6)], [0, xp(14_000_004, 15_099_995)]);
  expect(screen.getByTestId("chart-gain")).toHaveTextContent("+1,099,999 XP");
  expect(rows("skill")).toEqual(["Thieving, +1,099,995 XP", "Attack, +4 XP"]);
  await tap("chart-skill-attack");
  expect(gain()).toBe("XP gained: +4");
  await tap("Show 22 with no gain");
  expect(rows("skill")).toHaveLength(24);
});

test("the readout gives the value that held on a day, by arrow, screen reader or finger", async () => {
  await open(undefined, [20, mining(2_000_000), 2], [1, mining(2_200_000), 0]);
  await tap("chart-earlier");
  expect(readout()).toMatch(/Moss Otter, 2,200,000 XP, Level\s81 · \+200,000$/);
  await tap("chart-earlier");
  fireEvent(screen.getByTestId("chart-scrubber"), "accessibilityAction", {
    nativeEvent: { actionName: "decrement" },
  });
  expect(readout()).toMatch(`${day(ago(3))}, Moss Otter, 2,000,000 XP`);
  await scrubTo(0);
  expect(readout()).toMatch(new RegExp(`^${day(ago(7))}`));
  expect(screen.getByTestId("chart-earlier")).toBeDisabled();
});

test("a rival starts from zero too, and is read out by name", async () => {
  const players = [
    saved(ME, ...daily(60, (i) => mining(1_000_000 + 10_000 * i))),
    saved(RIVAL, [60, mining(5_000_000), 4], [3, mining(5_400_000), 0]),
  ];
  await launch(chartOf(ME), { players, me: ME, rivalries: [[ME, RIVAL]] });
  await tap("rival-picker");
  await tap("chart-rival-tin-heron");
  expect(gain()).toBe("XP gained: +70,000");
  expect(screen.getByTestId("chart-rival-gain")).toHaveTextContent("Tin Heron · +400,000 XP");
  expect(screen.getByTestId("scale-gain")).toBeChecked();
  expect(readout()).toMatch(/Moss Otter, 1,600,000 XP.*\+70,000.*Tin Heron, 5,400,000 XP/);
  await scrubTo(0);
  expect(readout()).toMatch(/Moss Otter, 1,530,000 XP.*Tin Heron, 5,000,000 XP/);
});

test("after my break, both players can be compared since the reading before it", async () => {
  const players = [
    saved(ME, [20, mining(1_000)], [1, mining(90_000)], [0, mining(90_500)]),
    saved(RIVAL, ...daily(44, (i) => mining(1_000 * i))),
  ];
  await launch(chartOf(ME, `skill=mining&rival=${idOf(RIVAL)}`), { players });
  await tap(`Since ${day(ago(20))}`);
  expect(gain()).toBe("XP gained: +89,500");
  expect(screen.getByTestId("chart-rival-gain")).toHaveTextContent("Tin Heron · +20,000 XP");
});

test("there is no snapshot to delete before the player's first, where only the rival has a dot", async () => {
  const players = [saved(ME, [0, mining(1_000)]), saved(RIVAL, [5, mining(5)], [0, mining(9)])];
  await launch(chartOf(ME, `skill=mining&rival=${idOf(RIVAL)}`), { players });
  expect(screen.getByTestId("delete-snapshot")).toBeEnabled();
  await scrubTo(0);
  expect(readout()).toMatch(/Moss Otter, —, No reading yet/);
  expect(screen.getByTestId("delete-snapshot")).toBeDisabled();
});

test("bars say what was trained, and an average over a gap sets no record", async () => {
  const morning = new Date(ago(12)).setHours(9, 0, 0, 0);
  const after = (hours) => (Date.now() - morning - hours * HOUR_MS) / DAY_MS;
  const xp = (fishing, agility) => buildStats({ xp: { fishing, agility } });
  await open(
    "skill=overall&range=30d",
    [after(0), xp(0, 0)],
    [after(12), xp(20_000, 30_000)],
    [after(12 + 10 * 24), xp(1_020_000, 30_000)],
  );
  expect(labelOf("best-day")).toBe(`Best day: +50,000 XP, ${day(morning)}`);
  await tap("chart-by-day");
  await scrubTo(150);
  expect(readout()).toMatch(/≈ \+100,000 XP, Average\sof/);
  await scrubTo(0);
  expect(readout()).toMatch(/Moss Otter, \+50,000 XP, Agility\s\+30.0K · Fishing\s\+20.0K$/);
});

test("a forecast goes by the last 30 days, and needs a recent reading", async () => {
  const xp = (attack, fishing) => buildStats({ baseLevel: 95, xp: { attack, fishing } });
  await open("range=all", [90, xp(8e6, 1e6)], [60, xp(9e6, 1e6), 30], [0, xp(9e6, 10e6)]);
  expect(screen.getByText("Max in about 11 months")).toBeOnTheScreen();
  await tap("chart-skill-attack");
  expect([gain(), screen.queryByTestId("chart-forecast")]).toEqual(["XP gained: +1,000,000", null]);

  world.isOffline = true;
  skip(25 * DAY_MS);
  await restart(chartOf(ME, "range=all"));
  expect([gain(), screen.queryByTestId("chart-forecast")]).toEqual([
    "XP gained: +10,000,000",
    null,
  ]);
  expect(screen.getByTestId("stale-note")).toHaveTextContent(/Last synced 25 days ago/);
});

test("a stranger's snapshot can be deleted from the readout, with its events", async () => {
  const stranger = buildStats({ baseLevel: 99 });
  const players = [saved(ME, [4, mining(100_000)], [2, stranger], [0, mining(100_500)])];
  await launch(chartOf(ME), { players, me: ME, events: "earned" });
  await tap("chart-earlier");
  expect(readout()).toMatch("13,034,431 XP");
  await tap("delete-snapshot");
  await tap("Delete");
  expect([dots(), gain()]).toEqual([2, "XP gained: +500"]);
  expect(readout()).toMatch("100,000 XP");

  world.hiscores.set(ME, mining(102_000));
  skip(MINUTE_MS);
  await restart("/feed");
  await settle(2_000);
  expect(screen.getByTestId("feed-row")).toHaveTextContent(/Mining 50/);
});
