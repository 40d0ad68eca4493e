import { fillsRange, type TimeWindow } from "@rivalry/core/history";
import { leaderOf, type GainComparison, type Tally } from "@rivalry/core/rivalry";

import { datesText } from "@/components/game/periodText";
import { t } from "@/locales";
import { day } from "@/locales/format";

import type { Duel } from "../hooks/useDuel";

/** What a comparison is of. Each has its own words, so that one cannot be taken for the other. */
export type Basis = "totals" | "gains";

/** "15–9", marked where it rests on hidden skills. */
export function scoreText({ winning, losing, approximate }: Tally): string {
  return `${approximate > 0 ? "≈ " : ""}${winning}–${losing}`;
}

/** "Ahead in 15 of 24" or, between two others, "Tin Heron leads in 15 of 24". */
export function summaryText(duel: Duel, { winning, losing, total }: Tally, basis: Basis): string {
  if (total === 0) return t("score.awaitingStats");
  if (duel.isMine) return t(`score.${basis}.mine`, { won: winning, total });

  const leader = leaderOf(winning - losing);
  const won = Math.max(winning, losing);
  return leader
    ? t(`score.${basis}.named`, { name: duel[leader].name, won, total })
    : t(`score.${basis}.tied`, { won, total });
}

/** "this week" where the gains fill one, or else "since 4 Jan". */
export function weekText(covered: TimeWindow): string {
  return fillsRange(covered, "7d")
    ? t("score.thisWeek")
    : t("score.since", { day: day(covered.from) });
}

/** The same for a rivalry's week, or both dates where one player's readings stop early. */
export function gainsWeekText({ covered, isCurrent }: GainComparison): string {
  return isCurrent ? weekText(covered) : t("score.dates", { dates: datesText(covered) });
}
