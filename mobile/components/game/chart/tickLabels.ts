import type { ValueAxis } from "@rivalry/core/history";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@rivalry/core/time";
import { format } from "date-fns/format";

import { exact } from "@/locales/format";

const SUFFIXES: Record<number, string> = { 1e3: "K", 1e6: "M", 1e9: "B" };

export type Tick = { at: number; label: string };

export function valueLabel(value: number, { unit, decimals }: ValueAxis): string {
  const size = Math.abs(value);
  const isExact = unit === 1 || size === 0;
  const digits = isExact ? exact(size) : `${(size / unit).toFixed(decimals)}${SUFFIXES[unit]}`;
  return value < 0 ? `−${digits}` : digits;
}

export function timeLabels(ticks: readonly number[]): Tick[] {
  const [first = 0, second = first + DAY_MS] = ticks;
  return ticks.map((at) => ({ at, label: format(at, patternFor(second - first, at)) }));
}

function patternFor(stepMs: number, at: number): string {
  if (stepMs < MINUTE_MS) return "HH:mm:ss";
  // A day is an hour short when the clocks go forward.
  if (stepMs < DAY_MS - HOUR_MS) return format(at, "HH:mm") === "00:00" ? "d MMM" : "HH:mm";
  if (stepMs < 27 * DAY_MS) return "d MMM";
  return stepMs < 360 * DAY_MS ? "MMM ’yy" : "yyyy";
}
