import { pointAt } from "@rivalry/core/history";
import { useCallback, useEffect, useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Txt } from "@/components/ui/Txt";
import { useRowScale } from "@/components/ui/useFixedRows";
import { corner, palette } from "@/constants/theme";
import { hapticTick } from "@/lib/haptics";
import { t } from "@/locales";
import { dayAndTime, exact, signed } from "@/locales/format";

import { measureChart, type Geometry, type Trace } from "./geometry";
import { Plot } from "./Plot";
import { Scrubber } from "./Scrubber";
import { Stepper } from "./Stepper";

const MARKER_PT = 14;
const READOUT_PT = 42;

type Props = {
  /** The first is the one that is scrubbed, and has at least one dot. */
  traces: readonly [Trace, ...Trace[]];
  width: number;
  height: number;
  showsLevels: boolean;
  /** The chart in a sentence, for a screen reader. */
  summary: string;
};

export function XpChart({ traces, width, height, showsLevels, summary }: Props): ReactNode {
  const geometry = useMemo(
    () => measureChart(traces, width, height, showsLevels),
    [traces, width, height, showsLevels],
  );
  const rowScale = useRowScale();
  const [trace] = traces;
  const dots = trace.points;
  // A moment and not an index, so that the choice outlasts a change of skill, range or history.
  const [chosenAt, setChosenAt] = useState<number | null>(null);
  const index = chosenAt === null ? dots.length - 1 : indexAt(dots, chosenAt);
  const choose = useCallback((to: number) => setChosenAt((at) => dots[to]?.takenAt ?? at), [dots]);
  const point = useCallback(
    (x: number) => choose(indexAt(dots, geometry.momentAt(x))),
    [choose, dots, geometry],
  );

  useEffect(() => {
    if (chosenAt !== null) hapticTick();
  }, [chosenAt]);

  const dot = dots[index];
  if (!dot) return null;

  const before = dots[index - 1];
  const moment = dayAndTime(dot.takenAt);
  const when = dot.source === "manual" ? t("chart.manualAt", { when: moment }) : moment;
  const xp = t("game.xp", { amount: exact(dot.value) });
  const level = t("game.level", { level: exact(dot.level) });
  const change = before ? signed(dot.value - before.value) : "";
  return (
    <View>
      <View
        testID="chart-readout"
        style={[styles.readout, { width, height: READOUT_PT * rowScale }]}
      >
        <Txt kind="label" tight style={styles.start}>
          {xp}
        </Txt>
        <Txt kind="label" align="right" tight style={styles.end}>
          {level}
        </Txt>
        <Txt kind="small" tone="quiet" tight style={styles.start}>
          {when}
        </Txt>
        <Txt
          kind="small"
          tone={before && dot.value > before.value ? "lead" : "quiet"}
          align="right"
          tight
          style={styles.end}
        >
          {change}
        </Txt>
      </View>
      <Stepper
        label={summary}
        valueText={[when, xp, level, change].filter(Boolean).join(", ")}
        index={index}
        count={dots.length}
        onStep={(by) => choose(index + by)}
      >
        <Plot traces={traces} geometry={geometry} />
        {chosenAt !== null && (
          <Marker geometry={geometry} moment={dot.takenAt} value={dot.value - trace.baseline} />
        )}
        <Scrubber left={geometry.padding.left - MARKER_PT} onPoint={point} />
      </Stepper>
    </View>
  );
}

function indexAt(points: Trace["points"], moment: number): number {
  const point = pointAt(points, moment);
  return point ? points.indexOf(point) : 0;
}

function Marker({
  geometry,
  moment,
  value,
}: {
  geometry: Geometry;
  moment: number;
  value: number;
}): ReactNode {
  const { toX, toY, padding } = geometry;
  return (
    <View
      style={[styles.rule, { bottom: padding.bottom, transform: [{ translateX: toX(moment) }] }]}
    >
      <View style={[styles.marker, { transform: [{ translateY: toY(value) }] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: "row", flexWrap: "wrap", alignContent: "flex-start" },
  start: { width: "64%" },
  end: { width: "35.9%" },
  rule: { position: "absolute", top: 0, left: 0, width: 1, backgroundColor: palette.outline },
  marker: {
    position: "absolute",
    top: -MARKER_PT / 2,
    left: -MARKER_PT / 2 + 0.5,
    width: MARKER_PT,
    height: MARKER_PT,
    borderRadius: corner.pill,
    borderWidth: 3,
    borderColor: palette.card,
    backgroundColor: palette.ink,
  },
});
