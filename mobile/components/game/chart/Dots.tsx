import type { Vertex } from "@rivalry/core/history";
import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { palette, type Tone } from "@/constants/theme";

import type { Geometry } from "./geometry";

/** Beyond this many, automatic snapshots would only thicken the line, and manual ones alone are marked. */
const MAX_DOTS = 31;
const MAX_DIAMONDS = 100;

export type Dot = Vertex & { isManual: boolean };

type Props = { dots: readonly Dot[]; tone: Tone; geometry: Geometry; testID: string };

/** An automatic snapshot is a small disc, and a manual one a hollow diamond. */
export function Dots({ dots, tone, geometry: { toX, toY }, testID }: Props): ReactNode {
  const r = dots.length > 12 ? 2.5 : 4;
  const outline = (dot: Dot): string => {
    const [x, y] = [toX(dot.x), toY(dot.y)];
    return dot.isManual
      ? `M${x} ${y - 6}l6 6-6 6-6-6z`
      : `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;
  };
  const disc = { fill: palette[tone] };
  const diamond = { fill: palette.card, stroke: palette[tone], strokeWidth: 2 };

  if (dots.length <= MAX_DOTS) {
    return dots.map((dot, index) => (
      <Path key={index} testID={testID} d={outline(dot)} {...(dot.isManual ? diamond : disc)} />
    ));
  }
  const manual = dots.filter((dot) => dot.isManual).slice(-MAX_DIAMONDS);
  return manual.length > 0 && <Path d={manual.map(outline).join("")} {...diamond} />;
}
