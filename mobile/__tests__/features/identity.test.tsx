import { DAY_MS } from "@rivalry/core/time";
import { inventHistory } from "@rivalry/testing/histories";
import { idOf } from "@rivalry/testing/savedData";
import { buildStats } from "@rivalry/testing/stats";

import { useTracker } from "@/data/store";

import {
  foreground,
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

const OTTER_PAGE = `/player/${idOf("Moss Otter")}`;
const [NOVICE, MAXED] = [10, 99].map((baseLevel) => buildStats({ baseLevel }));
const QUESTION = "These stats may be someone else's";

const onlyOtter = (stats = NOVICE) => ({
  me: "Moss Otter",
  players: [savedPlayer("Moss Otter", stats)],
});
const tracked = () =>
  [...useTracker.getState().players.values()].map(({ name, snapshotCount }) => [
    name,
    snapshotCount,
  ]);

async function editName(name) {
  await tap("menu");
  await tap("edit-name");
  await submitName("rename", name);
}

describe("a held reading", () => {
  beforeEach(async () => {
    await launch(OTTER_PAGE, onlyOtter());
    world.hiscores.set("Moss Otter", MAXED);
    skip(DAY_MS);
    await pull();
  });

  test("is shown beside the saved stats until the user says that it is the same player", async () => {
    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
    expect(screen.getByLabelText("Total level: saved 240, new 2,376")).toBeOnTheScreen();
    expect(screen.getByLabelText("Total level: 240")).toBeOnTheScreen();
    await tap("doubt-same-player");
    expect(screen.getByLabelText("Total level: 2,376")).toBeOnTheScreen();
    expect(screen.queryByTestId("doubt-notice")).toBeNull();
  });

  test("goes once the player's new name is given", async () => {
    world.hiscores.set("Fen Shrew", buildStats({ baseLevel: 11 }));
    await tap("doubt-changed-name");
    await submitName("rename", "Fen Shrew");
    expect([tracked(), screen.queryByTestId("doubt-notice")]).toEqual([[["Fen Shrew", 2]], null]);
  });
});

test("a question that is left open closes when the hold ends by itself", async () => {
  await launch("/", { players: [savedPlayer("Tin Heron", NOVICE)] });
  world.hiscores.set("Tin Heron", MAXED);
  skip(DAY_MS);
  await pull();
  await tap("Review");
  expect(screen.getByTestId("doubt-wrong-person")).toBeOnTheScreen();

  world.hiscores.set("Tin Heron", NOVICE);
  skip(DAY_MS);
  await foreground();
  await settle(2_000);
  expect(screen.queryByText(QUESTION)).toBeNull();
  expect(screen.queryByTestId("rename-input")).toBeNull();
});

describe("Edit name", () => {
  test("asks before it takes a name with less XP", async () => {
    await launch(OTTER_PAGE, onlyOtter(buildStats({ xp: { attack: 3_000_000 } })));
    world.hiscores.set("Fen Shrew", buildStats({ xp: { attack: 1_000_000 } }));
    await editName("Fen Shrew");
    expect(screen.getByLabelText("Attack: saved 3,000,000, new 1,000,000")).toBeOnTheScreen();
    await tap("doubt-same-player");
    expect(tracked()).toEqual([["Fen Shrew", 2]]);
  });

  test("changes nothing where the question, or the sheet during the look-up, is closed", async () => {
    await launch(OTTER_PAGE, onlyOtter());
    world.hiscores.set("Moss Ottr", MAXED).set("Fen Shrew", NOVICE);
    await editName("Moss Ottr");
    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
    await tap("Close");

    world.hiscores.delayMs = () => 3_000;
    await editName("Fen Shrew");
    await tap("Close");
    await settle(5_000);
    expect([tracked(), world.hiscores.requests.length]).toEqual([[["Moss Otter", 1]], 2]);
  });

  test("starts a new history for the right person, after saying what that deletes", async () => {
    const history = inventHistory({
      seed: 1,
      count: 3,
      endAt: Date.now(),
      level: 10,
      xpPerDay: 900,
    });
    await launch(OTTER_PAGE, { players: [{ name: "Moss Otter", history }], events: "earned" });
    world.hiscores.set("Fen Shrew", MAXED);
    await editName("Fen Shrew");
    await tap("doubt-wrong-person");
    expect(screen.getByText(/deletes the 3 snapshots saved for Moss Otter/)).toBeOnTheScreen();
    await tap("answer-yes");
    expect(tracked()).toEqual([["Fen Shrew", 1]]);
    await restart("/feed");
    expect(screen.getByText("Events appear after your next sync")).toBeOnTheScreen();
  });

  test("merges with a tracked player, says what that removes, and counts them once in their clan", async () => {
    const history = inventHistory({ seed: 3, count: 32, endAt: Date.now() - DAY_MS / 2 });
    const names = ["Moss Otter", "Fen Shrew"];
    await launch(OTTER_PAGE, {
      players: [
        { name: names[0], history: history.slice(0, 30) },
        { name: names[1], history: history.slice(30) },
      ],
      rivalries: [names],
      clans: [{ name: "Bog Lanterns", members: names }],
    });
    await editName("fen_shrew");
    expect(screen.getByText(/also removes 1 rivalry,/)).toBeOnTheScreen();
    await tap("Merge");
    expect(screen.getByRole("heading", { name: "Fen Shrew" })).toBeOnTheScreen();
    expect(tracked()).toEqual([["Fen Shrew", 32]]);

    await restart(`/clan/${idOf("clan", "Bog Lanterns")}`);
    expect(screen.getAllByTestId(/^standing-/)).toHaveLength(1);
  });
});

test("closing New rivalry during the look-up adds nobody", async () => {
  await launch(OTTER_PAGE, onlyOtter());
  world.hiscores.set("Tin Heron", MAXED).delayMs = () => 3_000;
  await tap("start-rivalry");
  await submitName("new-rivalry", "Tin Heron");
  await tap("Close");
  await settle(5_000);
  expect([tracked().length, useTracker.getState().rivalries.size]).toEqual([1, 0]);
});
