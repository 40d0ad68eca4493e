import { DAY_MS } from "@rivalry/core/time";
import { idOf } from "@rivalry/testing/savedData";
import { buildStats } from "@rivalry/testing/stats";

import { screen, tap } from "./app";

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
