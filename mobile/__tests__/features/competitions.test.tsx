import { DAY_MS, HOUR_MS, MINUTE_MS } from "@rivalry/core/time";
import { inventNames } from "@rivalry/testing/histories";
import { buildStats } from "@rivalry/testing/stats";

import { dayAndTime } from "@/locales/format";

import {
  launch,
  pull,
  restart,
  savedPlayer,
  screen,
  settle,
  skip,
  tap,
  type,
  world,
} from "../support/app";
import { phone } from "../support/phone";
import { CLAN, sharedCsv, sharedText, standings } from "../support/standings";

const NAMES = inventNames(5);
const [OTTER, HERON, PIKE] = NAMES;
const statsWith = (xp, kills = { Zulrah: 0, Vorkath: 0 }) =>
  buildStats({ baseLevel: 50, xp: { mining: 200_000 + xp }, kills });

const status = () => screen.getByTestId("competition-status");

async function openForm(...metrics) {
  await launch(CLAN, {
    players: NAMES.map((name) => savedPlayer(name, statsWith(0))),
    clans: [{ name: "Bog Lanterns", members: NAMES }],
  });
  skip(2 * MINUTE_MS);
  for (const target of ["menu", "new-competition", "metric-picker", ...metrics]) await tap(target);
}

async function startMiningWeek() {
  await openForm("metric-mining");
  await tap("competition-submit");
  skip(6 * DAY_MS);
  world.hiscores.set(OTTER, statsWith(1_000)).set(HERON, statsWith(2_000));
  await pull();
}

test("a week runs from its opening to its closing sync, and its result is kept and announced", async () => {
  await startMiningWeek();
  expect(phone.reminders).toMatchObject([{ content: { title: "Mining week has ended" } }]);
  expect(standings()).toEqual([
    "1st, gold medal, Tin Heron, +2,000 XP",
    "2nd, silver medal, Moss Otter, +1,000 XP",
  ]);
  await tap("Back");
  await tap("Mining week: 23 h left, Tin Heron leads");

  world.hiscores.set(PIKE, statsWith(1_345_054));
  skip(DAY_MS);
  await settle(2_000);
  expect(status()).toHaveTextContent(/Reed Pike wonWith \+1,345,054 XP/);
  expect(phone.reminders).toEqual([]);

  world.hiscores.set(PIKE, statsWith(2_000_000));
  skip(2 * DAY_MS);
  await restart("/feed");
  await tap("feed-everyone");
  await tap(/Reed Pike won Mining week/);
  expect(standings()[0]).toBe("1st, gold medal, Reed Pike, +1,345,054 XP");
  await restart(CLAN);
  await tap("menu");
  await tap("Competitions");
  expect(screen.getByText(/Reed Pike won · 13 Jan/)).toBeOnTheScreen();
});

test("a result is shared with its exact gains and real times, as text and as a file", async () => {
  await startMiningWeek();
  world.hiscores.set(PIKE, statsWith(1_345_054));
  skip(DAY_MS);
  await settle(2_000);
  expect((await sharedText()).split("\n").slice(1, 7)).toEqual([
    "Mining week",
    "Mining · 6 Jan, 12:02 – 13 Jan, 12:02",
    "Reed Pike won",
    "3 of 5 gained",
    "",
    "1. Reed Pike    +1,345,054 🥇",
  ]);
  expect((await sharedCsv()).slice(0, 2)).toEqual([
    "Place,Name,Mining XP gained,From,To",
    "1,Reed Pike,1345054,2027-01-06 12:02,2027-01-13 12:02",
  ]);
});

test("the form keeps what was typed until its competition starts", async () => {
  await openForm("metric-mining");
  await type("competition-name-input", "Rock week");
  for (const target of ["Back", "menu", "new-competition", "competition-submit"]) await tap(target);
  expect(screen.getByRole("heading", { name: "Rock week" })).toBeOnTheScreen();
  expect(status()).toHaveTextContent(/^Mining/);
  for (const target of ["Back", "menu", "new-competition"]) await tap(target);
  expect(screen.getByTestId("competition-name-input")).toHaveDisplayValue("");
});

test.each([
  ["competition-use-last-sync", HERON, 0],
  ["competition-read-now", PIKE, DAY_MS + 30 * HOUR_MS],
])(
  "opened 30 hours late, %s gives the win to %s and shows the real time",
  async (choice, winner, afterMs) => {
    await startMiningWeek();
    const closedAt = Date.now() + afterMs;
    world.hiscores.set(PIKE, statsWith(9_000));
    skip(DAY_MS + 30 * HOUR_MS);
    await restart(phone.reminders[0].content.data.path);
    expect(status()).toHaveTextContent(/Time is up/);
    await tap(choice);
    expect(status()).toHaveTextContent(
      new RegExp(`${winner} won.* – ${dayAndTime(closedAt)}The planned end was 13 Jan`),
    );
  },
);

test("a closing sync that is stuck on a member can finish without them, and marks them", async () => {
  await startMiningWeek();
  world.hiscores.fail(HERON, { status: 500 });
  skip(DAY_MS);
  await settle(2_000);
  expect(status()).toHaveTextContent(/Closing sync/);
  await tap("Finish without 1 unread member");
  expect(standings()[0]).toMatch(/Tin Heron, \+2,000 XP.*Until 12 Jan/);
});

test("the form takes several bosses and a time, refuses a bad end, and it can be ended early", async () => {
  await openForm("metric-zulrah", "metric-vorkath", "metric-done");
  await type("competition-days-input", "0");
  await tap("competition-submit");
  expect(screen.getByText("The end must be at least an hour away.")).toBeOnTheScreen();
  await type("competition-days-input", "3");
  await type("competition-time-input", "25:00");
  await tap("competition-submit");
  expect(screen.getByText(/Enter a time such as/)).toBeOnTheScreen();
  await type("competition-time-input", "8:30 PM");
  await tap("competition-submit");
  expect(status()).toHaveTextContent(/Zulrah, Vorkath.*9 Jan, 20:30/);

  skip(HOUR_MS);
  world.hiscores.set(OTTER, statsWith(0, { Zulrah: 7, Vorkath: 5 }));
  for (const target of ["menu", "End now", "answer-yes"]) await tap(target);
  expect(status()).toHaveTextContent(/Moss Otter won/);
  expect(standings()).toEqual(["1st, gold medal, Moss Otter, +12 kills"]);
});
