import type { LucideIconData } from "lucide-react-native";
import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";

/** The side of the square that an icon is drawn in. */
export const ICON_GRID = 24;
export const ICON_STROKE = {
  fill: "none",
  strokeWidth: 2,
  strokeLinecap: "round",
  strokeLinejoin: "round",
} as const;

type Props = { icon: LucideIconData; color: string; size: number };

/** For icons that show by the dozen. Lucide's own components make a view of every stroke, and style each one. */
export function LightIcon({ icon, color, size }: Props): ReactNode {
  const viewBox = `0 0 ${ICON_GRID} ${ICON_GRID}`;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={viewBox} {...ICON_STROKE}>
      <Path d={outlineOf(icon)} stroke={color} />
    </Svg>
  );
}

/** An icon's paths and circles as one path. It may have no other shapes. */
export function outlineOf({ node }: LucideIconData): string {
  const strokes = node.map(([tag, { d, cx, cy, r }]) =>
    tag === "circle"
      ? `M${cx} ${cy}m-${r} 0a${r} ${r} 0 0 0 ${2 * Number(r)} 0a${r} ${r} 0 0 0 ${-2 * Number(r)} 0`
      : // A path's first move may be relative, so each starts from the origin again.
        `M0 0${d}`,
  );
  return strokes.join("");
}
