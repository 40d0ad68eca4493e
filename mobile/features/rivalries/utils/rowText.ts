import { metricName, type Figures } from "@rivalry/core/game";
import {
  SIDES,
  amountToOvertake,
  type ComparedRow,
  type GapTrend,
  type Side,
} from "@rivalry/core/rivalry";

import { amountText } from "@/components/game/labels";
import type { Basis, Duel } from "@/features/scores";
import { t } from "@/locales";
import { NO_VALUE, exact, signed } from "@/locales/format";

type Format = (value: number) => string;

/** Marks a figure in which a hidden value was counted as 0. */
export function marked({ isApproximate }: ComparedRow, figure: string): string {
  return isApproximate ? `≈ ${figure}` : figure;
}

/** A total, or a gain with its sign. */
export function valueText(value: number | null, basis: Basis, format: Format = exact): string {
  if (value === null) return NO_VALUE;
  return basis === "gains" ? signed(value, format) : format(value);
}

/** "You", or the player's name. */
export function subjectOf(duel: Duel, side: Side): string {
  return duel.isMine && side === "me" ? t("rivalry.you") : duel[side].name;
}

/** "You closed 200K", "Tin Heron gained 585K on you". */
export function trendText(
  duel: Duel,
  { movement, favours, amount }: GapTrend,
  format: Format = exact,
): string {
  const isClosingOnMe = duel.isMine && favours === "rival" && movement === "closed";
  return t(`rivalry.trend.${isClosingOnMe ? "closedOnMe" : movement}`, {
    name: subjectOf(duel, favours),
    amount: format(amount),
  });
}

/** What it would take for a row of totals to change hands. */
export function overtakeText(duel: Duel, row: ComparedRow): string {
  const needed = amountToOvertake(row);
  if (needed === null) return t(row.isApproximate ? "rivalry.hiddenGap" : "rivalry.capped");
  const amount = amountText(row.kind, needed);
  const trailing = row.gap > 0 ? "rival" : "me";
  return duel.isMine && trailing === "me"
    ? t("rivalry.toTakeLead", { amount })
    : t("rivalry.theyNeed", { name: duel[trailing].name, amount });
}

/** "ahead by 775,647 XP", "gained 12 kills less". */
export function describeGap(duel: Duel, row: ComparedRow, basis: Basis): string {
  if (row.outcome === "level") return t("rivalry.spoken.tied");
  const amount = amountText(row.kind, Math.abs(row.gap));
  return t(`rivalry.spoken.${basis}.${duel.isMine ? row.outcome : "named"}`, {
    name: duel[row.gap > 0 ? "me" : "rival"].name,
    amount: row.isApproximate ? t("rivalry.about", { amount }) : amount,
  });
}

/** A row as one sentence. */
export function describeRow(duel: Duel, row: ComparedRow, basis: Basis, note?: string): string {
  const figures = ({ value, level }: Figures): string => {
    if (value === null) return t(basis === "gains" ? "rivalry.spoken.unknown" : "common.unranked");
    const amount = amountText(row.kind, value);
    if (basis === "gains") return t("rivalry.spoken.gained", { amount });
    return level === null ? amount : t("rivalry.spoken.level", { level, amount });
  };
  const sides = SIDES.map((side) => `${duel[side].name} ${figures(row[side])}`);
  const parts = [describeGap(duel, row, basis), ...sides, note];
  return `${metricName(row)}: ${parts.filter(Boolean).join("; ")}`;
}
