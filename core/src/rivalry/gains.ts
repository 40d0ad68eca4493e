import type { Figures } from "../game/index.ts";
import {
  gainBetween,
  haveSameDates,
  olderStart,
  sharedWindow,
  usualDates,
  type Gain,
  type History,
  type Series,
  type TimeWindow,
} from "../history/index.ts";
import { compareBy, type Comparison, type Metrics } from "./compare.ts";
import { SIDES, type Side } from "./rivalry.ts";

export type PairHistory = Record<Side, History>;

/** A row's `value` is the XP or kills gained, and its `level` the levels gained. */
export type GainComparison = Comparison & {
  /** The dates that the gains really run between. */
  covered: TimeWindow;
};

/** The window for two players' gains: the period, or the part of it in which both were read. */
export function pairWindow(history: PairHistory, period: TimeWindow): TimeWindow | null {
  return sharedWindow(readingsOf(history.me), readingsOf(history.rival), period);
}

/** Null where the two have too little history in common. A gain that is not known counts as 0. */
export function compareGains(
  metrics: Metrics,
  history: PairHistory,
  period: TimeWindow,
): GainComparison | null {
  const window = pairWindow(history, period);
  if (!window) return null;

  const [myDates, rivalDates] = SIDES.map((side) => gainBetween(readingsOf(history[side]), window));
  const covered = myDates && rivalDates && usualDates([myDates, rivalDates]);
  if (!covered) return null;

  const comparison = compareBy(metrics, (metric) => {
    const mine = gainBetween(history.me.series(metric), window);
    const theirs = gainBetween(history.rival.series(metric), window);
    const isWhole =
      mine && theirs && haveSameDates(mine, myDates) && haveSameDates(theirs, rivalDates);
    return {
      me: figuresOfGain(mine),
      rival: figuresOfGain(theirs),
      isApproximate: metric.kind === "skill" && !isWhole,
    };
  });
  return { ...comparison, covered };
}

/** Where a gap in the readings cuts a period short: the older reading to offer as "Since". */
export function olderSharedStart(history: PairHistory, period: TimeWindow): number | null {
  const starts = SIDES.flatMap((side) => olderStart(readingsOf(history[side]), period) ?? []);
  return starts.length > 0 ? Math.min(...starts) : null;
}

/** When a player was read, whatever the hiscores hid. */
export function readingsOf({ snapshots }: History): Series {
  return snapshots.map((snapshot) => ({ ...snapshot, value: 0, level: 0 }));
}

function figuresOfGain(gain: Gain | null): Figures {
  return { value: gain?.amount ?? null, level: gain?.levels ?? null, rank: null };
}
