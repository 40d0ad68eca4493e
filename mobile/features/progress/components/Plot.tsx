import { OVERALL, type Metric } from "@rivalry/core/game";
import {
  dailyBars,
  gainPath,
  heldAt,
  pointAt,
  weeklyBars,
  type TimeWindow,
} from "@rivalry/core/history";
import { format } from "date-fns/format";
import type { ReactNode } from "react";

import { BarChart } from "@/components/game/chart/BarChart";
import type { Size } from "@/components/game/chart/geometry";
import { LineChart, type Line } from "@/components/game/chart/LineChart";
import { datesText } from "@/components/game/periodText";
import { textStyles } from "@/constants/theme";
import { askToDeleteSnapshot } from "@/features/players";
import { day } from "@/locales/format";

import { readBar, readMoment, summarise } from "../utils/chartText";
import {
  barUnitOf,
  canShowGains,
  type ChartView,
  type OneOrTwo,
  type Trace,
} from "../utils/traces";

type Props = Size & {
  traces: OneOrTwo<Trace>;
  metric: Metric;
  view: ChartView;
  canDelete?: boolean;
};

export function Plot(props: Props): ReactNode {
  const hasBars = props.view === "bars" && props.traces.some(({ gain }) => gain);
  return hasBars ? <Bars {...props} /> : <Lines {...props} />;
}

function Lines({ traces, metric, view, canDelete, width, height }: Props): ReactNode {
  const isFromZero = view === "gain" && canShowGains(traces);
  const lines = traces.map((trace): Line => {
    const { player, tone, series, gain } = trace;
    const path = isFromZero && gain ? gainPath(series, gain) : trace.path;
    const gainAt = (moment: number): number | undefined =>
      isFromZero ? heldAt(path, moment)?.y : undefined;
    const dots = trace.dots.map(({ takenAt, value, source }) => ({
      x: takenAt,
      y: gainAt(takenAt) ?? value,
      isManual: source === "manual",
    }));
    const read: Line["read"] = (moment) => readMoment(trace, metric.kind, moment, gainAt(moment));
    return { name: player.name, tone, path, dots, read };
  });
  const deleteAt = (moment: number): void => {
    const point = pointAt(traces[0].series, moment);
    if (point) void askToDeleteSnapshot(traces[0].player, point);
  };
  return (
    <LineChart
      {...{ lines, width, height }}
      label={summarise(metric, traces)}
      showsLevels={metric.kind === "skill" && metric.key !== OVERALL && !isFromZero}
      onDelete={canDelete ? deleteAt : undefined}
    />
  );
}

function Bars({ traces, metric, width, height }: Props): ReactNode {
  const unit = barUnitOf(traces);
  const sets = traces.map((trace) => {
    const days = trace.gain ? dailyBars(trace.series, trace.gain) : [];
    return { ...trace, bars: unit === "day" ? days : weeklyBars(days) };
  });
  const detailLines = sets.length === 1 ? 2 : 1;
  const titleOf = ({ from, to }: TimeWindow): string =>
    unit === "day" ? `${format(from, "EEE")} ${day(from)}` : datesText({ from, to: to - 1 });
  return (
    <BarChart
      sets={sets}
      width={width}
      height={height - (detailLines - 1) * textStyles.small.lineHeight}
      label={summarise(metric, traces)}
      read={(slot) => ({
        title: titleOf(slot),
        detailLines,
        rows: sets.map((set) => ({
          name: set.player.name,
          tone: set.tone,
          ...readBar(
            set,
            metric.kind,
            set.bars.find(({ from }) => from === slot.from),
          ),
        })),
      })}
    />
  );
}
