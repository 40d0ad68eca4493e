import { judgeRace, racerGain, recountRace, scheduleRace } from "@rivalry/core/race";
import { DAY_MS, HOUR_MS } from "@rivalry/core/time";
import { describe, expect, test } from "vitest";

const START = 1_000 * DAY_MS;
const TERMS = { skillKey: "mining", targetXp: 10_000, durationDays: 1 };
const FIRST = { xp: 100, askedAt: START, readAt: START };
const RACE = judgeRace(
  { ...scheduleRace(TERMS, ["Otter", "Heron"]), createdAt: START },
  [FIRST, FIRST],
  START,
);

const point = (value, fromHour, toHour = fromHour, isBaseline = false) => ({
  value,
  takenAt: START + fromHour * HOUR_MS,
  confirmedAt: START + toHour * HOUR_MS,
  isBaseline,
});
const recount = (otter, heron) => recountRace(RACE, [otter, heron], START + 3 * DAY_MS);

describe("a race that is judged again", () => {
  const otter = [point(100, 0), point(10_100, 5, 30)];

  test.each([
    [5.5, "Heron"],
    [9, "Otter"],
  ])("waits an hour for the other racer: read at hour %d, %s wins", (hour, winnerName) => {
    expect(recount(otter, [point(100, 0, 4), point(500_000, hour)]).winnerName).toBe(winnerName);
  });

  test("counts no step up to a new baseline, and nothing after the end", () => {
    const race = recount(
      [point(100, 0), point(3_000_000, 2, 2, true), point(3_004_000, 3)],
      [point(100, 0), point(50_000, 25)],
    );
    expect([race.status, race.participants.map(racerGain)]).toEqual(["expired", [4_000, 0]]);
  });

  test("takes no older value in place of a deleted baseline", () => {
    const race = recount([point(100, -48), point(90_000, 2)], [point(100, 0, 30)]);
    expect(race.participants.map(racerGain)).toEqual([0, 0]);
  });
});
