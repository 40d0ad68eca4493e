import { DAY_MS, HOUR_MS } from "@rivalry/core/time";
import { idOf } from "@rivalry/testing/savedData";
import { buildStats } from "@rivalry/testing/stats";
import { act } from "expo-router/testing-library";
import { FlatList } from "react-native";

import { setAsMe } from "@/data/players/addPlayer";
import { removePlayer } from "@/data/players/removePlayer";
import { transact } from "@/data/transact";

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
import { UNEVENTFUL, savedRivals } from "../support/rivals";

const EMPTY = "Events appear after your next sync";
const fisher = (fishing) => buildStats({ baseLevel: 51, levels: { fishing } });
const alone = (stats) => ({ me: "Moss Otter", players: [savedPlayer("Moss Otter", stats)] });
const rows = () =>
  screen
    .queryAllByTestId("feed-row")
    .map((row) => row.props.accessibilityLabel.replace(/, [^,]+$/, ""));

async function syncWith(name, stats, boards) {
  world.hiscores.set(name, stats, boards);
  skip(25 * HOUR_MS);
  await pull();
}

test("Fishing going from 69 to 70 gives one event, which outlives a restart", async () => {
  await launch("/feed", alone(fisher(69)));
  expect(screen.getByText(EMPTY)).toBeOnTheScreen();
  await syncWith("Moss Otter", fisher(70));
  expect(screen.getByText("Fishing 70")).toBeOnTheScreen();
  await syncWith("Moss Otter", fisher(70));
  await restart("/feed");
  expect(rows()).toEqual(["Moss Otter: Fishing 70"]);
});

test("one sync's levels share a row, beside its milestones, with the newest on top", async () => {
  const stats = (fishing, level) =>
    buildStats({ levels: { fishing }, overall: { level, xp: 2e7 } });
  await launch("/feed", alone(stats(95, 1_296)));
  await syncWith("Moss Otter", stats(96, 1_297));
  await syncWith("Moss Otter", stats(99, 1_300));
  expect(rows().map((row) => row.split(": ")[1])).toEqual([
    "10M Fishing XP",
    "Fishing 97–99, maxed",
    "Total level 1,300",
    "Fishing 96",
  ]);
});

test("Mine has my rivalry's lead change, and Everyone adds the rival's level", async () => {
  await launch(
    "/feed",
    savedRivals(buildStats({ baseLevel: 51, xp: { fishing: 700_000 } }), fisher(69)),
  );
  await syncWith("Tin Heron", fisher(70));
  const leadChange = "Tin Heron took the lead in Fishing: 37,627 XP ahead of Moss Otter";
  expect(rows()).toEqual([leadChange, "Tin Heron: Fishing 70"]);
  await tap("feed-mine");
  expect(rows()).toEqual([leadChange]);
});

test("a rivalry between two others is not under Mine", async () => {
  const saved = savedRivals(buildStats({ baseLevel: 51, xp: { fishing: 700_000 } }), fisher(69));
  saved.players.push(savedPlayer("Reed Pike", fisher(60)));
  await launch("/feed", saved);
  await syncWith("Tin Heron", fisher(70));
  await tap("feed-mine");
  expect(rows()).toHaveLength(1);
  await act(() => setAsMe(idOf("Reed Pike")));
  await settle();
  expect(screen.getByText(EMPTY)).toBeOnTheScreen();
});

describe("events of several days", () => {
  const overDays = () => {
    const history = [60, 50, 20, 1, 0.01, 0].map((daysAgo, index) => ({
      stats: fisher(60 + index),
      takenAt: Date.now() - daysAgo * DAY_MS,
    }));
    return { me: "Moss Otter", players: [{ name: "Moss Otter", history }], events: "earned" };
  };

  test("have one heading for each day, which moves on with the clock", async () => {
    await launch("/feed", overDays());
    const days = () => screen.getAllByTestId("feed-day").map((day) => day.props.children);
    expect(days()).toEqual(["Today", "Yesterday", "Thursday 17 Dec", "Tuesday 17 Nov"]);
    skip(DAY_MS);
    await settle(60_000);
    expect(days().slice(0, 2)).toEqual(["Yesterday", "Tuesday 5 Jan"]);
  });

  test.each([
    [63, "7d"],
    [62, "30d"],
    [61, "all"],
  ])("open the chart on a range that holds them: level %i on %s", async (level, range) => {
    await launch("/feed", overDays());
    await tap(new RegExp(`Fishing ${level},`));
    expect(screen.getByTestId(`range-${range}`)).toBeChecked();
    expect(screen.getByTestId("metric-picker")).toHaveTextContent("Fishing");
  });
});

test("events take a player's new name, and go when the player does", async () => {
  await launch("/feed", savedRivals(fisher(80), fisher(69)));
  await syncWith("Tin Heron", fisher(70));
  const id = idOf("Tin Heron");
  await act(() =>
    transact(({ players }) => void players.set(id, { ...players.get(id), name: "Oak Vole" })),
  );
  expect(rows()).toEqual(["Oak Vole: Fishing 70"]);
  await act(() => removePlayer(id));
  await settle();
  expect(screen.getByText(EMPTY)).toBeOnTheScreen();
});

test.each(UNEVENTFUL)("%s makes no event", async (_, [first, ...later]) => {
  await launch("/feed", alone(first));
  for (const stats of later) await syncWith("Moss Otter", stats);
  expect(world.hiscores.requests).toHaveLength(later.length);
  expect(screen.getByText(EMPTY)).toBeOnTheScreen();
});

test("neither a first snapshot nor an ironman's arrival on the main board makes an event", async () => {
  await launch();
  await addPlayer("Tin Heron", fisher(99));
  world.hiscores.set("Moss Otter", fisher(69), ["ironman"]);
  await submitName("add-player", "Moss Otter");
  await tap("Feed");
  await syncWith("Moss Otter", fisher(69), ["main", "ironman"]);
  expect(world.hiscores.requestsFor("Moss Otter").map(({ table }) => table)).toEqual([
    "main",
    "ironman",
    "main",
    "ironman",
  ]);
  expect(screen.getByText(EMPTY)).toBeOnTheScreen();
});

test("a long feed is read as it is scrolled, and Mine finds an event far back", async () => {
  const events = Array.from({ length: 8_000 }, (_, i) => ({
    playerId: idOf(i === 0 ? "Moss Otter" : "Tin Heron"),
    playerName: "Old Name",
    type: "levelUp",
    skillKey: "mining",
    level: 2 + (i % 98),
    occurredAt: i,
  }));
  await launch("/feed", { ...savedRivals(fisher(1), fisher(1)), events });
  const list = () => screen.UNSAFE_getAllByType(FlatList).at(-1).props;
  expect(list().data).toHaveLength(100);
  await act(async () => list().onEndReached());
  await settle();
  expect(list().data).toHaveLength(200);

  await tap("feed-mine");
  expect(await screen.findByLabelText(/^Moss Otter: Mining 2,/)).toBeOnTheScreen();
});
