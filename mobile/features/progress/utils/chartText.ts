import { metricName, type Metric, type MetricKind } from "@rivalry/core/game";
import { gainsByMetric, pointAt, type GainBar } from "@rivalry/core/history";
import { DAY_MS, MINUTE_MS } from "@rivalry/core/time";

import type { ReadoutRow } from "@/components/game/chart/Readout";
import { amountText } from "@/components/game/labels";
import { datesText } from "@/components/game/periodText";
import { t } from "@/locales";
import { NO_VALUE, day, exact, short, signed } from "@/locales/format";

import type { Trace } from "./traces";

const MAX_TRAINED_NAMES = 3;

type RowText = Pick<ReadoutRow, "value" | "detail">;

export function gainText(kind: MetricKind, amount: number): string {
  return signed(amount, (size) => amountText(kind, size));
}

export function joinFacts(facts: readonly (string | false | null | undefined)[]): string {
  // A line may break between two facts, and never inside one.
  return facts.flatMap((fact) => (fact ? fact.replaceAll(" ", "\u00a0") : [])).join(" · ");
}

/** The value that held at a moment, and how it came about. */
export function readMoment(
  { series }: Trace,
  kind: MetricKind,
  moment: number,
  soFar?: number,
): RowText {
  const point = pointAt(series, moment);
  if (!point) return { value: NO_VALUE, detail: t("chart.notReadYet") };

  const change = point.value - (series[series.indexOf(point) - 1] ?? point).value;
  const isNew = moment - point.takenAt < MINUTE_MS;
  return {
    value: amountText(kind, point.value),
    detail: joinFacts([
      kind === "skill" && t("game.level", { level: exact(point.level) }),
      soFar === undefined
        ? isNew && !point.isBaseline && change !== 0 && signed(change)
        : t("chart.soFar", { amount: signed(soFar) }),
      isNew && point.isBaseline && t("chart.baseline"),
      isNew && point.source === "manual" && t("chart.manual"),
      moment - point.confirmedAt > DAY_MS && t("chart.asOf", { day: day(point.confirmedAt) }),
    ]),
  };
}

/** A bar's gain, and what was trained or killed in that time. */
export function readBar({ player, history }: Trace, kind: MetricKind, bar?: GainBar): RowText {
  if (!bar) return { value: NO_VALUE, detail: t("chart.notRead") };

  const { amount, averaged, found } = bar;
  const gains = found ? gainsByMetric(kind, player.stats, history, found).gained : [];
  const others = gains.length - MAX_TRAINED_NAMES;
  const average = averaged === amount ? "chart.average" : "chart.partlyAverage";
  return {
    value: `${averaged > 0 ? "≈ " : ""}${gainText(kind, amount)}`,
    detail: joinFacts([
      found && averaged > 0 && t(average, { dates: datesText(found) }),
      ...gains
        .slice(0, MAX_TRAINED_NAMES)
        .map(({ metric, gain }) => `${metricName(metric)} ${signed(gain.amount, short)}`),
      others > 0 && t("common.andMore", { count: others }),
    ]),
  };
}

/** The chart in a sentence or three, for a screen reader. */
export function summarise(metric: Metric, traces: readonly Trace[]): string {
  const sentences = traces.map(({ player: { name }, gain }) =>
    gain
      ? t("chart.spokenGain", {
          name,
          amount: amountText(metric.kind, gain.amount),
          dates: datesText(gain),
        })
      : t("chart.spokenNoGain", { name }),
  );
  const title = t(`chart.spokenTitle.${metric.kind}`, { metric: metricName(metric) });
  return [title, ...sentences].join(" ");
}
