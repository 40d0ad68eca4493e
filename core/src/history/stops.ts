import { bisector } from "d3-array";
import { timeDay } from "d3-time";

import { HOUR_MS, MINUTE_MS } from "../time/index.ts";
import type { Vertex } from "./line.ts";

const SHORTEST_DAY_MS = 23 * HOUR_MS;

type Line = { path: readonly Vertex[]; dots?: readonly Vertex[] };

const byTime = bisector((vertex: Vertex) => vertex.x);

/**
 * The moments at which a chart can be read, in order: its snapshots and changes, and the start of
 * each other day on which a value is known to have held.
 */
export function chartStops(lines: readonly Line[]): number[] {
  const events = lines
    .flatMap(({ path, dots = [] }, line) => {
      const changes = path.filter(({ y }, index) => y !== path[index - 1]?.y);
      return [...new Set([...changes, ...dots].map(({ x }) => x))].map((at) => ({ at, line }));
    })
    .sort((one, other) => one.at - other.at)
    // One sync reads two players a moment apart.
    .filter(({ at, line }, index, all) => {
      const next = all[index + 1];
      return !next || next.line === line || next.at - at >= MINUTE_MS;
    })
    .map(({ at }) => at);

  const end = Math.max(...lines.map(({ path }) => path.at(-1)?.x ?? 0));
  if (dayOf(end) > (events.at(-1) ?? end)) events.push(end);

  const isKnown = (day: number): boolean => lines.some(({ path }) => heldAt(path, day)?.x === day);
  return events.flatMap((at, index) => {
    const next = events[index + 1] ?? at;
    // A long history has thousands of readings hours apart, and the calendar is slow to ask.
    const nextDay = next - at < SHORTEST_DAY_MS ? at : dayOf(next);
    if (nextDay - at < SHORTEST_DAY_MS) return at;
    const days = timeDay.range(new Date(at + 1), new Date(nextDay));
    return [at, ...days.map(Number).filter(isKnown)];
  });
}

/** The value that held at a moment, never a later one, with the last time up to then that it was known. */
export function heldAt(path: readonly Vertex[], moment: number): Vertex | null {
  const next = byTime.right(path, moment);
  const vertex = path[next - 1];
  if (!vertex) return null;
  return path[next]?.y === vertex.y ? { x: moment, y: vertex.y } : vertex;
}

function dayOf(moment: number): number {
  return Number(timeDay.floor(new Date(moment)));
}
