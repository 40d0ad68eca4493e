import AsyncStorage from "@react-native-async-storage/async-storage";
import { slugOf } from "@rivalry/core/game";
import { HiscoresStandIn } from "@rivalry/testing/hiscores";
import { savedEntries } from "@rivalry/testing/savedData";
import { act, configure, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { RefreshControl } from "react-native";

import { closeTracker } from "@/data/open";
import { useTracker } from "@/data/store";

import { settle, skip } from "./clock";
import { setAppState } from "./phone";
import { world } from "./world";

export { screen, settle, skip, world };

const PATIENCE_MS = 5_000;
const GLANCE_MS = 100;

configure({ asyncUtilTimeout: PATIENCE_MS });

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2027-01-06T12:00:00Z") });
  Object.assign(world, { hiscores: new HiscoresStandIn(), isOffline: false });
  closeTracker("loading");
  await AsyncStorage.clear();
});

/** Opens the app at a route, on a fresh install or on the given saved data. Timers are fake. */
export async function launch(path = "/", saved = undefined) {
  if (saved) await AsyncStorage.multiSet(savedEntries(saved, world.hiscores));
  renderRouter("./app", { initialUrl: path });
  await settleUntil(() => expect(useTracker.getState().status).not.toBe("loading"));
  await settle();
}

export async function restart(path = "/") {
  screen.unmount();
  closeTracker("loading");
  await launch(path);
}

/** Unlike `waitFor`, it lets no time pass while the server is working on a call. */
async function settleUntil(find) {
  for (let waitedMs = 0; ; waitedMs += GLANCE_MS) {
    try {
      return find();
    } catch (error) {
      if (waitedMs >= PATIENCE_MS) throw error;
    }
    await settle(GLANCE_MS);
  }
}

/** The user leaves the app, which stays in memory. */
export async function background() {
  await act(async () => setAppState("background"));
}

/** The user comes back to the app. */
export async function foreground() {
  await background();
  await act(async () => setAppState("active"));
  await settle();
}

/** Presses the element with this test id or, failing that, the last one with this label. */
export async function tap(idOrLabel) {
  const target = await settleUntil(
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
