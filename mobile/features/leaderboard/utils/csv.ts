import { progressToMax } from "@rivalry/core/game";
import { nameCell, toCsv, type Cell, type Leaderboard } from "@rivalry/core/leaderboard";
import { format } from "date-fns/format";

import { t } from "@/locales";

import type { PlayerProgress } from "../hooks/useLastProgress";
import { titleOf } from "./measureText";

export function leaderboardCsv(leaderboard: Leaderboard): string {
  const isGain = leaderboard.period !== "total";
  const isXpLeft = !isGain && leaderboard.measure.kind === "xpToMax";
  const dates = isGain ? [t("csv.from"), t("csv.to")] : [];
  return toCsv([
    [t("csv.place"), t("csv.name"), titleOf(leaderboard), ...dates, t("csv.synced")],
    ...leaderboard.rows.map(({ place, player, value, gain }) => [
      place,
      nameCell(player.name),
      isXpLeft ? player.stats && progressToMax(player.stats).xpLeft : value,
      ...(isGain ? [timeCell(gain?.from), timeCell(gain?.to)] : []),
      timeCell(player.lastSyncedAt),
    ]),
  ]);
}

export function progressCsv(rows: readonly PlayerProgress[]): string {
  return toCsv([
    [t("csv.name"), t("lastProgress.title"), t("csv.noneSince"), t("csv.synced")],
    ...rows.map(({ player, progress }) => [
      nameCell(player.name),
      timeCell(progress?.isFound ? progress.at : null),
      timeCell(progress?.isFound ? null : progress?.at),
      timeCell(player.lastSyncedAt),
    ]),
  ]);
}

/** In local time, and in the one form that spreadsheets of every language read as a date. */
export function timeCell(moment: number | null | undefined): Cell {
  return moment ? format(moment, "yyyy-MM-dd HH:mm") : null;
}
