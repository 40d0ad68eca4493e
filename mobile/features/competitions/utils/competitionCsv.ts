import type { Competition, Score } from "@rivalry/core/competition";
import { nameCell, toCsv } from "@rivalry/core/leaderboard";

import { timeCell } from "@/features/leaderboard";
import { t } from "@/locales";

import { kindOf, metricsText } from "./competitionText";

/** Until there is a result, the last column is empty. */
export function competitionCsv(competition: Competition, scores: readonly Score[]): string {
  const { metrics, openedAt, result } = competition;
  const gained = t(`leaderboard.gained.${kindOf(competition)}`, { name: metricsText(metrics) });
  return toCsv([
    [t("csv.place"), t("csv.name"), gained, t("csv.from"), t("csv.to")],
    ...scores.map(({ name, gain, countedFrom, countedTo }, index) => [
      index + 1,
      nameCell(name),
      gain,
      timeCell(countedFrom ?? openedAt),
      timeCell(countedTo ?? result?.closedAt),
    ]),
  ]);
}
