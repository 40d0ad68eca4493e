import type { SkillKey } from "@rivalry/core/game";
import { chartLine, type SeriesPoint } from "@rivalry/core/history";

import type { Trace } from "@/components/game/chart/geometry";
import { seriesOf } from "@/data/history/series";
import type { LoadedHistory } from "@/data/history/useHistory";
import { t } from "@/locales";
import { day, dayAndTime, exact } from "@/locales/format";
import { DAY_MS } from "@rivalry/core/time";

export type Scale = "total" | "gain";
export type PlayerTrace = Trace & { points: SeriesPoint[] };

export function traceOf(
  history: LoadedHistory,
  skill: SkillKey,
  look: Pick<Trace, "name" | "tone">,
  scale: Scale,
): PlayerTrace {
  const points = seriesOf(history, { kind: "skill", key: skill }, history.now);
  const line = chartLine(points, history.range, history.now);
  const start = line.gain?.first ?? line.dots[0];
  return { ...look, points, line, baseline: scale === "gain" ? (start?.value ?? 0) : 0 };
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
