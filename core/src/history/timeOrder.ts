import { bisector } from "d3-array";

import type { SnapshotInfo } from "./snapshot.ts";

/** One date of one snapshot, as the end of a run of dates that are in order. */
type Stamp = {
  at: number;
  index: number;
  previous?: Stamp;
  /** The end of an earlier run of the same length. */
  replaces?: Stamp;
};

const byTime = bisector((stamp: Stamp) => stamp.at);

/**
 * Snapshots are stored in the order that they were read, with whatever the clock then said. The most
 * dates that agree with that order are kept, and any other snapshot is put between its neighbours.
 */
export function withTimesInOrder(
  snapshots: readonly SnapshotInfo[],
  now: number,
): readonly SnapshotInfo[] {
  const isInOrder = snapshots.every(
    ({ confirmedAt }, index) => confirmedAt <= (snapshots[index + 1]?.takenAt ?? now),
  );
  if (isInOrder) return snapshots;

  let stamp = lastOfLongestRun(snapshots, now);
  let nextAt = now;
  const newestFirst = [...snapshots.entries()].reverse().map(([index, snapshot]) => {
    const kept: number[] = [];
    for (; stamp?.index === index; stamp = stamp.previous) kept.unshift(stamp.at);
    // Spaced evenly back to the last date that is kept.
    const step = stamp ? Math.floor((nextAt - stamp.at) / (index - stamp.index + 1)) : 1;
    nextAt = kept[0] ?? nextAt - step;
    const placed = { ...snapshot, takenAt: nextAt, confirmedAt: kept[1] ?? nextAt };
    const isOpenEnded = nextAt === snapshot.takenAt && placed.confirmedAt < snapshot.confirmedAt;
    return isOpenEnded ? { ...placed, isOpenEnded } : placed;
  });
  return newestFirst.reverse();
}

function lastOfLongestRun(snapshots: readonly SnapshotInfo[], now: number): Stamp | undefined {
  const endsByLength: Stamp[] = [];
  let last: Stamp | undefined;
  snapshots.forEach(({ takenAt, confirmedAt }, index) => {
    for (const at of new Set([takenAt, confirmedAt])) {
      if (at > now) continue;
      const length = byTime.right(endsByLength, at);
      // Of two runs of one length the earlier stands, so that a new reading moves no old date.
      let previous = endsByLength[length - 1];
      while (previous?.replaces && previous.replaces.at <= at) previous = previous.replaces;
      const stamp = { at, index, previous, replaces: endsByLength[length] };
      if (length === endsByLength.length) last = stamp;
      endsByLength[length] = stamp;
    }
  });
  return last;
}
