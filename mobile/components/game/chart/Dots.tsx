import type { SeriesPoint } from "@rivalry/core/history";
import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { palette } from "@/constants/theme";

import type { Geometry, Trace } from "./geometry";

/** Beyond this many, automatic snapshots would only thicken the line, and manual ones alone are marked. */
const MAX_DOTS = 30;
const MAX_DIAMONDS = 100;

type Props = { trace: Trace; geometry: Geometry; isMain: boolean };

/** An automatic snapshot is a small disc, and a manual one a hollow diamond. */
export function Dots({
  trace: { line, baseline, tone },
  geometry: { toX, toY },
  isMain,
}: Props): ReactNode {
  const { dots } = line;
  const radius = dots.length > 12 ? 2.5 : 4;
  const outline = ({ takenAt, value, source }: SeriesPoint): string => {
    const [x, y] = [toX(takenAt), toY(value - baseline)];
    return source === "manual"
      ? `M${x} ${y - 6}l6 6-6 6-6-6z`
      : `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;
  };
  const paint = {
    manual: { fill: palette.card, stroke: palette[tone], strokeWidth: 2 },
    auto: { fill: palette[tone] },
  };

  if (dots.length <= MAX_DOTS) {
    return dots.map((dot, index) => (
      <Path
        key={index}
        testID={isMain ? "chart-point" : "chart-rival-point"}
        d={outline(dot)}
        {...paint[dot.source]}
      />
    ));
  }
  const manual = dots.filter((dot) => dot.source === "manual").slice(-MAX_DIAMONDS);
  return manual.length > 0 && <Path d={manual.map(outline).join("")} {...paint.manual} />;
}
