import { thinPath, type Vertex } from "@rivalry/core/history";
import type { ReactNode } from "react";
import Svg, { Circle, Path } from "react-native-svg";

import { palette, type Tone } from "@/constants/theme";

const DOT_RADIUS_PT = 3;

type Props = { path: Vertex[]; width: number; height: number; tone?: Tone };

/** A line's shape with no axes, beside a figure that says what it shows. It always takes its room. */
export function Sparkline({ path, width, height, tone = "gold" }: Props): ReactNode {
  const vertices = thinPath(path, Math.ceil(width / 2));
  const across = fitter(
    vertices.map(({ x }) => x),
    width,
  );
  const up = fitter(
    vertices.map(({ y }) => y),
    height,
  );
  const points = vertices.map(({ x, y }) => [across(x), height - up(y)]);
  const end = points.at(-1);
  return (
    <Svg aria-hidden width={width} height={height}>
      {end && (
        <>
          <Path
            d={`M${points.join("L")}`}
            fill="none"
            stroke={palette[tone]}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle cx={end[0]} cy={end[1]} r={DOT_RADIUS_PT} fill={palette[tone]} />
        </>
      )}
    </Svg>
  );
}

function fitter(values: readonly number[], length: number): (value: number) => number {
  const low = Math.min(...values);
  const spread = Math.max(...values) - low || 1;
  return (value) => DOT_RADIUS_PT + ((length - 2 * DOT_RADIUS_PT) * (value - low)) / spread;
}
