import { metricName, type Figures } from "@rivalry/core/game";
import type { TrackedPlayer } from "@rivalry/core/player";
import {
  amountToOvertake,
  type ComparedRow,
  type Comparison,
  type GapTrend,
  type Outcome,
  type Side,
  type Tally,
} from "@rivalry/core/rivalry";

import { amountText } from "@/components/game/labels";
import type { Tone } from "@/constants/theme";
import { t } from "@/locales";
import { day, exact, signed } from "@/locales/format";

export type Duel = Record<Side, TrackedPlayer>;
export type Names = Record<Side, string>;

export const SIDES = ["me", "rival"] as const;
export const SIDE_TONES: Record<Side, Tone> = { me: "gold", rival: "rival" };
export const OUTCOME_TONES: Record<Outcome, Tone> = {
  winning: "lead",
  losing: "trail",
  level: "quiet",
};

export function summaryText({ winning, total }: Tally): string {
  return total === 0 ? t("rivalry.awaitingStats") : t("rivalry.summary", { winning, total });
}

/** Marks a figure in which a hidden value was counted as 0. */
export function marked({ isApproximate }: ComparedRow, figure: string): string {
  return isApproximate ? `≈ ${figure}` : figure;
}

export function gapText(row: ComparedRow): string {
  return row.gap === 0 ? t("rivalry.level") : marked(row, exact(Math.abs(row.gap)));
}

export function levelGap({ me, rival }: ComparedRow): number {
  return (me.level ?? 0) - (rival.level ?? 0);
}

/** "closed 200,000 this week". */
export function trendText({ movement, swing, from, isWholeWeek }: GapTrend): string {
  const when = isWholeWeek
    ? t("rivalry.trend.thisWeek")
    : t("rivalry.trend.since", { day: day(from) });
  return t(`rivalry.trend.${movement}`, { amount: exact(Math.abs(swing)), when });
}

/** What it would take for the row to change hands. */
export function overtakeText(row: ComparedRow, names: Names): string {
  const needed = amountToOvertake(row);
  if (needed === null) return t(row.isApproximate ? "rivalry.hiddenGap" : "rivalry.capped");
  const amount = amountText(row.kind, needed);
  return row.gap > 0
    ? t("rivalry.theyNeed", { name: names.rival, amount })
    : t("rivalry.toTakeLead", { amount });
}

/** A row as one sentence. */
export function describeRow(row: ComparedRow, names: Names, notes: readonly string[]): string {
  const figures = ({ value, level }: Figures): string => {
    if (value === null) return t("common.unranked");
    const amount = amountText(row.kind, value);
    return level === null ? amount : t("rivalry.spokenLevel", { level, amount });
  };
  const gap = amountText(row.kind, Math.abs(row.gap));
  const verdict = t(`rivalry.spoken.${row.outcome}`, {
    amount: row.isApproximate ? t("rivalry.about", { amount: gap }) : gap,
  });
  const sides = SIDES.map((side) => `${names[side]} ${figures(row[side])}`);
  return `${metricName(row)}: ${[verdict, ...sides, ...notes].join("; ")}`;
}

export function scoreline({ skillTally, bossTally, overall }: Comparison, names: Names): string {
  return t("rivalry.scoreline", {
    ...names,
    won: skillTally.winning,
    lost: skillTally.losing,
    summary: summaryText(skillTally),
    bossesWon: bossTally.winning,
    bossesLost: bossTally.losing,
    myLevel: exact(overall.me.level),
    rivalLevel: exact(overall.rival.level),
    xpGap: marked(overall, signed(overall.gap)),
  });
}
