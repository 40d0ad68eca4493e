import { MAX_SKILL_XP } from "@rivalry/core/game";
import {
  levelLines,
  thinPath,
  timeAxis,
  valueAxis,
  type ChartLine,
  type Series,
  type Span,
  type Vertex,
} from "@rivalry/core/history";

import type { Tone } from "@/constants/theme";

import { timeLabels, valueLabel } from "./tickLabels";

export const LABEL_FONT_PT = 11;
/** A digit of the label font, on average. */
const CHARACTER_PT = 6.4;
const TIME_LABEL_PT = 62;
/** About one for every two points of width: more cannot be seen. */
const MAX_VERTICES = 140;

/** One player's line. `baseline` is taken off every value, to draw a gain from zero. */
export type Trace = { name: string; tone: Tone; line: ChartLine; points: Series; baseline: number };

export type Tick = { at: number; label: string };

export type Geometry = {
  width: number;
  height: number;
  padding: { left: number; right: number; top: number; bottom: number };
  domain: { x: [number, number]; y: [number, number] };
  timeTicks: Tick[];
  valueTicks: Tick[];
  levels: { level: number; xp: number }[];
  /** Each trace's path, thinned and with its baseline taken off. */
  paths: Vertex[][];
  toX: (moment: number) => number;
  toY: (value: number) => number;
  momentAt: (x: number) => number;
};

export function measureChart(
  traces: readonly Trace[],
  width: number,
  height: number,
  showsLevels: boolean,
): Geometry {
  const { times, values } = extentsOf(traces);
  const yAxis = valueAxis(values);
  const valueTicks = yAxis.ticks
    .filter((at) => !showsLevels || at <= MAX_SKILL_XP)
    .map((at) => ({ at, label: valueLabel(at, yAxis) }));
  const left = 10 + CHARACTER_PT * Math.max(3, ...valueTicks.map(({ label }) => label.length));
  const padding = { left, right: 14, top: 6, bottom: 24 };
  const plotWidth = width - left - padding.right;
  const plotHeight = height - padding.top - padding.bottom;

  const xAxis = timeAxis(times, Math.max(2, Math.floor(plotWidth / TIME_LABEL_PT)));
  const [[start, end], [low, high]] = [xAxis.span, yAxis.span];
  return {
    width,
    height,
    padding,
    domain: { x: [start, end], y: [low, high] },
    timeTicks: timeLabels(xAxis.ticks),
    valueTicks,
    levels: showsLevels ? levelLines(yAxis.span) : [],
    paths: traces.map(({ line, baseline }) =>
      thinPath(line.path, MAX_VERTICES).map(({ x, y }) => ({ x, y: y - baseline })),
    ),
    toX: (moment) => left + (plotWidth * (moment - start)) / (end - start),
    toY: (value) => padding.top + (plotHeight * (high - value)) / (high - low),
    momentAt: (x) => start + ((end - start) * (x - left)) / plotWidth,
  };
}

function extentsOf(traces: readonly Trace[]): { times: Span; values: Span } {
  const times: [number, number] = [Infinity, -Infinity];
  const values: [number, number] = [Infinity, -Infinity];
  for (const { line, baseline } of traces) {
    const vertices =
      line.path.length > 0 ? line.path : line.dots.map((dot) => ({ x: dot.takenAt, y: dot.value }));
    for (const { x, y } of vertices) {
      times[0] = Math.min(times[0], x);
      times[1] = Math.max(times[1], x);
      values[0] = Math.min(values[0], y - baseline);
      values[1] = Math.max(values[1], y - baseline);
    }
  }
  return { times, values };
}
