import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@rivalry/core/time";
import { buildStats } from "@rivalry/testing/stats";

import { subscribeToNews } from "@/data/sync/news";
import { dayAndTime } from "@/locales/format";

import {
  becomeRivals,
  enterCode,
  fisher,
  foreground,
  passTime,
  pull,
  restart,
  rivalries,
  screen,
  server,
  settle,
  stayAway,
  stored,
  switchAccount,
  tap,
  world,
} from "../support/server";
import {
  editName,
  expectStatus,
  play,
  race,
  racesOf,
  results,
  startRace,
} from "../support/sharedRace";

const OTTER_WINS = { status: "finished", winnerName: "Moss Otter" };

describe("a shared race", () => {
  test("reaches the opponent, and ends with the server's verdict, told once", async () => {
    const { pike } = await becomeRivals();
    const heard = [];
    const stop = subscribeToNews((events) => heard.push(...events.map(({ type }) => type)));
    await startRace();
    expect(await racesOf(pike)).toMatchObject([{ status: "active", startAt: race().startAt }]);

    await play("Reed Pike", 4_000);
    await foreground();
    expect(screen.getByLabelText("Reed Pike: 4,000 of 10,000 XP")).toBeOnTheScreen();
    expect(screen.queryByTestId("menu")).toBeNull();

    await play("Reed Pike", 12_000);
    expectStatus("FinishedReed Pike wins");
    expect(await racesOf(pike)).toMatchObject([{ winnerName: "Reed Pike" }]);
    await restart();
    stop();
    expect(await results()).toMatchObject([{ playerName: "Reed Pike", outcome: "won" }]);
    expect(heard.filter((type) => type === "raceResult")).toHaveLength(1);
  });

  test("is not judged here while the server is not answering", async () => {
    await becomeRivals();
    await startRace();
    await server.setFault({ route: "POST /races/:id/judge", refuse: "unavailable" });
    await play("Moss Otter", 10_000);
    expectStatus("ActiveWaiting for the result");
    await server.mend();
    await settle(20 * SECOND_MS);
    expect(race()).toMatchObject(OTTER_WINS);
    expect(await results()).toMatchObject([{ playerId: stored().settings.meId }]);
  });

  test("costs one call a minute and no write while nothing happens", async () => {
    await becomeRivals();
    await startRace();
    await settle(MINUTE_MS);
    const { sharing, races, rivalries: before } = stored();
    await server.takeCalls();
    await settle(MINUTE_MS);
    expect(await server.takeCalls()).toEqual(["GET /me/shared"]);
    expect(stored().sharing).toBe(sharing);
    expect(stored().races).toBe(races);
    expect(stored().rivalries).toBe(before);
  });

  test("dates its figures by the server's reading, where the phone's is older", async () => {
    await becomeRivals();
    await startRace();
    world.hiscores.set("Reed Pike", fisher(4_000));
    await stayAway(3 * HOUR_MS + 10 * MINUTE_MS);
    await settle(MINUTE_MS);
    expect(screen.getByText("4,000 / 10,000 XP")).toBeOnTheScreen();
    expect(screen.getByText(/Last synced/)).toHaveTextContent(/^Last synced 1\d min ago$/);
  });

  test("counts a hidden skill from its first real value", async () => {
    world.hiscores.set("Reed Pike", buildStats({ baseLevel: 50, hidden: ["fishing"] }));
    await becomeRivals();
    await startRace();
    await play("Reed Pike", 0);
    await play("Reed Pike", 10_000);
    expectStatus("FinishedReed Pike wins");
  });

  test.each(["DELETE /challenges/:id", "DELETE /me"])(
    "is called off by the partner's %s",
    async (route) => {
      const { pike, id } = await becomeRivals();
      await startRace();
      await pike.call(route.replace(":id", id));
      await foreground();
      expectStatus(/Called off/);
      expect(screen.getByText("The shared rivalry was ended.")).toBeOnTheScreen();
      await restart();
      expect(await results()).toMatchObject([{ outcome: "calledOff" }]);
    },
  );
});

describe("a shared race that runs out", () => {
  test("shows the server's last reading, and no XP from after it", async () => {
    await becomeRivals();
    await startRace("100k");
    world.hiscores.set("Moss Otter", fisher(30_000)).set("Reed Pike", fisher(8_000));
    await stayAway(DAY_MS + HOUR_MS);
    world.hiscores.set("Reed Pike", fisher(90_000));
    await restart(`/race/${race().id}`);
    expect(screen.getByText("Largest gain: Moss Otter, 30,000 XP")).toBeOnTheScreen();
    expect(screen.getByLabelText("Reed Pike: 8,000 of 100,000 XP")).toBeOnTheScreen();
    expect(screen.queryByText(/could not read both players/)).toBeNull();
  });

  test("says when the last reading was, where the server was down at the end", async () => {
    await becomeRivals();
    await startRace();
    await play("Reed Pike", 4_000);
    await passTime(2 * DAY_MS);
    await foreground();
    expect(screen.getByText("Both gained 0 XP")).toBeOnTheScreen();
    expect(screen.getByText(/could not read both players at the end/)).toBeOnTheScreen();
    expect(screen.getAllByText(`Last read ${dayAndTime(race().startAt)}`)).toHaveLength(2);
  });
});

