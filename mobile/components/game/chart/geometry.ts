import { MAX_SKILL_XP } from "@rivalry/core/game";
import { levelLines, timeAxis, valueAxis, type Span } from "@rivalry/core/history";

import { timeLabels, valueLabel, type Tick } from "./tickLabels";

/** A digit of the label font, on average. */
const CHARACTER_PT = 6.4;
const TIME_LABEL_PT = 62;
const MARGIN_PT = { top: 8, bottom: 24, right: 12, rightOfLevels: 38 };

export type Size = { width: number; height: number };

/** Where things go in a chart. `left`, `right`, `top` and `bottom` are the plot's edges. */
export type Geometry = Size & {
  left: number;
  right: number;
  top: number;
  bottom: number;
  timeTicks: Tick[];
  valueTicks: Tick[];
  levels: { level: number; xp: number }[];
  toX: (moment: number) => number;
  toY: (value: number) => number;
  momentAt: (x: number) => number;
};

export function measureChart(times: Span, values: Span, size: Size, showsLevels = false): Geometry {
  const yAxis = valueAxis(values);
  const valueTicks = yAxis.ticks
    .filter((at) => !showsLevels || at <= MAX_SKILL_XP)
    .map((at) => ({ at, label: valueLabel(at, yAxis) }));
  const levels = showsLevels ? levelLines(yAxis.span) : [];
  const left = 14 + CHARACTER_PT * Math.max(3, ...valueTicks.map(({ label }) => label.length));
  const right = size.width - MARGIN_PT[levels.length > 0 ? "rightOfLevels" : "right"];
  const [top, bottom] = [MARGIN_PT.top, size.height - MARGIN_PT.bottom];

  const xAxis = timeAxis(times, Math.max(2, Math.floor((right - left) / TIME_LABEL_PT)));
  const [[start, end], [low, high]] = [xAxis.span, yAxis.span];
  return {
    ...size,
    left,
    right,
    top,
    bottom,
    timeTicks: timeLabels(xAxis.ticks),
    valueTicks,
    levels,
    toX: (moment) => left + ((right - left) * (moment - start)) / (end - start),
    toY: (value) => top + ((bottom - top) * (high - value)) / (high - low),
    momentAt: (x) => start + ((end - start) * (x - left)) / (right - left),
  };
}

export function spanOf(values: readonly number[]): Span {
  return [
    values.reduce((low, value) => Math.min(low, value), Infinity),
    values.reduce((high, value) => Math.max(high, value), -Infinity),
  ];
}
