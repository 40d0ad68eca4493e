import { MAX_LEVEL, type KnownSkill } from "../game/index.ts";
import { COMBAT_METHODS } from "./combat.ts";
import { GATHERING_METHODS } from "./gathering.ts";
import type { TrainingMethod } from "./method.ts";
import { PRODUCTION_METHODS } from "./production.ts";
import { UTILITY_METHODS } from "./utility.ts";

const METHODS: Record<KnownSkill, readonly TrainingMethod[]> = {
  ...COMBAT_METHODS,
  ...GATHERING_METHODS,
  ...PRODUCTION_METHODS,
  ...UTILITY_METHODS,
};

const BANDS = [
  { from: 1, to: 29 },
  { from: 30, to: 49 },
  { from: 50, to: 69 },
  { from: 70, to: MAX_LEVEL },
];

export type LevelBand = { from: number; to: number; methods: TrainingMethod[] };

/** A skill's methods by the level at which they open up. A band that opens none is left out. */
export function levelBands(skill: KnownSkill): LevelBand[] {
  return BANDS.map(({ from, to }) => ({
    from,
    to,
    methods: METHODS[skill].filter(({ minLevel }) => from <= minLevel && minLevel <= to),
  })).filter(({ methods }) => methods.length > 0);
}

/** The bands from the highest with a method open at this level, and those below it, nearest first. */
export function bandsAround(
  skill: KnownSkill,
  level: number,
): Record<"onward" | "earlier", LevelBand[]> {
  const bands = levelBands(skill);
  const opened = bands.filter(({ methods }) => methods.some(({ minLevel }) => minLevel <= level));
  const current = Math.max(0, opened.length - 1);
  return { onward: bands.slice(current), earlier: bands.slice(0, current).reverse() };
}
