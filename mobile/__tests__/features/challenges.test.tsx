import { MAX_TRACKED_PLAYERS } from "@rivalry/core/player";
import { SECOND_MS } from "@rivalry/core/time";
import { inventNames } from "@rivalry/testing/histories";
import { idOf, savedEntries } from "@rivalry/testing/savedData";
import { Share } from "react-native";

import { spacePrefix } from "@/constants/storageKeys";
import { replaceAllData } from "@/data/open";
import { removePlayer } from "@/data/players/removePlayer";
import { deleteRivalry } from "@/data/rivalries";

import {
  becomeRivals,
  change,
  enterCode,
  fisher,
  foreground,
  friend,
  launch,
  otterOnly,
  pull,
  reinstall,
  restart,
  rivalries,
  savedPlayer,
  screen,
  server,
  settle,
  stored,
  switchAccount,
  tap,
  type,
  world,
} from "../support/server";
import { editName } from "../support/sharedRace";

const SHARED = ["Moss Otter v Reed Pike (shared)"];
const LOCAL = ["Moss Otter v Reed Pike"];

async function makeLink(saved = otterOnly()) {
  await launch("/rivalries", saved);
  await tap("Challenge a friend");
  await enterCode();
  const url = screen.getByTestId("challenge-link").props.children;
  return { url, id: url.split("/").at(-1) };
}

describe("challenging a friend", () => {
  test("opens the share sheet, and shows the accept while the QR code is up", async () => {
    const { url, id } = await makeLink();
    await settle(SECOND_MS);
    expect(url).toMatch(new RegExp(`^${server.url}/challenge/[\\w-]{22}$`));
    expect(Share.share.mock.calls).toEqual([[{ message: url }]]);
    await tap("Show QR code");
    expect(screen.getByLabelText("QR code of the challenge link")).toBeOnTheScreen();

    await (await friend("Reed Pike")).accept(id);
    await settle(5 * SECOND_MS);
    expect(rivalries()).toEqual(SHARED);
    expect(screen.queryByTestId("waiting-challenge")).toBeNull();
    await tap("Open rivalry");
    expect(screen).toHavePathname(`/rivalry/${[...stored().rivalries.keys()][0]}`);
  });

  test("first asks who I am, where that is not known", async () => {
    await launch("/rivalries");
    await tap("Challenge a friend");
    await type("challenger-input", "Tin Heron");
    await tap("challenger-submit");
    await enterCode();
    const id = screen.getByTestId("challenge-link").props.children.split("/").at(-1);
    const { body } = await server.request(`GET /challenges/${id}`);
    expect(body.challengerPlayerName).toBe("Tin Heron");
  });

  test("makes one link when the first reply is lost", async () => {
    await server.setFault({ route: "POST /challenges", lose: "reply", times: 1 });
    await launch("/rivalries", otterOnly());
    await tap("Challenge a friend");
    await enterCode();
    expect(screen.getByText("The link could not be made")).toBeOnTheScreen();
    await tap("Retry");
    await restart("/rivalries");
    expect(screen.getAllByTestId("waiting-challenge")).toHaveLength(1);
  });

  test("makes none when the user backs out of Sign In", async () => {
    await launch("/rivalries", otterOnly());
    await tap("Challenge a friend");
    await tap("Back");
    expect(screen).toHavePathname("/rivalries");
    expect(await server.takeCalls()).not.toContain("POST /challenges");
  });

  test("leaves a Waiting row, by which the link is revoked", async () => {
    const { id } = await makeLink();
    await restart("/rivalries");
    await server.setFault({ route: "DELETE /challenges/:id", refuse: "internal", times: 1 });
    await tap("Revoke");
    await tap("answer-yes");
    expect(screen.getByText(/The link was not revoked/)).toBeOnTheScreen();
    await tap("Retry");
    expect(screen.queryByTestId("waiting-challenge")).toBeNull();
    expect((await (await friend("Reed Pike")).accept(id)).error.code).toBe("challengeRevoked");
  });

  test("Revoke ends nothing where the link has been accepted meanwhile", async () => {
    const { id } = await makeLink();
    await restart("/rivalries");
    await tap("Revoke");
    const pike = await friend("Reed Pike");
    await pike.accept(id);
    await tap("answer-yes");
    expect(screen.getByText("Reed Pike accepted your challenge")).toBeOnTheScreen();
    expect(rivalries()).toEqual(SHARED);
    expect((await pike.call(`GET /challenges/${id}`)).endedAt).toBeNull();
  });

  test("carries my new name where I am renamed before it is accepted", async () => {
    const { id } = await makeLink();
    await editName(stored().settings.meId, "Tin Heron");
    await (await friend("Reed Pike")).accept(id);
    await foreground();
    expect(rivalries()).toEqual(["Tin Heron v Reed Pike (shared)"]);
  });

  test("its creator cannot accept it", async () => {
    const { id } = await makeLink();
    await restart(`/challenge/${id}`);
    expect(screen.getByText("This is your own challenge")).toBeOnTheScreen();
    expect(screen.queryByText(/no longer available/)).toBeNull();
    expect(screen.queryByTestId("accept-submit")).toBeNull();
  });

  test("an accept waits for room on a full phone", async () => {
    const names = inventNames(MAX_TRACKED_PLAYERS + 1).filter((name) => name !== "Reed Pike");
    const players = names.slice(0, MAX_TRACKED_PLAYERS).map((name) => savedPlayer(name, fisher()));
    const { id } = await makeLink({ me: names[0], players });
    await tap("Close");
    await (await friend("Reed Pike")).accept(id);
    await foreground();
    expect(screen.getByText(/Remove one, and the rivalry appears/)).toBeOnTheScreen();

    await change(() => removePlayer(idOf(names[1])));
    await pull();
    expect(rivalries()).toEqual([`${names[0]} v Reed Pike (shared)`]);
  });
});

