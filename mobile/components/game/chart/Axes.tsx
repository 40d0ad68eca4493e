import type { ReactNode } from "react";
import { G, Path, Text } from "react-native-svg";

import { palette, textStyles } from "@/constants/theme";
import { t } from "@/locales";

import type { Geometry } from "./geometry";

const { fontFamily, fontSize } = textStyles.tiny;
/** From the middle of a label down to its baseline. */
const DROP_PT = fontSize / 3;

/** Every label lies outside the plot, where no line can cross it. */
export function Axes({ geometry }: { geometry: Geometry }): ReactNode {
  const { left, right, bottom, timeTicks, valueTicks, levels, toX, toY } = geometry;
  const rule = (y: number): string => `M${left} ${y}H${right}`;
  return (
    <G fill={palette.quiet} fontFamily={fontFamily} fontSize={fontSize}>
      <Path
        d={rule(bottom) + valueTicks.map(({ at }) => rule(toY(at))).join("")}
        stroke={palette.hairline}
      />
      {levels.length > 0 && (
        <Path
          d={levels.map(({ xp }) => rule(toY(xp))).join("")}
          stroke={palette.outline}
          strokeDasharray="2 5"
        />
      )}
      {valueTicks.map(({ at, label }, index) => (
        <Text key={index} x={left - 8} y={toY(at) + DROP_PT} textAnchor="end">
          {label}
        </Text>
      ))}
      {timeTicks.map(({ at, label }, index) => (
        <Text
          key={index}
          x={Math.min(toX(at), geometry.width - (label.length * fontSize) / 3.5)}
          y={bottom + 14 + DROP_PT}
          textAnchor="middle"
        >
          {label}
        </Text>
      ))}
      {levels.map(({ level, xp }, index) => (
        <Text key={index} x={right + 9} y={toY(xp) + DROP_PT}>
          {t("chart.shortLevel", { level })}
        </Text>
      ))}
    </G>
  );
}
