import { scheduleRace } from "@rivalry/core/race";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@rivalry/core/time";
import { buildStats } from "@rivalry/testing/stats";

import { renamePlayer } from "@/data/players/renamePlayer";
import { subscribeToNews } from "@/data/sync/news";
import { transact } from "@/data/transact";

import { restart as restartWithoutWaiting } from "../support/app";
import {
  START_XP,
  becomeRivals,
  calm,
  change,
  enterCode,
  fisher,
  foreground,
  passTime,
  pull,
  restart,
  screen,
  server,
  settle,
  stored,
  storedEvents,
  switchAccount,
  tap,
  timeOutCalls,
  world,
} from "../support/server";

const TERMS = { skillKey: "fishing", targetXp: 10_000, durationDays: 1 };

const race = () => [...stored().races.values()][0];
const results = async () => (await storedEvents()).filter(({ type }) => type === "raceResult");
const racesOf = async (friend) => (await friend.call("GET /races")).items;

/** As Race Setup stores it. */
async function startRace(terms = TERMS) {
  const [{ meId, rivalId }] = stored().rivalries.values();
  const names = [meId, rivalId].map((id) => stored().players.get(id).name);
  const id = `race-${Date.now()}`;
  const ours = {
    id,
    remoteId: id,
    isMine: true,
    createdAt: Date.now(),
    playerIds: [meId, rivalId],
  };
  await change(() =>
    transact((draft) => void draft.races.set(id, { ...scheduleRace(terms, names), ...ours })),
  );
}

async function play(name, gain) {
  world.hiscores.set(name, fisher(gain));
  await passTime(2 * MINUTE_MS);
  await pull();
}

describe("a shared race", () => {
  test("reaches the opponent, and ends with the server's verdict, told once", async () => {
    const { pike } = await becomeRivals();
    const heard = [];
    const stop = subscribeToNews((events) => heard.push(...events.map(({ type }) => type)));
    await startRace();
    expect(await racesOf(pike)).toMatchObject([{ status: "active", startAt: race().startAt }]);

    await play("Reed Pike", 4_000);
    await foreground();
    expect(race().participants.map(({ currentXp }) => currentXp - START_XP)).toEqual([0, 4_000]);

    await play("Reed Pike", 12_000);
    const verdict = { status: "finished", winnerName: "Reed Pike" };
    expect(race()).toMatchObject(verdict);
    expect(await racesOf(pike)).toMatchObject([verdict]);
    await restart();
    stop();
    expect(await results()).toMatchObject([{ playerName: "Reed Pike", outcome: "won" }]);
    expect(heard.filter((type) => type === "raceResult")).toHaveLength(1);
  });

  test("from the opponent appears here, and is not judged here", async () => {
    const { pike, id } = await becomeRivals();
    await pike.call("POST /races", { ...TERMS, challengeId: id });
    await foreground();
    expect(race()).toMatchObject({ status: "active", isMine: false });

    await server.setFault({ route: "POST /races/:id/judge", refuse: "unavailable" });
    await play("Moss Otter", 10_000);
    expect(race().status).toBe("active");
    await server.mend();
    await settle(20 * SECOND_MS);
    await calm();
    expect(race()).toMatchObject({ status: "finished", winnerName: "Moss Otter" });
    expect(await results()).toMatchObject([{ playerId: stored().settings.meId }]);
  });

  test("expires when its time is up, with the largest gain", async () => {
    await becomeRivals();
    await startRace();
    await play("Reed Pike", 4_000);
    await passTime(DAY_MS);
    await settle(20 * SECOND_MS);
    await calm();
    expect(race()).toMatchObject({ status: "expired", winnerName: null });
    expect(await results()).toMatchObject([{ outcome: "expired", value: 4_000 }]);
  });

  test("stays deleted, although the server still lists it", async () => {
    await becomeRivals();
    await startRace();
    await play("Reed Pike", 10_000);
    await restart(`/race/${race().id}`);
    await tap(/^Delete/);
    await tap("answer-yes");
    await restart();
    expect(stored().races.size).toBe(0);
  });

  test("still gets its verdict after months away", async () => {
    const { pike, email } = await becomeRivals();
    await startRace();
    world.hiscores.set("Reed Pike", fisher(10_000));
    await pike.call(`POST /races/${race().remoteId}/judge`);
    await passTime(100 * DAY_MS);
    await restart("/settings");
    await tap("Sign in");
    await enterCode(email);
    expect(race()).toMatchObject({ status: "finished", winnerName: "Reed Pike" });
  });

  test.each([{ lose: "request" }, { lose: "reply" }, { refuse: "internal" }])(
    "is sent later, and once, after %j",
    async (fault) => {
      const { pike } = await becomeRivals();
      await server.setFault({ route: "POST /races", times: 1, ...fault });
      await startRace();
      expect(race().status).toBe("scheduled");
      await restart();
      expect([...stored().races.values()]).toMatchObject([{ status: "active" }]);
      expect(await racesOf(pike)).toHaveLength(1);
    },
  );

  test("starts once the server can read both racers", async () => {
    await becomeRivals();
    world.hiscores.fail("Reed Pike", { status: 503 });
    await startRace();
    expect(race().status).toBe("scheduled");
    world.hiscores.fail("Reed Pike", null);
    await passTime(MINUTE_MS);
    await settle(20 * SECOND_MS);
    await calm();
    expect(race().status).toBe("active");
  });

  test("counts a hidden skill from its first real value", async () => {
    world.hiscores.set("Reed Pike", buildStats({ baseLevel: 50, hidden: ["fishing"] }));
    await becomeRivals();
    await startRace();
    await play("Reed Pike", 0);
    await foreground();
    await play("Reed Pike", 10_000);
    expect(race()).toMatchObject({ status: "finished", winnerName: "Reed Pike" });
  });

  test.each(["partnershipEnded", "tooManyRaces"])(
    "runs on this phone after a refusal with %s",
    async (refuse) => {
      await becomeRivals();
      await server.setFault({ route: "POST /races", refuse });
      await startRace();
      expect(screen.getByText(/runs on this phone only/)).toBeOnTheScreen();
      await play("Reed Pike", 0);
      expect(race()).toMatchObject({ remoteId: null, status: "active" });
    },
  );

  test("runs on this phone where a racer has been renamed", async () => {
    const { pike } = await becomeRivals();
    await change(() => renamePlayer(stored().settings.meId, "Tin Heron", null));
    await startRace();
    expect(race().remoteId).toBeNull();
    expect(await racesOf(pike)).toEqual([]);
  });

  test("is called off where the server finds its target past the XP cap", async () => {
    await becomeRivals();
    world.hiscores.set("Reed Pike", fisher(198_995_000));
    await startRace();
    expect(race()).toMatchObject({ status: "expired", startAt: null });
  });

  test.each(["DELETE /challenges/:id", "DELETE /me"])(
    "is over after the partner's %s",
    async (route) => {
      const { pike, id } = await becomeRivals();
      await startRace();
      await pike.call(route.replace(":id", id));
      await foreground();
      await restart();
      expect(race()).toMatchObject({ status: "expired", winnerName: null });
      expect(await results()).toHaveLength(1);
    },
  );

  test("goes on as a local one while someone else is signed in", async () => {
    const { email } = await becomeRivals();
    await startRace();
    const { remoteId } = race();
    await switchAccount();
    expect(race()).toMatchObject({ status: "active", remoteId: null });
    await switchAccount(email);
    expect([...stored().races.values()]).toMatchObject([{ status: "active", remoteId }]);
  });
});

