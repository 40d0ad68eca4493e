import { MAX_TRACKED_PLAYERS } from "@rivalry/core/player";
import { DAY_MS, SECOND_MS } from "@rivalry/core/time";
import { inventNames } from "@rivalry/testing/histories";
import { router } from "expo-router";
import { act } from "expo-router/testing-library";

import { selectMe } from "@/data/store";

import { tap as tapWithoutWaiting } from "../support/app";
import {
  becomeRivals,
  enterCode,
  fisher,
  foreground,
  friend,
  launch,
  otterOnly,
  passTime,
  pull,
  restart,
  rivalries,
  savedPlayer,
  screen,
  server,
  settle,
  stored,
  tap,
  type,
  world,
} from "../support/server";

const GONE = "This challenge is no longer available";
const EXPIRED = "Challenge expired, ask for a new one";
const ACCEPT = "POST /challenges/:id/accept";
const SHARED = ["Moss Otter v Reed Pike (shared)"];

async function openLink(saved = otterOnly()) {
  const pike = await friend("Reed Pike");
  const { id } = await pike.challenge();
  await launch(`/challenge/${id}`, saved);
  return { id, pike, status: async () => (await pike.call(`GET /challenges/${id}`)).status };
}

async function acceptAndSignIn() {
  await tap("accept-submit");
  await enterCode();
}

test("accepting makes the rivalry, by way of Sign In, and looks the challenger up", async () => {
  const { status } = await openLink();
  expect(screen.getByText("Reed Pike challenges you")).toBeOnTheScreen();
  expect(screen.getByTestId("accept-input")).toHaveDisplayValue("Moss Otter");
  await acceptAndSignIn();

  expect(rivalries()).toEqual(SHARED);
  expect(screen).toHavePathname(`/rivalry/${[...stored().rivalries.keys()][0]}`);
  expect([...stored().players.values()].map((player) => player.snapshotCount)).toEqual([1, 1]);
  expect(await status()).toBe("accepted");
  await restart();
  expect(screen).toHavePathname("/");
  expect(rivalries()).toEqual(SHARED);
});

test("a third user finds the link no longer available", async () => {
  const { id } = await (await friend("Reed Pike")).challenge();
  await (await friend("Tin Heron")).accept(id);
  await launch(`/challenge/${id}`, otterOnly());
  expect(screen.getByText(GONE)).toBeOnTheScreen();
  expect(screen.queryByTestId("accept-submit")).toBeNull();
});

test("so does one who is beaten to it while signing in", async () => {
  const { id } = await openLink();
  await (await friend("Tin Heron")).accept(id);
  await acceptAndSignIn();
  expect(screen.getByText(GONE)).toBeOnTheScreen();
  expect(rivalries()).toEqual([]);
});

test.each(["A".repeat(22), "short", "..%2Fme"])("the link %s names no challenge", async (id) => {
  await launch(`/challenge/${id}`);
  expect(screen.getByText(GONE)).toBeOnTheScreen();
});

test("a link expires after seven days", async () => {
  await openLink();
  await passTime(7 * DAY_MS);
  await restart();
  expect(screen.getByText(EXPIRED)).toBeOnTheScreen();
  await restart();
  expect(screen).toHavePathname("/");
});

test.each([
  ["challengeUsed", GONE],
  ["ownChallenge", GONE],
  ["challengeRevoked", GONE],
  ["challengeExpired", EXPIRED],
])("an accept that is refused with %s says: %s", async (refuse, message) => {
  await openLink();
  await server.setFault({ route: ACCEPT, refuse });
  await acceptAndSignIn();
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(rivalries()).toEqual([]);
});

test.each([{ refuse: "internal" }, { lose: "request" }, { lose: "reply" }])(
  "after an accept that meets %j, Retry makes the rivalry",
  async (fault) => {
    await openLink();
    await server.setFault({ route: "GET /me/shared", refuse: "unavailable" });
    await server.setFault({ route: ACCEPT, times: 1, ...fault });
    await acceptAndSignIn();
    expect(screen.getByText(/The server is not answering/)).toBeOnTheScreen();
    expect(rivalries()).toEqual([]);
    await tap("Retry");
    expect(rivalries()).toEqual(SHARED);
  },
);

