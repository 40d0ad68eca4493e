import { LTTB } from "downsample";

import { gainBetween, type Gain } from "./gain.ts";
import type { Series } from "./series.ts";
import type { TimeWindow } from "./window.ts";

export type Vertex = { x: number; y: number };

export type ChartLine = {
  /** The snapshots taken inside the window. */
  dots: Series;
  /** Runs through the known moments that the gain covers, so it is flat wherever a value held. */
  path: Vertex[];
  gain: Gain | null;
};

export function chartLine(series: Series, window: TimeWindow): ChartLine {
  const dots = series.filter(({ takenAt }) => takenAt >= window.from && takenAt <= window.to);
  const gain = gainBetween(series, window);
  if (!gain) return { dots, path: [], gain };

  const path: Vertex[] = [];
  const covered = series.slice(series.indexOf(gain.first), series.lastIndexOf(gain.last) + 1);
  for (const { takenAt, confirmedAt, value } of covered) {
    const [from, to] = [Math.max(takenAt, gain.from), Math.min(confirmedAt, gain.to)];
    path.push({ x: from, y: value });
    if (to > from) path.push({ x: to, y: value });
  }
  return { dots, path, gain };
}

/** For drawing only. It keeps the first vertex, the last and the shape. */
export function thinPath(path: Vertex[], maxVertices: number): Vertex[] {
  return path.length <= maxVertices
    ? path
    : Array.from(LTTB(path, maxVertices) as ArrayLike<Vertex>);
}
