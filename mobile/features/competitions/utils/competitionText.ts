import type { Competition, CompetitionPhase, Score } from "@rivalry/core/competition";
import { metricName, type Metric, type MetricKind } from "@rivalry/core/game";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@rivalry/core/time";

import { amountText } from "@/components/game/labels";
import { t } from "@/locales";
import { dayAndTime, signed } from "@/locales/format";

export function kindOf({ metrics }: Competition): MetricKind {
  return metrics[0]?.kind ?? "skill";
}

export function metricsText(metrics: readonly Metric[]): string {
  return metrics.map(metricName).join(", ");
}

export function metricsSummary(metrics: readonly Metric[]): string {
  return metrics.length === 1
    ? metricsText(metrics)
    : t("competitions.bosses", { count: metrics.length });
}

/** Where a competition stands, in two or three words. */
export function statusText(
  { result, endAt }: Competition,
  phase: CompetitionPhase,
  now: number,
): string {
  if (phase === "running") return timeLeft(endAt - now);
  if (phase !== "finished") return t(`competitions.status.${phase}`);
  const winner = result?.scores[0];
  return winner
    ? t("competitions.status.won", { name: winner.name })
    : t("competitions.status.noWinner");
}

/** The real times of the opening and the closing sync, as far as they are known. */
export function spanText({ createdAt, openedAt, endAt, result }: Competition): string {
  const [from, to] = [dayAndTime(openedAt ?? createdAt), dayAndTime(result?.closedAt ?? endAt)];
  return t("competitions.span", { from, to });
}

/** The mark of a player who is not counted over the whole competition. */
export function countedText({ countedFrom, countedTo }: Score): string | undefined {
  if (countedFrom && countedTo)
    return t("competitions.span", { from: dayAndTime(countedFrom), to: dayAndTime(countedTo) });
  if (countedFrom) return t("competitions.countedFrom", { when: dayAndTime(countedFrom) });
  return countedTo ? t("competitions.countedTo", { when: dayAndTime(countedTo) }) : undefined;
}

/** Where a neighbour's figure looks the same, what really parts the two. */
export function closeCallText(
  { gain }: Score,
  neighbours: readonly (Score | undefined)[],
  show: (value: number) => string,
): string | undefined {
  const alike = neighbours.filter((other) => other && show(other.gain ?? 0) === show(gain ?? 0));
  if (alike.length === 0) return undefined;
  return alike.every((other) => other?.gain === gain) ? t("competitions.tied") : signed(gain ?? 0);
}

/** For the feed. It reads the winner from the competition, so it follows a rename or a recount. */
export function describeCompetitionResult(
  name: string,
  competition: Competition | undefined,
): { title: string; detail: string } {
  const winner = competition?.result?.scores[0];
  if (!competition || !winner) {
    const detail = t(competition ? "competitions.nobodyGained" : "competitions.deleted");
    return { title: t("competitions.ended", { name }), detail };
  }
  return {
    title: t("competitions.wonBy", { winner: winner.name, name }),
    detail: winningGainText(competition, winner),
  };
}

export function winningGainText(competition: Competition, { gain }: Score): string {
  return t("competitions.wonWith", { amount: amountText(kindOf(competition), gain ?? 0) });
}

function timeLeft(ms: number): string {
  if (ms >= 1.75 * DAY_MS) return t("competitions.daysLeft", { count: Math.round(ms / DAY_MS) });
  if (ms >= 2 * HOUR_MS) return t("competitions.hoursLeft", { count: Math.floor(ms / HOUR_MS) });
  return t("competitions.minutesLeft", { count: Math.max(1, Math.floor(ms / MINUTE_MS)) });
}
