import { DAY_MS } from "@rivalry/core/time";
import { buildStats } from "@rivalry/testing/stats";

import { launch, restart, savedPlayer, screen, skip, tap, world } from "../support/app";

const me = (recipe) => ({
  me: "Moss Otter",
  players: [savedPlayer("Moss Otter", buildStats(recipe))],
});

test("a skill's page has my progress, methods by band and the whole XP table", async () => {
  await launch("/", me({ xp: { fishing: 700_000 } }));
  await tap("Skilling Guide");
  await tap("guide-fishing");
  expect(screen.getByText("37,627 XP to level 70")).toBeOnTheScreen();
  expect(screen.getByText("Unlocked at 50–69")).toBeOnTheScreen();
  expect(
    screen.getByLabelText("Level 62, Monkfish, About 36,000 to 42,000 XP/h, You can do this now"),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Level 82, Minnows, .*13 levels to go$/)).toBeOnTheScreen();
  expect(await screen.findByLabelText("Level 99: 13,034,431 XP")).toBeOnTheScreen();
  expect(screen.getByLabelText("Level 69, your level: 668,051 XP")).toBeOnTheScreen();
});

test("an old level says its age", async () => {
  await launch("/guide/attack", me({ levels: { attack: 93 } }));
  expect(screen.queryByTestId("stale-note")).toBeNull();
  world.isOffline = true;
  skip(3 * DAY_MS);
  await restart("/guide/attack");
  expect(screen.getByTestId("stale-note")).toHaveTextContent(/Last synced 3 days ago/);
});

test("at 93 the methods start from the top band, and the starter quest comes last", async () => {
  await launch("/guide/attack", me({ levels: { attack: 93 } }));
  const bands = screen.getAllByText(/^Unlocked at/).map((band) => band.props.children);
  expect(bands).toEqual(
    ["70–99", "50–69", "30–49", "1–29"].map((levels) => `Unlocked at ${levels}`),
  );
});

test("a hidden skill marks no method as open or locked", async () => {
  await launch("/guide/mining", me({ hidden: ["mining"] }));
  expect(screen.getByLabelText("Level 15, Iron ore")).toBeOnTheScreen();
  expect(screen.queryByText("For you now")).toBeNull();
});

test.each([
  ["runs on to 200M at 99", { xp: { mining: 150_000_000 } }, "50,000,000 XP to 200M"],
  [
    "is not made up for a hidden skill",
    { hidden: ["mining"] },
    /do not show Moss Otter's Mining level/,
  ],
])("progress %s", async (_, recipe, text) => {
  await launch("/guide/mining", me(recipe));
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test("with no account, the guide leads to adding one", async () => {
  await launch("/guide/sailing");
  expect(screen.getByText("The Gwenith Glide")).toBeOnTheScreen();
  await tap("Add your account");
  expect(screen.getByText("Add your account to begin")).toBeOnTheScreen();
});

test("an unknown skill gives a way back", async () => {
  await launch("/guide/constructor");
  expect(screen.getByLabelText("Go to Home")).toBeOnTheScreen();
});
