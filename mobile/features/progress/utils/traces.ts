import type { SkillKey } from "@rivalry/core/game";
import { chartLine, type History, type TimeWindow } from "@rivalry/core/history";

import type { Trace } from "@/components/game/chart/geometry";
import { t } from "@/locales";
import { day, dayAndTime, exact } from "@/locales/format";
import { DAY_MS } from "@rivalry/core/time";

export type Scale = "total" | "gain";

export function traceOf(
  history: History,
  window: TimeWindow,
  skill: SkillKey,
  look: Pick<Trace, "name" | "tone">,
  scale: Scale,
): Trace {
  const series = history.series({ kind: "skill", key: skill });
  const line = chartLine(series, window);
  const points = line.gain ? series.slice(series.indexOf(line.gain.first)) : line.dots;
  return { ...look, points, line, baseline: scale === "gain" ? (points[0]?.value ?? 0) : 0 };
}

/** "30 Dec – 6 Jan", with the times where the days alone would say too little. */
export function coveredDates({ from, to }: { from: number; to: number }): string {
  const show = to - from < DAY_MS ? dayAndTime : day;
  return t("chart.covered", { from: show(from), to: show(to) });
}

export function summarise(skillName: string, traces: readonly Trace[]): string {
  const sentences = traces.map(({ name, line: { gain, dots } }) =>
    gain
      ? t("chart.spokenGain", {
          name,
          amount: exact(gain.amount),
          dates: coveredDates(gain),
          count: dots.length,
        })
      : t("chart.spokenNoGain", { name }),
  );
  return [t("chart.spokenTitle", { skill: skillName }), ...sentences].join(" ");
}
