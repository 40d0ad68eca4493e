import { idOf } from "@rivalry/testing/savedData";

import { launch, screen, tap } from "../support/app";
import { busy, dailyPlayer } from "../support/daily";

const PAGE = `/player/${idOf("Moss Otter")}`;
const open = (days) => launch(PAGE, { players: [dailyPlayer("Moss Otter", days, busy)] });

test("each row has this week's gain, zeros stay silent, and this week's bosses come first", async () => {
  await open(20);
  expect(await screen.findByTestId("activity-clue-scrolls-all-")).toHaveTextContent(/\+7/);
  expect(screen.getByTestId("skill-thieving")).toHaveTextContent(/\+700K/);
  expect(screen.getByLabelText(/^Thieving, .*\+700,000, 30 Dec – 6 Jan$/)).toBeOnTheScreen();
  expect(screen.getByTestId("skill-magic")).not.toHaveTextContent(/\+/);
  const [first, second] = screen.getAllByTestId(/^boss-/);
  expect(first).toHaveTextContent(/^Zulrah \+35/);
  expect(second).toHaveTextContent(/^Kraken[^+]*900$/);
  expect(screen.getAllByText("Gains this week")).toHaveLength(3);
});

test("a boss that was killed earlier in the month comes after this week's, with its own dates", async () => {
  const story = (day) => ({
    kills: { Kraken: 900, Vorkath: day < 30 ? 10 : 149, Zulrah: 10 + day },
  });
  await launch(PAGE, { players: [dailyPlayer("Moss Otter", 50, story)] });
  await screen.findByText("+139 since 7 Dec");
  const ids = screen.getAllByTestId(/^boss-/).map((row) => row.props.testID);
  expect(ids.slice(0, 3)).toEqual(["boss-zulrah", "boss-vorkath", "boss-kraken"]);
});

test("gains of two days are not called a week's", async () => {
  await open(3);
  expect(screen.getAllByText("Gains 4 Jan – 6 Jan")[0]).toBeOnTheScreen();
  expect(screen.queryByText(/this week/)).toBeNull();
});

test.each([
  ["skill-thieving", /\+700,000/],
  ["boss-zulrah", /\+35/],
  ["activity-clue-scrolls-all-", /\+7/],
])("%s opens its chart, on the same gain", async (row, gain) => {
  await open(20);
  await screen.findByTestId(row);
  await tap(row);
  expect(screen.getByTestId("chart-gain")).toHaveTextContent(gain);
});