describe("the shared feed", () => {
  const seenBy = async (friend) =>
    (await friend.call("GET /events")).items.map((event) => `${event.playerName} ${event.value}`);

  test("gets my player's achievements since the accept, and no one else's", async () => {
    const { pike } = await becomeRivals();
    world.hiscores.set("Reed Pike", fisher(500_000));
    await play("Moss Otter", 100_000);
    expect(await seenBy(pike)).toEqual(["Moss Otter 74"]);

    await server.takeCalls();
    await restart();
    expect(await server.takeCalls()).not.toContain("POST /events");
  });

  test("gets them after a failure and a restart, however many there are", async () => {
    const { pike } = await becomeRivals();
    await server.setFault({ route: "POST /events", refuse: "unavailable" });
    world.hiscores.set("Moss Otter", buildStats({ baseLevel: 60, xp: { fishing: START_XP } }));
    await passTime(2 * MINUTE_MS);
    await pull();
    await server.mend();
    await restart();

    const made = (await storedEvents()).filter(({ type }) => type !== "leadChange");
    const seen = [];
    for (let query = ""; query !== null;) {
      const { items, nextCursor } = await pike.call(`GET /events${query}`);
      seen.push(...items.map(({ id }) => id));
      query = nextCursor && `?cursor=${nextCursor}`;
    }
    expect(made.length).toBeGreaterThan(200);
    expect(seen.sort()).toEqual(made.map(({ id }) => id).sort());
  });

  test("shows a partner's achievements under Everyone alone", async () => {
    const { pike } = await becomeRivals();
    const levelUp = { type: "levelUp", skillKey: "mining", value: 70, occurredAt: Date.now() };
    await pike.call("POST /events", { events: [{ id: "a", playerName: "Reed Pike", ...levelUp }] });
    await restart("/feed");
    await tap("feed-everyone");
    expect(screen.getByText("Mining 70")).toBeOnTheScreen();
    await tap("feed-mine");
    expect(screen.queryByText("Mining 70")).toBeNull();
  });

  test("a server that never answers holds up no sync", async () => {
    await becomeRivals();
    await server.setFault({ delayMs: 600 * SECOND_MS });
    await passTime(2 * MINUTE_MS);
    world.hiscores.set("Moss Otter", fisher(100_000));
    await restartWithoutWaiting();
    expect(await storedEvents()).toContainEqual(expect.objectContaining({ value: 74 }));
    await server.mend();
    await timeOutCalls();
  });
});
