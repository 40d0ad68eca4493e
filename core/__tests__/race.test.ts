import { raceResultEvent } from "@rivalry/core/feed";
import {
  LAST_READING_GRACE_MS,
  awaitedRacers,
  awaitsVerdict,
  callOff,
  inListOrder,
  judgeRace,
  needsReading,
  racerGain,
  restartRacer,
  scheduleRace,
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
const reading = (xp, at) => ({ xp, askedAt: at, readAt: at });
const FAILED = undefined;
const read = (race, xps, at, graceMs) =>
  judgeRace(
    race,
    xps.map((xp) => (xp === FAILED ? null : reading(xp, at))),
    at,
    graceMs,
  );
const ACTIVE = read(SCHEDULED, [100, 500], START);
const END = START + DAY_MS;
const gains = (race) => race.participants.map(racerGain);
const awaited = (race) => awaitedRacers(race).map((racer) => racer.playerName);

describe("the start", () => {
  test("takes no reading that was asked for before the race was made", () => {
    const early = { xp: 1, askedAt: START - 1, readAt: START + 500 };
    const waiting = judgeRace(SCHEDULED, [reading(1, START), early], START + 500);
    expect([waiting.status, awaited(waiting)]).toEqual(["scheduled", ["Heron"]]);

    const at = START + MINUTE_MS;
    const race = judgeRace(waiting, [reading(1, START), reading(50_001, at)], at);
    expect(race).toMatchObject({ status: "active", startAt: at, endAt: at + DAY_MS });
    expect(gains(race)).toEqual([0, 0]);
  });

  test("reads the first racer again if the second took long", () => {
    const at = START + HOUR_MS;
    const race = judgeRace(SCHEDULED, [reading(1, START), reading(1, at)], at);
    expect([race.status, awaited(race)]).toEqual(["scheduled", ["Otter"]]);
  });

  test("takes no reading that was stamped by a fast clock", () => {
    const ahead = reading(1, START + HOUR_MS);
    expect(judgeRace(SCHEDULED, [ahead, ahead], START)).toBe(SCHEDULED);
  });

  test("sets no baseline below a value already seen", () => {
    const stale = { ...reading(600_000, START), seenXp: 700_000 };
    const started = judgeRace(SCHEDULED, [stale, reading(1, START)], START);
    expect(gains(read(started, [700_000, 1], START + HOUR_MS))).toEqual([0, 0]);
  });

  test("counts a hidden skill from its first real value", () => {
    const seen = read(read(SCHEDULED, [null, 1], START), [120_000, 1], START + HOUR_MS);
    expect(gains(seen)).toEqual([0, 0]);
    expect(gains(read(seen, [123_000, 1], START + 2 * HOUR_MS))).toEqual([3_000, 0]);
  });
});

test("a racer whose history starts again counts from their next reading", () => {
  const restarted = restartRacer(read(ACTIVE, [5_100, 900], START + HOUR_MS), 0);
  const race = read(restarted, [9_000_000, 900], START + 2 * HOUR_MS);
  expect([race.status, gains(race)]).toEqual(["active", [0, 400]]);
});

describe("calling off", () => {
  test("comes after a day in which a racer could not be read, and names them", () => {
    const waiting = read(SCHEDULED, [1, FAILED], END - 1);
    expect(waiting.status).toBe("scheduled");
    const race = read(waiting, [1, 1], END + DAY_MS);
    expect(race).toMatchObject({ status: "expired", calledOff: "notStarted", startAt: null });
    expect(awaited(race)).toEqual(["Heron"]);
  });

  test("comes at once where a racer has no room for the target", () => {
    expect(read(SCHEDULED, [199_995_000, 1], START).calledOff).toBe("pastCap");
  });

  test("leaves no finisher, and changes no race that has ended", () => {
    const at = START + HOUR_MS;
    const race = callOff(read(ACTIVE, [20_000, FAILED], at), "rivalryEnded", at + 1);
    expect(race).toMatchObject({ status: "expired", calledOff: "rivalryEnded", endAt: at + 1 });
    expect(race.participants[0].finishedAt).toBeNull();
    const won = read(ACTIVE, [20_000, 500], at);
    expect(callOff(won, "rivalryEnded", at)).toBe(won);
  });
});

describe("one racer past the target, and the other not read", () => {
  const PASSED_AT = START + MINUTE_MS;
  const WAITING = read(ACTIVE, [10_100, FAILED], PASSED_AT);

  test("has no verdict until the other is read", () => {
    expect([WAITING.status, awaited(WAITING)]).toEqual(["active", ["Heron"]]);
    expect(needsReading(WAITING)).toBe(true);
    expect(read(WAITING, [10_100, 500_500], PASSED_AT + MINUTE_MS).winnerName).toBe("Heron");
    expect(read(WAITING, [FAILED, 600], PASSED_AT + MINUTE_MS).winnerName).toBe("Otter");
  });

  test("waits for the first again where the other is found further ahead", () => {
    const race = read(WAITING, [FAILED, 500_500], PASSED_AT + MINUTE_MS);
    expect([race.status, awaited(race)]).toEqual(["active", ["Otter"]]);
  });

  test("goes to the one who was read after an hour of tries, or at the end", () => {
    expect(read(WAITING, [10_100, FAILED], PASSED_AT + HOUR_MS - 1).status).toBe("active");
    expect(read(WAITING, [10_100, FAILED], PASSED_AT + HOUR_MS).winnerName).toBe("Otter");
    expect(judgeRace(WAITING, [null, null], END).winnerName).toBe("Otter");
  });

  test("is not decided by hours in which nobody was read", () => {
    expect(judgeRace(WAITING, [null, null], PASSED_AT + 5 * HOUR_MS)).toBe(WAITING);
  });
});

describe("a last reading with two minutes' grace", () => {
  const readLast = (race, xps, at) => read(race, xps, at, LAST_READING_GRACE_MS);

  test("gives the final gains, and can win", () => {
    const race = readLast(ACTIVE, [3_100, 1_300], END + 5_000);
    expect([race.status, race.calledOff, gains(race)]).toEqual(["expired", null, [3_000, 800]]);
    expect(readLast(ACTIVE, [10_100, 500], END + 5_000).winnerName).toBe("Otter");
  });

  test("is waited for, and is taken once for each racer", () => {
    const half = readLast(ACTIVE, [3_100, FAILED], END);
    expect(half.status).toBe("active");
    const race = readLast(half, [99_000, 1_300], END + MINUTE_MS);
    expect([race.status, gains(race)]).toEqual(["expired", [3_000, 800]]);
  });

  test("does not count once the grace is over", () => {
    const race = readLast(ACTIVE, [99_000, 500], END + LAST_READING_GRACE_MS + 1);
    expect([race.status, gains(race)]).toEqual(["expired", [0, 0]]);
    expect(race.participants.map((racer) => racer.readAt)).toEqual([START, START]);
  });
});

describe("the verdict", () => {
  test("calls equal gains past the target a dead heat", () => {
    const race = read(ACTIVE, [12_100, 12_500], START + HOUR_MS);
    expect(race).toMatchObject({ status: "finished", winnerName: null });
    expect(raceResultEvent(race, START + HOUR_MS)).toMatchObject({ outcome: "deadHeat" });
  });

  test("counts a reading from before the end even when it is judged after", () => {
    expect(judgeRace(ACTIVE, [reading(10_100, END), null], END + DAY_MS).winnerName).toBe("Otter");
  });

  test("is still reached after a reading under a fast clock", () => {
    const ahead = read(ACTIVE, [200, 600], START + 9 * HOUR_MS);
    expect(read(ahead, [10_100, 600], START + HOUR_MS).winnerName).toBe("Otter");
  });

  test("never goes to a racer who did not lead past the target, whichever look-ups fail", () => {
    const racer = fc.record({ gain: fc.nat(6_000), fails: fc.boolean() });
    fc.assert(
      fc.property(fc.array(fc.tuple(racer, racer), { maxLength: 50, size: "max" }), (passes) => {
        let [race, at, xps] = [read(SCHEDULED, [0, 0], START), START, [0, 0]];
        const leaders = [null];
        for (const pass of passes) {
          [at, xps] = [at + MINUTE_MS, xps.map((xp, place) => xp + pass[place].gain)];
          if (Math.max(...xps) >= 10_000) leaders.push(xps[0] > xps[1] ? "Otter" : "Heron");
          const replies = xps.map((xp, place) => (pass[place].fails ? FAILED : xp));
          race = read(race, replies, at);
          expect(leaders).toContain(race.winnerName);
          if (leaders.length > 1 && !replies.includes(FAILED)) expect(race.status).toBe("finished");
        }
      }),
    );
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
  const passed = read(ACTIVE, [FAILED, 10_500], START + HOUR_MS);
  expect(awaitsVerdict(ACTIVE, START + DAY_MS - 1)).toBe(false);
  expect(awaitsVerdict(ACTIVE, START + DAY_MS)).toBe(true);
  expect(awaitsVerdict(passed, START + HOUR_MS)).toBe(true);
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