test("a slow server is given up on after ten seconds", async () => {
  const { id } = await (await friend("Reed Pike")).challenge();
  await server.setFault({ route: "GET /challenges/:id", refuse: "unavailable", times: 1 });
  await launch(`/challenge/${id}`);
  await server.takeCalls();
  await server.setFault({ route: "GET /challenges/:id", delayMs: 600 * SECOND_MS, times: 1 });
  await tapWithoutWaiting("Retry");
  while ((await server.takeCalls()).length === 0) await settle(0);

  await settle(9 * SECOND_MS);
  expect(screen.getByText("Loading…")).toBeOnTheScreen();
  await settle(SECOND_MS);
  await settle();
  expect(screen.getByText(/The server is not answering/)).toBeOnTheScreen();
  await tap("Retry");
  expect(screen.getByText("Reed Pike challenges you")).toBeOnTheScreen();
});

test("offline, a link offers Retry", async () => {
  world.isOffline = true;
  await openLink();
  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
  world.isOffline = false;
  await tap("Retry");
  expect(screen.getByText("Reed Pike challenges you")).toBeOnTheScreen();
});

test("a 401 on an accept opens Sign In, and the accept then goes on", async () => {
  await openLink();
  await server.setFault({ route: ACCEPT, refuse: "signedOut", times: 1 });
  await acceptAndSignIn();
  expect(screen).toHavePathname("/sign-in");
  await enterCode();
  expect(rivalries()).toEqual(SHARED);
});

test("the challenger's name and an unknown name do not spend the link", async () => {
  const { status } = await openLink();
  for (const [name, message] of [
    ["reed_pike", /That is the challenger's name/],
    ["No Such Eel", "Player not found on hiscores"],
  ]) {
    await type("accept-input", name);
    await tap("accept-submit");
    expect(screen.getByText(message)).toBeOnTheScreen();
  }
  expect(await status()).toBe("open");
});

test("nor does a phone with no room for the challenger", async () => {
  const others = inventNames(MAX_TRACKED_PLAYERS + 2).filter((name) => name !== "Reed Pike");
  const players = others.slice(0, MAX_TRACKED_PLAYERS).map((name) => savedPlayer(name, fisher()));
  const { status } = await openLink({ me: others[0], players });
  await tap("accept-submit");
  expect(screen.getByText(/at most 200 players/)).toBeOnTheScreen();
  expect(await status()).toBe("open");
});

test("the challenge and the typed name outlive a restart, until the user leaves them", async () => {
  const { id } = await openLink();
  await type("accept-input", "Tin Heron");
  await tap("accept-submit");
  await restart();
  expect(screen).toHavePathname(`/challenge/${id}`);
  expect(screen.getByTestId("accept-input")).toHaveDisplayValue("Tin Heron");

  await tap("Back");
  await restart();
  expect(screen).toHavePathname("/");
});

test.each([
  [otterOnly, "Moss Otter"],
  [() => ({ players: [] }), "Tin Heron"],
])("the accepted name becomes me only on a phone that has none (%#)", async (saved, me) => {
  await openLink(saved());
  await type("accept-input", "Tin Heron");
  await acceptAndSignIn();
  expect(rivalries()).toEqual(["Tin Heron v Reed Pike (shared)"]);
  expect(selectMe(stored()).name).toBe(me);
});

test("a rivalry that the pair already has becomes the shared one", async () => {
  const players = ["Moss Otter", "Reed Pike"].map((name) => savedPlayer(name, fisher()));
  await becomeRivals({ me: "Moss Otter", players, rivalries: [["Reed Pike", "Moss Otter"]] });
  expect(rivalries()).toEqual(["Reed Pike v Moss Otter (shared)"]);
});

test("a signed-out phone sends the server nothing until a link is opened", async () => {
  const { id } = await (await friend("Reed Pike")).challenge();
  await server.takeCalls();
  await launch("/", otterOnly());
  await passTime(DAY_MS);
  world.hiscores.set("Moss Otter", fisher(500_000));
  await pull();
  await foreground();
  for (const path of ["/rivalries", "/feed", "/settings"]) {
    await act(async () => router.navigate(path));
    await settle(30 * SECOND_MS);
  }
  await settle();
  expect(stored().feedPages).toBe(1);
  expect(await server.takeCalls()).toEqual([]);

  await act(async () => router.navigate(`/challenge/${id}`));
  await settle();
  expect(screen.getByText("Reed Pike challenges you")).toBeOnTheScreen();
  expect(await server.takeCalls()).toEqual(["GET /challenges/:id"]);
});
