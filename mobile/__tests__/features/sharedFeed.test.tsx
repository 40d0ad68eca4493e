import { MINUTE_MS, SECOND_MS } from "@rivalry/core/time";
import { buildStats } from "@rivalry/testing/stats";

import {
  START_XP,
  becomeRivals,
  fisher,
  passTime,
  pull,
  restart,
  screen,
  server,
  storedEvents,
  tap,
  timeOutCalls,
  world,
} from "../support/server";
import { play } from "../support/sharedRace";

const seenBy = async (friend) =>
  (await friend.call("GET /events")).items.map((event) => `${event.playerName} ${event.value}`);

describe("the shared feed", () => {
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
});

test("a server that never answers holds up no sync", async () => {
  await becomeRivals();
  await server.setFault({ delayMs: 600 * SECOND_MS });
  await passTime(2 * MINUTE_MS);
  world.hiscores.set("Moss Otter", fisher(100_000));
  await restart();
  expect(await storedEvents()).toContainEqual(expect.objectContaining({ level: 74 }));
  await server.mend();
  await timeOutCalls();
});
