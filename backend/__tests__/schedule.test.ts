import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@rivalry/core/time";
import { buildStats } from "@rivalry/testing/stats";
import { describe, expect, it } from "vitest";

import { TERMS, partnerUp } from "./support/client.ts";
import { gainsOf, holdReplies, relayed, startRacers } from "./support/race.ts";
import { DATABASES, HERON, OTTER, PIKE, START_XP } from "./support/world.ts";

describe.each(DATABASES)("the server's own judging on %s", (database) => {
  async function withRace() {
    const world = await startRacers(database);
    world.setClock(Date.now());
    const race = await world.start({ durationDays: 1 });
    const runUntil = (moment) => world.runFor(moment - world.now());
    return { ...world, race, runUntil, result: () => world.read(race) };
  }

  it("reads every hour and at the end, and gives both the same figures", async () => {
    const world = await startRacers(database);
    const { setMining, runFor } = world;
    const race = await world.start({ targetXp: 100_000, durationDays: 1 });
    await runFor(DAY_MS - 5 * MINUTE_MS);
    setMining(OTTER, START_XP + 30_000);
    setMining(HERON, START_XP + 8_000);
    await runFor(10 * MINUTE_MS);
    setMining(HERON, START_XP + 200_000);
    await runFor(DAY_MS);

    const result = await world.read(race);
    expect(result).toMatchObject({ status: "expired", winnerName: null, calledOff: null });
    expect(gainsOf(result)).toEqual([30_000, 8_000]);
    expect(await world.judge(race)).toEqual({ ...result, isMine: false });
    expect(world.hiscores.requestsFor(HERON)).toHaveLength(25);
  });

  it("gives the win to a racer who has signed out", async () => {
    const { otter, heron, race, setMining, runFor } = await withRace();
    await otter.ok("POST /auth/sign-out");
    setMining(OTTER, START_XP + 10_000);
    await runFor(HOUR_MS);
    expect(await heron.ok(`GET /races/${race.id}`)).toMatchObject({ winnerName: OTTER });
  });

  it("gives the win to one who passes with 45 s left, just after a look-up", async () => {
    const { race, judge, stranger, setMining, runUntil, result } = await withRace();
    await runUntil(race.endAt - 55 * SECOND_MS);
    await judge(race);
    await stranger().ok(relayed(OTTER));
    await runUntil(race.endAt - 45 * SECOND_MS);
    setMining(OTTER, START_XP + 10_000);
    await runUntil(race.endAt + 2 * MINUTE_MS);
    expect(await result()).toMatchObject({ status: "finished", winnerName: OTTER });
  });

  it("reads a minute later for a phone that asked too soon", async () => {
    const { race, judge, setMining, runFor, result } = await withRace();
    await runFor(10 * SECOND_MS);
    setMining(HERON, START_XP + 10_000);
    expect(await judge(race)).toMatchObject({ status: "active" });
    await runFor(50 * SECOND_MS);
    expect(await result()).toMatchObject({ winnerName: HERON });
  });

  it("gives no verdict on one failed look-up", async () => {
    const { hiscores, setMining, runFor, result } = await withRace();
    setMining(OTTER, START_XP + 10_000);
    setMining(HERON, START_XP + 500_000);
    hiscores.fail(HERON, { status: 503 });
    await runFor(HOUR_MS);
    expect(await result()).toMatchObject({ status: "active" });
    hiscores.fail(HERON, null);
    await runFor(MINUTE_MS);
    expect(await result()).toMatchObject({ winnerName: HERON });
  });

  it("answers the phone, and gives no verdict, while a look-up is slow", async () => {
    const { race, judge, stranger, hiscores, setMining, runFor, result } = await withRace();
    await runFor(MINUTE_MS);
    setMining(OTTER, START_XP + 10_000);
    setMining(HERON, START_XP + 500_000);
    await stranger().ok(relayed(OTTER));
    const { release } = holdReplies(hiscores);
    expect(await judge(race)).toMatchObject({ status: "active" });
    release();
    await runFor(0);
    await runFor(MINUTE_MS);
    expect(await result()).toMatchObject({ winnerName: HERON });
  });

  it("gives the win to the one who was read, after an hour of trying the other", async () => {
    const { hiscores, setMining, runFor, result } = await withRace();
    setMining(OTTER, START_XP + 10_000);
    hiscores.remove(HERON);
    await runFor(HOUR_MS + 59 * MINUTE_MS);
    expect(await result()).toMatchObject({ status: "active" });
    await runFor(7 * MINUTE_MS);
    expect(await result()).toMatchObject({ winnerName: OTTER });
  });

  it("keeps the last readings, with their time, if it was down at the end", async () => {
    const { race, hiscores, setMining, runFor, advanceClock, result } = await withRace();
    setMining(OTTER, START_XP + 3_000);
    await runFor(HOUR_MS);
    setMining(HERON, START_XP + 12_000);
    await advanceClock(DAY_MS);
    const readAt = race.startAt + HOUR_MS;
    expect(await result()).toMatchObject({
      status: "expired",
      participants: [{ readAt }, { readAt }],
    });
    expect(gainsOf(await result())).toEqual([3_000, 0]);
    expect(hiscores.requests).toHaveLength(4);
  });

  it("starts from no reading that is older than the race", async () => {
    const { start, read, stranger, setMining, runFor } = await startRacers(database);
    await stranger().ok(relayed(HERON));
    await runFor(20 * SECOND_MS);
    setMining(HERON, START_XP + 50_000);
    const race = await start();
    expect(race.status).toBe("scheduled");
    await runFor(MINUTE_MS);
    expect(await read(race)).toMatchObject({ status: "active" });
    await runFor(HOUR_MS);
    expect(gainsOf(await read(race))).toEqual([0, 0]);
  });

  it("starts from no less XP than another race has seen", async () => {
    const { heron, user, setMining, runFor } = await withRace();
    const { id: challengeId } = await partnerUp(await user(), PIKE, heron, HERON);
    await runFor(5 * MINUTE_MS);
    setMining(HERON, START_XP - 100_000);
    const { id } = await heron.ok("POST /races", { ...TERMS, challengeId });
    setMining(HERON, START_XP);
    await runFor(2 * HOUR_MS);
    const race = await heron.ok(`GET /races/${id}`);
    expect([race.status, gainsOf(race)]).toEqual(["active", [0, 0]]);
  });

  it("calls off a race that cannot start in a day, asking less and less often", async () => {
    const { start, read, hiscores, runFor } = await startRacers(database);
    hiscores.remove(HERON);
    const race = await start();
    await runFor(2 * DAY_MS);
    expect(await read(race)).toMatchObject({ status: "expired", calledOff: "notStarted" });
    expect(hiscores.requestsFor(OTTER).length).toBeLessThan(80);
  });

  it("follows a rename", async () => {
    const { otter, rename, hiscores, setMining, runFor, result } = await withRace();
    hiscores.remove(OTTER);
    setMining("Fern Otter", START_XP + 10_000);
    await rename(otter, "Fern Otter");
    await runFor(MINUTE_MS);
    expect(await result()).toMatchObject({ status: "finished", winnerName: "Fern Otter" });
  });

  it("counts nothing of a stranger's stats, under the same name or a new one", async () => {
    const world = await startRacers(database);
    const { heron, rename, setMining, runFor } = world;
    const race = await world.start({ durationDays: 5 });
    // Forty hours of mining: too much at first, and not by the fourth day.
    for (const name of [OTTER, PIKE]) setMining(name, START_XP + 5_000_000);
    await rename(heron, PIKE);
    await runFor(2 * HOUR_MS);
    await world.advanceClock(4 * DAY_MS);
    expect(gainsOf(await world.read(race))).toEqual([0, 0]);

    setMining(OTTER, START_XP + 10_000);
    await runFor(3 * HOUR_MS);
    expect(await world.read(race)).toMatchObject({ winnerName: OTTER });
  });

  it("takes no gain from a former ironman's frozen row", async () => {
    const { start, read, hiscores, setMining, runFor } = await startRacers(database);
    hiscores.set("Frozen Row", buildStats({ xp: { mining: START_XP - 900_000 } }), ["ironman"]);
    const answer = hiscores.get;
    hiscores.get = (url) => answer(url.replace(/(ironman.*=).*/, "$1Frozen%20Row"));
    hiscores.remove(HERON);
    const race = await start();
    setMining(HERON, START_XP);
    await runFor(2 * HOUR_MS);
    expect((await read(race)).participants[1]).toMatchObject({
      startXp: START_XP,
      currentXp: START_XP,
    });
  });

  it("reads a race that is ending before any that are merely due", async () => {
    const { user, hiscores, setMining, setClock, advanceClock } = await startRacers(database);
    setClock(Date.now());
    const [one, other] = [await user(), await user()];
    for (let index = 0; index < 15; index++) {
      const names = [`left ${index}`, `right ${index}`];
      for (const name of names) setMining(name, START_XP);
      const { id: challengeId } = await partnerUp(one, names[0], other, names[1]);
      await one.ok("POST /races", { ...TERMS, challengeId, durationDays: index === 14 ? 1 : 2 });
    }
    hiscores.requests.length = 0;
    await advanceClock(DAY_MS);
    expect(hiscores.requests).toHaveLength(30);
    expect(hiscores.requests.slice(0, 10).map(({ nameKey }) => nameKey)).toContain("left 14");
  });
});
