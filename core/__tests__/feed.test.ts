import { achievementsBetween, feedRows, mostNotable, withoutKnown } from "@rivalry/core/feed";
import { MAX_SKILL_XP, OVERALL, levelForXp } from "@rivalry/core/game";
import fc from "fast-check";
import { expect, test } from "vitest";

const at = (xp) => ({ xp, level: levelForXp(xp) });
const brief = (events) => events.map(({ type, level, xp }) => `${type} ${level ?? xp}`);
const between = (...climb) =>
  achievementsBetween(...climb, { playerId: "otter", playerName: "Moss Otter" });

let nextId = 0;
const event = (more) => ({
  id: String(nextId++),
  playerId: "otter",
  playerName: "Moss Otter",
  type: "levelUp",
  skillKey: "fishing",
  level: 70,
  occurredAt: 1,
  ...more,
});

test("each level, 99 and each XP mark is an achievement", () => {
  expect(brief(between("fishing", at(9_999_999), at(13_034_431)))).toEqual([
    "levelUp 97",
    "levelUp 98",
    "levelUp 99",
    "milestone 99",
    "milestone 10000000",
  ]);
});

test("Overall has a milestone at each hundred levels, and none for XP", () => {
  const [from, to] = [
    { level: 1_200, xp: 0 },
    { level: 1_400, xp: 60e6 },
  ];
  expect(brief(between(OVERALL, from, to))).toEqual(["milestone 1300", "milestone 1400"]);
});

test("the achievements of a climb do not depend on how often it was synced", () => {
  const xp = fc.oneof(fc.nat(2e6), fc.nat(MAX_SKILL_XP), fc.constantFrom(1e6, 13_034_431));
  fc.assert(
    fc.property(fc.array(xp, { minLength: 2 }), (xps) => {
      const climb = xps.sort((a, b) => a - b).map(at);
      const stepwise = climb.slice(1).flatMap((to, i) => between("mining", climb[i], to));
      const atOnce = between("mining", climb[0], climb.at(-1));
      expect(brief(stepwise).sort()).toEqual(brief(atOnce).sort());
    }),
  );
});

test("rows hold every event once, newest first, and join only one sync's levels in a skill", () => {
  const anyEvent = fc.record({
    playerId: fc.constantFrom("otter", "heron"),
    type: fc.constantFrom("levelUp", "milestone"),
    skillKey: fc.constantFrom("fishing", "mining"),
    level: fc.nat(99),
    occurredAt: fc.nat(3),
  });
  fc.assert(
    fc.property(fc.array(anyEvent.map(event), { maxLength: 40 }), (events) => {
      const rows = feedRows(events);
      expect(rows.reduce((sum, row) => sum + (row.levels || 1), 0)).toBe(events.length);
      rows.forEach((row, i) => {
        expect(row.occurredAt).toBeLessThanOrEqual(rows[i - 1]?.occurredAt ?? Infinity);
        const alike = events.filter((other) =>
          row.type === "levelUp"
            ? ["playerId", "type", "skillKey", "occurredAt"].every((key) => other[key] === row[key])
            : other.id === row.id,
        );
        expect([row.levels || 1, row.level]).toEqual([
          alike.length,
          Math.max(...alike.map(({ level }) => level)),
        ]);
      });
    }),
  );
});

test("a 99 and the levels that led to it are one row, in whatever order they come", () => {
  const events = between("fishing", at(10_000_000), at(13_034_431)).map(event);
  fc.assert(
    fc.property(fc.shuffledSubarray(events, { minLength: events.length }), (shuffled) => {
      expect(feedRows(shuffled)).toMatchObject([{ kind: "maxLevel", level: 99, levels: 3 }]);
    }),
  );
});

test("a partner's event is dropped where it is known already, whatever its date and spelling", () => {
  const shared = [70, 71, 71].map((level) =>
    event({ playerName: "moss_otter", level, occurredAt: 9 }),
  );
  expect(withoutKnown(shared, [event()])).toEqual([shared[1]]);
});

test("my own news leads a notification, and a race result leads that", () => {
  const theirs = event({ playerId: "heron", type: "milestone" });
  const [mine, result] = [
    event(),
    event({ playerId: "heron", type: "raceResult", opponent: { id: "otter" } }),
  ];
  expect(mostNotable([theirs, mine], "otter")).toBe(mine);
  expect(mostNotable([theirs, mine, result], "otter")).toBe(result);
});
