import type { GainBar, TimeWindow } from "@rivalry/core/history";
import { DAY_MS } from "@rivalry/core/time";
import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import { palette, type Tone } from "@/constants/theme";

import { Axes } from "./Axes";
import { measureChart, spanOf, type Size } from "./geometry";
import { Inspector } from "./Inspector";
import type { ReadoutText } from "./Readout";
import type { Tick } from "./tickLabels";

const FILLED_SHARE = 0.7;
const MAX_GROUP_PT = 40;
const CORNER_PT = 4;
const MAX_WEEKDAY_LABELS = 8;

type Props = Size & {
  /** One for each player. Their bars for one day or week stand side by side. */
  sets: readonly { tone: Tone; bars: readonly GainBar[] }[];
  label: string;
  read: (slot: TimeWindow) => ReadoutText;
};

/** Gains by day or week. The part of a bar that is an average is pale. */
export function BarChart({ sets, width, height, label, read }: Props): ReactNode {
  const all = sets.flatMap(({ bars }) => bars).sort((one, other) => one.from - other.from);
  const ends = new Map(all.map(({ from, to }) => [from, to]));
  const slotAt = (from: number): TimeWindow => ({ from, to: ends.get(from) ?? from });
  const stops = [...ends.keys()];
  const amounts = spanOf([0, ...all.map(({ amount }) => amount)]);
  const geometry = measureChart(spanOf([...ends].flat()), amounts, { width, height });
  const { toX, toY, left, right, top, bottom, momentAt } = geometry;

  const slotPt = (right - left) / stops.length;
  const barPt = Math.min(MAX_GROUP_PT, slotPt * FILLED_SHARE) / sets.length;
  const outline = ({ from, to }: TimeWindow, amount: number, place: number): string => {
    if (amount === 0) return "";
    const x = toX((from + to) / 2) + barPt * (place - sets.length / 2);
    const tall = Math.max(1.5, bottom - toY(amount));
    const r = Math.min(CORNER_PT, barPt / 2, tall);
    return `M${x} ${bottom}v${r - tall}q0 ${-r} ${r} ${-r}h${barPt - 2 * r}q${r} 0 ${r} ${r}V${bottom}z`;
  };

  return (
    <Inspector
      {...{ label, stops, left, momentAt }}
      read={(from) => read(slotAt(from))}
      drawCursor={(from) => (
        <View
          style={[
            styles.cursor,
            { top, width: slotPt, height: bottom - top, transform: [{ translateX: toX(from) }] },
          ]}
        />
      )}
    >
      <Svg width={width} height={height}>
        <Axes
          geometry={{ ...geometry, timeTicks: ticksUnder(stops.map(slotAt), geometry.timeTicks) }}
        />
        {sets.map(({ tone, bars }, place) => (
          <G key={tone} fill={palette[tone]}>
            <Path opacity={0.4} d={bars.map((bar) => outline(bar, bar.amount, place)).join("")} />
            <Path d={bars.map((bar) => outline(bar, bar.amount - bar.averaged, place)).join("")} />
          </G>
        ))}
      </Svg>
    </Inspector>
  );
}

/** A day's label goes under the middle of its bar. */
function ticksUnder(slots: readonly TimeWindow[], ticks: Tick[]): Tick[] {
  if (slots.some(({ from, to }) => to - from > 2 * DAY_MS)) return ticks;
  const days =
    slots.length > MAX_WEEKDAY_LABELS
      ? ticks.filter(({ at }) => at !== slots.at(-1)?.to)
      : slots.map(({ from }) => ({ at: from, label: format(from, "EEE") }));
  return days.map(({ at, label }) => ({ at: at + DAY_MS / 2, label }));
}

const styles = StyleSheet.create({
  cursor: {
    position: "absolute",
    left: 0,
    borderRadius: CORNER_PT,
    backgroundColor: palette.hairline,
  },
});
