import { useId, type ReactNode } from "react";
import Svg, { Defs, G, Line, LinearGradient, Stop, Text } from "react-native-svg";
import { VictoryAxis } from "victory-native/lib/components/victory-axis";
import { Area } from "victory-native/lib/components/victory-primitives/area";

import { palette, typeface } from "@/constants/theme";
import { t } from "@/locales";

import { Dots } from "./Dots";
import { LABEL_FONT_PT, type Geometry, type Trace } from "./geometry";

const VALUE_AXIS = { grid: { stroke: palette.raised }, tickLabels: { padding: 6 } };
const TIME_AXIS = { axis: { stroke: palette.hairline }, tickLabels: { padding: 12 } };
const MIN_LEVEL_LABEL_GAP_PT = 14;

/** Standalone parts, since a whole `VictoryChart` takes twice as long to draw. */
export function Plot({
  traces,
  geometry,
}: {
  traces: readonly Trace[];
  geometry: Geometry;
}): ReactNode {
  const { width, height, padding, domain, timeTicks, valueTicks, paths, toX, toY } = geometry;
  const fadeId = `fade${useId().replace(/\W/g, "")}`;
  const frame = { standalone: false, width, height, padding, domain };
  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={fadeId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={palette.gold} stopOpacity={0.28} />
          <Stop offset="1" stopColor={palette.gold} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <VictoryAxis
        {...frame}
        dependentAxis
        axisComponent={<Nothing />}
        crossAxis={false}
        offsetX={padding.left}
        style={VALUE_AXIS}
        tickComponent={<Nothing />}
        tickLabelComponent={<TickLabel />}
        tickValues={valueTicks.map(({ at }) => at)}
        tickFormat={(_, index) => valueTicks[index]?.label ?? ""}
      />
      <VictoryAxis
        {...frame}
        gridComponent={<Nothing />}
        offsetY={padding.bottom}
        style={TIME_AXIS}
        tickComponent={<Nothing />}
        tickLabelComponent={<TickLabel />}
        tickValues={timeTicks.map(({ at }) => at)}
        tickFormat={(_, index) => timeTicks[index]?.label ?? ""}
      />
      <LevelLines geometry={geometry} />
      {traces.map(({ tone }, index) => {
        const path = paths[index] ?? [];
        const fill = index === 0 ? `url(#${fadeId})` : "none";
        return (
          path.length > 0 && (
            <Area
              key={tone}
              data={path.map(({ x, y }) => ({ _x: x, _y1: y, _y0: domain.y[0] }))}
              scale={{ x: toX, y: toY }}
              interpolation="linear"
              style={{ fill, stroke: palette[tone], strokeWidth: 2.5, strokeLinejoin: "round" }}
            />
          )
        );
      })}
      {traces.map((trace, index) => (
        <Dots key={trace.tone} trace={trace} geometry={geometry} isMain={index === 0} />
      ))}
    </Svg>
  );
}

type TickProps = { x?: number; y?: number; text?: string; textAnchor?: "start" | "middle" | "end" };

/** The library's own label measures its text, which takes a fifth of the time that a chart does. */
function TickLabel({ x, y = 0, text, textAnchor }: TickProps): ReactNode {
  return (
    <Text
      x={x}
      y={y + LABEL_FONT_PT / 3}
      textAnchor={textAnchor}
      fill={palette.quiet}
      fontFamily={typeface.medium}
      fontSize={LABEL_FONT_PT}
    >
      {text}
    </Text>
  );
}

function Nothing(): null {
  return null;
}

function LevelLines({
  geometry: { levels, padding, width, toY },
}: {
  geometry: Geometry;
}): ReactNode {
  return levels.map(({ level, xp }) => {
    const y = toY(xp);
    return (
      <G key={level}>
        <Line
          x1={padding.left}
          x2={width - padding.right}
          y1={y}
          y2={y}
          stroke={palette.outline}
          strokeDasharray="2 5"
        />
        <Text
          x={padding.left + 2}
          y={y < MIN_LEVEL_LABEL_GAP_PT ? y + 12 : y - 4}
          fill={palette.quiet}
          fontFamily={typeface.bold}
          fontSize={10}
        >
          {t("game.level", { level })}
        </Text>
      </G>
    );
  });
}
