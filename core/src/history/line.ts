import { bisector } from "d3-array";
import { LTTB } from "downsample";

import { DAY_MS } from "../time/index.ts";
import { chartGain, rangeStart, type Gain, type Range } from "./gain.ts";
import type { SeriesPoint } from "./snapshot.ts";

export type Vertex = { x: number; y: number };

export type ChartLine = {
  /** The snapshots taken inside the range. */
  dots: SeriesPoint[];
  /** Empty with fewer than two dots. Flat wherever a value is known to have held. */
  path: Vertex[];
  /** From the path's first vertex to its last. */
  gain: Gain | null;
  /** The last value before the first dot, if it is known. */
  previous: SeriesPoint | null;
};

export function chartLine(points: readonly SeriesPoint[], range: Range, now: number): ChartLine {
  const start = rangeStart(range, now);
  const dots = points.filter((point) => point.takenAt >= start);
  const previous = points[points.length - dots.length - 1] ?? null;
  if (dots.length < 2) return { dots, path: [], gain: null, previous };

  const path: Vertex[] = [];
  for (const { takenAt, confirmedAt, value } of points) {
    if (confirmedAt < start) continue;
    const from = Math.max(takenAt, start);
    path.push({ x: from, y: value });
    if (confirmedAt > from) path.push({ x: confirmedAt, y: value });
  }
  return { dots, path, gain: chartGain(points, range, now), previous };
}

/** For drawing only. It keeps the first vertex, the last and the shape. */
export function thinPath(path: Vertex[], maxVertices: number): Vertex[] {
  return path.length <= maxVertices
    ? path
    : Array.from(LTTB(path, maxVertices) as ArrayLike<Vertex>);
}

/** A gain made in less than a day is not stretched to one. */
export function gainPerDay({ amount, from, to }: Gain): number {
  return Math.round(amount / Math.max(1, (to - from) / DAY_MS));
}

const byTime = bisector((dot: SeriesPoint) => dot.takenAt);

/** The index of the dot nearest to a moment. */
export function nearestDot(dots: readonly SeriesPoint[], moment: number): number {
  return byTime.center(dots, moment);
}
