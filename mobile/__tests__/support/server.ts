// The app against the real server, which runs in a child process. Import it in place of "./app".
import AsyncStorage from "@react-native-async-storage/async-storage";
import { API_TIMEOUT_MS } from "@rivalry/core/api";
import { DAY_MS } from "@rivalry/core/time";
import { spawnBackend } from "@rivalry/testing/spawnBackend";
import { buildStats } from "@rivalry/testing/stats";
import axios, { AxiosError, getAdapter } from "axios";
import Constants from "expo-constants";
import { act } from "expo-router/testing-library";
import { Share } from "react-native";

import { useTracker } from "@/data/store";

import * as app from "./app";
import { finishRealWork, holdClock } from "./clock";

export { axios };
export { storedEvents } from "@rivalry/testing/nodePhone";
export * from "./app";

jest.mock("axios", () => require("./nodeAxios").axios);
jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return {
    keychain,
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

export const { keychain } = jest.requireMock("expo-secure-store");
export const START_XP = 1_000_000;
export const fisher = (gain = 0) => buildStats({ baseLevel: 50, xp: { fishing: START_XP + gain } });
export const stored = () => useTracker.getState();

/** Set before the first test. */
export const server = {};
let backend;
let lastCall = Promise.resolve();
let lastTestEndedAt = 0;
let userCount = 0;

beforeAll(async () => {
  Constants.executionEnvironment = "bare";
  const hiscores = { get: (url) => app.world.hiscores.get(url) };
  backend = await spawnBackend({ hiscores, withProvider: true });
  Object.assign(server, backend, {
    request: (...args) => shareClock().then(() => backend.request(...args)),
    signIn: (email) => shareClock().then(() => backend.signIn(email)),
  });
  axios.defaults.adapter = sendInTurn;
});

afterAll(() => server.close());

beforeEach(async () => {
  process.env.EXPO_PUBLIC_API_URL = server.url;
  keychain.clear();
  jest.spyOn(Share, "share").mockClear().mockResolvedValue({ action: "sharedAction" });
  for (const name of ["Moss Otter", "Reed Pike", "Tin Heron"])
    app.world.hiscores.set(name, fisher());
  // A file's tests share the server, which remembers each name's XP for a month.
  while (Date.now() <= lastTestEndedAt + 40 * DAY_MS) app.skip(DAY_MS);
  await server.mend();
  await server.takeCalls();
});

afterEach(async () => {
  await finishRealWork();
  lastTestEndedAt = Date.now();
  delete process.env.EXPO_PUBLIC_API_URL;
});

/** The server reads the test's clock. A call takes a millisecond, so that no two share a moment. */
async function shareClock() {
  app.skip(1);
  await backend.setClock(Date.now());
  // Races that have fallen due are judged now, and not by the server's real timer.
  await backend.advanceClock(0);
}

/**
 * Sends the app's calls one at a time. The clock stands still until each is answered, or until a
 * fault with `delayMs` makes it wait. Its time-out runs on that clock too.
 */
function sendInTurn({ timeout, ...config }) {
  return new Promise((resolve, reject) => {
    if (timeout) setTimeout(reject, timeout, new AxiosError("Timed out", AxiosError.ECONNABORTED));
    lastCall = lastCall.then(async () => {
      const delayed = backend.nextDelay();
      await shareClock();
      await Promise.race([getAdapter("http")(config).then(resolve, reject), delayed]);
    });
    holdClock(lastCall);
  });
}

/** Changes stored data as another screen would. */
export async function change(work) {
  await act(work);
  await app.settle();
}

/** Lets calls that the server is sitting on run into their time-out. */
export const timeOutCalls = () => app.settle(API_TIMEOUT_MS);

/** The keychain stays, as it does on iOS. */
export async function reinstall(path) {
  await AsyncStorage.clear();
  await app.restart(path);
}

/** Moves the phone's clock and the server's on together. */
export async function passTime(ms) {
  app.skip(ms);
}

/** The phone sleeps for this long, while the server goes on reading its races. */
export async function stayAway(ms) {
  await shareClock();
  await backend.runFor(ms);
  app.skip(ms);
}

export const newAddress = () => `player${++userCount}@rivalry.test`;

/** Fills in the Sign In screen that is showing. */
export async function enterCode(email = newAddress()) {
  await app.type("email-input", email);
  await app.tap("email-submit");
  await app.type("code-input", await server.codeFor(email));
  await app.tap("code-submit");
  return email;
}

export async function switchAccount(email = undefined) {
  await app.restart("/settings");
  await app.tap("Sign out");
  await app.tap("Sign in");
  await enterCode(email);
}

/** Someone on another phone, who talks to the server directly. */
export async function friend(name) {
  const email = newAddress();
  const token = await server.signIn(email);
  const call = async (route, body = undefined) =>
    (await server.request(route, { token, body })).body;
  return {
    email,
    call,
    challenge: () => call("POST /challenges", { playerName: name }),
    accept: (id) => call(`POST /challenges/${id}/accept`, { playerName: name }),
  };
}

export const otterOnly = () => ({
  me: "Moss Otter",
  players: [app.savedPlayer("Moss Otter", fisher())],
});

/** This phone, as Moss Otter, accepts a challenge from Reed Pike. It is left on Home. */
export async function becomeRivals(saved = otterOnly()) {
  const pike = await friend("Reed Pike");
  const { id } = await pike.challenge();
  await app.launch(`/challenge/${id}`, saved);
  await app.tap("accept-submit");
  const email = await enterCode();
  await app.restart();
  return { pike, id, email };
}

/** Each rivalry as "me v rival", with "(shared)" where it is. */
export function rivalries() {
  const { players } = stored();
  return [...stored().rivalries.values()].map(
    ({ meId, rivalId, remoteId }) =>
      `${players.get(meId).name} v ${players.get(rivalId).name}${remoteId ? " (shared)" : ""}`,
  );
}
