import { visibleBoss, visibleSkill } from "@rivalry/core/game";
import {
  withTimesInOrder,
  type RowRef,
  type SeriesPoint,
  type Snapshot,
} from "@rivalry/core/history";

import type { Archive } from "../storage/archive";
import { chunkSeries } from "../storage/chunk";

/** A player's snapshots, back to at least the moment that they were read for. */
export type History = { archive: Archive; latest: Snapshot | null };

/** One row's real values, oldest first. */
export function seriesOf({ archive, latest }: History, row: RowRef, now: number): SeriesPoint[] {
  const points = archive.flatMap((chunk) => chunkSeries(chunk, row));
  return withTimesInOrder([...points, ...latestPoint(latest, row)], now);
}

/**
 * The values around `start` and the last ones, which are all that a gain needs. A table of gains
 * stays quick this way however long the history is.
 */
export function seriesEnds(
  { archive, latest }: History,
  row: RowRef,
  start: number,
  now: number,
): SeriesPoint[] {
  const unread = [...archive];
  const head: SeriesPoint[] = [];
  // Two points inside the range, since a chart with fewer shows no gain.
  while ((head.at(-2)?.takenAt ?? -Infinity) <= start) {
    const chunk = unread.shift();
    if (!chunk) break;
    head.push(...chunkSeries(chunk, row));
  }

  let tail = latestPoint(latest, row);
  for (let chunk = unread.pop(); chunk && tail.length === 0; chunk = unread.pop())
    tail = chunkSeries(chunk, row);
  return withTimesInOrder([...head, ...tail], now);
}

function latestPoint(latest: Snapshot | null, row: RowRef): SeriesPoint[] {
  const skill = row.kind === "skill" ? visibleSkill(latest, row.key) : null;
  const value = row.kind === "skill" ? skill?.xp : visibleBoss(latest, row.key)?.kills;
  if (!latest || value === undefined) return [];
  const { takenAt, confirmedAt, source } = latest;
  return [{ takenAt, confirmedAt, source, value, level: skill?.level ?? 0 }];
}
