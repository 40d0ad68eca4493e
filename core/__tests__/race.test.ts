import { raceResultEvent } from "@rivalry/core/feed";
import {
  awaitsVerdict,
  inListOrder,
  judgeRace,
  parseXpAmount,
  racerGain,
  scheduleRace,
  typedTermsSchema,
} from "@rivalry/core/race";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@rivalry/core/time";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

const START = 1_000 * DAY_MS;
const SCHEDULED = {
  ...scheduleRace({ skillKey: "mining", targetXp: 10_000, durationDays: 1 }, ["Otter", "Heron"]),
  id: "race",
  createdAt: START,
  playerIds: ["otter", "heron"],
};
const read = (race, xps, at) =>
  judgeRace(
    race,
    xps.map((xp) => ({ xp, readAt: at })),
    at,
  );
const ACTIVE = read(SCHEDULED, [100, 500], START);

describe("the judge", () => {
  test("starts a race only from two readings under a minute old", () => {
    const fresh = { xp: 1, readAt: START };
    expect(judgeRace(SCHEDULED, [fresh, null], START)).toBe(SCHEDULED);
    expect(judgeRace(SCHEDULED, [fresh, { xp: 1, readAt: START - MINUTE_MS }], START)).toBe(
      SCHEDULED,
    );
    expect(ACTIVE).toMatchObject({ status: "active", startAt: START, endAt: START + DAY_MS });
  });

  test("calls equal gains past the target a dead heat", () => {
    const race = read(ACTIVE, [12_100, 12_500], START + HOUR_MS);
    expect(race).toMatchObject({ status: "finished", winnerName: null });
    expect(raceResultEvent(race, START + HOUR_MS)).toMatchObject({
      outcome: "deadHeat",
      value: 12_000,
    });
  });

  test("counts a reading from before the end even when it is judged after", () => {
    const readings = [{ xp: 10_100, readAt: START + DAY_MS }, null];
    expect(judgeRace(ACTIVE, readings, START + 2 * DAY_MS).winnerName).toBe("Otter");
  });

  test("gives the win to the greater gain of the first sync that passes the target in time", () => {
    const step = fc.tuple(fc.nat(6_000), fc.nat(6_000), fc.integer({ min: 1, max: 9 * HOUR_MS }));
    fc.assert(
      fc.property(fc.array(step, { minLength: 1 }), (steps) => {
        let [race, at, otter, heron, expected] = [ACTIVE, START, 0, 0, null];
        for (const [otterGain, heronGain, waitMs] of steps) {
          [at, otter, heron] = [at + waitMs, otter + otterGain, heron + heronGain];
          race = read(race, [100 + otter, 500 + heron], at);
          if (at <= START + DAY_MS && Math.max(otter, heron) >= 10_000) {
            const winnerName = [null, "Otter"][Math.sign(otter - heron)];
            expected ??= {
              status: "finished",
              winnerName: winnerName === undefined ? "Heron" : winnerName,
            };
          }
          if (at >= START + DAY_MS) expected ??= { status: "expired", winnerName: null };
        }
        expect(race).toMatchObject(expected ?? { status: "active", winnerName: null });
        if (race.status !== "finished") {
          expect(Math.max(...race.participants.map(racerGain))).toBeLessThan(10_000);
        }
      }),
    );
  });
});

test("an open race awaits its verdict once its time is up or its target is passed", () => {
  const [first, second] = ACTIVE.participants;
  const passed = { ...ACTIVE, participants: [first, { ...second, currentXp: 10_500 }] };
  expect(awaitsVerdict(ACTIVE, START + DAY_MS - 1)).toBe(false);
  expect(awaitsVerdict(ACTIVE, START + DAY_MS)).toBe(true);
  expect(awaitsVerdict(passed, START)).toBe(true);
});

test("a list has open races by their end, then the others from the latest back", () => {
  const races = [
    { ...read(ACTIVE, [20_000, 500], START + HOUR_MS), id: "won early" },
    { ...ACTIVE, id: "ends late", endAt: START + 9 * DAY_MS },
    { ...ACTIVE, id: "expired", status: "expired" },
    { ...ACTIVE, id: "ends soon" },
  ];
  expect(inListOrder(races).map(({ id }) => id)).toEqual([
    "ends soon",
    "ends late",
    "expired",
    "won early",
  ]);
});

describe("typed terms", () => {
  test.each([
    ["10,000", 10_000],
    [" 10 000 ", 10_000],
    ["1.5m", 1_500_000],
    [".5M", 500_000],
    ["250 k", 250_000],
    ["1.001k", 1_001],
  ])("read %j as %i", (typed, xp) => expect(parseXpAmount(typed)).toBe(xp));

  test.each(["", "k", "1,5m", "10.000", "1e5", "-5000", "0x1000", "1.5mm"])(
    "read %j as nothing",
    (typed) => expect(parseXpAmount(typed)).toBeNaN(),
  );

  test("read back any amount, however it is written", () => {
    fc.assert(
      fc.property(fc.integer({ min: 1_000, max: 50_000_000 }), (xp) => {
        const spellings = [`${xp}`, xp.toLocaleString("en-US"), `${xp / 1e3}k`, `${xp / 1e6}m`];
        expect(spellings.map(parseXpAmount)).toEqual([xp, xp, xp, xp]);
      }),
    );
  });

  test.each([
    ["1000", "1", true],
    ["50m", "30", true],
    ["999", "1", false],
    ["50,000,001", "1", false],
    ["1.0005k", "1", false],
    ["1k", "0", false],
    ["1k", "31", false],
    ["1k", "1.5", false],
  ])("allow %s XP in %s days: %s", (targetXp, durationDays, isAllowed) => {
    expect(typedTermsSchema.safeParse({ skillKey: "mining", targetXp, durationDays }).success).toBe(
      isAllowed,
    );
  });
});
