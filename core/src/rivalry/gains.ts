import type { Figures, Metric } from "../game/index.ts";
import {
  gainBetween,
  haveSameDates,
  olderStart,
  sharedWindow,
  usualDates,
  type History,
  type Series,
  type TimeWindow,
} from "../history/index.ts";
import { DAY_MS } from "../time/index.ts";
import { compareBy, type Comparison, type Metrics, type RowReader } from "./compare.ts";
import { SIDES, type Side } from "./rivalry.ts";

export type PairHistory = Record<Side, History>;

/** A row's `value` is the XP or kills gained, and its `level` the levels gained. */
export type GainComparison = Comparison & {
  /** The dates that the gains really run between. */
  covered: TimeWindow;
  /** They run up to both players' newest readings, and so up to the totals. */
  isCurrent: boolean;
  /** The gains in any row, listed or not. */
  readRow: RowReader;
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

  const readRow: RowReader = (metric) => {
    const mine = gainOf(history.me, metric, window, myDates);
    const theirs = gainOf(history.rival, metric, window, rivalDates);
    return {
      me: mine.figures,
      rival: theirs.figures,
      isApproximate: !mine.isWhole || !theirs.isWhole,
    };
  };
  const isCurrent = endsAtNewest(history.me, myDates) && endsAtNewest(history.rival, rivalDates);
  return { ...compareBy(metrics, readRow), covered, isCurrent, readRow };
}

/** Where a gap in the readings cuts a period short: the older reading to offer as "Since". */
export function olderSharedStart(history: PairHistory, period: TimeWindow): number | null {
  const starts = SIDES.flatMap((side) => olderStart(readingsOf(history[side]), period) ?? []);
  return starts.length > 0 ? Math.min(...starts) : null;
}

/** When a player was read, whatever the hiscores hid. */
export function readingsOf({ snapshots }: History): Series {
  return snapshots.map((snapshot) => ({ value: 0, level: 0, ...snapshot }));
}

function endsAtNewest({ snapshots }: History, { to }: TimeWindow): boolean {
  const newest = snapshots.at(-1);
  return !newest || to >= Math.max(newest.takenAt, newest.confirmedAt - DAY_MS);
}

/** A gain is whole if the row was shown on all of `dates`. A boss that never was has not been killed. */
function gainOf(
  history: History,
  metric: Metric,
  window: TimeWindow,
  dates: TimeWindow,
): { figures: Figures; isWhole: boolean } {
  const gain = history.gain(metric, window);
  const wasNeverShown = (): boolean => history.series(metric).length === 0;
  return {
    figures: { value: gain?.amount ?? null, level: gain?.levels ?? null, rank: null },
    isWhole: gain ? haveSameDates(gain, dates) : metric.kind === "boss" && wasNeverShown(),
  };
}
