import { KNOWN_SKILLS } from "@rivalry/core/game";
import { bandsAround, levelBands } from "@rivalry/core/guide";
import fc from "fast-check";
import { expect, test } from "vitest";

test.each(KNOWN_SKILLS)(
  "%s has methods from its first level on, in order, with sound rates",
  (skill) => {
    const methods = levelBands(skill).flatMap((band) => band.methods);
    const levels = methods.map(({ minLevel }) => minLevel);
    expect(methods.length).toBeGreaterThanOrEqual(5);
    expect(levels[0]).toBe(skill === "hitpoints" ? 10 : 1);
    expect(levels).toEqual([...levels].sort((a, b) => a - b));
    expect(new Set(methods.map(({ name }) => name)).size).toBe(methods.length);
    for (const { xpPerHour, lowXpPerHour } of methods.filter(
      (method) => method.xpPerHour !== null,
    )) {
      expect(xpPerHour).toBeGreaterThan(lowXpPerHour ?? 0);
    }
  },
);

test("at any level every band shows once, and the first has the highest method that is open", () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...KNOWN_SKILLS),
      fc.integer({ min: 10, max: 99 }),
      (skill, level) => {
        const { onward, earlier } = bandsAround(skill, level);
        const all = levelBands(skill);
        expect([...earlier.toReversed(), ...onward]).toEqual(all);
        const highest = all
          .flatMap(({ methods }) => methods)
          .findLast(({ minLevel }) => minLevel <= level);
        expect(onward[0].methods).toContain(highest);
      },
    ),
  );
});
