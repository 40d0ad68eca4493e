import { DAY_MS, MINUTE_MS, SECOND_MS } from "@rivalry/core/time";

import { definedTasks, phone } from "../support/phone";
import {
  background,
  becomeRivals,
  change,
  enterCode,
  fisher,
  foreground,
  passTime,
  restart,
  screen,
  server,
  settle,
  stored,
  tap,
  world,
} from "../support/server";
import {
  TERMS,
  expectStatus,
  fillInRace,
  race,
  racesOf,
  rivalryId,
  startRace,
} from "../support/sharedRace";

const SHARED = "Shared with your rival";
const NOT_SENT = "The race could not be sent to Reed Pike";
const NEW_RACE = "Reed Pike started a race with you";

describe("starting a shared race", () => {
  test("with an expired session opens Sign In, and then sends it", async () => {
    const { pike, email } = await becomeRivals();
    await fillInRace();
    await server.setFault({ route: "POST /races", refuse: "signedOut", times: 1 });
    await tap("race-submit");
    expect(screen).toHavePathname("/sign-in");
    expect(stored().races.size).toBe(0);

    await enterCode(email);
    expect(screen.getByText(SHARED)).toBeOnTheScreen();
    expect(await racesOf(pike)).toHaveLength(1);
  });

  test("starts none on Back from Sign In, until the user asks for a local one", async () => {
    await becomeRivals();
    await restart("/settings");
    await tap("Sign out");
    await startRace();
    await tap("Back");
    expect(screen.getByText(NOT_SENT)).toBeOnTheScreen();
    expect(stored().races.size).toBe(0);

    await tap("Race on this phone only");
    expect(screen.getByText("On this phone only")).toBeOnTheScreen();
  });

  test.each([{ lose: "request" }, { lose: "reply" }, { refuse: "internal" }])(
    "says that it was not sent after %j, and Retry sends it once",
    async (fault) => {
      const { pike } = await becomeRivals();
      await server.setFault({ route: "POST /races", times: 1, ...fault });
      await startRace();
      expect(screen.getByText(NOT_SENT)).toBeOnTheScreen();
      expect(stored().races.size).toBe(0);

      await tap("Retry");
      expect(screen.getByText(SHARED)).toBeOnTheScreen();
      expect(await racesOf(pike)).toHaveLength(1);
    },
  );

  test("leaves one race where the reply was lost and the user chose a local one", async () => {
    await becomeRivals();
    await server.setFault({ route: "POST /races", times: 1, lose: "reply" });
    await startRace();
    await tap("Race on this phone only");
    await foreground();
    expect(stored().races.size).toBe(1);
    expect(screen.getByText(SHARED)).toBeOnTheScreen();
  });

  test.each([
    ["partnershipEnded", "This rivalry is no longer shared."],
    ["tooManyRaces", /50 shared races open already/],
  ])("gives the cause of a refusal with %s, and no Retry", async (refuse, cause) => {
    await becomeRivals();
    await server.setFault({ route: "POST /races", refuse });
    await startRace();
    expect(screen.getByText(cause)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Retry")).toBeNull();
  });

  test("stays on the form where the server finds the target past the XP cap", async () => {
    await becomeRivals();
    await fillInRace();
    world.hiscores.set("Reed Pike", fisher(198_995_000));
    await tap("race-submit");
    expect(screen.getByText(/past 200M XP/)).toBeOnTheScreen();
    expect(stored().races.size).toBe(0);
  });

  test("waits until the server can read both racers", async () => {
    await becomeRivals();
    world.hiscores.fail("Reed Pike", { status: 503 });
    await startRace();
    expectStatus(/^Scheduled/);
    world.hiscores.fail("Reed Pike", null);
    await settle(MINUTE_MS + 20 * SECOND_MS);
    expectStatus(/^Active/);
  });

  test("is called off where the server does not find a racer for a day", async () => {
    await becomeRivals();
    world.hiscores.fail("Reed Pike", { status: 404 });
    await startRace();
    await passTime(2 * DAY_MS);
    await foreground();
    expectStatus(/Called off/);
    expect(screen.getByText(/because Reed Pike could not be read/)).toBeOnTheScreen();
  });
});

describe("a race from the rival", () => {
  async function receiveRace(path = () => "/") {
    const { pike, id } = await becomeRivals();
    await restart(path());
    await pike.call("POST /races", { ...TERMS, challengeId: id });
  }

  test("is announced within a minute while the app is open, and only once", async () => {
    await receiveRace();
    await settle(MINUTE_MS);
    expect(screen.getByText(NEW_RACE)).toBeOnTheScreen();
    expect(race()).toMatchObject({ status: "active", isMine: false });
    await restart();
    expect(screen.queryByText(NEW_RACE)).toBeNull();
  });

  test("is listed from my side", async () => {
    await receiveRace();
    await restart("/rivalries");
    expect(screen.getByTestId("race-row")).toHaveTextContent(/Moss Otter vs Reed Pike/);
  });

  test("is fetched by Sync on the rivalry", async () => {
    await receiveRace(() => `/rivalry/${rivalryId()}`);
    await tap("sync-button");
    expect(screen.getByText(NEW_RACE)).toBeOnTheScreen();
    expect(screen.getByTestId("race-row")).toBeOnTheScreen();
  });

  test("raises a notification in the background, and is announced on return", async () => {
    phone.permission = "granted";
    // Loaded only now, after the stand-ins for the app's edges.
    jest.requireActual("@/features/background").startBackgroundSync();
    await receiveRace();
    await background();
    await change(() => void [...definedTasks.values()][0]());
    expect(phone.notifications.map(({ content }) => content.title)).toEqual([NEW_RACE]);
    await settle(MINUTE_MS);
    await foreground();
    expect(screen.getByText(NEW_RACE)).toBeOnTheScreen();
  });

  test("cannot reach a signed-out phone, whose rivalry says so", async () => {
    await becomeRivals();
    await restart("/settings");
    await tap("Sign out");
    await restart(`/rivalry/${rivalryId()}`);
    expect(screen.getByText(/do not reach this phone until you sign in/)).toBeOnTheScreen();
  });
});
