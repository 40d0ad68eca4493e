import { combatOf, skillName, type Stats } from "@rivalry/core/game";
import type { HiscoreTable } from "@rivalry/core/hiscores";
import type { RowRef } from "@rivalry/core/history";

import { t } from "@/locales";
import { NO_VALUE, exact } from "@/locales/format";

export function rowName({ kind, key }: RowRef): string {
  return kind === "skill" ? skillName(key) : key;
}

/** "64+" where a hidden skill makes the level a lower bound. */
export function combatText(stats: Stats | null): string {
  if (!stats) return NO_VALUE;
  const { level, isLowerBound } = combatOf(stats);
  return `${level}${isLowerBound ? "+" : ""}`;
}

export function rankText(rank: number | null, board: HiscoreTable = "main"): string {
  return t(board === "main" ? "game.rank" : "player.overallRank.ironman", { rank: exact(rank) });
}

/** "1,234 XP" or "3 kills". */
export function amountText(kind: RowRef["kind"], amount: number): string {
  return t(kind === "skill" ? "game.xp" : "game.kills", { count: amount, amount: exact(amount) });
}
