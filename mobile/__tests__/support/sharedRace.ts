import { MINUTE_MS } from "@rivalry/core/time";

import {
  fisher,
  passTime,
  pull,
  restart,
  screen,
  stored,
  storedEvents,
  submitName,
  tap,
  type,
  world,
} from "./server";

export const TERMS = { skillKey: "fishing", targetXp: 10_000, durationDays: 1 };

export const race = () => [...stored().races.values()][0];
export const rivalryId = () => [...stored().rivalries.keys()][0];
export const racesOf = async (friend) => (await friend.call("GET /races")).items;
export const results = async () =>
  (await storedEvents()).filter(({ type }) => type === "raceResult");
export const expectStatus = (pattern) =>
  expect(screen.getByTestId("race-status")).toHaveTextContent(pattern);

export async function fillInRace(target = "10,000") {
  await restart(`/race/new?rivalry=${rivalryId()}&skill=fishing`);
  await type("race-target-input", target);
  await type("race-days-input", "1");
}

/** Leaves the phone on the race's screen. */
export async function startRace(target = undefined) {
  await fillInRace(target);
  await tap("race-submit");
}

export async function play(name, gain) {
  world.hiscores.set(name, fisher(gain));
  await passTime(2 * MINUTE_MS);
  await pull();
}

export async function editName(playerId, name) {
  await restart(`/player/${playerId}`);
  await tap("menu");
  await tap("edit-name");
  await submitName("rename", name);
}
