import { DAY_MS, MINUTE_MS } from "@rivalry/core/time";
import { idOf } from "@rivalry/testing/savedData";
import { buildStats } from "@rivalry/testing/stats";
import { act } from "expo-router/testing-library";
import { Share } from "react-native";

import { palette } from "@/constants/theme";
import { setAsMe } from "@/data/players/addPlayer";
import { useTracker } from "@/data/store";
import { syncPlayers } from "@/data/sync/syncPlayers";

import {
  addPlayer,
  background,
  foreground,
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
import { HERON, RIVALRY, otter, rivals, rowKeys, showRows } from "../support/rivalry";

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
  await showRows();
  expect(screen.getByTestId("rivalry-row-magic")).toHaveTextContent(/Level/);
  expect(screen.getByTestId("rivalry-bosses")).toHaveTextContent("22 tied · Bosses 0–1");
  expect(screen.getByTestId("filter-losing")).toHaveAccessibleName("Losing, 1");
  await tap("filter-winning");
  expect(rowKeys()).toEqual(["attack"]);
  await tap("filter-losing");
  expect(rowKeys()).toEqual(["cooking"]);
  expect(screen.getByTestId("rivalry-row-cooking")).toHaveAccessibleName(/behind by 465,569 XP/);
  await tap("rows-bosses");
  expect(rowKeys()).toEqual(["zulrah"]);
  expect(screen.getByTestId("rivalry-row-zulrah")).toHaveTextContent("—Zulrah1212");

  await restart("/rivalries");
  expect(screen.getByText("Ahead in 1 of 24")).toBeOnTheScreen();
});

test("rows can be ordered by the biggest gap", async () => {
  await launch(RIVALRY, rivals());
  await tap("row-order");
  await tap("row-order");
  await showRows();
  expect(rowKeys().slice(0, 2)).toEqual(["attack", "cooking"]);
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
  expect(screen.getByLabelText("Next: take Cooking with 465,570")).toBeOnTheScreen();
  await tap("filter-losing");
  expect(screen.getByTestId("rivalry-row-cooking")).toHaveTextContent(/465,569You closed 200K/);
  await tap("rivalry-row-cooking");
  expect(screen.getByText("465,570 XP to take the lead")).toBeOnTheScreen();
  expect(screen.getByText("You closed 200,000")).toBeOnTheScreen();
  await tap("race-this-skill");
  expect(screen).toHaveSearchParams({ rivalry: idOf("Moss Otter", "Tin Heron"), skill: "cooking" });
});

test("it syncs while open, keeps its filter, and marks a new lead until the next visit", async () => {
  await launch(RIVALRY, rivals());
  await tap("filter-winning");
  world.hiscores.set("Moss Otter", otter(14_000_000));
  await settle(3 * MINUTE_MS);
  await showRows();
  expect(rowKeys()).toEqual(["attack", "cooking"]);
  expect(screen.getByTestId("rivalry-row-cooking")).toHaveTextContent(/You just took the lead/);

  await restart(RIVALRY);
  await tap("filter-winning");
  await showRows();
  expect(screen.getByTestId("rivalry-row-cooking")).not.toHaveTextContent(/just took/);
  expect(screen.queryByTestId("since-last-look")).toBeNull();
});

test("it tells what each has gained since I last looked, and who took which lead", async () => {
  await launch(RIVALRY, rivals());
  await restart("/");
  skip(DAY_MS);
  world.hiscores.set("Moss Otter", otter(13_534_431)).set(
    "Tin Heron",
    buildStats({
      xp: { attack: 2_010_421, cooking: 13_500_000, magic: 5_000 },
      kills: { Zulrah: 12 },
    }),
  );
  await restart("/");
  await restart(RIVALRY);
  expect(screen.getByTestId("since-last-look")).toHaveAccessibleName(
    "Since yesterday: +500,000 against +800,000. You took Cooking. Tin Heron took Attack",
  );
  expect(screen.getByText("Tin Heron just took the lead")).toHaveStyle({ color: palette.trail });
  expect(screen.getAllByTestId("flip-mark", { hidden: true })).toHaveLength(2);
});

test("a lead that is lost while the app is in the background is news on the next look", async () => {
  await launch(RIVALRY, rivals());
  await background();
  skip(DAY_MS);
  world.hiscores.set("Moss Otter", otter(13_534_431));
  await act(async () => void syncPlayers([idOf("Moss Otter"), idOf("Tin Heron")]));
  await settle(MINUTE_MS);
  expect(useTracker.getState().players.get(idOf("Moss Otter")).snapshotCount).toBe(2);
  await restart(RIVALRY);
  await foreground();
  expect(screen.getByTestId("since-last-look")).toHaveTextContent(/You took Cooking/);

  await foreground();
  expect(screen.queryByTestId("since-last-look")).toBeNull();
});