describe("an accepted challenge", () => {
  const pikeId = () => [...stored().rivalries.values()][0].rivalId;

  test.each([
    ["its rivalry", () => deleteRivalry([...stored().rivalries.keys()][0])],
    ["its player", () => removePlayer(pikeId())],
  ])("ends with %s, even offline and across a restart", async (_, remove) => {
    const { pike, id } = await becomeRivals();
    world.isOffline = true;
    await change(remove);
    world.isOffline = false;
    await server.setFault({ route: "DELETE /challenges/:id", refuse: "unavailable", times: 1 });
    await restart();
    expect(rivalries()).toEqual([]);
    expect((await pike.call(`GET /challenges/${id}`)).endedAt).toBeNull();

    await settle(20 * SECOND_MS);
    expect((await pike.call(`GET /challenges/${id}`)).endedAt).not.toBeNull();
    await restart();
    expect(rivalries()).toEqual([]);
  });

  test.each(["DELETE /challenges/:id", "DELETE /me"])(
    "leaves a local rivalry after the partner's %s",
    async (route) => {
      const { pike, id } = await becomeRivals();
      await pike.call(route.replace(":id", id));
      await foreground();
      expect(rivalries()).toEqual(LOCAL);
      expect(screen.getByText(/no longer shared/)).toBeOnTheScreen();
    },
  );

  test("outlives a second challenge between the same two players", async () => {
    const { pike, id } = await becomeRivals();
    const second = await pike.challenge();
    await restart(`/challenge/${second.id}`);
    await tap("accept-submit");
    await pike.call(`DELETE /challenges/${second.id}`);
    await restart();
    expect([...stored().rivalries.values()].map(({ remoteId }) => remoteId)).toEqual([id]);
  });

  test("follows a renamed player, and does not bring the old name back", async () => {
    await becomeRivals();
    await editName(pikeId(), "Tin Heron");
    await restart();
    expect(rivalries()).toEqual(["Moss Otter v Tin Heron (shared)"]);
  });

  test("is local while someone else is signed in, and is not ended by them", async () => {
    const { email } = await becomeRivals();
    await switchAccount();
    expect(rivalries()).toEqual(LOCAL);
    await switchAccount(email);
    expect(rivalries()).toEqual(SHARED);
  });

  test("comes back after a reinstall, but only once the user signs in", async () => {
    const { email } = await becomeRivals();
    await server.takeCalls();
    await reinstall("/settings");
    expect(await server.takeCalls()).toEqual([]);
    await tap("Sign in");
    await enterCode(email);
    expect(rivalries()).toEqual(SHARED);
  });

  test("comes back when data from before it is restored", async () => {
    await becomeRivals();
    const older = savedEntries(otterOnly())
      .filter(([key]) => key.startsWith(spacePrefix(1)))
      .map(([key, value]) => [key.slice(spacePrefix(1).length), value]);
    await change(() => replaceAllData((disk) => disk.apply(older)));
    await restart("/settings");
    expect(rivalries()).toEqual(SHARED);
    expect(screen.getByLabelText("Sign out")).toBeOnTheScreen();
  });

  test("a 401 on a poll shows a banner and opens nothing", async () => {
    const { email } = await becomeRivals();
    await server.setFault({ route: "GET /me/shared", refuse: "signedOut", times: 1 });
    await restart("/rivalries");
    expect(screen).toHavePathname("/rivalries");
    await restart("/rivalries");
    expect(screen.getByText("You are signed out")).toBeOnTheScreen();

    await tap("Sign in");
    await enterCode(email);
    expect(screen).toHavePathname("/rivalries");
    expect(screen.queryByText("You are signed out")).toBeNull();
    expect(rivalries()).toEqual(SHARED);
  });
});
