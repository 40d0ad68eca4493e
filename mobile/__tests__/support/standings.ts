import { DAY_MS } from "@rivalry/core/time";
import { idOf } from "@rivalry/testing/savedData";
import { buildStats } from "@rivalry/testing/stats";
import { File } from "expo-file-system";
import { Share } from "react-native";

import { screen, tap } from "./app";
import { phone } from "./phone";

export const CLAN = `/clan/${idOf("clan", "Bog Lanterns")}`;

export const clanOf = (players, more = {}) => ({
  players,
  clans: [{ name: "Bog Lanterns", members: players.map(({ name }) => name) }],
  ...more,
});

/** Each reading is its age in days, its Fishing XP, and the age at which it was last confirmed. */
export const fisher = (name, ...readings) => ({
  name,
  history: readings.map(([daysAgo, fishing, heldUntil = daysAgo]) => ({
    stats: buildStats({ xp: { fishing } }),
    takenAt: Math.round(Date.now() - daysAgo * DAY_MS),
    confirmedAt: Math.round(Date.now() - heldUntil * DAY_MS),
  })),
});

/** What a screen reader says of the podium's cards and the rows, in order. */
export const standings = () =>
  screen.queryAllByTestId(/^standing-/).map((row) => row.props.accessibilityLabel);

export async function chooseMetric(key) {
  await tap("metric-picker");
  await tap(`metric-${key}`);
}

export async function choosePeriod(period) {
  await tap("period-picker");
  await tap(`period-${period}`);
}

export async function sharedText() {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await tap("share-button");
  await tap("share-text");
  await tap("Close");
  return share.mock.calls.at(-1)[0].message;
}

export async function sharedCsv() {
  for (const target of ["share-button", "share-csv", "Close"]) await tap(target);
  return (await new File(phone.sharedUris.at(-1)).text()).split("\r\n");
}
