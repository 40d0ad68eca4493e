import {
  KNOWN_BOSSES,
  KNOWN_SKILLS,
  MAX_SKILL_XP,
  figuresOf,
  xpForLevel,
  type Metric,
  type Stats,
} from "@rivalry/core/game";
import { HIDDEN_VALUE, type MetricValues, type SnapshotSource } from "@rivalry/core/history";
import { DAY_MS } from "@rivalry/core/time";
import { randomLcg } from "d3-random";

import { buildStats } from "./stats.ts";

export type Reading = {
  stats: Stats;
  takenAt: number;
  confirmedAt?: number;
  source?: SnapshotSource;
};

export type PlayStyle = {
  seed: number;
  count: number;
  /** The time from the first reading to the last. Defaults to one reading a day. */
  spanMs?: number;
  endAt: number;
  /** Roughly the level of each skill at the start. */
  level?: number;
  xpPerDay?: number;
  /** The share of bosses that the player has killed. */
  bossShare?: number;
  /** A boss that the player kills on most days, whatever else they do. */
  regularBoss?: string;
};

/** Months of plausible play: a few skills at a time, bursts and lulls, and ranks that drift. */
export function inventHistory(style: PlayStyle): Reading[] {
  const { seed, count, endAt, regularBoss, spanMs = (count - 1) * DAY_MS } = style;
  const random = randomLcg(seed);
  // The first draws from neighbouring seeds are alike.
  Array.from({ length: 4 }, random);
  const {
    level = 40 + 50 * random(),
    xpPerDay = 40_000 + 300_000 * random(),
    bossShare = 0.6 * random(),
  } = style;
  const pick = <T>(items: readonly T[]): T => items[Math.floor(random() * items.length)] as T;

  const startLevel = (): number =>
    Math.max(10, Math.min(104, Math.round(level - 12 + 24 * random())));
  const xp = Object.fromEntries(
    KNOWN_SKILLS.map((key) => [key, Math.floor(xpForLevel(startLevel()) * (1 + random() / 10))]),
  );
  const bosses = KNOWN_BOSSES.filter(() => random() < bossShare);
  const kills = Object.fromEntries(bosses.map((key) => [key, 1 + Math.floor(900 * random() ** 3)]));
  const stepMs = spanMs / Math.max(1, count - 1);
  let favourite = pick(KNOWN_SKILLS);
  let rankDrift = 0;

  return Array.from({ length: count }, (_, index) => {
    if (random() < 0.2) favourite = pick(KNOWN_SKILLS);
    for (const key of [favourite, favourite, pick(KNOWN_SKILLS), pick(KNOWN_SKILLS)]) {
      const gain = Math.ceil(0.75 * random() ** 2 * xpPerDay * (stepMs / DAY_MS)) + 1;
      xp[key] = Math.min(MAX_SKILL_XP, (xp[key] ?? 0) + gain);
    }
    const boss = bosses.length > 0 && random() < 0.4 ? pick(bosses) : null;
    if (boss) kills[boss] = (kills[boss] ?? 0) + Math.ceil(15 * random());
    const luck = random();
    rankDrift += Math.floor(150 * luck);
    if (regularBoss) kills[regularBoss] = (kills[regularBoss] ?? 5) + Math.floor(25 * luck ** 3);

    const stepsLeft = count - 1 - index;
    const jitter = stepsLeft > 0 && index > 0 ? 0.3 * (random() - 0.5) : 0;
    return {
      stats: buildStats({ xp, kills, rankDrift }),
      takenAt: Math.round(endAt - (stepsLeft + jitter) * stepMs),
    };
  });
}

/** Distinct valid names: "Moss Otter", "Tin Otter" and so on, for up to 400. */
export function inventNames(count: number): string[] {
  const firsts =
    "Moss Tin Reed Oak Fen Ash Bog Elm Fern Flint Gale Haze Iron Jade Kelp Lime Mist Peat Rust Sedge".split(
      " ",
    );
  const lasts =
    "Otter Heron Pike Vole Shrew Stoat Crane Newt Wren Adder Badger Finch Hare Lynx Marten Moth Rook Toad Trout Weasel".split(
      " ",
    );
  return Array.from(
    { length: count },
    (_, i) => `${firsts[i % 20]} ${lasts[(i + Math.floor(i / 20)) % 20]}`,
  );
}

/** For `buildHistory`, without storage. */
export function valuesIn(readings: readonly (Stats | null)[], metric: Metric): MetricValues {
  const figures = readings.map((stats) => figuresOf(stats, metric));
  return {
    values: figures.map(({ value }) => value ?? HIDDEN_VALUE),
    levels: figures.map(({ level }) => level ?? 0),
  };
}
