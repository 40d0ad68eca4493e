import {
  figuresOf,
  metricsOf,
  type Figures,
  type Metric,
  type MetricKind,
} from "@rivalry/core/game";
import type { Gain } from "@rivalry/core/history";
import type { TrackedPlayer } from "@rivalry/core/player";
import type { Week } from "@rivalry/core/week";

import { openChart } from "@/components/game/chartPath";
import { datesText } from "@/components/game/periodText";
import { t } from "@/locales";
import { signed } from "@/locales/format";

/** A row of the hiscores, with its gain this week if it had one. */
export type StatRow<Kind extends MetricKind = MetricKind> = Figures & {
  metric: Extract<Metric, { kind: Kind }>;
  gain: Gain | undefined;
  open: () => void;
};

/** In the game's order. */
export function statRows<Kind extends MetricKind>(
  kind: Kind,
  { id, stats }: TrackedPlayer,
  week: Week | null,
): StatRow<Kind>[] {
  return metricsOf(kind, [stats]).map((metric) => {
    const gain = week?.gains[kind].find((one) => one.metric.key === metric.key)?.gain;
    // The chart of a row with a gain opens on that same gain.
    const open = (): void => openChart(id, metric, gain && { range: "7d", since: week?.since });
    return { ...figuresOf(stats, metric), metric, gain, open };
  });
}

export function withGainSpoken(figures: string, gain: Gain | undefined): string {
  if (!gain) return figures;
  return t("player.gainSpoken", { figures, amount: signed(gain.amount), dates: datesText(gain) });
}

/** Says once for a list what its gains cover. */
export function gainsNote(rows: readonly StatRow[], week: Week | null): string | undefined {
  if (!week || !rows.some(({ gain }) => gain)) return undefined;
  return week.isWhole
    ? t("player.gainsThisWeek")
    : t("player.gainsBetween", { dates: datesText(week) });
}
