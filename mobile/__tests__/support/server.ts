// The app against the real server, which runs in a child process. Import it in place of "./app".
import AsyncStorage from "@react-native-async-storage/async-storage";
import { API_TIMEOUT_MS } from "@rivalry/core/api";
import { spawnBackend } from "@rivalry/testing/spawnBackend";
import { buildStats } from "@rivalry/testing/stats";
import axios from "axios";
import Constants from "expo-constants";
import { act } from "expo-router/testing-library";
import { AppState, Share } from "react-native";

import { storageKeys } from "@/constants/storageKeys";
import { currentDatabase } from "@/data/database";
import { decodeFeedPage } from "@/data/storage/feedPages";
import { useTracker } from "@/data/store";

import * as app from "./app";

export { axios };
export { savedPlayer, screen, settle, type, world } from "./app";

jest.mock("axios", () => {
  // The presets have no XMLHttpRequest, so calls go through Node's own HTTP.
  const build = require("node:path").join(
    require.resolve("axios/package.json"),
    "../dist/node/axios.cjs",
  );
  return jest.requireActual(build).create({ adapter: "http", proxy: false });
});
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
const { setTimeout: realSetTimeout } = globalThis;
const realPause = () => act(() => new Promise((resolve) => realSetTimeout(resolve, 5)));
let callsInFlight = 0;
let aheadMs = 0;
let userCount = 0;

beforeAll(async () => {
  Constants.executionEnvironment = "bare";
  const hiscores = { get: (url) => app.world.hiscores.get(url) };
  Object.assign(server, await spawnBackend({ hiscores, withProvider: true }));
  axios.interceptors.request.use((config) => (callsInFlight++, config));
  axios.interceptors.response.use(
    (reply) => (callsInFlight--, reply),
    (error) => (callsInFlight--, Promise.reject(error)),
  );
});

afterAll(() => server.close());

beforeEach(async () => {
  process.env.EXPO_PUBLIC_API_URL = server.url;
  keychain.clear();
  jest.spyOn(Share, "share").mockClear().mockResolvedValue({ action: "sharedAction" });
  AppState.addEventListener.mockClear();
  for (const name of ["Moss Otter", "Reed Pike", "Tin Heron"])
    app.world.hiscores.set(name, fisher());
  catchUpWithServer();
  await server.mend();
  await server.takeCalls();
});

afterEach(async () => {
  await calm();
  delete process.env.EXPO_PUBLIC_API_URL;
});

function catchUpWithServer() {
  jest.setSystemTime(Math.max(Date.now(), jest.getRealSystemTime() + aheadMs));
}

/** Waits in real time for every call, and whatever it sets off. No time-out can fire meanwhile. */
export async function calm() {
  for (let quietTurns = 0; quietTurns < 3; quietTurns++) {
    while (callsInFlight > 0) {
      quietTurns = 0;
      await realPause();
    }
    catchUpWithServer();
    await app.settle(20);
  }
}

const calmly =
  (step) =>
  async (...args) => {
    await step(...args);
    await calm();
  };
export const [launch, restart, tap, pull] = [app.launch, app.restart, app.tap, app.pull].map(
  calmly,
);

/** Changes stored data as another screen would. */
export const change = calmly((work) => act(work));

/** Lets calls that the server is sitting on run into their time-out. */
export async function timeOutCalls() {
  while (callsInFlight > 0) {
    await realPause();
    await app.settle(API_TIMEOUT_MS);
  }
}

/** The keychain stays, as it does on iOS. */
export async function reinstall(path) {
  await AsyncStorage.clear();
  await restart(path);
}

export async function storedEvents() {
  const keys = Array.from({ length: stored().feedPages }, (_, page) => storageKeys.feed(page));
  return (await currentDatabase().disk.read(keys, decodeFeedPage)).flat();
}

/** Moves the phone's clock and the server's on together. */
export async function passTime(ms) {
  aheadMs += ms;
  app.skip(ms);
  await server.advanceClock(ms);
}

/** The user comes back to the app. */
export const foreground = calmly(async () => {
  const listeners = AppState.addEventListener.mock.calls.filter(([name]) => name === "change");
  await act(async () => listeners.forEach(([, listener]) => listener("active")));
});

export const newAddress = () => `player${++userCount}@rivalry.test`;

/** Fills in the Sign In screen that is showing. */
export async function enterCode(email = newAddress()) {
  await app.type("email-input", email);
  await tap("email-submit");
  await app.type("code-input", await server.codeFor(email));
  await tap("code-submit");
  return email;
}

export async function switchAccount(email = undefined) {
  await restart("/settings");
  await tap("Sign out");
  await tap("Sign in");
  await enterCode(email);
}

/** Someone on another phone, who talks to the server directly. */
export async function friend(name) {
  const token = await server.signIn(newAddress());
  const call = async (route, body = undefined) =>
    (await server.request(route, { token, body })).body;
  return {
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
  await launch(`/challenge/${id}`, saved);
  await tap("accept-submit");
  const email = await enterCode();
  await restart();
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
