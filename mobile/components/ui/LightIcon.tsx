import type { LucideIconData } from "lucide-react-native";
import type { ReactNode } from "react";
import Svg, { Circle, Path } from "react-native-svg";

type Props = { icon: LucideIconData; color: string; size: number };

/**
 * For icons that show by the dozen. Lucide's own components make a view of every stroke, and style
 * each one. This draws only the paths and circles of an icon.
 */
export function LightIcon({ icon: { node }, color, size }: Props): ReactNode {
  const shapes = (name: string): Record<string, string>[] =>
    node.flatMap(([tag, shape]) => (tag === name ? shape : []));
  // A path's first move may be relative, so each starts from the origin again.
  const strokes = shapes("path").map(({ d }) => `M0 0${d}`);
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={strokes.join("")} />
      {shapes("circle").map(({ key, ...circle }) => (
        <Circle key={key} {...circle} />
      ))}
    </Svg>
  );
}
