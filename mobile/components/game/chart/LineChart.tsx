import { chartStops, heldAt, type Vertex } from "@rivalry/core/history";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import Svg, { G } from "react-native-svg";

import { corner, palette, type Tone } from "@/constants/theme";
import { dayAndTime, exact } from "@/locales/format";

import { Axes } from "./Axes";
import { Curve } from "./Curve";
import { Dots, type Dot } from "./Dots";
import { measureChart, spanOf, type Size } from "./geometry";
import { Inspector } from "./Inspector";
import type { ReadoutRow } from "./Readout";

const MARKER_PT = 14;
/** A finger on a dot's left half means the dot, and not the time before it. */
const AIM_PT = 3;

export type Line = {
  name: string;
  tone: Tone;
  /** Moments and values, oldest first. */
  path: Vertex[];
  dots?: readonly Dot[];
  /** Replaces the plain value in the readout. */
  read?: (moment: number) => Pick<ReadoutRow, "value" | "detail">;
};

type Props = Size & {
  /** The first is filled, and lies on top. */
  lines: readonly Line[];
  /** The chart in a sentence, for a screen reader. */
  label: string;
  /** For a value that holds until it jumps, such as a score. */
  isStepped?: boolean;
  showsLevels?: boolean;
  onDelete?: (moment: number) => void;
};

/** Any lines over time, under a readout of the chosen moment. */
export function LineChart(props: Props): ReactNode {
  const { width, height, label, isStepped, showsLevels, onDelete } = props;
  const lines = props.lines.map(({ path, dots = [], ...line }) => ({
    ...line,
    dots,
    path: path.length === 0 ? [...dots] : isStepped ? asSteps(path) : path,
  }));
  const vertices = lines.flatMap(({ path }) => path);
  if (vertices.length === 0) return null;

  const [times, values] = [spanOf(vertices.map(({ x }) => x)), spanOf(vertices.map(({ y }) => y))];
  const geometry = measureChart(times, values, { width, height }, showsLevels);
  const { toX, toY, left, top, bottom } = geometry;
  const drawn = lines.map(({ name, tone, path, dots }, index) => (
    <G key={name}>
      {path.length > 1 && <Curve {...{ path, tone, geometry }} isFilled={index === 0} />}
      <Dots {...{ dots, tone, geometry }} testID={index ? "chart-rival-point" : "chart-point"} />
    </G>
  ));

  const drawCursor = (moment: number): ReactNode => (
    <>
      <View style={[styles.rule, { height: bottom - top }, placedAt(toX(moment), top)]} />
      {lines.map(({ name, tone, path }) => {
        const held = heldAt(path, moment);
        const look = held && [{ borderColor: palette[tone] }, placedAt(toX(held.x), toY(held.y))];
        return look && <View key={name} style={[styles.marker, look]} />;
      })}
    </>
  );
  return (
    <Inspector
      {...{ label, left, drawCursor }}
      deletion={onDelete && { from: lines[0]?.path[0]?.x ?? Infinity, onDelete }}
      stops={chartStops(lines)}
      momentAt={(x) => geometry.momentAt(x + AIM_PT)}
      read={(moment) => ({
        // A stop at midnight stands for its whole day.
        title: dayAndTime(moment).replace(", 00:00", ""),
        rows: lines.map(({ name, tone, path, read }) => ({
          name,
          tone,
          ...(read?.(moment) ?? { value: exact(heldAt(path, moment)?.y) }),
        })),
      })}
    >
      <Svg width={width} height={height}>
        <Axes geometry={geometry} />
        {drawn.reverse()}
      </Svg>
    </Inspector>
  );
}

function asSteps(path: readonly Vertex[]): Vertex[] {
  return path.flatMap((vertex, index) => [{ ...(path[index - 1] ?? vertex), x: vertex.x }, vertex]);
}

function placedAt(translateX: number, translateY: number): ViewStyle {
  return { transform: [{ translateX }, { translateY }] };
}

const styles = StyleSheet.create({
  rule: { position: "absolute", top: 0, left: -0.5, width: 1, backgroundColor: palette.outline },
  marker: {
    position: "absolute",
    top: -MARKER_PT / 2,
    left: -MARKER_PT / 2,
    width: MARKER_PT,
    height: MARKER_PT,
    borderRadius: corner.pill,
    borderWidth: 3,
    backgroundColor: palette.ink,
  },
});
