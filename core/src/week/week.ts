import { sum } from "d3-array";

import { OVERALL_METRIC, type MetricKind, type Stats } from "../game/index.ts";
import {
  fillsRange,
  gainBetween,
  gainsByMetric,
  olderStart,
  rangeWindow,
  usualDates,
  type Gain,
  type History,
  type MetricGain,
  type TimeWindow,
} from "../history/index.ts";

/** What a player got done. `from` and `to` are the dates that it really covers. */
export type Week = TimeWindow & {
  /** It may be called "this week". */
  isWhole: boolean;
  /** After a break: the older reading that it runs from, in place of seven days ago. */
  since: number | undefined;
  /** Null where the hiscores hide Overall. */
  overall: Gain | null;
  levels: number;
  kills: number;
  /** Largest first, without zeros. */
  gains: Record<MetricKind, MetricGain[]>;
  /** Where the week's first days are not covered: the Overall gain since the reading before them. */
  longer: Gain | null;
};

/**
 * The last seven days or, after a break that leaves them with nothing to show, all that was gained
 * since the reading before it. Null where there is not enough history for either.
 */
export function weekOf(stats: Stats | null, history: History, now: number): Week | null {
  const window = rangeWindow("7d", now);
  const series = history.series(OVERALL_METRIC);
  const from = olderStart(series, window);
  const longer = from === null ? null : gainBetween(series, { ...window, from });
  const isAfterBreak = Boolean(longer?.amount) && !gainBetween(series, window)?.amount;
  const since = isAfterBreak ? longer?.from : undefined;
  const shown = { ...window, from: since ?? window.from };

  const gainsOf = (kind: MetricKind): ReturnType<typeof gainsByMetric> =>
    gainsByMetric(kind, stats, history, shown);
  const overall = gainBetween(series, shown);
  const { gained: skill, unchanged } = gainsOf("skill");
  const dates = overall ?? usualDates([...skill, ...unchanged].map(({ gain }) => gain));
  if (!dates) return null;

  const boss = gainsOf("boss").gained;
  return {
    from: dates.from,
    to: dates.to,
    isWhole: !isAfterBreak && fillsRange(dates, "7d"),
    since,
    overall,
    levels: overall?.levels ?? sum(skill, ({ gain }) => gain.levels),
    kills: sum(boss, ({ gain }) => gain.amount),
    gains: { skill, boss, activity: gainsOf("activity").gained },
    longer: longer && longer.amount > (overall?.amount ?? 0) ? longer : null,
  };
}
