import { greatest, max } from "d3-array";

import type { History } from "../history/index.ts";
import { DAY_MS } from "../time/index.ts";
import { ONE_SYNC_MS, type Competition } from "./competition.ts";

/** A sync that missed a few members is still the clan's sync. */
const NEARLY_ALL = 0.9;

/**
 * When the clan was last read as a whole, up to its closing sync. Me and my rivals are read more
 * often than the rest, and would gain hours on them if everyone's own last reading counted.
 */
export function lastClanSync(
  { createdAt, openedAt, endAt }: Competition,
  histories: readonly History[],
): number | null {
  const moments = histories
    .flatMap(({ snapshots }) =>
      snapshots.flatMap(({ takenAt, confirmedAt }) => [takenAt, confirmedAt]),
    )
    .filter((moment) => moment >= createdAt && moment <= endAt + ONE_SYNC_MS);
  const last = syncOfLastDay(moments, histories);

  // A sync that was cut short gives way to an earlier one, unless that is the opening.
  let sync = last;
  while (sync && 2 * sync.readCount <= histories.length) {
    const [from, to] = [(openedAt ?? createdAt) + ONE_SYNC_MS, sync.at - DAY_MS];
    sync = syncOfLastDay(
      moments.filter((moment) => moment > from && moment < to),
      histories,
    );
  }
  return (sync ?? last)?.at ?? null;
}

/** Among the last day of these moments, the latest at which about the most members had just been read. */
function syncOfLastDay(
  moments: readonly number[],
  histories: readonly History[],
): { at: number; readCount: number } | undefined {
  const dayBefore = (max(moments) ?? 0) - DAY_MS;
  const recent = histories.map(({ snapshots }) =>
    snapshots.filter(({ confirmedAt }) => confirmedAt >= dayBefore - ONE_SYNC_MS),
  );
  const syncs = [...new Set(moments.filter((moment) => moment >= dayBefore))].map((at) => ({
    at,
    readCount: recent.filter((snapshots) =>
      snapshots.some(
        ({ takenAt, confirmedAt }) => takenAt <= at && confirmedAt >= at - ONE_SYNC_MS,
      ),
    ).length,
  }));
  const enough = NEARLY_ALL * (max(syncs, (sync) => sync.readCount) ?? 0);
  return greatest(
    syncs.filter((sync) => sync.readCount >= enough),
    (sync) => sync.at,
  );
}
