import { max } from "d3-array";

import { OVERALL_METRIC, metricsOf, type Metric, type Stats } from "../game/index.ts";
import type { History } from "../history/index.ts";
import { DAY_MS } from "../time/index.ts";

export type LastProgress = {
  /** The newest reading that found more XP or kills or, if none did, the first reading. */
  at: number;
  isFound: boolean;
  /** The newest reading. Nothing is known of the time after it. */
  readAt: number;
};

export function lastProgressOf(stats: Stats, history: History): LastProgress | null {
  const [first, latest] = [history.snapshots[0], history.snapshots.at(-1)];
  if (!first || !latest) return null;

  const lastRise = (metric: Metric): number | undefined =>
    history
      .series(metric)
      .findLast(
        ({ value, isBaseline }, i, all) => !isBaseline && value > (all[i - 1]?.value ?? value),
      )?.takenAt;
  const others = (): Metric[] => [...metricsOf("skill", [stats]), ...metricsOf("boss", [stats])];
  // Nearly every snapshot has more total XP than the last, which spares unpacking a hundred rows.
  const overall = lastRise(OVERALL_METRIC);
  const at = overall === latest.takenAt ? overall : max([OVERALL_METRIC, ...others()], lastRise);
  return { at: at ?? first.takenAt, isFound: at !== undefined, readAt: latest.confirmedAt };
}

/** Only time up to the newest reading counts, so no one is called quiet for not having been read. */
export function isQuietFor(days: number, { at, readAt }: LastProgress): boolean {
  return readAt - at >= days * DAY_MS;
}
