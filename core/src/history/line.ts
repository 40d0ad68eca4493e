import { LTTB } from "downsample";

import { gainBetween, type Gain } from "./gain.ts";
import type { Series, SeriesPoint } from "./series.ts";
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
  return { dots, path: gain ? pathThrough(coveredBy(series, gain), gain) : [], gain };
}

/** A value, and the time for which it is known to have held. */
export type Held = Pick<SeriesPoint, "takenAt" | "confirmedAt" | "value">;

/** The points that a gain covers, each with the gain up to it as its value. */
export function runningGain(series: Series, gain: Gain): Held[] {
  let [total, before] = [0, gain.first];
  return coveredBy(series, gain).map((point) => {
    if (!point.isBaseline) total += point.value - before.value;
    before = point;
    return { takenAt: point.takenAt, confirmedAt: point.confirmedAt, value: Math.max(0, total) };
  });
}

/** A line from zero to the gain. */
export function gainPath(series: Series, gain: Gain): Vertex[] {
  return pathThrough(runningGain(series, gain), gain);
}

/** For drawing only. It keeps the first vertex, the last and the shape. */
export function thinPath(path: Vertex[], maxVertices: number): Vertex[] {
  return path.length <= maxVertices
    ? path
    : Array.from(LTTB(path, maxVertices) as ArrayLike<Vertex>);
}

function coveredBy(series: Series, { first, last }: Gain): Series {
  return series.slice(series.indexOf(first), series.lastIndexOf(last) + 1);
}

function pathThrough(points: readonly Held[], covered: TimeWindow): Vertex[] {
  const path: Vertex[] = [];
  for (const { takenAt, confirmedAt, value } of points) {
    const [from, to] = [Math.max(takenAt, covered.from), Math.min(confirmedAt, covered.to)];
    path.push({ x: from, y: value });
    if (to > from) path.push({ x: to, y: value });
  }
  return path;
}
