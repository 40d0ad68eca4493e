import { parseXpAmount, typedTermsSchema } from "@rivalry/core/race";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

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
