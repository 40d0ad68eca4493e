import { KNOWN_SKILLS } from "@rivalry/core/game";
import { DAY_MS } from "@rivalry/core/time";
import { buildStats } from "@rivalry/testing/stats";
import fc from "fast-check";

export const NOW = Date.parse("2027-01-06T12:00:00Z");

const someXp = fc.oneof(fc.constantFrom(0, 13_034_431, 200_000_000), fc.nat(200_000_000));

/** Readings with ties, hidden rows, and rows that only one player has. */
export const anyStats = fc
  .record({
    xp: fc.dictionary(fc.constantFrom(...KNOWN_SKILLS, "brewing"), someXp),
    kills: fc.dictionary(
      fc.constantFrom("Obor", "Vorkath", "Zulrah", "Tallow Wyrm"),
      fc.integer({ min: -1, max: 6 }),
    ),
    hidden: fc.subarray(["overall", "attack", "mining"]),
    without: fc.subarray(["sailing"]),
  })
  .map(buildStats);

/** A value first read this many days ago, and last confirmed `heldUntil` days ago. */
export function point(daysAgo, value, heldUntil = daysAgo, level = 1) {
  return {
    takenAt: NOW - daysAgo * DAY_MS,
    confirmedAt: NOW - heldUntil * DAY_MS,
    value,
    level,
    source: "auto",
  };
}
