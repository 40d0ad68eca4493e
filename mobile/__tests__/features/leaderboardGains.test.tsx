import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { DAY_MS } from "@rivalry/core/time";
import { inventNames } from "@rivalry/testing/histories";
import { idOf } from "@rivalry/testing/savedData";
import { buildStats } from "@rivalry/testing/stats";
import { act } from "expo-router/testing-library";
import { Platform } from "react-native";

import { launch, screen, tap, world } from "../support/app";
import { phone } from "../support/phone";
import {
  CLAN,
  chooseMetric,
  choosePeriod,
  clanOf,
  fisher,
  sharedCsv,
  sharedText,
  standings,
} from "../support/standings";

const steady = () =>
  fisher("Steady", ...Array.from({ length: 61 }, (_, day) => [60 - day, 1e6 + 10_000 * day]));
const week = () => [
  steady(),
  fisher("Burst", [60, 1_400_000, 4], [3, 1_800_000, 0]),
  fisher("007", [60, 5_000, 0]),
  fisher("Unwatched", [26, 1_000_000], [0, 3_600_000]),
];

async function pickDay(testID, date) {
  const open = jest.spyOn(DateTimePickerAndroid, "open").mockImplementation(() => undefined);
  if (Platform.OS === "android") await tap(testID);
  const picker =
    open.mock.calls.at(-1)?.[0] ??
    screen.UNSAFE_getAllByType(DateTimePicker).find(({ props }) => props.testID === testID).props;
  await act(async () => picker.onValueChange({}, date));
}

test("a period keeps the metric, folds away those who gained nothing, and says who is not counted", async () => {
  await launch(CLAN, clanOf(week()));
  await chooseMetric("fishing");
  await choosePeriod("7d");
  expect(standings()).toEqual([
    "1st, gold medal, Burst, Fishing XP gained +400,000, up one place",
    "2nd, silver medal, Steady, Fishing XP gained +70,000, down one place",
    "Unwatched, no place, Since 11 Dec: +2.60M",
  ]);
  expect(screen.getByTestId("gains-total")).toHaveTextContent("+470,000 XP together");
  expect(screen.getByText("30 Dec – 6 Jan · 3 of 4 counted")).toBeOnTheScreen();
  await tap("No gain, 1");
  expect(standings()).toContain("3rd, 007, Fishing XP gained +0");

  await choosePeriod("30d");
  expect(standings()[0]).toBe(
    "1st, gold medal, Unwatched, Fishing XP gained +2,600,000, 11 Dec – 6 Jan",
  );
});

test("a boss's gains are its kills", async () => {
  const slayer = (name, before, after) => ({
    name,
    history: [before, after].map((Zulrah, i) => ({
      stats: buildStats({ kills: { Zulrah } }),
      takenAt: Date.now() - (1 - i) * 7 * DAY_MS,
    })),
  });
  await launch(
    CLAN,
    clanOf([slayer("Veteran", 900, 903), slayer("Keen", 10, 52), slayer("Skiller", -1, -1)]),
  );
  await chooseMetric("zulrah");
  await choosePeriod("7d");
  expect(standings()).toEqual([
    "1st, gold medal, Keen, Zulrah kills gained +42",
    "2nd, silver medal, Veteran, Zulrah kills gained +3",
  ]);
  expect(screen.getByLabelText("Not on the hiscores for this, 1")).toBeOnTheScreen();
});

test("the clan's week counts who played, and opens a chart with the top gainers", async () => {
  await launch(CLAN, clanOf(week()));
  expect(screen.getByTestId("clan-week")).toHaveTextContent(
    /\+3 levels · \+470K XPThis week · 2 of 3 played/,
  );
  await tap("clan-week");
  expect(screen.getByTestId("clan-gain")).toHaveTextContent(/^\+470,000 XP/);
  expect(screen.getByTestId("clan-top")).toHaveTextContent(/Burst400,000Steady70,000/);
  await tap("range-30d");
  expect(screen.getByTestId("clan-gain")).toHaveTextContent(/^\+3,300,000 XP/);
});

test("90 minutes are never called 7 days, and the older reading is offered", async () => {
  await launch(
    CLAN,
    clanOf([fisher("Away", [12, 1_000_000], [1.5 / 24, 1_900_000], [0, 1_900_500])]),
  );
  await tap("sort-xp");
  await choosePeriod("7d");
  expect(standings()).toEqual(["1st, gold medal, Away, XP gained +500"]);
  expect(screen.queryByText(/7 days|week/)).toBeNull();
  const text = await sharedText();
  expect(text).toContain("Since 25 Dec: +900,500 XP together");
  expect(text).not.toContain("7 days");

  await tap("Since 25 Dec");
  expect(standings()).toEqual(["1st, gold medal, Away, XP gained +900,500"]);
  expect(screen.getByText("25 Dec – 6 Jan")).toBeOnTheScreen();
  expect(screen.getByTestId("period-picker")).toHaveTextContent("Since 25 Dec");
});

test("two dates rank the gains between them, and must be in order", async () => {
  await launch(CLAN, clanOf(week().slice(0, 2)));
  await tap("sort-xp");
  await choosePeriod("dates");
  await pickDay("dates-to", new Date(2026, 11, 10));
  await tap("dates-submit");
  expect(screen.getByText("The first day is after the last.")).toBeOnTheScreen();
  await pickDay("dates-from", new Date(2026, 11, 1));
  await tap("dates-submit");
  expect(standings()).toEqual(["1st, gold medal, Steady, XP gained +100,000"]);
});

describe("sharing", () => {
  test("the text has its dates and count, and no row of +0; the file has everyone", async () => {
    await launch(CLAN, clanOf(week()));
    await tap("sort-xp");
    await choosePeriod("7d");
    expect((await sharedText()).split("\n").slice(1, -1)).toEqual([
      "Bog Lanterns",
      "XP gained · 7 days · 30 Dec – 6 Jan",
      "+470,000 XP together · 3 of 4 counted",
      "",
      "1. Burst        +400,000 🥇",
      "2. Steady        +70,000 🥈",
    ]);

    const lines = await sharedCsv();
    expect(phone.sharedUris).toEqual([expect.stringMatching(/bog-lanterns-standings\.csv$/)]);
    expect(lines.map((line) => line.split(",").slice(0, 3).join())).toEqual([
      "Place,Name,XP gained",
      "1,Burst,400000",
      "2,Steady,70000",
      "3,'007,0",
      ",Unwatched,",
    ]);
  });

  test("the text fits one Discord message, keeps its underscores and mentions no one", async () => {
    world.isOffline = true;
    const names = ["_x_Rook_x_", ...inventNames(99)];
    await launch(`/clan/${idOf("clan", "```@everyone")}`, {
      players: names.map((name, i) => fisher(name, [0, 14e6 - 100_000 * i])),
      clans: [{ name: "```@everyone", members: names }],
    });
    const text = await sharedText();
    expect(text.length).toBeLessThanOrEqual(2_000);
    expect(text).toMatch(/^```\n[^`]* {2}1\. _x_Rook_x_ +131 🥇\n[^`]*and \d+ more\n```$/u);
    expect(text).not.toContain("@everyone");
  });
});
