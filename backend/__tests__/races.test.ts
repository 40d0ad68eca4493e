import { DAY_MS, MINUTE_MS } from "@rivalry/core/time";
import { buildStats } from "@rivalry/testing/stats";
import { describe, expect, it } from "vitest";

import { allPages, outcomeOf, tally, times } from "./support/client.ts";
import { holdReplies, startRacers } from "./support/race.ts";
import { DATABASES, HERON, OTTER, START_XP } from "./support/world.ts";

describe.each(DATABASES)("shared races on %s", (database) => {
  const withPartners = () => startRacers(database);

  it("starts from the server's own readings, and reaches the opponent", async () => {
    const { heron, start } = await withPartners();
    const race = await start({
      clientId: "r1",
      participants: [{ startXp: 0 }],
      status: "finished",
    });
    expect(race).toMatchObject({
      status: "active",
      endAt: race.startAt + 2 * DAY_MS,
      isMine: true,
      clientId: "r1",
      participants: [OTTER, HERON].map((playerName) => ({ playerName, startXp: START_XP })),
    });
    const { races } = await heron.ok("GET /me/shared");
    expect(races.items).toEqual([{ ...race, isMine: false, clientId: null }]);
  });

  it.each([
    [9_999, 12_000, { status: "finished", winnerName: HERON }],
    [13_000, 12_000, { status: "finished", winnerName: OTTER }],
    [12_000, 12_000, { status: "finished", winnerName: null }],
    [9_999, 0, { status: "active", winnerName: null }],
  ])("judges gains of %i and %i alike for both", async (first, second, verdict) => {
    const { start, judge, read, setMining, hiscores, advanceClock } = await withPartners();
    const race = await start();
    await advanceClock(MINUTE_MS);
    setMining(OTTER, START_XP + first);
    setMining(HERON, START_XP + second);
    hiscores.delayMs = (nameKey) => (nameKey === "moss otter" ? 30 : 0);
    expect(await judge(race)).toMatchObject(verdict);
    expect(await read(race)).toMatchObject(verdict);
  });

  it("reads the hiscores once a minute, however often it is asked, and not after a verdict", async () => {
    const { start, judge, setMining, hiscores, advanceClock } = await withPartners();
    const race = await start();
    await times(10, () => judge(race));
    setMining(HERON, START_XP + 12_000);
    expect(await judge(race)).toMatchObject({ status: "active" });
    expect(hiscores.requestsFor(HERON)).toHaveLength(1);

    await advanceClock(MINUTE_MS);
    const verdict = await judge(race);
    expect(verdict.winnerName).toBe(HERON);
    setMining(OTTER, START_XP + 90_000);
    await advanceClock(3 * DAY_MS);
    expect(await judge(race)).toEqual(verdict);
    expect(hiscores.requestsFor(HERON)).toHaveLength(2);
  });

  it("stays scheduled until both racers are read, on either table", async () => {
    const { start, read, hiscores, advanceClock } = await withPartners();
    hiscores.fail(HERON, "html");
    const race = await start();
    expect(race).toMatchObject({ status: "scheduled", startAt: null });

    hiscores.fail(HERON, null);
    hiscores.set(HERON, buildStats({ hidden: ["mining"] }), ["ironman"]);
    await advanceClock(MINUTE_MS);
    expect(await read(race)).toMatchObject({
      status: "active",
      participants: [{ startXp: START_XP }, { startXp: null }],
    });
  });

  it("leaves the poll a month after its end", async () => {
    const { start, read, otter, advanceClock } = await withPartners();
    const race = await start();
    await advanceClock(2 * DAY_MS);
    expect((await otter.ok("GET /races")).items).toMatchObject([{ status: "expired" }]);

    await advanceClock(30 * DAY_MS);
    expect((await otter.ok("GET /races")).items).toEqual([]);
    expect(await read(race)).toMatchObject({ status: "expired" });
  });

  it("refuses a target past the XP cap, and terms out of range", async () => {
    const { otter, request, setMining } = await withPartners();
    const propose = (more) => outcomeOf(otter, "POST /races", { ...request, ...more });
    for (const more of [
      { targetXp: 999 },
      { durationDays: 31 },
      { skillKey: "<b>" },
      { skillKey: "buy cheap gold" },
    ]) {
      expect(await propose(more)).toBe("400 invalidRequest");
    }
    setMining(HERON, 199_990_001);
    expect(await propose({})).toBe("422 pastXpCap");
    expect((await otter.ok("GET /races")).items).toEqual([]);
  });

  it("makes one race of a repeated request", async () => {
    const { start, otter } = await withPartners();
    const races = [
      ...(await times(4, () => start({ clientId: "r" }))),
      await start({ clientId: "r" }),
    ];
    expect(new Set(races.map(({ id }) => id)).size).toBe(1);
    expect((await otter.ok("GET /races")).items).toHaveLength(1);
  });

  it("allows each creator 50 open races, asking the hiscores five at a time", async () => {
    const { otter, heron, request, hiscores, advanceClock } = await withPartners();
    hiscores.delayMs = () => 2;
    const propose = (user) => outcomeOf(user, "POST /races", request);
    const outcomes = await times(55, () => propose(otter));
    expect(tally(outcomes)).toEqual({ 201: 50, "409 tooManyRaces": 5 });
    expect(hiscores.mostAtOnce).toBeLessThanOrEqual(5);
    expect(await propose(heron)).toBe("201");
    expect(await allPages(heron, "GET /races?limit=8")).toHaveLength(51);
    await advanceClock(2 * DAY_MS);
    expect(await propose(otter)).toBe("201");
  });

  it("is called off with its challenge, even while it is being judged", async () => {
    const world = await withPartners();
    const { start, judge, heron, challengeId, hiscores } = world;
    const race = await start();
    world.setMining(HERON, START_XP + 12_000);
    await world.advanceClock(MINUTE_MS);
    const { release, untilHeld } = holdReplies(hiscores);

    const judging = judge(race);
    await untilHeld(2);
    await heron.ok(`DELETE /challenges/${challengeId}`);
    release();
    expect(await judging).toMatchObject({ status: "expired", calledOff: "rivalryEnded" });
    expect(await outcomeOf(heron, "POST /races", world.request)).toBe("410 partnershipEnded");
  });
});
