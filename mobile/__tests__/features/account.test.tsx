import AsyncStorage from "@react-native-async-storage/async-storage";
import { MINUTE_MS, SECOND_MS } from "@rivalry/core/time";

import {
  becomeRivals,
  enterCode,
  fisher,
  keychain,
  launch,
  newAddress,
  otterOnly,
  passTime,
  pull,
  restart,
  rivalries,
  screen,
  server,
  settle,
  stored,
  tap,
  type,
  world,
} from "../support/server";

const token = () => [...keychain.values()][0];
const statusWith = async (bearer) => (await server.request("GET /races", { token: bearer })).status;
const allStored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function openSignIn() {
  await launch("/settings", otterOnly());
  await tap("Sign in");
}

describe("signing in", () => {
  test("returns to its caller, and keeps the token in secure storage alone", async () => {
    await openSignIn();
    expect(screen.getByText(/is not kept\.$/, { exact: false })).toBeOnTheScreen();
    const email = await enterCode();
    expect(screen).toHavePathname("/settings");

    await restart("/settings");
    expect(screen.getByLabelText("Sign out")).toBeOnTheScreen();
    expect(await statusWith(token())).toBe(200);
    expect(await allStored()).not.toContain(token());
    expect(await allStored()).not.toContain(email);
  });

  test("says what is wrong with an address or a code, and takes a new code", async () => {
    await openSignIn();
    await type("email-input", "otter");
    await tap("email-submit");
    expect(screen.getByText(/Type an address such as/)).toBeOnTheScreen();

    const email = newAddress();
    await type("email-input", ` ${email.toUpperCase()} `);
    await tap("email-submit");
    const wrongCode = (await server.codeFor(email)).replace(/^./, (digit) => (+digit + 1) % 10);
    for (const [code, message] of [
      ["123", "The code has 6 digits"],
      [wrongCode, /That code is wrong/],
    ]) {
      await type("code-input", code);
      await tap("code-submit");
      expect(screen.getByText(message)).toBeOnTheScreen();
    }
    await tap("Send a new code");
    expect(screen.queryByText(/That code is wrong/)).toBeNull();
    expect(screen.getByTestId("code-input")).toHaveDisplayValue("");
    await type("code-input", await server.codeFor(email));
    await tap("code-submit");
    expect(await statusWith(token())).toBe(200);
  });

  test.each([
    ["unavailable", /The server is not answering/],
    ["mailDown", /The code could not be mailed/],
    ["rateLimited", /too many tries/],
  ])("keeps the address and offers Retry after %s", async (refuse, message) => {
    await openSignIn();
    await server.setFault({ route: "POST /auth/otp/request", refuse, times: 1 });
    await type("email-input", newAddress());
    await tap("email-submit");
    expect(screen.getByText(message)).toBeOnTheScreen();
    await tap("Retry");
    expect(screen.getByTestId("code-input")).toBeOnTheScreen();
  });

  test("blames the address, not the server, where the mail server refuses it", async () => {
    await openSignIn();
    await server.setFault({ route: "POST /auth/otp/request", refuse: "mailRefused" });
    await type("email-input", newAddress());
    await tap("email-submit");
    expect(screen.getByText(/The mail server refused that address/)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Retry")).toBeNull();
  });

  test("is unavailable offline, with Retry", async () => {
    world.isOffline = true;
    await openSignIn();
    expect(screen.getByText("Sign-in is unavailable")).toBeOnTheScreen();
    world.isOffline = false;
    await tap("Retry");
    expect(screen.getByTestId("provider-sign-in")).toBeOnTheScreen();
  });

  test("is off in a build that has no server", async () => {
    delete process.env.EXPO_PUBLIC_API_URL;
    await launch("/sign-in");
    expect(screen.getByText(/has no server/)).toBeOnTheScreen();
  });

  test("signing out ends the session and keeps local data", async () => {
    await becomeRivals();
    const bearer = token();
    await restart("/settings");
    await tap("Sign out");
    expect(await statusWith(bearer)).toBe(401);
    expect(keychain.size).toBe(0);

    await server.takeCalls();
    await restart("/feed");
    expect(rivalries()).toHaveLength(1);
    expect(await server.takeCalls()).toEqual([]);
  });
});

describe("Delete all my data", () => {
  const SERVER_FAILED = "Your data on the server was not deleted";

  async function confirmDeletion() {
    await restart("/settings");
    await tap("Delete all my data");
    await tap("answer-yes");
  }

  async function expectEmptyPhone() {
    expect(screen.getByText("Add your account to begin")).toBeOnTheScreen();
    expect(await allStored()).not.toMatch(/Otter|Pike/);
    expect(keychain.size).toBe(0);
  }

  test("asks first, and tells no server on a phone that never signed in", async () => {
    await launch("/settings", otterOnly());
    await tap("Delete all my data");
    await tap("Cancel");
    expect(stored().players.size).toBe(1);
    await confirmDeletion();
    await expectEmptyPhone();
    expect(await server.takeCalls()).toEqual([]);
  });

  test("clears the server too, and a sync under way writes nothing back", async () => {
    const { pike, id } = await becomeRivals();
    await passTime(2 * MINUTE_MS);
    world.hiscores.set("Moss Otter", fisher(500_000));
    world.hiscores.delayMs = () => 8 * SECOND_MS;
    const asked = world.hiscores.requests.length;
    await confirmDeletion();
    expect(world.hiscores.requests.length).toBe(asked + 2);

    await settle(10 * SECOND_MS);
    await pull();
    await expectEmptyPhone();
    expect(await pike.call(`GET /challenges/${id}`)).toMatchObject({ acceptedPlayerName: null });
  });

  test("asks a phone that was once signed in to sign in for it", async () => {
    const { pike, id, email } = await becomeRivals();
    await restart("/settings");
    await tap("Sign out");
    await confirmDeletion();
    await tap("Back");
    expect(await screen.findByText(SERVER_FAILED)).toBeOnTheScreen();
    await tap("Retry");
    await enterCode(email);
    await expectEmptyPhone();
    expect(await pike.call(`GET /challenges/${id}`)).toMatchObject({ acceptedPlayerName: null });
  });

  test("does not claim that an account which another phone deleted is still there", async () => {
    const { email } = await becomeRivals();
    await server.request("DELETE /me", { token: await server.signIn(email) });
    await confirmDeletion();
    await enterCode(email);
    expect(screen.getByText(/unless you have deleted it already/)).toBeOnTheScreen();
    await tap("Delete anyway");
    await expectEmptyPhone();
    expect(screen.getByText(/unless it was deleted earlier/)).toBeOnTheScreen();
  });

  describe("after signing in with another address", () => {
    async function reachWarning() {
      const rivals = await becomeRivals();
      await restart("/settings");
      await tap("Sign out");
      await confirmDeletion();
      await enterCode();
      expect(screen.getByText("This is not the account that this phone used")).toBeOnTheScreen();
      expect(await server.takeCalls()).not.toContain("DELETE /me");
      return rivals;
    }

    test("stops, and deletes the real account once its address is given", async () => {
      const { pike, id, email } = await reachWarning();
      await tap("Use another address");
      await enterCode(email);
      await expectEmptyPhone();
      expect(screen.getByText(/has been deleted from the server/)).toBeOnTheScreen();
      expect(await pike.call(`GET /challenges/${id}`)).toMatchObject({ acceptedPlayerName: null });
    });

    test("says that the real account stays, where the user goes on", async () => {
      await reachWarning();
      await tap("Delete anyway");
      await expectEmptyPhone();
      expect(screen.getByText(/this phone used stays on the server/)).toBeOnTheScreen();
    });
  });

  test.each([
    ["Retry", null, /has been deleted from the server/],
    ["Delete on this phone only", "Moss Otter", /Your account is still on the server/],
  ])(
    "deletes nothing when the server fails, until “%s”",
    async (answer, acceptedPlayerName, report) => {
      const { pike, id } = await becomeRivals();
      await server.setFault({ route: "DELETE /me", refuse: "internal", times: 1 });
      await confirmDeletion();
      expect(await screen.findByText(SERVER_FAILED)).toBeOnTheScreen();
      expect(rivalries()).toHaveLength(1);

      await tap(answer);
      expect(screen.getByText(report)).toBeOnTheScreen();
      await restart();
      await expectEmptyPhone();
      expect(await pike.call(`GET /challenges/${id}`)).toMatchObject({ acceptedPlayerName });
    },
  );
});
