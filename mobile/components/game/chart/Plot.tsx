import { memo, useId, type ReactNode } from "react";
import Svg, { Defs, G, Line, LinearGradient, Stop, Text } from "react-native-svg";
import { VictoryArea } from "victory-native/lib/components/victory-area";
import { VictoryAxis } from "victory-native/lib/components/victory-axis";

import { palette, typeface } from "@/constants/theme";
import { t } from "@/locales";

import { Dots } from "./Dots";
import { LABEL_FONT_PT, type Geometry, type Trace } from "./geometry";

const LABELS = {
  fontFamily: typeface.medium,
  fontSize: LABEL_FONT_PT,
  fill: palette.quiet,
  padding: 6,
};
const UNSEEN = { stroke: "transparent" };
const VALUE_AXIS = { axis: UNSEEN, grid: { stroke: palette.raised }, tickLabels: LABELS };
const TIME_AXIS = { axis: { stroke: palette.hairline }, grid: UNSEEN, tickLabels: LABELS };
const MIN_LEVEL_LABEL_GAP_PT = 14;

/** Loading the chart library takes longer than drawing a chart, so it is done ahead of the first. */
export function preloadChart(): unknown {
  return [VictoryArea, VictoryAxis];
}

/** Standalone parts, since a whole `VictoryChart` takes twice as long to draw. */
export const Plot = memo(function Plot({
  traces,
  geometry,
}: {
  traces: readonly Trace[];
  geometry: Geometry;
}): ReactNode {
  const { width, height, padding, domain, timeTicks, valueTicks, paths } = geometry;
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
        crossAxis={false}
        offsetX={padding.left}
        style={VALUE_AXIS}
        tickValues={valueTicks.map(({ at }) => at)}
        tickFormat={(_, index) => valueTicks[index]?.label ?? ""}
      />
      <VictoryAxis
        {...frame}
        offsetY={padding.bottom}
        style={TIME_AXIS}
        tickValues={timeTicks.map(({ at }) => at)}
        tickFormat={(_, index) => timeTicks[index]?.label ?? ""}
      />
      <LevelLines geometry={geometry} />
      {traces.map(({ tone }, index) => {
        const path = paths[index] ?? [];
        const fill = index === 0 ? `url(#${fadeId})` : "none";
        return (
          path.length > 0 && (
            <VictoryArea
              {...frame}
              key={tone}
              data={path}
              y0={() => domain.y[0]}
              groupComponent={<G />}
              style={{
                data: { fill, stroke: palette[tone], strokeWidth: 2.5, strokeLinejoin: "round" },
              }}
            />
          )
        );
      })}
      {traces.map((trace, index) => (
        <Dots key={trace.tone} trace={trace} geometry={geometry} isMain={index === 0} />
      ))}
    </Svg>
  );
});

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
