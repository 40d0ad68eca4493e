import { DAY_MS, MINUTE_MS } from "@rivalry/core/time";
import { idOf } from "@rivalry/testing/savedData";
import { buildStats } from "@rivalry/testing/stats";
import { Share } from "react-native";

import {
  addPlayer,
  launch,
  restart,
  savedPlayer,
  screen,
  settle,
  skip,
  submitName,
  tap,
  world,
} from "../support/app";

const otter = (cooking = 13_034_431) =>
  buildStats({ xp: { attack: 1_986_068, cooking, magic: 5_000 } });
const HERON = buildStats({
  xp: { attack: 1_210_421, cooking: 13_500_000, magic: 5_000 },
  kills: { Zulrah: 12 },
});
const RIVALRY = `/rivalry/${idOf("Moss Otter", "Tin Heron")}`;
const rivals = (
  players = [savedPlayer("Moss Otter", otter()), savedPlayer("Tin Heron", HERON)],
) => ({
  me: "Moss Otter",
  players,
  rivalries: [["Moss Otter", "Tin Heron"]],
});
const rowKeys = () =>
  screen
    .queryAllByTestId(/^rivalry-row-/)
    .map((row) => row.props.testID.replace("rivalry-row-", ""));

test("a rivalry shows me ahead in Attack by the XP difference, and Winning includes it", async () => {
  await launch();
  await addPlayer("Moss Otter", otter());
  await addPlayer("Tin Heron", HERON);
  await tap("player-tin-heron");
  await tap("start-rivalry");

  expect(screen.getByTestId("rivalry-summary")).toHaveTextContent("Ahead in 1 of 24");
  expect(screen.getByTestId("rivalry-row-attack")).toHaveAccessibleName(
    "Attack: ahead by 775,647 XP; Moss Otter level 80, 1,986,068 XP; Tin Heron level 75, 1,210,421 XP",
  );
  expect(screen.getByTestId("rivalry-row-defence")).toHaveTextContent(/Level/);
  await tap("filter-winning");
  expect(rowKeys()).toEqual(["attack"]);
  await tap("filter-losing");
  expect(rowKeys()).toEqual(["cooking", "zulrah"]);
  expect(screen.getByTestId("rivalry-row-zulrah")).toHaveTextContent("Zulrah—1212");

  await restart("/rivalries");
  expect(screen.getByText("Ahead in 1 of 24")).toBeOnTheScreen();
});

test("rows can be ordered by the biggest gap", async () => {
  await launch(RIVALRY, rivals());
  await tap("row-order");
  await tap("row-order");
  expect(rowKeys().slice(0, 3)).toEqual(["attack", "cooking", "defence"]);
});

test("a row tells which way the gap is moving, and what it takes to lead", async () => {
  const [weekAgo, now] = [Date.now() - 7 * DAY_MS, Date.now()];
  const players = [
    {
      name: "Moss Otter",
      history: [
        { stats: otter(12_834_431), takenAt: weekAgo },
        { stats: otter(), takenAt: now },
      ],
    },
    { name: "Tin Heron", history: [{ stats: HERON, takenAt: weekAgo - DAY_MS, confirmedAt: now }] },
  ];
  await launch(RIVALRY, rivals(players));
  expect(screen.getByText("Take Cooking with 465,570 XP")).toBeOnTheScreen();
  await tap("filter-losing");
  expect(screen.getByTestId("rivalry-row-cooking")).toHaveTextContent(
    /465,569.*closed 200,000 this week/,
  );
  await tap("rivalry-row-cooking");
  expect(screen.getByText("465,570 XP to take the lead")).toBeOnTheScreen();
  await tap("race-this-skill");
  expect(screen).toHaveSearchParams({ rivalry: idOf("Moss Otter", "Tin Heron"), skill: "cooking" });
});

test("it syncs while open, keeps its filter, and marks a new lead until the next visit", async () => {
  await launch(RIVALRY, rivals());
  await tap("filter-winning");
  world.hiscores.set("Moss Otter", otter(14_000_000));
  await settle(3 * MINUTE_MS);
  expect(rowKeys()).toEqual(["attack", "cooking"]);
  expect(screen.getByTestId("rivalry-row-cooking")).toHaveTextContent(/New lead/);

  await settle();
  await restart(RIVALRY);
  await tap("filter-winning");
  expect(screen.getByTestId("rivalry-row-cooking")).not.toHaveTextContent(/New lead/);
});

test("opening it syncs both players, and a 24th skill joins the count", async () => {
  const older = buildStats({ without: ["sailing"] });
  await launch(
    "/rivalries",
    rivals([savedPlayer("Moss Otter", older), savedPlayer("Tin Heron", older)]),
  );
  expect(screen.getByText("Ahead in 0 of 23")).toBeOnTheScreen();
  world.hiscores.set("Moss Otter", otter()).set("Tin Heron", HERON);
  skip(MINUTE_MS);
  await tap("rivalry-with-tin-heron");
  expect(screen.getByTestId("rivalry-summary")).toHaveTextContent("Ahead in 1 of 24");
});

test("New asks who I am first, refuses a rivalry with myself, and opens an existing one again", async () => {
  await launch("/rivalries");
  world.hiscores.set("Moss Otter", otter()).set("Tin Heron", HERON);
  await tap("New");
  await submitName("new-rivalry", "Moss Otter");
  await submitName("new-rivalry", "moss_otter");
  expect(screen.getByText("A rivalry takes two different players")).toBeOnTheScreen();
  await submitName("new-rivalry", "Tin Heron");
  await tap("Back");
  await tap("New");
  await tap("pick-tin-heron");
  await tap("Back");
  expect(screen.getAllByTestId(/^rivalry-with-/)).toHaveLength(1);
});

test("the scoreline is shared as text, and deleting asks first", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await launch(RIVALRY, rivals());
  await tap("Share the scoreline");
  expect(share.mock.calls[0][0].message).toMatch(
    /^Moss Otter 1–1 Tin Heron\nAhead in 1 of 24 skills. Bosses 0–1/,
  );

  await tap("Delete rivalry");
  await tap("Cancel");
  await tap("Delete rivalry");
  await tap("answer-yes");
  await restart("/rivalries");
  expect(screen.getByText("No rivalries yet")).toBeOnTheScreen();
});

test("there is no score against a player who has not been read", async () => {
  await launch(
    RIVALRY,
    rivals([savedPlayer("Moss Otter", otter()), { name: "Tin Heron", history: [] }]),
  );
  expect(screen.getByTestId("rivalry-summary")).toHaveTextContent(
    "Waiting for both players' stats",
  );
  expect(screen.getByText("Not found on hiscores")).toBeOnTheScreen();
  expect(rowKeys()).toEqual([]);
});