describe("a racer who passes the target wins", () => {
  test("while signed out, and is told that the result needs a sign-in", async () => {
    const { email } = await becomeRivals();
    await startRace();
    await restart("/settings");
    await tap("Sign out");
    world.hiscores.set("Moss Otter", fisher(10_000));
    await stayAway(2 * DAY_MS);
    await restart(`/race/${race().id}`);
    expect(screen.getByText(/gets no results until you sign in/)).toBeOnTheScreen();
    await tap("Sign in");
    await enterCode(email);
    expectStatus("FinishedMoss Otter wins");
  });

  test("after a rename, which the server hears of once it is answering", async () => {
    const { pike } = await becomeRivals();
    await startRace();
    world.hiscores.set("Fen Otter", fisher()).fail("Moss Otter", { status: 404 });
    await server.setFault({ route: "PUT /challenges/:id/name", refuse: "unavailable" });
    await editName(stored().settings.meId, "Fen Otter");
    await server.mend();
    await restart(`/race/${race().id}`);
    await play("Fen Otter", 10_000);
    expectStatus("FinishedFen Otter wins");
    expect(await racesOf(pike)).toMatchObject([{ winnerName: "Fen Otter" }]);
  });

  test("after a rename on the other phone, which this one follows", async () => {
    const { pike, id } = await becomeRivals();
    await startRace();
    world.hiscores.set("Bog Pike", fisher()).fail("Reed Pike", { status: 404 });
    await pike.call(`PUT /challenges/${id}/name`, { playerName: "Bog Pike" });
    await foreground();
    expect(screen.getByText("Reed Pike is now called Bog Pike")).toBeOnTheScreen();
    expect(rivalries()).toEqual(["Moss Otter v Bog Pike (shared)"]);
    await play("Bog Pike", 10_000);
    expectStatus("FinishedBog Pike wins");
  });

  test("with 45 seconds left, just after the rival asked for a verdict", async () => {
    const { pike } = await becomeRivals();
    await startRace();
    await passTime(race().endAt - 55 * SECOND_MS - Date.now());
    await pike.call(`POST /races/${race().remoteId}/judge`);
    await passTime(10 * SECOND_MS);
    world.hiscores.set("Moss Otter", fisher(10_000));
    await pull();
    await settle(2 * MINUTE_MS);
    expectStatus("FinishedMoss Otter wins");
  });

  test("and the phone learns of it after months away", async () => {
    const { email } = await becomeRivals();
    await startRace();
    world.hiscores.set("Moss Otter", fisher(10_000));
    await stayAway(2 * HOUR_MS);
    await passTime(100 * DAY_MS);
    await restart("/settings");
    await tap("Sign in");
    await enterCode(email);
    expect(race()).toMatchObject(OTTER_WINS);
  });
});

describe("while another account is signed in", () => {
  test("an open race is left to the server, and its result comes once", async () => {
    const { email } = await becomeRivals();
    await startRace();
    await switchAccount();
    await restart(`/race/${race().id}`);
    await play("Moss Otter", 10_000);
    expect(screen.getByText("This race belongs to another account")).toBeOnTheScreen();
    expect(await results()).toEqual([]);

    await stayAway(2 * HOUR_MS);
    await switchAccount(email);
    expect([...stored().races.values()]).toMatchObject([OTTER_WINS]);
    expect(await results()).toHaveLength(1);
  });

  test("the rival's own account finds the same race, with one result", async () => {
    const { pike } = await becomeRivals();
    await startRace();
    await switchAccount(pike.email);
    await restart(`/race/${race().id}`);
    await play("Moss Otter", 10_000);
    expect([...stored().races.values()]).toMatchObject([OTTER_WINS]);
    expect(await results()).toHaveLength(1);
  });

  test("a deleted race is not forgotten, and so does not come back", async () => {
    const { email } = await becomeRivals();
    await startRace();
    await play("Reed Pike", 10_000);
    await tap("menu");
    await tap("Delete race");
    await tap("answer-yes");
    await switchAccount();
    await switchAccount(email);
    expect(stored().races.size).toBe(0);
    expect(await results()).toHaveLength(1);
  });
});
