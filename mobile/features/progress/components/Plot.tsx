import { OVERALL, type Metric } from "@rivalry/core/game";
import {
  barUnitFor,
  gainBars,
  gainPath,
  heldAt,
  pointAt,
  type BarUnit,
  type TimeWindow,
} from "@rivalry/core/history";
import { format } from "date-fns/format";
import type { ReactNode } from "react";

import { BarChart } from "@/components/game/chart/BarChart";
import type { Size } from "@/components/game/chart/geometry";
import { LineChart, type Line } from "@/components/game/chart/LineChart";
import { datesText } from "@/components/game/periodText";
import { Segments } from "@/components/ui/Segments";
import { askToDeleteSnapshot } from "@/features/players";
import { t } from "@/locales";
import { day } from "@/locales/format";

import { readBar, readMoment, summarise } from "../utils/chartText";
import type { OneOrTwo, Trace } from "../utils/traces";

/** Lines of the gains from zero, lines of the totals, or bars. */
export type ChartView = "gain" | "total" | "bars";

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
  const isFromZero = view === "gain" && traces.length > 1 && traces.every(({ gain }) => gain);
  const lines = traces.map((trace): Line => {
    const { player, tone, series, gain } = trace;
    const path = isFromZero && gain ? gainPath(series, gain) : trace.path;
    const dots = trace.dots.map(({ takenAt, value, source }) => ({
      x: takenAt,
      y: isFromZero ? (heldAt(path, takenAt)?.y ?? 0) : value,
      isManual: source === "manual",
    }));
    const read: Line["read"] = (moment) => readMoment(trace, metric.kind, moment);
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
  const unit = unitOf(traces);
  const sets = traces.map((trace) => ({
    ...trace,
    bars: trace.gain ? gainBars(trace.series, trace.gain, unit) : [],
  }));
  const titleOf = ({ from, to }: TimeWindow): string =>
    unit === "day" ? `${format(from, "EEE")} ${day(from)}` : datesText({ from, to: to - 1 });
  return (
    <BarChart
      {...{ sets, width, height }}
      label={summarise(metric, traces)}
      read={(slot) => ({
        title: titleOf(slot),
        detailLines: sets.length === 1 ? 2 : 1,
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

type PickerProps = Pick<Props, "traces" | "view"> & { onChange: (view: ChartView) => void };

export function ViewPicker({ traces, view, onChange }: PickerProps): ReactNode {
  if (!traces.some(({ gain }) => gain)) return null;
  // One line has the same shape on either scale.
  const isAlone = traces.length === 1 || traces.some(({ gain }) => !gain);
  const lines = isAlone
    ? [{ value: "gain" as const, label: t("chart.views.line"), testID: "chart-line" }]
    : (["gain", "total"] as const).map((value) => ({
        value,
        label: t(`chart.views.${value}`),
        testID: `scale-${value}`,
      }));
  const label = t(`chart.views.${unitOf(traces)}`);
  return (
    <Segments<ChartView>
      label={t("chart.view")}
      segments={[...lines, { value: "bars", label, testID: "chart-by-day" }]}
      value={isAlone && view === "total" ? "gain" : view}
      onChange={onChange}
    />
  );
}

function unitOf(traces: readonly Trace[]): BarUnit {
  return traces.some(({ gain }) => gain && barUnitFor(gain) === "week") ? "week" : "day";
}
