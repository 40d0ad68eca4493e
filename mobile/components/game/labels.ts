import { combatOf, type MetricKind, type Stats } from "@rivalry/core/game";
import type { HiscoreTable } from "@rivalry/core/hiscores";

import { t } from "@/locales";
import { NO_VALUE, exact } from "@/locales/format";

/** "64+" where a hidden skill makes the level a lower bound. */
export function combatText(stats: Stats | null): string {
  if (!stats) return NO_VALUE;
  const { level, isLowerBound } = combatOf(stats);
  return `${level}${isLowerBound ? "+" : ""}`;
}

export function rankText(rank: number | null, table: HiscoreTable = "main"): string {
  return t(table === "main" ? "game.rank" : "player.overallRank.ironman", { rank: exact(rank) });
}

const UNITS = { skill: "game.xp", boss: "game.kills", activity: "game.done" } as const;

/** "1,234 XP", "3 kills" or "12 done". */
export function amountText(kind: MetricKind, amount: number): string {
  return t(UNITS[kind], { count: amount, amount: exact(amount) });
}
