import AsyncStorage from "@react-native-async-storage/async-storage";
import { slugOf } from "@rivalry/core/game";
import { HiscoresStandIn } from "@rivalry/testing/hiscores";
import { savedEntries } from "@rivalry/testing/savedData";
import {
  act,
  configure,
  fireEvent,
  renderRouter,
  screen,
  waitFor,
} from "expo-router/testing-library";
import { RefreshControl } from "react-native";

import { closeTracker } from "@/data/open";
import { useTracker } from "@/data/store";

import { world } from "./world";

export { screen, world };

configure({ asyncUtilTimeout: 5_000 });

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2027-01-06T12:00:00Z") });
  Object.assign(world, { hiscores: new HiscoresStandIn(), isOffline: false });
  closeTracker("loading");
  await AsyncStorage.clear();
});

/** Opens the app at a route, on a fresh install or on the given saved data. Timers are fake. */
export async function launch(path = "/", saved = undefined) {
  if (saved) await AsyncStorage.multiSet(savedEntries(saved, world.hiscores));
  const now = Date.now();
  renderRouter("./app", { initialUrl: path });
  jest.setSystemTime(now);
  await waitFor(() => expect(useTracker.getState().status).not.toBe("loading"));
  await settle();
}

export async function restart(path = "/") {
  screen.unmount();
  closeTracker("loading");
  await launch(path);
}

/** Lets this much time pass, with its timers. */
export function settle(ms = 300) {
  return act(async () => {
    await jest.advanceTimersByTimeAsync(ms);
  });
}

/** Moves the clock without running the timers in between, as when the phone sleeps. */
export function skip(ms) {
  jest.setSystemTime(Date.now() + ms);
}

/** Presses the element with this test id or, failing that, the last one with this label. */
export async function tap(idOrLabel) {
  const target = await waitFor(
    () =>
      (typeof idOrLabel === "string" && screen.queryByTestId(idOrLabel)) ||
      screen.getAllByLabelText(idOrLabel).at(-1),
  );
  // Not through the press handler's promise, which may wait for an answer to a question.
  await act(async () => void fireEvent.press(target));
  await settle();
}

export async function type(testId, text) {
  fireEvent.changeText(await screen.findByTestId(testId), text);
  await settle();
}

/** Pull-to-refresh on the screen in front. */
export async function pull() {
  await act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
  await settle();
}

export async function submitName(form, name) {
  await type(`${form}-input`, name);
  await tap(`${form}-submit`);
}

export async function addPlayer(name, stats) {
  world.hiscores.set(name, stats);
  await submitName("add-player", name);
  await screen.findByTestId(`player-${slugOf(name)}`);
}

/** A saved player with one snapshot, taken just now. */
export function savedPlayer(name, stats, more = {}) {
  return { name, history: [{ stats, takenAt: Date.now() }], ...more };
}