test("correcting a rival who was the wrong person takes no lead and gains nothing", async () => {
  await launch(RIVALRY, rivals());
  world.hiscores.set("Zinc Heron", buildStats({ baseLevel: 99 }));
  await tap("menu");
  await tap("edit-name");
  await submitName("rename", "Zinc Heron");
  await tap("doubt-wrong-person");
  await tap("answer-yes");
  expect(screen.getByTestId("rivalry-summary")).toHaveTextContent("Ahead in 0 of 24");
  expect(screen.queryByTestId("since-last-look")).toBeNull();
  await restart(RIVALRY);
  expect(screen.queryByTestId("since-last-look")).toBeNull();
});

test("two others who lead as many skills each are said to", async () => {
  await launch("/rivalries", { ...rivals(), me: undefined });
  expect(screen.getByText("Each leads in 1 of 24")).toBeOnTheScreen();
});

test("a rivalry is shown from my side whoever made it, and names its leader if I am neither", async () => {
  const heron = (attack) => buildStats({ xp: { attack, cooking: 13_500_000, magic: 6_000 } });
  await launch(
    RIVALRY,
    rivals([
      savedPlayer("Moss Otter", otter()),
      savedPlayer("Tin Heron", heron(1_210_421)),
      savedPlayer("Reed Pike", buildStats()),
    ]),
  );
  const setMe = (name) => act(() => setAsMe(idOf(name)));
  await setMe("Tin Heron");
  await restart("/rivalries");
  await tap("rivalry-with-moss-otter");
  expect(screen.getByTestId("rivalry-summary")).toHaveTextContent("Ahead in 2 of 24");
  expect(screen.getByTestId("rivalry-row-attack")).toHaveAccessibleName(
    /^Attack: behind by 775,647 XP; Tin Heron/,
  );
  expect(screen.queryByTestId("since-last-look")).toBeNull();

  await setMe("Reed Pike");
  world.hiscores.set("Tin Heron", heron(2_000_000));
  await settle(3 * MINUTE_MS);
  expect(screen.getByTestId("rivalry-summary")).toHaveTextContent("Tin Heron leads in 3 of 24");
  expect(screen.getByText("Tin Heron took Attack")).toHaveStyle({ color: palette.rival });
  for (const name of screen.getAllByText(/^(Moss Otter|Tin Heron)$/))
    expect(name).not.toHaveStyle({ color: palette.gold });
  expect([...useTracker.getState().rivalries.values()]).toMatchObject([
    { meId: idOf("Moss Otter") },
  ]);

  await restart("/feed");
  await tap("Everyone");
  expect(screen.queryAllByText(/Moss Otter/)).not.toEqual([]);
  await tap("Mine");
  expect(screen.queryAllByText(/Moss Otter/)).toEqual([]);
});

test("a score that rests on hidden skills says so", async () => {
  const shy = buildStats({ hidden: ["mining", "hunter"] });
  await launch(
    "/rivalries",
    rivals([savedPlayer("Moss Otter", otter()), savedPlayer("Tin Heron", shy)]),
  );
  expect(screen.getByText("Approximate: 2 skills are hidden")).toBeOnTheScreen();
  await tap("rivalry-with-tin-heron");
  expect(screen.getByTestId("rivalry-hero")).toHaveTextContent(/Approximate: 2 skills are hidden/);
});

test("old figures say why on the list and the detail, and a lost name can be edited from both", async () => {
  await launch("/rivalries", rivals());
  skip(2 * DAY_MS);
  world.isOffline = true;
  await restart("/rivalries");
  expect(screen.getByTestId("stale-note")).toHaveTextContent("Offline. Last synced 2 days ago");

  world.hiscores.remove("Tin Heron");
  world.isOffline = false;
  for (const path of ["/rivalries", RIVALRY]) {
    await restart(path);
    expect(
      await screen.findByText("Tin Heron: Not found on hiscores. Last synced 2 days ago"),
    ).toBeOnTheScreen();
    await tap("Edit name");
  }
  world.hiscores.set("Zinc Heron", HERON);
  await submitName("rename", "Zinc Heron");
  expect(screen.queryByTestId("stale-note")).toBeNull();
  await tap(/^Zinc Heron, Total/);
  expect(screen).toHavePathname(`/player/${idOf("Tin Heron")}`);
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
  await tap("share-text");
  await tap("Close");
  expect(share.mock.calls[0][0].message).toMatch(
    /^Moss Otter 1–1 Tin Heron\nAhead in 1 of 24 skills. Bosses 0–1/,
  );

  await tap("menu");
  await tap("Delete rivalry");
  await tap("Cancel");
  await tap("menu");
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
